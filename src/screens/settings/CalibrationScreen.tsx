import { Fragment, useState } from 'react';

import {
  useCalibrationSets,
  useDeleteCalibrationSet,
} from '@/actions/calibration';
import { useTimeZone } from '@/actions/site';
import type { CalibrationSet } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { EmptyState } from '@/components/EmptyState';
import { MutationErrorCard } from '@/components/MutationErrorCard';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { CalibrationSetRow } from '@/components/settings/CalibrationSetRow';
import { TerminalCommand } from '@/components/settings/TerminalCommand';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { IMPORT_CALIBRATION_COMMAND } from '@/helpers/connector-commands';
import {
  formatCalibrationSetName,
  groupCalibrationSets,
} from '@/helpers/descriptions/describe-calibration';
import { formatBytes } from '@/helpers/formatting/format-number';
import { sumBy } from '@/helpers/sum-by';
import { useRefresh } from '@/hooks/use-refresh';
import { showToast } from '@/stores/toast.store';

export const CalibrationScreen = () => {
  const setsQuery = useCalibrationSets();
  const deletion = useDeleteCalibrationSet();
  const timeZone = useTimeZone();
  const refreshData = useRefresh();
  const [selectedSet, setSelectedSet] = useState<CalibrationSet | null>(null);
  const deletingSetId = deletion.isPending ? deletion.variables : null;

  const deleteSet = (set: CalibrationSet) =>
    deletion.mutate(set.id, {
      onSuccess: () => showToast(`${formatBytes(set.sizeBytes)} freed`),
    });

  return (
    <StackScreen
      title="Calibration library"
      onRefresh={refreshData}
      footer={
        deletion.isError && (
          <MutationErrorCard
            title="Couldn’t delete the frames"
            mutation={deletion}
          />
        )
      }
    >
      <QueryState query={setsQuery} subject="the library">
        {(sets) =>
          sets.length === 0 ? (
            <EmptyState
              icon="image-filter-black-white"
              title="No calibration frames yet"
              message="Darks, flats and biases that you take in N.I.N.A. arrive here, and are applied to the lights that they match."
            />
          ) : (
            groupCalibrationSets(sets).map((group) => (
              <Fragment key={group.frameType}>
                <SectionHeader
                  title={group.title}
                  detail={formatBytes(
                    sumBy(group.sets, (set) => set.sizeBytes),
                  )}
                  detailColor="textMuted"
                />
                <RowGroup>
                  {group.sets.map((set) => (
                    <CalibrationSetRow
                      key={set.id}
                      set={set}
                      isDeleting={set.id === deletingSetId}
                      onDelete={() => setSelectedSet(set)}
                    />
                  ))}
                </RowGroup>
              </Fragment>
            ))
          )
        }
      </QueryState>
      <SectionHeader title="Add frames that you already have" />
      <Card className="gap-3 p-3.5">
        <Text variant="caption" color="textMuted">
          Run this on the rig’s computer, with the name of your folder. Masters
          work too.
        </Text>
        <TerminalCommand
          command={IMPORT_CALIBRATION_COMMAND}
          name="import command"
        />
      </Card>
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
