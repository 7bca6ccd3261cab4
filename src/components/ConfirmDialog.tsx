import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '86%',
    maxWidth: 420,
    maxHeight: '90%',
  },
});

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
  const hasConfirmedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) return;
    hasConfirmedRef.current = false;
    Keyboard.dismiss();
  }, [isOpen]);

  const confirmOnce = () => {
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
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={styles.content}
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
              onPress={confirmOnce}
              className="min-w-[48%] grow"
            />
          </View>
        </Card>
      </Modal>
    </Portal>
  );
};
