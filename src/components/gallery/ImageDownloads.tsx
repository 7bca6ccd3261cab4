import { useShareMedia } from '@/actions/media';
import type { ImageDownload } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { describeDownload } from '@/helpers/describe-image';
import { formatBytes } from '@/helpers/format-number';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  downloads: ImageDownload[];
}

export const ImageDownloads = ({ downloads }: Props) => {
  const isOffline = useIsOffline();
  const shareMedia = useShareMedia();
  const pendingUrl = shareMedia.isPending ? shareMedia.variables.url : null;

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
              download.url !== pendingUrl && (
                <Icon name="tray-arrow-down" size={20} color="accent" />
              )
            }
            hasChevron={false}
            isBusy={download.url === pendingUrl}
            isDisabled={isOffline || shareMedia.isPending}
            onPress={() => shareMedia.mutate(download)}
          />
        ))}
      </RowGroup>
      <MutationErrorCard
        title="Couldn’t download the file"
        mutation={shareMedia}
      />
    </>
  );
};
