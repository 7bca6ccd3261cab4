import { Fragment } from 'react';

import { useCalibrationSets } from '@/actions/calibration';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { CalibrationSetRow } from '@/components/settings/CalibrationSetRow';
import { TerminalCommand } from '@/components/settings/TerminalCommand';
import { StackScreen } from '@/components/StackScreen';
import { Text } from '@/components/Text';
import { IMPORT_CALIBRATION_COMMAND } from '@/helpers/connector-commands';
import { groupCalibrationSets } from '@/helpers/describe-calibration';
import { formatBytes } from '@/helpers/format-number';
import { sumBy } from '@/helpers/sum-by';
import { useRefresh } from '@/hooks/use-refresh';

export const CalibrationScreen = () => {
  const setsQuery = useCalibrationSets();
  const refreshData = useRefresh();

  return (
    <StackScreen title="Calibration library" onRefresh={refreshData}>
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
                    <CalibrationSetRow key={set.id} set={set} />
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
    </StackScreen>
  );
};
