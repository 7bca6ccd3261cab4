import type { ApiError } from '@/api/types.gen';

/** A method and a path as in openapi.json, such as "POST /api/approvals/{id}". */
export type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} /api/${string}`;

export interface StandInRequest {
  method: string;
  origin: string;
  path: string;
  query: Record<string, string>;
  /** The names are in lower case. */
  headers: Record<string, string>;
  body: unknown;
}

export interface StandInReply {
  status: number;
  body: unknown;
}

export type PathParams = Record<string, string>;

export type RouteHandler = (
  request: StandInRequest,
  params: PathParams,
) => StandInReply | Promise<StandInReply>;

/** The path parameters of `request`, or null if it is for another route. */
export const matchRoute = (
  route: string,
  request: StandInRequest,
): PathParams | null => {
  const pattern = new RegExp(
    `^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`,
  );
  const match = pattern.exec(`${request.method} ${request.path}`);
  if (!match) return null;
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [
      name,
      decodeURIComponent(value),
    ]),
  );
};

export const createErrorReply = (
  status: number,
  error: ApiError,
): StandInReply => ({ status, body: error });
