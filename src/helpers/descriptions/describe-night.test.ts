import { BAVARIA, HELSINKI, SOUTH_POLE, TROMSO } from '@dev/fixtures/astronomy';

import { computeNightEphemeris } from '@/astronomy/night-ephemeris';

import { describeNight, summarizeNight } from './describe-night';

describe('describeNight', () => {
  it.each([
    [
      'a regular night',
      BAVARIA,
      '2026-10-17',
      /^You have 9 h 49 min of darkness, and the moon sets at 22:28\.$/,
    ],
    [
      'a night without darkness',
      HELSINKI,
      '2027-06-21',
      /^The sky does not get fully dark; the darkest hours are 00:\d\d – 02:\d\d\.$/,
    ],
    [
      'the polar night',
      TROMSO,
      '2026-12-21',
      /^The sun does not rise, and you have 13 h 3\d min of darkness\.$/,
    ],
    [
      'the midnight sun',
      TROMSO,
      '2027-06-21',
      /^The sun does not set; it is lowest 23:\d\d – 01:\d\d\.$/,
    ],
  ])('has a plain sentence for %s', (_name, site, date, expectedPattern) => {
    expect(describeNight(computeNightEphemeris(site, date))).toMatch(
      expectedPattern,
    );
  });
});

describe('summarizeNight', () => {
  it("gives the darkness on the site's clock", () => {
    expect(summarizeNight(computeNightEphemeris(BAVARIA, '2026-10-10'))).toBe(
      'Dark 20:20 – 05:46 · Moon 0 %',
    );
  });

  it('gives no times when the darkness has no end', () => {
    expect(
      summarizeNight(computeNightEphemeris(SOUTH_POLE, '2027-06-21')),
    ).toMatch(/^Dark all day/);
  });
});
