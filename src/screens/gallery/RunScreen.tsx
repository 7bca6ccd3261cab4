import { useLocalSearchParams } from 'expo-router';

import { useRun } from '@/actions/runs';
import { DotChip } from '@/components/DotChip';
import { QueryState } from '@/components/QueryState';
import { RUN_STATES } from '@/components/runs/run-states';
import { RunLog } from '@/components/runs/RunLog';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { useRefresh } from '@/hooks/use-refresh';

const RunSkeleton = () => (
  <>
    <Skeleton className="h-32" />
    <SkeletonRows rowCount={6} />
  </>
);

export const RunScreen = () => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const refreshData = useRefresh();
  const runQuery = useRun(id);
  const runState = runQuery.data?.state;

  return (
    <StackScreen
      title="Run log"
      headerTrailing={runState && <DotChip {...RUN_STATES[runState]} />}
      dependsOnRig={runState === 'running'}
      onRefresh={refreshData}
    >
      <QueryState query={runQuery} subject="the run" skeleton={<RunSkeleton />}>
        {(run) => <RunLog run={run} />}
      </QueryState>
    </StackScreen>
  );
};
