import { randomUUID } from 'node:crypto';

import { pino } from 'pino';
import { onTestFinished } from 'vitest';

import { FAST_TIMINGS } from '../dev/fast-connector-timings.ts';
import type { SimulatorOptions } from '../dev/simulator/simulator.types.ts';
import { M31, startTestSimulator } from '../dev/simulator/test-simulator.ts';
import { isFinalState } from '../src/connector/capture/capture-state.ts';
import type { Connector } from '../src/connector/connector.types.ts';
import { NinaClient } from '../src/connector/nina/nina-client.ts';
import { pairConnector } from '../src/connector/pair-connector.ts';
import { startConnector } from '../src/connector/start-connector.ts';
import { DEFAULT_TIMINGS, type Timings } from '../src/connector/timings.ts';
import type { CommandRequest } from '../src/rig-protocol/commands.schemas.ts';
import type { DeviceReading } from '../src/rig-protocol/devices.schemas.ts';
import type { ConnectorMessage } from '../src/rig-protocol/messages.schemas.ts';
import type { CaptureReport } from '../src/rig-protocol/reports.schemas.ts';
import type {
  SequencePlan,
  SequenceTarget,
} from '../src/rig-protocol/sequence-plan.schemas.ts';
import {
  type FakeRigServer,
  PAIRING_CODE,
  startFakeRigServer,
} from './fake-rig-server.ts';
import { createTemporaryDirectory } from './temporary-directory.ts';
import { waitUntil } from './wait-until.ts';

export function buildTarget(
  overrides: Partial<SequenceTarget> = {},
): SequenceTarget {
  return {
    objectId: 'M31',
    name: 'M31',
    centerRa: M31.raHours,
    centerDec: M31.decDeg,
    rotationDeg: 35,
    exposures: [{ filter: 'L', exposureSec: 60, count: 2, gain: null }],
    ...overrides,
  };
}

export function buildPlan(overrides: Partial<SequencePlan> = {}): SequencePlan {
  return {
    name: 'Andromeda',
    targets: [buildTarget()],
    coolingTempC: -10,
    ditherEveryFrames: 3,
    autofocus: false,
    minAltitudeDeg: 20,
    endAt: null,
    ...overrides,
  };
}

function createObservers(server: FakeRigServer) {
  const listMessages = <Type extends ConnectorMessage['type']>(type: Type) =>
    server.messages.filter(
      (message): message is Extract<ConnectorMessage, { type: Type }> =>
        message.type === type,
    );
  return {
    listMessages,
    getStatus: () => listMessages('status').at(-1)?.status,
    getAlignment: () => listMessages('polarAlignment').at(-1)?.polarAlignment,
    getDevice: (kind: DeviceReading['kind']) =>
      listMessages('devices')
        .flatMap(({ devices }) => devices)
        .findLast((device) => device.kind === kind),
    waitForOutcome: async () => {
      await waitUntil(() =>
        isFinalState(server.captures.at(-1)?.state ?? 'running'),
      );
      return server.captures.at(-1);
    },
    waitForCapture: async (state: CaptureReport['state']) => {
      await waitUntil(() => server.captures.at(-1)?.state === state);
      return server.captures.at(-1);
    },
  };
}

function createCommandSenders(server: FakeRigServer) {
  const sendCommand = (request: CommandRequest, overrides = {}) => {
    const message = {
      commandId: randomUUID(),
      expiresAtUptimeMs: Number.MAX_SAFE_INTEGER,
      ...overrides,
    };
    const getStatus = () =>
      createObservers(server)
        .listMessages('commandStatus')
        .findLast(({ commandId }) => commandId === message.commandId)?.status;
    const waitForResult = async () => {
      await waitUntil(() => (getStatus()?.state ?? 'running') !== 'running');
      return getStatus();
    };
    server.sendMessage({ type: 'command', request, ...message });
    return { commandId: message.commandId, getStatus, waitForResult };
  };
  const runCommand = (request: CommandRequest) =>
    sendCommand(request).waitForResult();
  const startPlan = async (plan = buildPlan(), ignoreIssues = false) => {
    const runId = randomUUID();
    const status = await runCommand({
      type: 'startSequence',
      runId,
      source: { origin: 'app', plan },
      ignoreIssues,
    });
    return { runId, status };
  };
  return { sendCommand, runCommand, startPlan };
}

/** Starts a paired connector between a simulator and a fake server. All three end with the test. */
export async function startTestConnector({
  timings,
  ...simulatorOptions
}: Partial<SimulatorOptions> & { timings?: Partial<Timings> } = {}) {
  const nina = await startTestSimulator(simulatorOptions);
  const server = await startFakeRigServer();
  const stateDirectory = await createTemporaryDirectory();
  const logLines: string[] = [];
  const options = {
    stateDirectory,
    ninaUrl: nina.url,
    clock: nina.clock,
    logger: pino({}, { write: (line) => void logLines.push(line) }),
    timings: { ...FAST_TIMINGS, ...timings },
  };
  const observers = createObservers(server);
  let connector: Connector | undefined;

  const stopProcess = async () => connector?.close();
  const startProcess = async () => {
    const statusCount = observers.listMessages('status').length;
    connector = await startConnector(options);
    await waitUntil(
      () => observers.listMessages('status').length > statusCount,
    );
    return connector;
  };
  await pairConnector({
    serverUrl: server.url,
    code: PAIRING_CODE,
    stateDirectory,
  });
  onTestFinished(stopProcess);
  const { unpaired } = await startProcess();

  return {
    nina,
    server,
    options,
    logLines,
    unpaired,
    startProcess,
    stopProcess,
    waitForRequest: (path: string) =>
      waitUntil(() => nina.getRequests(path).length > 0),
    ...observers,
    ...createCommandSenders(server),
  };
}

/** Starts a connector whose run waits in its first exposure until the test releases it. */
export async function startCapturingConnector(
  options: Parameters<typeof startTestConnector>[0] = {},
  plan = buildPlan(),
) {
  const rig = await startTestConnector(options);
  rig.nina.holdExposures();
  const { runId } = await rig.startPlan(plan);
  await waitUntil(() => Boolean(rig.server.captures.at(-1)?.exposureSec));
  return { ...rig, runId };
}

export function createNinaClient({ url }: { url: string }): NinaClient {
  return new NinaClient(
    { timings: DEFAULT_TIMINGS, signal: new AbortController().signal },
    url,
  );
}
