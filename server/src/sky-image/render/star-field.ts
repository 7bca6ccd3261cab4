import {
  type CatalogEntry,
  listStarRows,
} from '../../catalog/catalog.repository.ts';
import { generateMemberStars } from '../models/member-stars.ts';
import { generateFaintStars } from './faint-stars.ts';
import type { Layer } from './layer.ts';
import { createProjection, getRadiusRad, type SkyView } from './projection.ts';
import { sampleBilinear } from './sample-bilinear.ts';
import { getMag, type Star } from './star.ts';
import { getSeparationRad, RADIANS_PER_DEGREE, toVector } from './vector.ts';

/** The catalogue stars, generated field stars and members of `objects` that are visible through `layer`. */
export function listVisibleStars(
  layer: Layer,
  objects: CatalogEntry[],
  limitingMag: number,
): Star[] {
  const { view, starOcclusion } = layer;
  const projectDirection = createProjection(view);
  const stars = [
    ...listCatalogStars(view),
    ...generateFaintStars(view, limitingMag),
    ...objects.flatMap((object) => generateMemberStars(object, limitingMag)),
  ];

  const visibleStars: Star[] = [];
  for (const { direction, mag, colorIndex } of stars) {
    const pixel = projectDirection(direction);
    if (!pixel) continue;
    const transmission =
      1 - sampleBilinear(starOcclusion, view, pixel.x, pixel.y);
    const dimmedMag = getMag(transmission, mag);
    if (dimmedMag <= limitingMag)
      visibleStars.push({ direction, mag: dimmedMag, colorIndex });
  }
  return visibleStars;
}

export function listCatalogStars(view: SkyView): Star[] {
  const radiusRad = getRadiusRad(view);
  const centerDecRad = Math.asin(view.center.z);
  return listStarRows()
    .filter(
      (row) => Math.abs(row[1] * RADIANS_PER_DEGREE - centerDecRad) < radiusRad,
    )
    .map(([raHours, decDeg, mag, colorIndex]) => ({
      direction: toVector({ raHours, decDeg }),
      mag,
      colorIndex,
    }))
    .filter(
      (star) => getSeparationRad(star.direction, view.center) < radiusRad,
    );
}
