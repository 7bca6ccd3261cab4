import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';

import { getErrorMessage, writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { APPLICATION_ENDPOINTS } from './application.endpoints.ts';
import { DEVICE_ACTION_ENDPOINTS } from './device-action.endpoints.ts';
import {
  type Endpoint,
  type Endpoints,
  ParameterError,
  RawReply,
  type RequestParameters,
} from './endpoint.ts';
import { Refusal, serializeEnvelope } from './envelope.ts';
import { EQUIPMENT_ENDPOINTS } from './equipment.endpoints.ts';
import { IMAGE_ENDPOINTS } from './image.endpoints.ts';
import { MOUNT_ENDPOINTS } from './mount.endpoints.ts';
import {
  loadPostedSequence,
  SEQUENCE_ENDPOINTS,
} from './sequence.endpoints.ts';

const MAX_SEQUENCE_SIZE = '20mb';

const GET_ENDPOINTS: Endpoints = {
  ...APPLICATION_ENDPOINTS,
  ...EQUIPMENT_ENDPOINTS,
  ...DEVICE_ACTION_ENDPOINTS,
  ...MOUNT_ENDPOINTS,
  ...IMAGE_ENDPOINTS,
  ...SEQUENCE_ENDPOINTS,
};

/** What a test makes one path do in place of its usual reply. */
export type PathOverride =
  | { kind: 'refuse'; refusal: Refusal }
  | { kind: 'hang'; isExecuted: boolean }
  | { kind: 'break' };

function sendErrorPage(response: Response, status: number): void {
  response
    .status(status)
    .type('html')
    .send(`<html><body><h1>HTTP ${status}</h1></body></html>`);
}

function sendResult(response: Response, result: unknown): void {
  if (result instanceof ParameterError) sendErrorPage(response, 400);
  else if (result instanceof RawReply)
    response.type(result.contentType).send(result.body);
  else response.type('json').send(serializeEnvelope(result, 'API'));
}

/** Resolves with the endpoint's result or with the error to send. The cause of a 500 goes only to the log. */
async function callEndpoint(
  rig: Rig,
  endpoint: Endpoint,
  request: Request,
): Promise<unknown> {
  try {
    return await endpoint(
      rig,
      { ...request.query, ...request.params } as RequestParameters,
      String(request.body),
    );
  } catch (error) {
    if (error instanceof Refusal || error instanceof ParameterError)
      return error;
    writeLog(rig, 'ERROR', 'ControllerV2.cs', getErrorMessage(error));
    return new Refusal(500, 'Unknown error');
  }
}

function createHandler(rig: Rig, endpoint: Endpoint): RequestHandler {
  return async (request, response) => {
    const override = rig.pathOverrides.get(request.path);
    if (!override)
      sendResult(response, await callEndpoint(rig, endpoint, request));
    else if (override.kind === 'refuse') sendResult(response, override.refusal);
    else if (override.kind === 'break') sendErrorPage(response, 500);
    else if (override.isExecuted) await callEndpoint(rig, endpoint, request);
  };
}

export function createApi(rig: Rig): Express {
  const router = express.Router();
  router.use(({ method, path, query }, _response, next) => {
    rig.requests.push({
      method,
      path,
      query: { ...query } as RequestParameters,
    });
    next();
  });
  for (const [path, endpoint] of Object.entries(GET_ENDPOINTS))
    router.get(path, createHandler(rig, endpoint));
  router.post(
    '/sequence/load',
    express.text({ type: () => true, limit: MAX_SEQUENCE_SIZE }),
    createHandler(rig, loadPostedSequence),
  );

  return express()
    .disable('etag')
    .use('/v2/api', router)
    .use((_request, response) => sendErrorPage(response, 404));
}
