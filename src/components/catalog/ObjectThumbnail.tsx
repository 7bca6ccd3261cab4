import { getObjectThumbnailUrl } from '@/actions/catalog';
import { Thumbnail } from '@/components/Thumbnail';

interface Props {
  /** Without an id the placeholder icon shows. */
  objectId?: string | null;
  onLoadEnd?: () => void;
}

export const ObjectThumbnail = ({ objectId, onLoadEnd }: Props) => (
  <Thumbnail
    url={objectId ? getObjectThumbnailUrl(objectId) : null}
    onLoadEnd={onLoadEnd}
  />
);
