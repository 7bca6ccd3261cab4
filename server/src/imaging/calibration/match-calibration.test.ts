import { describe, expect, it } from 'vitest';

import { createHeader } from '../../../test/star-frames.ts';
import {
  createCalibrationMatcher,
  matchCalibration,
} from './match-calibration.ts';
import { planCalibration } from './plan-calibration.ts';

const LIGHT = createHeader({
  cameraName: 'ZWO ASI2600MM',
  binning: 1,
  gain: 0,
  offset: 50,
  readoutMode: 'Normal',
  sensorTempC: -10,
  filter: 'Ha',
  rotatorDeg: 0.2,
  observedAt: '2026-10-10T22:00:00Z',
});

function createFrames(length, frameType, overrides = {}) {
  return Array.from({ length }, (_, index) => ({
    id: JSON.stringify([frameType, overrides, index]),
    header: { ...LIGHT, frameType, ...overrides },
  }));
}

describe('matchCalibration', () => {
  it.each([
    ['dark', { gain: 100 }, 'gain 100 instead of 0'],
    [
      'dark',
      { readoutMode: 'High gain' },
      'readout mode High gain instead of Normal',
    ],
    ['dark', { exposureSec: 120 }, 'exposure 120 s instead of 60 s'],
    ['dark', { sensorTempC: 0 }, 'temperature 0 °C instead of -10 °C'],
    ['bias', { offset: 10 }, 'offset 10 instead of 50'],
    [
      'bias',
      { cameraName: 'QHY268M' },
      'camera QHY268M instead of ZWO ASI2600MM',
    ],
    [
      'flat',
      { width: 100, height: 75, binning: 2 },
      'size 100 × 75 instead of 200 × 150, binning 2 instead of 1',
    ],
    ['flat', { filter: 'OIII' }, 'filter OIII instead of Ha'],
    ['flat', { rotatorDeg: 90 }, 'rotator position 90.0° instead of 0.2°'],
  ])('names the mismatch of a %s with %o', (type, overrides, mismatch) => {
    expect(
      matchCalibration(LIGHT, createFrames(1, type, overrides))[type],
    ).toEqual({ frames: [], mismatch });
  });

  it.each([
    ['dark', { sensorTempC: -8.7, exposureSec: 60.01, filter: 'OIII' }],
    ['dark', { gain: null, cameraName: null, sensorTempC: null }],
    ['bias', { exposureSec: 0, sensorTempC: 20 }],
    ['flat', { filter: 'HA ', gain: 100, rotatorDeg: 359.9 }],
  ])('matches a %s with %o', (type, overrides) => {
    const frames = createFrames(2, type, overrides);

    expect(matchCalibration(LIGHT, frames)[type]).toEqual({
      frames,
      mismatch: null,
    });
  });

  it('matches a planned light on the keywords that are known', () => {
    const darks = createFrames(3, 'dark');

    expect(
      matchCalibration({ exposureSec: 60, filter: 'Ha' }, darks),
    ).toMatchObject({
      dark: { frames: darks },
      flat: { frames: [], mismatch: null },
    });
  });

  it('takes the set of flats that is nearest in time', () => {
    const oldFlats = createFrames(5, 'flat', {
      observedAt: '2026-09-01T06:00:00Z',
    });
    const morningFlats = ['06:00', '06:01'].flatMap((time) =>
      createFrames(1, 'flat', { observedAt: `2026-10-11T${time}:00Z` }),
    );

    expect(
      matchCalibration(LIGHT, [...morningFlats, ...oldFlats]).flat.frames,
    ).toEqual(morningFlats);
  });

  it("prefers flats that name the light's filter", () => {
    const flats = createFrames(2, 'flat');

    expect(
      matchCalibration(LIGHT, [
        ...flats,
        ...createFrames(2, 'flat', { filter: null }),
      ]).flat.frames,
    ).toEqual(flats);
  });

  it.each([
    [3, 1],
    [20, 20],
  ])('given a master and %i darks, takes %i', (darkCount, expectedCount) => {
    const library = [
      ...createFrames(darkCount, 'dark'),
      ...createFrames(1, 'dark', { isMaster: true }),
    ];

    expect(matchCalibration(LIGHT, library).dark.frames).toHaveLength(
      expectedCount,
    );
  });
});

describe('createCalibrationMatcher', () => {
  it('gives lights with the same settings the flats of their own dates', () => {
    const dates = ['2026-10-01T06:00:00Z', '2026-10-11T06:00:00Z'];
    const flatSets = dates.map((observedAt) =>
      createFrames(2, 'flat', { observedAt }),
    );
    const matchFrames = createCalibrationMatcher(flatSets.flat());

    const matches = dates.map((observedAt) =>
      matchFrames({ ...LIGHT, observedAt }),
    );

    expect(matches.map(({ flat }) => flat.frames)).toEqual(flatSets);
  });

  it('does not reuse a match for a light with other settings', () => {
    const matchFrames = createCalibrationMatcher(createFrames(2, 'dark'));
    matchFrames(LIGHT);

    const { dark } = matchFrames({ ...LIGHT, gain: 100 });

    expect(dark).toEqual({ frames: [], mismatch: 'gain 0 instead of 100' });
  });
});

describe('planCalibration', () => {
  it('calibrates every spelling of a filter with the same flats', () => {
    const lights = ['Ha', 'HA', 'Ha '].flatMap((filter) =>
      createFrames(1, 'light', { filter }),
    );
    const library = [
      ...createFrames(10, 'flat'),
      ...createFrames(1, 'flat', { filter: 'OIII' }),
    ];

    const { masters, notes } = planCalibration({ lights, library });

    expect(masters).toHaveLength(1);
    expect(notes).toContain('Used 10 flats for Ha');
  });

  it('names filters with equally many flats in one note', () => {
    const createSets = (count, frameType) =>
      ['R', 'G', 'B'].flatMap((filter) =>
        createFrames(count, frameType, { filter }),
      );

    const { notes } = planCalibration({
      lights: createSets(1, 'light'),
      library: createSets(3, 'flat'),
    });

    expect(notes).toContain('Used 3 flats each for R, G and B');
  });

  it('calibrates flats with dark-flats rather than biases', () => {
    const library = [
      ...createFrames(5, 'dark'),
      ...createFrames(4, 'flat', { exposureSec: 2 }),
      ...createFrames(3, 'dark', { exposureSec: 2 }),
      ...createFrames(2, 'bias'),
    ];

    const { notes } = planCalibration({
      lights: createFrames(2, 'light'),
      library,
    });

    expect(notes).toEqual([
      'Used 5 darks',
      'Used 4 flats for Ha',
      'Used 3 dark-flats for the Ha flats',
    ]);
  });

  it('says how many lights a mismatch affects', () => {
    const lights = [
      ...createFrames(2, 'light'),
      ...createFrames(1, 'light', { gain: 100 }),
    ];

    const { notes } = planCalibration({
      lights,
      library: createFrames(1, 'dark'),
    });

    expect(notes).toContain(
      'No matching darks (gain 0 instead of 100), so hot pixels were removed: 1 of 3 lights',
    );
  });

  it.each([
    [{ filter: 'OIII' }, true],
    [{ cameraName: 'QHY268M' }, false],
    [{}, false],
  ])(
    'given flats with %o, reports unmatched flats as %s',
    (overrides, expected) => {
      const plan = planCalibration({
        lights: createFrames(1, 'light'),
        library: createFrames(1, 'flat', overrides),
      });

      expect(plan.hasUnmatchedFlats).toBe(expected);
    },
  );
});
