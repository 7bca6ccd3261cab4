import { paintModels } from './models/paint-models.ts';
import { paintPhotograph } from './photographs/paint-photograph.ts';
import { getLimitingMag } from './render/faint-stars.ts';
import { applyPassband, createLayer, type Layer } from './render/layer.ts';
import {
  type Color,
  COLOR_PASSBANDS,
  type ColorChannel,
  toDisplayValue,
} from './render/light.ts';
import { encodeImage, type RgbImage } from './render/rgb-image.ts';
import {
  getRelativeFlux,
  projectStars,
  spreadPointSource,
  type Star,
} from './render/star.ts';
import { listVisibleStars } from './render/star-field.ts';
import { composeScene } from './scene.ts';
import { toSkyView } from './sky-field.ts';
import type { SkyField } from './sky-image.schemas.ts';

export interface RenderRequest {
  field: SkyField;
  photographDirectory: string | null;
}

const SKY_RADIANCE: Color = { red: 0.022, green: 0.024, blue: 0.031 };
/** Proportional to the side rather than the area, because a larger image is shown on the same screen. */
const STARS_PER_SIDE_PX = 5;
const NAKED_EYE_LIMIT_MAG = 6;
const FAINTEST_STAR_FLUX = 0.16;
const MAX_STAR_FLUX = 60_000;
const MIN_STAR_RADIANCE = 0.002;
/** A sharp core, the glow around it and a wide halo. */
const STAR_PROFILE = [
  { fluxFraction: 1, hfrPx: 0.7 },
  { fluxFraction: 0.07, hfrPx: 2.6 },
  { fluxFraction: 0.025, hfrPx: 10 },
];
const JPEG_QUALITY = 86;

/** Renders a field as a JPEG, north up and east left. */
export async function renderSkyImage({
  field,
  photographDirectory,
}: RenderRequest): Promise<Uint8Array> {
  const view = toSkyView(field);
  const { photographs, objects } = await composeScene(
    view,
    photographDirectory,
  );
  const layer = createLayer(view);
  paintModels(layer, objects);
  for (const photograph of photographs)
    await paintPhotograph(layer, photograph);
  const limitingMag = Math.max(
    NAKED_EYE_LIMIT_MAG,
    getLimitingMag(view, STARS_PER_SIDE_PX * field.sizePx),
  );
  paintStars(layer, listVisibleStars(layer, objects, limitingMag), limitingMag);

  return encodeImage(toDisplayImage(layer))
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

function paintStars(
  { view, radiance: { red, green, blue } }: Layer,
  stars: Star[],
  limitingMag: number,
): void {
  for (const { x, y, mag, color } of projectStars(view, stars)) {
    const flux = Math.min(
      MAX_STAR_FLUX,
      FAINTEST_STAR_FLUX * getRelativeFlux(mag, limitingMag),
    );
    const addValue = (column: number, row: number, value: number) => {
      const index = row * view.widthPx + column;
      red[index]! += value * color.red;
      green[index]! += value * color.green;
      blue[index]! += value * color.blue;
    };
    for (const { fluxFraction, hfrPx } of STAR_PROFILE) {
      spreadPointSource(
        view,
        { x, y, flux: flux * fluxFraction, hfrPx },
        MIN_STAR_RADIANCE,
        addValue,
      );
    }
  }
}

function toDisplayImage(layer: Layer): RgbImage {
  const toDisplayPlane = (channel: ColorChannel) => {
    const plane = applyPassband(layer, COLOR_PASSBANDS[channel]);
    const skyRadiance = SKY_RADIANCE[channel];
    for (let index = 0; index < plane.length; index++)
      plane[index] = toDisplayValue(plane[index]! + skyRadiance);
    return plane;
  };
  const { widthPx, heightPx } = layer.view;
  return {
    widthPx,
    heightPx,
    red: toDisplayPlane('red'),
    green: toDisplayPlane('green'),
    blue: toDisplayPlane('blue'),
  };
}
