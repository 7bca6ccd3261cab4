import sharp from 'sharp';

import { computeSmoothstep } from '../../math/interpolation.ts';
import { interpolateLinear } from '../../math/interpolation.ts';
import type { Layer } from '../render/layer.ts';
import { toRadiance } from '../render/light.ts';
import {
  forEachPixelInRegion,
  toPixelCoordinate,
} from '../render/projection.ts';
import { decodeImage, type RgbImage } from '../render/rgb-image.ts';
import { sampleBilinear } from '../render/sample-bilinear.ts';
import { scaleVector } from '../render/vector.ts';
import {
  getCoverage,
  getEdgeFade,
  type Photograph,
} from './analyze-photograph.ts';
import { getSpanPx } from './find-photographs.ts';

/** Up to this factor a photograph is enlarged with a cubic kernel; bilinear sampling does the rest. */
const MAX_ENLARGEMENT = 3;
const MAX_RESAMPLED_WIDTH_PX = 2048;
/** Each picture is extended by this factor, which closes the gaps between the tiles of a mosaic. */
const OVERSCAN = 1.01;
/** Faint haze would outline the picture, so it fades over a wider border than bright detail does. */
const HAZE_FADE_WIDTH = 0.7;
const MAX_HAZE_LEVEL = 0.45;
/** A photograph has lost its stars when reduced to the smaller fraction of the view, and drawn stars stand in. */
const STARLESS_SPAN_FRACTION = 0.3;
const STARRY_SPAN_FRACTION = 0.6;

/**
 * Reprojects a photograph into `layer` and hides the drawn stars behind it.
 * Where photographs overlap, the brighter one shows. `source` replaces the file's pixels.
 */
export async function paintPhotograph(
  layer: Layer,
  photograph: Photograph,
  source = sharp(photograph.filePath),
): Promise<void> {
  const spanPx = getSpanPx(photograph, layer.view);
  const widthPx = Math.min(
    spanPx,
    MAX_ENLARGEMENT * photograph.widthPx,
    MAX_RESAMPLED_WIDTH_PX,
  );
  blendImage(
    layer,
    photograph,
    await decodeImage(source.resize(Math.ceil(widthPx))),
  );

  const { starOcclusion } = layer;
  const occlusion = computeSmoothstep(
    spanPx / layer.view.widthPx,
    STARLESS_SPAN_FRACTION,
    STARRY_SPAN_FRACTION,
  );
  forEachPixelInPhotograph(layer, photograph, (index, x, y) => {
    starOcclusion[index] = Math.max(
      starOcclusion[index]!,
      occlusion * getCoverage(photograph, x, y),
    );
  });
}

function blendImage(
  layer: Layer,
  photograph: Photograph,
  image: RgbImage,
): void {
  const { radiance } = layer;
  const { background } = photograph;
  const sampleSignal = (
    plane: Float32Array,
    backgroundLevel: number,
    x: number,
    y: number,
  ) => {
    const value = sampleBilinear(
      plane,
      image,
      toPixelCoordinate(x, image.widthPx),
      toPixelCoordinate(y, image.heightPx),
    );
    return (value - backgroundLevel) / (1 - backgroundLevel);
  };

  forEachPixelInPhotograph(layer, photograph, (index, x, y) => {
    const red = sampleSignal(image.red, background.red, x, y);
    const green = sampleSignal(image.green, background.green, x, y);
    const blue = sampleSignal(image.blue, background.blue, x, y);
    const fade = interpolateLinear(
      getEdgeFade(photograph, HAZE_FADE_WIDTH, x, y),
      getEdgeFade(photograph, photograph.fadeWidth, x, y),
      computeSmoothstep(Math.max(red, green, blue), 0, MAX_HAZE_LEVEL),
    );
    radiance.red[index] = Math.max(
      radiance.red[index]!,
      toRadiance(red * fade),
    );
    radiance.green[index] = Math.max(
      radiance.green[index]!,
      toRadiance(green * fade),
    );
    radiance.blue[index] = Math.max(
      radiance.blue[index]!,
      toRadiance(blue * fade),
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
