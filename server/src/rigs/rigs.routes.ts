import { defineRoutes } from '../http/route.ts';
import { sendConnectorBundle } from './connector-bundle.ts';
import { createPairingCode, pairRig, unpairRig } from './pairing.service.ts';
import { rigOperations } from './rigs.schemas.ts';
import { getPolarAlignment, getRig } from './rigs.service.ts';

export const rigRoutes = defineRoutes(rigOperations, {
  getRig: (context, { accountId }) => getRig(context, accountId),
  createPairingCode: (context, { accountId }) =>
    createPairingCode(context, accountId),
  unpairRig: (context, { accountId }) => unpairRig(context, accountId),
  getPolarAlignment: (context, { accountId }) =>
    getPolarAlignment(context, accountId),
  pairRig: (context, { body }) => pairRig(context, body.code),
  downloadConnector: (_context, { response }) => sendConnectorBundle(response),
});
