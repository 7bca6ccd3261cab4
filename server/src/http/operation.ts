import type { z } from 'zod';

/** One API operation. Its schemas validate requests and generate openapi.json. */
export interface Operation {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI path template, for example `/api/frames/{id}`. */
  path: string;
  summary: string;
  /** An account's access token is required unless this says otherwise. */
  access?: 'public' | 'rig';
  /** Limits, per client address, the failed requests or all of them. */
  rateLimit?: 'failures' | 'requests';
  params?: z.ZodObject;
  query?: z.ZodObject;
  headers?: z.ZodObject;
  body?: z.ZodType;
  /** Size limit of a JSON body, where the default is too small. */
  maxBodyBytes?: number;
  /** Media type of a request body that the handler reads as a stream. */
  requestMediaType?: string;
  /** Without `response` and `responseMediaType` the operation answers 204. */
  response?: z.ZodType;
  /** Media type of a response that the handler writes itself. */
  responseMediaType?: string;
}

/** A resource's operations by operationId. */
export type Operations = Record<string, Operation>;
