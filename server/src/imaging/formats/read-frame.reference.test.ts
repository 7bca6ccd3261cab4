import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { readFrame, readFrameHeader } from './read-frame.ts';

const FRAMES_DIRECTORY = join(process.env.REFERENCE_DATA_DIRECTORY, 'frames');
const { files } = JSON.parse(
  readFileSync(join(FRAMES_DIRECTORY, 'expected.json'), 'utf8'),
);

const FULL_SCALES = {
  8: 0xff,
  UInt8: 0xff,
  16: 0xffff,
  UInt16: 0xffff,
  32: 0xffffffff,
};
const FLOAT32_DIGITS = 7;

function summarizeSamples(planes) {
  const sorted = new Float32Array(planes.length * planes[0].length);
  planes.forEach((plane, index) => sorted.set(plane, index * plane.length));
  sorted.sort();
  return {
    min: sorted[0],
    max: sorted.at(-1),
    median: (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2,
    first_pixel: planes[0][0],
    last_pixel: planes.at(-1).at(-1),
  };
}

describe('readFrame', () => {
  it.each(Object.entries(files))(
    'matches the reference pixels of %s',
    async (name, expected) => {
      const fullScale =
        FULL_SCALES[expected.header.BITPIX ?? expected.header.sampleFormat] ??
        1;

      const { image } = await readFrame(join(FRAMES_DIRECTORY, name));

      expect([image.width, image.height, image.planes.length]).toEqual([
        expected.width,
        expected.height,
        expected.channel_count,
      ]);
      for (const [statistic, value] of Object.entries(
        summarizeSamples(image.planes),
      )) {
        expect(value, statistic).toBeCloseTo(
          expected[statistic] / fullScale,
          FLOAT32_DIGITS,
        );
      }
    },
  );
});

describe('readFrameHeader', () => {
  it.each([
    [
      'single_lights/nina_mono_satellite_crop.fits',
      {
        frameType: 'light',
        targetName: 'C/2025 A6 (Lemmon)',
        filter: 'L',
        exposureSec: 30,
        observedAt: '2025-10-25T16:22:10.582Z',
        cameraName: 'QHY268M',
        binning: 1,
        gain: 56,
        offset: 30,
        readoutMode: 'High Gain Mode',
        sensorTempC: -9.5,
        focusPos: 16104,
        rotatorDeg: 286.059997558594,
        bayerPattern: null,
      },
    ],
    [
      'single_lights/nina_rggb_lz4hc_sh_crop.xisf',
      {
        targetName: 'Ghost Nebula',
        bayerPattern: 'RGGB',
        gain: 101,
        focusPos: 50175,
        filter: null,
      },
    ],
    [
      'single_lights/sharpcap_rggb_horsehead_crop.fits',
      { frameType: 'light', offset: 5, observedAt: '2022-12-24T13:07:15.762Z' },
    ],
    [
      'single_lights/asiair_rggb_m16_crop.fit',
      { bayerPattern: 'RGGB', isBottomUp: false },
    ],
    [
      'single_lights/panoptes_rice.fits.fz',
      {
        bayerPattern: 'RGGB',
        filter: null,
        sensorTempC: 13,
        targetName: 'KIC 8462852',
      },
    ],
    [
      'single_lights/panoptes_star_trail.fits',
      { filter: null, cameraName: null, frameType: null },
    ],
    [
      'm27_bayer/lights/Light_1069.fits',
      { frameType: 'light', targetName: null },
    ],
    [
      'j0813_calibration/biases/Darks.2026-04-24.0121.fits',
      { frameType: 'bias', binning: 3 },
    ],
    [
      'formats/siril_rgb_bottom_up_crop.fit',
      { isBottomUp: true, isMaster: false, channelCount: 3 },
    ],
  ])('reads the keywords of %s', async (name, expected) => {
    const header = await readFrameHeader(join(FRAMES_DIRECTORY, name));

    expect(header).toMatchObject(expected);
  });
});
