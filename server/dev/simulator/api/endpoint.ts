import { z } from 'zod';

import type { Rig } from '../rig.ts';

/** Query and path parameters. */
export type RequestParameters = Record<string, string>;

/** Returns the envelope's `Response` or a `RawReply`, or throws a `Refusal`. */
export type Endpoint = (
  rig: Rig,
  parameters: RequestParameters,
  body: string,
) => unknown;

/** GET endpoints by their path below `/v2/api`. */
export type Endpoints = Record<string, Endpoint>;

/** A reply without an envelope. */
export class RawReply {
  constructor(
    readonly contentType: string,
    readonly body: Buffer | string,
  ) {}
}

/** Answered with HTTP status 400 and an HTML page. */
export class ParameterError extends Error {}

/** An omitted parameter is 0 or false, not an error. */
export const numberParameter = z.coerce.number().default(0);
export const integerParameter = z.coerce.number().int().default(0);
export const booleanParameter = z
  .stringbool({ truthy: ['true'], falsy: ['false'] })
  .default(false);

export function parseParameters<Shape extends z.ZodRawShape>(
  parameters: RequestParameters,
  shape: Shape,
) {
  const result = z.object(shape).safeParse(parameters);
  if (!result.success) throw new ParameterError(z.prettifyError(result.error));
  return result.data;
}
