import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import type { DevelopRequest, DevelopResult } from '../engine.types.ts';
import { buildComposite } from './build-composite.ts';
import type { Master } from './develop.types.ts';
import { planSteps } from './develop-steps.ts';
import { selectPalette } from './select-palette.ts';
import {
  createRaster,
  type JpegOptions,
  writeJpeg,
  writeTiff,
} from './write-image.ts';

const IMAGE_OPTIONS: JpegOptions = { quality: 92 };
const THUMBNAIL_OPTIONS: JpegOptions = { quality: 85, maxSizePx: 800 };
/** On the scale of `DevelopStep.cost`. */
const ENCODING_COST_PER_BAND = 5;

interface DevelopMastersRequest extends Omit<DevelopRequest, 'stackDirectory'> {
  /** Their planes serve as working memory and are overwritten. */
  masters: Master[];
  isBottomUp: boolean;
}

/** Turns linear masters into image.jpg, thumbnail.jpg and a 16-bit image.tif. */
export async function developMasters({
  masters,
  isBottomUp,
  level,
  outputDirectory,
  onProgress,
}: DevelopMastersRequest): Promise<Omit<DevelopResult, 'masters'>> {
  onProgress?.({ label: 'Cropping edges', fraction: 0 });
  const { palette, sources } = selectPalette(masters);
  const composite = buildComposite(sources);
  const steps = planSteps(level, palette, composite.bands.size);
  const totalCost = steps.reduce(
    (sum, { cost }) => sum + cost,
    ENCODING_COST_PER_BAND * composite.bands.size,
  );
  let completedCost = 0;
  for (const { label, cost, applyStep } of steps) {
    const reportStep = (fraction: number) =>
      onProgress?.({
        label,
        fraction: (completedCost + fraction * cost) / totalCost,
      });
    reportStep(0);
    applyStep(composite, reportStep);
    completedCost += cost;
  }

  const label = 'Saving image';
  onProgress?.({ label, fraction: completedCost / totalCost });
  const raster = createRaster(composite, isBottomUp);
  await mkdir(outputDirectory, { recursive: true });
  await Promise.all([
    writeJpeg(raster, join(outputDirectory, 'image.jpg'), IMAGE_OPTIONS),
    writeJpeg(
      raster,
      join(outputDirectory, 'thumbnail.jpg'),
      THUMBNAIL_OPTIONS,
    ),
    writeTiff(raster, join(outputDirectory, 'image.tif')),
  ]);
  onProgress?.({ label, fraction: 1 });
  return { width: composite.width, height: composite.height, palette };
}
