import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { startStaticServer } from '../../server/test/static-server.ts';

const PROJECT_URL = new URL('../../', import.meta.url);

/** Builds and serves the browser preview, unless E2E_PREVIEW_URL names a running one. Returns the teardown. */
export default async function servePreview() {
  if (process.env.E2E_PREVIEW_URL) return undefined;

  execSync('npm run build:preview', {
    cwd: PROJECT_URL,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = await startStaticServer(
    fileURLToPath(new URL('dev/dist', PROJECT_URL)),
  );
  process.env.E2E_PREVIEW_URL = server.url;
  return server.close;
}
