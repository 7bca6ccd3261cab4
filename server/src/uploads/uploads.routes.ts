import { promisify } from 'node:util';

import express, {
  type Request,
  type RequestHandler,
  type Response,
} from 'express';

import { ApiError } from '../http/api-error.ts';
import { defineRoutes } from '../http/route.ts';
import { MAX_UPLOAD_CHUNK_BYTES } from '../rig-protocol/reports.schemas.ts';
import { saveFrameReport } from './frame-reports.ts';
import { uploadOperations } from './uploads.schemas.ts';
import { appendUpload, cancelUpload, getUpload } from './uploads.service.ts';

const rawParser: RequestHandler = express.raw({
  limit: MAX_UPLOAD_CHUNK_BYTES,
});
const readRawBody = promisify(rawParser);

/** The whole chunk is received first, so a slow or aborted request holds no lock and writes nothing. */
async function readChunkContent(
  request: Request,
  response: Response,
): Promise<Buffer> {
  await readRawBody(request, response);
  const body: unknown = request.body;
  if (!Buffer.isBuffer(body))
    throw new ApiError(
      'invalid_request',
      'body: Expected application/octet-stream',
    );
  return body;
}

export const uploadRoutes = defineRoutes(uploadOperations, {
  reportFrame: (context, { accountId, body }) =>
    saveFrameReport(context, accountId, body),
  getUpload: (context, { accountId, params }) =>
    getUpload(context, { accountId, ...params }),
  appendUpload: async (
    context,
    { accountId, params, query, request, response },
  ) =>
    appendUpload(
      context,
      { accountId, ...params },
      {
        offset: query.offset,
        content: await readChunkContent(request, response),
      },
    ),
  cancelUpload: (context, { accountId, params, body }) =>
    cancelUpload(context, { accountId, ...params }, body.reason),
});
