import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createLimiter from 'p-limit';
import sharp from 'sharp';

import { readFrameHeader } from '../../../src/imaging/formats/read-frame.ts';
import { renderFramePreview } from '../../../src/imaging/frame-preview.ts';

const MIN_SCALE = 0.1;
const MIN_THUMBNAIL_WIDTH_PX = 256;
const THUMBNAIL_QUALITY = 90;

/** `renderFramePreview` reuses one pixel buffer, so its calls must not overlap. */
const queueStretch = createLimiter(1);

async function stretchFrame(
  framePath: string,
  maxSizePx: number,
): Promise<Buffer> {
  const directory = await mkdtemp(path.join(tmpdir(), 'nina-preview-'));
  const outputPath = path.join(directory, 'preview.jpg');
  try {
    await queueStretch(() =>
      renderFramePreview({ framePath, outputPath, maxSizePx }),
    );
    return await readFile(outputPath);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns a stretched JPEG, or a PNG when `jpegQuality` is null. The scale is clamped to 0.1-1. */
export async function renderScaledImage(
  framePath: string,
  getScale: (frameWidthPx: number) => number,
  jpegQuality: number | null,
): Promise<Buffer> {
  const { width, height } = await readFrameHeader(framePath);
  const scale = Math.min(Math.max(getScale(width), MIN_SCALE), 1);
  const stretched = await stretchFrame(
    framePath,
    Math.round(Math.max(width, height) * scale),
  );
  const image = sharp(stretched).resize({ width: Math.round(width * scale) });
  return (
    jpegQuality === null ? image.png() : image.jpeg({ quality: jpegQuality })
  ).toBuffer();
}

export function renderThumbnail(framePath: string): Promise<Buffer> {
  return renderScaledImage(
    framePath,
    (frameWidthPx) => MIN_THUMBNAIL_WIDTH_PX / frameWidthPx,
    THUMBNAIL_QUALITY,
  );
}
