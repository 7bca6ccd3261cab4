import { z } from 'zod';

import {
  createTextSchema,
  decDegSchema,
  nameSchema,
  raHoursSchema,
  rotationDegSchema,
  timestampSchema,
} from './values.schemas.ts';

const exposureRowSchema = z
  .strictObject({
    filter: nameSchema.nullable().describe('Null keeps the current filter'),
    exposureSec: z.number().positive().max(3600),
    count: z.int().min(1).max(9999),
    gain: z
      .int()
      .min(0)
      .max(1_000_000)
      .nullable()
      .describe("Null uses the camera's default"),
  })
  .meta({ id: 'ExposureRow' });

export const sequenceTargetSchema = z
  .strictObject({
    objectId: nameSchema,
    name: nameSchema,
    centerRa: raHoursSchema,
    centerDec: decDegSchema,
    rotationDeg: rotationDegSchema,
    exposures: z.array(exposureRowSchema).max(20),
  })
  .meta({ id: 'SequenceTarget' });

export const captureOptionsSchema = z.strictObject({
  coolingTempC: z
    .number()
    .min(-50)
    .max(30)
    .nullable()
    .describe('Null leaves the cooler alone'),
  ditherEveryFrames: z.int().min(0).max(100).describe('0 turns dithering off'),
  autofocus: z.boolean(),
  minAltitudeDeg: z.number().min(0).max(85),
});

const sequencePlanSchema = captureOptionsSchema.extend({
  name: nameSchema,
  targets: z.array(sequenceTargetSchema).min(1),
  endAt: timestampSchema
    .nullable()
    .describe('Capture ends at this time or at dawn, whichever is first'),
});

export const savedSequenceNameSchema = createTextSchema(500).min(1);

/** A plan from which the connector generates a sequence file, or a file saved in N.I.N.A. */
export const sequenceSourceSchema = z.discriminatedUnion('origin', [
  z.object({ origin: z.literal('app'), plan: sequencePlanSchema }),
  z.object({ origin: z.literal('nina'), name: savedSequenceNameSchema }),
]);

export type SequenceTarget = z.infer<typeof sequenceTargetSchema>;
export type SequencePlan = z.infer<typeof sequencePlanSchema>;
export type SequenceSource = z.infer<typeof sequenceSourceSchema>;
