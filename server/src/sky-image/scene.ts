import type { CatalogEntry } from '../catalog/catalog.repository.ts';
import { findObjectsInView } from './models/paint-models.ts';
import type { Photograph } from './photographs/analyze-photograph.ts';
import {
  findPhotographs,
  getSpanPx,
  isInPhotograph,
} from './photographs/find-photographs.ts';
import type { SkyView } from './render/projection.ts';
import { getSeparationRad, toVector } from './render/vector.ts';

/** A photograph is too coarse for a view that is narrower than this many of its pixels. */
const MIN_PIXELS_PER_VIEW = 48;
/** Below this, a photograph is used only if no sharper one covers the centre, which it would blur. */
const SHARP_PIXELS_PER_VIEW = 200;

/** What a view shows besides field stars. */
interface Scene {
  photographs: Photograph[];
  /** The objects to draw as models. */
  objects: CatalogEntry[];
}

/** The photographs that are sharp enough for `view`, the most central first. */
export async function selectPhotographs(
  view: SkyView,
  photographDirectory: string | null,
): Promise<{ photographs: Photograph[]; coversCenter: boolean }> {
  const getOffsetRad = ({ region }: Photograph) =>
    getSeparationRad(region.center, view.center);
  const getPixelsPerView = (photograph: Photograph) =>
    (photograph.widthPx * view.widthPx) / getSpanPx(photograph, view);

  const candidates = await findPhotographs(view, photographDirectory);
  const hasSharpCenter = candidates.some(
    (photograph) =>
      getPixelsPerView(photograph) >= SHARP_PIXELS_PER_VIEW &&
      isInPhotograph(view.center, photograph),
  );
  const minPixelsPerView = hasSharpCenter
    ? SHARP_PIXELS_PER_VIEW
    : MIN_PIXELS_PER_VIEW;
  const photographs = candidates
    .filter((photograph) => getPixelsPerView(photograph) >= minPixelsPerView)
    .sort((first, second) => getOffsetRad(first) - getOffsetRad(second));
  return {
    photographs,
    coversCenter: photographs.some((photograph) =>
      isInPhotograph(view.center, photograph),
    ),
  };
}

export async function composeScene(
  view: SkyView,
  photographDirectory: string | null,
): Promise<Scene> {
  const { photographs, coversCenter } = await selectPhotographs(
    view,
    photographDirectory,
  );
  const objects = findObjectsInView(view)
    .filter(
      (object) =>
        !photographs.some((photograph) =>
          isInPhotograph(toVector(object), photograph),
        ),
    )
    // The outline of a modelled nebula is invented, and would mislead in an image that counts as a photograph.
    .filter((object) => !coversCenter || object.category !== 'nebula');
  return { photographs, objects };
}
