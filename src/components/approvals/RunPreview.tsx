import { useRun } from '@/actions/runs';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { InsetPanel } from '@/components/InsetPanel';
import { QueryState } from '@/components/QueryState';
import { RunMetrics } from '@/components/runs/RunMetrics';
import { Skeleton } from '@/components/Skeleton';

interface Props {
  runId: string;
}

/** The context of a question about a whole run. */
export const RunPreview = ({ runId }: Props) => (
  <QueryState
    query={useRun(runId)}
    subject="the result"
    skeleton={<Skeleton className="h-72" />}
  >
    {(run) => (
      <>
        <AuthenticatedImage
          url={run.thumbUrl}
          accessibilityLabel={`Picture of ${run.name}`}
          className="h-48 rounded-card"
        />
        <InsetPanel>
          <RunMetrics run={run} />
        </InsetPanel>
      </>
    )}
  </QueryState>
);
