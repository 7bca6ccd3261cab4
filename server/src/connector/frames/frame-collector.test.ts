import { readFile, rename, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  buildPlan,
  buildTarget,
  startCapturingConnector,
  startTestConnector,
} from '../../../test/test-connector.ts';
import { encodeFits } from '../../imaging/formats/encode-fits.ts';

function createFits(plane = new Uint16Array(10_000)) {
  return encodeFits({ width: 100, height: 100, planes: [plane] });
}

function listFileNames(rig) {
  return rig.server.frames.map(({ fileName }) => fileName);
}

async function writeImage(
  rig,
  fileName,
  content,
  modifiedAt = rig.nina.clock.now(),
) {
  const path = join(rig.nina.imageDirectory, fileName);
  await writeFile(`${path}.tmp`, content);
  await utimes(`${path}.tmp`, modifiedAt, modifiedAt);
  await rename(`${path}.tmp`, path);
}

describe('FrameCollector', () => {
  it('reports metrics and a preview, then uploads the unchanged original', async () => {
    const rig = await startCapturingConnector();

    const { path } = await rig.nina.releaseExposure();

    await expect.poll(() => rig.server.uploads.size).toBe(1);
    const [frame] = rig.server.frames;
    expect(frame).toMatchObject({
      runId: rig.runId,
      frameType: 'light',
      filter: 'L',
      exposureSec: 60,
      hfr: expect.any(Number),
      stars: expect.any(Number),
      guidingRmsArcsec: expect.any(Number),
      focusPos: expect.any(Number),
      previewJpegBase64: expect.stringMatching(/^\/9j\//),
    });
    expect(
      rig.server.uploads.get(frame.sha256).equals(await readFile(path)),
    ).toBe(true);
  });

  it('gives null for the metrics that N.I.N.A. did not measure', async () => {
    const rig = await startTestConnector();

    await rig.nina.takeFrame({ imageType: 'FLAT' });

    await expect
      .poll(() => rig.server.frames)
      .toMatchObject([
        {
          frameType: 'flat',
          runId: null,
          hfr: null,
          stars: null,
          guidingRmsArcsec: null,
        },
      ]);
  });

  it('names each target as the user typed it', async () => {
    const rig = await startTestConnector();
    const names = [
      'C/2025 A6',
      '../x',
      "Barnard's Loop",
      'γ Cygni Nebel (Süd)',
    ];
    const exposures = [{ filter: 'L', exposureSec: 10, count: 1, gain: null }];

    await rig.startPlan(
      buildPlan({
        targets: names.map((name) => buildTarget({ name, exposures })),
      }),
    );

    await rig.waitForCapture('ended');
    expect(rig.server.frames.map(({ targetName }) => targetName)).toEqual(
      names,
    );
  });

  it('takes a full preview when thumbnails are switched off', async () => {
    const rig = await startTestConnector();
    rig.nina.refusePath('/image/thumbnail/0', 'No thumbnails available', 400);

    await rig.nina.takeFrame();

    await expect
      .poll(() => rig.server.frames[0]?.previewJpegBase64)
      .toMatch(/^\/9j\//);
  });

  it('finds the frames whose events it missed, once each', async () => {
    const rig = await startTestConnector();
    await rig.nina.takeFrame();

    rig.nina.dropSockets();
    await rig.nina.takeFrame();
    await rig.nina.takeFrame();

    await expect.poll(() => rig.server.uploads.size).toBe(3);
    expect(rig.server.frames).toHaveLength(3);
  });

  it('starts again at index 0 after a restart of N.I.N.A.', async () => {
    const rig = await startTestConnector();
    await rig.nina.takeFrame({ exposureSec: 10 });
    await expect.poll(() => rig.server.frames).toHaveLength(1);

    await rig.nina.restart();
    await rig.nina.takeFrame({ exposureSec: 20 });

    await expect
      .poll(() => rig.server.frames)
      .toMatchObject([
        { exposureSec: 10 },
        { exposureSec: 20, hfr: expect.any(Number) },
      ]);
  });

  it('skips processed images and files from before the pairing in a scan', async () => {
    const rig = await startTestConnector();
    await rig.stopProcess();
    await writeImage(
      rig,
      'last-year.fits',
      createFits(),
      new Date('2025-10-10T20:00:00Z'),
    );
    await writeImage(rig, 'stacked.fits', createFits(new Float32Array(10_000)));
    await writeImage(rig, 'tonight.fits', createFits());

    await rig.startProcess();

    await expect.poll(() => listFileNames(rig)).toEqual(['tonight.fits']);
  });

  it('reports a half-written file only when it is complete', async () => {
    const rig = await startTestConnector();
    const content = createFits(new Uint16Array(10_000).fill(7));
    await rig.stopProcess();
    await writeImage(rig, 'slow.fits', content.subarray(0, 10_000));
    await writeImage(rig, 'complete.fits', createFits());
    await rig.startProcess();
    await expect.poll(() => listFileNames(rig)).toEqual(['complete.fits']);

    await writeImage(rig, 'slow.fits', content);

    await expect
      .poll(() => rig.server.frames[1])
      .toMatchObject({ fileName: 'slow.fits', sizeBytes: content.length });
  });

  it('shows a camera RAW frame, says that it cannot be developed, and uploads nothing', async () => {
    const rig = await startTestConnector({ imageFileExtension: '.cr2' });
    const explanation = expect.stringMatching(
      /saves CR2 files.*Choose FITS or XISF/,
    );

    await rig.nina.takeFrame();

    await expect.poll(() => rig.server.cancelReasons).toEqual([explanation]);
    await expect
      .poll(() => rig.server.events)
      .toMatchObject([{ type: 'error', detail: explanation }]);
    expect(rig.server.frames).toMatchObject([{ hfr: expect.any(Number) }]);
  });

  it.each(['.xisf', '.fits.fz'])(
    'uploads a %s file, which raw_fits cannot deliver',
    async (imageFileExtension) => {
      const rig = await startTestConnector({ imageFileExtension });

      await rig.nina.takeFrame();

      await expect.poll(() => rig.server.uploads.size).toBe(1);
    },
  );

  it('says so when the file of a frame is not in the image directory', async () => {
    const rig = await startTestConnector();
    await rig.stopProcess();
    const { path } = await rig.nina.takeFrame();
    await rename(path, `${path}.moved`);

    await rig.startProcess();

    await expect
      .poll(() => rig.server.events)
      .toMatchObject([{ type: 'error', summary: 'A frame could not be read' }]);
  });
});
