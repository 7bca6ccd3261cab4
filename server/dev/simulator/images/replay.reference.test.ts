import path from 'node:path';

import { expect, test } from 'vitest';

import { buildSequenceFile } from '../sequence-file/build-sequence-file.ts';
import { M31, startTestSimulator } from '../test-simulator.ts';

test.each([
  ['m27_bayer', 'RGGB', 6, [{ filter: 'Luminance', exposureSec: 6, count: 6 }]],
  ['m94_seestar', 'GRBG', 6, [{ filter: 'IRCUT', exposureSec: 10, count: 6 }]],
  [
    'arp186_mono',
    'Monochrome',
    24,
    [{ filter: 'L', exposureSec: 20, count: 24 }],
  ],
  [
    'm8_lrgb',
    'Monochrome',
    20,
    ['B', 'G', 'L', 'R'].map((filter) => ({
      filter,
      exposureSec: 15,
      count: 5,
    })),
  ],
  [
    'j0813_calibration',
    'Monochrome',
    12,
    [{ filter: 'R', exposureSec: 180, count: 3 }],
  ],
])(
  'replays %s',
  async (series, expectedSensorType, expectedFrameCount, expectedExposures) => {
    const nina = await startTestSimulator({
      framesDirectory: path.join(
        process.env.REFERENCE_DATA_DIRECTORY,
        'frames',
        series,
      ),
    });

    await nina.postAndStart(buildSequenceFile({ ...M31, ...nina.replayPlan }));
    await nina.waitForSequenceEnd();

    const [lastEntry] = await nina.getResponse('/image-history');
    const thumbnail = await nina.fetchApi(
      `/image/thumbnail/${expectedFrameCount - 1}`,
    );
    expect(nina.replayPlan.exposures).toEqual(expectedExposures);
    expect(nina.getDeviceInfo('camera').SensorType).toBe(expectedSensorType);
    expect(nina.getSavedFrames()).toHaveLength(expectedFrameCount);
    expect(lastEntry.Stars).toBeGreaterThan(5);
    expect(thumbnail.headers.get('content-type')).toBe('image/jpeg');
  },
);
