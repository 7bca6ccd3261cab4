import { computeFieldOfView, getSensorGeometry } from './field-of-view';

const OPTICS = {
  focalLengthMm: 400,
  pixelSizeUm: 3.76,
  sensorWidthPx: 6248,
  sensorHeightPx: 4176,
};

describe('field of view', () => {
  it('is 3.36° × 2.25° for an APS-C sensor at 400 mm', () => {
    const { widthDeg, heightDeg } = computeFieldOfView(
      getSensorGeometry(OPTICS),
    );

    expect(widthDeg).toBeCloseTo(3.364);
    expect(heightDeg).toBeCloseTo(2.249);
  });

  it.each([
    { focalLengthMm: null },
    { focalLengthMm: 0 },
    { pixelSizeUm: null },
  ])('is unknown with %j', (missingReading) => {
    expect(getSensorGeometry({ ...OPTICS, ...missingReading })).toBeNull();
  });
});
