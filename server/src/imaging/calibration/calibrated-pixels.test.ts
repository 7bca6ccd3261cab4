import { afterAll, describe, expect, it } from 'vitest';

import {
  measureSkyError,
  renderLights,
} from '../../../test/dithered-lights.ts';
import { HEIGHT, renderFrame, WIDTH } from '../../../test/star-frames.ts';
import { createTestStack } from '../../../test/test-stack.ts';
import { createImagingEngine } from '../engine.ts';
import { measureFrame } from '../stars/measure-frame.ts';

const BIAS_LEVEL = 0.02;

const engine = createImagingEngine({ threadCount: 1 });
afterAll(() => engine.close());

function renderUniformFrames(length, getLevel, seed) {
  return Array.from({ length }, (_, index) =>
    renderFrame({
      stars: [],
      seed: seed + index,
      mapPixel: (_value, x, y) => getLevel(x, y, index),
    }),
  );
}

describe('calibration', () => {
  const getVignetting = (x, y) =>
    1 + 0.4 * ((x + 0.5) / WIDTH - 0.5) + 0.2 * ((y + 0.5) / HEIGHT - 0.5);
  const getDarkLevel = (x, y) => BIAS_LEVEL + (x < 30 && y < 30 ? 0.03 : 0);
  const applySensorDefects = (value, x, y) =>
    value * getVignetting(x, y) + getDarkLevel(x, y);

  const stackCalibrated = async (saveCalibrationFrames) => {
    const stack = await createTestStack(engine);
    const lights = await stack.saveFrames(
      renderLights(4, (index) => ({
        mapPixel: applySensorDefects,
        rotationDeg: index < 2 ? 0 : 180.3,
      })),
    );
    const calibrationFrames = (
      await Promise.all(saveCalibrationFrames(stack))
    ).flat();
    const { calibrationNotes } = await stack.updateStack(lights, {
      calibrationFrames,
    });
    const [image] = await stack.readImages();
    return {
      calibrationNotes,
      ...measureSkyError(
        image.planes[0],
        undefined,
        measureFrame(image, false).background,
      ),
    };
  };

  const saveLibrary = (
    stack,
    darks = renderUniformFrames(5, getDarkLevel, 100),
  ) => [
    stack.saveFrames(darks, { frameType: 'dark' }),
    stack.saveFrames(
      renderUniformFrames(
        7,
        (x, y, index) => BIAS_LEVEL + (0.2 + index / 30) * getVignetting(x, y),
        200,
      ),
      { frameType: 'flat', exposureSec: 1 },
    ),
    stack.saveFrames(
      renderUniformFrames(3, () => BIAS_LEVEL, 300),
      { frameType: 'bias' },
    ),
  ];

  it('removes amp glow and vignetting before frames are rotated', async () => {
    const { rms } = await stackCalibrated(saveLibrary);

    expect(rms).toBeLessThan(0.6);
  });

  it('rejects a cosmic ray in one dark', async () => {
    const darks = renderUniformFrames(
      3,
      (x, y, index) =>
        getDarkLevel(x, y) +
        (index === 0 && y === 75 && x % 10 === 0 ? 0.5 : 0),
      100,
    );

    const { maximum } = await stackCalibrated((stack) =>
      saveLibrary(stack, darks),
    );

    expect(maximum).toBeLessThan(5);
  });

  it('applies imported masters as they are', async () => {
    const { rms, calibrationNotes } = await stackCalibrated((stack) => [
      stack.saveFrames(renderUniformFrames(1, getDarkLevel, 100), {
        frameType: 'dark',
        isMaster: true,
      }),
      stack.saveFrames(renderUniformFrames(1, getVignetting, 200), {
        frameType: 'flat',
        isMaster: true,
      }),
      stack.saveFrames(
        renderUniformFrames(1, () => 0.3, 300),
        { frameType: 'bias' },
      ),
    ]);

    expect(rms).toBeLessThan(0.8);
    expect(calibrationNotes).toEqual([
      'Used a master dark',
      'Used a master flat',
    ]);
  });

  it.each([
    [1, 'Overexposed'],
    [BIAS_LEVEL, 'Underexposed'],
  ])('leaves out a flat at level %f', async (level, reason) => {
    const { rms, calibrationNotes } = await stackCalibrated((stack) => [
      ...saveLibrary(stack),
      stack.saveFrames(
        renderUniformFrames(1, () => level, 400),
        { frameType: 'flat', exposureSec: 1 },
      ),
    ]);

    expect(rms).toBeLessThan(0.6);
    expect(calibrationNotes).toContain(
      `Left out 1 of 8 flat frames: ${reason}`,
    );
  });
});
