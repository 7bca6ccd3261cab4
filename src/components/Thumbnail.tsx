import { mergeClasses } from '@/theme/merge-classes';

import { AuthenticatedImage } from './AuthenticatedImage';

interface Props {
  url: string | null;
  onLoad?: () => void;
  className?: string;
}

/** The picture at the start of a row. */
export const Thumbnail = ({ url, onLoad, className }: Props) => (
  <AuthenticatedImage
    url={url}
    recyclingKey={url}
    onLoad={onLoad}
    className={mergeClasses('h-12 w-12 rounded-lg', className)}
  />
);
