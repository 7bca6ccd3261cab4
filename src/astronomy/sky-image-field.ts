import { clampValue } from '@/helpers/clamp-value';

import type { Equatorial, ViewportSize } from './astronomy.types';
import {
  type FramingView,
  projectPosition,
  unprojectPoint,
} from './framing-view';

/** The server's limits. */
const MIN_FIELD_DEG = 0.02;
const MAX_FIELD_DEG = 90;

/** A new image is this much wider than the viewport, so that small moves need no other. */
const OVERSCAN_RATIO = 1.3;

/** An image that is magnified beyond this ratio is replaced by a sharper one. */
const MAX_MAGNIFICATION = 1.5;

/** A square sky image, north up at its own centre. */
export interface SkyImageField extends Equatorial {
  /** The side, in tangent-plane degrees. */
  fieldDeg: number;
}

const coversViewport = (
  field: SkyImageField,
  view: FramingView,
  { width, height }: ViewportSize,
) =>
  [-width / 2, width / 2]
    .flatMap((x) =>
      [-height / 2, height / 2].map((y) => unprojectPoint(view, { x, y })),
    )
    .map((corner) =>
      projectPosition({ center: field, scalePtPerDeg: 1 }, corner),
    )
    .every(
      ({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) <= field.fieldDeg / 2,
    );

/** Returns `currentField` while it fills the viewport and is sharp enough, else a field around the view. */
export const selectSkyImageField = (
  view: FramingView,
  viewport: ViewportSize,
  currentField?: SkyImageField,
): SkyImageField => {
  const spanDeg =
    Math.max(viewport.width, viewport.height) / view.scalePtPerDeg;
  // Rounding lets phones of similar size share the server's cached image.
  const fieldDeg = clampValue(
    Number((spanDeg * OVERSCAN_RATIO).toPrecision(2)),
    MIN_FIELD_DEG,
    MAX_FIELD_DEG,
  );
  const { raHours, decDeg } = view.center;
  const newField = { raHours, decDeg, fieldDeg };
  if (!currentField) return newField;

  const isUnchanged =
    currentField.raHours === raHours &&
    currentField.decDeg === decDeg &&
    currentField.fieldDeg === fieldDeg;
  const isSufficient =
    currentField.fieldDeg <= fieldDeg * MAX_MAGNIFICATION &&
    coversViewport(currentField, view, viewport);
  return isUnchanged || isSufficient ? currentField : newField;
};
