import { computeSeparationDeg } from './coordinates';
import {
  computeNorthAngleDeg,
  computePlacement,
  computePositionAngleDeg,
  computeTangentSpanDeg,
  interpolatePosition,
  projectPosition,
  shiftPosition,
  unprojectPoint,
} from './framing-view';

const SCALE_PT_PER_DEG = 100;

const buildView = (raHours, decDeg) => ({
  center: { raHours, decDeg },
  scalePtPerDeg: SCALE_PT_PER_DEG,
});

/** The frame's centre before a drag and after each of its steps. */
const traceDrag = (view, step, stepCount) => {
  const positions = [view.center];
  while (positions.length <= stepCount)
    positions.push(shiftPosition(view, positions.at(-1), step));
  return positions;
};

const listStepsDeg = (positions) =>
  positions
    .slice(1)
    .map((position, index) => computeSeparationDeg(position, positions[index]));

describe('dragging the frame', () => {
  it('adds 1.40° of RA for 0.5° east at declination +69°', () => {
    const view = buildView(10, 69);

    const { raHours } = shiftPosition(view, view.center, { x: -50, y: 0 });

    expect((raHours - 10) * 15).toBeCloseTo(1.395, 2);
  });

  it.each([41, -41])(
    'moves north by the offset times the scale at declination %d°',
    (decDeg) => {
      const view = buildView(5, decDeg);

      const position = shiftPosition(view, view.center, { x: 0, y: -50 });

      expect(position).toEqual({
        raHours: expect.closeTo(5, 9),
        decDeg: expect.closeTo(decDeg + 0.5, 4),
      });
    },
  );

  it.each([
    ['eastwards', 23.99, -5, 0.0233],
    ['westwards', 0.01, 5, 23.9767],
  ])(
    'crosses RA 0 h %s without a jump',
    (_direction, raHours, x, expectedRaHours) => {
      const positions = traceDrag(buildView(raHours, 0), { x, y: 0 }, 10);

      expect(listStepsDeg(positions)).toEqual(
        Array(10).fill(expect.closeTo(0.05, 4)),
      );
      expect(positions.at(-1).raHours).toBeCloseTo(expectedRaHours, 3);
    },
  );

  it.each([
    ['north', 89.75, -5],
    ['south', -89.75, 5],
  ])('crosses the %s pole without a jump', (_pole, decDeg, y) => {
    const positions = traceDrag(buildView(3, decDeg), { x: 0, y }, 10);

    expect(listStepsDeg(positions)).toEqual(
      Array(10).fill(expect.closeTo(0.05, 4)),
    );
    expect(positions.at(-1)).toEqual({
      raHours: expect.closeTo(15, 4),
      decDeg: expect.closeTo(decDeg, 4),
    });
  });

  it('keeps RA below 24 h just west of 0 h', () => {
    expect(
      unprojectPoint(buildView(0, 0), { x: 1e-13, y: 0 }).raHours,
    ).toBeLessThan(24);
  });
});

describe('the position angle', () => {
  it.each([
    [0, { x: 0, y: -80 }],
    [90, { x: -80, y: 0 }],
    [180, { x: 0, y: 80 }],
    [330, { x: 40, y: -40 * Math.sqrt(3) }],
  ])('is %d° towards %j', (expectedDeg, point) => {
    const view = buildView(10, 69);

    expect(computePositionAngleDeg(view, view.center, point)).toBeCloseTo(
      expectedDeg,
    );
  });

  it.each([
    [buildView(10, 69), { raHours: 10.4, decDeg: 70 }],
    [buildView(23.9, -60), { raHours: 0.1, decDeg: -61 }],
    [buildView(2, 89), { raHours: 9, decDeg: 89.2 }],
  ])(
    'is measured from north at the frame’s own centre (%#)',
    (view, position) => {
      const origin = projectPosition(view, position);
      const north = projectPosition(view, {
        ...position,
        decDeg: position.decDeg + 0.001,
      });

      const angleRad = (computeNorthAngleDeg(view, position) * Math.PI) / 180;

      expect(
        Math.cos(angleRad - Math.atan2(north.x - origin.x, origin.y - north.y)),
      ).toBeCloseTo(1, 6);
    },
  );

  it('is read back from the direction in which the frame is drawn', () => {
    const view = buildView(2, 88);
    const position = { raHours: 4, decDeg: 88.5 };
    const { x, y, clockwiseRad } = computePlacement(view, position, 50);

    const angleDeg = computePositionAngleDeg(view, position, {
      x: x + Math.sin(clockwiseRad),
      y: y - Math.cos(clockwiseRad),
    });

    expect(angleDeg).toBeCloseTo(50);
  });
});

describe('interpolatePosition', () => {
  it('takes the short way across RA 0 h', () => {
    const position = interpolatePosition(
      { raHours: 23.9, decDeg: 0 },
      { raHours: 0.3, decDeg: 0 },
      0.5,
    );

    expect(position.raHours).toBeCloseTo(0.1, 2);
  });
});

describe('computeTangentSpanDeg', () => {
  it('widens the field of a short lens', () => {
    expect(computeTangentSpanDeg(40)).toBeCloseTo(41.71, 2);
  });
});
