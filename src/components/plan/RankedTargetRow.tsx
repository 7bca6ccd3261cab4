import type { RankedTarget } from '@/astronomy/rank-targets';
import { clipSpans, sumDurationsSec } from '@/astronomy/time-spans';
import { ObjectRow } from '@/components/catalog/ObjectRow';
import { formatDuration } from '@/helpers/format-duration';
import { openObject } from '@/helpers/planning-routes';
import { preventWrapping } from '@/helpers/prevent-wrapping';
import type { PlanningNight } from '@/hooks/use-planning-night';

interface Props {
  rankedTarget: RankedTarget;
  planning: PlanningNight;
}

export const RankedTargetRow = ({
  rankedTarget: { target, visibility },
  planning,
}: Props) => {
  const hasWindowOpened = visibility.darkSpans.some(
    ({ startMs }) => startMs < planning.nowMs,
  );
  const remainingSpans = clipSpans(visibility.darkSpans, {
    startMs: planning.nowMs,
    endMs: Infinity,
  });
  const duration = formatDuration(sumDurationsSec(remainingSpans));

  return (
    <ObjectRow
      object={target}
      detail={preventWrapping(hasWindowOpened ? `${duration} left` : duration)}
      planning={planning}
      onSelect={openObject}
    />
  );
};
