import { spawnSync } from 'node:child_process';
import { readdir, readFile, truncate } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import {
  HEIGHT,
  renderFrame,
  STAR_HFR_PX,
  WIDTH,
  writeFrame,
} from '../../test/star-frames.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';

/** Runs the command line as npm does for a user in `userDirectory`. */
function runCli(userDirectory, commandLine) {
  return spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      join(import.meta.dirname, 'main.ts'),
      ...commandLine.split(' '),
    ],
    {
      env: { ...process.env, INIT_CWD: userDirectory },
      encoding: 'utf8',
    },
  );
}

describe('cli develop', () => {
  it('writes the image, the masters and a report on every light', async () => {
    const directory = await createTemporaryDirectory();
    const images = [
      { seed: 1 },
      { seed: 2 },
      { sigmaX: 3, sigmaY: 1.4 },
      { stars: [] },
      {},
    ].map(renderFrame);
    await Promise.all(
      images.map((image, index) =>
        writeFrame(join(directory, `m31/Ha/${index}.fits`), image),
      ),
    );
    await truncate(join(directory, 'm31/Ha/4.fits'), 10_000);

    const { status, stdout } = runCli(
      directory,
      'develop m31 --level quick --output result',
    );

    expect(status).toBe(0);
    expect(stdout).toContain('Stacked 2 of 5 lights');
    expect(await readdir(join(directory, 'result'))).toEqual([
      'image.jpg',
      'image.tif',
      'master-Ha.fits',
      'report.json',
      'thumbnail.jpg',
    ]);
    expect(
      JSON.parse(await readFile(join(directory, 'result/report.json'), 'utf8'))
        .frames,
    ).toEqual([
      { file: 'Ha/0.fits', qualityStatus: 'accepted', rejectionReason: null },
      { file: 'Ha/1.fits', qualityStatus: 'accepted', rejectionReason: null },
      {
        file: 'Ha/2.fits',
        qualityStatus: 'rejected',
        rejectionReason: expect.stringMatching(/^Trailed/),
      },
      {
        file: 'Ha/3.fits',
        qualityStatus: 'rejected',
        rejectionReason: 'No stars',
      },
      {
        file: 'Ha/4.fits',
        qualityStatus: 'rejected',
        rejectionReason: expect.stringMatching(/truncated/),
      },
    ]);
  });

  it.each([
    [
      'develop missing --output result',
      /^error: .*missing is not a directory\n$/,
    ],
    [
      'develop . --output result',
      /^error: No FITS or XISF light frames below .*\n$/,
    ],
    [
      'develop . --level best --output result',
      /^error: .*quick, standard, full.*\n$/,
    ],
  ])('fails with one line for "%s"', async (commandLine, expected) => {
    const { status, stderr } = runCli(
      await createTemporaryDirectory(),
      commandLine,
    );

    expect(status).toBe(1);
    expect(stderr).toMatch(expected);
  });
});

describe('cli inspect', () => {
  it('prints the size and the stars of a frame', async () => {
    const directory = await createTemporaryDirectory();
    await writeFrame(join(directory, 'light.fits'), renderFrame());

    const { stdout } = runCli(directory, 'inspect light.fits');

    expect(JSON.parse(stdout)).toEqual({
      width: WIDTH,
      height: HEIGHT,
      channelCount: 1,
      starCount: 40,
      hfr: expect.closeTo(STAR_HFR_PX, 1),
    });
  });

  it('fails with one line for a missing file', async () => {
    const { status, stderr } = runCli(
      await createTemporaryDirectory(),
      'inspect missing.fits',
    );

    expect(status).toBe(1);
    expect(stderr).toMatch(/^error: .*missing\.fits: .*\n$/);
  });
});
