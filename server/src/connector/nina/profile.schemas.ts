import { z } from 'zod';

import {
  createListSchema,
  numberSchema,
  textSchema,
} from './values.schemas.ts';

const deviceSettingsSchema = z.object({ Id: textSchema }).optional();

/** The profile also holds API keys. Parsing discards everything but these fields. */
export const ninaProfileSchema = z.object({
  AstrometrySettings: z.object({
    Latitude: numberSchema,
    Longitude: numberSchema,
    Elevation: numberSchema,
  }),
  TelescopeSettings: z.object({
    Id: textSchema,
    FocalLength: numberSchema,
    FocalRatio: numberSchema,
  }),
  FilterWheelSettings: z.object({
    Id: textSchema,
    FilterWheelFilters: createListSchema(z.object({ Name: textSchema })),
  }),
  GuiderSettings: z.object({ GuiderName: textSchema }).optional(),
  CameraSettings: deviceSettingsSchema,
  FocuserSettings: deviceSettingsSchema,
  RotatorSettings: deviceSettingsSchema,
  FlatDeviceSettings: deviceSettingsSchema,
  ImageFileSettings: z.object({ FilePath: textSchema }),
});

export const ninaHorizonSchema = z.object({
  Altitudes: createListSchema(numberSchema),
  Azimuths: createListSchema(numberSchema),
});

export type NinaProfile = z.infer<typeof ninaProfileSchema>;
export type NinaHorizon = z.infer<typeof ninaHorizonSchema>;
