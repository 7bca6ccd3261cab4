import { once } from 'node:events';

import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

import { createTemporaryDirectory } from '../../test/temporary-directory.ts';
import { createAdjustableClock } from '../adjustable-clock.ts';
import type { SocketPath } from './rig.ts';
import { serializeSequence } from './sequence-file/file-nodes.ts';
import type { SimulatorOptions } from './simulator.types.ts';
import { startSimulator } from './start-simulator.ts';

/** 22:00 at the default site: dark, with M31 high in the east. */
const START_TIME = new Date('2026-10-10T20:00:00Z');

export const M31 = {
  targetName: 'M31',
  raHours: 10.6848 / 15,
  decDeg: 41.2691,
};

interface Envelope {
  Response: unknown;
}

function createClient(url: string) {
  const fetchApi = (apiPath: string, body?: string) =>
    fetch(`${url}/v2/api${apiPath}`, {
      method: body === undefined ? 'GET' : 'POST',
      body,
    });
  const getEnvelope = async (apiPath: string, body?: string) =>
    (await (await fetchApi(apiPath, body)).json()) as Envelope;
  const getResponse = async (apiPath: string) =>
    (await getEnvelope(apiPath)).Response;
  return {
    fetchApi,
    getEnvelope,
    getResponse,
    listEventNames: async () =>
      ((await getResponse('/event-history')) as { Event: string }[]).map(
        ({ Event }) => Event,
      ),
    postAndStart: async (sequenceText: string) => {
      await getEnvelope('/sequence/load', sequenceText);
      await getEnvelope('/sequence/start?skipValidation=true');
    },
    openSocket: async (socketPath: SocketPath) => {
      const socket = new WebSocket(url + socketPath);
      const responses: unknown[] = [];
      socket.on('message', (message: Buffer) =>
        responses.push((JSON.parse(message.toString()) as Envelope).Response),
      );
      await once(socket, 'open');
      return { socket, responses };
    },
  };
}

/** Starts a simulator without delays on a fixed night, with a plain client. Both end with the test. */
export async function startTestSimulator(
  options: Partial<SimulatorOptions> = {},
) {
  const clock = createAdjustableClock(START_TIME);
  const imageDirectory = await createTemporaryDirectory();
  const equipment = {
    sensorWidthPx: 160,
    sensorHeightPx: 120,
    ...options.equipment,
  };

  const simulator = await startSimulator({
    clock,
    imageDirectory,
    timeScale: Infinity,
    ...options,
    equipment,
  });
  onTestFinished(() => simulator.close());
  return {
    ...simulator,
    ...createClient(simulator.url),
    clock,
    imageDirectory,
  };
}

/** Runs a sequence of `areas` to its end on a new simulator. */
export async function runTestSequence(
  areas: Parameters<typeof serializeSequence>[0],
  options: Partial<SimulatorOptions> = {},
) {
  const nina = await startTestSimulator(options);
  await nina.postAndStart(serializeSequence(areas));
  await nina.waitForSequenceEnd();
  return nina;
}
