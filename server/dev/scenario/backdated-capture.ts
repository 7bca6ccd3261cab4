/** Steps of a run on a backdated clock, which jumps over each exposure. */
import { randomUUID } from 'node:crypto';

import { findCommand } from '../../src/commands/commands.repository.ts';
import type { Command } from '../../src/commands/commands.schemas.ts';
import type { DevelopLevel } from '../../src/imaging/engine.types.ts';
import { getNight } from '../../src/nights/nights.service.ts';
import { listRunRecords } from '../../src/runs/runs.service.ts';
import { sendSequence } from '../../src/sequences/send-sequence.ts';
import { MINUTE_MS } from '../../src/time.ts';
import { hasRunEnded } from '../../test/simulated-night.ts';
import { waitUntil } from '../../test/wait-until.ts';
import type { Simulator, SkyState } from '../simulator/simulator.types.ts';
import type { Scenario } from './scenario.types.ts';
import { FRAME_INTERVAL_MS } from './schedule.ts';

const PROCESSING_TIMEOUT_MS = 10 * MINUTE_MS;

export function waitForSuccess(
  { context, accountId }: Scenario,
  { id, type }: Command,
): Promise<void> {
  return waitUntil(async () => {
    const command = await findCommand(context.database, accountId, id);
    if (command?.state === 'pending' || command?.state === 'running')
      return false;
    if (command?.state === 'succeeded') return true;
    throw new Error(
      `Command ${type} did not succeed: ${JSON.stringify(command)}`,
    );
  });
}

/** Sends a sequence. Its exposures last until `captureFrame` ends them. */
export async function startRun(
  scenario: Scenario,
  sequenceId: string,
  developLevel: DevelopLevel,
): Promise<void> {
  const { context, accountId, rig } = scenario;
  rig.simulator.holdExposures();
  await waitForSuccess(
    scenario,
    await sendSequence(context, accountId, {
      sequenceId,
      developLevel,
      idempotencyKey: randomUUID(),
      ignoreIssues: false,
    }),
  );
}

export function waitForExposureStart(simulator: Simulator): Promise<void> {
  return waitUntil(() => simulator.getDeviceInfo('camera').IsExposing === true);
}

/** Waits until the server has stored the frame, because advancing the clock earlier would trigger stall detection. */
export async function captureFrame(
  { context, clock, accountId, rig }: Scenario,
  sky: Partial<SkyState> = {},
): Promise<void> {
  const { simulator } = rig;
  const { frameCount } = await getNight(context, accountId);
  await waitForExposureStart(simulator);

  simulator.setSky({ transparency: 1, hasSatellite: false, ...sky });
  clock.advanceTime(FRAME_INTERVAL_MS);
  await simulator.releaseExposure();
  await waitUntil(
    async () => (await getNight(context, accountId)).frameCount > frameCount,
  );
}

export function waitForRunEnd({ context, accountId }: Scenario): Promise<void> {
  return waitUntil(
    async () =>
      (await listRunRecords(context, accountId, { limit: 1 })).items.every(
        hasRunEnded,
      ),
    PROCESSING_TIMEOUT_MS,
  );
}
