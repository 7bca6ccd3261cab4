import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { FrameTimeline } from '@/helpers/frame-timeline';
import type { ColorToken } from '@/theme/tokens';

interface LegendItemProps {
  label: string;
  icon: IconName;
  color?: ColorToken;
}

const LegendItem = ({ label, icon, color }: LegendItemProps) => (
  <View className="flex-row items-center gap-1">
    <Icon name={icon} size={12} color={color} />
    <Text variant="small" color="textMuted">
      {label}
    </Text>
  </View>
);

/** Explains the marks that the charts of this timeline have. */
export const ChartLegend = ({ points, markers }: FrameTimeline) => (
  <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
    {points.some((point) => point.qualityStatus === 'rejected') && (
      <LegendItem label="Flagged" icon="circle-outline" color="warning" />
    )}
    {markers.some((marker) => marker.type === 'autofocus') && (
      <LegendItem label="Autofocus" icon="power-on" />
    )}
    {markers.some((marker) => marker.type === 'meridianflip') && (
      <LegendItem label="Flip" icon="dots-vertical" />
    )}
    <Text
      variant="small"
      color="textMuted"
      numberOfLines={1}
      className="ml-auto"
    >
      Drag to inspect
    </Text>
  </View>
);
