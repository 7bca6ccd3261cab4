import { rm } from 'node:fs/promises';

import { describe, expect, it, onTestFinished } from 'vitest';

import { getCatalogObject } from '../../src/catalog/catalog.service.ts';
import { createPhotographDirectory } from '../../test/sky-images.ts';
import { synthesizeFrame } from './synthesize-frame.ts';

const WIDTH_PX = 160;
const HEIGHT_PX = 120;
const BIAS_ADU = 500;

function synthesizeTestFrame({
  sensor,
  pointing,
  conditions,
  ...overrides
} = {}) {
  return synthesizeFrame({
    sensor: {
      widthPx: WIDTH_PX,
      heightPx: HEIGHT_PX,
      pixelScaleArcsec: 3.6,
      bayerPattern: null,
      seed: 1,
      ...sensor,
    },
    frameType: 'light',
    pointing: { raHours: 9, decDeg: 0, rotationDeg: 0, ...pointing },
    filter: 'L',
    exposureSec: 60,
    conditions: {
      transparency: 1,
      hfrPx: 2,
      trailLengthPx: 0,
      hasSatelliteTrail: false,
      ...conditions,
    },
    seed: 1,
    ...overrides,
  });
}

function listSamples({ pixels }, center, radiusPx) {
  return Array.from(pixels, (value, index) => ({
    x: index % WIDTH_PX,
    y: Math.floor(index / WIDTH_PX),
    signalAdu: value - BIAS_ADU,
  })).filter(({ x, y }) => Math.hypot(x - center.x, y - center.y) <= radiusPx);
}

function getMeanSignal(frame, center, radiusPx = 6) {
  const samples = listSamples(frame, center, radiusPx);
  return (
    samples.reduce((sum, sample) => sum + sample.signalAdu, 0) / samples.length
  );
}

/** Measures the brightest star within `searchRadiusPx` of `center`, above a third of its peak. */
function measureStar(frame, center = { x: 80, y: 60 }, searchRadiusPx = 45) {
  const [peak] = listSamples(frame, center, searchRadiusPx).sort(
    (first, second) => second.signalAdu - first.signalAdu,
  );
  const samples = listSamples(frame, peak, 8);
  const sumWeighted = (getValue) =>
    samples.reduce(
      (sum, sample) =>
        sum +
        Math.max(0, sample.signalAdu - peak.signalAdu / 3) * getValue(sample),
      0,
    );
  const getMean = (getValue) => sumWeighted(getValue) / sumWeighted(() => 1);
  const x = getMean((sample) => sample.x);
  const y = getMean((sample) => sample.y);
  return {
    x,
    y,
    xSigma: Math.sqrt(getMean((sample) => (sample.x - x) ** 2)),
    ySigma: Math.sqrt(getMean((sample) => (sample.y - y) ** 2)),
  };
}

describe('noise', () => {
  it('repeats with the same seed', async () => {
    expect(await synthesizeTestFrame()).toEqual(await synthesizeTestFrame());
  });

  it('differs with another seed', async () => {
    expect(await synthesizeTestFrame({ seed: 2 })).not.toEqual(
      await synthesizeTestFrame(),
    );
  });
});

describe('stars', () => {
  it.each([0.3, 2, 20, 120])(
    'are numerous enough to register at %d″ per pixel',
    async (pixelScaleArcsec) => {
      const frame = await synthesizeTestFrame({ sensor: { pixelScaleArcsec } });

      expect(frame.starCount).toBeGreaterThan(60);
    },
  );

  it('move by the exact offset of a dither', async () => {
    const star = measureStar(await synthesizeTestFrame());
    const expected = { x: star.x, y: star.y + 8.4 };

    const ditheredFrame = await synthesizeTestFrame({
      pointing: { decDeg: 0.0084 },
      seed: 2,
    });

    expect(measureStar(ditheredFrame, expected, 3)).toMatchObject({
      x: expect.closeTo(expected.x, 1),
      y: expect.closeTo(expected.y, 1),
    });
  });

  it('rotate about the centre in a meridian flip', async () => {
    const star = measureStar(await synthesizeTestFrame());

    const flippedFrame = await synthesizeTestFrame({
      pointing: { rotationDeg: 180 },
      seed: 2,
    });

    expect(measureStar(flippedFrame)).toMatchObject({
      x: expect.closeTo(WIDTH_PX - 1 - star.x, 1),
      y: expect.closeTo(HEIGHT_PX - 1 - star.y, 1),
    });
  });

  it('are fewer under cloud', async () => {
    const clearFrame = await synthesizeTestFrame();
    const cloudyFrame = await synthesizeTestFrame({
      conditions: { transparency: 0.2 },
    });

    expect(cloudyFrame.starCount).toBeLessThan(0.4 * clearFrame.starCount);
  });

  it('grow with the half-flux radius', async () => {
    const sharpStar = measureStar(await synthesizeTestFrame());
    const defocusedStar = measureStar(
      await synthesizeTestFrame({ conditions: { hfrPx: 4 } }),
    );

    expect(defocusedStar.xSigma / sharpStar.xSigma).toBeCloseTo(2, 0);
  });

  it('trail along right ascension', async () => {
    const star = measureStar(
      await synthesizeTestFrame({ conditions: { trailLengthPx: 8 } }),
    );

    expect(star.xSigma).toBeGreaterThan(1.6 * star.ySigma);
  });
});

