/**
 * Reports are HTTP requests that the connector stores on disk and sends in order, until
 * each is acknowledged. The server therefore treats a repeated report as a success.
 */
import { z } from 'zod';

import { focusPointSchema } from './devices.schemas.ts';
import {
  createTextSchema,
  decDegSchema,
  fractionSchema,
  messageSchema,
  nameSchema,
  raHoursSchema,
  readingSchema,
  stepStateSchema,
  timestampSchema,
} from './values.schemas.ts';

export const MAX_ORIGINAL_BYTES = 2 * 1024 ** 3;
export const MAX_UPLOAD_CHUNK_BYTES = 8 * 1024 ** 2;
export const MAX_PREVIEW_BASE64_LENGTH = 3 * 1024 ** 2;

export const endStepSchema = z
  .strictObject({ name: nameSchema, state: stepStateSchema })
  .meta({ id: 'EndStep' });

export const captureReportSchema = z.object({
  runId: z
    .uuid()
    .nullable()
    .describe(
      "From startSequence; chosen by the connector for a sequence started at the rig's PC; null for an end-only sequence",
    ),
  at: timestampSchema,
  state: z
    .enum(['running', 'ending', 'ended', 'finished', 'stopped', 'failed'])
    .describe(
      'ended: the mount was seen parked. finished: the sequence completed without parking',
    ),
  message: messageSchema
    .nullable()
    .describe('The cause of a failure or of an early end'),
  targetName: nameSchema.nullable(),
  activity: nameSchema
    .nullable()
    .describe("The running instruction, in N.I.N.A.'s words"),
  exposureSec: readingSchema.describe(
    'Of the running exposure instruction; null during any other',
  ),
  isWaiting: z
    .boolean()
    .describe(
      'True while the activity waits for a time, an altitude or safe conditions, and so may last for hours',
    ),
  progress: fractionSchema.nullable(),
  plannedFrameCount: z.int32().min(0).nullable(),
  remainingExposureSec: readingSchema,
  endSteps: z.array(endStepSchema).max(50),
});

export const autofocusPayloadSchema = z
  .strictObject({
    position: readingSchema,
    hfr: readingSchema,
    filter: nameSchema.nullable(),
    temperatureC: readingSchema,
    durationSec: readingSchema,
    points: z.array(focusPointSchema).max(200),
  })
  .meta({ id: 'AutofocusPayload' });

export const plateSolvePayloadSchema = z
  .strictObject({
    solved: z.boolean(),
    raHours: raHoursSchema.nullable(),
    decDeg: decDegSchema.nullable(),
    rotationDeg: readingSchema,
  })
  .meta({ id: 'PlateSolvePayload' });

export const meridianFlipPayloadSchema = z
  .strictObject({
    flipped: z.boolean(),
    pierSide: z.enum(['east', 'west', 'unknown']),
    durationSec: readingSchema,
  })
  .meta({ id: 'MeridianFlipPayload' });

const eventReportBaseSchema = z.object({
  key: nameSchema.describe('Identifies the event on this rig'),
  at: timestampSchema,
});

export const eventReportSchema = z.discriminatedUnion('type', [
  eventReportBaseSchema.extend({
    type: z.literal('autofocus'),
    payload: autofocusPayloadSchema,
  }),
  eventReportBaseSchema.extend({
    type: z.literal('platesolve'),
    payload: plateSolvePayloadSchema,
  }),
  eventReportBaseSchema.extend({
    type: z.literal('meridianflip'),
    payload: meridianFlipPayloadSchema,
  }),
  eventReportBaseSchema.extend({
    type: z.enum(['error', 'info']),
    summary: nameSchema,
    detail: messageSchema.nullable(),
  }),
]);

export const frameReportSchema = z.object({
  sha256: z
    .string()
    .regex(/^[0-9a-f]{64}$/)
    .describe('Of the original; identifies the frame within the account'),
  sizeBytes: z.int().min(1).max(MAX_ORIGINAL_BYTES),
  fileName: createTextSchema(500).min(1).describe('For display only'),
  frameType: z
    .enum(['light', 'snapshot', 'dark', 'flat', 'bias'])
    .nullable()
    .describe(
      'Null for a file found on disk: the server then reads the type from its header',
    ),
  isCalibrationImport: z
    .boolean()
    .describe('An imported file is kept only when it is a dark, flat or bias'),
  runId: z.uuid().nullable(),
  at: timestampSchema,
  targetName: nameSchema.nullable(),
  filter: nameSchema.nullable(),
  exposureSec: readingSchema,
  hfr: readingSchema,
  stars: z.int32().min(0).nullable(),
  guidingRmsArcsec: readingSchema,
  sensorTempC: readingSchema,
  focusPos: z.int32().nullable(),
  previewJpegBase64: z.string().max(MAX_PREVIEW_BASE64_LENGTH).nullable(),
});

export const uploadStatusSchema = z.object({
  receivedBytes: z
    .int()
    .min(0)
    .describe('Durably stored; the offset of the next chunk'),
  isComplete: z.boolean(),
});

export type EndStep = z.infer<typeof endStepSchema>;
export type CaptureReport = z.infer<typeof captureReportSchema>;
export type EventReport = z.infer<typeof eventReportSchema>;
export type FrameReport = z.infer<typeof frameReportSchema>;
export type UploadStatus = z.infer<typeof uploadStatusSchema>;
