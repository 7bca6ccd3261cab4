import type { ScreenPoint } from '../astronomy.types';
import {
  computeMinDepth,
  projectDirection,
  type SkyCamera,
} from './projection';
import type {
  AnnotationKind,
  MeasuredAnnotation,
  PlacedAnnotation,
  Rectangle,
} from './sky-map.types';
import { computeDotProduct } from './vector';

export const MARKER_RADII_PT: Record<AnnotationKind, number> = {
  telescope: 18,
  compass: 6,
  sun: 13,
  moon: 13,
  planet: 4,
  target: 10,
  star: 4,
  constellation: 0,
};

/** Markers that stay where their label has no room, because the sky would be wrong without them. */
const ALWAYS_MARKED_KINDS: AnnotationKind[] = [
  'telescope',
  'sun',
  'moon',
  'planet',
];

const LABEL_GAP_PT = 3;
const TAP_RADIUS_PT = 26;

const overlapsAnyRectangle = (bounds: Rectangle, others: Rectangle[]) => {
  'worklet';
  return others.some(
    (other) =>
      bounds.top < other.bottom + LABEL_GAP_PT &&
      other.top < bounds.bottom + LABEL_GAP_PT &&
      bounds.left < other.right + LABEL_GAP_PT &&
      other.left < bounds.right + LABEL_GAP_PT,
  );
};

/** The first free position below, above, right or left of the marker that is wholly on screen. */
const findLabelBounds = (
  camera: SkyCamera,
  { kind, labelWidthPt, labelHeightPt }: MeasuredAnnotation,
  { x, y }: ScreenPoint,
  occupied: Rectangle[],
) => {
  'worklet';
  const distancePt = MARKER_RADII_PT[kind] + LABEL_GAP_PT;
  const corners = [
    { left: x - labelWidthPt / 2, top: y + distancePt },
    { left: x - labelWidthPt / 2, top: y - distancePt - labelHeightPt },
    { left: x + distancePt, top: y - labelHeightPt / 2 },
    { left: x - distancePt - labelWidthPt, top: y - labelHeightPt / 2 },
  ];

  for (const { left, top } of corners) {
    const bounds = {
      left,
      top,
      right: left + labelWidthPt,
      bottom: top + labelHeightPt,
    };
    const isOnScreen =
      left >= LABEL_GAP_PT &&
      top >= 0 &&
      bounds.right <= camera.width - LABEL_GAP_PT &&
      bounds.bottom <= camera.height;
    if (isOnScreen && !overlapsAnyRectangle(bounds, occupied)) return bounds;
  }
  return null;
};

/** Places `annotations`, most important first, so that no label overlaps another, a marker or one of `obstacles`. */
export const placeAnnotations = (
  camera: SkyCamera,
  annotations: MeasuredAnnotation[],
  obstacles: Rectangle[],
) => {
  'worklet';
  const minDepth = computeMinDepth(camera, 0);
  const occupied = obstacles.slice();
  const placed: PlacedAnnotation[] = [];

  for (const annotation of annotations) {
    const { kind, direction, minZoom = 0 } = annotation;
    if (
      camera.zoom < minZoom ||
      computeDotProduct(direction, camera.forward) < minDepth
    )
      continue;
    const { x, y } = projectDirection(camera, direction);
    if (x < 0 || x > camera.width || y < 0 || y > camera.height) continue;

    const radiusPt = MARKER_RADII_PT[kind];
    const markerBounds = {
      left: x - radiusPt,
      top: y - radiusPt,
      right: x + radiusPt,
      bottom: y + radiusPt,
    };
    const isOptional = !ALWAYS_MARKED_KINDS.includes(kind);
    if (isOptional && overlapsAnyRectangle(markerBounds, occupied)) continue;
    const labelBounds = findLabelBounds(camera, annotation, { x, y }, occupied);
    if (isOptional && !labelBounds) continue;

    placed.push({ annotation, x, y, labelBounds });
    occupied.push(markerBounds);
    if (labelBounds) occupied.push(labelBounds);
  }
  return placed;
};

/** The object whose marker is nearest to `tap` within a thumb's reach, or whose label is under it. */
export const findTappedObjectId = (
  placed: PlacedAnnotation[],
  tap: ScreenPoint,
) => {
  'worklet';
  const tapBounds = { left: tap.x, top: tap.y, right: tap.x, bottom: tap.y };
  let nearestId: string | undefined;
  let nearestDistancePt = TAP_RADIUS_PT;

  for (const { annotation, x, y, labelBounds } of placed) {
    const isOnLabel =
      labelBounds && overlapsAnyRectangle(tapBounds, [labelBounds]);
    const distancePt = isOnLabel ? 0 : Math.hypot(tap.x - x, tap.y - y);
    if (annotation.objectId && distancePt < nearestDistancePt) {
      nearestId = annotation.objectId;
      nearestDistancePt = distancePt;
    }
  }
  return nearestId;
};
