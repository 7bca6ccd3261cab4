import { Redirect, useLocalSearchParams } from 'expo-router';

import { useDevice, useDevices } from '@/actions/devices';
import { useRig } from '@/actions/rig';
import type { Device, DeviceKind } from '@/api/types.gen';
import { zDeviceKind } from '@/api/zod.gen';
import { AbortSlewButton } from '@/components/devices/AbortSlewButton';
import { DEVICE_KINDS } from '@/components/devices/device-kinds';
import { DeviceDetail } from '@/components/devices/DeviceDetail';
import { MountChip } from '@/components/devices/MountChip';
import { Readings } from '@/components/devices/Readings';
import { UnpairedRigState } from '@/components/devices/UnpairedRigState';
import { DotChip } from '@/components/DotChip';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Skeleton } from '@/components/Skeleton';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StackScreen } from '@/components/StackScreen';
import { isMountMoving } from '@/helpers/descriptions/describe-device';
import { useAbortControl } from '@/hooks/devices/use-abort-control';
import { useRefresh } from '@/hooks/use-refresh';

const DeviceSkeleton = () => (
  <>
    <Skeleton className="mb-10 h-[236px]" />
    <SkeletonRows rowCount={4} />
  </>
);

const StateChips = ({ kind, status, connected }: Device) => (
  <Readings className="flex-row gap-1.5">
    {kind === 'mount' && status && (status.parked || isMountMoving(status)) && (
      <MountChip status={status} />
    )}
    <DotChip
      label={connected ? 'Connected' : 'Not connected'}
      dot={connected ? 'on' : 'off'}
    />
  </Readings>
);

interface Props {
  kind: DeviceKind;
}

const DevicePage = ({ kind }: Props) => {
  const refreshData = useRefresh();
  const isRigUnpaired = useRig().data?.state === 'unpaired';
  const devicesQuery = useDevices();
  const device = useDevice(kind);
  const { abort, isMoving } = useAbortControl();
  const { title, icon } = DEVICE_KINDS[kind];

  if (isRigUnpaired) {
    return (
      <StackScreen title={title}>
        <UnpairedRigState />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={title}
      headerTrailing={device && <StateChips {...device} />}
      footer={
        kind === 'mount' && (isMoving || abort.failure) && <AbortSlewButton />
      }
      onRefresh={refreshData}
      dependsOnRig
    >
      <QueryState
        query={devicesQuery}
        subject={`the ${title.toLowerCase()}`}
        skeleton={<DeviceSkeleton />}
      >
        {() =>
          device ? (
            <DeviceDetail device={device} />
          ) : (
            <EmptyState
              icon={icon}
              title={`No ${title.toLowerCase()}`}
              message="Choose one in N.I.N.A.’s equipment, and it appears here."
            />
          )
        }
      </QueryState>
    </StackScreen>
  );
};

export const DeviceScreen = () => {
  const { data: kind } = zDeviceKind.safeParse(useLocalSearchParams().kind);

  return kind ? <DevicePage kind={kind} /> : <Redirect href="/telescope" />;
};
