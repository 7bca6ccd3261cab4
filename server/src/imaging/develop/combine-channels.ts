import { subtractMesh } from '../mesh.ts';
import { averagePixels, blendPixels } from '../pixel-math.ts';
import { computeQuantile } from '../statistics.ts';
import {
  COLOR_BANDS,
  type ColorPixels,
  EMISSION_BANDS,
  getPlane,
} from './composite.ts';
import type { Band, Composite } from './develop.types.ts';
import { measureNoise, measureStarlessMesh } from './measure-plane.ts';
import { blurPlane } from './plane-filters.ts';

/** The largest share of a broadband channel that an emission line replaces. */
const EMISSION_BLENDS: { source: Band; target: Band; maxShare: number }[] = [
  { source: 'SII', target: 'R', maxShare: 0.1 },
  { source: 'Ha', target: 'R', maxShare: 0.3 },
  { source: 'Ha', target: 'B', maxShare: 0.05 },
  { source: 'Ha', target: 'L', maxShare: 0.15 },
  { source: 'OIII', target: 'G', maxShare: 0.2 },
  { source: 'OIII', target: 'B', maxShare: 0.2 },
  { source: 'OIII', target: 'L', maxShare: 0.1 },
];

const NEBULA_QUANTILE = 0.99;
const NEBULA_BLUR_SCALE_COUNT = 1;
/** Limits the boost of a weak line, and the share of the strongest line that it may reach. */
const MAX_NEBULA_GAIN = 5;
const HUBBLE_LEVEL_SHARE = 0.9;
const BICOLOR_LEVEL_SHARE = 0.6;
/** Fainter structure than this share of the pixel noise is not boosted. */
const MIN_NEBULA_SIGMA = 0.25;
/** Share of Ha in red and of OIII in green, which turns a green SHO image gold and blue. */
const HUBBLE_MIX_SHARE = 0.45;
/** Share of red in green, which turns pink and cyan stars toward orange and blue. */
const BICOLOR_MIX_SHARE = 0.12;

/** Synthesizes a missing color, then blends emission lines into their natural colors. */
export function combineBroadband(composite: Composite): void {
  const { bands } = composite;
  const green =
    bands.get('G') ??
    averagePixels([
      getPlane(composite, 'R').pixels,
      getPlane(composite, 'B').pixels,
    ]);
  setColors(composite, [
    bands.get('R') ?? green.slice(),
    green,
    bands.get('B') ?? green.slice(),
  ]);

  for (const { source, target, maxShare } of EMISSION_BLENDS) {
    if (bands.has(source) && bands.has(target)) {
      const sourcePlane = getPlane(composite, source);
      const targetPlane = getPlane(composite, target);
      const share = Math.min(
        maxShare,
        measureNoise(targetPlane) / measureNoise(sourcePlane),
      );
      blendPixels(targetPlane.pixels, sourcePlane.pixels, share);
    }
  }
  EMISSION_BANDS.forEach((band) => bands.delete(band));
}

/** Maps three lines to red, green and blue, or two lines to red and teal. */
export function combineNarrowband(composite: Composite): void {
  const lines = EMISSION_BANDS.filter((band) => composite.bands.has(band)).map(
    (band) => measureLine(composite, band),
  );
  const luminance = mixLuminance(lines);
  const levelShare =
    lines.length === EMISSION_BANDS.length
      ? HUBBLE_LEVEL_SHARE
      : BICOLOR_LEVEL_SHARE;
  const targetLevel = levelShare * Math.max(...lines.map(({ level }) => level));
  lines.forEach((line) => boostNebula(line, targetLevel));

  const colors = mapLinesToColors(composite);
  composite.bands = new Map([['L', luminance]]);
  setColors(composite, colors);
}

function mapLinesToColors({ bands }: Composite): ColorPixels {
  const [sulfur, hydrogen, oxygen] = EMISSION_BANDS.map((band) =>
    bands.get(band),
  );
  if (sulfur && hydrogen && oxygen) {
    blendPixels(sulfur, hydrogen, HUBBLE_MIX_SHARE);
    blendPixels(hydrogen, oxygen, HUBBLE_MIX_SHARE);
    return [sulfur, hydrogen, oxygen];
  }
  const red = (hydrogen ?? sulfur)!;
  const blue = (oxygen ?? sulfur)!;
  const green = blue.slice();
  blendPixels(green, red, BICOLOR_MIX_SHARE);
  return [red, green, blue];
}

function setColors({ bands }: Composite, colors: ColorPixels): void {
  COLOR_BANDS.forEach((band, index) => bands.set(band, colors[index]!));
}

type EmissionLine = ReturnType<typeof measureLine>;

function measureLine(composite: Composite, band: Band) {
  const plane = getPlane(composite, band);
  const nebula = blurPlane(measureStarlessMesh(plane), NEBULA_BLUR_SCALE_COUNT);
  const noise = measureNoise(plane);
  const level = Math.max(
    MIN_NEBULA_SIGMA * noise,
    computeQuantile(nebula.pixels, NEBULA_QUANTILE),
  );
  return { plane, nebula, noise, level };
}

/** Weights the lines by their signal-to-noise ratio, so that a weak one adds little noise. */
function mixLuminance(lines: EmissionLine[]): Float32Array {
  const luminance = new Float32Array(lines[0]!.plane.pixels.length);
  let totalWeight = 0;
  for (const { plane, level, noise } of lines) {
    totalWeight += level / noise;
    blendPixels(luminance, plane.pixels, level / noise / totalWeight);
  }
  return luminance;
}

/** Amplifies only the smooth, starless part, so stars keep their balance and noise its level. */
function boostNebula(
  { plane, nebula, noise, level }: EmissionLine,
  targetLevel: number,
): void {
  const gain = Math.min(MAX_NEBULA_GAIN, targetLevel / level);
  if (gain > 1) {
    const corrections = nebula.pixels.map(
      (value) => (1 - gain) * Math.max(0, value - MIN_NEBULA_SIGMA * noise),
    );
    subtractMesh(plane, { ...nebula, pixels: corrections });
  }
}
