import { RADIANS_PER_DEGREE } from '../angles';
import type { ScreenPoint, ViewportSize } from '../astronomy.types';
import { type Attitude, computeScreenBasis } from './attitude';
import {
  type Basis,
  computeDotProduct,
  transformVector,
  type Vector,
} from './vector';

/** The angle across the viewport's longer side at zoom 1. */
const BASE_FIELD_DEG = 110;

/** Keeps the direction opposite the view finite. */
const MIN_DENOMINATOR = 0.0000002;

/** No constellation or grid line is longer. */
const MAX_SEGMENT_LENGTH_DEG = 27;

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

const projectComponents = (
  { right, up, forward, scalePt, width, height }: SkyCamera,
  x: number,
  y: number,
  z: number,
): ScreenPoint => {
  'worklet';
  const factor =
    scalePt /
    (1 + MIN_DENOMINATOR + x * forward.x + y * forward.y + z * forward.z);
  return {
    x: width / 2 + factor * (x * right.x + y * right.y + z * right.z),
    y: height / 2 - factor * (x * up.x + y * up.y + z * up.z),
  };
};

export const projectDirection = (camera: SkyCamera, { x, y, z }: Vector) => {
  'worklet';
  return projectComponents(camera, x, y, z);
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
  // This loop visits every star in every frame, so it reads only local variables.
  const { x: forwardX, y: forwardY, z: forwardZ } = camera.forward;
  const minDepth = computeMinDepth(camera, marginPt);
  const maxX = camera.width + marginPt;
  const maxY = camera.height + marginPt;
  const { length } = vectors;
  const points: ScreenPoint[] = [];

  for (let index = 0; index < length; index += VECTOR_LENGTH) {
    const x = vectors[index] ?? 0;
    const y = vectors[index + 1] ?? 0;
    const z = vectors[index + 2] ?? 0;
    if (x * forwardX + y * forwardY + z * forwardZ < minDepth) continue;
    const point = projectComponents(camera, x, y, z);
    if (
      point.x > -marginPt &&
      point.x < maxX &&
      point.y > -marginPt &&
      point.y < maxY
    )
      points.push(point);
  }
  return points;
};

const readVector = (vectors: Float32Array, index: number): Vector => {
  'worklet';
  return {
    x: vectors[index] ?? 0,
    y: vectors[index + 1] ?? 0,
    z: vectors[index + 2] ?? 0,
  };
};

/** Both ends of each line in `vectors` that starts near enough to cross the viewport. */
export const projectSegments = (camera: SkyCamera, vectors: Float32Array) => {
  'worklet';
  const radiusRad = Math.acos(computeMinDepth(camera, 0));
  const minDepth = Math.cos(
    radiusRad + MAX_SEGMENT_LENGTH_DEG * RADIANS_PER_DEGREE,
  );
  const points: ScreenPoint[] = [];

  for (let index = 0; index < vectors.length; index += 2 * VECTOR_LENGTH) {
    const start = readVector(vectors, index);
    if (computeDotProduct(start, camera.forward) < minDepth) continue;
    points.push(
      projectDirection(camera, start),
      projectDirection(camera, readVector(vectors, index + VECTOR_LENGTH)),
    );
  }
  return points;
};

/** The horizon is a closed line on the screen. It encloses the sky when looking up, and the ground when looking down. */
export const projectHorizon = (camera: SkyCamera, vectors: Float32Array) => {
  'worklet';
  const points: ScreenPoint[] = [];
  let previous = projectDirection(
    camera,
    readVector(vectors, vectors.length - VECTOR_LENGTH),
  );
  let signedArea = 0;

  for (let index = 0; index < vectors.length; index += VECTOR_LENGTH) {
    const point = projectDirection(camera, readVector(vectors, index));
    signedArea += previous.x * point.y - point.x * previous.y;
    points.push(point);
    previous = point;
  }
  return { points, isGroundInside: signedArea > 0 };
};
