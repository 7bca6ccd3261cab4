import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsScreenReaderEnabled } from '@/hooks/use-is-screen-reader-enabled';
import { useModalsStore } from '@/stores/modals.store';

interface Props {
  /** Omitted for the screens, which lie below every modal. */
  modalId?: string;
  children: ReactNode;
}

/**
 * Hides its children from a screen reader while a modal covers them.
 * `accessibilityViewIsModal` exists only on iOS, and there covers only sibling views.
 */
export const AccessibilityLayer = ({ modalId, children }: Props) => {
  const isCovered = useModalsStore(
    ({ modalIds }) => modalIds.at(-1) !== modalId,
  );
  const isHidden = useIsScreenReaderEnabled() && isCovered;

  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      className="flex-1"
    >
      {children}
    </View>
  );
};
