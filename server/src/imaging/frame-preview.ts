import { binBayerCells } from './bayer-cells.ts';
import { demosaicImage } from './demosaic.ts';
import { renderPreview } from './develop/render-preview.ts';
import type { PreviewRequest } from './engine.types.ts';
import { readFrame } from './formats/read-frame.ts';

export async function renderFramePreview({
  framePath,
  outputPath,
  maxSizePx,
}: PreviewRequest): Promise<void> {
  const { header, image } = await readFrame(framePath);
  const isHalfSizeEnough =
    2 * (maxSizePx ?? Infinity) <= Math.max(image.width, image.height);
  const convertToColor = isHalfSizeEnough ? binBayerCells : demosaicImage;
  await renderPreview({
    image: header.bayerPattern
      ? convertToColor(image, header.bayerPattern)
      : image,
    isBottomUp: header.isBottomUp,
    outputPath,
    maxSizePx,
  });
}
