import type { Run, RunStep } from '@/api/types.gen';

import { SECOND_MS } from './time-units';

const findFailedStep = ({ steps }: Run, kinds: RunStep['kind'][]) =>
  steps.find(({ kind, state }) => state === 'failed' && kinds.includes(kind));

/** The failed step that sending the sequence again would retry. */
export const findFailedRigStep = (run: Run) =>
  findFailedStep(run, ['send', 'capture']);

/** The failed step that developing the run again would retry. */
export const findFailedProcessingStep = (run: Run) =>
  findFailedStep(run, ['stack', 'develop', 'publish']);

/** A running step counts up to `nowMs`. Null when the step's start or end is unknown. */
export const getStepDurationSec = (
  { state, startedAt, endedAt }: RunStep,
  nowMs: number,
) => {
  const endTime = state === 'running' ? nowMs : endedAt;
  if (startedAt === null || endTime === null) return null;
  return Math.ceil(
    (new Date(endTime).getTime() - Date.parse(startedAt)) / SECOND_MS,
  );
};
