import { z } from 'zod';

import { messageSchema } from './values.schemas.ts';

const polarCorrectionSchema = z
  .object({
    totalErrorArcmin: z.number().min(0),
    azimuthErrorArcmin: z.number().min(0),
    azimuthDirection: z.enum(['left', 'right']),
    altitudeErrorArcmin: z.number().min(0),
    altitudeDirection: z.enum(['up', 'down']),
  })
  .meta({
    id: 'PolarCorrection',
    description:
      "Directions say how to move the mount, in the rig's hemisphere",
  });

export const polarAlignmentSchema = z
  .object({
    state: z.enum(['idle', 'measuring', 'adjusting', 'finished', 'failed']),
    measuredPointCount: z.int().min(0).max(3),
    message: messageSchema
      .nullable()
      .describe('The current activity, or the cause of a failure'),
    correction: polarCorrectionSchema.nullable(),
  })
  .meta({ id: 'PolarAlignment' });

export type PolarAlignment = z.infer<typeof polarAlignmentSchema>;

export const IDLE_POLAR_ALIGNMENT: PolarAlignment = {
  state: 'idle',
  measuredPointCount: 0,
  message: null,
  correction: null,
};
