import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

const READ_BUFFER_BYTES = 1024 ** 2;
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

/** The checksum that identifies a frame in reports and uploads. */
export async function computeFileSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(
    createReadStream(filePath, { highWaterMark: READ_BUFFER_BYTES }),
    hash,
  );
  return hash.digest('hex');
}

/** A reported preview must be a JPEG. */
export function isJpeg(content: Buffer): boolean {
  return content.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}
