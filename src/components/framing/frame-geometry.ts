import type { Equatorial } from '@/astronomy/astronomy.types';
import { computePlacement, type FramingView } from '@/astronomy/framing-view';

/** From the frame's top edge to the centre of its rotation handle. */
export const HANDLE_OFFSET_PT = 36;

/** Moves a view from the middle of the canvas to `position`, with its top towards `positionAngleDeg`. */
export const createSkyTransform = (
  view: FramingView,
  position: Equatorial,
  positionAngleDeg: number,
  scale: number,
) => {
  'worklet';
  const { x, y, clockwiseRad } = computePlacement(
    view,
    position,
    positionAngleDeg,
  );
  // A tiny angle would otherwise be written with an exponent.
  return [
    { translateX: x },
    { translateY: y },
    { rotate: `${clockwiseRad.toFixed(5)}rad` },
    { scale },
  ];
};

export const computeHandlePoint = (
  view: FramingView,
  center: Equatorial,
  rotationDeg: number,
  frameHeightDeg: number,
) => {
  'worklet';
  const { x, y, clockwiseRad } = computePlacement(view, center, rotationDeg);
  const distancePt =
    (frameHeightDeg * view.scalePtPerDeg) / 2 + HANDLE_OFFSET_PT;
  return {
    x: x + distancePt * Math.sin(clockwiseRad),
    y: y - distancePt * Math.cos(clockwiseRad),
  };
};
