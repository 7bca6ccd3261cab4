import { describe, expect, it } from 'vitest';

import {
  buildFitsUnit,
  readFrameBytes,
  readScaledPlanes,
} from '../../../test/frame-bytes.ts';

const SAMPLE_WRITERS = {
  8: 'writeUInt8',
  16: 'writeInt16BE',
  32: 'writeInt32BE',
  64: 'writeBigInt64BE',
  '-32': 'writeFloatBE',
  '-64': 'writeDoubleBE',
};
const EMPTY_PRIMARY = { SIMPLE: 'T', BITPIX: 8, NAXIS: 0 };

function buildRow(bitpix, samples, values = {}, rawCards = []) {
  const sampleBytes = Math.abs(bitpix) / 8;
  const data = Buffer.alloc(samples.length * sampleBytes);
  samples.forEach((sample, index) =>
    data[SAMPLE_WRITERS[bitpix]](sample, index * sampleBytes),
  );
  return buildFitsUnit(
    {
      SIMPLE: 'T',
      BITPIX: bitpix,
      NAXIS: 2,
      NAXIS1: samples.length,
      NAXIS2: 1,
      ...values,
    },
    data,
    rawCards,
  );
}

/** A 3 × 3 image of 100 to 900 in 2 × 2 tiles, which Astropy compressed. */
function buildTiledFile(values = {}) {
  const tiles = ['0064880640906400', '012c980158', '02bc780240', '038400'].map(
    (hex) => Buffer.from(hex, 'hex'),
  );
  const table = Buffer.alloc(tiles.length * 8);
  let heapBytes = 0;
  tiles.forEach((tile, index) => {
    table.writeUInt32BE(tile.length, index * 8);
    table.writeUInt32BE(heapBytes, index * 8 + 4);
    heapBytes += tile.length;
  });
  const keywords = {
    XTENSION: "'BINTABLE'",
    BITPIX: 8,
    NAXIS: 2,
    NAXIS1: 8,
    NAXIS2: tiles.length,
    PCOUNT: heapBytes,
    TTYPE1: "'COMPRESSED_DATA'",
    TFORM1: "'1PB(8)'",
    ZIMAGE: 'T',
    ZCMPTYPE: "'RICE_1'",
    ZBITPIX: 16,
    ZNAXIS: 2,
    ZNAXIS1: 3,
    ZNAXIS2: 3,
    ZTILE1: 2,
    ZTILE2: 2,
    ZNAME1: "'BYTEPIX'",
    ZVAL1: 2,
    ...values,
  };
  return Buffer.concat([
    buildFitsUnit(EMPTY_PRIMARY),
    buildFitsUnit(keywords, Buffer.concat([table, ...tiles])),
  ]);
}

describe('FITS samples', () => {
  it.each([
    ['8-bit', 8, [0, 51, 255], {}],
    ['unsigned 16-bit', 16, [-32768, -19661, 32767], { BZERO: 32768 }],
    [
      '16-bit with BSCALE',
      16,
      [-500, -300, 500],
      { BZERO: 0.5, BSCALE: 0.001 },
    ],
    [
      'unsigned 32-bit',
      32,
      [-(2 ** 31), -1288490189, 2 ** 31 - 1],
      { BZERO: 2 ** 31 },
    ],
    ['32-bit camera counts', 32, [0, 13107, 65535], {}],
    ['64-bit camera counts', 64, [0n, 13107n, 65535n], {}],
    ['floats from 0 to 1', -32, [0, 0.2, 1], {}],
    ['floats from 0 to 65535', -32, [0, 13107, 65535], {}],
    ['doubles', -64, [0, 0.2, 1], {}],
  ])('scales %s to a full scale of 1', async (_, bitpix, samples, values) => {
    expect(
      await readScaledPlanes(buildRow(bitpix, samples, values), 1000),
    ).toEqual([[0, 200, 1000]]);
  });

  it('keeps the scale of calibrated floats that overshoot 1', async () => {
    expect(await readScaledPlanes(buildRow(-32, [-0.1, 1.4]), 10)).toEqual([
      [-1, 14],
    ]);
  });

  it.each([
    ['NaN', buildRow(-32, [100, NaN, 300])],
    ['infinite', buildRow(-32, [100, Infinity, 300])],
    ['BLANK', buildRow(16, [100, -1, 300], { BLANK: -1 })],
  ])('replaces a %s sample with the mean', async (_, file) => {
    expect(await readScaledPlanes(file)).toEqual([[100, 200, 300]]);
  });

  it('reads a file without its final padding', async () => {
    expect(
      await readScaledPlanes(buildRow(16, [1, 2]).subarray(0, 2884)),
    ).toEqual([[1, 2]]);
  });

  it('reads an image extension with the keywords of the primary header', async () => {
    const primary = buildFitsUnit({ ...EMPTY_PRIMARY, EXPTIME: 30 });
    const extension = buildFitsUnit(
      { XTENSION: "'IMAGE'", BITPIX: 8, NAXIS: 2, NAXIS1: 2, NAXIS2: 1 },
      Buffer.from([1, 2]),
    );

    const { header } = await readFrameBytes(
      Buffer.concat([primary, extension]),
    );

    expect(header).toMatchObject({ width: 2, exposureSec: 30 });
  });

  it('assembles Rice tiles, partial ones included', async () => {
    expect(await readScaledPlanes(buildTiledFile())).toEqual([
      [100, 200, 300, 400, 500, 600, 700, 800, 900],
    ]);
  });
});

describe('FITS cards', () => {
  it.each([
    [["OBJECT  = 'C/2025 A6' / the comet's name"], 'C/2025 A6'],
    [["OBJECT  = 'Barnard''s Loop'"], "Barnard's Loop"],
    [["OBJECT  = 'Barnard's Loop'"], "Barnard's Loop"],
    [["OBJECT  = 'Möwennebel'"], 'Möwennebel'],
    [["OBJECT  = 'M 31"], 'M 31'],
    [['object=M 31 / unquoted'], 'M 31'],
    [["OBJECT  = 'M 31'\0\0\0"], 'M 31'],
    [["OBJECT  = 'Andro&'", "CONTINUE  'meda'"], 'Andromeda'],
    [["OBJECT  = '        '"], null],
  ])('reads %j as %j', async (cards, expected) => {
    const { header } = await readFrameBytes(buildRow(8, [0], {}, cards));

    expect(header.targetName).toBe(expected);
  });
});

describe('FITS refusals', () => {
  it.each([
    ['no image', buildFitsUnit(EMPTY_PRIMARY)],
    ['BITPIX = 12', buildRow(16, [0], { BITPIX: 12 })],
    ['no valid image size', buildRow(16, [0], { NAXIS2: -4 })],
    ['5 image planes', buildRow(16, [0], { NAXIS: 3, NAXIS3: 5 })],
    ['GZIP_1 compression', buildTiledFile({ ZCMPTYPE: "'GZIP_1'" })],
    ['floating-point pixels', buildTiledFile({ ZBITPIX: -32 })],
    ['tiles do not match the image size', buildTiledFile({ ZNAXIS2: 9000 })],
    ['a compressed tile ends early', buildTiledFile({ PCOUNT: 10 })],
  ])('names the cause "%s"', async (cause, file) => {
    await expect(readFrameBytes(file)).rejects.toThrow(cause);
  });
});
