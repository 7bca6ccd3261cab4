import { useState } from 'react';
import { View } from 'react-native';

import { useDeleteRunOriginals, useRuns } from '@/actions/runs';
import { useStorageUsage } from '@/actions/storage';
import type { Run } from '@/api/types.gen';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { NoticeCard } from '@/components/NoticeCard';
import { PagedListFooter } from '@/components/PagedListFooter';
import { QueryState } from '@/components/QueryState';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeader } from '@/components/SectionHeader';
import { RunOriginalsRow } from '@/components/settings/RunOriginalsRow';
import { StorageSummary } from '@/components/settings/StorageSummary';
import { Skeleton } from '@/components/Skeleton';
import { StackScreen } from '@/components/StackScreen';
import { formatBytes } from '@/helpers/formatting/format-number';
import { useRefresh } from '@/hooks/use-refresh';
import { showToast } from '@/stores/toast.store';

export const StorageScreen = () => {
  const usageQuery = useStorageUsage();
  const runsQuery = useRuns();
  const deletion = useDeleteRunOriginals();
  const refreshData = useRefresh();
  const [selectedRun, setSelectedRun] = useState<Run | null>(null);
  const runs = runsQuery.data ?? [];
  const deletingRunId = deletion.isPending ? deletion.variables : null;

  const deleteOriginals = (run: Run) =>
    deletion.mutate(run.id, {
      onSuccess: () => showToast(`${formatBytes(run.originalBytes)} freed`),
    });

  return (
    <StackScreen
      title="Storage"
      isScrollable={false}
      footer={
        deletion.isError && (
          <MutationErrorCard
            title="Couldn’t delete the originals"
            mutation={deletion}
          />
        )
      }
    >
      <ScreenList
        data={runs}
        keyExtractor={(run) => run.id}
        renderItem={({ item: run, index }) => (
          <RowGroupItem
            isFirst={index === 0}
            isLast={index === runs.length - 1}
          >
            <RunOriginalsRow
              run={run}
              isDeleting={run.id === deletingRunId}
              onDelete={() => setSelectedRun(run)}
            />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <QueryState
              query={usageQuery}
              subject="your storage"
              skeleton={<Skeleton className="h-[188px]" />}
            >
              {(usage) => <StorageSummary usage={usage} />}
            </QueryState>
            <SectionHeader title="Originals by run" />
          </View>
        }
        ListFooterComponent={
          <PagedListFooter
            query={runsQuery}
            itemName="runs"
            emptyState={
              <NoticeCard
                icon="harddisk"
                title="No runs yet"
                message="Once a run has finished, you can delete its original frames here to make room."
              />
            }
          />
        }
        pagedQuery={runsQuery}
        onRefresh={refreshData}
      />
      {selectedRun && (
        <ConfirmDialog
          isOpen
          title={`Delete the originals of ${selectedRun.name}?`}
          message={`This frees ${formatBytes(selectedRun.originalBytes)}, but the run can’t be developed again. Its images and previews stay, and so do the files on your rig.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteOriginals(selectedRun)}
          onClose={() => setSelectedRun(null)}
        />
      )}
    </StackScreen>
  );
};
