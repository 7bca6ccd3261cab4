import { demosaicRegion } from '../demosaic.ts';
import { readFloats, writeFloats } from '../float-file.ts';
import type { Region } from '../frame.types.ts';
import { copyRegion, type Patch, type SourceFrame } from '../patch.ts';
import { applyTransform, type Transform } from '../registration/transform.ts';
import { createScratchArray } from '../scratch-array.ts';
import { type Range, splitRange } from '../split-range.ts';
import {
  type Accumulator,
  addColorSpan,
  addMonoSpan,
  getRecordLayout,
} from './accumulator.ts';
import { evaluateSurface, type Normalization } from './normalization.ts';
import { resampleColorLine, resampleMonoLine } from './resample.ts';

export interface AlignedFrame {
  frameNumber: number;
  source: SourceFrame;
  transform: Transform;
  normalization: Normalization;
}

interface AccumulateStripTask {
  accumulator: Accumulator;
  rows: Range;
  frames: AlignedFrame[];
  /** Null starts an empty accumulator. May equal `outputPath`. */
  inputPath: string | null;
  outputPath: string;
}

/** The records of a tile and the patch that it is sampled from fit in the L2 cache together. */
export const TILE_HEIGHT_PX = 48;
const TILE_WIDTH_PX = 160;

const getRecordArray = createScratchArray();
const getPatchArray = createScratchArray();
const lineSamples = new Float32Array(3 * TILE_WIDTH_PX);
const offsets = new Float64Array(3);
const offsetSteps = new Float64Array(3);

function listCorners({ left, top, width, height }: Region) {
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left, y: top + height },
    { x: left + width, y: top + height },
  ];
}

/** The pixels along one axis that interpolation at `positions` reads, with a margin for rounding. */
function findSourceRange(positions: number[], length: number): Range {
  return {
    start: Math.max(-1, Math.floor(Math.min(...positions)) - 1) | 0,
    end: Math.min(length + 1, Math.ceil(Math.max(...positions)) + 2) | 0,
  };
}

/** The demosaiced part of the frame that `tile` shows, or null if the tile is outside the frame. */
function readPatch(
  { source, transform }: AlignedFrame,
  tile: Region,
): Patch | null {
  const corners = listCorners(tile).map((corner) =>
    applyTransform(transform, corner),
  );
  const { start: left, end: right } = findSourceRange(
    corners.map(({ x }) => x),
    source.width,
  );
  const { start: top, end: bottom } = findSourceRange(
    corners.map(({ y }) => y),
    source.height,
  );
  const width = right - left;
  const height = bottom - top;
  if (width <= 0 || height <= 0) return null;

  const region = { left, top, width, height };
  if (source.bayerPattern)
    return demosaicRegion(source, source.bayerPattern, region);
  const samples = getPatchArray(width * height * source.channelCount);
  copyRegion(source, region, samples);
  return { left, top, width, height, samples };
}

function isInside(
  { width, height }: SourceFrame,
  { xx, xy, yx, yy, shiftX, shiftY }: Transform,
  x: number,
  y: number,
): boolean {
  return (
    Math.abs(xx * x + xy * y + shiftX - (width - 1) / 2) <= width / 2 &&
    Math.abs(yx * x + yy * y + shiftY - (height - 1) / 2) <= height / 2
  );
}

/** Sets `offsets` and `offsetSteps` for a line from (`x`, `y`), between the values at the tile's corners. */
function interpolateOffsets(
  cornerOffsets: number[][],
  tile: Region,
  x: number,
  y: number,
): void {
  const rowFraction = (y - tile.top) / tile.height;
  for (let channel = 0; channel < cornerOffsets.length; channel++) {
    const corners = cornerOffsets[channel]!;
    const leftOffset = corners[0]! + (corners[2]! - corners[0]!) * rowFraction;
    const rightOffset = corners[1]! + (corners[3]! - corners[1]!) * rowFraction;
    const step = (rightOffset - leftOffset) / tile.width;
    offsetSteps[channel] = step;
    offsets[channel] = leftOffset + (x - tile.left) * step;
  }
}

function accumulateTile(
  accumulator: Accumulator,
  records: Float32Array,
  tile: Region,
  frame: AlignedFrame,
): void {
  const patch = readPatch(frame, tile);
  if (!patch) return;
  const {
    source,
    transform,
    frameNumber,
    normalization: { scale, offsetSurfaces },
  } = frame;
  const { xx: stepX, yx: stepY } = transform;
  const isColor = accumulator.channelCount === 3;
  const resampleLine = isColor ? resampleColorLine : resampleMonoLine;
  const addSpan = isColor ? addColorSpan : addMonoSpan;
  const cornerOffsets = offsetSurfaces.map((surface) =>
    listCorners(tile).map(({ x, y }) =>
      evaluateSurface(surface, {
        x: x / accumulator.width,
        y: y / accumulator.height,
      }),
    ),
  );

  for (let row = tile.top; row < tile.top + tile.height; row++) {
    let start = tile.left;
    let end = tile.left + tile.width;
    while (start < end && !isInside(source, transform, start, row)) start++;
    while (start < end && !isInside(source, transform, end - 1, row)) end--;

    const pixelCount = end - start;
    const origin = applyTransform(transform, { x: start, y: row });
    const x = origin.x - patch.left;
    const y = origin.y - patch.top;
    interpolateOffsets(cornerOffsets, tile, start, row);
    resampleLine(
      patch,
      { x, y, stepX, stepY, pixelCount, scale, offsets, offsetSteps },
      lineSamples,
    );
    const firstPixel = (row - tile.top) * accumulator.width + start;
    addSpan(accumulator, records, {
      samples: lineSamples,
      pixelCount,
      firstPixel,
      frameNumber,
    });
  }
}

/**
 * Adds `frames` to some rows of an accumulator. Demosaicing, resampling and accumulation
 * run tile by tile, so no demosaiced or registered frame ever exists as a whole.
 */
export function accumulateStrip({
  accumulator,
  rows,
  frames,
  inputPath,
  outputPath,
}: AccumulateStripTask): void {
  const rowLength =
    accumulator.width * getRecordLayout(accumulator.channelCount).recordLength;
  const height = rows.end - rows.start;
  const records = getRecordArray(height * rowLength);
  if (inputPath) readFloats(inputPath, records, rows.start * rowLength);
  else records.fill(0);

  for (const { start, end } of splitRange(accumulator.width, TILE_WIDTH_PX)) {
    const tile = { left: start, top: rows.start, width: end - start, height };
    for (const frame of frames)
      accumulateTile(accumulator, records, tile, frame);
  }
  writeFloats(outputPath, records, rows.start * rowLength);
}
