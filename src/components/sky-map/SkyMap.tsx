import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import type { ViewportSize } from '@/astronomy/astronomy.types';
import { computeInitialDirection } from '@/astronomy/sky-map/initial-direction';
import { locateDirection } from '@/astronomy/sky-map/local-sky';
import { convertEquatorialToVector } from '@/astronomy/sky-map/vector';
import { FloatingHeader } from '@/components/FloatingHeader';
import { HeaderScrim } from '@/components/HeaderScrim';
import { SafeArea } from '@/components/SafeArea';
import { WakeLock } from '@/components/WakeLock';
import { useObstacle } from '@/hooks/sky-map/use-obstacle';
import { useSkyContents } from '@/hooks/sky-map/use-sky-contents';
import { useSkyView } from '@/hooks/sky-map/use-sky-view';
import { useIsForeground } from '@/hooks/use-is-foreground';
import type { PlanningNight } from '@/hooks/use-planning-night';

import { FollowPhoneSwitch } from './FollowPhoneSwitch';
import { SkyCanvas } from './SkyCanvas';
import { SubjectCard } from './SubjectCard';

const DEFAULT_DIRECTION = { azDeg: 180, altDeg: 40 };

interface Props {
  planning: PlanningNight;
  viewport: ViewportSize;
}

export const SkyMap = ({ planning, viewport }: Props) => {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const contents = useSkyContents(planning);
  const { localSky, subject } = contents;
  const subjectDirection = subject
    ? locateDirection(localSky, convertEquatorialToVector(subject))
    : DEFAULT_DIRECTION;
  const view = useSkyView({
    site: planning.night.site,
    initialDirection: computeInitialDirection(
      subjectDirection,
      planning.horizon,
      viewport,
    ),
    isVisible: isFocused && isForeground,
  });
  const [headerBounds, measureHeader] = useObstacle();
  const [cardBounds, measureCard] = useObstacle();
  const obstacles = useMemo(
    () => [headerBounds, cardBounds],
    [headerBounds, cardBounds],
  );

  return (
    <>
      {isFocused && <WakeLock />}
      <SkyCanvas
        contents={contents}
        view={view}
        viewport={viewport}
        obstacles={obstacles}
      />
      <HeaderScrim />
      <FloatingHeader
        title="Sky map"
        trailing={<FollowPhoneSwitch />}
        onLayout={measureHeader}
      />
      <SafeArea
        edges={['bottom', 'left']}
        onLayout={measureCard}
        pointerEvents="box-none"
        className="absolute bottom-0 w-full max-w-[440px]"
      >
        {subject && (
          <View className="mx-4 mb-4">
            <SubjectCard
              subject={subject}
              direction={subjectDirection}
              onLocate={view.turnToDirection}
            />
          </View>
        )}
      </SafeArea>
    </>
  );
};
