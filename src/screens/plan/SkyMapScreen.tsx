import { MeasuredView } from '@/components/MeasuredView';
import { MissingSiteState } from '@/components/site/MissingSiteState';
import { Skeleton } from '@/components/Skeleton';
import { SkyMap } from '@/components/sky-map/SkyMap';
import { StackScreen } from '@/components/StackScreen';
import { usePlanningNight } from '@/hooks/use-planning-night';

export const SkyMapScreen = () => {
  const planning = usePlanningNight();

  if (!planning) {
    return (
      <StackScreen title="Sky map">
        <MissingSiteState
          message="The map shows the sky above your site, with tonight’s targets."
          skeleton={
            <Skeleton
              accessible
              aria-label="Loading"
              className="-mx-4 aspect-[1/2] rounded-none"
            />
          }
        />
      </StackScreen>
    );
  }

  return (
    <MeasuredView
      testID="sky-map-viewport"
      className="flex-1 overflow-hidden bg-sky"
    >
      {(viewport) => <SkyMap planning={planning} viewport={viewport} />}
    </MeasuredView>
  );
};
