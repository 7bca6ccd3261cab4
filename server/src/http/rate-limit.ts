import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { MINUTE_MS } from '../time.ts';
import { ApiError } from './api-error.ts';
import type { Operation } from './operation.ts';

const WINDOW_MINUTES = 15;

export const MAX_ATTEMPT_COUNT = 10;

export function createRateLimiter(
  mode: NonNullable<Operation['rateLimit']>,
): RequestHandler {
  return rateLimit({
    windowMs: WINDOW_MINUTES * MINUTE_MS,
    limit: MAX_ATTEMPT_COUNT,
    skipSuccessfulRequests: mode === 'failures',
    handler: (_request, _response, next) =>
      next(
        new ApiError(
          'rate_limited',
          `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`,
        ),
      ),
  });
}
