import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import sharp from 'sharp';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import {
  createBayerResponse,
  createStars,
  HEIGHT,
  renderFrame,
  WIDTH,
  writeFrame,
} from '../../test/star-frames.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { createTestStack } from '../../test/test-stack.ts';
import { createImagingEngine } from './engine.ts';
import { readFrame } from './formats/read-frame.ts';

const engine = createImagingEngine({ threadCount: 1 });
afterAll(() => engine.close());

describe('ImagingEngine', () => {
  it('returns each of many concurrent inspections to its caller', async () => {
    const stack = await createTestStack(engine);
    const starCounts = Array.from({ length: 12 }, (_, index) => 3 * index);
    const frames = await stack.saveFrames(
      starCounts.map((count) =>
        renderFrame({ stars: createStars().slice(0, count) }),
      ),
    );

    const inspections = await Promise.all(
      frames.map(({ path }) => engine.inspectFrame(path)),
    );

    expect(inspections.map(({ measurement }) => measurement.starCount)).toEqual(
      starCounts,
    );
  });

  it('gives the reason why a file is unreadable', async () => {
    const path = join(await createTemporaryDirectory(), 'empty.fits');
    await writeFile(path, '');

    expect(await engine.inspectFrame(path)).toEqual({
      isReadable: false,
      reason: expect.stringMatching(/empty/),
    });
  });

  it.each([
    [50, 50],
    [undefined, WIDTH],
  ])(
    'renders a color preview with maxSizePx %s',
    async (maxSizePx, expectedWidth) => {
      const directory = await createTemporaryDirectory();
      const [framePath, outputPath] = [
        join(directory, 'frame.fits'),
        join(directory, 'preview.jpg'),
      ];
      await writeFrame(
        framePath,
        renderFrame({
          mapPixel: createBayerResponse('RGGB', { R: 1, G: 0.8, B: 0.5 }),
        }),
        { BAYERPAT: 'RGGB' },
      );

      await engine.renderPreview({ framePath, outputPath, maxSizePx });

      expect(await sharp(outputPath).metadata()).toMatchObject({
        format: 'jpeg',
        width: expectedWidth,
        channels: 3,
      });
    },
  );

  it('renders the live stack', async () => {
    const stack = await createTestStack(engine);
    await stack.updateStack(await stack.saveFrames([renderFrame()]));
    const outputPath = join(stack.directory, 'live.jpg');

    await engine.renderLiveStack({
      stackDirectory: stack.stackDirectory,
      outputPath,
    });

    expect(await sharp(outputPath).metadata()).toMatchObject({
      format: 'jpeg',
      width: WIDTH,
      height: HEIGHT,
    });
  });

  it('writes the image and a linear master that equals the stack', async () => {
    const stack = await createTestStack(engine);
    await stack.updateStack(
      await stack.saveFrames([renderFrame(), renderFrame({ seed: 2 })], {
        filter: "../Hα 3'",
      }),
    );
    const outputDirectory = join(stack.directory, 'output');

    const { masters } = await engine.developStack({
      stackDirectory: stack.stackDirectory,
      level: 'quick',
      outputDirectory,
    });

    expect(masters).toEqual([
      { filter: "../Hα 3'", fileName: 'master-_Hα_3_.fits' },
    ]);
    expect(await readdir(outputDirectory)).toEqual([
      'image.jpg',
      'image.tif',
      masters[0].fileName,
      'thumbnail.jpg',
    ]);
    const { image } = await readFrame(
      join(outputDirectory, masters[0].fileName),
    );
    expect([image]).toEqual(await stack.readImages());
  });

  it('rejects the call whose thread dies, and then works again', async () => {
    const ownEngine = createImagingEngine({ threadCount: 1 });
    onTestFinished(ownEngine.close);
    const stack = await createTestStack(ownEngine);
    const lights = await stack.saveFrames(
      [1, 2, 3].map((seed) => renderFrame({ seed })),
    );
    const threads = [];
    process.once('worker', (thread) => threads.push(thread));
    await stack.updateStack(lights.slice(0, 1));
    const storedImages = await stack.readImages();

    const update = stack.updateStack(lights, {
      onProgress: ({ fraction }) => fraction > 0.5 && threads[0].terminate(),
    });

    await expect(update).rejects.toThrow('worker exited');
    expect(await stack.readImages()).toEqual(storedImages);
    expect((await stack.updateStack(lights)).stackedFrameIds).toHaveLength(3);
  });
});
