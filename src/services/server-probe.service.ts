import { HttpStatusCode } from 'axios';

import { getHealth } from '@/api/sdk.gen';
import { zHealth } from '@/api/zod.gen';
import {
  getResponseStatus,
  isNetworkError,
  SERVER_UNREACHABLE_MESSAGE,
} from '@/helpers/api-error';

const MIN_API_VERSION = 1;
const PROBE_TIMEOUT_MS = 8000;

// An older server may lack the other fields.
const serverIdentitySchema = zHealth.pick({
  service: true,
  version: true,
  apiVersion: true,
});

/** Its message is for the user. */
export class ServerProbeError extends Error {}

const convertToProbeError = (cause: unknown) => {
  const isDown =
    isNetworkError(cause) ||
    (getResponseStatus(cause) ?? 0) >= HttpStatusCode.InternalServerError;
  return new ServerProbeError(
    isDown ? SERVER_UNREACHABLE_MESSAGE : 'No Culmina server at this address',
    { cause },
  );
};

/** Rejects with a ServerProbeError unless a compatible server answers, so that no password is sent to another service. */
export const probeServer = async (serverUrl: string) => {
  const { data: health } = await getHealth({
    baseURL: serverUrl,
    timeout: PROBE_TIMEOUT_MS,
    responseValidator: (body) => serverIdentitySchema.parseAsync(body),
  }).catch((error: unknown) => {
    throw convertToProbeError(error);
  });

  if (health.apiVersion < MIN_API_VERSION) {
    throw new ServerProbeError(
      `Server version too old (${health.version}). Update the server first.`,
    );
  }
};
