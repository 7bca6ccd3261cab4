import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { Button } from './Button';
import { Card } from './Card';
import { ModalPortal } from './ModalPortal';
import { Text } from './Text';

const MAX_WIDTH_PT = 420;
const MAX_WINDOW_FRACTION = 0.86;

interface Props {
  isOpen: boolean;
  /** A question that names the action and its target. */
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called at most once each time the dialog opens, just before `onClose`. */
  onConfirm: () => void;
  onClose: () => void;
}

export const ConfirmDialog = ({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onClose,
}: Props) => {
  const { width, height } = useWindowDimensions();
  const hasConfirmedRef = useRef(false);

  useEffect(() => {
    if (isOpen) hasConfirmedRef.current = false;
  }, [isOpen]);

  const confirmAction = () => {
    if (hasConfirmedRef.current) return;
    hasConfirmedRef.current = true;
    void impactAsync(
      isDestructive ? ImpactFeedbackStyle.Heavy : ImpactFeedbackStyle.Medium,
    );
    onConfirm();
    onClose();
  };

  // Portals stack in mount order, so mounting on open puts the dialog above an open sheet.
  if (!isOpen) return null;

  return (
    <ModalPortal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Close dialog"
        // No percentages: on iOS, Paper splits this style between two nested views.
        contentContainerStyle={{
          alignSelf: 'center',
          width: Math.min(width * MAX_WINDOW_FRACTION, MAX_WIDTH_PT),
          maxHeight: height * MAX_WINDOW_FRACTION,
        }}
      >
        <Card
          role="alertdialog"
          aria-label={title}
          className="shrink gap-4 border border-borderStrong p-5"
        >
          <ScrollView
            alwaysBounceVertical={false}
            showsVerticalScrollIndicator={false}
            className="grow-0"
            contentContainerClassName="gap-2"
          >
            <Text variant="heading" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-2">
            <Button
              label={cancelLabel}
              variant="secondary"
              onPress={onClose}
              className="min-w-[48%] grow"
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={confirmAction}
              className="min-w-[48%] grow"
            />
          </View>
        </Card>
      </Modal>
    </ModalPortal>
  );
};
