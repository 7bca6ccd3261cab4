import type { UnsavedChangesGuard } from '@/hooks/use-unsaved-changes-guard';

import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  guard: UnsavedChangesGuard;
}

export const DiscardChangesDialog = ({ guard }: Props) => (
  <ConfirmDialog
    isOpen={guard.isPrompting}
    title="Discard your changes?"
    message="What you changed here has not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    isDestructive
    onConfirm={guard.discardChanges}
    onClose={guard.closePrompt}
  />
);
