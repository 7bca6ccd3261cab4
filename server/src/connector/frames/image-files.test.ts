import { describe, expect, it } from 'vitest';

import { getFormatProblem } from './image-files.ts';

describe('getFormatProblem', () => {
  it.each(['a.fits', 'a.FIT', 'a.fits.fz', 'a.xisf'])(
    'trap 17: accepts %s, because originals come from the disk and not from raw_fits',
    (path) => {
      expect(getFormatProblem(path)).toBeNull();
    },
  );

  it('trap 17: names a camera RAW format that cannot be developed', () => {
    expect(getFormatProblem('a.cr2')).toMatch(
      /saves CR2 files.*Choose FITS or XISF/,
    );
  });
});
