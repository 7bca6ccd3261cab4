import { defineRoutes } from '../http/route.ts';
import { checkSequence } from './check-sequence.ts';
import { sendSequence } from './send-sequence.ts';
import { listSequences } from './sequences.repository.ts';
import { sequenceOperations } from './sequences.schemas.ts';
import {
  createSequence,
  deleteSequence,
  updateSequence,
} from './sequences.service.ts';

export const sequenceRoutes = defineRoutes(sequenceOperations, {
  listSequences: ({ database }, { accountId }) =>
    listSequences(database, accountId),
  createSequence: (context, { accountId, body }) =>
    createSequence(context, accountId, body),
  updateSequence: (context, { accountId, params, body }) =>
    updateSequence(context, accountId, params.id, body),
  deleteSequence: (context, { accountId, params }) =>
    deleteSequence(context, accountId, params.id),
  checkSequence: (context, { accountId, params }) =>
    checkSequence(context, accountId, params.id),
  sendSequence: (context, { accountId, params, headers, body }) =>
    sendSequence(context, accountId, {
      ...body,
      sequenceId: params.id,
      idempotencyKey: headers['idempotency-key'],
    }),
});
