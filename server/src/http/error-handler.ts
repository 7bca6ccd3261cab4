import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import { ApiError } from './api-error.ts';

/** The shape of the errors that Express raises for a bad body, path or file request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;

  switch (clientErrorSchema.safeParse(error).data?.status) {
    case undefined:
      return new ApiError(
        'internal',
        'The server ran into a problem. Try again in a moment.',
      );
    case 404:
      return new ApiError('not_found', 'This file does not exist.');
    case 413:
      return new ApiError('too_large', 'The request is too large.');
    default:
      return new ApiError('invalid_request', 'The request is malformed.');
  }
}

/** Express recognizes an error handler by its four parameters. */
export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction,
): void {
  const { code, message, status } = convertToApiError(error);
  if (code === 'internal') request.log.error({ err: error }, 'Request failed');

  if (response.headersSent) response.destroy();
  else
    response
      .status(status)
      .type('json')
      .set('Cache-Control', 'no-store')
      .json({ code, message });
}
