import { mergeClasses } from '@/theme/merge-classes';

import { AuthenticatedImage } from './AuthenticatedImage';

interface Props {
  url: string | null;
  /** Called when the picture has loaded or failed. */
  onLoadEnd?: () => void;
  className?: string;
}

/** The picture at the start of a row. */
export const Thumbnail = ({ url, onLoadEnd, className }: Props) => (
  <AuthenticatedImage
    url={url}
    recyclingKey={url}
    onLoad={onLoadEnd}
    onError={onLoadEnd}
    className={mergeClasses('h-12 w-12 rounded-lg', className)}
  />
);
