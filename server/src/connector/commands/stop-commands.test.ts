import { describe, expect, it } from 'vitest';

import { FAST_TIMINGS } from '../../../dev/fast-connector-timings.ts';
import { M31 } from '../../../dev/simulator/test-simulator.ts';
import { SAVED_SEQUENCES } from '../../../test/saved-sequences.ts';
import {
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

const END_NIGHT = { type: 'endNight' };

describe('stopCapture', () => {
  it('halts the sequence and does not park', async () => {
    const rig = await startCapturingConnector();

    const status = await rig.runCommand({ type: 'stopCapture' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(await rig.waitForCapture('stopped')).toMatchObject({
      runId: rig.runId,
      message: null,
    });
    expect(rig.nina.getDeviceInfo('mount').AtPark).toBe(false);
  });

  it('is confirmed while polling is throttled', async () => {
    const rig = await startCapturingConnector({
      timings: { pollingLimitPerMinute: 0 },
    });

    expect(await rig.runCommand({ type: 'stopCapture' })).toEqual({
      state: 'succeeded',
    });
  });

  it('succeeds when nothing runs', async () => {
    const rig = await startTestConnector();

    expect(await rig.runCommand({ type: 'stopCapture' })).toEqual({
      state: 'succeeded',
    });
  });

  it('cancels a sequence that is still being sent', async () => {
    const rig = await startTestConnector({
      timings: { validationDelayMs: 50_000 },
    });
    const start = rig.startPlan();
    await rig.waitForRequest('/sequence/load');

    await rig.runCommand({ type: 'stopCapture' });

    expect((await start).status.reason).toBe('Cancelled by Stop sequence.');
    expect(rig.nina.getRequests('/sequence/start')).toEqual([]);
  });

  it('comes first when the user parks during a sequence', async () => {
    const rig = await startCapturingConnector();

    const status = await rig.runCommand({ type: 'park' });

    expect(status).toEqual({ state: 'succeeded' });
    expect(await rig.waitForCapture('stopped')).toMatchObject({
      runId: rig.runId,
    });
  });
});

describe('endNight', () => {
  it('runs the end instructions and never stops the sequence', async () => {
    const rig = await startCapturingConnector();

    const status = await rig.runCommand(END_NIGHT);

    const report = await rig.waitForCapture('ended');
    expect(status).toEqual({ state: 'succeeded' });
    expect(report.endSteps.map(({ state }) => state)).toEqual([
      'done',
      'done',
      'done',
      'done',
    ]);
    expect(rig.nina.getRequests('/sequence/stop')).toEqual([]);
  });

  it('sends an end-only sequence when none is running', async () => {
    const rig = await startTestConnector();

    const status = await rig.runCommand(END_NIGHT);

    expect(status).toEqual({ state: 'succeeded' });
    await rig.waitForCapture('ended');
    expect(rig.server.captures.filter(({ runId }) => runId !== null)).toEqual(
      [],
    );
    expect(rig.nina.getDeviceInfo('mount').AtPark).toBe(true);
  });

  it("parks after a user's sequence whose end instructions do not", async () => {
    const rig = await startTestConnector({ savedSequences: SAVED_SEQUENCES });
    rig.nina.holdExposures();
    rig.nina.startSavedSequence('Not parking');
    const { runId } = await rig.waitForCapture('running');

    const status = await rig.runCommand(END_NIGHT);

    expect(status).toEqual({ state: 'succeeded' });
    expect(await rig.waitForCapture('ended')).toMatchObject({ runId });
    expect(rig.nina.getDeviceInfo('mount').AtPark).toBe(true);
  });

  it('fails when the sequence finishes and the mount is not parked', async () => {
    const rig = await startCapturingConnector();
    rig.nina.setFaults({ rejectsPark: true });

    const status = await rig.runCommand(END_NIGHT);

    expect(status).toMatchObject({
      state: 'failed',
      reason: 'The mount did not park. Check the telescope.',
    });
    expect(await rig.waitForCapture('failed')).toMatchObject({
      runId: rig.runId,
    });
  });

  it('fails when the mount does not park in time, and can be tried again', async () => {
    const rig = await startCapturingConnector({
      timings: { endConfirmationTimeoutMs: 300 },
    });
    rig.nina.holdMotion();
    const firstStatus = await rig.runCommand(END_NIGHT);
    await rig.stopProcess();
    rig.options.timings = FAST_TIMINGS;
    await rig.startProcess();

    const secondAttempt = rig.sendCommand(END_NIGHT);
    await rig.waitForRequest('/sequence/stop');
    rig.nina.releaseMotion();

    expect(firstStatus).toMatchObject({
      state: 'failed',
      reason: expect.stringContaining('in time'),
    });
    expect(await secondAttempt.waitForResult()).toEqual({ state: 'succeeded' });
  });

  it('settles a slew that it interrupts', async () => {
    const rig = await startTestConnector();
    rig.nina.holdMotion();
    const slew = rig.sendCommand({ type: 'slew', ...M31 });
    await rig.waitForRequest('/equipment/mount/slew');

    rig.sendCommand(END_NIGHT);

    expect(await slew.waitForResult()).toMatchObject({
      state: 'failed',
      reason: 'Cancelled by End night.',
    });
  });

  it('is not refused during a meridian flip', async () => {
    const rig = await startCapturingConnector();
    rig.nina.makeFlipDue();
    rig.nina.holdMotion();
    await rig.nina.releaseExposure();

    const endNight = rig.sendCommand(END_NIGHT);
    await rig.waitForRequest('/sequence/skip');
    rig.nina.releaseMotion();

    expect(await endNight.waitForResult()).toEqual({ state: 'succeeded' });
  });
});
