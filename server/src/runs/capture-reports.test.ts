import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  completeRun,
  createTestObserver,
  getJson,
  getNight,
  getRun,
  reportCapture,
  startRun,
} from '../../test/test-capture.ts';
import { startTestServer } from '../../test/test-server.ts';

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

describe('capture reports', () => {
  it("turn a sequence started at the rig's PC into a run at level Standard", async () => {
    const run = { ...observer, runId: randomUUID() };

    await reportCapture(run, 'running', { targetName: 'M 27' });

    expect(await getRun(run)).toMatchObject({
      name: 'M 27',
      state: 'running',
      developLevel: 'standard',
    });
    expect(await getNight(run)).toMatchObject({
      state: 'running',
      runId: run.runId,
    });
    expect(await getJson(run, '/api/sequences')).toEqual([]);
  });

  it('change nothing when they are repeated after the end', async () => {
    const run = await completeRun(observer, 1);
    const expectedRun = await getRun(run);
    const expectedEvents = await getJson(run, '/api/events');

    await reportCapture(run, 'running');
    await reportCapture(run, 'ended');

    expect(await getRun(run)).toEqual(expectedRun);
    expect(await getJson(run, '/api/events')).toEqual(expectedEvents);
  });

  it('close a run that the rig has replaced with another', async () => {
    const firstRun = await startRun(observer);
    const secondRun = { ...observer, runId: randomUUID() };

    await reportCapture(secondRun, 'running');

    expect((await getRun(firstRun)).state).toBe('aborted');
    expect(await getNight(observer)).toMatchObject({
      state: 'running',
      runId: secondRun.runId,
    });
  });

  it('close a run that the rig no longer knows when the night is ended', async () => {
    const run = await startRun(observer);

    await reportCapture(observer, 'ending');
    await reportCapture(observer, 'ended');

    expect((await getRun(run)).state).toBe('aborted');
    expect((await getNight(run)).state).toBe('ended');
  });

  it("do not touch another account's run", async () => {
    const run = await startRun(observer);
    const otherObserver = await createTestObserver(server);

    const report = reportCapture(
      { ...otherObserver, runId: run.runId },
      'failed',
    );

    await expect(report).rejects.toThrow('404');
    expect((await getRun(run)).state).toBe('running');
  });
});
