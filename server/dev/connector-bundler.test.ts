import { expect, it, onTestFinished } from 'vitest';

import { createApiClient } from '../test/test-account.ts';
import { startTestServer } from '../test/test-server.ts';
import { connectorBundler } from './connector-bundler.ts';

it('serves the connector without a build', async () => {
  const server = await startTestServer({ middleware: [connectorBundler] });
  onTestFinished(server.close);

  const response = await createApiClient(server.url).get(
    '/api/connector/download',
  );

  expect(response.headers['content-disposition']).toContain(
    'culmina-connector.mjs',
  );
  expect(response.text).toContain('import-calibration');
});
