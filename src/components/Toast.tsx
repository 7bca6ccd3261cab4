import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/stores/toast.store';

import { Icon } from './Icon';
import { TONE_ICONS } from './InlineMessage';
import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** Displays the message of the latest showToast call, above the tab bar. */
export const Toast = () => {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  return (
    <Portal>
      <View
        className="pointer-events-none absolute inset-x-4 bottom-20 items-center"
        style={{ marginBottom: insets.bottom }}
      >
        <View className="max-w-md flex-row items-center gap-2.5 rounded-card border border-borderStrong bg-surfaceRaised px-4 py-3">
          <Icon {...TONE_ICONS[toast.tone]} size={20} />
          <Text role="status" className="shrink">
            {toast.message}
          </Text>
        </View>
      </View>
    </Portal>
  );
};
