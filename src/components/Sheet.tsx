import type { ComponentProps } from 'react';

import { ModalPortal } from './ModalPortal';
import { SheetPanel } from './SheetPanel';

interface Props extends ComponentProps<typeof SheetPanel> {
  isOpen: boolean;
}

/**
 * A bottom sheet. Its children render in a portal and unmount when it closes;
 * keep a form's state in a child component, or its inputs lag behind the keyboard.
 */
export const Sheet = ({ isOpen, ...panelProps }: Props) =>
  isOpen && (
    <ModalPortal>
      <SheetPanel {...panelProps} />
    </ModalPortal>
  );
