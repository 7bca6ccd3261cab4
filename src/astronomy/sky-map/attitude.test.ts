import {
  computeMagneticDeclinationDeg,
  computeScreenBasis,
  computeViewDirection,
  convertEulerAnglesToAttitude,
  correctToTrueNorth,
  createLevelAttitude,
  smoothAttitude,
} from './attitude';

describe('createLevelAttitude', () => {
  const direction = { azDeg: 250, altDeg: 35 };

  it('looks in the given direction', () => {
    expect(computeViewDirection(createLevelAttitude(direction))).toEqual({
      azDeg: expect.closeTo(250),
      altDeg: expect.closeTo(35),
    });
  });

  it('keeps the horizon level', () => {
    expect(
      computeScreenBasis(createLevelAttitude(direction)).xAxis.z,
    ).toBeCloseTo(0);
  });
});

describe('true north', () => {
  it.each([
    ['east in Bavaria', { lat: 48, lon: 11 }, 4],
    ['east in Seattle', { lat: 47.6, lon: -122.3 }, 15],
    ['west in Boston', { lat: 42.4, lon: -71.1 }, -14],
  ])('has magnetic north to its %s', (_site, site, expectedDeg) => {
    expect(
      computeMagneticDeclinationDeg(site, Date.parse('2026-10-17')),
    ).toBeCloseTo(expectedDeg, 0);
  });

  it('is still estimated after the magnetic model’s last year', () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined);

    expect(
      computeMagneticDeclinationDeg(
        { lat: 48, lon: 11 },
        Date.parse('2032-01-01'),
      ),
    ).toBeCloseTo(5, 0);
  });

  it('adds an easterly declination to the compass azimuth', () => {
    const attitude = correctToTrueNorth(
      createLevelAttitude({ azDeg: 350, altDeg: 30 }),
      15,
    );

    expect(computeViewDirection(attitude)).toEqual({
      azDeg: expect.closeTo(5),
      altDeg: expect.closeTo(30),
    });
  });
});

describe('smoothAttitude', () => {
  const start = createLevelAttitude({ azDeg: 355, altDeg: 0 });
  const reading = createLevelAttitude({ azDeg: 5, altDeg: 0 });

  it('moves part of the short way across north', () => {
    const { azDeg } = computeViewDirection(smoothAttitude(start, reading, 16));

    expect(azDeg).toBeGreaterThan(355.5);
    expect(azDeg).toBeLessThan(358);
  });

  it('reaches the reading within a second', () => {
    expect(
      computeViewDirection(smoothAttitude(start, reading, 1000)).azDeg,
    ).toBeCloseTo(5);
  });

  it('does not depend on the sampling rate', () => {
    const afterTwoReadings = smoothAttitude(
      smoothAttitude(start, reading, 16),
      reading,
      16,
    );
    const afterOneReading = smoothAttitude(start, reading, 32);

    expect(computeViewDirection(afterTwoReadings).azDeg).toBeCloseTo(
      computeViewDirection(afterOneReading).azDeg,
      1,
    );
  });

  it('stays still while the Euler angles of an upright phone jump', () => {
    const first = convertEulerAnglesToAttitude(
      { alphaDeg: -90, betaDeg: 90, gammaDeg: 0 },
      0,
    );
    const second = convertEulerAnglesToAttitude(
      { alphaDeg: 90, betaDeg: 90, gammaDeg: 180 },
      0,
    );

    expect(computeViewDirection(smoothAttitude(first, second, 50))).toEqual({
      azDeg: expect.closeTo(90),
      altDeg: expect.closeTo(0),
    });
  });
});
