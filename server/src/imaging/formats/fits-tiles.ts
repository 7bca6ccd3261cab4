import { type ByteSource, readRange, validateRange } from './byte-source.ts';
import type { FitsHeader } from './fits-header.ts';
import {
  getAxisLengths,
  getDataBytes,
  parseFitsLayout,
} from './fits-layout.ts';
import type { FrameDecoder, Geometry, Keywords } from './formats.types.ts';
import { validateBlockSize } from './frame-geometry.ts';
import { getNumber, getText } from './keyword-values.ts';
import { decodeRice, type RiceParameters } from './rice.ts';
import {
  normalizePlanes,
  type SampleScaling,
  scaleSamples,
} from './sample-scaling.ts';
import {
  createDamagedError,
  createUnsupportedError,
} from './unreadable-frame-error.ts';

const DEFAULT_RICE_PARAMETERS: RiceParameters = {
  blockLength: 32,
  sampleBytes: 4,
};
const RICE_PARAMETER_NUMBERS = [1, 2];
/** A table row starts with the tile's byte count and heap offset, 32 bits each. */
const DESCRIPTOR_BYTES = 8;

/** A binary table with one row per tile, followed by a heap with the compressed bytes. */
interface TileTable {
  geometry: Geometry;
  tileWidth: number;
  tileHeight: number;
  rowBytes: number;
  heapOffset: number;
  riceParameters: RiceParameters;
}

/** Opens a tile-compressed image, as written by fpack and by N.I.N.A. */
export function openTiledImage(
  source: ByteSource,
  { keywords, dataPosition }: FitsHeader,
): FrameDecoder {
  const { geometry, format, scaling } = parseFitsLayout(keywords, 'Z');
  validateCompression(keywords, scaling);
  const dataRange = { position: dataPosition, length: getDataBytes(keywords) };
  validateRange(source, dataRange);
  validateBlockSize(dataRange.length, geometry, format);
  const table = parseTileTable(keywords, geometry);
  return {
    geometry,
    keywords,
    decodePlanes: async (planes) => {
      decodeTiles(await readRange(source, dataRange), table, scaling, planes);
      normalizePlanes(planes, scaling);
    },
  };
}

function validateCompression(keywords: Keywords, scaling: SampleScaling): void {
  const algorithm = getText(keywords, 'ZCMPTYPE') ?? 'unnamed';
  if (!algorithm.startsWith('RICE')) {
    throw createUnsupportedError(`${algorithm} compression instead of Rice`);
  }
  if (scaling.isFloatingPoint) {
    throw createUnsupportedError('lossy compression of floating-point pixels');
  }
  if (
    keywords.get('TTYPE1') !== 'COMPRESSED_DATA' ||
    !/^1?PB/.test(keywords.get('TFORM1') ?? '')
  ) {
    throw createUnsupportedError('an unusual table of compressed tiles');
  }
}

function parseTileTable(keywords: Keywords, geometry: Geometry): TileTable {
  const { width, height, channelCount } = geometry;
  if ((getNumber(keywords, 'ZTILE3') ?? 1) !== 1) {
    throw createUnsupportedError('compressed tiles that span colour planes');
  }
  const tileWidth = Math.min(getNumber(keywords, 'ZTILE1') ?? width, width);
  const tileHeight = Math.min(getNumber(keywords, 'ZTILE2') ?? 1, height);
  const [rowBytes = 0, rowCount = 0] = getAxisLengths(keywords);
  const isConsistent =
    [tileWidth, tileHeight, rowBytes].every(
      (value) => Number.isInteger(value) && value > 0,
    ) &&
    rowBytes >= DESCRIPTOR_BYTES &&
    rowBytes * rowCount <= getDataBytes(keywords) &&
    rowCount ===
      Math.ceil(width / tileWidth) *
        Math.ceil(height / tileHeight) *
        channelCount;
  if (!isConsistent) {
    throw createDamagedError(
      'its compressed tiles do not match the image size',
    );
  }
  const riceParameters = {
    blockLength:
      getCodecParameter(keywords, 'BLOCKSIZE') ??
      DEFAULT_RICE_PARAMETERS.blockLength,
    sampleBytes:
      getCodecParameter(keywords, 'BYTEPIX') ??
      DEFAULT_RICE_PARAMETERS.sampleBytes,
  };
  const heapOffset = getNumber(keywords, 'THEAP') ?? rowBytes * rowCount;
  return {
    geometry,
    tileWidth,
    tileHeight,
    rowBytes,
    heapOffset,
    riceParameters,
  };
}

function getCodecParameter(keywords: Keywords, name: string): number | null {
  const parameterNumber = RICE_PARAMETER_NUMBERS.find(
    (candidate) => keywords.get(`ZNAME${candidate}`) === name,
  );
  return parameterNumber === undefined
    ? null
    : getNumber(keywords, `ZVAL${parameterNumber}`);
}

function decodeTiles(
  data: Buffer,
  table: TileTable,
  scaling: SampleScaling,
  planes: Float32Array[],
): void {
  const { width, height } = table.geometry;
  const tileBuffer = new Int32Array(table.tileWidth * table.tileHeight);
  let tileIndex = 0;
  for (const plane of planes) {
    for (let top = 0; top < height; top += table.tileHeight) {
      for (let left = 0; left < width; left += table.tileWidth) {
        const columnCount = Math.min(table.tileWidth, width - left);
        const rowCount = Math.min(table.tileHeight, height - top);
        const samples = tileBuffer.subarray(0, columnCount * rowCount);
        decodeRice(
          getTileBytes(data, table, tileIndex++),
          samples,
          table.riceParameters,
        );
        for (let row = 0; row < rowCount; row++) {
          const start = (top + row) * width + left;
          scaleSamples(
            samples.subarray(row * columnCount),
            plane.subarray(start, start + columnCount),
            scaling,
          );
        }
      }
    }
  }
}

function getTileBytes(
  data: Buffer,
  table: TileTable,
  tileIndex: number,
): Buffer {
  const descriptorOffset = tileIndex * table.rowBytes;
  const byteCount = data.readUInt32BE(descriptorOffset);
  const start =
    table.heapOffset +
    data.readUInt32BE(descriptorOffset + DESCRIPTOR_BYTES / 2);
  return data.subarray(start, start + byteCount);
}
