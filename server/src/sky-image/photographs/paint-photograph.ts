import sharp, { type Sharp } from 'sharp';

import { sampleBilinear } from '../render/interpolation.ts';
import type { Layer } from '../render/layer.ts';
import { COLOR_CHANNELS, toRadiance } from '../render/light.ts';
import {
  forEachPixelInRegion,
  toPixelCoordinate,
} from '../render/projection.ts';
import { scaleVector } from '../render/vector.ts';
import {
  getCoverage,
  getEdgeFade,
  type Photograph,
} from './analyze-photograph.ts';
import { getSpanPx } from './find-photographs.ts';
import { decodeImage } from '../render/rgb-image.ts';

/** Up to this factor a photograph is enlarged with a cubic kernel; bilinear sampling does the rest. */
const MAX_ENLARGEMENT = 3;
const MAX_RESAMPLED_WIDTH_PX = 2048;
/** Each picture is extended by this factor, which closes the gaps between the tiles of a mosaic. */
const OVERSCAN = 1.01;

/**
 * Reprojects a photograph into `layer` and hides the drawn stars behind it.
 * Where photographs overlap, the brighter one shows. `image` replaces the file's pixels.
 */
export async function paintPhotograph(
  layer: Layer,
  photograph: Photograph,
  image: Sharp = sharp(photograph.filePath),
): Promise<void> {
  const { view, starOcclusion } = layer;
  const widthPx = Math.min(
    getSpanPx(photograph, view),
    MAX_ENLARGEMENT * photograph.widthPx,
    MAX_RESAMPLED_WIDTH_PX,
  );
  const pixels = await decodeImage(image.resize(Math.ceil(widthPx)));

  for (const channel of COLOR_CHANNELS) {
    const source = pixels[channel];
    const target = layer.radiance[channel];
    const background = photograph.background[channel];
    forEachPixelInPhotograph(layer, photograph, (index, x, y) => {
      const value = sampleBilinear(
        source,
        pixels,
        toPixelCoordinate(x, pixels.widthPx),
        toPixelCoordinate(y, pixels.heightPx),
      );
      const fadedValue =
        ((value - background) / (1 - background)) *
        getEdgeFade(photograph, x, y);
      target[index] = Math.max(target[index]!, toRadiance(fadedValue));
    });
  }
  forEachPixelInPhotograph(layer, photograph, (index, x, y) => {
    starOcclusion[index] = Math.max(
      starOcclusion[index]!,
      getCoverage(photograph, x, y),
    );
  });
}

function forEachPixelInPhotograph(
  { view }: Layer,
  { region }: Photograph,
  visitPixel: (pixelIndex: number, x: number, y: number) => void,
): void {
  const extendedRegion = {
    center: region.center,
    xAxis: scaleVector(region.xAxis, OVERSCAN),
    yAxis: scaleVector(region.yAxis, OVERSCAN),
  };
  forEachPixelInRegion(view, extendedRegion, (index, x, y) =>
    visitPixel(index, x * OVERSCAN, y * OVERSCAN),
  );
}
