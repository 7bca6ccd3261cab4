import { Metric } from '@/components/Metric';
import { formatCountdown } from '@/helpers/formatting/format-duration';
import { useExposureRemainingSec } from '@/hooks/devices/use-exposure-remaining-sec';

export const NextFrameMetric = () => {
  const remainingSec = useExposureRemainingSec();

  return <Metric label="Next frame" value={formatCountdown(remainingSec)} />;
};
