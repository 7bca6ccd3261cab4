import { groupBy } from '../group-by.ts';
import { blendPixels } from '../pixel-math.ts';
import { cropInPlace, findCoveredRegion } from './crop.ts';
import type { Band, Composite } from './develop.types.ts';
import { downsamplePlane } from './downsample.ts';
import type { BandSource } from './select-palette.ts';

/** Gives a master without exposure keywords a weight. */
const MIN_INTEGRATION_SEC = 1;

/** Crops the sources in place, bins them to at most `maxSizePx`, and merges those of one band. */
export function buildComposite(
  sources: BandSource[],
  maxSizePx = Infinity,
): Composite {
  const { width, height } = sources[0]!.master.image;
  const coverages = new Set(sources.map(({ master }) => master.coverage));
  const region = findCoveredRegion(
    [...coverages].map((pixels) => ({ width, height, pixels })),
  );
  const binFactor = Math.ceil(
    Math.max(region.width, region.height) / maxSizePx,
  );
  const croppedSources = sources.map((source) => ({
    ...source,
    ...downsamplePlane(
      cropInPlace({ width, height, pixels: source.pixels }, region),
      binFactor,
    ),
  }));
  const bands = new Map<Band, Float32Array>();
  for (const group of groupBy(croppedSources, ({ band }) => band).values()) {
    bands.set(group[0]!.band, mergeSources(group));
  }
  return {
    width: croppedSources[0]!.width,
    height: croppedSources[0]!.height,
    bands,
  };
}

/** Averages into the first source, weighted by integration time. */
function mergeSources([first, ...others]: BandSource[]): Float32Array {
  const getWeight = ({ master }: BandSource) =>
    Math.max(master.integrationSec, MIN_INTEGRATION_SEC);
  let totalWeight = getWeight(first!);
  for (const source of others) {
    totalWeight += getWeight(source);
    blendPixels(first!.pixels, source.pixels, getWeight(source) / totalWeight);
  }
  return first!.pixels;
}
