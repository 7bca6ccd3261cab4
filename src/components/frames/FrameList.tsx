import { type ReactNode, useState } from 'react';

import { useFrameList } from '@/actions/frames';
import { useTimeZone } from '@/actions/site';
import { NoticeCard } from '@/components/NoticeCard';
import { PagedListFooter } from '@/components/PagedListFooter';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { useRefresh } from '@/hooks/use-refresh';

import { FrameListHeader } from './FrameListHeader';
import { FrameRow } from './FrameRow';

interface Props {
  nightId: string;
  nightPicker: ReactNode;
}

/** The charts and the virtualised rows of one night. */
export const FrameList = ({ nightId, nightPicker }: Props) => {
  const refreshData = useRefresh();
  const timeZone = useTimeZone();
  const [filter, setFilter] = useState<string | null>(null);
  const framesQuery = useFrameList(nightId, filter);
  const frames = framesQuery.data ?? [];

  return (
    <ScreenList
      data={frames}
      keyExtractor={(frame) => frame.id}
      renderItem={({ item, index }) => (
        <RowGroupItem
          isFirst={index === 0}
          isLast={index === frames.length - 1}
        >
          <FrameRow frame={item} timeZone={timeZone} listFilter={filter} />
        </RowGroupItem>
      )}
      ListHeaderComponent={
        <FrameListHeader
          nightId={nightId}
          filter={filter}
          onFilterChange={setFilter}
          nightPicker={nightPicker}
        />
      }
      ListFooterComponent={
        <PagedListFooter
          query={framesQuery}
          itemName="frames"
          emptyState={
            <NoticeCard
              title="No frames from this night"
              message="Choose another night above."
            />
          }
        />
      }
      pagedQuery={framesQuery}
      onRefresh={refreshData}
    />
  );
};
