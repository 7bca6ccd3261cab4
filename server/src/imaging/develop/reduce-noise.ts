import type { Plane } from '../frame.types.ts';
import { samplePlane, selectQuantile } from '../statistics.ts';
import { blurInto } from './plane-filters.ts';

/** Settings of one wavelet scale; the first scale holds the finest detail. */
export interface NoiseScale {
  /** Local energy, in units of the sky's median energy, below which detail counts as noise. */
  threshold: number;
  /** Share of the noise that stays; a little grain looks more natural than none. */
  minGain: number;
}

export const LUMINANCE_NOISE_SCALES: NoiseScale[] = [
  { threshold: 3, minGain: 0.25 },
  { threshold: 3, minGain: 0.25 },
  { threshold: 2.5, minGain: 0.35 },
  { threshold: 2, minGain: 0.55 },
];

export const COLOR_NOISE_SCALES: NoiseScale[] = [
  { threshold: 5, minGain: 0 },
  { threshold: 5, minGain: 0 },
  { threshold: 4, minGain: 0 },
  { threshold: 3, minGain: 0.1 },
  { threshold: 2, minGain: 0.3 },
];

/** From one scale to the next, noise energy falls at least by this factor; more is structure. */
const MAX_NOISE_ENERGY_RATIO = 0.5;
/** Demosaicing and registration smooth the first scale, so the limit starts at the third. */
const FIRST_LIMITED_SCALE = 2;

/**
 * Attenuates each à trous wavelet scale where its local energy is no more than noise (a local
 * Wiener filter). On linear data the change stays within the noise, so stars cannot ring.
 */
export function reduceNoise(
  { width, height, pixels }: Plane,
  scales: NoiseScale[],
): void {
  let finer = pixels.slice();
  let coarser = new Float32Array(pixels.length);
  const energy = new Float32Array(pixels.length);
  const scratch = new Float32Array(pixels.length);
  let noiseEnergy = Infinity;
  scales.forEach(({ threshold, minGain }, scale) => {
    const stepPx = 2 ** scale;
    blurInto({ width, height, pixels: finer }, coarser, stepPx);
    squareDifferences(finer, coarser, energy);
    blurInto({ width, height, pixels: energy }, scratch, stepPx);
    blurInto({ width, height, pixels: scratch }, energy, stepPx + 1);

    const maxNoiseEnergy =
      scale >= FIRST_LIMITED_SCALE
        ? MAX_NOISE_ENERGY_RATIO * noiseEnergy
        : Infinity;
    noiseEnergy = Math.min(
      maxNoiseEnergy,
      selectQuantile(samplePlane(energy), 0.5),
    );
    attenuateDetail(
      pixels,
      { finer, coarser, energy },
      threshold * noiseEnergy,
      minGain,
    );
    [finer, coarser] = [coarser, finer];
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
  {
    finer,
    coarser,
    energy,
  }: Record<'finer' | 'coarser' | 'energy', Float32Array>,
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
