import type { IncomingMessage } from 'node:http';

import { ApiError } from './api-error.ts';

export function getBearerToken(request: IncomingMessage): string {
  const token = /^Bearer (\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) throw new ApiError('unauthorized', 'Sign in to continue.');
  return token;
}
