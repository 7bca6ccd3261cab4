import { getObjectThumbnailUrl } from '@/actions/catalog';
import { Thumbnail } from '@/components/Thumbnail';

interface Props {
  /** Without an id the well stays empty. */
  objectId?: string | null;
}

export const ObjectThumbnail = ({ objectId }: Props) => (
  <Thumbnail url={objectId ? getObjectThumbnailUrl(objectId) : null} />
);
