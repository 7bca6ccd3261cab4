import { mergeClasses } from '@/theme/merge-classes';

import { AuthenticatedImage } from './AuthenticatedImage';

interface Props {
  url: string | null;
  className?: string;
}

/** The picture at the start of a row. */
export const Thumbnail = ({ url, className }: Props) => (
  <AuthenticatedImage
    url={url}
    recyclingKey={url}
    className={mergeClasses('h-12 w-12 rounded-lg', className)}
  />
);
