import { afterAll, describe, expect, it } from 'vitest';

import {
  measureSkyError,
  renderLights,
} from '../../../test/dithered-lights.ts';
import {
  createBayerResponse,
  createStars,
  moveStars,
  NOISE,
  renderFrame,
  SKY_LEVEL,
  STAR_HFR_PX,
  WIDTH,
} from '../../../test/star-frames.ts';
import { createTestStack } from '../../../test/test-stack.ts';
import { createImagingEngine } from '../engine.ts';
import { computeDistance } from '../registration/transform.ts';
import { detectStars } from '../stars/detect-stars.ts';
import { measureFrame } from '../stars/measure-frame.ts';

const STARS = createStars();

const engine = createImagingEngine({ threadCount: 2 });
afterAll(() => engine.close());

async function stackImages(images, header) {
  const stack = await createTestStack(engine);
  const { skippedFrames } = await stack.updateStack(
    await stack.saveFrames(images, header),
  );
  expect(skippedFrames).toEqual([]);
  return (await stack.readImages())[0];
}

function getTrailDistance(x, y) {
  return y - 20 - x / 2;
}

function isOnTrail(x, y) {
  return Math.abs(getTrailDistance(x, y)) < 1.5 && x > 5 && x < WIDTH - 5;
}

function createTrail(peak) {
  return (value, x, y) =>
    value + peak * Math.exp(-(getTrailDistance(x, y) ** 2) / 4);
}

describe('stacking', () => {
  it('reduces noise by the square root of the frame count or more', async () => {
    const { planes } = await stackImages(renderLights(9));

    expect(measureSkyError(planes[0]).rms).toBeLessThan(1 / 3);
  });

  it('returns a single frame unchanged', async () => {
    const light = renderFrame();

    const { planes } = await stackImages([light]);

    expect(planes[0]).toEqual(light.pixels);
  });

  it('aligns frames across a meridian flip', async () => {
    const image = await stackImages(
      renderLights(10, (index) => ({ rotationDeg: index < 5 ? 0 : 180.3 })),
    );

    const { stars } = detectStars(image);
    expect(stars).toHaveLength(STARS.length);
    for (const star of stars) {
      expect(
        Math.min(...STARS.map((expected) => computeDistance(star, expected))),
      ).toBeLessThan(0.1);
    }
    expect(measureFrame(image, false).hfr).toBeLessThan(1.07 * STAR_HFR_PX);
  });

  it('gives a noisy frame less weight', async () => {
    const { planes } = await stackImages(
      renderLights(2, (index) => ({ noise: index === 0 ? NOISE : 6 * NOISE })),
    );

    expect(measureSkyError(planes[0]).rms).toBeLessThan(1);
  });

  it('shows no seam where a rotated frame with a brighter, sloping sky ends', async () => {
    const moonlitOptions = {
      rotationDeg: 69,
      mapPixel: (value, x) => value + 0.03 + x / 20_000,
    };

    const { planes } = await stackImages(
      renderLights(4, (index) => (index < 2 ? {} : moonlitOptions)),
    );

    expect(measureSkyError(planes[0]).rms).toBeLessThan(0.6);
  });

  it('keeps the flux of stars under changing transparency and seeing', async () => {
    const lights = renderLights(5, (index) => ({
      sigmaX: 1.4 - 0.08 * index,
      mapPixel: (value) => value * (1 - 0.05 * index),
    }));

    const image = await stackImages(lights);

    expect(
      detectStars(image).stars[0].flux / detectStars(lights[0]).stars[0].flux,
    ).toBeCloseTo(1, 1);
  });

  it('keeps the color of a mosaic across a flip', async () => {
    const mapPixel = createBayerResponse('GBRG', { R: 1, G: 0.6, B: 0.3 });

    const image = await stackImages(
      renderLights(4, (index) => ({
        mapPixel,
        rotationDeg: 180 * (index % 2),
      })),
      { bayerPattern: 'GBRG' },
    );

    const [red, green, blue] = image.planes.map(
      (plane) => detectStars({ ...image, planes: [plane] }).stars[0].flux,
    );
    expect([green / red, blue / red]).toEqual([
      expect.closeTo(0.6, 1),
      expect.closeTo(0.3, 1),
    ]);
    expect(measureFrame(image, false).elongation).toBeLessThan(1.05);
  });

  it('stacks frames that have three planes', async () => {
    const gains = [1, 0.5, 0.25];
    const lights = renderLights(3).map((light) => ({
      ...light,
      planes: gains.map((gain) => light.pixels.map((value) => gain * value)),
    }));

    const { planes } = await stackImages(lights, { channelCount: 3 });

    gains.forEach((gain, channel) => {
      expect(
        measureSkyError(planes[channel], undefined, gain * SKY_LEVEL).rms,
      ).toBeLessThan(0.6);
    });
  });
});

describe('outlier rejection', () => {
  it.each([
    { frameCount: 3, trailIndices: [0] },
    { frameCount: 3, trailIndices: [1] },
    { frameCount: 3, trailIndices: [2] },
    { frameCount: 6, trailIndices: [0] },
    { frameCount: 6, trailIndices: [1, 4] },
  ])(
    'removes a satellite from frames $trailIndices of $frameCount',
    async ({ frameCount, trailIndices }) => {
      const lights = renderLights(frameCount, (index) =>
        trailIndices.includes(index)
          ? { stars: STARS, mapPixel: createTrail(0.2) }
          : {},
      );

      const { planes } = await stackImages(lights);

      expect(measureSkyError(planes[0], isOnTrail).bias).toBeLessThan(0.2);
    },
  );

  it('removes a satellite that is barely above the noise', async () => {
    const lights = renderLights(4, (index) =>
      index === 2
        ? {
            stars: moveStars(STARS, { shiftX: 0.4, shiftY: 0.3 }),
            mapPixel: createTrail(3 * NOISE),
          }
        : {},
    );

    const { planes } = await stackImages(lights);

    expect(measureSkyError(planes[0], isOnTrail).bias).toBeLessThan(0.15);
  });

  it('removes a satellite from every channel of a color stack', async () => {
    const lights = renderLights(3, (index) =>
      index === 0 ? { mapPixel: createTrail(0.05) } : {},
    );

    const { planes } = await stackImages(lights, { bayerPattern: 'RGGB' });

    for (const plane of planes)
      expect(measureSkyError(plane, isOnTrail).bias).toBeLessThan(0.2);
  });

  it('removes hot pixels from undithered frames without a dark', async () => {
    const mapPixel = (value, x, y) =>
      x % 31 === 5 && y % 29 === 5 && value === SKY_LEVEL ? 0.7 : value;

    const { planes } = await stackImages(
      renderLights(3, () => ({ stars: STARS, mapPixel })),
    );

    expect(measureSkyError(planes[0]).maximum).toBeLessThan(4);
  });
});
