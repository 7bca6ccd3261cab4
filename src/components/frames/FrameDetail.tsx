import type { ComponentProps } from 'react';

import { useTimeZone } from '@/actions/site';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { MetricGrid } from '@/components/MetricGrid';
import { PictureDetailLayout } from '@/components/PictureDetailLayout';
import { formatResolution } from '@/helpers/formatting/format-number';
import { formatFullDate, formatTime } from '@/helpers/formatting/format-time';

import { getFrameMetrics } from './frame-metrics';
import { FrameStepper } from './FrameStepper';
import { FrameViewer } from './FrameViewer';
import { QualityCard } from './QualityCard';

/** Assumed until the original has arrived. */
const DEFAULT_ASPECT_RATIO = 3 / 2;

type Props = ComponentProps<typeof FrameStepper>;

export const FrameDetail = ({ frame, ...stepperProps }: Props) => {
  const timeZone = useTimeZone();
  const { widthPx, heightPx } = frame;

  return (
    <PictureDetailLayout
      picture={<FrameViewer frame={frame} />}
      aspectRatio={
        widthPx && heightPx ? widthPx / heightPx : DEFAULT_ASPECT_RATIO
      }
      footer={<FrameStepper frame={frame} {...stepperProps} />}
    >
      <QualityCard key={frame.id} frame={frame} />
      <Card className="p-3.5">
        <MetricGrid metrics={Object.values(getFrameMetrics(frame))} />
      </Card>
      <DetailList
        details={{
          Target: frame.targetName,
          Filter: frame.filter,
          Taken: `${formatFullDate(frame.at, timeZone)}, ${formatTime(frame.at, timeZone)}`,
          Size: formatResolution(widthPx, heightPx),
          File: frame.fileName,
        }}
      />
    </PictureDetailLayout>
  );
};
