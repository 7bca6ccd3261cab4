import { useDeleteStandaloneOriginals } from '@/actions/storage';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatBytes, joinDetails } from '@/helpers/formatting/format-number';
import { useDisclosure } from '@/hooks/use-disclosure';
import { showToast } from '@/stores/toast.store';

import { DeleteRowButton } from './DeleteRowButton';

interface Props {
  sizeBytes: number;
}

/** The originals of lights and snapshots that were taken outside any run. */
export const StandaloneOriginals = ({ sizeBytes }: Props) => {
  const deletion = useDeleteStandaloneOriginals();
  const dialog = useDisclosure();
  const size = formatBytes(sizeBytes);

  const deleteOriginals = () =>
    deletion.mutate(undefined, { onSuccess: () => showToast(`${size} freed`) });

  if (sizeBytes === 0) return null;

  return (
    <>
      <RowGroup>
        <Row
          icon="camera-outline"
          title="Frames outside a run"
          subtitle={joinDetails('Lights and snapshots', size)}
          action={
            <DeleteRowButton
              accessibilityLabel="Delete the originals outside a run"
              isDeleting={deletion.isPending}
              onPress={dialog.openModal}
            />
          }
        />
      </RowGroup>
      <MutationErrorCard
        title="Couldn’t delete the originals"
        mutation={deletion}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title="Delete the originals outside a run?"
        message={`This frees ${size}. Their previews stay, and so do the files on your rig.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteOriginals}
        onClose={dialog.closeModal}
      />
    </>
  );
};
