import type { Plane } from '../frame.types.ts';
import { samplePlane, selectQuantile } from '../statistics.ts';
import { getPlane } from './composite.ts';
import type { Band, Composite } from './develop.types.ts';
import { measureNoise, subtractStarless } from './measure-plane.ts';
import { blurInto, blurPlane } from './plane-filters.ts';

/** Settings of one wavelet scale; the first scale holds the finest detail. */
interface NoiseScale {
  /** Local energy, in units of the quietest sky's, below which detail counts as noise. */
  threshold: number;
  /** Share of the noise that stays; a little grain looks more natural than none. */
  minGain: number;
}

/** Planes of the composite's size that all bands and scales reuse. */
type WorkPlanes = Record<'finer' | 'coarser' | 'energy', Float32Array>;

const LUMINANCE_NOISE_SCALES: NoiseScale[] = [
  { threshold: 4, minGain: 0.25 },
  { threshold: 3.5, minGain: 0.25 },
  { threshold: 3, minGain: 0.3 },
  { threshold: 2.5, minGain: 0.45 },
];

const COLOR_NOISE_SCALES: NoiseScale[] = [
  { threshold: 8, minGain: 0 },
  { threshold: 8, minGain: 0 },
  { threshold: 12, minGain: 0 },
  { threshold: 12, minGain: 0.1 },
  { threshold: 10, minGain: 0.3 },
];

/** From one scale to the next, noise energy falls at least by this factor; more is structure. */
const MAX_NOISE_ENERGY_RATIO = 0.4;
/** Demosaicing and registration smooth the first scale, so the limit starts at the third. */
const FIRST_LIMITED_SCALE = 2;
/** Low, so that it falls between the stars of a crowded field. */
const NOISE_ENERGY_QUANTILE = 0.15;
const MIN_OUTLIER_SIGMA = 0.2;
/** Anything deeper is a dust lane, and keeps the rest of its depth. */
const MAX_OUTLIER_SIGMA = 2.5;
const OUTLIER_SURROUND_SCALE_COUNT = 2;

/** Color is smoothed far more than luminance, which carries the detail. */
function getNoiseScales(band: Band): NoiseScale[] {
  return band === 'L' ? LUMINANCE_NOISE_SCALES : COLOR_NOISE_SCALES;
}

/** Reduces the noise of every band. `composite` must have the band L. */
export function reduceNoise(
  composite: Composite,
  onProgress?: (fraction: number) => void,
): void {
  const luminance = getPlane(composite, 'L');
  const workPlanes = {
    finer: new Float32Array(luminance.pixels.length),
    coarser: new Float32Array(luminance.pixels.length),
    energy: new Float32Array(luminance.pixels.length),
  };
  const bands = [...composite.bands.keys()];
  const scaleCount = bands.flatMap(getNoiseScales).length;
  let completedCount = 0;

  composite.originalNoise = measureNoise(luminance);
  for (const band of bands) {
    attenuateScales(
      getPlane(composite, band),
      getNoiseScales(band),
      workPlanes,
      () => onProgress?.(++completedCount / scaleCount),
    );
  }
  raiseDarkOutliers(luminance, composite.originalNoise, workPlanes);
}

/** Noise survives beside stars, where its dark pixels would look like a ring on a smooth sky. */
function raiseDarkOutliers(
  plane: Plane,
  noise: number,
  { finer, coarser }: WorkPlanes,
): void {
  const { pixels } = plane;
  const surround = blurPlane(
    plane,
    OUTLIER_SURROUND_SCALE_COUNT,
    coarser,
  ).pixels;
  const details = subtractStarless(plane, 1, finer);
  for (let index = 0; index < pixels.length; index++) {
    const depth = Math.min(-details[index]!, surround[index]! - pixels[index]!);
    const correction = depth - MIN_OUTLIER_SIGMA * noise;
    if (correction > 0) {
      pixels[index]! += Math.min(correction, MAX_OUTLIER_SIGMA * noise);
    }
  }
}

/**
 * Attenuates each à trous wavelet scale where its local energy is no more than noise (a local
 * Wiener filter). On linear data the change stays within the noise, so stars cannot ring.
 */
function attenuateScales(
  { width, height, pixels }: Plane,
  scales: NoiseScale[],
  workPlanes: WorkPlanes,
  onScaleDone: () => void,
): void {
  const { energy } = workPlanes;
  let { finer, coarser } = workPlanes;
  finer.set(pixels);
  let noiseEnergy = Infinity;
  scales.forEach(({ threshold, minGain }, scale) => {
    const stepPx = 2 ** scale;
    blurInto({ width, height, pixels: finer }, coarser, stepPx);
    squareDifferences(finer, coarser, energy);
    blurInto({ width, height, pixels: energy }, energy, stepPx);
    blurInto({ width, height, pixels: energy }, energy, stepPx + 1);

    const maxNoiseEnergy =
      scale >= FIRST_LIMITED_SCALE
        ? MAX_NOISE_ENERGY_RATIO * noiseEnergy
        : Infinity;
    noiseEnergy = Math.min(
      maxNoiseEnergy,
      selectQuantile(samplePlane(energy), NOISE_ENERGY_QUANTILE),
    );
    attenuateDetail(
      pixels,
      { finer, coarser, energy },
      threshold * noiseEnergy,
      minGain,
    );
    [finer, coarser] = [coarser, finer];
    onScaleDone();
  });
}

function squareDifferences(
  finer: Float32Array,
  coarser: Float32Array,
  target: Float32Array,
): void {
  for (let index = 0; index < target.length; index++) {
    const detail = finer[index]! - coarser[index]!;
    target[index] = detail * detail;
  }
}

function attenuateDetail(
  pixels: Float32Array,
  { finer, coarser, energy }: WorkPlanes,
  thresholdEnergy: number,
  minGain: number,
): void {
  for (let index = 0; index < pixels.length; index++) {
    const noiseShare =
      energy[index]! > thresholdEnergy ? thresholdEnergy / energy[index]! : 1;
    pixels[index]! -=
      (1 - minGain) * noiseShare * (finer[index]! - coarser[index]!);
  }
}
