import type { FrameHeader, LinearImage } from '../frame.types.ts';
import { type ByteSource, readRange, withByteSource } from './byte-source.ts';
import { openFits } from './fits-reader.ts';
import type { FrameDecoder } from './formats.types.ts';
import { buildFrameHeader } from './frame-keywords.ts';
import { UnreadableFrameError } from './unreadable-frame-error.ts';

const SIGNATURE_BYTES = 8;

/** Returns a plane of exactly `sampleCount` samples, which may hold stale values. */
type PlaneAllocator = (
  sampleCount: number,
  channelIndex: number,
) => Float32Array;

/**
 * Reads the header of a FITS or XISF file, and no pixels.
 * @throws UnreadableFrameError if the file is missing, truncated, unsupported or too large.
 */
export function readFrameHeader(path: string): Promise<FrameHeader> {
  return withByteSource(path, async (source) => {
    const { geometry, keywords } = await openDecoder(source);
    return buildFrameHeader(geometry, keywords);
  });
}

/**
 * Reads a FITS or XISF file. `allocatePlane` runs only once the header is valid.
 * @throws UnreadableFrameError as `readFrameHeader` does, and for damaged pixel data.
 */
export function readFrame(
  path: string,
  allocatePlane: PlaneAllocator = (sampleCount) =>
    new Float32Array(sampleCount),
): Promise<{ header: FrameHeader; image: LinearImage }> {
  return withByteSource(path, async (source) => {
    const { geometry, keywords, decodePlanes } = await openDecoder(source);
    const { width, height, channelCount } = geometry;
    const planes = Array.from({ length: channelCount }, (_, channelIndex) =>
      allocatePlane(width * height, channelIndex),
    );
    await decodePlanes(planes);
    return {
      header: buildFrameHeader(geometry, keywords),
      image: { width, height, planes },
    };
  });
}

/** Chooses the reader by signature, because stored originals have no file extension. */
async function openDecoder(source: ByteSource): Promise<FrameDecoder> {
  if (source.sizeBytes === 0) {
    throw new UnreadableFrameError('The file is empty.');
  }
  const signatureBytes = await readRange(source, {
    position: 0,
    length: Math.min(SIGNATURE_BYTES, source.sizeBytes),
  });
  const signature = signatureBytes.toString('latin1');
  if (signature.startsWith('SIMPLE')) {
    return openFits(source);
  }
  if (signature === 'XISF0100') {
    // Loaded on demand: its XML, schema and codec libraries would slow the start of every thread.
    const { openXisf } = await import('./xisf-reader.ts');
    return openXisf(source);
  }
  throw new UnreadableFrameError('The file is not a FITS or XISF image.');
}
