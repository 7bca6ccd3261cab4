import { existsSync } from 'node:fs';

import pLimit from 'p-limit';
import sharp from 'sharp';

import type { ServerContext } from '../context.ts';
import { ApiError, requireRecord } from '../http/api-error.ts';
import { isJpeg } from '../rig-protocol/file-content.ts';
import { replaceFile } from '../storage/file-system.ts';
import { type FrameKey, getFramePath } from '../storage/storage-paths.ts';
import { findFrameRow, type FrameRow } from './frame-rows.repository.ts';
import type { FrameImageSize } from './frames.schemas.ts';

const THUMBNAIL_SIZE_PX = 400;
const PREVIEW_SIZE_PX = 1600;
const MAX_PREVIEW_PIXEL_COUNT = 30_000_000;

/** Requests for a frame that is being rendered wait, and then find its file. */
const queueFullRender = pLimit(1);

function saveThumbnail(
  { settings }: ServerContext,
  frame: FrameKey,
  preview: Buffer | string,
): Promise<void> {
  return replaceFile(getFramePath(settings, frame, 'thumbnail'), (outputPath) =>
    sharp(preview, { limitInputPixels: MAX_PREVIEW_PIXEL_COUNT })
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .toFile(outputPath),
  );
}

/** The rig's small preview becomes the thumbnail. Returns false when it cannot be used. */
export async function saveReportedPreview(
  context: ServerContext,
  frame: FrameKey,
  jpegBase64: string,
): Promise<boolean> {
  const preview = Buffer.from(jpegBase64, 'base64');
  if (!isJpeg(preview)) return false;
  try {
    await saveThumbnail(context, frame, preview);
    return true;
  } catch (error) {
    context.logger.warn(
      { err: error, sha256: frame.sha256 },
      'Discarded a reported preview',
    );
    return false;
  }
}

function renderOriginal(
  { settings, imaging }: ServerContext,
  frame: FrameKey,
  size: 'preview' | 'full',
): Promise<void> {
  const framePath = getFramePath(settings, frame, 'original');
  const maxSizePx = size === 'preview' ? PREVIEW_SIZE_PX : undefined;
  return replaceFile(getFramePath(settings, frame, size), (outputPath) =>
    imaging.renderPreview({ framePath, outputPath, maxSizePx }),
  );
}

/** Returns false on failure: a frame without a preview can still be stacked. */
export async function renderPreviewFromOriginal(
  context: ServerContext,
  frame: FrameRow,
): Promise<boolean> {
  try {
    await renderOriginal(context, frame, 'preview');
    if (!frame.hasThumbnail)
      await saveThumbnail(
        context,
        frame,
        getFramePath(context.settings, frame, 'preview'),
      );
    return true;
  } catch (error) {
    context.logger.warn(
      { err: error, sha256: frame.sha256 },
      'Rendering a preview failed',
    );
    return false;
  }
}

/** Returns the path of a frame's JPEG. The full-resolution one is rendered on its first request. */
export async function prepareFrameImage(
  context: ServerContext,
  accountId: string,
  frameId: string,
  size: FrameImageSize,
): Promise<string> {
  const frame = requireRecord(
    await findFrameRow(context.database, accountId, frameId),
    'frame',
  );
  const imagePath = getFramePath(context.settings, frame, size);
  if (size !== 'full' || existsSync(imagePath)) return imagePath;

  if (frame.uploadState !== 'stored' || !frame.header)
    throw new ApiError(
      'not_found',
      "This frame's original is not on the server.",
    );
  await queueFullRender(async () => {
    if (!existsSync(imagePath)) await renderOriginal(context, frame, 'full');
  });
  return imagePath;
}
