import type { CatalogObject } from '@/api/types.gen';
import { clipSpans, sumDurationsSec } from '@/astronomy/time-spans';
import { computeVisibility } from '@/astronomy/visibility';
import { ObjectRow } from '@/components/catalog/ObjectRow';
import { formatDuration } from '@/helpers/formatting/format-duration';
import { preventWrapping } from '@/helpers/formatting/prevent-wrapping';
import { openObject } from '@/helpers/navigation/planning-routes';
import type { PlanningNight } from '@/hooks/use-planning-night';

interface Props {
  target: CatalogObject;
  planning: PlanningNight;
}

export const RankedTargetRow = ({ target, planning }: Props) => {
  const { darkSpans } = computeVisibility(
    target,
    planning.night,
    planning.horizon,
  );
  const hasWindowOpened = darkSpans.some(
    ({ startMs }) => startMs < planning.nowMs,
  );
  const remainingSpans = clipSpans(darkSpans, {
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
