import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '@/hooks/use-is-keyboard-visible';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { mergeClasses } from '@/theme/merge-classes';

import { ConnectionBanner } from './ConnectionBanner';
import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { SafeArea } from './SafeArea';
import { COLUMN_CLASSES, ScreenScrollView } from './ScreenScrollView';
import { StackHeader } from './StackHeader';

interface Props {
  title: string;
  headerTrailing?: ReactNode;
  /** Stays below the content and above the keyboard; for the main action. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  /** Pass false when the children scroll by themselves, as a ScreenList does. */
  isScrollable?: boolean;
  /** Whether the screen also shows the banner for an unreachable rig. */
  dependsOnRig?: boolean;
  children: ReactNode;
}

export const StackScreen = ({
  title,
  headerTrailing,
  footer,
  onRefresh,
  isScrollable = true,
  dependsOnRig,
  children,
}: Props) => {
  const isLandscape = useIsLandscape();
  // In landscape, the header and the footer would fill the height above the keyboard.
  const isFooterHidden = useIsKeyboardVisible() && isLandscape;

  return (
    <KeyboardAvoidingArea>
      <SafeArea className="flex-1">
        <View className={COLUMN_CLASSES}>
          <StackHeader title={title} trailing={headerTrailing} />
          <ConnectionBanner dependsOnRig={dependsOnRig} />
        </View>
        {isScrollable ? (
          <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && !isFooterHidden && (
          <View
            className={mergeClasses(
              COLUMN_CLASSES,
              'gap-3 border-t border-border px-4 py-3',
            )}
          >
            {footer}
          </View>
        )}
      </SafeArea>
    </KeyboardAvoidingArea>
  );
};
