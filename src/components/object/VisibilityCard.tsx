import { View } from 'react-native';

import { useWeather } from '@/actions/weather';
import type { Equatorial } from '@/astronomy/astronomy.types';
import type { Visibility } from '@/astronomy/visibility';
import { Card } from '@/components/Card';
import { InlineMessage } from '@/components/InlineMessage';
import { HourLabels } from '@/components/night/HourLabels';
import { Text } from '@/components/Text';
import { selectCloudSpans } from '@/helpers/descriptions/describe-clouds';
import {
  describeNight,
  summarizeVisibility,
} from '@/helpers/descriptions/describe-night';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { AltitudeChart } from './AltitudeChart';
import { CloudRow } from './CloudRow';
import { MoonRow } from './MoonRow';

interface Props {
  title: string;
  position: Equatorial;
  visibility: Visibility;
  planning: PlanningNight;
}

export const VisibilityCard = ({
  title,
  position,
  visibility,
  planning,
}: Props) => {
  const { night, nowMs } = planning;
  const cloudSpans = selectCloudSpans(useWeather().data?.hours ?? [], night);

  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-3">
        <Text variant="subheading" role="heading">
          {title}
        </Text>
        <Text
          variant="caption"
          color={visibility.kind === 'observable' ? 'accent' : 'warning'}
          className="flex-1 text-right"
        >
          {summarizeVisibility(visibility, night)}
        </Text>
      </View>
      {night.kind !== 'regular' && (
        <InlineMessage message={describeNight(night)} />
      )}
      <View className="gap-1">
        <AltitudeChart
          position={position}
          visibility={visibility}
          {...planning}
        />
        <HourLabels night={night} />
      </View>
      <MoonRow
        night={night}
        nowMs={nowMs}
        separationDeg={visibility.moonSeparationDeg}
      />
      {cloudSpans.length > 0 && (
        <CloudRow night={night} nowMs={nowMs} cloudSpans={cloudSpans} />
      )}
    </Card>
  );
};
