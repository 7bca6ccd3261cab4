/** Drives a night on the simulator through the API, one exposure at a time. */
import retryOperation from 'p-retry';

import type { Simulator, SkyState } from '../dev/simulator/simulator.types.ts';
import type { Command } from '../src/commands/commands.schemas.ts';
import type { Frame } from '../src/frames/frames.schemas.ts';
import type { Night } from '../src/nights/nights.schemas.ts';
import type { SequenceTarget } from '../src/rig-protocol/sequence-plan.schemas.ts';
import type { Rig } from '../src/rigs/rigs.schemas.ts';
import type { Run } from '../src/runs/runs.schemas.ts';
import type { SequenceInput } from '../src/sequences/sequences.schemas.ts';
import type { TestAccount } from './test-account.ts';
import { getJson, postCommand, READY_SEQUENCE } from './test-capture.ts';

const POLL_OPTIONS = {
  forever: true,
  factor: 1,
  minTimeout: 100,
  maxRetryTime: 180_000,
};

const CLEAR_SKY: SkyState = {
  transparency: 1,
  isTrailed: false,
  isDefocused: false,
  hasSatellite: false,
};

/** Quality control rejects a frame taken under this sky. */
export const CLOUDY_SKY: Partial<SkyState> = { transparency: 0.15 };

export interface SimulatedNight {
  runId: string;
  /** Lets `count` exposures finish under `sky`, without waiting for the server. */
  exposeFrames: (count: number, sky?: Partial<SkyState>) => Promise<void>;
  /** As `exposeFrames`, but resolves once the server has checked them, with the newest frame. */
  captureFrames: (count: number, sky?: Partial<SkyState>) => Promise<Frame>;
  /** Resolves once the run is done, failed or aborted, and no step is running. */
  waitForRunEnd: () => Promise<Run>;
  /** Sends End night, and resolves once the run has ended. */
  endNight: () => Promise<Run>;
}

/** A ready sequence of M31, which is high at the test site and time. */
export function buildAndromedaSequence(
  exposures: SequenceTarget['exposures'] = [
    { filter: 'L', exposureSec: 60, count: 30, gain: 100 },
  ],
): SequenceInput {
  const name = 'Andromeda Galaxy';
  return {
    ...READY_SEQUENCE,
    name,
    targets: [
      {
        objectId: 'M31',
        name,
        centerRa: 0.71232,
        centerDec: 41.2691,
        rotationDeg: 325,
        exposures,
      },
    ],
  };
}

/** Polls `path` until its body satisfies `isExpected`, and returns that body. */
export function waitForRecord<Body>(
  account: TestAccount,
  path: string,
  isExpected: (body: Body) => boolean,
): Promise<Body> {
  return retryOperation(async () => {
    const body = await getJson<Body>(account, path);
    if (!isExpected(body))
      throw new Error(`GET ${path} last returned ${JSON.stringify(body)}`);
    return body;
  }, POLL_OPTIONS);
}

export function waitForCommandEnd(
  account: TestAccount,
  { id }: Command,
): Promise<Command> {
  return waitForRecord<Command>(
    account,
    `/api/commands/${id}`,
    ({ state }) => state !== 'pending' && state !== 'running',
  );
}

export function waitForRigState(
  account: TestAccount,
  expectedState: Rig['state'],
): Promise<Rig> {
  return waitForRecord<Rig>(
    account,
    '/api/rig',
    ({ state }) => state === expectedState,
  );
}

export function hasRunEnded(run: Run): boolean {
  return [run, ...run.steps].every(({ state }) => state !== 'running');
}

function createNightControls(
  account: TestAccount,
  simulator: Simulator,
  runId: string,
): SimulatedNight {
  const exposeFrames: SimulatedNight['exposeFrames'] = async (count, sky) => {
    simulator.setSky({ ...CLEAR_SKY, ...sky });
    for (let index = 0; index < count; index++)
      await simulator.releaseExposure();
  };
  const isLastSavedFrame = (frame?: Frame) =>
    frame !== undefined &&
    simulator.getSavedFrames().at(-1)?.path.endsWith(frame.fileName) === true;
  const waitForRunEnd = () =>
    waitForRecord<Run>(account, `/api/runs/${runId}`, hasRunEnded);

  return {
    runId,
    exposeFrames,
    waitForRunEnd,
    captureFrames: async (count, sky) => {
      await exposeFrames(count, sky);
      const { items } = await waitForRecord<{ items: [Frame, ...Frame[]] }>(
        account,
        '/api/frames',
        ({ items: frames }) =>
          isLastSavedFrame(frames[0]) &&
          frames.every(({ qualityStatus }) => qualityStatus !== 'pending'),
      );
      return items[0];
    },
    endNight: async () => {
      await postCommand(account, '/api/night/end');
      return waitForRunEnd();
    },
  };
}

/** Sends a sequence at level Quick with the simulator's exposures held. Resolves once the night is running. */
export async function startSimulatedNight(
  account: TestAccount,
  simulator: Simulator,
  sequenceId: string,
): Promise<SimulatedNight> {
  simulator.holdExposures();
  const command = await waitForCommandEnd(
    account,
    await postCommand(account, `/api/sequences/${sequenceId}/send`, {
      developLevel: 'quick',
    }),
  );
  if (command.state !== 'succeeded')
    throw new Error(
      `Sending sequenceId ${sequenceId} gave ${JSON.stringify(command)}`,
    );

  const { runId } = await waitForRecord<Night & { runId: string }>(
    account,
    '/api/night',
    ({ state }) => state === 'running',
  );
  return createNightControls(account, simulator, runId);
}
