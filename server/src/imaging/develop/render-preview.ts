import type { PreviewRequest } from '../engine.types.ts';
import type { LinearImage } from '../frame.types.ts';
import { balanceColors } from './balance-colors.ts';
import { COLOR_BANDS } from './composite.ts';
import type { Composite } from './develop.types.ts';
import { downsamplePlane } from './downsample.ts';
import { neutralizeBackground } from './neutralize-background.ts';
import { stretchChannels } from './stretch.ts';
import { createRaster, writeJpeg } from './write-image.ts';

/** Harder than a finished image: a preview is for judging faint signal and flaws. */
const PREVIEW_STRENGTH = { displayNoise: 0.018, objectGain: 2 };
const JPEG_QUALITY = 82;

interface ImagePreviewRequest extends Omit<PreviewRequest, 'framePath'> {
  /** Mono or demosaiced. Its planes may be overwritten. */
  image: LinearImage;
  isBottomUp: boolean;
}

/** Writes one linear image as an upright, auto-stretched JPEG. Gradients stay visible. */
export async function renderPreview({
  image,
  isBottomUp,
  outputPath,
  maxSizePx,
}: ImagePreviewRequest): Promise<void> {
  const { width, height } = image;
  const binFactor = Math.floor(
    Math.max(width, height) / (maxSizePx ?? Infinity),
  );
  const planes = image.planes.map((pixels) =>
    downsamplePlane({ width, height, pixels }, binFactor),
  );
  const isColor = planes.length > 1;
  const composite: Composite = {
    width: planes[0]!.width,
    height: planes[0]!.height,
    bands: new Map(
      planes.map(({ pixels }, index) => [
        isColor ? COLOR_BANDS[index]! : 'L',
        pixels,
      ]),
    ),
  };
  neutralizeBackground(composite);
  if (isColor) {
    balanceColors(composite);
  }
  stretchChannels(composite, PREVIEW_STRENGTH);
  await writeJpeg(createRaster(composite, isBottomUp), outputPath, {
    quality: JPEG_QUALITY,
    maxSizePx,
  });
}
