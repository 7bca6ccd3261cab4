import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import {
  advanceClock,
  captureFrames,
  completeRun,
  createTestObserver,
  getJson,
  getRun,
  listNotificationCauses,
  waitForJobs,
} from '../../test/test-capture.ts';
import { createFrameFile, deliverFrame } from '../../test/test-frames.ts';
import { startTestServer } from '../../test/test-server.ts';
import { HOUR_MS } from '../time.ts';
import { calibrationLibrarySchema } from './calibration.schemas.ts';
import { RESTACK_DEBOUNCE_MS } from './calibration.service.ts';

const IMPORT = { frameType: null, isCalibrationImport: true };

let server;
let observer;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  observer = await createTestObserver(server);
});

async function getStackMessage(run) {
  return (await getRun(run)).steps[3].message;
}

async function countPublications(run) {
  return (await listNotificationCauses(run)).filter(
    (cause) => cause === 'imageDone',
  ).length;
}

async function takeMorningFlats(run, filter) {
  await captureFrames(run, 3, {
    frameType: 'flat',
    filter,
    report: { runId: null },
  });
  await advanceClock(run, RESTACK_DEBOUNCE_MS + 1);
}

describe('the library', () => {
  it('groups calibration frames by their settings, and lists none as a light', async () => {
    await captureFrames(observer, 2, { frameType: 'dark' });
    await captureFrames(observer, 1, { frameType: 'flat', filter: 'Ha' });
    await captureFrames(observer, 1, { frameType: 'flat', filter: 'HA' });

    const { sets } = calibrationLibrarySchema.parse(
      await getJson(observer, '/api/calibration'),
    );

    expect(sets).toMatchObject([
      { frameType: 'flat', frameCount: 2 },
      {
        frameType: 'dark',
        frameCount: 2,
        exposureSec: 120,
        gain: 100,
        filter: null,
      },
    ]);
    expect((await getJson(observer, '/api/frames')).items).toEqual([]);
  });

  it('takes the type of an imported file from its header', async () => {
    await captureFrames(observer, 1, { frameType: 'bias', report: IMPORT });

    const { sets } = await getJson(observer, '/api/calibration');

    expect(sets).toMatchObject([{ frameType: 'bias' }]);
    expect(await getJson(observer, '/api/storage')).toMatchObject({
      originalBytes: 0,
      calibrationBytes: sets[0].sizeBytes,
    });
  });

  it('discards an imported light, and says why', async () => {
    await captureFrames(observer, 1, { report: IMPORT });

    expect(await getJson(observer, '/api/storage')).toMatchObject({
      originalBytes: 0,
      calibrationBytes: 0,
    });
    expect((await getJson(observer, '/api/events')).items).toMatchObject([
      { payload: { detail: 'The file is not a dark, flat or bias.' } },
    ]);
  });
});

it.each([
  [100, '2 darks'],
  [200, 'gain 200 instead of 100'],
])('logs darks of gain %i as "%s"', async (gain, expectedText) => {
  await captureFrames(observer, 2, { frameType: 'dark', gain });

  const run = await completeRun(observer, 1);

  expect(await getStackMessage(run)).toContain(expectedText);
});

describe('deleting a set', () => {
  async function deleteDarks() {
    const { sets } = await getJson(observer, '/api/calibration');
    const { id } = sets.find(({ frameType }) => frameType === 'dark');
    const response = await observer.api
      .delete(`/api/calibration/${id}`)
      .expect(200);
    await waitForJobs(observer);
    return response.body;
  }

  it('frees its space and keeps the other sets', async () => {
    await captureFrames(observer, 2, { frameType: 'dark' });
    await captureFrames(observer, 1, { frameType: 'flat' });

    const { sets } = await deleteDarks();

    expect(sets).toMatchObject([{ frameType: 'flat' }]);
    expect(await getJson(observer, '/api/storage')).toMatchObject({
      originalBytes: 0,
      calibrationBytes: sets[0].sizeBytes,
    });
  });

  it('develops a recent image again without it', async () => {
    await captureFrames(observer, 2, { frameType: 'dark' });
    await captureFrames(observer, 2, { frameType: 'flat' });
    const run = await completeRun(observer, 1);

    await deleteDarks();
    await advanceClock(run, RESTACK_DEBOUNCE_MS + 1);

    expect(await getStackMessage(run)).not.toContain('2 darks');
    expect(await getStackMessage(run)).toContain('2 flats');
  });

  it('lets the same files be imported again', async () => {
    const file = await createFrameFile({ seed: 1, frameType: 'dark' });
    await deliverFrame(observer.rig, file, IMPORT);
    await waitForJobs(observer);
    await deleteDarks();

    await deliverFrame(observer.rig, file, IMPORT);
    await waitForJobs(observer);

    expect((await getJson(observer, '/api/calibration')).sets).toMatchObject([
      { frameType: 'dark', frameCount: 1 },
    ]);
  });
});

describe('morning flats', () => {
  it('lead to one restack', async () => {
    const run = await completeRun(observer, 1);

    await takeMorningFlats(run, 'L');

    expect(await getStackMessage(run)).toContain('3 flats');
    expect(await countPublications(run)).toBe(2);
  });

  it('leave an image of another filter alone', async () => {
    const run = await completeRun(observer, 1);

    await takeMorningFlats(run, 'Ha');

    expect(await countPublications(run)).toBe(1);
  });
});

describe('"Develop without flats?"', () => {
  let run;
  let approval;

  beforeEach(async () => {
    await captureFrames(observer, 1, { frameType: 'flat', filter: 'Ha' });
    run = await completeRun(observer, 1);
    [approval] = await getJson(run, '/api/approvals');
  });

  it('stays open for 12 hours without holding the image back', async () => {
    expect(approval.kind).toBe('developWithoutFlats');
    expect(
      Date.parse(approval.expiresAt) - Date.parse(approval.createdAt),
    ).toBe(12 * HOUR_MS);
    expect((await getRun(run)).state).toBe('done');
  });

  it('keeps the result once approved', async () => {
    await run.api
      .post(`/api/approvals/${approval.id}`)
      .send({ decision: 'approve' })
      .expect(200);

    await takeMorningFlats(run, 'L');

    expect(await countPublications(run)).toBe(1);
  });

  it('develops again once rejected, even when the flats come days later', async () => {
    await run.api
      .post(`/api/approvals/${approval.id}`)
      .send({ decision: 'reject' })
      .expect(200);
    await advanceClock(run, 72 * HOUR_MS);

    await takeMorningFlats(run, 'L');

    expect(await getStackMessage(run)).toContain('3 flats');
  });

  it('is withdrawn when matching flats arrive first', async () => {
    await takeMorningFlats(run, 'L');

    expect(await getJson(run, '/api/approvals')).toEqual([]);
  });
});
