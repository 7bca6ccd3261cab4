import type { Run, RunStep } from '@/api/types.gen';

import { SECOND_MS } from './time-units';

const PROCESSING_KINDS: RunStep['kind'][] = ['stack', 'develop', 'publish'];

export const findFailedStep = ({ steps }: Run) =>
  steps.find((step) => step.state === 'failed');

/** The failed step that developing the run again would retry. */
export const findFailedProcessingStep = ({ steps }: Run) =>
  steps.find(
    ({ kind, state }) => state === 'failed' && PROCESSING_KINDS.includes(kind),
  );

/** A running step counts up to `nowMs`. Null when the step's start or end is unknown. */
export const getStepDurationSec = (
  { state, startedAt, endedAt }: RunStep,
  nowMs: number,
) => {
  const endTime = state === 'running' ? nowMs : endedAt;
  if (startedAt === null || endTime === null) return null;
  return (new Date(endTime).getTime() - Date.parse(startedAt)) / SECOND_MS;
};
