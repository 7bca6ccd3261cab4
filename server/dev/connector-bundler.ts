import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { Router } from 'express';

import { CONNECTOR_BUNDLE_PATH } from '../src/rigs/connector-bundle.ts';
import { rigOperations } from '../src/rigs/rigs.schemas.ts';

export async function bundleConnector(outputPath: string): Promise<void> {
  await promisify(execFile)(
    process.execPath,
    ['--import=tsx', 'scripts/bundle-connector.ts', outputPath],
    {
      cwd: path.join(import.meta.dirname, '..'),
    },
  );
}

/** The dev stack has no build step, so each download bundles the connector's current source first. */
export const connectorBundler = Router().get(
  rigOperations.downloadConnector.path,
  async (_request, _response, next) => {
    await bundleConnector(CONNECTOR_BUNDLE_PATH);
    next();
  },
);
