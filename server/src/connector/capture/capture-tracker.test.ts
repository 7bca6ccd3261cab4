import { describe, expect, it } from 'vitest';

import { DEFAULT_DEVICES } from '../../../dev/simulator/default-settings.ts';
import { SAVED_SEQUENCES } from '../../../test/saved-sequences.ts';
import {
  buildPlan,
  buildTarget,
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

function listRunIds(reports) {
  return [...new Set(reports.map(({ runId }) => runId))];
}

describe('CaptureTracker', () => {
  it('reports running, then every frame, then ending and ended', async () => {
    const rig = await startTestConnector();

    await rig.startPlan();
    await rig.waitForCapture('ended');

    expect(rig.server.reportOrder.join(' ')).toMatch(
      /^(running )+(frame (running )*){2}(ending )+ended$/,
    );
  });

  it('reports target and progress from a German N.I.N.A.', async () => {
    const rig = await startCapturingConnector({ locale: 'de' });

    await rig.nina.releaseExposure();

    await expect
      .poll(() => rig.server.captures.at(-1))
      .toMatchObject({
        state: 'running',
        targetName: 'M31',
        exposureSec: 60,
        progress: 0.5,
        plannedFrameCount: 2,
        remainingExposureSec: 60,
      });
  });

  it('starts a new run from zero when a finished sequence is sent again', async () => {
    const rig = await startTestConnector();
    const first = await rig.startPlan();
    await rig.waitForCapture('ended');

    const second = await rig.startPlan();

    await expect
      .poll(() => rig.server.frames.map(({ runId }) => runId))
      .toEqual([first.runId, first.runId, second.runId, second.runId]);
  });

  it.each([
    ['Parking', 'ended'],
    ['Not parking', 'finished'],
  ])(
    'turns the sequence "%s", started at the rig\'s PC, into a run that is %s',
    async (name, state) => {
      const rig = await startTestConnector({ savedSequences: SAVED_SEQUENCES });

      rig.nina.startSavedSequence(name);

      const { runId } = await rig.waitForCapture(state);
      expect(rig.server.frames.map((frame) => frame.runId)).toEqual([
        runId,
        runId,
      ]);
    },
  );

  it("reports a stop at the rig's PC as stopped", async () => {
    const rig = await startCapturingConnector();

    await rig.nina.getEnvelope('/sequence/stop');

    expect(await rig.waitForCapture('stopped')).toMatchObject({
      message: 'The sequence was stopped in N.I.N.A.',
    });
  });

  it('ends the night, and says why, when the safety monitor turns unsafe', async () => {
    const rig = await startCapturingConnector({
      equipment: { devices: [...DEFAULT_DEVICES, 'safetymonitor'] },
    });

    rig.nina.setSafety(false);

    expect(await rig.waitForCapture('ended')).toMatchObject({
      message: 'The safety monitor reported unsafe conditions.',
      progress: 0,
    });
  });

  it('confirms the end of a mount that disconnects after it has parked', async () => {
    const rig = await startCapturingConnector();
    rig.nina.setSlewDuration(0);
    rig.nina.setTimeScale(100);
    await rig.runCommand({ type: 'endNight' });

    rig.nina.dropDevice('mount');

    expect(await rig.waitForCapture('ended')).toMatchObject({
      runId: rig.runId,
    });
  });

  it('does not take a park from before the run for its end', async () => {
    const rig = await startTestConnector({ equipment: { startsParked: true } });
    rig.nina.holdMotion();
    await rig.startPlan();
    await rig.stopProcess();
    rig.nina.setFaults({ rejectsPark: true });
    rig.nina.releaseMotion();
    await rig.nina.waitForSequenceEnd();
    rig.nina.dropDevice('mount');

    await rig.startProcess();

    expect(await rig.waitForOutcome()).toMatchObject({
      state: 'failed',
      message: expect.stringContaining('cannot confirm that it is parked'),
    });
  });

  it('continues the same run after a connector restart', async () => {
    const rig = await startCapturingConnector();
    await rig.stopProcess();
    await rig.nina.releaseExposure();

    await rig.startProcess();
    await rig.nina.releaseExposure();

    await rig.waitForCapture('ended');
    expect(listRunIds([...rig.server.captures, ...rig.server.frames])).toEqual([
      rig.runId,
    ]);
    expect(rig.server.frames).toHaveLength(2);
  });

  it('keeps two runs apart that both ended while the connector was down', async () => {
    const rig = await startCapturingConnector({
      savedSequences: SAVED_SEQUENCES,
    });
    await rig.stopProcess();
    rig.nina.resumeExposures();
    await rig.nina.waitForSequenceEnd();
    rig.nina.clock.advanceTime(60_000);
    rig.nina.startSavedSequence('Parking');
    await rig.nina.waitForSequenceEnd();

    await rig.startProcess();

    await expect.poll(() => listRunIds(rig.server.captures)).toHaveLength(2);
    const { runId } = await rig.waitForCapture('ended');
    expect(rig.server.frames.map((frame) => frame.runId)).toEqual([
      rig.runId,
      rig.runId,
      runId,
      runId,
    ]);
  });

  it('reports the frames on disk, then the failure, when N.I.N.A. restarted unseen', async () => {
    const plan = buildPlan({
      targets: [buildTarget({ name: 'Große Galaxie' }), buildTarget()],
    });
    const rig = await startCapturingConnector({}, plan);
    await rig.stopProcess();
    await rig.nina.releaseExposure();
    await rig.nina.restart();

    await rig.startProcess();

    await rig.waitForCapture('failed');
    expect(rig.server.reportOrder.slice(-2)).toEqual(['frame', 'failed']);
    expect(rig.server.frames).toMatchObject([
      {
        runId: rig.runId,
        frameType: null,
        targetName: 'Große Galaxie',
        filter: 'L',
      },
    ]);
  });
});
