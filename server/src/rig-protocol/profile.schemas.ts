import { z } from 'zod';

import {
  latitudeSchema,
  longitudeSchema,
  nameSchema,
  readingSchema,
} from './values.schemas.ts';

const horizonPointSchema = z
  .object({ azDeg: z.number(), altDeg: z.number() })
  .meta({ id: 'HorizonPoint' });

const opticsSchema = z
  .object({
    focalLengthMm: readingSchema,
    focalRatio: readingSchema,
    cameraName: nameSchema.nullable(),
    pixelSizeUm: readingSchema,
    sensorWidthPx: readingSchema,
    sensorHeightPx: readingSchema,
    isColorSensor: z.boolean().nullable(),
  })
  .meta({ id: 'Optics' });

export const rigProfileSchema = z
  .object({
    site: z
      .object({
        lat: latitudeSchema,
        lon: longitudeSchema,
        elevationM: z.number(),
      })
      .nullable(),
    horizon: z
      .array(horizonPointSchema)
      .max(3601)
      .describe('Sorted by azimuth; empty without a custom horizon'),
    optics: opticsSchema,
    filters: z.array(nameSchema).max(64),
    hasPolarAlignmentPlugin: z.boolean(),
  })
  .meta({ id: 'RigProfile' });

export type RigProfile = z.infer<typeof rigProfileSchema>;
