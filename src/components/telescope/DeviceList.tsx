import { router } from 'expo-router';

import { useDevices } from '@/actions/devices';
import { useIsRigReachable } from '@/actions/rig';
import type { Device } from '@/api/types.gen';
import { zDeviceKind } from '@/api/zod.gen';
import { DEVICE_KINDS } from '@/components/devices/device-kinds';
import { Readings } from '@/components/devices/Readings';
import { Dot } from '@/components/Dot';
import { NoticeCard } from '@/components/NoticeCard';
import { QueryState } from '@/components/QueryState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonRows } from '@/components/SkeletonRows';
import { summarizeDevice } from '@/helpers/descriptions/describe-device';

const listControllableDevices = (devices: Device[]) =>
  zDeviceKind.options.flatMap((kind) =>
    devices
      .filter((device) => device.kind === kind)
      .map((device) => ({ kind, device })),
  );

export const DeviceList = () => {
  const devicesQuery = useDevices();
  const isRigReachable = useIsRigReachable();
  const entries = listControllableDevices(devicesQuery.data ?? []);
  const connectedCount = entries.filter(
    ({ device }) => device.connected,
  ).length;
  const detail = isRigReachable
    ? `${connectedCount} of ${entries.length} connected`
    : 'Last known state';

  return (
    <>
      <SectionHeader
        title="Devices"
        detail={entries.length > 0 ? detail : undefined}
        detailColor={
          isRigReachable && connectedCount > 0 ? 'accent' : 'textMuted'
        }
      />
      <QueryState
        query={devicesQuery}
        subject="your devices"
        skeleton={<SkeletonRows rowCount={zDeviceKind.options.length} />}
      >
        {() =>
          entries.length === 0 ? (
            <NoticeCard
              title="No devices reported"
              message="Choose your equipment in N.I.N.A., and it appears here."
            />
          ) : (
            <Readings>
              <RowGroup>
                {entries.map(({ kind, device }) => (
                  <Row
                    key={kind}
                    {...DEVICE_KINDS[kind]}
                    subtitle={summarizeDevice(device)}
                    trailing={<Dot state={device.connected ? 'on' : 'off'} />}
                    onPress={() => router.push(`/devices/${kind}`)}
                  />
                ))}
              </RowGroup>
            </Readings>
          )
        }
      </QueryState>
    </>
  );
};
