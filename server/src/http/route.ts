import type { Request, Response } from 'express';
import type { z } from 'zod';

import type { ServerContext } from '../context.ts';
import type { Operation, Operations } from './operation.ts';

export type RequestPart = 'params' | 'query' | 'headers' | 'body';

type CallerOf<Definition> = Definition extends { access: 'public' }
  ? unknown
  : Definition extends { access: 'rig' }
    ? { accountId: string }
    : { accountId: string; sessionId: string };

/** What a handler receives: the caller, and each request part that `Definition` has a schema for. */
type InputOf<Definition> = CallerOf<Definition> & {
  [Part in RequestPart & keyof Definition]: z.output<Definition[Part]>;
} & { request: Request; response: Response };

type ResultOf<Definition> = Definition extends {
  response: infer Schema;
  responseMediaType?: undefined;
}
  ? z.output<Schema>
  : unknown;

type Handlers<Definitions> = {
  [OperationId in keyof Definitions]: (
    context: ServerContext,
    input: InputOf<Definitions[OperationId]>,
  ) =>
    | ResultOf<Definitions[OperationId]>
    | Promise<ResultOf<Definitions[OperationId]>>;
};

export interface Route {
  operationId: string;
  operation: Operation;
  handleRequest: (context: ServerContext, input: unknown) => unknown;
}

/** Pairs each of a resource's `operations` with the handler of the same name. */
export function defineRoutes<Definitions extends Operations>(
  operations: Definitions,
  handlers: Handlers<Definitions>,
): Route[] {
  return Object.entries(operations).map(([operationId, operation]) => ({
    operationId,
    operation,
    handleRequest: handlers[operationId] as Route['handleRequest'],
  }));
}
