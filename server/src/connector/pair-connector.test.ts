import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';

import { FAST_TIMINGS } from '../../dev/fast-connector-timings.ts';
import { startTestSimulator } from '../../dev/simulator/test-simulator.ts';
import { waitForRigState } from '../../test/simulated-night.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { pairConnector } from './pair-connector.ts';
import { startConnector } from './start-connector.ts';

it('stays paired with the real server until the user unpairs the rig', async () => {
  const server = await startTestServer();
  onTestFinished(server.close);
  const account = await createTestAccount(server);
  const stateDirectory = await createTemporaryDirectory();
  const { code } = (await account.api.post('/api/rig/pairing-code')).body;
  await pairConnector({ serverUrl: server.url, code, stateDirectory });
  const connector = await startConnector({
    stateDirectory,
    ninaUrl: (await startTestSimulator()).url,
    clock: server.clock,
    logger: pino({ enabled: false }),
    timings: FAST_TIMINGS,
  });
  onTestFinished(connector.close);
  await waitForRigState(account, 'online');

  await account.api.delete('/api/rig').expect(204);

  await expect(connector.unpaired).resolves.toBeUndefined();
});
