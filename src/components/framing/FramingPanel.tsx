import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { SafeArea } from '@/components/SafeArea';
import { COLUMN_CLASSES } from '@/components/ScreenScrollView';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { mergeClasses } from '@/theme/merge-classes';

interface Props {
  children: ReactNode;
}

/** Holds the readings and controls: below the sky, or beside it in landscape. */
export const FramingPanel = ({ children }: Props) => {
  const isLandscape = useIsLandscape();

  return (
    <SafeArea
      edges={isLandscape ? ['top', 'right', 'bottom'] : ['bottom']}
      className={mergeClasses(
        'bg-surface',
        isLandscape
          ? 'w-[46%] max-w-[440px] justify-center'
          : '-mt-5 max-h-[62%] rounded-t-sheet',
      )}
    >
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        className="grow-0"
      >
        <View className={mergeClasses(COLUMN_CLASSES, 'gap-2 p-4')}>
          {children}
        </View>
      </ScrollView>
    </SafeArea>
  );
};
