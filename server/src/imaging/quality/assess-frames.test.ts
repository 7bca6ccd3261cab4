import { describe, expect, it } from 'vitest';

import { assessFrames } from './assess-frames.ts';

function createFrame({
  filter = 'Ha',
  exposureSec = 300,
  width = 3008,
  ...measurement
} = {}) {
  return {
    header: { filter, exposureSec, width },
    measurement: {
      starCount: 900,
      hfr: 2,
      elongation: 1.1,
      starFlux: 10,
      background: 0.02,
      noise: 0.001,
      ...measurement,
    },
  };
}

function createFrames(length, overrides) {
  return Array.from({ length }, () => createFrame(overrides));
}

function listCauses(frames) {
  return assessFrames(frames).map((rejection) => rejection?.cause ?? null);
}

describe('assessFrames', () => {
  it('accepts ordinary variation', () => {
    const frames = [
      createFrame(),
      createFrame({ starCount: 620, hfr: 2.6, elongation: 1.35 }),
      createFrame({ starCount: 540, background: 0.04 }),
    ];

    expect(assessFrames(frames)).toEqual([null, null, null]);
  });

  it.each([
    [{ starCount: 288 }, 'cloud', 'Cloud: 68 % fewer stars'],
    [
      { starCount: 400, hfr: 3.4, elongation: 2.3 },
      'trailed',
      'Trailed: stars 2.3 times as long as wide',
    ],
    [
      { starCount: 200, hfr: 4.5 },
      'defocused',
      'Out of focus: HFR 4.5 instead of 2.0',
    ],
    [
      { elongation: 1.42 },
      'trailed',
      'Trailed: stars 1.4 times as long as wide',
    ],
    [{ starCount: 700, starFlux: 3 }, 'cloud', 'Cloud: stars 70 % fainter'],
    [
      { starCount: 400, hfr: 8, elongation: 1.6, starFlux: 30 },
      'defocused',
      'Out of focus: HFR 8.0 instead of 2.0',
    ],
    [{ starCount: 2, elongation: 3 }, 'starless', 'No stars'],
  ])('rejects %o as %s', (measurement, cause, reason) => {
    expect(assessFrames([createFrame(measurement), createFrame()])).toEqual([
      { cause, reason },
      null,
    ]);
  });

  it('compares only frames of the same filter', () => {
    const starless = createFrame({
      filter: 'OIII',
      starCount: 0,
      hfr: null,
      elongation: null,
    });
    const frames = [
      starless,
      ...createFrames(2, { filter: 'OIII', starCount: 300 }),
      createFrame(),
    ];

    expect(listCauses(frames)).toEqual(['starless', null, null, null]);
  });

  it('compares only frames of the same exposure', () => {
    expect(
      listCauses([
        createFrame(),
        createFrame({ exposureSec: 10, starCount: 100 }),
      ]),
    ).toEqual([null, null]);
  });

  it('compares only frames of the same size', () => {
    const frames = [
      createFrame(),
      createFrame({ width: 1000, starCount: 100 }),
    ];

    expect(listCauses(frames)).toEqual([null, null]);
  });

  it('accepts slightly oval stars beside perfectly round ones', () => {
    const frames = [
      createFrame({ elongation: 1 }),
      createFrame({ elongation: 1.38 }),
    ];

    expect(listCauses(frames)).toEqual([null, null]);
  });

  it('ignores the spelling of a filter and jitter in the exposure', () => {
    const frames = [
      createFrame(),
      createFrame({ filter: 'HA ', exposureSec: 299.98, starCount: 100 }),
    ];

    expect(listCauses(frames)).toEqual([null, 'cloud']);
  });

  it.each([
    [{ starCount: 250 }, 'cloud'],
    [{ hfr: 4 }, 'defocused'],
  ])('keeps rejecting a long series of %o', (measurement, cause) => {
    const causes = listCauses([
      createFrame(),
      ...createFrames(2000, measurement),
    ]);

    expect(causes).toEqual([null, ...Array(2000).fill(cause)]);
  });

  it('takes no star shape from a clouded frame', () => {
    expect(
      listCauses([createFrame(), createFrame({ starCount: 400, hfr: 1 })]),
    ).toEqual([null, 'cloud']);
  });

  it('accepts a single frame with stars', () => {
    expect(assessFrames([createFrame({ starCount: 5 })])).toEqual([null]);
  });
});
