import { clampValue } from '../../math/interpolation.ts';
import type { Color } from './light.ts';
import {
  createProjection,
  type PixelSize,
  type Point,
  type SkyView,
} from './projection.ts';
import type { Vector } from './vector.ts';

export interface Star {
  direction: Vector;
  mag: number;
  /** B − V. */
  colorIndex: number;
}

interface ProjectedStar extends Point {
  mag: number;
  color: Color;
}

export interface PointSource extends Point {
  flux: number;
  hfrPx: number;
}

const VIEW_MARGIN_PX = 16;
const WHITE_COLOR_INDEX = 0.62;
const MIN_COLOR_INDEX = -0.3;
const MAX_COLOR_INDEX = 1.8;
/** Half-flux radius of a Moffat profile with β = 4, in units of its core width α. */
const MOFFAT_HALF_FLUX_RADIUS = Math.sqrt(Math.cbrt(2) - 1);

/** Flux of a star of magnitude `mag`, in units of a star of magnitude `referenceMag`. */
export function getRelativeFlux(mag: number, referenceMag: number): number {
  return 10 ** (0.4 * (referenceMag - mag));
}

/** Inverse of `getRelativeFlux`. */
export function getMag(relativeFlux: number, referenceMag: number): number {
  return referenceMag - 2.5 * Math.log10(relativeFlux);
}

/** Projects `stars` and drops those too far outside the view to light it. */
export function projectStars(view: SkyView, stars: Star[]): ProjectedStar[] {
  const projectDirection = createProjection(view);
  const isInRange = (coordinate: number, sizePx: number) =>
    coordinate > -VIEW_MARGIN_PX && coordinate < sizePx + VIEW_MARGIN_PX;
  const projectedStars: ProjectedStar[] = [];
  for (const { direction, mag, colorIndex } of stars) {
    const pixel = projectDirection(direction);
    if (
      pixel &&
      isInRange(pixel.x, view.widthPx) &&
      isInRange(pixel.y, view.heightPx)
    ) {
      projectedStars.push({
        x: pixel.x,
        y: pixel.y,
        mag,
        color: getStarColor(colorIndex),
      });
    }
  }
  return projectedStars;
}

/** Spreads a source over a Moffat profile (β = 4), out to the radius where it falls to `minValue`. */
export function spreadPointSource(
  { widthPx, heightPx }: PixelSize,
  { x, y, flux, hfrPx }: PointSource,
  minValue: number,
  addValue: (column: number, row: number, value: number) => void,
): void {
  const coreWidthSquared = (hfrPx / MOFFAT_HALF_FLUX_RADIUS) ** 2;
  const peak = getPeakValue(flux, hfrPx);
  if (peak <= minValue) return;

  const radiusPx = Math.sqrt(
    coreWidthSquared * ((peak / minValue) ** 0.25 - 1),
  );
  const lastRow = Math.min(heightPx - 1, y + radiusPx);
  const lastColumn = Math.min(widthPx - 1, x + radiusPx);
  for (let row = Math.max(0, Math.ceil(y - radiusPx)); row <= lastRow; row++) {
    for (
      let column = Math.max(0, Math.ceil(x - radiusPx));
      column <= lastColumn;
      column++
    ) {
      const base =
        1 +
        ((column - x) * (column - x) + (row - y) * (row - y)) /
          coreWidthSquared;
      addValue(column, row, peak / (base * base * base * base));
    }
  }
}

export function getPeakValue(flux: number, hfrPx: number): number {
  return (3 * flux) / (Math.PI * (hfrPx / MOFFAT_HALF_FLUX_RADIUS) ** 2);
}

function getStarColor(colorIndex: number): Color {
  const reddening =
    clampValue(colorIndex, MIN_COLOR_INDEX, MAX_COLOR_INDEX) -
    WHITE_COLOR_INDEX;
  return {
    red: Math.exp(0.5 * reddening),
    green: 1,
    blue: Math.exp(-0.75 * reddening),
  };
}
