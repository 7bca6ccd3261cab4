import { existsSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import type { Response } from 'express';

import { ApiError } from '../http/api-error.ts';

export const CONNECTOR_BUNDLE_PATH = fileURLToPath(
  new URL('../../dist/culmina-connector.mjs', import.meta.url),
);

export function sendConnectorBundle(response: Response): void {
  if (!existsSync(CONNECTOR_BUNDLE_PATH))
    throw new ApiError(
      'not_found',
      'The connector is not built on this server. Run "npm run build" in the server directory.',
    );
  response.download(CONNECTOR_BUNDLE_PATH, basename(CONNECTOR_BUNDLE_PATH), {
    dotfiles: 'allow',
  });
}
