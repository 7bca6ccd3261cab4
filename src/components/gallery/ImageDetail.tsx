import { useShareMedia } from '@/actions/media';
import type { FinishedImage } from '@/api/types.gen';
import { PictureDetailLayout } from '@/components/PictureDetailLayout';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { ZoomableImage } from '@/components/ZoomableImage';
import { openRun } from '@/helpers/navigation/gallery-routes';

import { DeleteImageButton } from './DeleteImageButton';
import { DevelopmentStatus } from './DevelopmentStatus';
import { ImageActions } from './ImageActions';
import { ImageDownloads } from './ImageDownloads';
import { ImageMetadata } from './ImageMetadata';

interface Props {
  image: FinishedImage;
}

export const ImageDetail = ({ image }: Props) => {
  // Share and the downloads use one mutation, because a download deletes the previous one's file.
  const shareMedia = useShareMedia();

  return (
    <PictureDetailLayout
      aspectRatio={image.widthPx / image.heightPx}
      picture={
        <ZoomableImage
          url={image.fullUrl}
          placeholderUrl={image.thumbUrl}
          widthPx={image.widthPx}
          heightPx={image.heightPx}
          accessibilityLabel={`Picture of ${image.target}`}
        />
      }
    >
      <ImageActions image={image} shareMedia={shareMedia} />
      <DevelopmentStatus image={image} />
      <ImageMetadata image={image} />
      <ImageDownloads image={image} shareMedia={shareMedia} />
      <RowGroup>
        <Row
          icon="format-list-checks"
          title="Run log"
          subtitle="How this image was made"
          onPress={() => openRun(image.runId)}
        />
      </RowGroup>
      <DeleteImageButton image={image} />
    </PictureDetailLayout>
  );
};
