import { useDeleteImage } from '@/actions/images';
import type { FinishedImage } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { navigateBack } from '@/helpers/navigation/navigate-back';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOffline } from '@/stores/connection.store';
import { showToast } from '@/stores/toast.store';

const closeDeletedImage = () => {
  showToast('Image deleted');
  navigateBack();
};

interface Props {
  image: FinishedImage;
}

export const DeleteImageButton = ({ image }: Props) => {
  const isOffline = useIsOffline();
  const dialog = useDisclosure();
  const deleteImage = useDeleteImage(image.id, closeDeletedImage);

  return (
    <>
      <MutationErrorCard
        title="Couldn’t delete the image"
        mutation={deleteImage}
      />
      <Button
        label="Delete image"
        variant="destructiveOutline"
        icon="trash-can-outline"
        isBusy={deleteImage.isPending}
        isDisabled={isOffline}
        onPress={dialog.openModal}
      />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        title={`Delete the image of ${image.target}?`}
        message="Its JPEG, TIFF and FITS masters are deleted from the server. The run and its frames stay."
        confirmLabel="Delete"
        isDestructive
        onConfirm={deleteImage.mutate}
        onClose={dialog.closeModal}
      />
    </>
  );
};
