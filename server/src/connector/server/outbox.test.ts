import { rm, writeFile } from 'node:fs/promises';

import { describe, expect, it } from 'vitest';

import {
  buildPlan,
  buildTarget,
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';

function failUploads(status) {
  return (request) => (request.path.includes('/uploads/') ? status : null);
}

describe('Outbox', () => {
  it('delivers everything in order after an outage and a restart, without stale progress', async () => {
    const exposures = [{ filter: 'L', exposureSec: 10, count: 20, gain: null }];
    const rig = await startCapturingConnector(
      {},
      buildPlan({ targets: [buildTarget({ exposures })] }),
    );
    rig.server.isOnline = false;
    rig.server.reportOrder.length = 0;
    rig.nina.resumeExposures();
    await expect.poll(() => rig.getStatus().backlogFrameCount).toBe(20);
    await rig.stopProcess();

    rig.server.isOnline = true;
    await rig.startProcess();

    await rig.waitForCapture('ended');
    await expect.poll(() => rig.server.uploads.size).toBe(20);
    expect(rig.server.frames).toHaveLength(20);
    expect(rig.server.reportOrder.join(' ')).toMatch(
      /^(frame )*(running )?(frame )*(ending )+ended$/,
    );
  });

  it('drops a report that the server rejects, and carries on', async () => {
    const rig = await startTestConnector();
    rig.server.getFailureStatus = (request) =>
      request.body?.exposureSec === 10 ? 400 : null;

    await rig.nina.takeFrame({ exposureSec: 10 });
    await rig.nina.takeFrame({ exposureSec: 20 });

    await expect
      .poll(() => rig.server.frames)
      .toMatchObject([{ exposureSec: 20 }]);
    expect(rig.logLines.join()).toContain('Dropped a report');
  });

  it('keeps reporting while storage is full, shows the backlog, and uploads it later', async () => {
    const rig = await startTestConnector();
    rig.server.getFailureStatus = failUploads(507);
    await rig.nina.takeFrame();
    await rig.nina.takeFrame();
    await expect.poll(() => rig.server.frames).toHaveLength(2);
    await expect.poll(() => rig.getStatus().backlogFrameCount).toBe(2);

    rig.server.getFailureStatus = failUploads(null);

    await expect
      .poll(() => rig.getStatus())
      .toMatchObject({ backlogFrameCount: 0, backlogBytes: 0 });
    expect(rig.server.uploads.size).toBe(2);
  });

  it('resumes an upload at its offset after a restart', async () => {
    const rig = await startTestConnector({
      equipment: { sensorWidthPx: 900, sensorHeightPx: 700 },
    });
    rig.server.getFailureStatus = (request) =>
      Number(request.query.offset) > 0 ? 500 : null;
    await rig.nina.takeFrame({ imageType: 'BIAS' });
    await expect.poll(() => rig.server.failedPaths).not.toEqual([]);
    await rig.stopProcess();

    rig.server.getFailureStatus = failUploads(null);
    await rig.startProcess();

    await expect.poll(() => rig.getStatus().backlogFrameCount).toBe(0);
    expect(rig.server.chunkOffsets).toEqual([0, 1024 ** 2]);
  });

  it.each([
    ['deleted', (path) => rm(path)],
    ['changed', (path) => writeFile(path, 'other content')],
  ])(
    'cancels the upload of a file that was %s',
    async (expectedReason, alterFile) => {
      const rig = await startTestConnector();
      rig.server.getFailureStatus = failUploads(507);
      const { path } = await rig.nina.takeFrame();
      await expect.poll(() => rig.server.frames).toHaveLength(1);

      await alterFile(path);
      rig.server.getFailureStatus = failUploads(null);

      await expect
        .poll(() => rig.server.cancelReasons)
        .toEqual([expect.stringContaining(expectedReason)]);
    },
  );
});
