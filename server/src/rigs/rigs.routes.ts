import { fileURLToPath } from 'node:url';

import { defineRoutes } from '../http/route.ts';
import { createPairingCode, pairRig, unpairRig } from './pairing.service.ts';
import { rigOperations } from './rigs.schemas.ts';
import { getPolarAlignment, getRig } from './rigs.service.ts';

const CONNECTOR_BUNDLE_PATH = fileURLToPath(
  new URL('../../dist/culmina-connector.mjs', import.meta.url),
);

export const rigRoutes = defineRoutes(rigOperations, {
  getRig: (context, { accountId }) => getRig(context, accountId),
  createPairingCode: (context, { accountId }) =>
    createPairingCode(context, accountId),
  unpairRig: (context, { accountId }) => unpairRig(context, accountId),
  getPolarAlignment: (context, { accountId }) =>
    getPolarAlignment(context, accountId),
  pairRig: (context, { body }) => pairRig(context, body.code),
  downloadConnector: (_context, { response }) =>
    response.download(CONNECTOR_BUNDLE_PATH, 'culmina-connector.mjs', {
      dotfiles: 'allow',
    }),
});
