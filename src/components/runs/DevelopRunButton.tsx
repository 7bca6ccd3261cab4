import { useDevelopRun } from '@/actions/runs';
import type { Run } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { formatCount } from '@/helpers/formatting/format-number';
import { findFailedProcessingStep } from '@/helpers/run-steps';
import { useIsOffline } from '@/stores/connection.store';

interface Props {
  run: Run;
}

/** Retries a failed processing step, or develops the frames of a run that has no image. */
export const DevelopRunButton = ({ run }: Props) => {
  const isOffline = useIsOffline();
  const developRun = useDevelopRun(run.id);
  const isRetry = Boolean(findFailedProcessingStep(run));
  const isOffered = run.canDevelop && (isRetry || run.imageIds.length === 0);

  return (
    <>
      <MutationErrorCard
        title="Couldn’t start developing"
        mutation={developRun}
      />
      {isOffered && (
        <Button
          label={
            isRetry
              ? 'Develop again'
              : `Develop ${formatCount(run.acceptedFrameCount, 'frame')}`
          }
          icon={isRetry ? 'refresh' : 'auto-fix'}
          isBusy={developRun.isPending}
          isDisabled={isOffline}
          onPress={developRun.mutate}
        />
      )}
    </>
  );
};
