import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { NightBar } from '@/components/night/NightBar';
import { PLAN_ACTION } from '@/components/plan-action';
import { describeNight } from '@/helpers/descriptions/describe-night';
import { usePlanningNight } from '@/hooks/use-planning-night';

export const NoSessionCard = () => {
  const planning = usePlanningNight();

  return (
    <EmptyState
      title="No session tonight"
      message={
        planning
          ? describeNight(planning.night)
          : 'Set your site to see when it gets dark and where the moon is.'
      }
      action={PLAN_ACTION}
    >
      {planning && (
        <View className="pt-3">
          <NightBar night={planning.night} nowMs={planning.nowMs} />
        </View>
      )}
    </EmptyState>
  );
};
