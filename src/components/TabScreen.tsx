import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLandscape } from '@/hooks/use-is-landscape';

import { ConnectionBanner } from './ConnectionBanner';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { RedLightButton } from './RedLightButton';
import { SafeArea } from './SafeArea';
import { COLUMN_CLASSES, ScreenScrollView } from './ScreenScrollView';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  onRefresh?: () => Promise<unknown>;
  /** Pass false when the children scroll by themselves, as a ScreenList does. */
  isScrollable?: boolean;
  /** Whether the screen also shows the banner for an unreachable rig. */
  dependsOnRig?: boolean;
  children: ReactNode;
}

export const TabScreen = ({
  title,
  subtitle,
  onRefresh,
  isScrollable = true,
  dependsOnRig,
  children,
}: Props) => {
  // The tab bar covers the left inset in landscape, and the bottom inset in portrait.
  const uncoveredEdge = useIsLandscape() ? 'bottom' : 'left';

  return (
    <KeyboardAvoidingArea>
      <SafeArea edges={['top', 'right', uncoveredEdge]} className="flex-1">
        <View className={COLUMN_CLASSES}>
          <View className="min-h-[76px] flex-row items-center gap-3 px-4 pb-3.5 pt-2.5">
            <View className="flex-1">
              <Text variant="title" role="heading" numberOfLines={1}>
                {title}
              </Text>
              {Boolean(subtitle) && (
                <Text variant="caption" color="textMuted" numberOfLines={1}>
                  {subtitle}
                </Text>
              )}
            </View>
            <RedLightButton />
          </View>
          <ConnectionBanner dependsOnRig={dependsOnRig} />
        </View>
        {isScrollable ? (
          <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        ) : (
          children
        )}
      </SafeArea>
    </KeyboardAvoidingArea>
  );
};
