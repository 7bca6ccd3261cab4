import { crc32 } from 'node:zlib';

import type { CatalogEntry } from '../../catalog/catalog.repository.ts';
import {
  createRandomGenerator,
  type RandomGenerator,
} from '../../math/random.ts';
import type { Color, Radiance } from '../render/light.ts';
import { createRegion, type SkyRegion } from '../render/projection.ts';
import { ARCMIN_PER_DEGREE } from '../render/vector.ts';
import type { FractalNoise } from './fractal-noise.ts';

const DEFAULT_GALAXY_SIZE_ARCMIN = 0.8;
const DEFAULT_SIZE_ARCMIN = 3;

export interface Sample extends Radiance {
  /** Fraction of the light from behind that the object absorbs. */
  opacity: number;
}

/**
 * Adds the object's light at a point to `sample`. The catalogue ellipse is the unit circle:
 * `x` runs along its minor axis and `y` along its major axis.
 */
export type Shader = (x: number, y: number, sample: Sample) => void;

export interface ModelParameters {
  object: CatalogEntry;
  /** Minor axis divided by major axis. */
  axisRatio: number;
  getRandom: RandomGenerator;
  /** Creates an independent noise field whose largest features repeat `frequency` times per semi-major axis. */
  createNoise: (frequency: number, maxOctaveCount: number) => FractalNoise;
}

export type ShaderFactory = (parameters: ModelParameters) => Shader;

export function createObjectRandomGenerator(
  object: CatalogEntry,
): RandomGenerator {
  return createRandomGenerator(crc32(object.id));
}

export function getAxesDeg(object: CatalogEntry): {
  majorDeg: number;
  minorDeg: number;
} {
  const majorArcmin =
    object.sizeArcmin ||
    (object.category === 'galaxy'
      ? DEFAULT_GALAXY_SIZE_ARCMIN
      : DEFAULT_SIZE_ARCMIN);
  return {
    majorDeg: majorArcmin / ARCMIN_PER_DEGREE,
    minorDeg: (object.minorSizeArcmin || majorArcmin) / ARCMIN_PER_DEGREE,
  };
}

/** The bounding rectangle of the catalogue ellipse, enlarged by `scale`. An unknown position angle is seeded. */
export function getObjectRegion(
  object: CatalogEntry,
  scale: number,
): SkyRegion {
  const { raHours, decDeg, positionAngleDeg } = object;
  const { majorDeg, minorDeg } = getAxesDeg(object);
  const rotationDeg = positionAngleDeg ?? crc32(object.id) % 180;
  return createRegion(
    { raHours, decDeg, rotationDeg },
    minorDeg * scale,
    majorDeg * scale,
  );
}

export function addContinuum(
  sample: Sample,
  color: Color,
  intensity: number,
): void {
  sample.red += color.red * intensity;
  sample.green += color.green * intensity;
  sample.blue += color.blue * intensity;
}

/** `Math.hypot` is several times slower. */
export function getRadius(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** 1 at `offset` 0, falling to 1/e at `width`. */
export function getGaussian(offset: number, width: number): number {
  return Math.exp((-offset * offset) / (width * width));
}
