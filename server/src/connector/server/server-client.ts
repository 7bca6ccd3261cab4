import { z } from 'zod';

import { pairingResponseSchema } from '../../rig-protocol/pairing.schemas.ts';
import {
  type CaptureReport,
  type EventReport,
  type FrameReport,
  type UploadStatus,
  uploadStatusSchema,
} from '../../rig-protocol/reports.schemas.ts';
import { getErrorMessage } from '../support/errors.ts';
import { sendHttpRequest } from '../support/http-request.ts';
import { parseJson } from '../support/text.ts';

const apiErrorSchema = z.object({ code: z.string(), message: z.string() });

/** An error reply of the Culmina server itself, as opposed to one of a proxy or the network. */
class ServerError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): boolean {
  return error instanceof ServerError && statuses.includes(error.status);
}

interface ServerClientOptions {
  serverUrl: string;
  rigToken?: string;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** The `/api/connector/*` operations. */
export class ServerClient {
  constructor(private readonly options: ServerClientOptions) {}

  async pairRig(code: string): Promise<string> {
    const reply = await this.sendRequest('POST', 'pair', { code });
    return pairingResponseSchema.parse(reply).rigToken;
  }

  async sendReport(
    resource: 'capture' | 'events' | 'frames',
    report: CaptureReport | EventReport | FrameReport,
  ): Promise<void> {
    await this.sendRequest('POST', resource, report);
  }

  async getUpload(sha256: string): Promise<UploadStatus> {
    return uploadStatusSchema.parse(
      await this.sendRequest('GET', `uploads/${sha256}`),
    );
  }

  async appendUpload(
    sha256: string,
    offset: number,
    chunk: Buffer,
  ): Promise<UploadStatus> {
    const path = `uploads/${sha256}?offset=${offset}`;
    return uploadStatusSchema.parse(
      await this.sendRequest('PATCH', path, chunk),
    );
  }

  async cancelUpload(sha256: string, reason: string): Promise<void> {
    await this.sendRequest('POST', `uploads/${sha256}/cancel`, { reason });
  }

  private async sendRequest(
    method: string,
    path: string,
    content?: object,
  ): Promise<unknown> {
    const { serverUrl, rigToken, timeoutMs, signal } = this.options;
    const isBinary = Buffer.isBuffer(content);
    const headers = {
      'content-type': isBinary
        ? 'application/octet-stream'
        : 'application/json',
      ...(rigToken && { authorization: `Bearer ${rigToken}` }),
    };
    const { status, body } = await sendHttpRequest(
      new URL(`${serverUrl}/api/connector/${path}`),
      { method, headers, signal, timeout: timeoutMs },
      isBinary ? content : JSON.stringify(content),
    ).catch((error: unknown) => {
      throw new Error(`Cannot reach ${serverUrl}: ${getErrorMessage(error)}`);
    });

    const reply = parseJson(body.toString());
    if (status >= 200 && status < 300) return reply;
    const apiError = apiErrorSchema.safeParse(reply).data;
    if (apiError) throw new ServerError(status, apiError.message);
    throw new Error(
      `No Culmina server answered at ${serverUrl} (HTTP ${status}).`,
    );
  }
}
