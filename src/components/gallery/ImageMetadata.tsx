import type { FinishedImage } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { DetailList } from '@/components/DetailList';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { IntegrationMetric } from '@/components/runs/IntegrationMetric';
import { describePalette } from '@/helpers/descriptions/describe-image';
import { DEVELOP_LEVELS } from '@/helpers/descriptions/develop-levels';
import {
  formatNumber,
  formatResolution,
} from '@/helpers/formatting/format-number';
import { formatFullDate } from '@/helpers/formatting/format-time';

interface Props {
  image: FinishedImage;
}

export const ImageMetadata = ({ image }: Props) => (
  <>
    <Card className="p-3.5">
      <MetricRow>
        <IntegrationMetric integrationSec={image.integrationSec} />
        <Metric label="Frames" value={formatNumber(image.frameCount)} />
        <Metric
          label="Develop level"
          value={DEVELOP_LEVELS[image.developLevel].title}
        />
      </MetricRow>
    </Card>
    <DetailList
      details={{
        Target: image.target,
        Night: formatFullDate(image.nightDate, 'UTC'),
        Filters: image.filters.join(', ') || 'None',
        Palette: describePalette(image),
        Size: formatResolution(image.widthPx, image.heightPx),
      }}
    />
  </>
);
