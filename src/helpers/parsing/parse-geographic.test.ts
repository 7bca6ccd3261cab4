import fc from 'fast-check';

import { createCoordinateSchema } from './parse-geographic';

const latitudeSchema = createCoordinateSchema('latitude');
const longitudeSchema = createCoordinateSchema('longitude');

describe('createCoordinateSchema', () => {
  it.each([
    ['48,137', 48.137],
    ['48.137 N', 48.137],
    ['48° 8′ 13″', 48.137],
    [`48°08'13.2"N`, 48.137],
    ['48° 8’ 13”', 48.137],
    ['N 48 08.22', 48.137],
    [' +48:08:13 ', 48.137],
    ['−33.9', -33.9],
    ['33.9° south', -33.9],
    ['-33.9 S', -33.9],
    ['-0 30', -0.5],
  ])('reads the latitude %s as %d', (text, expectedDeg) => {
    expect(latitudeSchema.parse(text)).toBeCloseTo(expectedDeg, 3);
  });

  it.each([
    ['111.6 W', -111.6],
    ['149,06e', 149.06],
    ['0', 0],
    ['0 W', 0],
  ])('reads the longitude %s as %d', (text, expectedDeg) => {
    expect(longitudeSchema.parse(text)).toBe(expectedDeg);
  });

  it('names the range for a latitude of 91', () => {
    expect(latitudeSchema.safeParse('91').error.issues[0].message).toBe(
      'Enter a latitude from −90° to 90°',
    );
  });

  it.each([
    '',
    'north',
    '-48 N',
    '48 E',
    '48 61',
    '48.5 30',
    '48 -8',
    '48.137, 11.575',
    '1e1',
  ])('gives an example for %j', (text) => {
    expect(latitudeSchema.safeParse(text).error.issues[0].message).toMatch(
      /^Enter a latitude such as/,
    );
  });

  it('reads any longitude in degrees, minutes and seconds', () => {
    const property = fc.property(
      fc.nat(179),
      fc.nat(59),
      fc.nat(59),
      (degrees, minutes, seconds) => {
        expect(
          longitudeSchema.parse(`${degrees}° ${minutes}′ ${seconds}″ W`),
        ).toBeCloseTo(-(degrees + minutes / 60 + seconds / 3600), 9);
      },
    );

    fc.assert(property, { seed: 20261010 });
  });
});
