import type { useShareMedia } from '@/actions/media';
import type { FinishedImage, ImageDownload } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { formatBytes, joinDetails } from '@/helpers/formatting/format-number';
import { useIsOffline } from '@/stores/connection.store';

const describeDownload = ({ format, filter }: ImageDownload) =>
  format === 'fits'
    ? {
        title: joinDetails('FITS master', filter),
        subtitle: 'The linear stack',
      }
    : { title: '16-bit TIFF', subtitle: 'For further editing' };

interface Props {
  image: FinishedImage;
  shareMedia: ReturnType<typeof useShareMedia>;
}

/** Every file except the JPEG, which Share covers. */
export const ImageDownloads = ({ image, shareMedia }: Props) => {
  const isOffline = useIsOffline();
  const downloads = image.downloads.filter(({ format }) => format !== 'jpeg');
  const requestedDownload = downloads.find(
    ({ url }) => url === shareMedia.variables?.url,
  );
  const pendingDownload = shareMedia.isPending ? requestedDownload : undefined;

  return (
    <>
      <SectionHeader title="Downloads" />
      <RowGroup>
        {downloads.map((download) => (
          <Row
            key={download.url}
            {...describeDownload(download)}
            value={formatBytes(download.sizeBytes)}
            trailing={
              download !== pendingDownload && (
                <Icon name="tray-arrow-down" size={20} color="accent" />
              )
            }
            hasChevron={false}
            isBusy={download === pendingDownload}
            isDisabled={isOffline || shareMedia.isPending}
            onPress={() => shareMedia.mutate(download)}
          />
        ))}
      </RowGroup>
      {requestedDownload && (
        <MutationErrorCard
          title="Couldn’t download the file"
          mutation={shareMedia}
        />
      )}
    </>
  );
};
