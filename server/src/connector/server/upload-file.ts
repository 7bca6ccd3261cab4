import { createReadStream } from 'node:fs';
import { access, stat } from 'node:fs/promises';
import { parse as parsePath } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { z } from 'zod';

import { computeFileSha256 } from '../../rig-protocol/file-content.ts';
import { MAX_UPLOAD_CHUNK_BYTES } from '../../rig-protocol/reports.schemas.ts';
import { ignoreMissingFile } from '../support/errors.ts';
import { hasStatus, type ServerClient } from './server-client.ts';

const INITIAL_CHUNK_BYTES = 1024 ** 2;
const MIN_CHUNK_BYTES = 64 * 1024;

/** Chunks follow the speed of the link, so that a dropped connection costs little. */
const TARGET_CHUNK_DURATION_MS = 5000;

export const originalSchema = z.object({
  path: z.string(),
  sha256: z.string(),
  sizeBytes: z.number(),
});

export type Original = z.infer<typeof originalSchema>;

/** The original can never be uploaded; the message tells the user why. */
export class UnavailableOriginalError extends Error {}

const CHANGED_MESSAGE =
  "The file was changed on the rig's PC before it was uploaded.";

async function readChunk(
  { path, sizeBytes }: Original,
  offset: number,
  maxBytes: number,
): Promise<Buffer> {
  const stats = await ignoreMissingFile(stat(path));
  if (!stats) {
    // Throws for an unplugged drive or an unreachable share, so that the upload is tried again.
    await access(parsePath(path).root);
    throw new UnavailableOriginalError(
      "The file was moved or deleted on the rig's PC before it was uploaded.",
    );
  }
  if (stats.size !== sizeBytes)
    throw new UnavailableOriginalError(CHANGED_MESSAGE);
  return buffer(
    createReadStream(path, { start: offset, end: offset + maxBytes - 1 }),
  );
}

function getNextChunkSize(sentBytes: number, durationMs: number): number {
  const idealBytes = Math.round(
    (sentBytes * TARGET_CHUNK_DURATION_MS) / durationMs,
  );
  return Math.min(
    MAX_UPLOAD_CHUNK_BYTES,
    Math.max(MIN_CHUNK_BYTES, idealBytes),
  );
}

/** Uploads a reported original from the offset that the server has stored. */
export async function uploadFile(
  server: ServerClient,
  original: Original,
): Promise<void> {
  let status = await server.getUpload(original.sha256);
  let chunkBytes = INITIAL_CHUNK_BYTES;
  try {
    while (!status.isComplete) {
      const offset = status.receivedBytes;
      const chunk = await readChunk(original, offset, chunkBytes);
      const startMs = performance.now();
      status = await server.appendUpload(original.sha256, offset, chunk);
      chunkBytes = getNextChunkSize(chunk.length, performance.now() - startMs);
    }
  } catch (error) {
    const isChanged =
      hasStatus(error, 422) &&
      (await computeFileSha256(original.path)) !== original.sha256;
    throw isChanged ? new UnavailableOriginalError(CHANGED_MESSAGE) : error;
  }
}
