import { writeFile } from 'node:fs/promises';

import sharp, { type Sharp } from 'sharp';

import { getColorPixels, getPlane } from './composite.ts';
import type { Composite } from './develop.types.ts';

const UINT16_MAX = 0xffff;

/** Interleaved 16-bit display values, top row first. */
interface Raster {
  width: number;
  height: number;
  channels: 1 | 3;
  samples: Uint16Array;
}

export interface JpegOptions {
  quality: number;
  /** Longest edge; a smaller image is not enlarged. */
  maxSizePx?: number;
}

/** Quantizes a stretched composite and turns it upright. */
export function createRaster(
  composite: Composite,
  isBottomUp: boolean,
): Raster {
  const { width, height } = composite;
  const planes = composite.bands.has('R')
    ? getColorPixels(composite)
    : ([getPlane(composite, 'L').pixels] as const);
  const channels = planes.length;
  const samples = new Uint16Array(width * height * channels);
  for (let y = 0; y < height; y++) {
    const sourceStart = (isBottomUp ? height - 1 - y : y) * width;
    planes.forEach((pixels, channel) => {
      quantizeRow(
        pixels.subarray(sourceStart, sourceStart + width),
        samples.subarray(y * width * channels + channel),
        channels,
      );
    });
  }
  return { width, height, channels, samples };
}

export async function writeJpeg(
  raster: Raster,
  path: string,
  { quality, maxSizePx }: JpegOptions,
): Promise<void> {
  const bytes = await openRaster(raster)
    .resize({
      width: maxSizePx,
      height: maxSizePx,
      fit: 'inside',
      withoutEnlargement: true,
      kernel: 'mitchell',
    })
    .toColourspace(raster.channels === 1 ? 'b-w' : 'srgb')
    // Stars are a few pixels wide, so subsampled chroma would drain their color.
    .jpeg({ quality, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  // Unlike sharp's toFile, writeFile reports a full disk with the code ENOSPC.
  await writeFile(path, bytes);
}

/** Writes without compression, which gains little on noisy 16-bit samples. */
export async function writeTiff(raster: Raster, path: string): Promise<void> {
  const bytes = await openRaster(raster)
    .toColourspace(raster.channels === 1 ? 'grey16' : 'rgb16')
    .tiff({ compression: 'none' })
    .toBuffer();
  await writeFile(path, bytes);
}

function openRaster({ samples, ...raw }: Raster): Sharp {
  return sharp(samples, { raw });
}

function quantizeRow(
  row: Float32Array,
  target: Uint16Array,
  stride: number,
): void {
  for (let x = 0; x < row.length; x++) {
    let value = row[x]!;
    if (value < 0) value = 0;
    if (value > 1) value = 1;
    target[x * stride] = value * UINT16_MAX + 0.5;
  }
}
