/** Drives runs through the API, as the app and a scripted rig. */
import { randomUUID } from 'node:crypto';

import type { SessionTokens } from '../src/auth/auth.schemas.ts';
import type { Command } from '../src/commands/commands.schemas.ts';
import { queryRows } from '../src/database/queries.ts';
import { runMaintenance } from '../src/jobs/maintenance.ts';
import type { Night } from '../src/nights/nights.schemas.ts';
import type { AccountNotification } from '../src/notifications/notifications.schemas.ts';
import type { CommandStatus } from '../src/rig-protocol/commands.schemas.ts';
import type {
  CaptureReport,
  FrameReport,
} from '../src/rig-protocol/reports.schemas.ts';
import type { Run } from '../src/runs/runs.schemas.ts';
import type {
  Sequence,
  SequenceInput,
} from '../src/sequences/sequences.schemas.ts';
import {
  createApiClient,
  createTestAccount,
  type ServerAccess,
  type TestAccount,
} from './test-account.ts';
import {
  createFrameFile,
  deliverFrame,
  type FrameFileOptions,
  TEST_EXPOSURE_SEC,
  TEST_TARGET_NAME,
} from './test-frames.ts';
import { connectTestRig, type TestRig } from './test-rig.ts';
import type { TestServer } from './test-server.ts';
import { waitUntil } from './wait-until.ts';

/** An account with an online scripted rig. */
export interface TestObserver extends TestAccount {
  server: ServerAccess;
  rig: TestRig;
  capturedFrameCount: number;
}

export interface TestRun extends TestObserver {
  runId: string;
  sequenceId: string;
  commandId: string;
}

export const READY_SEQUENCE: SequenceInput = {
  name: TEST_TARGET_NAME,
  state: 'ready',
  targets: [
    {
      objectId: 'IC 1805',
      name: TEST_TARGET_NAME,
      centerRa: 2.55,
      centerDec: 61.45,
      rotationDeg: 0,
      exposures: [
        { filter: 'L', exposureSec: TEST_EXPOSURE_SEC, count: 10, gain: 100 },
      ],
    },
  ],
  options: {
    coolingTempC: 0,
    ditherEveryFrames: 3,
    autofocus: true,
    minAltitudeDeg: 25,
    endTime: null,
  },
};

export async function getJson<Body>(
  { api }: TestAccount,
  path: string,
): Promise<Body> {
  return (await api.get(path).expect(200)).body as Body;
}

export function getRun(run: TestRun): Promise<Run> {
  return getJson(run, `/api/runs/${run.runId}`);
}

export function getNight(account: TestAccount): Promise<Night> {
  return getJson(account, '/api/night');
}

export async function createTestObserver(
  server: ServerAccess,
): Promise<TestObserver> {
  const account = await createTestAccount(server);
  return {
    ...account,
    server,
    rig: await connectTestRig(account),
    capturedFrameCount: 0,
  };
}

/** Resolves once the account has no waiting or running job. */
export function waitForJobs(
  { server, id }: Pick<TestObserver, 'server' | 'id'>,
  timeoutMs?: number,
): Promise<void> {
  return waitUntil(async () => {
    const jobs = await queryRows(
      server.context.database,
      'select id from graphile_worker.jobs where queue_name = $1 and (attempts < max_attempts or locked_at is not null)',
      [id],
    );
    return jobs.length === 0;
  }, timeoutMs);
}

export async function listNotificationCauses(
  account: TestAccount,
): Promise<string[]> {
  const notifications = await getJson<AccountNotification[]>(
    account,
    '/api/notifications',
  );
  return notifications.map(({ cause }) => cause);
}

/** Moves the server's clock, renews the observer's session, and resolves once the deadlines that passed are enforced. */
export async function advanceClock(
  observer: TestObserver & { server: TestServer },
  durationMs: number,
): Promise<void> {
  const { server, api, tokens } = observer;
  server.clock.advanceTime(durationMs);
  const response = await api
    .post('/api/auth/refresh')
    .send({ refreshToken: tokens.refreshToken })
    .expect(200);
  observer.tokens = response.body as SessionTokens;
  observer.api = createApiClient(server.url, observer.tokens.accessToken);
  await runMaintenance(server.context);
  await waitForJobs(observer);
}

