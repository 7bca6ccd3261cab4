import fc from 'fast-check';

import {
  formatDeclination,
  formatLatLon,
  formatRightAscension,
} from './format-coordinates';

const PROPERTY_OPTIONS = { seed: 31 };

describe('formatRightAscension', () => {
  it.each([
    [2.545, '02h 32m 42s'],
    [23.999999, '00h 00m 00s'],
    [-0.5, '23h 30m 00s'],
    [null, '–'],
  ])('formats %s h as %s', (raHours, expected) => {
    expect(formatRightAscension(raHours)).toBe(expected);
  });

  it('keeps every field in range', () => {
    fc.assert(
      fc.property(fc.double({ min: -48, max: 48, noNaN: true }), (raHours) => {
        expect(formatRightAscension(raHours)).toMatch(
          /^([01]\d|2[0-3])h [0-5]\dm [0-5]\ds$/,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatDeclination', () => {
  it.each([
    [-0.01328, '−00° 00′ 48″'],
    [41.99999, '+42° 00′ 00″'],
    [-0.00001, '+00° 00′ 00″'],
    [null, '–'],
  ])('formats %s° as %s', (decDeg, expected) => {
    expect(formatDeclination(decDeg)).toBe(expected);
  });

  it('is exact to half an arcsecond', () => {
    fc.assert(
      fc.property(fc.double({ min: -90, max: 90, noNaN: true }), (decDeg) => {
        const [degrees, minutes, seconds] = formatDeclination(decDeg)
          .match(/\d+/g)
          .map(Number);

        expect(
          Math.abs(
            degrees * 3600 + minutes * 60 + seconds - Math.abs(decDeg) * 3600,
          ),
        ).toBeLessThanOrEqual(0.5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('formatLatLon', () => {
  it('names the southern and western hemispheres', () => {
    expect(formatLatLon({ lat: -33.9, lon: -70.7 })).toBe('33.90° S, 70.70° W');
  });
});
