import { memo } from 'react';
import { View } from 'react-native';

import type { NightEvent } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { Touchable } from '@/components/Touchable';
import {
  isFailureEvent,
  summarizePayload,
} from '@/helpers/descriptions/describe-event';
import { formatTime } from '@/helpers/formatting/format-time';

import { EVENT_TYPES } from './event-types';

interface Props {
  event: NightEvent;
  timeZone: string;
  onOpen: (event: NightEvent) => void;
}

const EventSymbol = ({ event }: Pick<Props, 'event'>) =>
  event.type === 'frame' ? (
    <Thumbnail
      url={event.payload.thumbUrl}
      className="h-10 w-10 border border-border"
    />
  ) : (
    <View className="h-10 w-10 items-center justify-center rounded-lg bg-surfaceRaised">
      <Icon
        name={EVENT_TYPES[event.type].icon}
        color={isFailureEvent(event) ? 'error' : 'textMuted'}
      />
    </View>
  );

const UnmemoizedEventRow = ({ event, timeZone, onOpen }: Props) => {
  const detail = summarizePayload(event);
  const isRejectedFrame =
    event.type === 'frame' && event.payload.qualityStatus === 'rejected';

  return (
    <Touchable
      onPress={() => onOpen(event)}
      className="flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <EventSymbol event={event} />
      <View className="flex-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
            {event.summary}
          </Text>
          <Text variant="caption" color="textMuted" isTabular>
            {formatTime(event.at, timeZone)}
          </Text>
        </View>
        {Boolean(detail) && (
          <Text
            variant="caption"
            color={isRejectedFrame ? 'warning' : 'textMuted'}
            numberOfLines={2}
          >
            {detail}
          </Text>
        )}
      </View>
    </Touchable>
  );
};

export const EventRow = memo(UnmemoizedEventRow);
