import { useFrameTimeline } from '@/actions/frames';
import { useNight } from '@/actions/nights';
import type { ChartMetric } from '@/components/frames/chart-metrics';
import { FrameCharts } from '@/components/frames/FrameCharts';
import { SectionHeader } from '@/components/SectionHeader';

interface Props {
  metrics: ChartMetric[];
}

/** The charts of tonight's frames that concern a device; renders nothing while they have no values. */
export const NightTrend = ({ metrics }: Props) => {
  const { data: timeline } = useFrameTimeline(useNight().data?.id);
  if (
    !timeline?.points.some((point) =>
      metrics.some(({ key }) => point[key] !== null),
    )
  )
    return null;

  return (
    <>
      <SectionHeader title="Tonight’s frames" />
      <FrameCharts timeline={timeline} metrics={metrics} />
    </>
  );
};
