import { describe, expect, it } from 'vitest';

import { decodeRice } from './rice.ts';

describe('decodeRice', () => {
  // Astropy compressed these as a constant block, a Rice-coded block and a verbatim block.
  it.each([
    [1, '07088cbe1fe5d3fc', [255, 120, 3, 130]],
    [2, '000702232ffffc3fffffff7ffd40', [32767, -1, -32768, 5]],
    [
      4,
      '000000070088cbd7ffffff87ffffffffffffffefffffffa8',
      [2 ** 31 - 1, -1, -(2 ** 31), 5],
    ],
  ])(
    'decodes every kind of block of %i-byte samples',
    (sampleBytes, hex, lastBlock) => {
      const samples = new Int32Array(12);

      decodeRice(Buffer.from(hex, 'hex'), samples, {
        blockLength: 4,
        sampleBytes,
      });

      expect([...samples]).toEqual([7, 7, 7, 7, 9, 6, 8, 7, ...lastBlock]);
    },
  );

  it('refuses a block length of 0', () => {
    expect(() =>
      decodeRice(Buffer.alloc(8), new Int32Array(4), {
        blockLength: 0,
        sampleBytes: 2,
      }),
    ).toThrow('not supported');
  });
});
