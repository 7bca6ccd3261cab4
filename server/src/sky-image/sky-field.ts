import type { CatalogObject } from '../catalog/catalog.schemas.ts';
import { clampValue } from '../math/interpolation.ts';
import {
  findPhotographs,
  isInPhotograph,
  toPhotographView,
} from './photographs/find-photographs.ts';
import {
  createRegion,
  getPixelScaleRad,
  type SkyView,
} from './render/projection.ts';
import { ARCMIN_PER_DEGREE, RADIANS_PER_DEGREE } from './render/vector.ts';
import type { SkyField } from './sky-image.schemas.ts';

const THUMBNAIL_SIZE_PX = 320;
const THUMBNAIL_FIELD_PER_OBJECT_SIZE = 1.1;
const UNKNOWN_SIZE_ARCMIN = 20;
const MIN_THUMBNAIL_FIELD_DEG = 0.02;
const MAX_THUMBNAIL_FIELD_DEG = 20;
/** A thumbnail is widened, by MAX_WIDENING at most, until it spans this many pixels of its photograph. */
const SHARP_THUMBNAIL_PIXEL_COUNT = 160;
const MAX_WIDENING = 4;

export function toSkyView({
  raHours,
  decDeg,
  fieldDeg,
  sizePx,
}: SkyField): SkyView {
  return {
    ...createRegion({ raHours, decDeg, rotationDeg: 0 }, fieldDeg, fieldDeg),
    widthPx: sizePx,
    heightPx: sizePx,
  };
}

export async function getThumbnailField(
  { raHours, decDeg, sizeArcmin }: CatalogObject,
  photographDirectory: string | null,
): Promise<SkyField> {
  const sizeDeg = (sizeArcmin ?? UNKNOWN_SIZE_ARCMIN) / ARCMIN_PER_DEGREE;
  const fieldDeg = clampValue(
    sizeDeg * THUMBNAIL_FIELD_PER_OBJECT_SIZE,
    MIN_THUMBNAIL_FIELD_DEG,
    MAX_THUMBNAIL_FIELD_DEG,
  );
  const field = { raHours, decDeg, fieldDeg, sizePx: THUMBNAIL_SIZE_PX };

  const view = toSkyView(field);
  const pixelScalesDeg = (await findPhotographs(view, photographDirectory))
    .filter((photograph) => isInPhotograph(view.center, photograph))
    .map(
      (photograph) =>
        getPixelScaleRad(toPhotographView(photograph)) / RADIANS_PER_DEGREE,
    );
  const sharpFieldDeg =
    SHARP_THUMBNAIL_PIXEL_COUNT * Math.min(...pixelScalesDeg);
  const canWiden =
    sharpFieldDeg > fieldDeg && sharpFieldDeg <= MAX_WIDENING * fieldDeg;
  return canWiden ? { ...field, fieldDeg: sharpFieldDeg } : field;
}
