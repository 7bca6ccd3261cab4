import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { type EventFilter, useEvents } from '@/actions/events';
import { useTimeZone } from '@/actions/site';
import type { NightEvent } from '@/api/types.gen';
import { EmptyState } from '@/components/EmptyState';
import { PagedListFooter } from '@/components/PagedListFooter';
import { RowGroupItem } from '@/components/RowGroupItem';
import { ScreenList } from '@/components/ScreenList';
import { Text } from '@/components/Text';
import { formatNightName } from '@/helpers/formatting/format-time';
import { useRefresh } from '@/hooks/use-refresh';
import { mergeClasses } from '@/theme/merge-classes';

import { EVENT_TYPES } from './event-types';
import { EventFilterBar } from './EventFilterBar';
import { EventRow } from './EventRow';

interface Props {
  /** Scrolls with the events, above them. */
  header?: ReactNode;
  onOpenEvent: (event: NightEvent) => void;
}

/** The events grouped by night. An account that has none shows only `header`. */
export const EventTimeline = ({ header, onOpenEvent }: Props) => {
  const refreshData = useRefresh();
  const timeZone = useTimeZone();
  const [filter, setFilter] = useState<EventFilter>('all');
  const { data: allEvents } = useEvents('all');
  const eventsQuery = useEvents(filter);
  // The unfiltered list answers a filter at once, and also offline.
  const events = useMemo(
    () =>
      eventsQuery.data ??
      allEvents?.filter(({ type }) => type === filter) ??
      [],
    [eventsQuery.data, allEvents, filter],
  );

  const renderEvent: ListRenderItem<NightEvent> = ({ item: event, index }) => {
    const isFirst = events[index - 1]?.nightDate !== event.nightDate;
    const isLast = events[index + 1]?.nightDate !== event.nightDate;
    return (
      <View className={mergeClasses(isLast && 'pb-3')}>
        {isFirst && (
          <Text
            variant="small"
            color="textMuted"
            role="heading"
            className="pb-1.5"
          >
            {formatNightName(event.nightDate)}
          </Text>
        )}
        <RowGroupItem isFirst={isFirst} isLast={isLast}>
          <EventRow event={event} timeZone={timeZone} onOpen={onOpenEvent} />
        </RowGroupItem>
      </View>
    );
  };

  const emptyState = filter !== 'all' && (
    <EmptyState
      icon={EVENT_TYPES[filter].icon}
      title={EVENT_TYPES[filter].emptyTitle}
      message="None of your nights has an event of this kind."
      action={{
        label: 'Show all events',
        variant: 'secondary',
        onPress: () => setFilter('all'),
      }}
    />
  );

  return (
    <ScreenList
      data={events}
      keyExtractor={(event) => event.id}
      getItemType={(event) => (event.type === 'frame' ? 'thumbnail' : 'icon')}
      renderItem={renderEvent}
      ListHeaderComponent={
        <View className="gap-3 pb-3">
          {header}
          {allEvents?.length !== 0 && (
            <EventFilterBar filter={filter} onChange={setFilter} />
          )}
        </View>
      }
      ListFooterComponent={
        <PagedListFooter
          query={eventsQuery}
          itemName="events"
          emptyState={emptyState}
        />
      }
      pagedQuery={eventsQuery}
      onRefresh={refreshData}
    />
  );
};
