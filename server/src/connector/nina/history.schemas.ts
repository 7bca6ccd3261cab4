import { z } from 'zod';

import { flagSchema, numberSchema, textSchema } from './values.schemas.ts';

export const historyEventSchema = z.object({
  Event: textSchema,
  Time: textSchema,
  Position: numberSchema,
  HFR: numberSchema,
  Entity: textSchema,
  Error: textSchema,
  IsSafe: flagSchema,
});

export const imageEntrySchema = z.object({
  Filename: textSchema,
  Date: textSchema,
  ImageType: textSchema,
  TargetName: textSchema,
  Filter: textSchema,
  ExposureTime: numberSchema,
  HFR: numberSchema,
  Stars: numberSchema,
  RmsText: textSchema,
  Temperature: numberSchema,
});

/** A live event has neither a time nor an index, so it only prompts a read of the histories. */
export const socketEventSchema = z.object({
  Event: z.string(),
  ImageStatistics: imageEntrySchema.nullish(),
});

export const logLineSchema = z.object({
  Timestamp: textSchema,
  Level: textSchema,
  Message: textSchema,
});

export type HistoryEvent = z.infer<typeof historyEventSchema>;
export type ImageEntry = z.infer<typeof imageEntrySchema>;
export type LogLine = z.infer<typeof logLineSchema>;
