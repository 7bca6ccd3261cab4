import type { Palette } from '../engine.types.ts';
import { COLOR_BANDS, EMISSION_BANDS } from './composite.ts';
import type { Band, Master } from './develop.types.ts';
import { getFilterBand } from './filter-bands.ts';

/** Color needs two bands of a kind; a third one is synthesized. */
const MIN_COLOR_BAND_COUNT = 2;

/** One plane of a master, and the band that it contributes to. */
export interface BandSource {
  band: Band;
  pixels: Float32Array;
  master: Master;
}

export function isNarrowband(palette: Palette): boolean {
  return palette === 'SHO' || palette === 'HOO';
}

/** Where both broadband and narrowband color are possible, the longer integration wins. */
export function selectPalette(masters: Master[]): {
  palette: Palette;
  sources: BandSource[];
} {
  if (masters.length === 0) {
    throw new RangeError('masters must not be empty');
  }
  const sources = masters.flatMap(listSources);
  const colorSources = selectColorSources(sources, COLOR_BANDS);
  const emissionSources = selectColorSources(sources, EMISSION_BANDS);
  const prefersEmission =
    colorSources.length === 0 ||
    sumIntegrationSec(emissionSources) > sumIntegrationSec(colorSources);
  if (emissionSources.length > 0 && prefersEmission) {
    return {
      palette: hasBand(sources, 'SII') ? 'SHO' : 'HOO',
      sources: emissionSources,
    };
  }
  if (colorSources.length > 0) {
    return { palette: getBroadbandPalette(sources), sources };
  }
  return {
    palette: 'mono',
    sources: sources.map((source) => ({ ...source, band: 'L' })),
  };
}

function listSources(master: Master): BandSource[] {
  const { planes } = master.image;
  const bands =
    planes.length === 1 ? [getFilterBand(master.filter)] : COLOR_BANDS;
  return bands.map((band, index) => ({ band, pixels: planes[index]!, master }));
}

/** Returns the sources of `bands`, or none if they are too few for a color image. */
function selectColorSources(
  sources: BandSource[],
  bands: readonly Band[],
): BandSource[] {
  const bandCount = bands.filter((band) => hasBand(sources, band)).length;
  return bandCount < MIN_COLOR_BAND_COUNT
    ? []
    : sources.filter(({ band }) => bands.includes(band));
}

function getBroadbandPalette(sources: BandSource[]): Palette {
  if (hasBand(sources, 'L')) {
    return 'LRGB';
  }
  return sources.some(({ master }) => master.image.planes.length > 1)
    ? 'colour'
    : 'RGB';
}

function hasBand(sources: BandSource[], band: Band): boolean {
  return sources.some((source) => source.band === band);
}

function sumIntegrationSec(sources: BandSource[]): number {
  const masters = new Set(sources.map(({ master }) => master));
  return [...masters].reduce(
    (sum, { integrationSec }) => sum + integrationSec,
    0,
  );
}
