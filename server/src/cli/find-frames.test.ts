import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { writeFrame } from '../../test/star-frames.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { findFrames } from './find-frames.ts';

const IMAGE = { width: 2, height: 2, planes: [new Float32Array(4)] };

async function findWrittenFrames(files, keywords) {
  const directory = await createTemporaryDirectory();
  await Promise.all(
    files.map((file) => writeFrame(join(directory, file), IMAGE, keywords)),
  );
  return (await findFrames(directory)).frames;
}

describe('findFrames', () => {
  it.each([
    ['1.fits', 'light', null],
    ['Darks/1.FIT', 'dark', null],
    ['biases/1.fts', 'bias', null],
    ['lights/Ha/1.fits', 'light', 'Ha'],
    ['lights/OIII_300s/1.fits', 'light', 'OIII'],
    ['2026-04-23 Ha/1.fits', 'light', 'Ha'],
    ['OIII/flats/1.fits', 'flat', 'OIII'],
    ['flats_R/1.fits', 'flat', 'R'],
    ['L/2026-04-23/1.fits', 'light', 'L'],
    ['lights/L-eXtreme/1.fits', 'light', 'L-eXtreme'],
    ['lights/night1/1.fits', 'light', null],
    ['lights/2026-04-23/1.fits', 'light', null],
    ['Dark Shark/lights/1.fits', 'light', null],
    ['lights/light_B_15000ms_1.fit', 'light', 'B'],
    ['lights/light_b.fit', 'light', null],
  ])('takes %s as a %s with filter %s', async (file, frameType, filter) => {
    const [frame] = await findWrittenFrames([file]);

    expect(frame.header).toMatchObject({ frameType, filter });
  });

  it('prefers the header to the path', async () => {
    const [frame] = await findWrittenFrames(['darks/R/1.fits'], {
      IMAGETYP: 'Flat Frame',
      FILTER: 'B',
    });

    expect(frame.header).toMatchObject({ frameType: 'flat', filter: 'B' });
  });

  it('takes no filter from file names unless all have one', async () => {
    const frames = await findWrittenFrames(['frame_A.fits', 'frame_B.fits']);

    expect(frames.map(({ header }) => header.filter)).toEqual([null, null]);
  });

  it('orders undated frames by the numbers in their names', async () => {
    const frames = await findWrittenFrames(['m31_10.fits', 'm31_9.fits']);

    expect(frames.map(({ id }) => id)).toEqual(['m31_9.fits', 'm31_10.fits']);
  });

  it('ignores hidden files, other files and earlier output', async () => {
    expect(
      await findWrittenFrames([
        '._1.fits',
        '.trash/1.fits',
        '@eaDir/1.fits/info',
        'notes.txt',
        'output/master-L.fits',
      ]),
    ).toEqual([]);
  });

  it('lists an unreadable file with its reason', async () => {
    const directory = await createTemporaryDirectory();
    await writeFile(join(directory, '1.fits'), '');

    const { unreadableFiles } = await findFrames(directory);

    expect(unreadableFiles).toEqual([
      {
        id: '1.fits',
        frameType: 'light',
        reason: expect.stringMatching(/empty/),
      },
    ]);
  });
});
