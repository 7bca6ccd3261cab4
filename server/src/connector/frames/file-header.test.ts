import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../../test/temporary-directory.ts';
import { encodeFits } from '../../imaging/formats/encode-fits.ts';
import { readKeywords } from './file-header.ts';

const KEYWORDS = { OBJECT: "Barnard's Loop / East", FOCPOS: 2340 };

describe('readKeywords', () => {
  it.each([
    [
      'FITS',
      encodeFits({
        width: 2,
        height: 2,
        planes: [new Uint16Array(4)],
        keywords: KEYWORDS,
      }),
    ],
    [
      'XISF',
      `XISF0100<FITSKeyword name="OBJECT" value="'Barnard&apos;s Loop / East'"/><FITSKeyword name="FOCPOS" value="2340"/>`,
    ],
  ])('reads text and numbers from %s', async (_format, content) => {
    const path = join(await createTemporaryDirectory(), 'frame');
    await writeFile(path, content);

    const keywords = await readKeywords(path);

    expect(Object.fromEntries(keywords)).toMatchObject({
      OBJECT: KEYWORDS.OBJECT,
      FOCPOS: '2340',
    });
  });
});
