import { createNoise2D } from 'simplex-noise';

import {
  createRandomGenerator,
  type RandomGenerator,
} from '../../math/random.ts';

/** Has a mean of 0 and a standard deviation of about 0.28. */
export type FractalNoise = (x: number, y: number) => number;

const FREQUENCY_RATIO = 2.03;
const AMPLITUDE_RATIO = 0.62;
const NOISE_PERIOD = 256;

const sampleSimplexNoise = createNoise2D(createRandomGenerator(1));

interface NoiseOptions {
  frequency: number;
  /** Octaves above this frequency are finer than the pixels, and are left out. */
  maxFrequency: number;
  maxOctaveCount: number;
}

export function createFractalNoise(
  getRandom: RandomGenerator,
  { frequency, maxFrequency, maxOctaveCount }: NoiseOptions,
): FractalNoise {
  const xOffset = getRandom() * NOISE_PERIOD;
  const yOffset = getRandom() * NOISE_PERIOD;
  const octaveCount = Math.min(
    maxOctaveCount,
    Math.log(maxFrequency / frequency) / Math.log(FREQUENCY_RATIO),
  );
  return (x, y) => {
    let sum = 0;
    let amplitude = 0.5;
    let scale = frequency;
    for (let octave = 0; octave < octaveCount; octave++) {
      sum +=
        amplitude *
        sampleSimplexNoise((x + xOffset) * scale, (y + yOffset) * scale);
      amplitude *= AMPLITUDE_RATIO;
      scale *= FREQUENCY_RATIO;
    }
    return sum;
  };
}
