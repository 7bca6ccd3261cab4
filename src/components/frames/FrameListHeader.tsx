import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFrameTimeline } from '@/actions/frames';
import { FilterChips } from '@/components/FilterChips';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { listFilterNames } from '@/helpers/frame-timeline';

import { CHART_METRICS } from './chart-metrics';
import { FrameCharts } from './FrameCharts';
import { UploadBacklogNotice } from './UploadBacklogNotice';

const ALL_METRICS = Object.values(CHART_METRICS);
/** No filter has an empty name. */
const ALL_FILTERS_OPTION = { value: '', label: 'All filters' };

export const ChartsSkeleton = () => <Skeleton className="h-[518px]" />;

interface Props {
  nightId: string;
  filter: string | null;
  onFilterChange: (filter: string | null) => void;
  nightPicker: ReactNode;
}

export const FrameListHeader = ({
  nightId,
  filter,
  onFilterChange,
  nightPicker,
}: Props) => {
  const timelineQuery = useFrameTimeline(nightId);
  const filterNames = listFilterNames(timelineQuery.data?.points ?? []);

  return (
    <View className="gap-3 pb-3">
      {nightPicker}
      {filterNames.length > 1 && (
        <FilterChips
          options={[
            ALL_FILTERS_OPTION,
            ...filterNames.map((name) => ({ value: name, label: name })),
          ]}
          value={filter ?? ALL_FILTERS_OPTION.value}
          onChange={(value) => onFilterChange(value || null)}
        />
      )}
      <QueryState
        query={timelineQuery}
        subject="the charts"
        skeleton={<ChartsSkeleton />}
      >
        {(timeline) => (
          <FrameCharts
            timeline={timeline}
            metrics={ALL_METRICS}
            filter={filter}
          />
        )}
      </QueryState>
      <UploadBacklogNotice />
    </View>
  );
};
