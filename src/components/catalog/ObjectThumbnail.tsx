import { getObjectThumbnailUrl } from '@/actions/catalog';
import { Thumbnail } from '@/components/Thumbnail';

interface Props {
  /** Without an id the placeholder icon shows. */
  objectId?: string | null;
  onLoad?: () => void;
}

export const ObjectThumbnail = ({ objectId, onLoad }: Props) => (
  <Thumbnail
    url={objectId ? getObjectThumbnailUrl(objectId) : null}
    onLoad={onLoad}
  />
);
