import { LRUCache } from 'lru-cache';

import {
  createProjection,
  getCoveredFraction,
  getPixelScaleRad,
  type SkyView,
  toRegionCoordinate,
} from '../render/projection.ts';
import { getLength, type Vector } from '../render/vector.ts';
import {
  analyzePhotograph,
  getCoverage,
  type Photograph,
} from './analyze-photograph.ts';
import {
  findSeams,
  type IndexedPhotograph,
  readPhotographIndex,
} from './photograph-index.ts';

/** A photograph that would span fewer pixels of the view is left out. */
const MIN_SPAN_PX = 12;
const MIN_COVERAGE = 0.15;

const indexes = new LRUCache<string, IndexedPhotograph[]>({
  max: 4,
  fetchMethod: (directory) => readPhotographIndex(directory),
});

const analyses = new LRUCache<
  IndexedPhotograph,
  Photograph,
  IndexedPhotograph[]
>({
  max: 4096,
  fetchMethod: (photograph, _staleValue, { context: index }) =>
    analyzePhotograph(photograph, findSeams(photograph, index)),
});

/** The photographs in `directory` that overlap `view`; none if `directory` is null. */
export async function findPhotographs(
  view: SkyView,
  directory: string | null,
): Promise<Photograph[]> {
  const index = directory === null ? [] : await indexes.forceFetch(directory);
  const candidates = index.filter(
    (photograph) =>
      getSpanPx(photograph, view) >= MIN_SPAN_PX &&
      getCoveredFraction(view, photograph.region) > 0,
  );
  return Promise.all(
    candidates.map((photograph) =>
      analyses.forceFetch(photograph, { context: index }),
    ),
  );
}

/** Width of the photograph in pixels of `view`. */
export function getSpanPx(
  { region }: IndexedPhotograph,
  view: SkyView,
): number {
  return (2 * getLength(region.xAxis)) / getPixelScaleRad(view);
}

export function toPhotographView({
  region,
  widthPx,
  heightPx,
}: Photograph): SkyView {
  return { ...region, widthPx, heightPx };
}

export function isInPhotograph(
  direction: Vector,
  photograph: Photograph,
): boolean {
  const pixel = createProjection(toPhotographView(photograph))(direction);
  if (!pixel) return false;
  const x = toRegionCoordinate(pixel.x, photograph.widthPx);
  const y = toRegionCoordinate(pixel.y, photograph.heightPx);
  return (
    Math.abs(x) <= 1 &&
    Math.abs(y) <= 1 &&
    getCoverage(photograph, x, y) >= MIN_COVERAGE
  );
}
