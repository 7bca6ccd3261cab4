import { Fragment, useState } from 'react';

import { useDeviceCommand } from '@/actions/devices';
import { useFrameTimeline } from '@/actions/frames';
import { useNight } from '@/actions/nights';
import type { FilterWheelStatus } from '@/api/types.gen';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { describeCurrentFilter } from '@/helpers/descriptions/describe-device';
import { formatCount, formatNumber } from '@/helpers/formatting/format-number';
import { selectFilterPoints } from '@/helpers/frame-timeline';
import { useDisclosure } from '@/hooks/use-disclosure';

import { DeviceActions } from './DeviceActions';
import { FilterWheelDial } from './dials/FilterWheelDial';
import { ReadingsCard } from './ReadingsCard';

type Filter = FilterWheelStatus['filters'][number];

interface Props {
  status: FilterWheelStatus;
}

const FilterList = ({ status: { filters, filterId } }: Props) => {
  const changeFilter = useDeviceCommand('changeFilter');
  const dialog = useDisclosure();
  const [selectedFilter, setSelectedFilter] = useState(
    filters.find(({ id }) => id === filterId) ?? filters[0],
  );
  const points = useFrameTimeline(useNight().data?.id).data?.points ?? [];

  const selectFilter = (filter: Filter) => {
    setSelectedFilter(filter);
    changeFilter.dismissFailure();
    dialog.openModal();
  };

  return (
    <>
      <DeviceActions title="Filters">
        {filters.map((filter, index) => {
          const isCurrent = filter.id === filterId;
          const isSelected = filter.id === selectedFilter?.id;
          const isBusy = isSelected && changeFilter.isRunning;
          const frameCount = selectFilterPoints(points, filter.name).length;
          return (
            <Fragment key={filter.id}>
              <Row
                title={filter.name}
                leading={
                  <Text
                    variant="captionStrong"
                    color="textMuted"
                    isTabular
                    className="min-w-[22px] text-center"
                  >
                    {index + 1}
                  </Text>
                }
                value={
                  frameCount > 0
                    ? `${formatCount(frameCount, 'frame')} tonight`
                    : undefined
                }
                trailing={
                  !isBusy && (
                    <Icon
                      name={isCurrent ? 'radiobox-marked' : 'radiobox-blank'}
                      color={isCurrent ? 'accent' : 'textMuted'}
                    />
                  )
                }
                hasChevron={false}
                accessibilityLabel={
                  isCurrent
                    ? `${filter.name}, in use`
                    : `Change to ${filter.name}`
                }
                isBusy={isBusy}
                isDisabled={changeFilter.isDisabled || changeFilter.isRunning}
                onPress={isCurrent ? undefined : () => selectFilter(filter)}
              />
              {isSelected && (
                <CommandFailureCard
                  command={changeFilter}
                  className="mx-2 mb-2"
                />
              )}
            </Fragment>
          );
        })}
      </DeviceActions>
      {selectedFilter && (
        <ConfirmDialog
          isOpen={dialog.isOpen}
          title={`Change the filter to ${selectedFilter.name}?`}
          message={`The wheel turns until ${selectedFilter.name} is in the light path.`}
          confirmLabel="Change"
          onConfirm={() =>
            changeFilter.sendCommand({ filterId: selectedFilter.id })
          }
          onClose={dialog.closeModal}
        />
      )}
    </>
  );
};

export const FilterWheelDetail = ({ status }: Props) => {
  const currentIndex = status.filters.findIndex(
    ({ id }) => id === status.filterId,
  );

  return (
    <>
      <ReadingsCard
        dial={<FilterWheelDial status={status} />}
        metrics={[
          { label: 'Current filter', value: describeCurrentFilter(status) },
          {
            label: 'Slot',
            value: formatNumber(currentIndex < 0 ? null : currentIndex + 1),
            unit: `of ${status.filters.length}`,
          },
        ]}
      />
      {status.filters.length > 0 && <FilterList status={status} />}
    </>
  );
};
