import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { SAVED_SEQUENCES } from '../../../test/saved-sequences.ts';
import {
  buildPlan,
  buildTarget,
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

const VALIDATE = {
  type: 'validateSequence',
  source: { origin: 'app', plan: buildPlan() },
};

describe('startSequence', () => {
  it('aims at the center and rotation of the plan', async () => {
    const rig = await startCapturingConnector();

    const target = rig.nina.getLastSlewTarget();

    expect(target.raHours * 15).toBeCloseTo(10.6848, 5);
    expect(target.decDeg).toBeCloseTo(41.2691, 5);
    expect(target.rotationDeg).toBe(35);
  });

  it('runs on a rig with only an uncooled camera and a mount', async () => {
    const rig = await startTestConnector({
      equipment: { devices: ['camera', 'mount'], hasCooler: false },
    });

    const { status } = await rig.startPlan(buildPlan({ autofocus: true }));

    expect(status).toEqual({ state: 'succeeded' });
    expect(await rig.waitForCapture('ended')).toMatchObject({
      progress: 1,
      message: null,
    });
  });

  it("is refused with N.I.N.A.'s issues verbatim", async () => {
    const rig = await startTestConnector();
    rig.nina.dropDevice('camera');

    const { status } = await rig.startPlan();

    expect(status).toMatchObject({
      state: 'refused',
      source: 'nina',
      reason: 'Camera not connected',
    });
    expect(rig.nina.getRequests('/sequence/start')).toEqual([]);
  });

  it('starts despite ignored issues without a dialog on the rig', async () => {
    const rig = await startTestConnector();
    rig.nina.dropDevice('camera');

    const { status } = await rig.startPlan(buildPlan(), true);

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.nina.isValidationDialogOpen()).toBe(false);
  });

  it('is refused for a filter that the wheel lacks', async () => {
    const rig = await startTestConnector();
    const exposures = [
      { filter: 'L-eXtreme', exposureSec: 60, count: 1, gain: null },
    ];

    const { status } = await rig.startPlan(
      buildPlan({ targets: [buildTarget({ exposures })] }),
    );

    expect(status.state).toBe('refused');
    expect(status.reason).toContain(
      'The filter wheel has no filter named L-eXtreme.',
    );
  });

  it('is refused while another sequence runs', async () => {
    const rig = await startCapturingConnector();

    const { status } = await rig.startPlan();

    expect(status).toEqual({
      state: 'refused',
      source: 'culmina',
      reason: 'A sequence is running. Stop it first.',
    });
  });

  it('starts when N.I.N.A. cannot list its issues', async () => {
    const rig = await startTestConnector();
    rig.nina.setFaults({ failsSequenceState: true });

    const { status } = await rig.startPlan();

    expect(status).toEqual({ state: 'succeeded' });
  });

  it('succeeds when the reply is lost but the sequence starts', async () => {
    const rig = await startTestConnector({
      timings: { ninaRequestTimeoutMs: 3000 },
    });
    rig.nina.hangPath('/sequence/start', { isExecuted: true });

    const { status, runId } = await rig.startPlan();

    expect(status).toEqual({ state: 'succeeded' });
    expect(await rig.waitForCapture('ended')).toMatchObject({ runId });
  });

  it('starts a sequence that is saved in N.I.N.A.', async () => {
    const rig = await startTestConnector({ savedSequences: SAVED_SEQUENCES });
    const runId = randomUUID();

    await rig.runCommand({
      type: 'startSequence',
      runId,
      source: { origin: 'nina', name: 'Not parking' },
      ignoreIssues: false,
    });

    expect(rig.listMessages('savedSequences').at(-1).names).toContain(
      'Not parking',
    );
    expect(await rig.waitForCapture('finished')).toMatchObject({
      runId,
      targetName: 'M31',
    });
  });
});

describe('validateSequence', () => {
  it("lists the issues of a plan without starting it, also over Culmina's own sequence", async () => {
    const rig = await startTestConnector();
    await rig.runCommand(VALIDATE);
    rig.nina.dropDevice('camera');

    const { validation } = await rig.runCommand(VALIDATE);

    expect(validation).toEqual({
      isSkipped: false,
      issues: ['Camera not connected'],
    });
    expect(rig.nina.getRequests('/sequence/start')).toEqual([]);
  });

  it("leaves a user's open sequence alone", async () => {
    const rig = await startTestConnector({ savedSequences: SAVED_SEQUENCES });
    await rig.nina.getEnvelope('/sequence/load?sequenceName=Parking');

    const { validation } = await rig.runCommand(VALIDATE);

    expect(validation).toEqual({ isSkipped: true, issues: [] });
    expect(rig.nina.getLoadedSequenceText()).toBe(SAVED_SEQUENCES.Parking);
  });
});
