import { join } from 'node:path';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import {
  createSceneMaster,
  getNebulaLight,
  getScenePixel,
  getStarLight,
  measureSceneLevel,
  renderScene,
  SCENE_CENTER_PX,
  SCENE_SIZE_PX,
} from '../../../test/test-scene.ts';
import { estimateNoise } from '../statistics.ts';
import { developMasters } from './develop-masters.ts';

/** Develops `masters`, and reads the TIFF back as red, green and blue from 0 to 1. */
async function developImage(masters, level, options = {}) {
  const outputDirectory = await createTemporaryDirectory();
  await developMasters({
    masters,
    level,
    outputDirectory,
    isBottomUp: false,
    ...options,
  });
  const bytes = await sharp(join(outputDirectory, 'image.tif'))
    .toColourspace('srgb')
    .raw()
    .toBuffer();
  const planes = [0, 1, 2].map((channel) =>
    new Float32Array(bytes.length / 3).map(
      (_, index) => bytes[3 * index + channel] / 255,
    ),
  );
  return { planes, outputDirectory };
}

/** A green-heavy sensor under an orange sky. All stars are white but an orange one at 140, 20. */
function createColorMaster() {
  const planes = [
    { sky: 0.12, sensitivity: 0.7, orangeFlux: 1.4 },
    { sky: 0.1, sensitivity: 1, orangeFlux: 1 },
    { sky: 0.05, sensitivity: 0.5, orangeFlux: 0.6 },
  ].map(({ sky, sensitivity, orangeFlux }, seed) =>
    renderScene(
      (x, y) =>
        sky +
        sensitivity *
          getStarLight(x, y) *
          (Math.hypot(x - 140, y - 20) < 15 ? orangeFlux : 1),
      seed,
    ),
  );
  return createSceneMaster(null, planes);
}

function createNebulaMasters(peaksByFilter) {
  return Object.entries(peaksByFilter).map(([filter, peak], seed) =>
    createSceneMaster(filter, [
      renderScene(
        (x, y) => 0.1 + getStarLight(x, y) + peak * getNebulaLight(x, y, 15),
        seed,
      ),
    ]),
  );
}

function getRange(values) {
  return Math.max(...values) - Math.min(...values);
}

describe.each(['quick', 'standard', 'full'])(
  'developMasters at level %s',
  (level) => {
    it('makes the sky neutral and dark without clipping it', async () => {
      const { planes } = await developImage([createColorMaster()], level);

      const sky = planes.map((plane) => measureSceneLevel(plane, 80, 80));
      expect(getRange(sky)).toBeLessThan(0.015);
      expect(Math.max(...sky)).toBeLessThan(0.12);
      expect(planes.some((plane) => plane.includes(0))).toBe(false);
    });

    it('makes an average star white', async () => {
      const { planes } = await developImage([createColorMaster()], level);

      expect(
        getRange(planes.map((plane) => getScenePixel(plane, 140, 100))),
      ).toBeLessThan(0.03);
    });

    it('keeps an orange star orange', async () => {
      const { planes } = await developImage([createColorMaster()], level);

      const [red, green, blue] = planes.map((plane) =>
        getScenePixel(plane, 142, 20),
      );
      expect(red - green).toBeGreaterThan(0.04);
      expect(green - blue).toBeGreaterThan(0.04);
    });

    it('leaves no dark ring around a bright star', async () => {
      const { planes } = await developImage(
        createNebulaMasters({ L: 0 }),
        level,
      );

      const angles = Array.from(
        { length: 32 },
        (_, index) => (index * Math.PI) / 16,
      );
      const ringMeans = [5, 6, 7, 8, 10, 12].map(
        (radiusPx) =>
          angles.reduce(
            (sum, angle) =>
              sum +
              getScenePixel(
                planes[0],
                Math.round(220 + radiusPx * Math.cos(angle)),
                Math.round(100 + radiusPx * Math.sin(angle)),
              ),
            0,
          ) / angles.length,
      );
      expect(Math.min(...ringMeans)).toBeGreaterThan(
        measureSceneLevel(planes[0], 200, 120) - 0.01,
      );
    });

    it.each([
      [1, 1],
      [7, 3],
      [64, 64],
    ])('turns a featureless %i × %i image into sky', async (width, height) => {
      const image = {
        width,
        height,
        planes: [0, 0.5, 1].map((value) =>
          new Float32Array(width * height).fill(value),
        ),
      };
      const master = {
        filter: null,
        image,
        coverage: new Uint8Array(width * height).fill(1),
        integrationSec: 0,
      };

      const { planes } = await developImage([master], level);

      expect(
        planes.every((plane) =>
          plane.every((value) => value > 0.05 && value < 0.12),
        ),
      ).toBe(true);
    });
  },
);

