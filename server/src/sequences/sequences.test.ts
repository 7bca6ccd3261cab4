import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import {
  createSequence,
  createTestObserver,
  getJson,
  getNight,
  getRun,
  postCommand,
  READY_SEQUENCE,
  reportCapture,
  sendSequence,
  settleCommand,
  startRun,
} from '../../test/test-capture.ts';
import { startTestServer } from '../../test/test-server.ts';
import { sequenceSchema } from './sequences.schemas.ts';

const REFUSAL = {
  state: 'refused',
  source: 'nina',
  reason: 'Sequence is already running',
};

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

function listSequences() {
  return getJson(observer, '/api/sequences');
}

async function reportSavedSequences(names) {
  observer.rig.sendMessage({ type: 'savedSequences', names });
  await expect
    .poll(async () => (await listSequences()).map(({ name }) => name).sort())
    .toEqual(names);
  return listSequences();
}

describe('editing', () => {
  it('stores a sequence as it was entered', async () => {
    const name = "Barnard's Loop ../x";

    await createSequence(observer, { name });

    const [sequence] = await listSequences();
    expect(sequenceSchema.strict().parse(sequence)).toMatchObject({
      ...READY_SEQUENCE,
      name,
      targetIds: ['IC 1805'],
    });
  });

  it('numbers a repeated target only when its framing differs', async () => {
    const [target] = READY_SEQUENCE.targets;

    await createSequence(observer, {
      targets: [target, { ...target, centerDec: 63 }, target],
    });

    const [{ targets }] = await listSequences();
    expect(targets.map(({ name }) => name)).toEqual([
      'Heart Nebula',
      'Heart Nebula (2)',
      'Heart Nebula',
    ]);
  });

  it('refuses a ready sequence whose target has no exposure', async () => {
    const targets = [{ ...READY_SEQUENCE.targets[0], exposures: [] }];

    const response = await observer.api
      .post('/api/sequences')
      .send({ ...READY_SEQUENCE, targets });

    expect(response.body.message).toBe(
      'Heart Nebula needs at least one exposure.',
    );
  });

  it('replaces a draft', async () => {
    const sequenceId = await createSequence(observer, {
      state: 'draft',
      targets: [],
    });

    await observer.api.put(`/api/sequences/${sequenceId}`).send(READY_SEQUENCE);

    expect(await listSequences()).toMatchObject([READY_SEQUENCE]);
  });

  it('refuses to change a running sequence', async () => {
    const { sequenceId } = await startRun(observer);

    const response = await observer.api
      .put(`/api/sequences/${sequenceId}`)
      .send(READY_SEQUENCE);

    expect(response.status).toBe(409);
  });

  it('keeps the runs of a deleted sequence', async () => {
    const run = await startRun(observer);
    await reportCapture(run, 'stopped');

    await observer.api.delete(`/api/sequences/${run.sequenceId}`);

    expect(await listSequences()).toEqual([]);
    expect((await getRun(run)).name).toBe(READY_SEQUENCE.name);
  });
});

describe('sequences saved in N.I.N.A.', () => {
  it("follow the rig's list and keep their ids", async () => {
    const [, keptSequence] = await reportSavedSequences(['M 27', 'M 31']);

    const sequences = await reportSavedSequences(['M 31', 'M 33']);

    expect(sequences).toContainEqual(keptSequence);
  });

  it('are forgotten when the rig is unpaired', async () => {
    await reportSavedSequences(['M 31']);

    await observer.api.delete('/api/rig').expect(204);

    expect(await listSequences()).toEqual([]);
  });

  it('are sent by name', async () => {
    const [sequence] = await reportSavedSequences(['M 31']);

    await sendSequence(observer, sequence.id);

    expect(observer.rig.receivedCommands[0].request.source).toEqual({
      origin: 'nina',
      name: 'M 31',
    });
  });
});

describe('Send', () => {
  it('makes the sequence sent and the night planned', async () => {
    const { runId } = await sendSequence(observer);

    expect(await listSequences()).toMatchObject([
      { state: 'sent', developLevel: 'quick' },
    ]);
    expect(await getNight(observer)).toMatchObject({ state: 'planned', runId });
  });

  it('makes sequence and night running once N.I.N.A. has started', async () => {
    const run = await sendSequence(observer);

    await settleCommand(run, run.commandId, { state: 'succeeded' });

    expect(await listSequences()).toMatchObject([{ state: 'running' }]);
    expect((await getNight(observer)).state).toBe('running');
  });

  it("converts the end time from the site's time zone", async () => {
    await observer.api
      .put('/api/site')
      .send({ lat: 48, lon: 11, elevationM: 0, source: 'manual' });
    const sequenceId = await createSequence(observer, {
      options: { ...READY_SEQUENCE.options, endTime: '04:30' },
    });

    await sendSequence(observer, sequenceId);

    expect(observer.rig.receivedCommands[0].request.source.plan).toMatchObject({
      endAt: '2026-10-11T02:30:00.000Z',
      coolingTempC: 0,
    });
  });

  it('makes one run for a repeated idempotency key', async () => {
    const sequenceId = await createSequence(observer);
    const postSend = () =>
      observer.api
        .post(`/api/sequences/${sequenceId}/send`)
        .set('idempotency-key', 'tap')
        .send({ developLevel: 'full' })
        .expect(200);

    const [first, second] = await Promise.all([postSend(), postSend()]);

    expect(second.body.id).toBe(first.body.id);
    expect((await getJson(observer, '/api/runs')).items).toHaveLength(1);
  });

  it('makes no run without a rig', async () => {
    const account = await createTestAccount(server);
    const sequenceId = await createSequence(account);

    const command = await postCommand(
      account,
      `/api/sequences/${sequenceId}/send`,
      { developLevel: 'full' },
    );

    expect(command.state).toBe('refused');
    expect((await getJson(account, '/api/runs')).items).toEqual([]);
  });

  it('leaves a refused sequence ready, with the reason in the run log', async () => {
    const run = await sendSequence(observer);

    await settleCommand(run, run.commandId, REFUSAL);

    expect(await listSequences()).toMatchObject([{ state: 'ready' }]);
    expect((await getRun(run)).steps[0]).toMatchObject({
      state: 'failed',
      message: REFUSAL.reason,
    });
  });

  it('does not fail a night that is capturing when it is refused', async () => {
    const capturingRun = await startRun(observer);
    const refusedRun = await sendSequence(observer);

    await settleCommand(refusedRun, refusedRun.commandId, REFUSAL);

    expect(await getNight(observer)).toMatchObject({
      state: 'running',
      runId: capturingRun.runId,
      notice: null,
    });
  });

  it('can be repeated after an unknown outcome', async () => {
    const firstRun = await sendSequence(observer);
    await settleCommand(firstRun, firstRun.commandId, { state: 'unknown' });

    const secondRun = await startRun(observer, firstRun.sequenceId);

    expect((await getRun(firstRun)).state).toBe('failed');
    expect(await getNight(observer)).toMatchObject({
      state: 'running',
      runId: secondRun.runId,
    });
  });

  it('resumes a run of unknown outcome when the rig reports it', async () => {
    const run = await sendSequence(observer);
    await settleCommand(run, run.commandId, { state: 'unknown' });

    await reportCapture(run, 'running');

    expect((await getRun(run)).state).toBe('running');
    expect((await getNight(observer)).state).toBe('running');
    expect(await listSequences()).toMatchObject([{ state: 'running' }]);
  });
});
