import sharp from 'sharp';

import { computeQuantile } from '../../imaging/statistics.ts';
import { computeSmoothstep } from '../../math/interpolation.ts';
import { clampValue } from '../../math/interpolation.ts';
import type { Color } from '../render/light.ts';
import {
  type PixelSize,
  type Point,
  toPixelCoordinate,
  toRegionCoordinate,
} from '../render/projection.ts';
import { decodeImage } from '../render/rgb-image.ts';
import { sampleBilinear } from '../render/sample-bilinear.ts';
import type { Edge, IndexedPhotograph } from './photograph-index.ts';

/** A photograph with the measurements that blend it into the star field. Lengths are in region coordinates. */
export interface Photograph extends IndexedPhotograph, PixelSize {
  /** Where the picture ends inside any black padding. Infinite at the seam of a mosaic, which must not fade. */
  bounds: Record<Edge, number>;
  fadeWidth: number;
  /** Display value of the empty sky. */
  background: Color;
  /** A grid of CONTENT_GRID_SIZE: 1 where the picture has content and 0 where it is masked black. */
  contentGrid: Float32Array;
}

interface ColorSample extends Point, Color {
  level: number;
}

const ANALYSIS_SIZE_PX = 96;
const CONTENT_GRID_SIZE: PixelSize = { widthPx: 12, heightPx: 12 };
const MIN_CONTENT_LEVEL = 3 / 255;
const BACKGROUND_QUANTILE = 0.3;
/** A brighter background is nebulosity that fills the picture. */
const MAX_BACKGROUND_LEVEL = 0.09;
const BORDER_WIDTH = 0.2;
/** The fade widens with the brightness of the border, so that a bright picture shows no rectangle. */
const FADE_WIDTH_PER_LEVEL = 5;
const MIN_FADE_WIDTH = 0.1;
const MAX_FADE_WIDTH = 0.5;

export async function analyzePhotograph(
  photograph: IndexedPhotograph,
  seams: Edge[],
): Promise<Photograph> {
  const { width, height } = await sharp(photograph.filePath).metadata();
  const samples = await readSamples(photograph.filePath);
  const contentSamples = samples.filter(
    (sample) => sample.level >= MIN_CONTENT_LEVEL,
  );
  const bounds = getBounds(contentSamples, seams);
  const innerSamples = samples.filter(
    (sample) => getEdgeDistance(bounds, sample) >= 0,
  );
  // The tiles of a mosaic keep their background: different offsets would show at the seams.
  const background = getBackground(seams.length > 0 ? [] : innerSamples);
  const borderLevels = innerSamples
    .filter((sample) => getEdgeDistance(bounds, sample) < BORDER_WIDTH)
    .map((sample) => sample.level);

  return {
    ...photograph,
    widthPx: width,
    heightPx: height,
    bounds,
    fadeWidth: clampValue(
      FADE_WIDTH_PER_LEVEL * getQuantile(borderLevels, 0.5),
      MIN_FADE_WIDTH,
      MAX_FADE_WIDTH,
    ),
    background,
    contentGrid: createContentGrid(contentSamples),
  };
}

/** Falls from 1 inside the picture to 0 at its bounds, with rounded corners. */
export function getEdgeFade(
  { bounds }: Photograph,
  fadeWidth: number,
  x: number,
  y: number,
): number {
  const xDepth = Math.max(
    0,
    fadeWidth - Math.min(x - bounds.left, bounds.right - x),
  );
  const yDepth = Math.max(
    0,
    fadeWidth - Math.min(y - bounds.top, bounds.bottom - y),
  );
  return computeSmoothstep(
    Math.sqrt(xDepth * xDepth + yDepth * yDepth),
    fadeWidth,
    0,
  );
}

/** How fully the photograph shows the sky at a point of its region, from 0 to 1. */
export function getCoverage(
  photograph: Photograph,
  x: number,
  y: number,
): number {
  const column = toPixelCoordinate(x, CONTENT_GRID_SIZE.widthPx);
  const row = toPixelCoordinate(y, CONTENT_GRID_SIZE.heightPx);
  return (
    getEdgeFade(photograph, photograph.fadeWidth, x, y) *
    sampleBilinear(photograph.contentGrid, CONTENT_GRID_SIZE, column, row)
  );
}

async function readSamples(filePath: string): Promise<ColorSample[]> {
  const { red, green, blue } = await decodeImage(
    sharp(filePath).resize(ANALYSIS_SIZE_PX, ANALYSIS_SIZE_PX, { fit: 'fill' }),
  );
  return Array.from(red, (_value, index) => ({
    x: toRegionCoordinate(index % ANALYSIS_SIZE_PX, ANALYSIS_SIZE_PX),
    y: toRegionCoordinate(
      Math.floor(index / ANALYSIS_SIZE_PX),
      ANALYSIS_SIZE_PX,
    ),
    red: red[index]!,
    green: green[index]!,
    blue: blue[index]!,
    level: Math.max(red[index]!, green[index]!, blue[index]!),
  }));
}

function getBounds(points: Point[], seams: Edge[]): Record<Edge, number> {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  return {
    left: seams.includes('left') ? -Infinity : Math.min(...xValues),
    right: seams.includes('right') ? Infinity : Math.max(...xValues),
    top: seams.includes('top') ? -Infinity : Math.min(...yValues),
    bottom: seams.includes('bottom') ? Infinity : Math.max(...yValues),
  };
}

function getEdgeDistance(
  bounds: Record<Edge, number>,
  { x, y }: Point,
): number {
  return Math.min(
    x - bounds.left,
    bounds.right - x,
    y - bounds.top,
    bounds.bottom - y,
  );
}

function getBackground(samples: Color[]): Color {
  const getLevel = (channel: keyof Color) =>
    Math.min(
      MAX_BACKGROUND_LEVEL,
      getQuantile(
        samples.map((sample) => sample[channel]),
        BACKGROUND_QUANTILE,
      ),
    );
  return {
    red: getLevel('red'),
    green: getLevel('green'),
    blue: getLevel('blue'),
  };
}

/** 0 for no values. */
function getQuantile(values: number[], fraction: number): number {
  return values.length > 0 ? computeQuantile(values, fraction) : 0;
}

function createContentGrid(points: Point[]): Float32Array {
  const { widthPx, heightPx } = CONTENT_GRID_SIZE;
  const grid = new Float32Array(widthPx * heightPx);
  for (const { x, y } of points) {
    grid[
      Math.round(toPixelCoordinate(y, heightPx)) * widthPx +
        Math.round(toPixelCoordinate(x, widthPx))
    ] = 1;
  }
  return grid;
}
