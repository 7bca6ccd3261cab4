import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { waitForRigState } from '../../test/simulated-night.ts';
import {
  advanceClock,
  captureFrames,
  completeRun,
  createTestObserver,
  finishRun,
  getJson,
  getNight,
  getRun,
  startRun,
  waitForJobs,
} from '../../test/test-capture.ts';
import {
  CLOUD_TRANSPARENCY,
  createFrameFile,
  getUploadPath,
  reportFrame,
  uploadChunk,
} from '../../test/test-frames.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS } from '../time.ts';
import { runSchema } from './runs.schemas.ts';

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

function listStepStates({ steps }) {
  return steps.map(({ state }) => state);
}

function findStep({ steps }, kind) {
  return steps.find((step) => step.kind === kind);
}

describe('a run', () => {
  it('goes from Send to a published image', async () => {
    const run = await completeRun(observer);

    const record = runSchema.strict().parse(await getRun(run));

    expect(record).toMatchObject({
      state: 'done',
      frameCount: 3,
      acceptedFrameCount: 3,
      integrationSec: 360,
    });
    expect(listStepStates(record)).toEqual(Array(6).fill('done'));
    expect(record.imageIds).toHaveLength(1);
  });

  it('counts frames, flips and rejections in its log', async () => {
    const run = await startRun(observer);
    await captureFrames(run, 2);
    await captureFrames(run, 1, { transparency: CLOUD_TRANSPARENCY });
    await run.rig.api.post('/api/connector/events').send({
      type: 'meridianflip',
      key: 'flip',
      at: server.clock.now(),
      payload: { flipped: true, pierSide: 'east', durationSec: 90 },
    });

    const record = await finishRun(run);

    expect(findStep(record, 'capture').message).toBe('3 frames · 1 flip');
    expect(findStep(record, 'quality').message).toBe('1 left out: 1 cloud');
  });

  it('yields one image per target', async () => {
    const run = await startRun(observer);
    await captureFrames(run, 2, { targetName: 'M31' });
    await captureFrames(run, 1, { targetName: 'M33', transparency: 0.4 });

    await finishRun(run);

    const { items } = await getJson(run, '/api/images');
    expect(
      items.map(({ target, frameCount }) => [target, frameCount]).sort(),
    ).toEqual([
      ['M31', 2],
      ['M33', 1],
    ]);
  });

  it.each([
    ['ended', 'done', 'ended', 'done'],
    ['finished', 'done', 'idle', 'done'],
    ['stopped', 'aborted', 'idle', 'ready'],
    ['failed', 'failed', 'failed', 'failed'],
  ])(
    'is developed after its capture %s, leaving run %s, night %s and sequence %s',
    async (outcome, runState, nightState, sequenceState) => {
      const run = await startRun(observer);
      await captureFrames(run, 2);

      const record = await finishRun(run, outcome);

      expect(record).toMatchObject({
        state: runState,
        imageIds: [expect.any(String)],
      });
      expect((await getNight(run)).state).toBe(nightState);
      expect(await getJson(run, '/api/sequences')).toMatchObject([
        { state: sequenceState },
      ]);
    },
  );

  it("marks a failed capture with the rig's message", async () => {
    const run = await startRun(observer);

    const record = await finishRun(run, 'failed', {
      message: 'Plate solving failed',
    });

    expect(findStep(record, 'capture').message).toBe('Plate solving failed');
    expect(listStepStates(record)).toEqual([
      'done',
      'failed',
      'skipped',
      'skipped',
      'skipped',
      'skipped',
    ]);
  });

  it('is aborted when the night ends before the first frame', async () => {
    const run = await startRun(observer);

    const record = await finishRun(run);

    expect(record.state).toBe('aborted');
  });

  it('fails its capture when the rig gives up before the first frame', async () => {
    const run = await startRun(observer);
    const message = 'Slew and center failed.';

    const record = await finishRun(run, 'ended', { message });

    expect(record.state).toBe('failed');
    expect(findStep(record, 'capture')).toMatchObject({
      state: 'failed',
      message,
    });
  });

  it('fails its quality check when no frame is accepted', async () => {
    const run = await startRun(observer);
    await captureFrames(run, 1, { transparency: 0 });

    const record = await finishRun(run);

    expect(record.state).toBe('failed');
    expect(findStep(record, 'quality').state).toBe('failed');
  });

  it('starts from zero when its sequence is sent again', async () => {
    const firstRun = await completeRun(observer, 2);

    const secondRun = await startRun(firstRun, firstRun.sequenceId);

    expect(await getNight(secondRun)).toMatchObject({
      state: 'running',
      runId: secondRun.runId,
      frameCount: 0,
      liveStack: null,
    });
  });
});

describe('the last original', () => {
  let run;
  let file;

  beforeEach(async () => {
    run = await startRun(observer);
    file = await createFrameFile({ seed: 100 });
    await captureFrames(run, 1);
    await reportFrame(run.rig, file, {
      runId: run.runId,
      at: server.clock.now().toISOString(),
    });
    await finishRun(run);
  });

  it('keeps the run waiting', async () => {
    const record = await getRun(run);

    expect(record).toMatchObject({ state: 'running', imageIds: [] });
    expect(findStep(record, 'quality').message).toBe('Waiting for 1 frame');
  });

  it('completes the run when it arrives', async () => {
    await uploadChunk(run.rig, file);
    await waitForJobs(run);

    expect(await getRun(run)).toMatchObject({
      state: 'done',
      acceptedFrameCount: 2,
    });
  });

  it('is left out when the rig cancels it', async () => {
    await run.rig.api
      .post(`${getUploadPath(file)}/cancel`)
      .send({ reason: 'The file was deleted.' });
    await waitForJobs(run);

    expect(await getRun(run)).toMatchObject({
      state: 'done',
      frameCount: 2,
      acceptedFrameCount: 1,
    });
  });
});

describe('developing on request', () => {
  it('is refused while the rig is capturing', async () => {
    const run = await startRun(observer);
    await captureFrames(run, 1);

    const response = await run.api.post(`/api/runs/${run.runId}/develop`);

    expect(response.status).toBe(409);
  });

  it('makes an image of the earlier frames once the rig has gone', async () => {
    const run = await startRun(observer);
    await captureFrames(run, 2);
    run.rig.socket.close();
    await expect.poll(async () => (await getRun(run)).canDevelop).toBe(true);

    await run.api.post(`/api/runs/${run.runId}/develop`).expect(200);
    await waitForJobs(run);

    expect(await getRun(run)).toMatchObject({
      state: 'running',
      imageIds: [expect.any(String)],
    });
  });
});

it('fails a run whose rig is unpaired, and develops the frames that arrived', async () => {
  const run = await startRun(observer);
  await captureFrames(run, 1);
  await reportFrame(run.rig, await createFrameFile({ seed: 100 }), {
    runId: run.runId,
  });

  await run.api.delete('/api/rig').expect(204);
  await waitForJobs(run);

  expect(await getRun(run)).toMatchObject({
    state: 'failed',
    imageIds: [expect.any(String)],
  });
});

it('develops the frames that arrived from a rig that stays silent for 12 hours', async () => {
  const run = await startRun(observer);
  await captureFrames(run, 1);
  await reportFrame(run.rig, await createFrameFile({ seed: 100 }), {
    runId: run.runId,
  });
  run.rig.socket.close();
  await waitForRigState(run, 'offline');

  for (const durationMs of [0, HOUR_MS, 12 * HOUR_MS])
    await advanceClock(run, durationMs);

  expect(await getRun(run)).toMatchObject({
    state: 'failed',
    imageIds: [expect.any(String)],
  });
});
