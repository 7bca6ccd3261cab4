import { listSequences } from '../../src/sequences/sequences.repository.ts';
import { createSequence } from '../../src/sequences/sequences.service.ts';
import type { SkyState } from '../simulator/simulator.types.ts';
import {
  captureFrame,
  startRun,
  waitForExposureStart,
} from './backdated-capture.ts';
import type { Scenario } from './scenario.types.ts';
import { FRAME_INTERVAL_MS, TONIGHT_FRAME_COUNT } from './schedule.ts';
import { buildSequence, listExposures } from './sequences.ts';

/** The backdated frames are the first pass through the filters. */
const FILTER_PASS_COUNT = 3;

/** By frame index. The clear frames after the cloud raise the question "Leave these frames out?". */
const SKY_CHANGES: Partial<Record<number, Partial<SkyState>>> = {
  14: { hasSatellite: true },
  30: { transparency: 0.85 },
  31: { transparency: 0.2 },
  32: { transparency: 0.1 },
  33: { transparency: 0.18 },
};

/** Returns the id of tonight's sequence, which is created unless the account has it. */
export async function ensureTonightSequence({
  context,
  accountId,
  schedule,
}: Scenario): Promise<string> {
  const { target } = schedule.tonight;
  const filterPass = listExposures(
    target,
    TONIGHT_FRAME_COUNT / target.filters.length,
  );
  const input = buildSequence(
    target,
    Array.from({ length: FILTER_PASS_COUNT }, () => filterPass).flat(),
  );
  const sequences = await listSequences(context.database, accountId);
  const sequence =
    sequences.find(
      ({ name, state }) => name === input.name && state !== 'draft',
    ) ?? (await createSequence(context, accountId, input));
  return sequence.id;
}

/**
 * Sends tonight's sequence and captures the frames that fit between the clock and the present.
 * The last exposure ends when the simulator's exposures are resumed.
 */
export async function startTonight(scenario: Scenario): Promise<void> {
  const { clock, rig } = scenario;
  const backdatedMs = Date.now() - clock.now().getTime();
  const frameCount = Math.min(
    TONIGHT_FRAME_COUNT,
    Math.trunc(backdatedMs / FRAME_INTERVAL_MS),
  );
  clock.setTime(new Date(Date.now() - frameCount * FRAME_INTERVAL_MS));

  await startRun(scenario, await ensureTonightSequence(scenario), 'full');
  for (let index = 0; index < frameCount - 1; index++)
    await captureFrame(scenario, SKY_CHANGES[index]);
  await waitForExposureStart(rig.simulator);
  clock.setTime(new Date());
}
