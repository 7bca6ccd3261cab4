import { router } from 'expo-router';

import { useFlip, usePark, useSetTracking, useUnpark } from '@/actions/mount';
import { useIsSequenceRunning } from '@/actions/nights';
import type { MountStatus } from '@/api/types.gen';
import { Row } from '@/components/Row';

import { CommandRow } from './CommandRow';
import { DeviceActions } from './DeviceActions';
import {
  describeFlip,
  describePark,
  describeTrackingChange,
  UNPARK_CONFIRMATION,
} from './mount-confirmations';
import { SlewRow } from './SlewRow';

const TRACKING_MODE_NAMES = {
  sidereal: 'Sidereal',
  lunar: 'Lunar',
  solar: 'Solar',
  king: 'King rate',
  custom: 'Custom rate',
};

const describeTracking = ({ tracking, trackingMode }: MountStatus) => {
  if (!tracking) return 'Off';
  return trackingMode ? TRACKING_MODE_NAMES[trackingMode] : 'On';
};

interface Props {
  status: MountStatus;
}

const TrackingRow = ({ status }: Props) => {
  const setTracking = useSetTracking();
  const rowProps = {
    title: 'Tracking',
    subtitle: describeTracking(status),
    icon: 'orbit',
  } as const;

  return status.canSetTracking ? (
    <CommandRow
      {...rowProps}
      switchValue={status.tracking}
      command={setTracking}
      confirmation={describeTrackingChange(status)}
      onActivate={() => setTracking.sendCommand(!status.tracking)}
    />
  ) : (
    <Row {...rowProps} />
  );
};

export const MountActions = ({ status }: Props) => {
  const isSequenceRunning = useIsSequenceRunning();
  const flip = useFlip();
  const park = usePark();
  const unpark = useUnpark();

  return (
    <DeviceActions>
      <SlewRow />
      <TrackingRow status={status} />
      <Row
        title="Polar alignment"
        icon="star-four-points"
        onPress={() => router.push('/polar-alignment')}
      />
      <CommandRow
        title="Meridian flip"
        icon="rotate-360"
        command={flip}
        isDeviceBusy={status.flipping}
        confirmation={describeFlip(status)}
        onActivate={flip.sendCommand}
      />
      {status.parked && (
        <CommandRow
          title="Unpark"
          icon="lock-open-variant-outline"
          command={unpark}
          confirmation={UNPARK_CONFIRMATION}
          onActivate={unpark.sendCommand}
        />
      )}
      {status.canPark && !status.parked && (
        <CommandRow
          title="Park"
          icon="parking"
          command={park}
          confirmation={describePark(isSequenceRunning)}
          onActivate={park.sendCommand}
        />
      )}
    </DeviceActions>
  );
};
