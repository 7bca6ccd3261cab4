import { Metric } from '@/components/Metric';
import { formatDuration } from '@/helpers/formatting/format-duration';

interface Props {
  integrationSec: number;
}

/** "5 h 12 min", with the last unit set small. */
export const IntegrationMetric = ({ integrationSec }: Props) => {
  const words = formatDuration(integrationSec).split(' ');

  return (
    <Metric
      label="Integration"
      value={words.slice(0, -1).join(' ')}
      unit={words.at(-1)}
    />
  );
};
