import type { UseQueryResult } from '@tanstack/react-query';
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
import { summarizeSite } from '@/helpers/descriptions/describe-site';
import { summarizeStorage } from '@/helpers/descriptions/describe-storage';
import { joinDetails, UNKNOWN_VALUE } from '@/helpers/formatting/format-number';
import { useIsOffline } from '@/stores/connection.store';

const describeSiteSetting = (site: Site | null) =>
  site ? summarizeSite(site) : 'Not set';

const summarizeQuery = <Data,>(
  { data, isError }: UseQueryResult<Data>,
  summarizeData: (data: Data) => string,
) => {
  if (data !== undefined) return summarizeData(data);
  return isError ? 'Couldn’t load' : UNKNOWN_VALUE;
};

export const ObservatoryRows = () => {
  const siteQuery = useSite();
  const rigQuery = useRig();
  const calibrationQuery = useCalibrationSets();
  const usageQuery = useStorageUsage();
  const isOffline = useIsOffline();
  const isRigReachable = useIsRigReachable();

  return (
    <RowGroup>
      <Row
        icon="map-marker-outline"
        title="Observing site"
        subtitle={summarizeQuery(siteQuery, describeSiteSetting)}
        onPress={() => router.push('/site')}
      />
      <Row
        icon="telescope"
        title="Rig"
        subtitle={summarizeQuery(rigQuery, (rig) =>
          joinDetails(
            rig.connector?.computerName,
            describeRigState(rig, isOffline),
          ),
        )}
        trailing={<Dot state={isRigReachable ? 'on' : 'off'} />}
        onPress={() => router.push('/rig')}
      />
      <Row
        icon="image-filter-black-white"
        title="Calibration library"
        subtitle={summarizeQuery(calibrationQuery, summarizeCalibrationLibrary)}
        onPress={() => router.push('/calibration')}
      />
      <Row
        icon="harddisk"
        title="Storage"
        subtitle={summarizeQuery(usageQuery, summarizeStorage)}
        subtitleColor={usageQuery.data?.blockedBy ? 'warning' : undefined}
        onPress={() => router.push('/storage')}
      />
    </RowGroup>
  );
};
