import { type DeviceOfKind, useDevice } from '@/actions/devices';
import type { Night } from '@/api/types.gen';
import { NightBar } from '@/components/night/NightBar';
import { isKnown } from '@/helpers/format-number';
import { DAY_MS, SECOND_MS } from '@/helpers/time-units';
import { usePlanningNight } from '@/hooks/use-planning-night';

const getFlipMs = ({ status, updatedAt }: DeviceOfKind<'mount'>) =>
  status?.tracking && isKnown(status.timeToFlipSec)
    ? Date.parse(updatedAt) + status.timeToFlipSec * SECOND_MS
    : null;

const listCaptureSpans = (
  { startedAt, endedAt, estimatedEndAt }: Night,
  nowMs: number,
) =>
  startedAt
    ? [
        {
          startMs: Date.parse(startedAt),
          endMs: new Date(endedAt ?? estimatedEndAt ?? nowMs).getTime(),
        },
      ]
    : [];

/** Planning moves on at sunrise, but a session that is over stays on its own night. */
const useSessionNight = ({ date, endedAt }: Night) => {
  const planningDate = usePlanningNight()?.night.date ?? date;
  return usePlanningNight(
    endedAt ? (Date.parse(date) - Date.parse(planningDate)) / DAY_MS : 0,
  );
};

interface Props {
  night: Night;
}

/** The session on the night bar; renders nothing without a site. */
export const SessionBar = ({ night }: Props) => {
  const mount = useDevice('mount');
  const sessionNight = useSessionNight(night);
  if (!sessionNight) return null;

  const { nowMs } = sessionNight;
  const isCapturing = night.state === 'running' || night.state === 'paused';

  return (
    <NightBar
      night={sessionNight.night}
      nowMs={nowMs}
      spans={listCaptureSpans(night, nowMs)}
      progressMs={nowMs}
      flipMs={isCapturing && mount ? getFlipMs(mount) : null}
    />
  );
};
