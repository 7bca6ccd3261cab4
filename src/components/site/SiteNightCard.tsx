import { Card } from '@/components/Card';
import { NightBar } from '@/components/night/NightBar';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { describeNight } from '@/helpers/descriptions/describe-night';
import { usePlanningNight } from '@/hooks/use-planning-night';

/** Tonight at the saved site. A wrong sign in its coordinates shows in the twilight times. */
export const SiteNightCard = () => {
  const planning = usePlanningNight();
  if (!planning) return null;

  return (
    <>
      <SectionHeader title="Tonight at this site" />
      <Card className="gap-3">
        <Text variant="caption" color="textMuted">
          {describeNight(planning.night)}
        </Text>
        <NightBar night={planning.night} nowMs={planning.nowMs} />
      </Card>
    </>
  );
};
