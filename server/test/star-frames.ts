import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { encodeFits } from '../src/imaging/formats/encode-fits.ts';
import type {
  BayerPattern,
  FrameHeader,
  LinearImage,
  Plane,
  Point,
} from '../src/imaging/frame.types.ts';
import {
  createRandomGenerator,
  sampleGaussian,
  sampleRange,
} from '../src/math/random.ts';

// Small frames of Gaussian stars, whose every position, size and level is known exactly.

interface TestStar extends Point {
  peak: number;
}

interface FrameOptions {
  stars?: TestStar[];
  sigmaX?: number;
  sigmaY?: number;
  noise?: number;
  seed?: number;
  /** Changes the noiseless value of each pixel. */
  mapPixel?: (value: number, x: number, y: number) => number;
}

export const WIDTH = 200;
export const HEIGHT = 150;
export const SKY_LEVEL = 0.05;
export const NOISE = 0.001;
const STAR_SIGMA_PX = 1.4;
export const STAR_HFR_PX = STAR_SIGMA_PX * Math.sqrt(2 * Math.LN2);

const STAR_COUNT = 40;
const MIN_SEPARATION_PX = 17;
const MARGIN_PX = 11;
const STAR_EXTENT_SIGMA = 5;

/** Stars that touch neither each other nor the border, brightest first. */
export function createStars(seed = 1): TestStar[] {
  const getRandom = createRandomGenerator(seed);
  const stars: TestStar[] = [];
  while (stars.length < STAR_COUNT) {
    const x = sampleRange(getRandom, MARGIN_PX, WIDTH - MARGIN_PX);
    const y = sampleRange(getRandom, MARGIN_PX, HEIGHT - MARGIN_PX);
    if (
      stars.every(
        (star) => Math.hypot(star.x - x, star.y - y) > MIN_SEPARATION_PX,
      )
    ) {
      stars.push({ x, y, peak: sampleRange(getRandom, 0.04, 0.4) });
    }
  }
  return stars.sort((first, second) => second.peak - first.peak);
}

/** Rotates about the frame's center, then shifts. */
export function moveStars(
  stars: TestStar[],
  { rotationDeg = 0, shiftX = 0, shiftY = 0 },
): TestStar[] {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  return stars.map(({ x, y, peak }) => ({
    x: WIDTH / 2 + shiftX + cosine * (x - WIDTH / 2) - sine * (y - HEIGHT / 2),
    y: HEIGHT / 2 + shiftY + sine * (x - WIDTH / 2) + cosine * (y - HEIGHT / 2),
    peak,
  }));
}

export function renderFrame({
  stars = createStars(),
  sigmaX = STAR_SIGMA_PX,
  sigmaY = sigmaX,
  noise = NOISE,
  seed = 1,
  mapPixel = (value) => value,
}: FrameOptions = {}): LinearImage & Plane {
  const getRandom = createRandomGenerator(seed, WIDTH);
  const pixels = new Float32Array(WIDTH * HEIGHT);
  for (let y = 0; y < HEIGHT; y++) {
    const rowStars = stars.filter(
      (star) => Math.abs(star.y - y) < STAR_EXTENT_SIGMA * sigmaY,
    );
    for (let x = 0; x < WIDTH; x++) {
      let value = SKY_LEVEL;
      for (const star of rowStars) {
        if (Math.abs(star.x - x) >= STAR_EXTENT_SIGMA * sigmaX) continue;
        value +=
          star.peak *
          Math.exp(
            -(((x - star.x) / sigmaX) ** 2 + ((y - star.y) / sigmaY) ** 2) / 2,
          );
      }
      pixels[y * WIDTH + x] =
        mapPixel(value, x, y) + noise * sampleGaussian(getRandom);
    }
  }
  return { width: WIDTH, height: HEIGHT, pixels, planes: [pixels] };
}

/** A `mapPixel` for a color sensor whose sites have the given responses. */
export function createBayerResponse(
  pattern: BayerPattern,
  responses: Record<string, number>,
) {
  return (value: number, x: number, y: number): number =>
    value * (responses[pattern.charAt(2 * (y % 2) + (x % 2))] ?? 0);
}

export async function writeFrame(
  path: string,
  image: LinearImage,
  keywords: Record<string, string | number> = {},
): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, encodeFits({ ...image, keywords }));
}

export function createHeader(
  overrides: Partial<FrameHeader> = {},
): FrameHeader {
  return {
    width: WIDTH,
    height: HEIGHT,
    channelCount: 1,
    bayerPattern: null,
    isBottomUp: false,
    frameType: 'light',
    isMaster: false,
    targetName: null,
    filter: null,
    exposureSec: 60,
    observedAt: null,
    cameraName: null,
    binning: null,
    gain: null,
    offset: null,
    readoutMode: null,
    sensorTempC: null,
    focusPos: null,
    rotatorDeg: null,
    ...overrides,
  };
}
