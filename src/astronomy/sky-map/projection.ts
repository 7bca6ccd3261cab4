import { RADIANS_PER_DEGREE } from '../angles';
import type { ScreenPoint, ViewportSize } from '../astronomy.types';
import { type Attitude, computeScreenBasis } from './attitude';
import type { Polyline } from './sky-map.types';
import {
  type Basis,
  computeDotProduct,
  transformVector,
  type Vector,
} from './vector';

/** The angle across the viewport's longer side at zoom 1. */
const BASE_FIELD_DEG = 110;

const VECTOR_LENGTH = 3;

/** A stereographic projection of J2000 directions, which keeps the shapes of constellations. */
export interface SkyCamera extends ViewportSize {
  right: Vector;
  up: Vector;
  forward: Vector;
  zoom: number;
  /** A direction at angle θ from `forward` lies `scalePt` · tan(θ/2) from the viewport's centre. */
  scalePt: number;
}

const computeScalePt = ({ width, height }: ViewportSize, zoom: number) => {
  'worklet';
  return (
    (zoom * Math.max(width, height)) /
    2 /
    Math.tan((BASE_FIELD_DEG / 4) * RADIANS_PER_DEGREE)
  );
};

/** The scale at the viewport's centre. */
export const computeScalePtPerDeg = (viewport: ViewportSize, zoom: number) => {
  'worklet';
  return (computeScalePt(viewport, zoom) / 2) * RADIANS_PER_DEGREE;
};

export const createSkyCamera = (
  attitude: Attitude,
  zoom: number,
  viewport: ViewportSize,
  localBasis: Basis,
): SkyCamera => {
  'worklet';
  const { xAxis, yAxis, zAxis } = computeScreenBasis(attitude);
  return {
    width: viewport.width,
    height: viewport.height,
    right: transformVector(localBasis, xAxis),
    up: transformVector(localBasis, yAxis),
    forward: transformVector(localBasis, {
      x: -zAxis.x,
      y: -zAxis.y,
      z: -zAxis.z,
    }),
    zoom,
    scalePt: computeScalePt(viewport, zoom),
  };
};

export const projectDirection = (
  { right, up, forward, scalePt, width, height }: SkyCamera,
  direction: Vector,
): ScreenPoint => {
  'worklet';
  const factor = scalePt / (1 + computeDotProduct(direction, forward));
  return {
    x: width / 2 + factor * computeDotProduct(direction, right),
    y: height / 2 - factor * computeDotProduct(direction, up),
  };
};

/** The cosine of the largest angle from `forward` that can lie within `marginPt` of the viewport. */
export const computeMinDepth = (
  { width, height, scalePt }: SkyCamera,
  marginPt: number,
) => {
  'worklet';
  return Math.cos(
    2 * Math.atan((Math.hypot(width, height) / 2 + marginPt) / scalePt),
  );
};

/** Those of the packed `vectors` that lie within `marginPt` of the viewport. */
export const projectVisiblePoints = (
  camera: SkyCamera,
  vectors: Float32Array,
  marginPt: number,
) => {
  'worklet';
  // Every star passes this loop in every frame, and Hermes inlines neither calls nor property reads.
  const { x: rightX, y: rightY, z: rightZ } = camera.right;
  const { x: upX, y: upY, z: upZ } = camera.up;
  const { x: forwardX, y: forwardY, z: forwardZ } = camera.forward;
  const { scalePt } = camera;
  const centerX = camera.width / 2;
  const centerY = camera.height / 2;
  const maxOffsetX = centerX + marginPt;
  const maxOffsetY = centerY + marginPt;
  const minDepth = computeMinDepth(camera, marginPt);
  const { length } = vectors;
  const points: ScreenPoint[] = [];

  for (let index = 0; index < length; index += VECTOR_LENGTH) {
    const x = vectors[index] ?? 0;
    const y = vectors[index + 1] ?? 0;
    const z = vectors[index + 2] ?? 0;
    const depth = x * forwardX + y * forwardY + z * forwardZ;
    if (depth <= minDepth) continue;
    const factor = scalePt / (1 + depth);
    const offsetX = factor * (x * rightX + y * rightY + z * rightZ);
    if (offsetX > maxOffsetX || -offsetX > maxOffsetX) continue;
    const offsetY = factor * (x * upX + y * upY + z * upZ);
    if (offsetY > maxOffsetY || -offsetY > maxOffsetY) continue;
    points.push({ x: centerX + offsetX, y: centerY - offsetY });
  }
  return points;
};

/** The vertices of those `polylines` that can reach the viewport. */
export const projectPolylines = (camera: SkyCamera, polylines: Polyline[]) => {
  'worklet';
  const viewRadiusRad = Math.acos(computeMinDepth(camera, 0));
  return polylines
    .filter(
      ({ center, radiusRad }) =>
        computeDotProduct(center, camera.forward) >
        Math.cos(viewRadiusRad + radiusRad),
    )
    .map(({ vectors }) => projectVisiblePoints(camera, vectors, Infinity));
};

/** The horizon is a closed line on the screen. It encloses the sky when looking up, and the ground when looking down. */
export const projectHorizon = (camera: SkyCamera, vectors: Float32Array) => {
  'worklet';
  const points = projectVisiblePoints(camera, vectors, Infinity);
  let previous = points.at(-1) ?? { x: 0, y: 0 };
  let signedArea = 0;

  for (const point of points) {
    signedArea += previous.x * point.y - point.x * previous.y;
    previous = point;
  }
  return { points, isGroundInside: signedArea > 0 };
};
