import { memo } from 'react';

import type { Frame } from '@/api/types.gen';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Thumbnail } from '@/components/Thumbnail';
import {
  formatFrameTitle,
  summarizeFrameMetrics,
} from '@/helpers/descriptions/describe-frame';
import { joinDetails } from '@/helpers/formatting/format-number';
import { openFrame } from '@/helpers/navigation/frame-routes';

import { describeQuality } from './frame-quality';

interface Props {
  frame: Frame;
  timeZone: string;
  /** The filter that the list is limited to. */
  listFilter: string | null;
}

const UnmemoizedFrameRow = ({ frame, timeZone, listFilter }: Props) => {
  const { label, icon, color } = describeQuality(frame);
  const isFlagged = frame.qualityStatus === 'rejected';

  return (
    <Row
      title={joinDetails(formatFrameTitle(frame, timeZone), frame.filter)}
      leading={
        <Thumbnail
          url={frame.thumbUrl}
          className="h-10 w-10 min-[360px]:h-11 min-[360px]:w-14"
        />
      }
      trailing={
        <Icon
          name={icon}
          size={20}
          color={color}
          accessibilityLabel={isFlagged ? 'Flagged' : label}
        />
      }
      hasChevron={false}
      onPress={() => openFrame(frame.id, listFilter)}
    >
      <Text
        variant="small"
        color={isFlagged ? color : 'textMuted'}
        className="min-[360px]:text-[13px] min-[360px]:leading-[18px]"
      >
        {isFlagged ? label : summarizeFrameMetrics(frame) || label}
      </Text>
    </Row>
  );
};

export const FrameRow = memo(UnmemoizedFrameRow);
