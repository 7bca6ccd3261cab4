import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { NightEphemeris } from '@/astronomy/night-ephemeris';
import { Icon, type IconName } from '@/components/Icon';
import { NightAxis } from '@/components/night/NightAxis';
import { Text } from '@/components/Text';

interface Props {
  title: string;
  icon: IconName;
  summary: string;
  night: NightEphemeris;
  nowMs: number;
  plot: ReactNode;
  /** A note on the plot, such as its highest value. */
  note?: string;
}

/** A labelled strip on the night axis, below the altitude curve. */
export const ConditionRow = ({
  title,
  icon,
  summary,
  note,
  ...axisProps
}: Props) => (
  <View accessible aria-label={`${title}: ${summary}`} className="gap-1.5">
    <View className="flex-row items-center gap-1.5">
      <Icon name={icon} size={16} color="text" />
      <Text variant="captionStrong">{title}</Text>
      <Text variant="caption" color="textMuted" className="flex-1 text-right">
        {summary}
      </Text>
    </View>
    <NightAxis {...axisProps} className="h-8 items-center justify-center">
      {Boolean(note) && <Text variant="small">{note}</Text>}
    </NightAxis>
  </View>
);
