import { setMaxListeners } from 'node:events';

import { parseNinaUrl } from './addresses.ts';
import { CommandRunner } from './commands/command-runner.ts';
import type {
  Connector,
  ConnectorOptions,
  Runtime,
} from './connector.types.ts';
import { NinaConnection } from './monitors/nina-connection.ts';
import { NinaClient } from './nina/nina-client.ts';
import { createRigServices } from './rig-services.ts';
import { Outbox } from './server/outbox.ts';
import { ServerSocket } from './server/server-socket.ts';
import { StatePublisher } from './server/state-publisher.ts';
import { lockStateDirectory } from './state/instance-lock.ts';
import {
  type Pairing,
  readPairing,
  writePairing,
} from './state/pairing-file.ts';
import { DEFAULT_TIMINGS } from './timings.ts';

/** Starts every loop. `finished` resolves when all have ended after `runtime.signal` aborts. */
async function startLoops(runtime: Runtime, pairing: Pairing, ninaUrl: string) {
  const socket = new ServerSocket(runtime, pairing);
  const publisher = new StatePublisher(socket);
  const outbox = await Outbox.open(runtime, pairing, publisher);
  const nina = new NinaClient(runtime, ninaUrl);
  const rig = await createRigServices({ runtime, nina, publisher, outbox });
  const commands = await CommandRunner.open(rig, socket);

  const loops = [
    outbox.deliverQueues(),
    new NinaConnection(rig).maintainConnection(),
  ];
  const unpaired = new Promise<void>((onUnpaired) => {
    loops.push(
      socket.maintainConnection({
        onOpen: () => {
          publisher.resendState();
          commands.resendStatuses();
        },
        onCommand: (message) => commands.acceptCommand(message),
        onUnpaired,
      }),
    );
  });
  return {
    unpaired,
    finished: Promise.all(loops).then(() => commands.waitUntilIdle()),
  };
}

/** Starts a paired connector. It keeps trying while the server or N.I.N.A. is unreachable. */
export async function startConnector(
  options: ConnectorOptions,
): Promise<Connector> {
  const ninaUrl = parseNinaUrl(options.ninaUrl);
  const pairing = await readPairing(options.stateDirectory);
  const unlockStateDirectory = await lockStateDirectory(options.stateDirectory);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const runtime: Runtime = {
    ...options,
    timings: { ...DEFAULT_TIMINGS, ...options.timings },
    pairedAtMs: pairing.pairedAtMs ?? options.clock.now().getTime(),
    signal: shutdown.signal,
  };

  try {
    await writePairing(runtime.stateDirectory, {
      ...pairing,
      pairedAtMs: runtime.pairedAtMs,
    });
    const { unpaired, finished } = await startLoops(runtime, pairing, ninaUrl);
    const closed = finished.finally(unlockStateDirectory);
    return {
      unpaired,
      close: () => {
        shutdown.abort();
        return closed;
      },
    };
  } catch (error) {
    await unlockStateDirectory();
    throw error;
  }
}
