import type { EventFilter } from '@/actions/events';
import { zEventType } from '@/api/zod.gen';
import { FilterChips } from '@/components/FilterChips';
import type { Option } from '@/components/option.types';
import { SectionHeader } from '@/components/SectionHeader';

import { EVENT_TYPES } from './event-types';

const FILTER_OPTIONS: Option<EventFilter>[] = [
  { value: 'all', label: 'All' },
  ...zEventType.options.map((type) => ({
    value: type,
    label: EVENT_TYPES[type].filterLabel,
  })),
];

interface Props {
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export const EventFilterBar = ({ filter, onChange }: Props) => (
  <>
    <SectionHeader title="Events" />
    <FilterChips options={FILTER_OPTIONS} value={filter} onChange={onChange} />
  </>
);
