import { test } from '@playwright/test';

import { previewCors } from '../../server/dev/preview-cors.ts';
import {
  type RigOptions,
  type SimulatedRig,
  startSimulatedRig,
} from '../../server/dev/simulated-rig.ts';
import { createSession } from '../../server/src/auth/auth.service.ts';
import { runMaintenance } from '../../server/src/jobs/maintenance.ts';
import type { SequenceInput } from '../../server/src/sequences/sequences.schemas.ts';
import {
  buildAndromedaSequence,
  type SimulatedNight,
  startSimulatedNight,
} from '../../server/test/simulated-night.ts';
import {
  createApiClient,
  createTestAccount,
  type TestAccount,
} from '../../server/test/test-account.ts';
import { createSequence } from '../../server/test/test-capture.ts';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../server/test/test-server.ts';

interface ServerOptions {
  serverOptions: TestServerOptions;
  rigOptions: RigOptions;
  sequenceInput: SequenceInput;
}

interface ServerFixtures {
  /** The real server, with a database and a clock of the test's own. */
  server: TestServer;
  account: TestAccount;
  /** The simulator and a real connector, paired with `account` and online. */
  rig: SimulatedRig;
  /** `sequenceInput`, saved in `account`. */
  sequence: SequenceInput & { id: string };
  /** `sequence`, running on `rig` with no frame yet. */
  night: SimulatedNight;
  /** Moves the clock of the server and the rig, and enforces the deadlines that passed. */
  advanceClock: (durationMs: number) => Promise<void>;
}

export const serverTest = test.extend<ServerOptions & ServerFixtures>({
  serverOptions: [{}, { option: true }],
  rigOptions: [{}, { option: true }],
  sequenceInput: [buildAndromedaSequence(), { option: true }],

  server: async ({ serverOptions }, provideFixture) => {
    const server = await startTestServer({
      ...serverOptions,
      middleware: [previewCors, ...(serverOptions.middleware ?? [])],
    });
    await provideFixture(server);
    await server.close();
  },

  account: async ({ server }, provideFixture) => {
    await provideFixture(await createTestAccount(server));
  },

  rig: async ({ server, account, rigOptions }, provideFixture) => {
    const rig = await startSimulatedRig(
      {
        context: server.context,
        serverUrl: server.url,
        accountId: account.id,
      },
      rigOptions,
    );
    await provideFixture(rig);
    await rig.close();
  },

  sequence: async ({ account, sequenceInput }, provideFixture) => {
    await provideFixture({
      ...sequenceInput,
      id: await createSequence(account, sequenceInput),
    });
  },

  night: async ({ account, rig, sequence }, provideFixture) => {
    await provideFixture(
      await startSimulatedNight(account, rig.simulator, sequence.id),
    );
  },

  advanceClock: async ({ server, account }, provideFixture) => {
    await provideFixture(async (durationMs) => {
      server.clock.advanceTime(durationMs);
      account.tokens = await createSession(server.context, account);
      account.api = createApiClient(server.url, account.tokens.accessToken);
      await runMaintenance(server.context);
    });
  },
});
