import { useNight } from '@/actions/nights';
import type { Night, Sequence } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { ObjectThumbnail } from '@/components/catalog/ObjectThumbnail';
import { DotChip } from '@/components/DotChip';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Row';
import { summarizeTargets } from '@/helpers/descriptions/describe-sequence';
import {
  formatCount,
  formatNumber,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { openSequence } from '@/helpers/navigation/planning-routes';

const OUTCOME_LABELS: Partial<Record<Sequence['state'], string>> = {
  done: 'Done',
  failed: 'Failed',
};

const summarizeSequence = ({ origin, state, targets }: Sequence) =>
  joinDetails(
    OUTCOME_LABELS[state],
    origin === 'app' ? summarizeTargets(targets) : 'Runs as saved in N.I.N.A.',
  );

const formatFrameProgress = ({ frameCount, plannedFrameCount }: Night) =>
  plannedFrameCount === null
    ? formatCount(frameCount, 'frame')
    : `${formatNumber(frameCount)} of ${formatCount(plannedFrameCount, 'frame')}`;

interface Props {
  sequence: Sequence;
  isSendDisabled: boolean;
  onSend: (sequence: Sequence) => void;
}

const SequenceAction = ({ sequence, isSendDisabled, onSend }: Props) => {
  if (sequence.state === 'sent') return <DotChip label="Sent" dot="off" />;
  if (sequence.state === 'running') return <DotChip label="Running" dot="on" />;

  return (
    <Button
      label="Send"
      accessibilityLabel={`Send ${sequence.name}`}
      variant={
        sequence.state === 'ready' && sequence.origin === 'app'
          ? 'primary'
          : 'secondary'
      }
      isCompact
      isDisabled={isSendDisabled}
      onPress={() => onSend(sequence)}
    />
  );
};

export const SequenceRow = (props: Props) => {
  const { sequence } = props;
  const { data: night } = useNight();
  const hasProgress =
    sequence.state === 'running' && night?.sequenceId === sequence.id;

  return (
    <Row
      title={sequence.name}
      subtitle={
        hasProgress ? formatFrameProgress(night) : summarizeSequence(sequence)
      }
      subtitleColor={sequence.state === 'failed' ? 'error' : undefined}
      leading={<ObjectThumbnail objectId={sequence.targetIds[0]} />}
      action={
        sequence.state === 'draft' ? undefined : <SequenceAction {...props} />
      }
      onPress={
        sequence.origin === 'app' ? () => openSequence(sequence.id) : undefined
      }
    >
      {hasProgress && (
        <ProgressBar
          progress={night.sequenceProgress}
          accessibilityLabel="Sequence progress"
          className="mt-1.5"
        />
      )}
    </Row>
  );
};
