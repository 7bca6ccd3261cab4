import { memo } from 'react';
import { View } from 'react-native';

import type { NightEvent } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import { isFailureEvent, summarizePayload } from '@/helpers/describe-event';
import { formatTime } from '@/helpers/format-time';

import { EVENT_TYPES } from './event-types';

interface Props {
  event: NightEvent;
  timeZone: string;
  onOpen: (event: NightEvent) => void;
}

const EventSymbol = ({ event }: Pick<Props, 'event'>) =>
  event.type === 'frame' ? (
    <Thumbnail url={event.payload.thumbUrl} className="h-10 w-10" />
  ) : (
    <View className="h-10 w-10 items-center justify-center rounded-lg bg-surfaceRaised">
      <Icon
        name={EVENT_TYPES[event.type].icon}
        color={isFailureEvent(event) ? 'error' : 'textMuted'}
      />
    </View>
  );

const EventRowContent = ({ event, timeZone, onOpen }: Props) => {
  const detail = summarizePayload(event);
  const isRejectedFrame =
    event.type === 'frame' && event.payload.qualityStatus === 'rejected';

  return (
    <Row
      title={event.summary}
      leading={<EventSymbol event={event} />}
      value={formatTime(event.at, timeZone)}
      hasChevron={false}
      onPress={() => onOpen(event)}
    >
      {Boolean(detail) && (
        <Text
          variant="caption"
          color={isRejectedFrame ? 'warning' : 'textMuted'}
          numberOfLines={2}
        >
          {detail}
        </Text>
      )}
    </Row>
  );
};

export const EventRow = memo(EventRowContent);
