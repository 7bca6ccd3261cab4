import { describe, expect, it } from 'vitest';

import { createMasterFileNames } from './master-file-names.ts';

describe('createMasterFileNames', () => {
  it.each([
    ['L-eXtreme', 'master-L-eXtreme.fits'],
    ['Hα', 'master-Hα.fits'],
    ['../UV/IR cut', 'master-_UV_IR_cut.fits'],
    ['x'.repeat(500), `master-${'x'.repeat(48)}.fits`],
    [null, 'master-unfiltered.fits'],
  ])('gives label %# a safe name', (filter, expected) => {
    expect(createMasterFileNames([filter])).toEqual([expected]);
  });

  it('numbers names that would collide', () => {
    expect(createMasterFileNames(['UV/IR', 'uv ir'])).toEqual([
      'master-UV_IR.fits',
      'master-uv_ir-2.fits',
    ]);
  });
});
