import { z } from 'zod';

import {
  createListSchema,
  numberSchema,
  textSchema,
} from './values.schemas.ts';

/** The profile also holds API keys. Parsing discards everything but these fields. */
export const ninaProfileSchema = z.object({
  AstrometrySettings: z.object({
    Latitude: numberSchema,
    Longitude: numberSchema,
    Elevation: numberSchema,
  }),
  TelescopeSettings: z.object({
    FocalLength: numberSchema,
    FocalRatio: numberSchema,
  }),
  FilterWheelSettings: z.object({
    FilterWheelFilters: createListSchema(z.object({ Name: textSchema })),
  }),
  ImageFileSettings: z.object({ FilePath: textSchema }),
});

export const ninaHorizonSchema = z.object({
  Altitudes: createListSchema(numberSchema),
  Azimuths: createListSchema(numberSchema),
});

export type NinaProfile = z.infer<typeof ninaProfileSchema>;
export type NinaHorizon = z.infer<typeof ninaHorizonSchema>;
