import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { startTestConnector } from '../../test/test-connector.ts';
import { encodeFits } from '../imaging/formats/encode-fits.ts';
import { importCalibration } from './import-calibration.ts';

async function createLibrary(imageTypesByPath) {
  const directory = await createTemporaryDirectory();
  for (const [index, [path, imageType]] of Object.entries(
    imageTypesByPath,
  ).entries()) {
    const planes = [new Uint16Array(64).fill(index)];
    await mkdir(dirname(join(directory, path)), { recursive: true });
    await writeFile(
      join(directory, path),
      encodeFits({
        width: 8,
        height: 8,
        planes,
        keywords: { IMAGETYP: imageType },
      }),
    );
  }
  return directory;
}

describe('importCalibration', () => {
  it('uploads calibration frames, typed by header or else by path, beside a running connector', async () => {
    const rig = await startTestConnector();
    const directory = await createLibrary({
      'a/master.fits': 'Master Dark',
      'biases/001.fit': null,
      'flats/001.fits': 'DARKFLAT',
      'flats/002.fits': 'Light Frame',
    });

    const result = await importCalibration({ ...rig.options, directory });

    expect(result).toEqual({ importedCount: 3, skippedCount: 1 });
    expect(rig.server.frames.map(({ frameType }) => frameType)).toEqual([
      'dark',
      'bias',
      'dark',
    ]);
    expect(rig.server.uploads.size).toBe(3);
  });

  it('uploads nothing twice when it is repeated', async () => {
    const rig = await startTestConnector();
    const directory = await createLibrary({ 'dark.fits': 'DARK' });
    await importCalibration({ ...rig.options, directory });

    await importCalibration({ ...rig.options, directory });

    expect(rig.server.chunkOffsets).toEqual([0]);
  });

  it('says so when the directory holds no frames', async () => {
    const rig = await startTestConnector();
    const directory = await createLibrary({});

    await expect(
      importCalibration({ ...rig.options, directory }),
    ).rejects.toThrow('no FITS or XISF files');
  });
});
