import { type ComponentProps, useState } from 'react';
import { View } from 'react-native';

import { useTimeZone } from '@/actions/site';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { MetricGrid } from '@/components/MetricGrid';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { formatResolution } from '@/helpers/describe-frame';
import { formatFullDate, formatTime } from '@/helpers/format-time';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { mergeClasses } from '@/theme/merge-classes';

import { getFrameMetrics } from './frame-metrics';
import { FrameStepper } from './FrameStepper';
import { FrameViewer } from './FrameViewer';
import { QualityCard } from './QualityCard';

type Props = ComponentProps<typeof FrameStepper>;

const FrameFacts = ({ frame }: Pick<Props, 'frame'>) => {
  const timeZone = useTimeZone();

  return (
    <ScreenScrollView className="flex-1" contentContainerClassName="py-3">
      <QualityCard key={frame.id} frame={frame} />
      <Card className="p-3.5">
        <MetricGrid metrics={Object.values(getFrameMetrics(frame))} />
      </Card>
      <DetailList
        details={{
          Target: frame.targetName,
          Filter: frame.filter,
          Taken: `${formatFullDate(frame.at, timeZone)}, ${formatTime(frame.at, timeZone)}`,
          Size: formatResolution(frame.widthPx, frame.heightPx),
          File: frame.fileName,
        }}
      />
    </ScreenScrollView>
  );
};

export const FrameDetail = ({ frame, ...stepperProps }: Props) => {
  const isLandscape = useIsLandscape();
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View
      className={mergeClasses(
        'flex-1',
        isLandscape && !isExpanded && 'flex-row',
      )}
    >
      <FrameViewer
        frame={frame}
        isExpanded={isExpanded}
        onToggleExpanded={() => setIsExpanded(!isExpanded)}
        className={isExpanded || isLandscape ? 'flex-1' : 'aspect-[3/2]'}
      />
      <View
        className={mergeClasses(
          !isExpanded && (isLandscape ? 'w-[340px]' : 'flex-1'),
        )}
      >
        {!isExpanded && <FrameFacts frame={frame} />}
        <FrameStepper frame={frame} {...stepperProps} />
      </View>
    </View>
  );
};
