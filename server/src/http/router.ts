import { promisify } from 'node:util';

import express, { type Request, type RequestHandler, Router } from 'express';

import { authenticateSession } from '../auth/auth.service.ts';
import type { ServerContext } from '../context.ts';
import { authenticateRig } from '../rigs/pairing.service.ts';
import { ApiError } from './api-error.ts';
import { getBearerToken } from './bearer-token.ts';
import type { Operation } from './operation.ts';
import { createRateLimiter } from './rate-limit.ts';
import type { RequestPart, Route } from './route.ts';

const DEFAULT_MAX_BODY_BYTES = 256 * 1024;

async function authenticateCaller(
  context: ServerContext,
  operation: Operation,
  request: Request,
): Promise<object> {
  if (operation.access === 'public') return {};
  const token = getBearerToken(request);
  return operation.access === 'rig'
    ? authenticateRig(context, token)
    : authenticateSession(context, token);
}

function parseRequestPart(
  operation: Operation,
  request: Request,
  part: RequestPart,
): unknown {
  const result = operation[part]?.safeParse(request[part]);
  const issue = result?.error?.issues[0];
  if (issue)
    throw new ApiError(
      'invalid_request',
      `${issue.path.join('.') || part}: ${issue.message}`,
    );
  return result?.data;
}

function createRequestHandler(
  context: ServerContext,
  { operation, handleRequest }: Route,
): RequestHandler {
  const jsonParser: RequestHandler = express.json({
    limit: operation.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES,
  });
  const readJsonBody = promisify(jsonParser);

  return async (request, response) => {
    const caller = await authenticateCaller(context, operation, request);
    if (operation.body) await readJsonBody(request, response);

    const result = await handleRequest(context, {
      ...caller,
      params: parseRequestPart(operation, request, 'params'),
      query: parseRequestPart(operation, request, 'query'),
      headers: parseRequestPart(operation, request, 'headers'),
      body: parseRequestPart(operation, request, 'body'),
      request,
      response,
    });
    if (operation.responseMediaType) return;

    response.set('Cache-Control', 'no-store');
    if (operation.response) response.json(result);
    else response.status(204).end();
  };
}

export function createRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const { method, path, rateLimit } = route.operation;
    const expressPath = path.replaceAll(/\{(\w+)\}/g, ':$1');
    const rateLimiters = rateLimit ? [createRateLimiter(rateLimit)] : [];
    router[method](
      expressPath,
      ...rateLimiters,
      createRequestHandler(context, route),
    );
  }
  return router;
}
