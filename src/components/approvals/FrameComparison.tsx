import { View } from 'react-native';

import type { ApprovalFrame } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { InsetPanel } from '@/components/InsetPanel';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { Text } from '@/components/Text';
import { formatNumber, formatQuantity } from '@/helpers/format-number';

const METRIC_FORMATTERS: Record<string, (frame: ApprovalFrame) => string> = {
  Stars: ({ stars }) => formatNumber(stars),
  HFR: ({ hfr }) => formatNumber(hfr, 2),
  Guiding: ({ guidingRmsArcsec }) => formatQuantity(guidingRmsArcsec, '″', 1),
};

interface CaptionedThumbnailProps {
  url: string | null;
  caption: string;
}

const CaptionedThumbnail = ({ url, caption }: CaptionedThumbnailProps) => (
  <View className="flex-1 gap-1.5">
    <AuthenticatedImage
      url={url}
      accessibilityLabel={`Picture of ${caption.toLowerCase()}`}
      className="aspect-[10/7] rounded-control"
    />
    <Text variant="small" color="textMuted">
      {caption}
    </Text>
  </View>
);

interface Props {
  frame: ApprovalFrame;
  /** Null when the target has no accepted frame yet. */
  typicalFrame: ApprovalFrame | null;
}

export const FrameComparison = ({ frame, typicalFrame }: Props) => (
  <>
    <View className="flex-row gap-2">
      <CaptionedThumbnail
        url={frame.thumbUrl}
        caption={`Frame ${formatNumber(frame.number)}`}
      />
      {typicalFrame && (
        <CaptionedThumbnail
          url={typicalFrame.thumbUrl}
          caption="A typical frame"
        />
      )}
    </View>
    <InsetPanel>
      <MetricRow className="gap-x-1">
        {Object.entries(METRIC_FORMATTERS).map(([label, formatMetric]) => (
          <Metric
            key={label}
            label={label}
            value={formatMetric(frame)}
            unit={typicalFrame ? `/ ${formatMetric(typicalFrame)}` : undefined}
          />
        ))}
      </MetricRow>
    </InsetPanel>
  </>
);
