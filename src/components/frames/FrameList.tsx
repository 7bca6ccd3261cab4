import { type ReactNode, useState } from 'react';

import { useFrameList } from '@/actions/frames';
import { useTimeZone } from '@/actions/site';
import { NextPageButton } from '@/components/NextPageButton';
import { NoticeCard } from '@/components/NoticeCard';
import { QueryState } from '@/components/QueryState';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { SkeletonRows } from '@/components/SkeletonRows';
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
        <QueryState
          query={framesQuery}
          subject="the frames"
          skeleton={<SkeletonRows hasThumbnail />}
        >
          {() =>
            frames.length > 0 ? (
              <NextPageButton query={framesQuery} label="Earlier frames" />
            ) : (
              <NoticeCard
                title="No frames from this night"
                message="Choose another night above."
              />
            )
          }
        </QueryState>
      }
      pagedQuery={framesQuery}
      onRefresh={refreshData}
    />
  );
};
