import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  useCalibrationSets,
  useDeleteCalibrationSet,
} from '@/actions/calibration';
import { useTimeZone } from '@/actions/site';
import type { CalibrationSet } from '@/api/types.gen';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { QueryState } from '@/components/QueryState';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeader } from '@/components/SectionHeader';
import { CalibrationImportGuide } from '@/components/settings/CalibrationImportGuide';
import { CalibrationSetRow } from '@/components/settings/CalibrationSetRow';
import { StackScreen } from '@/components/StackScreen';
import {
  formatCalibrationSetName,
  groupCalibrationSets,
} from '@/helpers/descriptions/describe-calibration';
import { formatBytes } from '@/helpers/formatting/format-number';
import { sumBy } from '@/helpers/sum-by';
import { useRefresh } from '@/hooks/use-refresh';
import { showToast } from '@/stores/toast.store';
import { mergeClasses } from '@/theme/merge-classes';

export const CalibrationScreen = () => {
  const setsQuery = useCalibrationSets();
  const deletion = useDeleteCalibrationSet();
  const timeZone = useTimeZone();
  const refreshData = useRefresh();
  const [selectedSet, setSelectedSet] = useState<CalibrationSet | null>(null);
  const deletingSetId = deletion.isPending ? deletion.variables : null;
  const rows = useMemo(
    () =>
      groupCalibrationSets(setsQuery.data ?? []).flatMap((group) =>
        group.sets.map((set) => ({
          set,
          group,
          isFirst: set === group.sets[0],
          isLast: set === group.sets.at(-1),
        })),
      ),
    [setsQuery.data],
  );

  const deleteSet = (set: CalibrationSet) =>
    deletion.mutate(set.id, {
      onSuccess: () => showToast(`${formatBytes(set.sizeBytes)} freed`),
    });

  return (
    <StackScreen
      title="Calibration library"
      isScrollable={false}
      footer={
        deletion.isError && (
          <MutationErrorCard
            title="Couldn’t delete the frames"
            mutation={deletion}
          />
        )
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ set }) => set.id}
        renderItem={({ item: { set, group, isFirst, isLast } }) => (
          <View className={mergeClasses('gap-3', isLast && 'pb-3')}>
            {isFirst && (
              <SectionHeader
                title={group.title}
                detail={formatBytes(
                  sumBy(group.sets, ({ sizeBytes }) => sizeBytes),
                )}
                detailColor="textMuted"
              />
            )}
            <RowGroupItem isFirst={isFirst} isLast={isLast}>
              <CalibrationSetRow
                set={set}
                isDeleting={set.id === deletingSetId}
                onDelete={() => setSelectedSet(set)}
              />
            </RowGroupItem>
          </View>
        )}
        ListFooterComponent={
          <View className="gap-3">
            <QueryState query={setsQuery} subject="the library">
              {(sets) =>
                sets.length === 0 && (
                  <EmptyState
                    icon="image-filter-black-white"
                    title="No calibration frames yet"
                    message="Darks, flats and biases that you take in N.I.N.A. arrive here, and are applied to the lights that they match."
                  />
                )
              }
            </QueryState>
            <CalibrationImportGuide />
          </View>
        }
        onRefresh={refreshData}
      />
      {selectedSet && (
        <ConfirmDialog
          isOpen
          title={`Delete ${formatCalibrationSetName(selectedSet, timeZone)}?`}
          message="Images of the last 24 hours that used this set are developed again without it. The files on your rig stay, and you can import them again."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => deleteSet(selectedSet)}
          onClose={() => setSelectedSet(null)}
        />
      )}
    </StackScreen>
  );
};
