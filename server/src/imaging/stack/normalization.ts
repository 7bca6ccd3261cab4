import { solve } from 'ml-matrix';

import type { Point } from '../frame.types.ts';
import type { SourceFrame } from '../patch.ts';
import { computeMedian } from '../statistics.ts';
import { getCellCenter, type Photometry } from './photometry.ts';

/** `scale` × value + offset gives a frame the star brightness and the sky of the baseline. */
export interface Normalization {
  scale: number;
  /** By channel, the coefficients of a polynomial surface for `evaluateSurface`. */
  offsetSurfaces: number[][];
  /** Inverse variance of the normalized frame's luminance. */
  weight: number;
}

interface Cell {
  center: Point;
  /** By channel. */
  offsets: number[];
}

const SCALE_STAR_COUNT = 100;
const OUTLIER_RESIDUAL_RATIO = 4;
const CLIPPING_PASS_COUNT = 2;
/** Shares of the grid that a frame must cover for its offset to be a plane, or curved. */
const MIN_LINEAR_COVERAGE = 0.2;
const MIN_QUADRATIC_COVERAGE = 0.7;
/** How many of `listSurfaceTerms` each kind of surface uses. */
const TERM_COUNTS = { constant: 1, linear: 3, quadratic: 6 };
/** Noise of the demosaiced luminance over that of the mosaic. */
const DEMOSAIC_NOISE_RATIO = 0.75;
/** Keeps the weight of a frame without noise finite. */
const MIN_NOISE = 1e-6;

function listSurfaceTerms({ x, y }: Point): number[] {
  return [1, x, y, x * x, x * y, y * y];
}

/** `position` is in fractions of the reference's width and height. */
export function evaluateSurface(
  coefficients: number[],
  position: Point,
): number {
  const terms = listSurfaceTerms(position);
  return coefficients.reduce(
    (sum, coefficient, index) => sum + coefficient * terms[index]!,
    0,
  );
}

function countSurfaceTerms(coverage: number): number {
  if (coverage >= MIN_QUADRATIC_COVERAGE) return TERM_COUNTS.quadratic;
  return coverage >= MIN_LINEAR_COVERAGE
    ? TERM_COUNTS.linear
    : TERM_COUNTS.constant;
}

function fitSurfaces(cells: Cell[], termCount: number): number[][] {
  return solve(
    cells.map(({ center }) => listSurfaceTerms(center).slice(0, termCount)),
    cells.map(({ offsets }) => offsets),
    true,
  )
    .transpose()
    .to2DArray();
}

/** Leaves out the cells that a trail, a bright star or a dust shadow dominates in either frame. */
function fitSurfacesRobustly(cells: Cell[], termCount: number): number[][] {
  let surfaces = fitSurfaces(cells, termCount);
  for (let pass = 0; pass < CLIPPING_PASS_COUNT; pass++) {
    const residuals = cells.map(({ center, offsets }) =>
      Math.hypot(
        ...surfaces.map(
          (surface, channel) =>
            offsets[channel]! - evaluateSurface(surface, center),
        ),
      ),
    );
    const limit = OUTLIER_RESIDUAL_RATIO * computeMedian(residuals);
    surfaces = fitSurfaces(
      cells.filter((_, index) => residuals[index]! <= limit),
      termCount,
    );
  }
  return surfaces;
}

function computeScale(photometry: Photometry, baseline: Photometry): number {
  const ratios = photometry.starFluxes.flatMap((flux, index) => {
    const baselineFlux = baseline.starFluxes[index];
    return flux && baselineFlux ? baselineFlux / flux : [];
  });
  return ratios.length > 0
    ? computeMedian(ratios.slice(0, SCALE_STAR_COUNT))
    : 1;
}

/**
 * The offset is a surface rather than a constant, because gradients turn with the field:
 * otherwise frame edges would show as seams, and outlier rejection would fire on the sky.
 * Null when the two frames share no grid cell.
 */
export function computeNormalization(
  source: SourceFrame,
  photometry: Photometry,
  baseline: Photometry,
): Normalization | null {
  const scale = computeScale(photometry, baseline);
  const cells = photometry.cellLevels.flatMap((levels, cellIndex) => {
    const baselineLevels = baseline.cellLevels[cellIndex];
    if (!levels || !baselineLevels) return [];
    const offsets = levels.map(
      (level, channel) => baselineLevels[channel]! - scale * level,
    );
    return { center: getCellCenter(cellIndex), offsets };
  });
  if (cells.length === 0) return null;

  const termCount = countSurfaceTerms(
    cells.length / photometry.cellLevels.length,
  );
  const noise =
    Math.max(MIN_NOISE, source.noise) *
    (source.bayerPattern ? DEMOSAIC_NOISE_RATIO : 1);
  return {
    scale,
    offsetSurfaces: fitSurfacesRobustly(cells, termCount),
    weight: 1 / (scale * noise) ** 2,
  };
}

/** The median luminance of the sky. */
export function computeSkyLevel({ cellLevels }: Photometry): number {
  return computeMedian(
    cellLevels.flatMap((levels) =>
      levels ? levels.reduce((sum, level) => sum + level) / levels.length : [],
    ),
  );
}
