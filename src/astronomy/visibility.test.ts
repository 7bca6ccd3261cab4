import { BAVARIA, HELSINKI, M31, M42 } from '@dev/fixtures/astronomy';

import { computeHorizontal } from './coordinates';
import { createHorizon } from './horizon';
import { computeNightEphemeris } from './night-ephemeris';
import { computeVisibility } from './visibility';

const autumnNight = computeNightEphemeris(BAVARIA, '2026-10-10');

describe('computeVisibility', () => {
  it("opens the window when the target clears the site's horizon altitude", () => {
    const { darkSpans } = computeVisibility(
      M42,
      autumnNight,
      createHorizon(20),
    );

    expect(
      computeHorizontal(M42, BAVARIA, darkSpans[0].startMs).altDeg,
    ).toBeCloseTo(20, 1);
    expect(darkSpans[0].endMs).toBe(autumnNight.dawnMs);
  });

  it("splits the window at an obstacle in the rig's horizon profile", () => {
    const profile = [
      { azDeg: 129, altDeg: 0 },
      { azDeg: 130, altDeg: 60 },
      { azDeg: 145, altDeg: 60 },
      { azDeg: 146, altDeg: 0 },
    ];

    const { darkSpans } = computeVisibility(
      M42,
      autumnNight,
      createHorizon(0, profile),
    );

    expect(darkSpans).toHaveLength(2);
  });

  it('puts the transit on the meridian', () => {
    const { transit } = computeVisibility(M42, autumnNight, createHorizon(0));

    expect(computeHorizontal(M42, BAVARIA, transit.timeMs).azDeg).toBeCloseTo(
      180,
      1,
    );
  });

  it('peaks at sunset when the transit is in the afternoon', () => {
    const { peak } = computeVisibility(
      { raHours: 16.69, decDeg: 36.46 },
      autumnNight,
      createHorizon(0),
    );

    expect(peak.timeMs).toBe(autumnNight.sunsetMs);
  });

  it.each([
    ['observable', M31, 0],
    ['belowHorizon', M42, 40],
    ['neverRises', { raHours: 10.75, decDeg: -59.87 }, 0],
  ])('classifies a target as %s', (expectedKind, position, horizonAltDeg) => {
    expect(
      computeVisibility(position, autumnNight, createHorizon(horizonAltDeg))
        .kind,
    ).toBe(expectedKind);
  });

  it('offers the darkest hours of a night without darkness', () => {
    const night = computeNightEphemeris(HELSINKI, '2027-06-21');

    const visibility = computeVisibility(M31, night, createHorizon(0));

    expect(visibility).toMatchObject({
      kind: 'twilightOnly',
      darkSpans: [night.darkestSpan],
    });
  });
});
