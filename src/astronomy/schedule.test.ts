import { BAVARIA, HELSINKI, M31, M42 } from '@dev/fixtures/astronomy';

import { computeHorizontal } from './coordinates';
import { createHorizon } from './horizon';
import { computeNightEphemeris } from './night-ephemeris';
import { estimateSchedule } from './schedule';

const MINUTE_MS = 60_000;
const AFTERNOON_MS = Date.parse('2026-10-10T14:00:00Z');
const OPTIONS = {
  coolingTempC: null,
  ditherEveryFrames: 3,
  autofocus: true,
  minAltitudeDeg: 25,
  endTime: null,
};

const night = computeNightEphemeris(BAVARIA, '2026-10-10');

const createTarget = ({ raHours, decDeg }, count) => ({
  centerRa: raHours,
  centerDec: decDeg,
  exposures: [{ filter: null, exposureSec: 180, count, gain: null }],
});

const estimateTestSchedule = (targets, options = {}, conditions = {}) =>
  estimateSchedule(
    { targets, options: { ...OPTIONS, ...options } },
    { night, horizon: createHorizon(0), nowMs: AFTERNOON_MS, ...conditions },
  );

describe('estimateSchedule', () => {
  it('starts at dusk and adds overheads to the exposure time', () => {
    const { span, frameCount } = estimateTestSchedule([createTarget(M31, 20)]);

    expect(frameCount).toBe(20);
    expect(span.startMs).toBe(night.duskMs);
    expect(Math.round((span.endMs - span.startMs) / MINUTE_MS)).toBe(68);
  });

  it('starts at once in the dark', () => {
    const nowMs = Date.parse('2026-10-10T22:00:00Z');

    expect(
      estimateTestSchedule([createTarget(M31, 20)], {}, { nowMs }).span.startMs,
    ).toBe(nowMs);
  });

  it('lets a later target wait for the minimum altitude', () => {
    const { targets } = estimateTestSchedule([
      createTarget(M31, 20),
      createTarget(M42, 20),
    ]);

    expect(
      computeHorizontal(M42, BAVARIA, targets[1].span.startMs).altDeg,
    ).toBeCloseTo(25, 1);
  });

  it('counts only the frames that fit before dawn', () => {
    const schedule = estimateTestSchedule([createTarget(M31, 500)]);

    expect(schedule).toMatchObject({
      frameCount: 177,
      plannedFrameCount: 500,
      span: { endMs: night.dawnMs },
    });
  });

  it("stops at the end time on the site's clock", () => {
    const { span } = estimateTestSchedule([createTarget(M31, 500)], {
      endTime: '01:30',
    });

    expect(span.endMs).toBe(Date.parse('2026-10-11T01:30:00+02:00'));
  });

  it('has no span for a target that stays below the minimum altitude', () => {
    const schedule = estimateTestSchedule([createTarget(M42, 20)], {
      minAltitudeDeg: 50,
    });

    expect(schedule).toMatchObject({ span: null, frameCount: 0 });
  });

  it("waits for the rig's horizon profile, but not for the site's horizon altitude", () => {
    const horizon = createHorizon(35, [{ azDeg: 0, altDeg: 30 }]);

    const { span } = estimateTestSchedule(
      [createTarget(M42, 20)],
      {},
      { horizon },
    );

    expect(computeHorizontal(M42, BAVARIA, span.startMs).altDeg).toBeCloseTo(
      30,
      1,
    );
  });

  it('captures in the darkest hours of a night without darkness', () => {
    const summerNight = computeNightEphemeris(HELSINKI, '2027-06-21');
    const target = createTarget({ raHours: 20.99, decDeg: 44.53 }, 10);

    expect(
      estimateTestSchedule(
        [target],
        {},
        { night: summerNight, nowMs: summerNight.sunsetMs },
      ).frameCount,
    ).toBe(10);
  });
});
