import { type ReactNode, useEffect, useId } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { addModal, removeModal } from '@/stores/modals.store';

import { AccessibilityLayer } from './AccessibilityLayer';

interface Props {
  children: ReactNode;
}

/** Renders a sheet or dialog above all that mounted earlier, and closes the keyboard, which would cover it. */
export const ModalPortal = ({ children }: Props) => {
  const modalId = useId();

  useEffect(() => {
    Keyboard.dismiss();
    addModal(modalId);
    return () => removeModal(modalId);
  }, [modalId]);

  return (
    <Portal>
      <AccessibilityLayer modalId={modalId}>{children}</AccessibilityLayer>
    </Portal>
  );
};
