import {
  addVectors,
  ARCSEC_PER_DEGREE,
  getCrossProduct,
  getDotProduct,
  getLength,
  getSeparationRad,
  RADIANS_PER_DEGREE,
  scaleVector,
  type SkyPosition,
  toVector,
  type Vector,
} from './vector.ts';

export interface Point {
  x: number;
  y: number;
}

export interface PixelSize {
  widthPx: number;
  heightPx: number;
}

export interface Pointing extends SkyPosition {
  /** Position angle of the top edge, east of north. */
  rotationDeg: number;
}

/**
 * A parallelogram in a plane tangent to the sky. Its point (x, y), both from −1 to 1,
 * lies in the direction `center + x · xAxis + y · yAxis`.
 */
export interface SkyRegion {
  center: Vector;
  xAxis: Vector;
  yAxis: Vector;
}

/** A gnomonic image of a region. Pixel centres have integer coordinates; (0, 0) is top left. */
export interface SkyView extends SkyRegion, PixelSize {}

const CORNERS: Point[] = [
  { x: -1, y: -1 },
  { x: 1, y: -1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
];

/** At `rotationDeg` 0, x increases to the west and y to the south. */
export function createRegion(
  pointing: Pointing,
  widthDeg: number,
  heightDeg: number,
): SkyRegion {
  const center = toVector(pointing);
  const south = toVector({
    raHours: pointing.raHours,
    decDeg: pointing.decDeg - 90,
  });
  const west = getCrossProduct(south, center);
  const rotationRad = pointing.rotationDeg * RADIANS_PER_DEGREE;
  const down = addVectors(
    scaleVector(south, Math.cos(rotationRad)),
    scaleVector(west, Math.sin(rotationRad)),
  );
  return {
    center,
    xAxis: scaleVector(
      getCrossProduct(down, center),
      (widthDeg / 2) * RADIANS_PER_DEGREE,
    ),
    yAxis: scaleVector(down, (heightDeg / 2) * RADIANS_PER_DEGREE),
  };
}

export function createView(
  pointing: Pointing,
  { widthPx, heightPx }: PixelSize,
  pixelScaleArcsec: number,
): SkyView {
  const pixelScaleDeg = pixelScaleArcsec / ARCSEC_PER_DEGREE;
  return {
    ...createRegion(
      pointing,
      widthPx * pixelScaleDeg,
      heightPx * pixelScaleDeg,
    ),
    widthPx,
    heightPx,
  };
}

export function getDirection(region: SkyRegion, { x, y }: Point): Vector {
  return addVectors(
    region.center,
    scaleVector(region.xAxis, x),
    scaleVector(region.yAxis, y),
  );
}

/** Angle from the centre of the region to a corner. */
export function getRadiusRad(region: SkyRegion): number {
  return Math.atan(
    Math.hypot(getLength(region.xAxis), getLength(region.yAxis)),
  );
}

export function getPixelScaleRad(view: SkyView): number {
  return (2 * getLength(view.xAxis)) / view.widthPx;
}

/** Returns a function from a direction to its pixel, or to null if it is behind the tangent plane. */
export function createProjection(
  view: SkyView,
): (direction: Vector) => Point | null {
  const { xRow, yRow, depthRow } = invertRegion(view);
  return (direction) => {
    const depth = getDotProduct(direction, depthRow);
    if (depth <= 0) return null;
    return {
      x: toPixelCoordinate(
        getDotProduct(direction, xRow) / depth,
        view.widthPx,
      ),
      y: toPixelCoordinate(
        getDotProduct(direction, yRow) / depth,
        view.heightPx,
      ),
    };
  };
}

export function toPixelCoordinate(
  regionCoordinate: number,
  sizePx: number,
): number {
  return ((regionCoordinate + 1) * sizePx - 1) / 2;
}

export function toRegionCoordinate(
  pixelCoordinate: number,
  sizePx: number,
): number {
  return (2 * pixelCoordinate + 1) / sizePx - 1;
}

/** Fraction of the view that the bounding box of `region` covers. */
export function getCoveredFraction(view: SkyView, region: SkyRegion): number {
  if (
    getSeparationRad(view.center, region.center) >
    getRadiusRad(view) + getRadiusRad(region)
  )
    return 0;
  const { left, right, top, bottom } = getPixelBounds(view, region);
  return (
    (Math.max(0, right - left + 1) * Math.max(0, bottom - top + 1)) /
    (view.widthPx * view.heightPx)
  );
}

/** Calls `visitPixel` for each pixel of `view` inside `region`, with the region's coordinates. */
export function forEachPixelInRegion(
  view: SkyView,
  region: SkyRegion,
  visitPixel: (pixelIndex: number, x: number, y: number) => void,
): void {
  const { left, right, top, bottom } = getPixelBounds(view, region);
  const { xRow, yRow, depthRow } = invertRegion(region);
  const columnStep = scaleVector(view.xAxis, 2 / view.widthPx);
  const xStep = getDotProduct(columnStep, xRow);
  const yStep = getDotProduct(columnStep, yRow);
  const depthStep = getDotProduct(columnStep, depthRow);

  for (let row = top; row <= bottom; row++) {
    const rowStart = getDirection(view, {
      x: toRegionCoordinate(0, view.widthPx),
      y: toRegionCoordinate(row, view.heightPx),
    });
    const xStart = getDotProduct(rowStart, xRow);
    const yStart = getDotProduct(rowStart, yRow);
    const depthStart = getDotProduct(rowStart, depthRow);
    const rowOffset = row * view.widthPx;
    for (let column = left; column <= right; column++) {
      const depth = depthStart + column * depthStep;
      const x = xStart + column * xStep;
      const y = yStart + column * yStep;
      if (Math.abs(x) < depth && Math.abs(y) < depth)
        visitPixel(rowOffset + column, x / depth, y / depth);
    }
  }
}

/** Rows of the inverse of the matrix whose columns are `xAxis`, `yAxis` and `center`. */
function invertRegion({ center, xAxis, yAxis }: SkyRegion) {
  const normal = getCrossProduct(xAxis, yAxis);
  const inverseDeterminant = 1 / getDotProduct(center, normal);
  return {
    xRow: scaleVector(getCrossProduct(yAxis, center), inverseDeterminant),
    yRow: scaleVector(getCrossProduct(center, xAxis), inverseDeterminant),
    depthRow: scaleVector(normal, inverseDeterminant),
  };
}

/** Inclusive bounds, clipped to the view. A region that crosses the tangent plane's horizon is unbounded. */
function getPixelBounds(view: SkyView, region: SkyRegion) {
  const projectDirection = createProjection(view);
  const corners = CORNERS.flatMap(
    (corner) => projectDirection(getDirection(region, corner)) ?? [],
  );
  const viewBounds = {
    left: 0,
    right: view.widthPx - 1,
    top: 0,
    bottom: view.heightPx - 1,
  };
  if (corners.length < CORNERS.length) return viewBounds;

  const columns = corners.map(({ x }) => x);
  const rows = corners.map(({ y }) => y);
  return {
    left: Math.max(0, Math.floor(Math.min(...columns))),
    right: Math.min(viewBounds.right, Math.ceil(Math.max(...columns))),
    top: Math.max(0, Math.floor(Math.min(...rows))),
    bottom: Math.min(viewBounds.bottom, Math.ceil(Math.max(...rows))),
  };
}
