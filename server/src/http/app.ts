import express, {
  type Express,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';

import type { ServerContext } from '../context.ts';
import { serializeError } from '../logger.ts';
import { ROUTES } from '../routes.ts';
import { ApiError } from './api-error.ts';
import { handleError } from './error-handler.ts';
import { createRouter } from './router.ts';

/** Headers and query strings stay out of the log: they hold tokens and users' text. */
const LOG_SERIALIZERS = {
  req: (request: Request) => ({ method: request.method, path: request.path }),
  res: (response: Response) => ({ status: response.statusCode }),
  err: serializeError,
};

export function createApp(
  context: ServerContext,
  middleware: RequestHandler[],
): Express {
  return express()
    .set('trust proxy', context.settings.trustedProxyCount)
    .set('etag', false)
    .use(
      pinoHttp<Request, Response>({
        logger: context.logger,
        serializers: LOG_SERIALIZERS,
        wrapSerializers: false,
      }),
    )
    .use(helmet(), ...middleware)
    .use(createRouter(context, ROUTES))
    .use((_request, _response, next) =>
      next(new ApiError('not_found', 'This address does not exist.')),
    )
    .use(handleError);
}
