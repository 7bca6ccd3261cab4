import type { Geometry } from './formats.types.ts';
import type { SampleFormat } from './sample-formats.ts';
import {
  createDamagedError,
  createUnsupportedError,
  UnreadableFrameError,
} from './unreadable-frame-error.ts';

const MAX_MEGAPIXELS = 120;
/** Keeps every result within the dimensions that JPEG can store. */
const MAX_EDGE_PX = 65_000;
/** The largest length of one file read. */
const MAX_BLOCK_BYTES = 2 ** 31 - 1;
/** Bounds the growth of incompressible pixels, tile tables included. */
const MAX_EXPANSION_RATIO = 2;
const MAX_OVERHEAD_BYTES = 2 ** 20;

/** Validates declared dimensions. Readers call it before they allocate anything of that size. */
export function parseGeometry(
  width: number,
  height: number,
  channelCount: number,
): Geometry {
  if (
    ![width, height, channelCount].every(
      (value) => Number.isInteger(value) && value > 0,
    )
  ) {
    throw createDamagedError('its header gives no valid image size');
  }
  if (
    width * height > MAX_MEGAPIXELS * 1e6 ||
    Math.max(width, height) > MAX_EDGE_PX
  ) {
    throw new UnreadableFrameError(
      `The image is too large: ${width} × ${height} pixels. The limit is ${MAX_MEGAPIXELS} megapixels and ${MAX_EDGE_PX} pixels a side.`,
    );
  }
  if (channelCount !== 1 && channelCount !== 3) {
    throw createUnsupportedError(
      `${channelCount} image planes instead of 1 or 3`,
    );
  }
  return { width, height, channelCount };
}

export function getPixelBytes(
  { width, height, channelCount }: Geometry,
  format: SampleFormat,
): number {
  return width * height * channelCount * format.sampleBytes;
}

/** Validates the declared size of a possibly compressed block that is decoded in one piece. */
export function validateBlockSize(
  storedBytes: number,
  geometry: Geometry,
  format: SampleFormat,
): void {
  const pixelBytes = getPixelBytes(geometry, format);
  if (storedBytes > pixelBytes * MAX_EXPANSION_RATIO + MAX_OVERHEAD_BYTES) {
    throw createDamagedError('its pixel data does not match the image size');
  }
  if (Math.max(storedBytes, pixelBytes) > MAX_BLOCK_BYTES) {
    throw new UnreadableFrameError(
      'The image is too large: XISF and compressed FITS files are limited to 2 GB of pixels.',
    );
  }
}
