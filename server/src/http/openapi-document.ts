import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiRequestBodyObject,
  type ZodOpenApiResponsesObject,
} from 'zod-openapi';

import { SERVER_VERSION } from '../version.ts';
import { apiErrorSchema } from './common.schemas.ts';
import type { Operation } from './operation.ts';
import type { Route } from './route.ts';

const JSON_MEDIA_TYPE = 'application/json';

const emptySchema = z.object({});

const binarySchema = z.string().meta({ format: 'binary' });

const SECURITY_BY_ACCESS = {
  account: [{ accessToken: [] }],
  rig: [{ rigToken: [] }],
  public: [],
};

function buildRequestBodyObject({
  body,
  requestMediaType,
}: Operation): ZodOpenApiRequestBodyObject | undefined {
  if (!body && !requestMediaType) return undefined;
  return {
    required: true,
    content: {
      [requestMediaType ?? JSON_MEDIA_TYPE]: { schema: body ?? binarySchema },
    },
  };
}

function buildSuccessResponse({
  response,
  responseMediaType,
}: Operation): ZodOpenApiResponsesObject {
  if (!response && !responseMediaType)
    return { 204: { description: 'Success' } };
  return {
    200: {
      description: 'Success',
      content: {
        [responseMediaType ?? JSON_MEDIA_TYPE]: {
          schema: response ?? binarySchema,
        },
      },
    },
  };
}

function buildOperationObject(
  operationId: string,
  operation: Operation,
): ZodOpenApiOperationObject {
  return {
    operationId,
    summary: operation.summary,
    tags: [operation.path.startsWith('/api/connector/') ? 'connector' : 'app'],
    security: SECURITY_BY_ACCESS[operation.access ?? 'account'],
    requestParams: {
      path: operation.params ?? emptySchema,
      query: operation.query ?? emptySchema,
      header: operation.headers ?? emptySchema,
    },
    requestBody: buildRequestBodyObject(operation),
    responses: {
      ...buildSuccessResponse(operation),
      default: {
        description: 'Error',
        content: { [JSON_MEDIA_TYPE]: { schema: apiErrorSchema } },
      },
    },
  };
}

export function createOpenApiDocument(
  routes: Route[],
): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const { operationId, operation } of routes) {
    paths[operation.path] = {
      ...paths[operation.path],
      [operation.method]: buildOperationObject(operationId, operation),
    };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Culmina API',
      version: SERVER_VERSION,
      license: { name: 'MIT' },
    },
    components: {
      securitySchemes: {
        accessToken: { type: 'http', scheme: 'bearer' },
        rigToken: { type: 'http', scheme: 'bearer' },
      },
    },
    paths,
  });
}
