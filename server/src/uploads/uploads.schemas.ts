import { z } from 'zod';

import type { Operations } from '../http/operation.ts';
import {
  frameReportSchema,
  MAX_PREVIEW_BASE64_LENGTH,
  uploadStatusSchema,
} from '../rig-protocol/reports.schemas.ts';
import { messageSchema } from '../rig-protocol/values.schemas.ts';

const MAX_FRAME_METADATA_BYTES = 16 * 1024;

const uploadParamsSchema = frameReportSchema.pick({ sha256: true });

export const uploadOperations = {
  reportFrame: {
    method: 'post',
    path: '/api/connector/frames',
    summary: "Store a frame's metrics and preview, and expect its original",
    access: 'rig',
    body: frameReportSchema,
    maxBodyBytes: MAX_PREVIEW_BASE64_LENGTH + MAX_FRAME_METADATA_BYTES,
  },
  getUpload: {
    method: 'get',
    path: '/api/connector/uploads/{sha256}',
    summary:
      'Get the offset at which an upload resumes; 507 while storage is full',
    access: 'rig',
    params: uploadParamsSchema,
    response: uploadStatusSchema,
  },
  appendUpload: {
    method: 'patch',
    path: '/api/connector/uploads/{sha256}',
    summary:
      'Append a chunk; 409 at a wrong offset, 422 on a checksum mismatch, 507 while storage is full',
    access: 'rig',
    params: uploadParamsSchema,
    query: z.object({ offset: z.coerce.number().int().min(0) }),
    requestMediaType: 'application/octet-stream',
    response: uploadStatusSchema,
  },
  cancelUpload: {
    method: 'post',
    path: '/api/connector/uploads/{sha256}/cancel',
    summary:
      'Declare that an original will never arrive, so that its run stops waiting',
    access: 'rig',
    params: uploadParamsSchema,
    body: z.object({ reason: messageSchema }),
  },
} satisfies Operations;
