import { describe, expect, it } from 'vitest';

import { findSlewProblem } from './slew-limits.ts';

const OPEN_SKY = { site: { lat: 48, lon: 11, elevationM: 0 }, horizon: [] };
const NOON = new Date('2026-10-10T11:00:00Z');
const SPICA = { targetName: 'Spica', raHours: 13.4199, decDeg: -11.1613 };
const POLE = { targetName: 'The pole', raHours: 0, decDeg: 90 };

describe('findSlewProblem', () => {
  it('allows a target above the horizon and far from the sun', () => {
    expect(findSlewProblem(POLE, OPEN_SKY, NOON)).toBeNull();
  });

  it('refuses a target within 20° of the risen sun', () => {
    expect(findSlewProblem(SPICA, OPEN_SKY, NOON)).toBe(
      'Spica is only 7° from the sun. Culmina keeps at least 20° away.',
    );
  });

  it('allows a target near the sun once the sun has set', () => {
    const comet = { targetName: 'Comet', raHours: 13.9, decDeg: 5 };

    expect(
      findSlewProblem(comet, OPEN_SKY, new Date('2026-10-10T17:10:00Z')),
    ).toBeNull();
  });

  it('interpolates the custom horizon', () => {
    const horizon = [
      { azDeg: 0, altDeg: 0 },
      { azDeg: 90, altDeg: 40 },
      { azDeg: 270, altDeg: 60 },
      { azDeg: 360, altDeg: 0 },
    ];
    const onMeridian = { targetName: 'NGC 1', raHours: 13, decDeg: 0 };

    expect(findSlewProblem(onMeridian, { ...OPEN_SKY, horizon }, NOON)).toBe(
      'NGC 1 is 8° below your horizon.',
    );
  });

  it('asks for a site when the rig has none', () => {
    expect(findSlewProblem(POLE, { site: null, horizon: [] }, NOON)).toContain(
      'Set your latitude and longitude',
    );
  });
});