export async function postCommand(
  { api }: TestAccount,
  path: string,
  body: object = {},
  idempotencyKey: string = randomUUID(),
): Promise<Command> {
  const response = await api
    .post(path)
    .set('idempotency-key', idempotencyKey)
    .send(body)
    .expect(200);
  return response.body as Command;
}

/** Sends a command's status from the rig, and resolves once the server has stored it. */
export async function settleCommand(
  observer: TestObserver,
  commandId: string,
  status: CommandStatus,
): Promise<void> {
  observer.rig.sendMessage({ type: 'commandStatus', commandId, status });
  await waitUntil(
    async () =>
      (await getJson<Command>(observer, `/api/commands/${commandId}`)).state ===
      status.state,
  );
}

export async function createSequence(
  { api }: TestAccount,
  fields: Partial<SequenceInput> = {},
): Promise<string> {
  const response = await api
    .post('/api/sequences')
    .send({ ...READY_SEQUENCE, ...fields })
    .expect(200);
  return (response.body as Sequence).id;
}

/** Sends a sequence, by default a new one, at level Quick. The rig has received it but not answered. */
export async function sendSequence(
  observer: TestObserver,
  existingSequenceId?: string,
): Promise<TestRun> {
  const sequenceId = existingSequenceId ?? (await createSequence(observer));
  const { id: commandId } = await postCommand(
    observer,
    `/api/sequences/${sequenceId}/send`,
    { developLevel: 'quick' },
  );
  const findRequest = () =>
    observer.rig.receivedCommands.find(
      (message) => message.commandId === commandId,
    )?.request;
  await waitUntil(() => findRequest() !== undefined);
  const { runId } = findRequest() as { runId: string };
  return { ...observer, runId, sequenceId, commandId };
}

/** Without a `runId` the report is that of an end-only sequence. */
export async function reportCapture(
  { rig, server, runId }: TestObserver & { runId?: string },
  state: CaptureReport['state'],
  fields: Partial<CaptureReport> = {},
): Promise<void> {
  const report: CaptureReport = {
    runId: runId ?? null,
    at: server.context.clock.now().toISOString(),
    state,
    message: null,
    targetName: null,
    activity: null,
    exposureSec: null,
    isWaiting: false,
    progress: null,
    plannedFrameCount: null,
    remainingExposureSec: null,
    endSteps: [],
    ...fields,
  };
  await rig.api.post('/api/connector/capture').send(report).expect(204);
}

/** Sends a sequence and lets the rig start it. */
export async function startRun(
  observer: TestObserver,
  existingSequenceId?: string,
): Promise<TestRun> {
  const run = await sendSequence(observer, existingSequenceId);
  await settleCommand(run, run.commandId, { state: 'succeeded' });
  await reportCapture(run, 'running');
  return run;
}

/** Delivers `count` new frames, and resolves once the server has processed them. */
export async function captureFrames(
  observer: TestObserver & { runId?: string },
  count: number,
  {
    report,
    ...options
  }: Omit<FrameFileOptions, 'seed'> & { report?: Partial<FrameReport> } = {},
): Promise<void> {
  const {
    frameType = 'light',
    targetName = TEST_TARGET_NAME,
    filter = 'L',
  } = options;
  for (let index = 0; index < count; index++) {
    const file = await createFrameFile({
      ...options,
      seed: ++observer.capturedFrameCount,
    });
    await deliverFrame(observer.rig, file, {
      runId: observer.runId ?? null,
      at: observer.server.context.clock.now().toISOString(),
      frameType,
      targetName,
      filter,
      exposureSec: TEST_EXPOSURE_SEC,
      ...report,
    });
  }
  await waitForJobs(observer);
}

/** Reports the outcome of the capture, and returns the run once it has been processed. */
export async function finishRun(
  run: TestRun,
  state: CaptureReport['state'] = 'ended',
  fields: Partial<CaptureReport> = {},
): Promise<Run> {
  await reportCapture(run, state, fields);
  await waitForJobs(run);
  return getRun(run);
}

/** Takes a new sequence from Send to a published image. */
export async function completeRun(
  observer: TestObserver,
  frameCount = 3,
): Promise<TestRun> {
  const run = await startRun(observer);
  await captureFrames(run, frameCount);
  await finishRun(run);
  return run;
}
