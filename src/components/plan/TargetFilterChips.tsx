import { FilterChips } from '@/components/FilterChips';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatFieldOfView } from '@/helpers/descriptions/describe-object';
import {
  TARGET_FILTERS,
  type TargetFilter,
} from '@/hooks/plan/use-target-filter';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useSensorField } from '@/hooks/use-sensor-field';

import { OpticsSheet } from './OpticsSheet';

interface Props {
  filter: TargetFilter;
  onChange: (filter: TargetFilter) => void;
}

export const TargetFilterChips = ({ filter, onChange }: Props) => {
  const { field, isFromRig } = useSensorField();
  const opticsSheet = useDisclosure();

  const selectFilter = (selectedFilter: TargetFilter) => {
    if (selectedFilter === 'fitting' && !field) opticsSheet.openModal();
    onChange(selectedFilter);
  };

  return (
    <>
      <FilterChips
        options={TARGET_FILTERS}
        value={filter}
        onChange={selectFilter}
      />
      {filter === 'fitting' && field && !isFromRig && (
        <RowGroup>
          <Row
            icon="crop-free"
            title="Your field"
            value={formatFieldOfView(field)}
            onPress={opticsSheet.openModal}
          />
        </RowGroup>
      )}
      <OpticsSheet
        isOpen={opticsSheet.isOpen}
        onClose={opticsSheet.closeModal}
      />
    </>
  );
};
