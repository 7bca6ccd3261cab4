import { randomUUID } from 'node:crypto';

import { issueCommand } from '../../src/commands/commands.service.ts';
import type { CommandRequest } from '../../src/rig-protocol/commands.schemas.ts';
import {
  createSequence,
  deleteSequence,
} from '../../src/sequences/sequences.service.ts';
import { DEFAULT_EQUIPMENT } from '../simulator/default-settings.ts';
import type { FrameRequest } from '../simulator/simulator.types.ts';
import {
  captureFrame,
  startRun,
  waitForRunEnd,
  waitForSuccess,
} from './backdated-capture.ts';
import type { Scenario } from './scenario.types.ts';
import { EXPOSURE_SEC, type FinishedRun } from './schedule.ts';
import {
  buildSequence,
  COOLING_TEMP_C,
  listExposures,
  ROTATION_DEG,
} from './sequences.ts';
import { ensureTonightSequence } from './start-tonight.ts';

const CALIBRATION_SET_SIZE = 3;

const CALIBRATION_SETS: FrameRequest[] = [
  { imageType: 'BIAS' },
  { imageType: 'DARK', exposureSec: EXPOSURE_SEC },
  ...DEFAULT_EQUIPMENT.filters.map((filter): FrameRequest => ({
    imageType: 'FLAT',
    filter,
  })),
];

async function runCommand(
  scenario: Scenario,
  request: CommandRequest,
): Promise<void> {
  const { context, accountId } = scenario;
  await waitForSuccess(
    scenario,
    await issueCommand(context, {
      accountId,
      request,
      idempotencyKey: randomUUID(),
    }),
  );
}

async function seedCalibrationLibrary(scenario: Scenario): Promise<void> {
  await runCommand(scenario, { type: 'coolCamera', setPointC: COOLING_TEMP_C });
  await runCommand(scenario, { type: 'moveRotator', angleDeg: ROTATION_DEG });
  for (const request of CALIBRATION_SETS) {
    for (let index = 0; index < CALIBRATION_SET_SIZE; index++)
      await scenario.rig.simulator.takeFrame(request);
  }
}

/** Deletes the run's sequence afterwards, so that Plan lists only targets that are up now. */
async function seedFinishedRun(
  scenario: Scenario,
  { target, startTime, framesPerFilter, developLevel }: FinishedRun,
): Promise<void> {
  const { context, clock, accountId } = scenario;
  clock.setTime(startTime);
  const sequence = await createSequence(
    context,
    accountId,
    buildSequence(target, listExposures(target, framesPerFilter)),
  );
  await startRun(scenario, sequence.id, developLevel);
  for (let index = 0; index < framesPerFilter * target.filters.length; index++)
    await captureFrame(scenario);
  await waitForRunEnd(scenario);
  await deleteSequence(context, accountId, sequence.id);
}

/** Last night's attempt at tonight's sequence, whose centring failed under an overcast sky. */
async function seedFailedRun(scenario: Scenario): Promise<void> {
  const { clock, schedule, rig } = scenario;
  clock.setTime(schedule.failedRunTime);
  rig.simulator.setSky({ transparency: 0 });
  await startRun(scenario, await ensureTonightSequence(scenario), 'standard');
  await waitForRunEnd(scenario);
  rig.simulator.setSky({ transparency: 1 });
}

/** Captures and develops the nights before tonight. */
export async function seedHistory(scenario: Scenario): Promise<void> {
  await seedCalibrationLibrary(scenario);
  for (const run of scenario.schedule.finishedRuns)
    await seedFinishedRun(scenario, run);
  await seedFailedRun(scenario);
}
