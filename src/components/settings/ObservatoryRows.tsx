import { router } from 'expo-router';

import { useCalibrationSets } from '@/actions/calibration';
import { useIsRigReachable, useRig } from '@/actions/rig';
import { useSite } from '@/actions/site';
import { useStorageUsage } from '@/actions/storage';
import type { Site } from '@/api/types.gen';
import { Dot } from '@/components/Dot';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { summarizeCalibrationLibrary } from '@/helpers/descriptions/describe-calibration';
import { describeRigState } from '@/helpers/descriptions/describe-rig';
import { summarizeStorage } from '@/helpers/descriptions/describe-storage';
import { formatLatLon } from '@/helpers/formatting/format-coordinates';
import { joinDetails, UNKNOWN_VALUE } from '@/helpers/formatting/format-number';
import { useIsOffline } from '@/stores/connection.store';

const summarizeSite = (site: Site | null) =>
  site ? joinDetails(site.name, formatLatLon(site)) : 'Not set';

export const ObservatoryRows = () => {
  const { data: site } = useSite();
  const { data: rig } = useRig();
  const { data: calibrationSets } = useCalibrationSets();
  const { data: usage } = useStorageUsage();
  const isOffline = useIsOffline();
  const isRigReachable = useIsRigReachable();

  return (
    <RowGroup>
      <Row
        icon="map-marker-outline"
        title="Observing site"
        subtitle={site === undefined ? UNKNOWN_VALUE : summarizeSite(site)}
        onPress={() => router.push('/site')}
      />
      <Row
        icon="telescope"
        title="Rig"
        subtitle={
          rig
            ? joinDetails(
                rig.connector?.computerName,
                describeRigState(rig, isOffline),
              )
            : UNKNOWN_VALUE
        }
        trailing={<Dot state={isRigReachable ? 'on' : 'off'} />}
        onPress={() => router.push('/rig')}
      />
      <Row
        icon="image-filter-black-white"
        title="Calibration library"
        subtitle={
          calibrationSets
            ? summarizeCalibrationLibrary(calibrationSets)
            : UNKNOWN_VALUE
        }
        onPress={() => router.push('/calibration')}
      />
      <Row
        icon="harddisk"
        title="Storage"
        subtitle={usage ? summarizeStorage(usage) : UNKNOWN_VALUE}
        subtitleColor={usage?.blockedBy ? 'warning' : undefined}
        onPress={() => router.push('/storage')}
      />
    </RowGroup>
  );
};
