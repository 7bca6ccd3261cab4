import { dirname } from 'node:path';
import { deflateSync } from 'node:zlib';

import fc from 'fast-check';
import { compressSync } from 'lz4-napi';
import { describe, expect, it, vi } from 'vitest';

import {
  buildFitsUnit,
  buildXisf,
  readFrameBytes,
  readScaledPlanes,
  writeFrameBytes,
} from '../../../test/frame-bytes.ts';
import { encodeFits } from './encode-fits.ts';
import { readFrame, readFrameHeader } from './read-frame.ts';
import { UnreadableFrameError } from './unreadable-frame-error.ts';

const PROPERTY_OPTIONS = { seed: 20261010, numRuns: 60 };

const images = fc
  .tuple(
    fc.integer({ min: 1, max: 9 }),
    fc.integer({ min: 1, max: 9 }),
    fc.constantFrom(1, 3),
  )
  .chain(([width, height, channelCount]) => {
    const plane = fc.uint16Array({
      minLength: width * height,
      maxLength: width * height,
    });
    return fc
      .array(plane, { minLength: channelCount, maxLength: channelCount })
      .map((planes) => ({ width, height, planes }));
  });

function encodeUnpaddedFits(image) {
  return encodeFits(image).subarray(
    0,
    2880 + image.planes.length * image.planes[0].byteLength,
  );
}

function encodeXisf(
  { width, height, planes },
  codec,
  compressBytes = (bytes) => bytes,
) {
  const pixels = Buffer.concat(
    planes.map((plane) => Buffer.from(plane.buffer)),
  );
  const compression = codec && { compression: `${codec}:${pixels.length}` };
  return buildXisf(
    {
      geometry: `${width}:${height}:${planes.length}`,
      sampleFormat: 'UInt16',
      ...compression,
    },
    compressBytes(pixels),
  );
}

function buildHeaderOnlyFits(width, height) {
  return buildFitsUnit({
    SIMPLE: 'T',
    BITPIX: 16,
    NAXIS: 2,
    NAXIS1: width,
    NAXIS2: height,
  });
}

describe.each([
  ['16-bit FITS', encodeUnpaddedFits],
  [
    'float FITS',
    (image) =>
      encodeUnpaddedFits({
        ...image,
        planes: image.planes.map((plane) =>
          Float32Array.from(plane, (value) => value / 0xffff),
        ),
      }),
  ],
  ['plain XISF', (image) => encodeXisf(image)],
  ['zlib XISF', (image) => encodeXisf(image, 'zlib', deflateSync)],
  [
    'lz4 XISF',
    (image) =>
      encodeXisf(image, 'lz4', (bytes) => compressSync(bytes).subarray(4)),
  ],
])('readFrame on any %s file', (_, encodeImage) => {
  it('returns the encoded pixels', async () => {
    const property = fc.asyncProperty(images, async (image) => {
      expect(await readScaledPlanes(encodeImage(image))).toEqual(
        image.planes.map((plane) => [...plane]),
      );
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('reports truncation from the header alone', async () => {
    const property = fc.asyncProperty(
      images,
      fc.nat(),
      async (image, cutPosition) => {
        const file = encodeImage(image);
        const path = await writeFrameBytes(
          file.subarray(0, Math.max(8, cutPosition % file.length)),
        );

        await expect(readFrameHeader(path)).rejects.toThrow('truncated');
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('returns finite pixels or a refusal when bytes are corrupted', async () => {
    const byteValues = fc.oneof(
      fc.nat(255),
      fc.constantFrom(...Buffer.from('019-.:E"\'<')),
    );
    const corruptions = fc.array(fc.tuple(fc.noBias(fc.nat()), byteValues), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.asyncProperty(
      images,
      corruptions,
      async (image, changes) => {
        const file = encodeImage(image);
        const contentOffsets = [...file.keys()].filter(
          (offset) => file[offset] !== 0 && file[offset] !== 0x20,
        );
        for (const [position, value] of changes) {
          file[contentOffsets[position % contentOffsets.length]] = value;
        }

        await readScaledPlanes(file).then(
          (planes) => expect(planes.flat().every(Number.isFinite)).toBe(true),
          (error) => expect(error).toBeInstanceOf(UnreadableFrameError),
        );
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('readFrame', () => {
  it.each([
    ['TOP-DOWN', [65535, 0, 0, 0]],
    ['BOTTOM-UP', [0, 0, 65535, 0]],
  ])('keeps a red source red in a %s RGGB file', async (rowOrder, samples) => {
    const file = encodeFits({
      width: 2,
      height: 2,
      planes: [Uint16Array.from(samples)],
      keywords: { BAYERPAT: 'RGGB', ROWORDER: rowOrder },
    });

    const { header, image } = await readFrameBytes(file);

    expect(header.bayerPattern[image.planes[0].indexOf(1)]).toBe('R');
  });

  it('decodes a frame of several chunks into the planes of the caller', async () => {
    const [width, height] = [1100, 1000];
    const path = await writeFrameBytes(
      encodeFits({
        width,
        height,
        planes: [new Uint16Array(width * height).fill(65535, -1)],
      }),
    );
    const plane = new Float32Array(
      new SharedArrayBuffer(width * height * 4),
    ).fill(1);

    await readFrame(path, () => plane);

    expect(plane.indexOf(1)).toBe(plane.length - 1);
  });

  it.each([
    ['is empty', Buffer.alloc(0)],
    ['not a FITS or XISF image', Buffer.from('\x89PNG')],
    ['needs at least 200,002,880', buildHeaderOnlyFits(10_000, 10_000)],
    ['limit is 120 megapixels', buildHeaderOnlyFits(20_000, 20_000)],
  ])('refuses with "%s" before it allocates a plane', async (cause, file) => {
    const path = await writeFrameBytes(file);
    const allocatePlane = vi.fn();

    await expect(readFrame(path, allocatePlane)).rejects.toThrow(cause);

    expect(allocatePlane).not.toHaveBeenCalled();
  });

  it('refuses a directory', async () => {
    const directory = dirname(await writeFrameBytes(Buffer.alloc(0)));

    await expect(readFrame(directory)).rejects.toThrow(UnreadableFrameError);
  });

  it('reports a missing file without its path', async () => {
    const path = await writeFrameBytes(Buffer.alloc(0));

    await expect(readFrame(`${path}-absent`)).rejects.toThrow(
      /^The file is missing\.$/,
    );
  });
});
