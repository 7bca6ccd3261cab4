import type { FinishedImage, GallerySummary } from '@/api/types.gen';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { formatCount, joinDetails } from '@/helpers/formatting/format-number';
import { formatDate } from '@/helpers/formatting/format-time';

const PALETTE_LABELS: Record<FinishedImage['palette'], string> = {
  colour: 'One-shot colour',
  mono: 'Monochrome',
  RGB: 'RGB',
  LRGB: 'LRGB',
  SHO: 'SHO',
  HOO: 'HOO',
};

export const describePalette = ({ palette }: FinishedImage) =>
  PALETTE_LABELS[palette];

/** "6 h 12 min · 16 Oct". */
export const summarizeImage = ({ integrationSec, nightDate }: FinishedImage) =>
  joinDetails(formatDuration(integrationSec), formatDate(nightDate, 'UTC'));

/** "5 images · 31 h of light". */
export const summarizeGallery = ({
  imageCount,
  integrationSec,
}: GallerySummary) =>
  joinDetails(
    formatCount(imageCount, 'image'),
    `${formatDuration(integrationSec)} of light`,
  );
