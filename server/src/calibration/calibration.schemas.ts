import { z } from 'zod';

import { idParamsSchema } from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import {
  readingSchema,
  timestampSchema,
} from '../rig-protocol/values.schemas.ts';

const calibrationSetSchema = z
  .object({
    id: z.string(),
    frameType: z.enum(['dark', 'flat', 'bias']),
    frameCount: z.int(),
    isMaster: z.boolean(),
    cameraName: z.string().nullable(),
    filter: z.string().nullable(),
    exposureSec: readingSchema,
    gain: readingSchema,
    offset: readingSchema,
    binning: readingSchema,
    sensorTempC: readingSchema,
    capturedAt: timestampSchema,
    sizeBytes: z.int(),
  })
  .meta({ id: 'CalibrationSet' });

export const calibrationLibrarySchema = z
  .object({ sets: z.array(calibrationSetSchema) })
  .meta({ id: 'CalibrationLibrary' });

export const calibrationOperations = {
  getCalibrationLibrary: {
    method: 'get',
    path: '/api/calibration',
    summary: 'List darks, flats and biases, grouped by their settings',
    response: calibrationLibrarySchema,
  },
  deleteCalibrationSet: {
    method: 'delete',
    path: '/api/calibration/{id}',
    summary:
      'Delete a set from the server; recent images are developed again without it',
    params: idParamsSchema,
    response: calibrationLibrarySchema,
  },
} satisfies Operations;

export type CalibrationLibrary = z.infer<typeof calibrationLibrarySchema>;