describe('light frames', () => {
  it('show a satellite trail across the frame', async () => {
    const { pixels } = await synthesizeTestFrame();
    const trailFrame = await synthesizeTestFrame({
      conditions: { hasSatelliteTrail: true },
    });

    const brightenedPixels = trailFrame.pixels.filter(
      (value, index) => value > pixels[index] + 100,
    );
    expect(brightenedPixels.length).toBeGreaterThan(HEIGHT_PX);
  });

  it('confine O III more closely to the centre of a nebula than Hα', async () => {
    const measureConcentration = async (filter) => {
      const frame = await synthesizeTestFrame({
        pointing: getCatalogObject('NGC281'),
        sensor: { pixelScaleArcsec: 18 },
        filter,
      });
      return (
        getMeanSignal(frame, { x: 80, y: 60 }, 25) /
        getMeanSignal(frame, { x: 80, y: 60 }, 55)
      );
    };

    expect(await measureConcentration('OIII')).toBeGreaterThan(
      await measureConcentration('Ha'),
    );
  });

  it.each([
    ['RGGB', 0],
    ['GRBG', 1],
    ['GBRG', WIDTH_PX],
    ['BGGR', WIDTH_PX + 1],
  ])(
    'pass red light to the red pixel of %s only',
    async (bayerPattern, redIndex) => {
      const { pixels } = await synthesizeTestFrame({
        sensor: { bayerPattern },
        filter: 'R',
      });

      const litIndexes = [0, 1, WIDTH_PX, WIDTH_PX + 1].filter(
        (index) => pixels[index] > BIAS_ADU + 20,
      );
      expect(litIndexes).toEqual([redIndex]);
    },
  );

  it("show a photograph's red nebula in Hα but not in O III", async () => {
    const photographDirectory = await createPhotographDirectory();
    onTestFinished(() => rm(photographDirectory, { recursive: true }));
    const request = {
      photographDirectory,
      pointing: { raHours: 0 },
      sensor: { pixelScaleArcsec: 30 },
    };

    const haFrame = await synthesizeTestFrame({ ...request, filter: 'Ha' });
    const oiiiFrame = await synthesizeTestFrame({ ...request, filter: 'OIII' });

    expect(getMeanSignal(haFrame, { x: 50, y: 30 })).toBeGreaterThan(
      5 * getMeanSignal(oiiiFrame, { x: 50, y: 30 }),
    );
  });
});

describe('calibration frames', () => {
  const OVERCAST_LIGHT = { exposureSec: 600, conditions: { transparency: 0 } };

  it('have no signal in a bias', async () => {
    const bias = await synthesizeTestFrame({
      frameType: 'bias',
      exposureSec: 0,
    });

    expect(getMeanSignal(bias, { x: 80, y: 60 }, 60)).toBeCloseTo(0, 0);
  });

  it("have the lights' hot pixels in a dark", async () => {
    const listHotIndexes = ({ pixels }) =>
      [...pixels.keys()].filter((index) => pixels[index] > 5000);

    const dark = await synthesizeTestFrame({
      frameType: 'dark',
      exposureSec: 600,
      seed: 2,
    });
    const light = await synthesizeTestFrame(OVERCAST_LIGHT);

    expect(listHotIndexes(dark)).not.toEqual([]);
    expect(listHotIndexes(dark)).toEqual(listHotIndexes(light));
  });

  it("have the lights' vignetting in a flat", async () => {
    const getCornerRatio = (frame) => {
      const cornerSum =
        getMeanSignal(frame, { x: 6, y: 6 }) +
        getMeanSignal(frame, { x: 154, y: 114 });
      return cornerSum / 2 / getMeanSignal(frame, { x: 80, y: 60 });
    };

    const flat = await synthesizeTestFrame({
      frameType: 'flat',
      exposureSec: 1,
    });
    const light = await synthesizeTestFrame(OVERCAST_LIGHT);

    expect(getCornerRatio(flat)).toBeLessThan(0.92);
    expect(getCornerRatio(flat)).toBeCloseTo(getCornerRatio(light), 2);
  });
});
