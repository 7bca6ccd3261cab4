import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { FAST_TIMINGS } from '../../dev/fast-connector-timings.ts';
import { startTestSimulator } from '../../dev/simulator/test-simulator.ts';
import { SAVED_SEQUENCES } from '../../test/saved-sequences.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { pairConnector } from './pair-connector.ts';
import { startConnector } from './start-connector.ts';

const server = await startTestServer();
afterAll(() => server.close());

async function startPairedRig() {
  const { api } = await createTestAccount(server);
  const getResource = async (path) => (await api.get(path).expect(200)).body;
  const nina = await startTestSimulator({
    clock: server.clock,
    savedSequences: SAVED_SEQUENCES,
  });
  const stateDirectory = await createTemporaryDirectory();
  const { code } = (await api.post('/api/rig/pairing-code')).body;
  await pairConnector({ serverUrl: server.url, code, stateDirectory });
  const connector = await startConnector({
    stateDirectory,
    ninaUrl: nina.url,
    clock: server.clock,
    logger: pino({ enabled: false }),
    timings: FAST_TIMINGS,
  });
  onTestFinished(connector.close);
  await expect
    .poll(() => getResource('/api/rig'))
    .toMatchObject({ state: 'online' });
  return { api, getResource, connector };
}

describe('a connector paired with the real server', () => {
  it('turns a sent sequence into an ended night and a finished run', async () => {
    const { api, getResource } = await startPairedRig();
    const sequence = (await getResource('/api/sequences')).find(
      ({ name }) => name === 'Parking',
    );

    await api
      .post(`/api/sequences/${sequence.id}/send`)
      .set('idempotency-key', randomUUID())
      .send({ developLevel: 'quick', ignoreIssues: false })
      .expect(200);

    await expect
      .poll(() => getResource('/api/night'))
      .toMatchObject({ state: 'ended' });
    await expect
      .poll(() => getResource('/api/runs'))
      .toMatchObject({ items: [{ state: 'done', frameCount: 2 }] });
  });

  it('notices that the rig was unpaired in the app', async () => {
    const { api, connector } = await startPairedRig();

    await api.delete('/api/rig').expect(204);

    await expect(connector.unpaired).resolves.toBeUndefined();
  });
});
