import { View } from 'react-native';

import type { StorageUsage } from '@/api/types.gen';
import { Card } from '@/components/Card';
import { Metric } from '@/components/Metric';
import { MetricRow } from '@/components/MetricRow';
import { NoticeCard } from '@/components/NoticeCard';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { getUsedBytes } from '@/helpers/descriptions/describe-storage';
import { formatBytes } from '@/helpers/formatting/format-number';

import { StandaloneOriginals } from './StandaloneOriginals';

const BLOCKED_TITLES = {
  disk: 'The server’s disk is full',
  quota: 'Your storage is full',
};

const CATEGORIES = [
  { field: 'originalBytes', label: 'Original frames' },
  { field: 'calibrationBytes', label: 'Darks, flats and biases' },
  { field: 'imageBytes', label: 'Finished images' },
] as const;

const renderBytesMetric = (label: string, byteCount: number) => {
  const [value = '', unit] = formatBytes(byteCount).split(' ');
  return <Metric label={label} value={value} unit={unit} />;
};

interface Props {
  usage: StorageUsage;
}

export const StorageSummary = ({ usage }: Props) => {
  const usedBytes = getUsedBytes(usage);
  const usedFraction =
    usage.availableBytes > 0
      ? usedBytes / (usedBytes + usage.availableBytes)
      : 1;

  return (
    <>
      {usage.blockedBy && (
        <NoticeCard
          tone="warning"
          title={BLOCKED_TITLES[usage.blockedBy]}
          message="New frames wait safely on your rig. Delete the originals of a finished run to make room."
        />
      )}
      <Card className="gap-3">
        <MetricRow>
          {renderBytesMetric('Used', usedBytes)}
          {renderBytesMetric('Free', usage.availableBytes)}
          {usage.quotaBytes !== null &&
            renderBytesMetric('Your limit', usage.quotaBytes)}
        </MetricRow>
        <ProgressBar
          progress={usedFraction}
          accessibilityLabel="Storage used"
          color={usage.blockedBy ? 'warning' : 'accent'}
          className="mb-1 h-2"
        />
        {CATEGORIES.map(({ field, label }) => (
          <View key={field} className="flex-row justify-between gap-3">
            <Text variant="caption" color="textMuted" className="shrink">
              {label}
            </Text>
            <Text variant="captionStrong" isTabular>
              {formatBytes(usage[field])}
            </Text>
          </View>
        ))}
      </Card>
      <StandaloneOriginals sizeBytes={usage.standaloneOriginalBytes} />
    </>
  );
};
