import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/hooks/use-back-button';
import { useSheetAnimation } from '@/hooks/use-sheet-animation';

import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { Text } from './Text';

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });

interface Props {
  title: string;
  subtitle?: string;
  onClose: () => void;
  children?: ReactNode;
  /** Stays below the scrolling content; for the sheet's buttons. */
  footer?: ReactNode;
}

export const SheetPanel = ({
  title,
  subtitle,
  onClose,
  children,
  footer,
}: Props) => {
  const insets = useSafeAreaInsets();
  const { dragGesture, panelStyle, backdropStyle, startClosing } =
    useSheetAnimation(onClose);
  useBackButton(startClosing);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className="absolute inset-0 overflow-hidden"
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <View className="flex-1 bg-backdrop" />
      </Animated.View>
      <KeyboardAvoidingArea>
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={startClosing}
          className="grow"
          style={{ minHeight: insets.top + 16 }}
        />
        <Animated.View style={[styles.panel, panelStyle]}>
          <View
            className="w-full max-w-xl shrink self-center rounded-t-sheet bg-surface"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="gap-1 px-5 pb-3 pt-2">
                <View className="mb-3 h-1 w-9 self-center rounded-full bg-borderStrong" />
                <Text variant="metric" role="heading" numberOfLines={3}>
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text variant="caption" color="textMuted">
                    {subtitle}
                  </Text>
                )}
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              showsVerticalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName="gap-3 px-5 pb-2"
            >
              {children}
            </ScrollView>
            <View className={footer ? 'gap-3 px-5 pb-4 pt-2' : 'h-2'}>
              {footer}
            </View>
          </View>
        </Animated.View>
      </KeyboardAvoidingArea>
    </View>
  );
};
