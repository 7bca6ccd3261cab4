import { router } from 'expo-router';

import { useRig } from '@/actions/rig';
import { useTimeZone } from '@/actions/site';
import { formatRecentTime } from '@/helpers/formatting/format-time';
import { useServices } from '@/services/services-context';
import {
  getNowMs,
  useConnectionStore,
  useIsOffline,
} from '@/stores/connection.store';

import { Banner } from './Banner';

interface Props {
  dependsOnRig?: boolean;
}

/** Tells a phone that cannot reach the server from a server that cannot reach the rig. */
export const ConnectionBanner = ({ dependsOnRig = false }: Props) => {
  const { eventStream } = useServices();
  const timeZone = useTimeZone();
  const { data: rig } = useRig();
  const isOffline = useIsOffline();
  const lastUpdateMs = useConnectionStore((state) =>
    state.isOffline ? state.lastContactMs : null,
  );

  const formatSuffix = (label: string, instant: string | number | null) =>
    instant === null
      ? ''
      : ` – ${label} ${formatRecentTime(instant, timeZone, getNowMs())}`;

  if (isOffline) {
    return (
      <Banner
        icon="cloud-off-outline"
        message={`Offline${formatSuffix('last update', lastUpdateMs)}`}
        actionLabel="Retry"
        onAction={eventStream.openConnection}
      />
    );
  }

  if (
    dependsOnRig &&
    (rig?.state === 'offline' || rig?.state === 'ninaUnreachable')
  ) {
    return (
      <Banner
        icon="lan-disconnect"
        message={`Rig not reachable${formatSuffix('last contact', rig.lastContactAt)}`}
        actionLabel="Details"
        onAction={() => router.push('/rig')}
      />
    );
  }

  return null;
};
