import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Connector } from '../src/connector/connector.types.ts';
import { pairConnector } from '../src/connector/pair-connector.ts';
import { startConnector } from '../src/connector/start-connector.ts';
import type { Timings } from '../src/connector/timings.ts';
import type { ServerContext } from '../src/context.ts';
import { listDevices } from '../src/devices/devices.repository.ts';
import { createPairingCode } from '../src/rigs/pairing.service.ts';
import { getRig } from '../src/rigs/rigs.service.ts';
import { waitUntil } from '../test/wait-until.ts';
import { FAST_TIMINGS } from './fast-connector-timings.ts';
import type {
  Simulator,
  SimulatorOptions,
} from './simulator/simulator.types.ts';
import { startSimulator } from './simulator/start-simulator.ts';

/** Socket events prompt the polls that callers wait for, so frequent device polls would only cost time. */
const DEFAULT_RIG_TIMINGS = {
  ...FAST_TIMINGS,
  devicePollIntervalMs: 500,
  sequencePollIntervalMs: 500,
};

export interface RigOptions extends Omit<
  SimulatorOptions,
  'imageDirectory' | 'clock'
> {
  /** Overrides of the connector's production timings; fast ones by default. */
  timings?: Partial<Timings>;
}

interface RigEnvironment {
  context: Pick<ServerContext, 'database' | 'clock' | 'logger'>;
  serverUrl: string;
  accountId: string;
}

export interface SimulatedRig {
  simulator: Simulator;
  stateDirectory: string;
  stopConnector: () => Promise<void>;
  /** Starts the connector again with its pairing and queues, by default with its first timings. */
  restartConnector: (timings?: Partial<Timings>) => Promise<void>;
  /** Also deletes the rig's frames and the connector's state. */
  close: () => Promise<void>;
}

async function isRigReady({
  context,
  accountId,
}: RigEnvironment): Promise<boolean> {
  const { state, profile } = await getRig(context, accountId);
  const devices = await listDevices(context.database, accountId);
  return state === 'online' && profile !== null && devices.length > 0;
}

/**
 * Starts the simulator and a real connector, paired with `accountId` and on the server's clock.
 * Resolves once the server has the rig's profile and devices.
 */
export async function startSimulatedRig(
  environment: RigEnvironment,
  {
    timings: initialTimings = DEFAULT_RIG_TIMINGS,
    ...simulatorOptions
  }: RigOptions = {},
): Promise<SimulatedRig> {
  const { context, serverUrl, accountId } = environment;
  const { clock, logger } = context;
  const directory = await mkdtemp(path.join(tmpdir(), 'culmina-rig-'));
  const stateDirectory = path.join(directory, 'connector');
  const simulator = await startSimulator({
    ...simulatorOptions,
    imageDirectory: path.join(directory, 'images'),
    clock,
  });

  let connector: Connector | undefined;
  const stopConnector = async () => connector?.close();
  const restartConnector = async (timings = initialTimings) => {
    await stopConnector();
    connector = await startConnector({
      stateDirectory,
      ninaUrl: simulator.url,
      clock,
      logger,
      timings,
    });
  };

  const { code } = await createPairingCode(context, accountId);
  await pairConnector({ serverUrl, code, stateDirectory });
  await restartConnector();
  await waitUntil(() => isRigReady(environment));

  return {
    simulator,
    stateDirectory,
    stopConnector,
    restartConnector,
    close: async () => {
      await stopConnector();
      await simulator.close();
      await rm(directory, { recursive: true });
    },
  };
}
