import type { CatalogEntry } from '../../catalog/catalog.repository.ts';
import type { ObjectKind } from '../../catalog/object-kinds.ts';
import { sampleGaussian } from '../../math/random.ts';
import { CATALOG_LIMIT_MAG } from '../render/faint-stars.ts';
import type { Color } from '../render/light.ts';
import { getDirection } from '../render/projection.ts';
import type { Star } from '../render/star.ts';
import {
  addContinuum,
  createObjectRandomGenerator,
  getObjectRegion,
  type Shader,
} from './model.ts';

interface Population {
  starCount: number;
  /** The brightest member is this much fainter than the whole object. */
  magOffset: number;
  /** Magnitudes over which the number of members grows tenfold. */
  magPerDecade: number;
  /** Plummer radius, as a fraction of the catalogue radius. */
  coreRadius: number;
  giantFraction: number;
}

const GLOBULAR_CORE_RADIUS = 0.22;
const UNRESOLVED_STAR_COLOR: Color = { red: 1.1, green: 1, blue: 0.85 };
const DEFAULT_OBJECT_MAG = 10;
const GIANT_COLOR_INDEX = 1.15;
const HOT_STAR_COLOR_INDEX = 0.1;
/** Cuts off the tail of the Plummer distribution at about seven core radii. */
const MAX_ENCLOSED_FRACTION = 0.98;

const OPEN_CLUSTER: Population = {
  starCount: 260,
  magOffset: 2.5,
  magPerDecade: 2.4,
  coreRadius: 0.5,
  giantFraction: 0.12,
};
const CENTRAL_STAR: Population = {
  starCount: 1,
  magOffset: 0,
  magPerDecade: 0,
  coreRadius: 0,
  giantFraction: 0,
};
const POPULATIONS: Partial<Record<ObjectKind, Population>> = {
  globularCluster: {
    starCount: 9000,
    magOffset: 5.8,
    magPerDecade: 1.6,
    coreRadius: GLOBULAR_CORE_RADIUS,
    giantFraction: 0.6,
  },
  starCloud: {
    starCount: 4000,
    magOffset: 4,
    magPerDecade: 1.6,
    coreRadius: 0.7,
    giantFraction: 0.5,
  },
  openCluster: OPEN_CLUSTER,
  nebulousCluster: OPEN_CLUSTER,
  asterism: { ...OPEN_CLUSTER, starCount: 5, magOffset: 1 },
  doubleStar: { ...OPEN_CLUSTER, starCount: 2, magOffset: 0 },
  planetaryNebula: { ...CENTRAL_STAR, magOffset: 6 },
  reflectionNebula: CENTRAL_STAR,
};

/** Generates an object's own stars, brightest first, down to `limitingMag`. */
export function generateMemberStars(
  object: CatalogEntry,
  limitingMag: number,
): Star[] {
  const population = POPULATIONS[object.kind];
  if (!population) return [];

  const getRandom = createObjectRandomGenerator(object);
  const region = getObjectRegion(object, population.coreRadius);
  const brightestMag = Math.max(
    CATALOG_LIMIT_MAG,
    (object.mag ?? DEFAULT_OBJECT_MAG) + population.magOffset,
  );
  const stars: Star[] = [];
  for (let rank = 1; rank <= population.starCount; rank++) {
    const mag = brightestMag + population.magPerDecade * Math.log10(rank);
    if (mag > limitingMag) break;
    const enclosedFraction = getRandom() * MAX_ENCLOSED_FRACTION;
    const radius = Math.sqrt(enclosedFraction / (1 - enclosedFraction));
    const angleRad = 2 * Math.PI * getRandom();
    const meanColorIndex =
      getRandom() < population.giantFraction
        ? GIANT_COLOR_INDEX
        : HOT_STAR_COLOR_INDEX;
    stars.push({
      direction: getDirection(region, {
        x: radius * Math.cos(angleRad),
        y: radius * Math.sin(angleRad),
      }),
      mag,
      colorIndex: meanColorIndex + 0.2 * sampleGaussian(getRandom),
    });
  }
  return stars;
}

/** The glow of the members that are too faint to draw one by one. */
export function createGlobularShader(): Shader {
  return (x, y, sample) => {
    const base = 1 + (x * x + y * y) / (0.7 * GLOBULAR_CORE_RADIUS) ** 2;
    addContinuum(sample, UNRESOLVED_STAR_COLOR, 2.2 / (base * Math.sqrt(base)));
  };
}