describe('developMasters', () => {
  it('writes two JPEGs and a 16-bit TIFF', async () => {
    const { outputDirectory } = await developImage(
      [createColorMaster()],
      'quick',
    );

    const files = await Promise.all(
      ['image.jpg', 'thumbnail.jpg', 'image.tif'].map((name) =>
        sharp(join(outputDirectory, name)).metadata(),
      ),
    );
    expect(files).toMatchObject([
      { format: 'jpeg' },
      { format: 'jpeg' },
      { format: 'tiff', depth: 'ushort', channels: 3 },
    ]);
  });

  it.each([
    ['red in LRGB', { L: 0.01, R: 0.02, G: 0.005, B: 0.005 }, 0],
    ['red in RGB without blue', { R: 0.02, G: 0.005 }, 0],
    ['blue in RGB without green', { R: 0.005, B: 0.02 }, 2],
    ['Ha red in RGB', { Ha: 0.1, R: 0.002, G: 0.002, B: 0.002 }, 0],
    ['Ha red in HOO', { Ha: 0.03, OIII: 0.001 }, 0],
    ['OIII blue in SHO', { SII: 0, Ha: 0.001, OIII: 0.03 }, 2],
    ['Ha gold, not green, in SHO', { SII: 0.004, Ha: 0.03, OIII: 0.001 }, 0],
  ])('shows %s', async (_, peaksByFilter, expectedChannel) => {
    const { planes } = await developImage(
      createNebulaMasters(peaksByFilter),
      'standard',
    );

    const color = planes.map((plane) =>
      measureSceneLevel(plane, SCENE_CENTER_PX, SCENE_CENTER_PX),
    );
    expect(color.indexOf(Math.max(...color))).toBe(expectedChannel);
    expect(getRange(color)).toBeGreaterThan(0.1);
  });

  it('has less noise at Full than at Standard', async () => {
    const standard = await developImage([createColorMaster()], 'standard');
    const full = await developImage([createColorMaster()], 'full');

    expect(estimateNoise(full.planes[1], SCENE_SIZE_PX)).toBeLessThan(
      0.6 * estimateNoise(standard.planes[1], SCENE_SIZE_PX),
    );
  });

  it('turns a bottom-up stack upright', async () => {
    const master = createSceneMaster('L', [
      renderScene((x, y) => (y < 40 ? getStarLight(x, y) : 0)),
    ]);

    const { planes } = await developImage([master], 'quick', {
      isBottomUp: true,
    });

    expect(
      getScenePixel(planes[0], 220, SCENE_SIZE_PX - 1 - 20),
    ).toBeGreaterThan(0.9);
  });

  it('reports progress in small steps during noise reduction', async () => {
    const fractions = [];

    await developImage([createColorMaster()], 'full', {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    const increments = fractions
      .slice(1)
      .map((fraction, index) => fraction - fractions[index]);
    expect(Math.max(...increments)).toBeLessThan(0.1);
  });

  it('reports progress that rises to 1', async () => {
    const fractions = [];

    await developImage([createColorMaster()], 'full', {
      onProgress: ({ fraction }) => fractions.push(fraction),
    });

    expect(fractions).toEqual(
      fractions.toSorted((first, second) => first - second),
    );
    expect(fractions.at(-1)).toBe(1);
  });
});
