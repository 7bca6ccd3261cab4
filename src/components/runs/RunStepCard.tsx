import type { RunStep } from '@/api/types.gen';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { STEP_STATE_LABELS, StepStateIcon } from '@/components/StepStateIcon';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { joinDetails } from '@/helpers/formatting/format-number';
import { getStepDurationSec } from '@/helpers/run-steps';

const STEP_ICONS: Record<RunStep['kind'], IconName> = {
  send: 'send',
  capture: 'camera-iris',
  quality: 'filter-check-outline',
  stack: 'layers',
  develop: 'auto-fix',
  publish: 'image-check-outline',
};

interface Props {
  step: RunStep;
  nowMs: number;
}

export const RunStepCard = ({ step, nowMs }: Props) => {
  const { name, kind, state, message } = step;
  const stateLabel = STEP_STATE_LABELS[state];
  const hasFailed = state === 'failed';
  const durationSec = getStepDurationSec(step, nowMs);
  const duration =
    durationSec === null ? undefined : formatDuration(durationSec);

  return (
    <Card
      accessible
      aria-label={joinDetails(`${name}: ${stateLabel}`, duration, message)}
      tone={hasFailed ? 'error' : 'neutral'}
      className="p-0"
    >
      <Row
        icon={STEP_ICONS[kind]}
        title={name}
        subtitle={state === 'done' ? message : (message ?? stateLabel)}
        subtitleColor={hasFailed ? 'error' : 'textMuted'}
        value={duration}
        trailing={<StepStateIcon state={state} />}
      />
    </Card>
  );
};
