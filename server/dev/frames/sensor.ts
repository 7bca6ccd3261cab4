import { LRUCache } from 'lru-cache';

import { computeSmoothstep } from '../../src/math/interpolation.ts';
import { clampValue } from '../../src/math/interpolation.ts';
import {
  createRandomGenerator,
  type RandomGenerator,
  sampleGaussian,
  sampleRange,
} from '../../src/math/random.ts';
import type {
  SyntheticFrameRequest,
  SyntheticSensor,
} from './synthetic-frame.types.ts';

// The gain is one electron per ADU.
const FULL_SCALE_ADU = 65_535;
const BIAS_ADU = 500;
const COLUMN_BIAS_SIGMA_ADU = 0.6;
const READ_NOISE_ADU = 3;
const DARK_CURRENT_ADU_PER_SEC = 0.01;
const HOT_PIXEL_FRACTION = 1 / 8000;
const MIN_HOT_PIXEL_ADU_PER_SEC = 8;
const MAX_HOT_PIXEL_ADU_PER_SEC = 80;
const CORNER_LIGHT_LOSS = 0.16;
const DUST_SHADOW_COUNT = 4;
const DUST_LIGHT_LOSS = 0.05;
const GAUSSIAN_TABLE_SIZE = 2 ** 16;

interface FixedPattern {
  /** Fraction of the incoming light that reaches each pixel. */
  flatField: Float32Array;
  columnBiasAdu: Float32Array;
  hotPixels: { index: number; aduPerSec: number }[];
}

const fixedPatterns = new LRUCache<string, FixedPattern, SyntheticSensor>({
  max: 2,
  memoMethod: (_key, _staleValue, { context }) => createFixedPattern(context),
});

/** Looking deviates up is several times faster than computing one per pixel. */
const gaussianTable = createGaussianTable();

export function getNoiseAdu(signalAdu: number): number {
  return Math.sqrt(signalAdu + READ_NOISE_ADU * READ_NOISE_ADU);
}

/** Applies vignetting and dust to `signalAdu`, then adds dark current, bias and noise. */
export function readSensor(
  signalAdu: Float32Array,
  { sensor, exposureSec, seed }: SyntheticFrameRequest,
): Uint16Array {
  const { widthPx, heightPx } = sensor;
  const { flatField, columnBiasAdu, hotPixels } = fixedPatterns.memo(
    `${widthPx} ${heightPx} ${sensor.seed}`,
    { context: sensor },
  );
  const getRandom = createRandomGenerator(seed, sensor.seed);
  const readPixel = (index: number, column: number, darkAdu: number) => {
    const chargeAdu = signalAdu[index]! * flatField[index]! + darkAdu;
    const noiseAdu =
      getNoiseAdu(chargeAdu) *
      gaussianTable[(getRandom() * GAUSSIAN_TABLE_SIZE) | 0]!;
    // The added half makes the truncation to an integer round to nearest.
    return clampValue(
      columnBiasAdu[column]! + chargeAdu + noiseAdu + 0.5,
      0,
      FULL_SCALE_ADU,
    );
  };

  const pixels = new Uint16Array(signalAdu.length);
  for (let row = 0, index = 0; row < heightPx; row++) {
    for (let column = 0; column < widthPx; column++, index++) {
      pixels[index] = readPixel(
        index,
        column,
        DARK_CURRENT_ADU_PER_SEC * exposureSec,
      );
    }
  }
  for (const { index, aduPerSec } of hotPixels) {
    pixels[index] = readPixel(index, index % widthPx, aduPerSec * exposureSec);
  }
  return pixels;
}

function createGaussianTable(): Float32Array {
  const getRandom = createRandomGenerator(0);
  const table = new Float32Array(GAUSSIAN_TABLE_SIZE);
  // Opposite pairs make the mean exactly zero.
  for (let index = 0; index < table.length; index += 2) {
    const deviate = sampleGaussian(getRandom);
    table[index] = deviate;
    table[index + 1] = -deviate;
  }
  return table;
}

function createFixedPattern(sensor: SyntheticSensor): FixedPattern {
  const getRandom = createRandomGenerator(sensor.seed);
  const flatField = createVignetting(sensor);
  for (let index = 0; index < DUST_SHADOW_COUNT; index++)
    addDustShadow(flatField, sensor, getRandom);
  return {
    flatField,
    columnBiasAdu: Float32Array.from(
      { length: sensor.widthPx },
      () => BIAS_ADU + COLUMN_BIAS_SIGMA_ADU * sampleGaussian(getRandom),
    ),
    hotPixels: Array.from(
      { length: Math.ceil(flatField.length * HOT_PIXEL_FRACTION) },
      () => ({
        index: Math.floor(getRandom() * flatField.length),
        aduPerSec: sampleRange(
          getRandom,
          MIN_HOT_PIXEL_ADU_PER_SEC,
          MAX_HOT_PIXEL_ADU_PER_SEC,
        ),
      }),
    ),
  };
}

function createVignetting({
  widthPx,
  heightPx,
}: SyntheticSensor): Float32Array {
  const flatField = new Float32Array(widthPx * heightPx);
  const lossPerSquarePx =
    CORNER_LIGHT_LOSS / ((widthPx / 2) ** 2 + (heightPx / 2) ** 2);
  for (let row = 0; row < heightPx; row++) {
    const y = row - heightPx / 2;
    for (let column = 0; column < widthPx; column++) {
      const x = column - widthPx / 2;
      flatField[row * widthPx + column] = 1 - lossPerSquarePx * (x * x + y * y);
    }
  }
  return flatField;
}

function addDustShadow(
  flatField: Float32Array,
  { widthPx, heightPx }: SyntheticSensor,
  getRandom: RandomGenerator,
): void {
  const radiusPx = Math.ceil(
    Math.min(widthPx, heightPx) * sampleRange(getRandom, 0.02, 0.04),
  );
  const centerColumn = Math.floor(
    sampleRange(getRandom, radiusPx, widthPx - radiusPx),
  );
  const centerRow = Math.floor(
    sampleRange(getRandom, radiusPx, heightPx - radiusPx),
  );
  for (let y = -radiusPx; y <= radiusPx; y++) {
    for (let x = -radiusPx; x <= radiusPx; x++) {
      const loss =
        DUST_LIGHT_LOSS *
        computeSmoothstep(Math.hypot(x, y) / radiusPx, 1, 0.7);
      flatField[(centerRow + y) * widthPx + centerColumn + x]! *= 1 - loss;
    }
  }
}
