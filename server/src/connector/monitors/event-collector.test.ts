import { describe, expect, it } from 'vitest';

import {
  buildPlan,
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

function findEvent(rig, type) {
  return rig.server.events.findLast((event) => event.type === type);
}

describe('events', () => {
  it('reports an autofocus with its result and curve', async () => {
    const rig = await startCapturingConnector(
      {},
      buildPlan({ autofocus: true }),
    );

    await expect
      .poll(() => findEvent(rig, 'autofocus')?.payload)
      .toMatchObject({
        filter: 'L',
        position: expect.any(Number),
        hfr: expect.any(Number),
        points: expect.arrayContaining([
          { position: expect.any(Number), hfr: expect.any(Number) },
        ]),
      });
  });

  it('reports a successful plate solve, which only the log tells', async () => {
    const rig = await startCapturingConnector();

    await expect
      .poll(() => findEvent(rig, 'platesolve')?.payload)
      .toMatchObject({
        solved: true,
        decDeg: expect.closeTo(41.2691, 1),
      });
  });

  it("reads a log time in the rig's time zone", async () => {
    const rig = await startCapturingConnector();

    await expect
      .poll(() => findEvent(rig, 'platesolve')?.at)
      .toMatch(/^2026-10-10T20:0/);
  });

  it('reports a failed instruction, for which the file needs the failure trigger', async () => {
    const rig = await startTestConnector();
    rig.nina.setFaults({ failsGuiding: true });

    await rig.startPlan();

    await expect
      .poll(() => findEvent(rig, 'error')?.summary)
      .toBe('Start Guiding failed');
  });

  it('reports a meridian flip', async () => {
    const rig = await startCapturingConnector();

    rig.nina.makeFlipDue();
    await rig.nina.releaseExposure();

    await expect
      .poll(() => findEvent(rig, 'meridianflip')?.payload)
      .toMatchObject({ flipped: true, pierSide: 'east' });
  });

  it('reports a device that drops out during a sequence as an error', async () => {
    const rig = await startCapturingConnector();

    rig.nina.dropDevice('focuser');

    await expect
      .poll(() => findEvent(rig, 'error')?.summary)
      .toBe('Focuser disconnected');
  });

  it('ignores the disconnect event that precedes a connect', async () => {
    const rig = await startTestConnector();
    await rig.waitForRequest('/sequence/json');
    await rig.stopProcess();
    await rig.nina.getEnvelope('/equipment/focuser/connect');
    rig.nina.dropDevice('rotator');

    await rig.startProcess();

    await expect
      .poll(() => rig.server.events)
      .toMatchObject([{ type: 'info', summary: 'Rotator disconnected' }]);
  });

  it('reports the events of a gap under keys of their own', async () => {
    const rig = await startTestConnector();
    await rig.runCommand({ type: 'runAutofocus' });
    await rig.stopProcess();
    await rig.nina.getEnvelope('/equipment/focuser/auto-focus');

    await rig.startProcess();

    await expect
      .poll(() => new Set(rig.server.events.map(({ key }) => key)).size)
      .toBe(2);
  });

  it('ignores socket messages that it does not know', async () => {
    const rig = await startTestConnector();

    rig.nina.sendSocketMessage('Text from a sequence');
    rig.nina.sendSocketMessage({ Event: 'TS-TARGETSTART' });
    await rig.nina.takeFrame();

    await expect.poll(() => rig.server.frames).toHaveLength(1);
  });
});
