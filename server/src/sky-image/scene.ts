import type { CatalogEntry } from '../catalog/catalog.repository.ts';
import { findObjectsInView } from './models/paint-models.ts';
import type { Photograph } from './photographs/analyze-photograph.ts';
import {
  findPhotographs,
  getSpanPx,
  isInPhotograph,
} from './photographs/find-photographs.ts';
import type { SkyView } from './render/projection.ts';
import { toVector } from './render/vector.ts';

/** A photograph is too coarse for a view that is narrower than this many of its pixels. */
const MIN_PHOTOGRAPH_PIXELS_PER_VIEW = 48;

/** What a view shows besides field stars. */
export interface Scene {
  /** True if a photograph covers the centre of the view. */
  isPhotograph: boolean;
  photographs: Photograph[];
  /** The objects to draw as models. */
  objects: CatalogEntry[];
}

export async function composeScene(
  view: SkyView,
  photographDirectory: string | null,
): Promise<Scene> {
  const photographs = (await findPhotographs(view, photographDirectory)).filter(
    (photograph) =>
      (photograph.widthPx * view.widthPx) / getSpanPx(photograph, view) >=
      MIN_PHOTOGRAPH_PIXELS_PER_VIEW,
  );
  const isPhotograph = photographs.some((photograph) =>
    isInPhotograph(view.center, photograph),
  );
  const objects = findObjectsInView(view)
    .filter(
      (object) =>
        !photographs.some((photograph) =>
          isInPhotograph(toVector(object), photograph),
        ),
    )
    // The outline of a modelled nebula is invented, and would mislead beside a photographed one.
    .filter((object) => !isPhotograph || object.category !== 'nebula');
  return { isPhotograph, photographs, objects };
}
