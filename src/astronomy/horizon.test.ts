import { createHorizon } from './horizon';

const PROFILE = [
  { azDeg: 10, altDeg: 30 },
  { azDeg: 180, altDeg: 5 },
  { azDeg: 350, altDeg: 10 },
];

describe('createHorizon', () => {
  it('is level without a profile', () => {
    expect(createHorizon(15).getAltDeg(123)).toBe(15);
  });

  it.each([0, 359.9])(
    'interpolates the profile across north, at %d°',
    (azDeg) => {
      expect(createHorizon(0, PROFILE).getAltDeg(azDeg)).toBe(20);
    },
  );

  it("uses the site's altitude where the profile is lower", () => {
    expect(createHorizon(15, PROFILE).getAltDeg(180)).toBe(15);
  });

  it('applies a single point in every direction', () => {
    expect(createHorizon(0, [{ azDeg: 90, altDeg: 12 }]).getAltDeg(45)).toBe(
      12,
    );
  });
});
