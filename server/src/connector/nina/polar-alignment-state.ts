import { z } from 'zod';

import type { PolarAlignment } from '../../rig-protocol/polar-alignment.schemas.ts';
import { sanitizeMessage } from '../support/text.ts';

/** The plugin ends by itself, without a message, once the total error is within this. */
export const ALIGNMENT_TOLERANCE_ARCMIN = 1;

const ARCMIN_PER_DEGREE = 60;
const MEASUREMENT_POINT_COUNT = 3;

/** All three are in degrees. */
const errorsSchema = z.object({
  AzimuthError: z.number(),
  AltitudeError: z.number(),
  TotalError: z.number(),
});

/** Echoes such as `started procedure` match neither form: they are sent even when nothing starts. */
export const alignmentUpdateSchema = z.union([
  errorsSchema,
  z.object({ Status: z.string() }),
]);

function getCorrection(
  errors: z.infer<typeof errorsSchema>,
  isSouthern: boolean,
) {
  const isTooHigh = errors.AltitudeError > 0 !== isSouthern;
  return {
    totalErrorArcmin: Math.abs(errors.TotalError) * ARCMIN_PER_DEGREE,
    azimuthErrorArcmin: Math.abs(errors.AzimuthError) * ARCMIN_PER_DEGREE,
    azimuthDirection: errors.AzimuthError > 0 ? 'left' : 'right',
    altitudeErrorArcmin: Math.abs(errors.AltitudeError) * ARCMIN_PER_DEGREE,
    altitudeDirection: isTooHigh ? 'down' : 'up',
  } as const;
}

function applyStatus(
  alignment: PolarAlignment,
  status: string,
): PolarAlignment {
  const message = sanitizeMessage(status);
  if (message === '' || message === alignment.message) return alignment;
  const isPointMeasured =
    alignment.state === 'measuring' && /^Moving to next point/i.test(message);
  const measuredPointCount = isPointMeasured
    ? Math.min(alignment.measuredPointCount + 1, MEASUREMENT_POINT_COUNT - 1)
    : alignment.measuredPointCount;
  return { ...alignment, message, measuredPointCount };
}

export function applyAlignmentUpdate(
  alignment: PolarAlignment,
  update: z.infer<typeof alignmentUpdateSchema>,
  latitudeDeg: number,
): PolarAlignment {
  if ('Status' in update) return applyStatus(alignment, update.Status);
  const correction = getCorrection(update, latitudeDeg < 0);
  const isAligned = correction.totalErrorArcmin <= ALIGNMENT_TOLERANCE_ARCMIN;
  return {
    state: isAligned ? 'finished' : 'adjusting',
    measuredPointCount: MEASUREMENT_POINT_COUNT,
    message: null,
    correction,
  };
}
