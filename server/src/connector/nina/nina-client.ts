import { once } from 'node:events';

import type { z } from 'zod';

import type { Runtime } from '../connector.types.ts';
import { getErrorMessage } from '../support/errors.ts';
import { type HttpResponse, sendHttpRequest } from '../support/http-request.ts';
import { parseJson } from '../support/text.ts';
import { MINUTE_MS } from '../support/time.ts';
import { createJsonSocket, type JsonSocket } from '../support/web-socket.ts';
import {
  NinaProtocolError,
  NinaRefusalError,
  NinaUnreachableError,
} from './nina-errors.ts';
import { envelopeSchema, textSchema } from './values.schemas.ts';

export type NinaQuery = Record<string, string | number | boolean>;

interface NinaRequest {
  query?: NinaQuery;
  /** JSON text, which makes the request a POST. */
  body?: string;
  timeoutMs?: number;
  signal?: AbortSignal;
}

/** Unwraps the envelope. Only `Success` tells the outcome: the HTTP status of a refusal is 200. */
export function parseNinaResponse<Result>(
  path: string,
  { status, body }: HttpResponse,
  schema: z.ZodType<Result>,
): Result {
  const envelope = envelopeSchema.safeParse(parseJson(body.toString())).data;
  if (!envelope) {
    throw new NinaProtocolError(
      `N.I.N.A. did not understand the request ${path} (HTTP ${status}).`,
    );
  }
  if (!envelope.Success) {
    const reason = envelope.Error || textSchema.parse(envelope.Response);
    throw new NinaRefusalError(reason, envelope.StatusCode);
  }
  const result = schema.safeParse(envelope.Response);
  if (!result.success) {
    throw new NinaProtocolError(
      `N.I.N.A. gave an unexpected answer to ${path}.`,
    );
  }
  return result.data;
}

/** Transport to the Advanced API. Nothing is retried, because GET requests move the mount. */
export class NinaClient {
  private requestTimesMs: number[] = [];

  constructor(
    private readonly runtime: Pick<Runtime, 'timings' | 'signal'>,
    readonly url: string,
  ) {}

  countRequestsInLastMinute(): number {
    return this.listRecentRequestTimes().length;
  }

  private listRecentRequestTimes(): number[] {
    const startMs = performance.now() - MINUTE_MS;
    return this.requestTimesMs.filter((timeMs) => timeMs > startMs);
  }

  async requestJson<Result>(
    path: string,
    schema: z.ZodType<Result>,
    request: NinaRequest = {},
  ): Promise<Result> {
    return parseNinaResponse(
      path,
      await this.sendRequest(path, request),
      schema,
    );
  }

  async sendRequest(
    path: string,
    request: NinaRequest = {},
  ): Promise<HttpResponse> {
    const {
      query = {},
      body,
      timeoutMs = this.runtime.timings.ninaRequestTimeoutMs,
      signal = this.runtime.signal,
    } = request;
    signal.throwIfAborted();
    const url = new URL(`/v2/api${path}`, this.url);
    for (const [name, value] of Object.entries(query)) {
      url.searchParams.set(name, String(value));
    }
    const post = {
      method: 'POST',
      headers: { 'content-type': 'application/json; charset=utf-8' },
    };
    // A new connection per request: a reused one can close under a command and hide its outcome.
    const options = {
      agent: false,
      timeout: timeoutMs,
      signal,
      ...(body && post),
    };

    this.requestTimesMs = [...this.listRecentRequestTimes(), performance.now()];
    return sendHttpRequest(url, options, body).catch((error: unknown) => {
      throw new NinaUnreachableError(
        `Request ${path} failed: ${getErrorMessage(error)}`,
      );
    });
  }

  /** Calls `onResponse` with the `Response` of each message. */
  async openSocket(
    name: 'socket' | 'tppa',
    onResponse: (response: unknown) => void,
  ): Promise<JsonSocket> {
    const connection = createJsonSocket(`${this.url}/v2/${name}`, {
      handshakeTimeout: this.runtime.timings.ninaRequestTimeoutMs,
      closeSignal: this.runtime.signal,
      onMessage: (message) =>
        onResponse(envelopeSchema.safeParse(message).data?.Response),
    });
    await once(connection.socket, 'open').catch((error: unknown) => {
      throw new NinaUnreachableError(
        `Socket /v2/${name} failed: ${getErrorMessage(error)}`,
      );
    });
    return connection;
  }
}
