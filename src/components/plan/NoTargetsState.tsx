import { EmptyState } from '@/components/EmptyState';
import type { PlanningNight } from '@/hooks/use-planning-night';

interface Props {
  planning: PlanningNight;
}

export const NoTargetsState = ({ planning: { night, nowMs } }: Props) =>
  nowMs >= night.darkestSpan.endMs ? (
    <EmptyState
      icon="weather-sunset-up"
      title="The dark hours are over"
      message="The coming night’s targets appear at sunrise."
    />
  ) : (
    <EmptyState
      icon="telescope"
      title="Nothing of this kind is up"
      message="Try another filter, or check your site’s horizon altitude."
    />
  );
