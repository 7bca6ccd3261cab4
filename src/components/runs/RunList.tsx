import { useRuns } from '@/actions/runs';
import { EmptyState } from '@/components/EmptyState';
import { PagedListFooter } from '@/components/PagedListFooter';
import { PLAN_ACTION } from '@/components/plan-action';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { useRefresh } from '@/hooks/use-refresh';

import { RunRow } from './RunRow';

export const RunList = () => {
  const refreshData = useRefresh();
  const runsQuery = useRuns();
  const runs = runsQuery.data ?? [];

  return (
    <ScreenList
      data={runs}
      keyExtractor={(run) => run.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={index === runs.length - 1}>
          <RunRow run={item} />
        </RowGroupItem>
      )}
      ListFooterComponent={
        <PagedListFooter
          query={runsQuery}
          itemName="runs"
          emptyState={
            <EmptyState
              icon="format-list-checks"
              title="No runs yet"
              message="Each sequence that you send is logged here, step by step, up to its finished image."
              action={PLAN_ACTION}
            />
          }
        />
      }
      pagedQuery={runsQuery}
      onRefresh={refreshData}
    />
  );
};
