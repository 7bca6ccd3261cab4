import path from 'node:path';

import { expect, it } from 'vitest';

import { detectStars } from '../../src/imaging/stars/detect-stars.ts';
import { computeMedian } from '../../src/imaging/statistics.ts';
import {
  buildAndromedaSequence,
  startSimulatedNight,
} from '../simulated-night.ts';
import { createSequence } from '../test-capture.ts';
import { waitForImage } from './expectations.ts';
import { startTestSystem } from './test-system.ts';

const MAX_ELONGATION = 1.4;

async function readLuminance(picture) {
  const { data, info } = await picture
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    width: info.width,
    height: info.height,
    planes: [Float32Array.from(data, (value) => value / 255)],
  };
}

it.each([
  ['m27_bayer', 'colour'],
  ['m94_seestar', 'colour'],
  ['arp186_mono', 'mono'],
])(
  'replays %s into a %s image with round stars',
  async (seriesName, palette) => {
    const system = await startTestSystem({
      framesDirectory: path.join(
        process.env.REFERENCE_DATA_DIRECTORY,
        'frames',
        seriesName,
      ),
    });
    const { account, simulator } = system;
    const exposures = simulator.replayPlan.exposures.map((row) => ({
      ...row,
      gain: null,
    }));
    const sequenceId = await createSequence(
      account,
      buildAndromedaSequence(exposures),
    );

    const night = await startSimulatedNight(account, simulator, sequenceId);
    simulator.resumeExposures();

    const run = await night.waitForRunEnd();
    const { image, picture } = await waitForImage(system);
    const { stars } = detectStars(await readLuminance(picture));
    expect(run).toMatchObject({
      state: 'done',
      frameCount: exposures.reduce((sum, { count }) => sum + count, 0),
    });
    expect(image).toMatchObject({
      palette,
      frameCount: run.acceptedFrameCount,
    });
    expect(image.frameCount).toBeGreaterThan(1);
    expect(
      computeMedian(stars.map(({ elongation }) => elongation)),
    ).toBeLessThan(MAX_ELONGATION);
  },
);
