import { type DeviceOfKind, useDevice } from '@/actions/devices';
import type { Night } from '@/api/types.gen';
import { NightBar } from '@/components/night/NightBar';
import { isKnown } from '@/helpers/formatting/format-number';
import { SECOND_MS } from '@/helpers/time-units';
import { useSessionNight } from '@/hooks/tonight/use-session-night';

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
