import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

import type { ApiError } from '@/api/types.gen';
import { zApiError } from '@/api/zod.gen';

export const SERVER_UNREACHABLE_MESSAGE = 'Server not reachable';

/** Whether a request got no reply at all: no network, no server or a timeout. */
export const isNetworkError = (error: unknown) =>
  isAxiosError(error) && !error.response;

export const getResponseStatus = (error: unknown) =>
  isAxiosError(error) ? error.response?.status : undefined;

/** The error body that the server sent, if it sent one. */
export const getApiError = (error: unknown): ApiError | undefined =>
  isAxiosError(error)
    ? zApiError.safeParse(error.response?.data).data
    : undefined;

/** The cause of a failed request, in words for the user. */
export const getErrorMessage = (error: unknown) => {
  if (isNetworkError(error))
    return `${SERVER_UNREACHABLE_MESSAGE}. Check your connection.`;
  if (error instanceof ZodError)
    return 'The server’s reply was not understood. Update the app and the server.';
  const fallbackMessage = isAxiosError(error)
    ? 'The server has a problem. Try again in a moment.'
    : 'Something went wrong. Try again.';
  return getApiError(error)?.message ?? fallbackMessage;
};
