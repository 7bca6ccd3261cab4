import { createHash } from 'node:crypto';
import { deflateSync } from 'node:zlib';

import { compressSync } from 'lz4-napi';
import { describe, expect, it } from 'vitest';

import {
  buildXisf,
  readFrameBytes,
  readScaledPlanes,
} from '../../../test/frame-bytes.ts';

const SAMPLES = [1, 2, 300, 400, 50000, 65535];
const PIXELS = Buffer.from(Uint16Array.from(SAMPLES).buffer);
const SHUFFLED_PIXELS = Buffer.from([
  ...SAMPLES.map((sample) => sample & 0xff),
  ...SAMPLES.map((sample) => sample >> 8),
]);
const LZ4_BLOCK = compressSync(PIXELS).subarray(4);
/** A Zstandard frame with one raw block of 12 bytes. */
const ZSTD_FRAME = Buffer.concat([
  Buffer.from('28b52ffd200c610000', 'hex'),
  PIXELS,
]);

function buildImage(attributes, data = PIXELS, childElements = '') {
  return buildXisf(
    { geometry: '3:2:1', sampleFormat: 'UInt16', ...attributes },
    data,
    childElements,
  );
}

describe('XISF pixels', () => {
  it.each([
    ['attached', {}, PIXELS],
    ['big-endian', { byteOrder: 'big' }, Buffer.from(PIXELS).swap16()],
    ['zlib', { compression: 'zlib:12' }, deflateSync(PIXELS)],
    ['shuffled', { compression: 'zlib+sh:12:2' }, deflateSync(SHUFFLED_PIXELS)],
    ['lz4', { compression: 'lz4:12' }, LZ4_BLOCK],
    ['lz4hc', { compression: 'lz4hc:12' }, LZ4_BLOCK],
    ['zstd', { compression: 'zstd:12' }, ZSTD_FRAME],
    [
      'checksummed',
      { checksum: `sha-1:${createHash('sha1').update(PIXELS).digest('hex')}` },
      PIXELS,
    ],
    [
      'bounded float',
      { sampleFormat: 'Float32', bounds: '0:65535' },
      Buffer.from(Float32Array.from(SAMPLES).buffer),
    ],
  ])('reads a %s block', async (_, attributes, data) => {
    expect(await readScaledPlanes(buildImage(attributes, data))).toEqual([
      SAMPLES,
    ]);
  });

  it.each(['base64', 'hex'])(
    'reads a block embedded as %s',
    async (encoding) => {
      const file = buildImage(
        { location: 'embedded' },
        Buffer.alloc(0),
        `<Data encoding="${encoding}">${PIXELS.toString(encoding)}</Data>`,
      );

      expect(await readScaledPlanes(file)).toEqual([SAMPLES]);
    },
  );

  it('joins compressed subblocks', async () => {
    const [first, second] = [
      deflateSync(PIXELS.subarray(0, 8)),
      deflateSync(PIXELS.subarray(8)),
    ];
    const file = buildImage(
      {
        compression: 'zlib:12',
        subblocks: `${first.length},8:${second.length},4`,
      },
      Buffer.concat([first, second]),
    );

    expect(await readScaledPlanes(file)).toEqual([SAMPLES]);
  });

  it.each([
    ['Planar', [1, 2]],
    ['Normal', [1, 400]],
  ])(
    'separates the channels of %s storage',
    async (pixelStorage, expectedRed) => {
      const [red] = await readScaledPlanes(
        buildImage({ geometry: '2:1:3', pixelStorage }),
      );

      expect(red).toEqual(expectedRed);
    },
  );
});

describe('XISF metadata', () => {
  it('reads properties, the image type and the color filter array', async () => {
    const elements = `<Property id="Instrument:ExposureTime" type="Float32" value="120"/>
      <Property id="Observation:Object:Name" type="String">Heart &amp; Soul</Property>
      <ColorFilterArray pattern="GBRG" width="2" height="2"/>`;

    const { header } = await readFrameBytes(
      buildImage({ imageType: 'MasterDark' }, PIXELS, elements),
    );

    expect(header).toMatchObject({
      exposureSec: 120,
      targetName: 'Heart & Soul',
      bayerPattern: 'GBRG',
      frameType: 'dark',
      isMaster: true,
    });
  });

  it('decodes numeric character references', async () => {
    const element = '<FITSKeyword name="OBJECT" value="&#39;M&#xF6;we&#39;"/>';

    const { header } = await readFrameBytes(buildImage({}, PIXELS, element));

    expect(header.targetName).toBe('Möwe');
  });

  it('prefers a FITS keyword to a property', async () => {
    const elements = `<FITSKeyword name="FILTER" value="'Ha  '"/><Property id="Instrument:Filter:Name">Slot 5</Property>`;

    const { header } = await readFrameBytes(buildImage({}, PIXELS, elements));

    expect(header.filter).toBe('Ha');
  });
});

describe('XISF refusals', () => {
  it.each([
    ['checksum', buildImage({ checksum: `sha256:${'0'.repeat(64)}` })],
    ['brotli compression', buildImage({ compression: 'brotli:12' })],
    ['Complex32', buildImage({ sampleFormat: 'Complex32' })],
    ['another file', buildImage({ location: 'path(pixels.xisb)' })],
    [
      'other than Bayer',
      buildImage({}, PIXELS, '<ColorFilterArray pattern="CYGM"/>'),
    ],
    [
      'does not match the image size',
      buildImage({ compression: 'lz4:4000000000' }, LZ4_BLOCK),
    ],
    [
      'cannot be decompressed',
      buildImage({ compression: 'zlib:12' }, deflateSync(Buffer.alloc(1e6))),
    ],
    ['120 megapixels', buildImage({ geometry: '20000:20000:1' })],
  ])('names the cause "%s"', async (cause, file) => {
    await expect(readFrameBytes(file)).rejects.toThrow(cause);
  });
});
