import { View } from 'react-native';

import type { ApprovalFrame } from '@/api/types.gen';
import { AuthenticatedImage } from '@/components/AuthenticatedImage';
import { InsetPanel } from '@/components/InsetPanel';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { Text } from '@/components/Text';
import { formatGuidingError } from '@/helpers/descriptions/describe-device';
import { formatNumber } from '@/helpers/formatting/format-number';
import { useIsLandscape } from '@/hooks/use-is-landscape';
import { mergeClasses } from '@/theme/merge-classes';

const METRIC_FORMATTERS: Record<string, (frame: ApprovalFrame) => string> = {
  Stars: ({ stars }) => formatNumber(stars),
  HFR: ({ hfr }) => formatNumber(hfr, 2),
  Guiding: ({ guidingRmsArcsec }) => formatGuidingError(guidingRmsArcsec),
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
      className="aspect-[10/7] rounded-control border border-border"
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

export const FrameComparison = ({ frame, typicalFrame }: Props) => {
  const isLandscape = useIsLandscape();

  return (
    <View
      className={mergeClasses('gap-3', isLandscape && 'flex-row items-start')}
    >
      <View className={mergeClasses('flex-row gap-2', isLandscape && 'flex-1')}>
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
        <MetricRow>
          {Object.entries(METRIC_FORMATTERS).map(([label, formatMetric]) => (
            <View key={label}>
              <Metric label={label} value={formatMetric(frame)} />
              {typicalFrame && (
                <Text variant="small" color="textMuted" isTabular>
                  typical {formatMetric(typicalFrame)}
                </Text>
              )}
            </View>
          ))}
        </MetricRow>
      </InsetPanel>
    </View>
  );
};
