import { isBayerPattern } from './bayer-pattern.ts';
import type { ByteSource } from './byte-source.ts';
import type { FrameDecoder, Geometry } from './formats.types.ts';
import {
  getPixelBytes,
  parseGeometry,
  validateBlockSize,
} from './frame-geometry.ts';
import {
  SAMPLE_FORMATS,
  type SampleFormat,
  viewSamples,
} from './sample-formats.ts';
import {
  normalizePlanes,
  type SampleScaling,
  scaleSamples,
} from './sample-scaling.ts';
import { createUnsupportedError } from './unreadable-frame-error.ts';
import { openXisfBlock } from './xisf-block.ts';
import {
  collectXisfKeywords,
  readXisfHeader,
  type XisfImage,
} from './xisf-header.ts';

const FORMATS_BY_NAME = new Map<string, SampleFormat>([
  ['UInt8', SAMPLE_FORMATS.uint8],
  ['UInt16', SAMPLE_FORMATS.uint16],
  ['UInt32', SAMPLE_FORMATS.uint32],
  ['Float32', SAMPLE_FORMATS.float32],
  ['Float64', SAMPLE_FORMATS.float64],
]);

/** Opens the first image of a monolithic XISF 1.0 file. */
export async function openXisf(source: ByteSource): Promise<FrameDecoder> {
  const image = await readXisfHeader(source);
  validateColorModel(image);
  const geometry = parseXisfGeometry(image.geometry);
  const format = FORMATS_BY_NAME.get(image.sampleFormat);
  if (format === undefined) {
    throw createUnsupportedError(`the pixel format ${image.sampleFormat}`);
  }
  const block = openXisfBlock(source, image, getPixelBytes(geometry, format));
  validateBlockSize(block.storedBytes, geometry, format);
  const byteOrder =
    (image.Data?.byteOrder ?? image.byteOrder) === 'big' ? 'BE' : 'LE';
  return {
    geometry,
    keywords: collectXisfKeywords(image),
    decodePlanes: async (planes) => {
      const bytes = await block.readBytes();
      const isInterleaved = image.pixelStorage === 'Normal';
      const planarBytes = isInterleaved
        ? separateChannels(bytes, planes.length, format.sampleBytes)
        : bytes;
      const scaling = getScaling(image, format);
      const planeBytes = planarBytes.length / planes.length;
      planes.forEach((plane, channelIndex) => {
        const channelBytes = planarBytes.subarray(
          channelIndex * planeBytes,
          (channelIndex + 1) * planeBytes,
        );
        scaleSamples(
          viewSamples(channelBytes, format, byteOrder),
          plane,
          scaling,
        );
      });
      normalizePlanes(planes, scaling);
    },
  };
}

function validateColorModel({
  colorSpace,
  ColorFilterArray: filterArray,
}: XisfImage): void {
  if (colorSpace === 'CIELab') {
    throw createUnsupportedError('the CIELab colour space');
  }
  if (filterArray !== undefined && !isBayerPattern(filterArray.pattern)) {
    throw createUnsupportedError('a colour filter array other than Bayer');
  }
}

/** Parses `width:height:channelCount`. */
function parseXisfGeometry(text: string): Geometry {
  const [width = NaN, height = NaN, channelCount = NaN, ...extraAxes] = text
    .split(':')
    .map(Number);
  if (extraAxes.length > 0) {
    throw createUnsupportedError('an image of more than two dimensions');
  }
  return parseGeometry(width, height, channelCount);
}

/** `bounds` gives the black and white points as `lower:upper`. */
function getScaling(
  { bounds = '', sampleFormat }: XisfImage,
  format: SampleFormat,
): SampleScaling {
  const [lower = NaN, upper = NaN] = bounds.split(':').map(Number);
  const hasBounds = upper > lower;
  return {
    zero: hasBounds ? -lower : 0,
    scale: 1,
    fullScale: hasBounds ? upper - lower : format.fullScale,
    blank: null,
    isFloatingPoint: sampleFormat.startsWith('Float'),
  };
}

function separateChannels(
  interleaved: Buffer,
  channelCount: number,
  sampleBytes: number,
): Buffer {
  const planar = Buffer.alloc(interleaved.length);
  const planeBytes = interleaved.length / channelCount;
  let inputOffset = 0;
  for (
    let sampleOffset = 0;
    sampleOffset < planeBytes;
    sampleOffset += sampleBytes
  ) {
    for (let channelIndex = 0; channelIndex < channelCount; channelIndex++) {
      for (let byteIndex = 0; byteIndex < sampleBytes; byteIndex++) {
        planar[channelIndex * planeBytes + sampleOffset + byteIndex] =
          interleaved[inputOffset++]!;
      }
    }
  }
  return planar;
}
