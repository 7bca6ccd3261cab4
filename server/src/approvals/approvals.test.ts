import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { waitForRigState } from '../../test/simulated-night.ts';
import {
  advanceClock,
  captureFrames,
  createTestObserver,
  finishRun,
  getJson,
  getNight,
  startRun,
  waitForJobs,
} from '../../test/test-capture.ts';
import { CLOUD_TRANSPARENCY } from '../../test/test-frames.ts';
import { startTestServer } from '../../test/test-server.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../time.ts';
import { answerApproval } from './answer-approval.ts';
import { approvalSchema } from './approvals.schemas.ts';

const CLOUD = { transparency: CLOUD_TRANSPARENCY };

let server;
let run;
let approval;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  run = await startRun(await createTestObserver(server));
  await captureFrames(run, 1);
});

function listApprovals() {
  return getJson(run, '/api/approvals');
}

function postAnswer(decision) {
  return run.api.post(`/api/approvals/${approval.id}`).send({ decision });
}

it('asks nothing after four rejected frames', async () => {
  await captureFrames(run, 4, CLOUD);

  expect(await listApprovals()).toEqual([]);
});

it('asks nothing about frames that arrive hours late', async () => {
  const at = addMilliseconds(server.clock.now(), MINUTE_MS).toISOString();
  await advanceClock(run, 2 * HOUR_MS);

  await captureFrames(run, 5, { ...CLOUD, report: { at } });
  await captureFrames(run, 1, { report: { at } });

  expect(await listApprovals()).toEqual([]);
});

describe('"Keep capturing?"', () => {
  beforeEach(async () => {
    await captureFrames(run, 5, CLOUD);
    [approval] = await listApprovals();
  });

  it('pauses the night after five rejected frames, and notifies', async () => {
    expect(approvalSchema.strict().parse(approval)).toMatchObject({
      kind: 'keepCapturing',
      isBlocking: true,
    });
    expect((await getNight(run)).state).toBe('paused');
    expect(await getJson(run, '/api/notifications')).toMatchObject([
      {
        cause: 'approval',
        subjectId: approval.id,
        body: 'Frames 2 to 6 of Heart Nebula show far fewer stars than the rest.',
      },
    ]);
  });

  it('holds stacking until it is approved', async () => {
    await captureFrames(run, 1);
    const pausedNight = await getNight(run);

    await postAnswer('approve');
    await waitForJobs(run);

    expect(pausedNight.liveStack.frameCount).toBe(1);
    expect(await getNight(run)).toMatchObject({
      state: 'running',
      liveStack: { frameCount: 2 },
    });
  });

  it('is asked once while the frames stay bad', async () => {
    await postAnswer('approve');

    await captureFrames(run, 5, CLOUD);

    expect(await listApprovals()).toEqual([]);
  });

  it('ends the night once when two phones reject it', async () => {
    const responses = await Promise.all([
      postAnswer('reject'),
      postAnswer('reject'),
    ]);

    expect(responses.map(({ body }) => body.state ?? body.code).sort()).toEqual(
      ['already_decided', 'rejected'],
    );
    expect(await getJson(run, '/api/commands')).toMatchObject([
      { type: 'endNight' },
    ]);
    expect((await getNight(run)).state).toBe('ending');
  });

  it('stays open when the night cannot be ended', async () => {
    run.rig.socket.close();
    await waitForRigState(run, 'offline');

    const response = await postAnswer('reject');

    expect(response.body.message).toBe(
      'The night was not ended. The rig is not reachable.',
    );
    expect(await listApprovals()).toEqual([approval]);
  });

  it('expires after 30 minutes, and the night continues', async () => {
    await advanceClock(run, 30 * MINUTE_MS);

    expect((await getJson(run, `/api/approvals/${approval.id}`)).state).toBe(
      'expired',
    );
    expect((await getNight(run)).state).toBe('running');
  });

  it('refuses an answer past its deadline, also before maintenance has run', async () => {
    const lateContext = {
      ...server.context,
      clock: { now: () => new Date(approval.expiresAt) },
    };

    const answer = answerApproval(lateContext, run.id, approval.id, 'reject');

    await expect(answer).rejects.toMatchObject({
      status: 409,
      message: 'Already decided',
    });
    expect((await getNight(run)).state).toBe('running');
  });

  it('expires when capture ends, so that the run is developed', async () => {
    const record = await finishRun(run);

    expect(await listApprovals()).toEqual([]);
    expect(record.state).toBe('done');
  });
});

describe('"Leave these frames out?"', () => {
  beforeEach(async () => {
    await captureFrames(run, 2, CLOUD);
    await captureFrames(run, 2);
    [approval] = await listApprovals();
  });

  it('is asked once when frames are good again', async () => {
    expect(await listApprovals()).toMatchObject([
      {
        question: 'Leave 2 cloudy frames out?',
        isBlocking: false,
        context: {
          detail:
            'Frames 2 and 3 of Heart Nebula show far fewer stars than the rest.',
          frame: { number: 3, thumbUrl: expect.any(String) },
          typicalFrame: { stars: expect.any(Number) },
        },
      },
    ]);
    expect((await getNight(run)).state).toBe('running');
  });

  it.each([
    ['approve', 3],
    ['reject', 5],
  ])('leads on %s to a stack of %i frames', async (decision, expectedCount) => {
    await postAnswer(decision).expect(200);
    await waitForJobs(run);

    expect((await getNight(run)).liveStack.frameCount).toBe(expectedCount);
  });
});
