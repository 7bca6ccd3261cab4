import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { Frame } from '@/api/types.gen';
import { SafeArea } from '@/components/SafeArea';
import { COLUMN_CLASSES } from '@/components/ScreenScrollView';
import { mergeClasses } from '@/theme/merge-classes';

import { LandscapeMonitor } from './LandscapeMonitor';
import { RigControls } from './RigControls';

interface Props {
  frame: Frame;
}

/** The frame fills the screen, and the controls follow below it. */
export const LandscapeLayout = ({ frame }: Props) => {
  const { height } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      className="flex-1 bg-background"
    >
      <View style={{ height }}>
        <LandscapeMonitor
          frame={frame}
          onShowControls={() => scrollViewRef.current?.scrollTo({ y: height })}
        />
      </View>
      <SafeArea edges={['top', 'right', 'bottom']}>
        <View className={mergeClasses(COLUMN_CLASSES, 'gap-3 p-4')}>
          <RigControls />
        </View>
      </SafeArea>
    </ScrollView>
  );
};
