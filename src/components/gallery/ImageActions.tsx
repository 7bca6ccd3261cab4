import { View } from 'react-native';

import type { useShareMedia } from '@/actions/media';
import type { FinishedImage } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useIsOffline } from '@/stores/connection.store';

import { DevelopAgainSheet } from './DevelopAgainSheet';

interface Props {
  image: FinishedImage;
  shareMedia: ReturnType<typeof useShareMedia>;
}

export const ImageActions = ({ image, shareMedia }: Props) => {
  const isOffline = useIsOffline();
  const developSheet = useDisclosure();
  const jpegDownload = image.downloads.find(({ format }) => format === 'jpeg');

  return (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Develop again"
          variant="secondary"
          icon="auto-fix"
          isDisabled={isOffline || !image.canDevelop}
          onPress={developSheet.openModal}
          className="grow basis-40"
        />
        {jpegDownload && (
          <Button
            label="Share"
            icon="share-variant"
            isBusy={shareMedia.isPending}
            isDisabled={isOffline}
            onPress={() => shareMedia.mutate(jpegDownload)}
            className="shrink grow basis-40"
          />
        )}
      </View>
      {shareMedia.variables?.url === jpegDownload?.url && (
        <MutationErrorCard
          title="Couldn’t share the image"
          mutation={shareMedia}
        />
      )}
      {developSheet.isOpen && (
        <DevelopAgainSheet image={image} onClose={developSheet.closeModal} />
      )}
    </>
  );
};
