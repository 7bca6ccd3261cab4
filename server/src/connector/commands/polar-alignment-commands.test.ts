import { describe, expect, it } from 'vitest';

import { startTestConnector } from '../../../test/test-connector.ts';

const START = { type: 'startPolarAlignment' };

async function startAdjusting({
  latitudeDeg = 48,
  altitudeDeg = 0.1,
  timings,
} = {}) {
  const rig = await startTestConnector({
    site: { latitudeDeg, longitudeDeg: 11, elevationM: 0 },
    timeScale: 200,
    timings,
  });
  rig.nina.setPolarError({ altitudeDeg, azimuthDeg: 0.05 });
  await rig.runCommand(START);
  await expect.poll(() => rig.getAlignment().state).toBe('adjusting');
  return rig;
}

describe('polar alignment', () => {
  it.each([
    [48, 0.1, 6, 'down'],
    [-23, 0.1, 6, 'up'],
    [48, -5, 300, 'up'],
  ])(
    'at latitude %d, shows an altitude error of %d° as %d′ %s',
    async (latitudeDeg, altitudeDeg, expectedArcmin, altitudeDirection) => {
      const rig = await startAdjusting({ latitudeDeg, altitudeDeg });

      expect(rig.getAlignment().correction).toMatchObject({
        altitudeErrorArcmin: expect.closeTo(expectedArcmin, 0),
        altitudeDirection,
        azimuthDirection: 'left',
      });
    },
  );

  it('counts the three measurement points', async () => {
    const rig = await startAdjusting();

    const counts = rig
      .listMessages('polarAlignment')
      .map(({ polarAlignment }) => polarAlignment.measuredPointCount);

    expect([...new Set(counts)]).toEqual([0, 1, 2, 3]);
  });

  it('finishes once the error is within the tolerance', async () => {
    const rig = await startAdjusting();

    rig.nina.setPolarError({ altitudeDeg: 0.001, azimuthDeg: 0.001 });

    await expect.poll(() => rig.getAlignment().state).toBe('finished');
  });

  it('keeps the last error when the user stops', async () => {
    const rig = await startAdjusting();

    await rig.runCommand({ type: 'stopPolarAlignment' });

    expect(rig.getAlignment()).toMatchObject({
      state: 'finished',
      correction: { altitudeDirection: 'down' },
    });
  });

  it('fails when the plugin falls silent', async () => {
    const rig = await startTestConnector({
      timings: { polarAlignmentIdleTimeoutMs: 300 },
    });
    rig.nina.holdMotion();

    await rig.runCommand(START);

    await expect.poll(() => rig.getAlignment().state).toBe('failed');
  });

  it.each([
    [
      { plugins: ['Advanced API'] },
      'Install the Three Point Polar Alignment plugin',
    ],
    [{ equipment: { startsParked: true } }, 'Unpark the mount first.'],
  ])(
    'does not trust "started procedure" with %o',
    async (options, expectedReason) => {
      const rig = await startTestConnector(options);

      const status = await rig.runCommand(START);

      expect(status).toMatchObject({
        state: 'refused',
        reason: expect.stringContaining(expectedReason),
      });
    },
  );
});
