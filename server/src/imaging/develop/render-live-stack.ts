import { buildComposite } from './build-composite.ts';
import type { Master } from './develop.types.ts';
import { planSteps } from './develop-steps.ts';
import { selectPalette } from './select-palette.ts';
import { createRaster, writeJpeg } from './write-image.ts';

const MAX_SIZE_PX = 1600;
const JPEG_QUALITY = 85;

interface LiveStackMasters {
  /** Their planes serve as working memory and are overwritten. */
  masters: Master[];
  isBottomUp: boolean;
  outputPath: string;
}

/** Writes a screen-sized JPEG. Binning first makes the Standard steps cheap enough for every frame. */
export async function renderLiveStack({
  masters,
  isBottomUp,
  outputPath,
}: LiveStackMasters): Promise<void> {
  const { palette, sources } = selectPalette(masters);
  const composite = buildComposite(sources, MAX_SIZE_PX);
  for (const step of planSteps('standard', palette, composite.bands.size)) {
    step.applyStep(composite);
  }
  await writeJpeg(createRaster(composite, isBottomUp), outputPath, {
    quality: JPEG_QUALITY,
  });
}
