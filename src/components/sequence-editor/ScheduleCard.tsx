import { View } from 'react-native';

import type { SequenceTarget } from '@/api/types.gen';
import type { Schedule } from '@/astronomy/schedule';
import { Card } from '@/components/Card';
import { InlineMessage } from '@/components/InlineMessage';
import { NightBar } from '@/components/night/NightBar';
import { Text } from '@/components/Text';
import { describeNight } from '@/helpers/descriptions/describe-night';
import {
  describeScheduleEnd,
  describeScheduleShortfall,
  summarizeTargets,
} from '@/helpers/descriptions/describe-sequence';
import type { PlanningNight } from '@/hooks/use-planning-night';

interface Props {
  targets: SequenceTarget[];
  schedule: Schedule;
  planning: PlanningNight;
}

export const ScheduleCard = ({
  targets,
  schedule,
  planning: { night, nowMs },
}: Props) => (
  <Card className="gap-2.5 p-3.5">
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="bodyStrong">
        {targets.length > 0 ? summarizeTargets(targets) : 'Tonight'}
      </Text>
      <Text variant="caption" color="accent">
        {describeScheduleEnd(schedule, night)}
      </Text>
    </View>
    <NightBar
      night={night}
      nowMs={nowMs}
      spans={schedule.targets.flatMap(({ span }) => span ?? [])}
    />
    {night.kind !== 'regular' && (
      <InlineMessage message={describeNight(night)} />
    )}
    {schedule.targets
      .map(describeScheduleShortfall)
      .map(
        (shortfall, index) =>
          shortfall && (
            <InlineMessage
              key={index}
              tone="warning"
              message={`${targets[index]?.name}: ${shortfall}`}
            />
          ),
      )}
  </Card>
);
