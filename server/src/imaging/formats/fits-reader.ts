import { type ByteSource, fillBuffer, validateRange } from './byte-source.ts';
import {
  type FitsHeader,
  padToFitsBlock,
  readFitsHeader,
} from './fits-header.ts';
import {
  type FitsLayout,
  getAxisLengths,
  getDataBytes,
  parseFitsLayout,
} from './fits-layout.ts';
import { openTiledImage } from './fits-tiles.ts';
import type { FrameDecoder, Keywords } from './formats.types.ts';
import { getPixelBytes } from './frame-geometry.ts';
import { viewSamples } from './sample-formats.ts';
import { normalizePlanes, scaleSamples } from './sample-scaling.ts';
import { UnreadableFrameError } from './unreadable-frame-error.ts';

const MAX_UNIT_COUNT = 16;
/** Pixels pass through one buffer of this many samples, whatever the image size. */
const CHUNK_SAMPLE_COUNT = 2 ** 20;

/** Opens the first header-data unit that holds an image. */
export async function openFits(source: ByteSource): Promise<FrameDecoder> {
  let position = 0;
  let primaryKeywords: Keywords | undefined;
  for (
    let unitIndex = 0;
    unitIndex < MAX_UNIT_COUNT && position < source.sizeBytes;
    unitIndex++
  ) {
    const header = await readFitsHeader(source, position);
    primaryKeywords ??= header.keywords;
    const decoder = openUnit(source, header);
    if (decoder !== null) {
      return {
        ...decoder,
        keywords: new Map([...primaryKeywords, ...decoder.keywords]),
      };
    }
    const dataBytes = getDataBytes(header.keywords);
    validateRange(source, { position: header.dataPosition, length: dataBytes });
    position = header.dataPosition + padToFitsBlock(dataBytes);
  }
  throw new UnreadableFrameError('The FITS file contains no image.');
}

function openUnit(source: ByteSource, header: FitsHeader): FrameDecoder | null {
  const { keywords } = header;
  if (keywords.get('ZIMAGE') === 'T') {
    return openTiledImage(source, header);
  }
  const isImage = (keywords.get('XTENSION') ?? 'IMAGE') === 'IMAGE';
  return isImage && getAxisLengths(keywords).length >= 2
    ? openPlainImage(source, header)
    : null;
}

function openPlainImage(
  source: ByteSource,
  { keywords, dataPosition }: FitsHeader,
): FrameDecoder {
  const layout = parseFitsLayout(keywords);
  // The padding after the last sample is not required: some programs omit it.
  validateRange(source, {
    position: dataPosition,
    length: getPixelBytes(layout.geometry, layout.format),
  });
  return {
    geometry: layout.geometry,
    keywords,
    decodePlanes: (planes) => readPlanes(source, dataPosition, layout, planes),
  };
}

async function readPlanes(
  source: ByteSource,
  dataPosition: number,
  { format, scaling }: FitsLayout,
  planes: Float32Array[],
): Promise<void> {
  const chunk = Buffer.allocUnsafeSlow(CHUNK_SAMPLE_COUNT * format.sampleBytes);
  let position = dataPosition;
  for (const plane of planes) {
    for (let start = 0; start < plane.length; start += CHUNK_SAMPLE_COUNT) {
      const target = plane.subarray(start, start + CHUNK_SAMPLE_COUNT);
      const bytes = chunk.subarray(0, target.length * format.sampleBytes);
      await fillBuffer(source, bytes, position);
      scaleSamples(viewSamples(bytes, format, 'BE'), target, scaling);
      position += bytes.length;
    }
  }
  normalizePlanes(planes, scaling);
}
