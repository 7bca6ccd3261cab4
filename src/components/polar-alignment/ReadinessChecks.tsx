import { router } from 'expo-router';

import { useDevice } from '@/actions/devices';
import type { DeviceKind, MountStatus } from '@/api/types.gen';
import { DEVICE_KINDS } from '@/components/devices/device-kinds';
import { Readings } from '@/components/devices/Readings';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';

const findMountProblem = (status: MountStatus | null | undefined) => {
  if (!status) return 'Connect it first';
  return status.parked ? 'Unpark it first' : null;
};

interface Props {
  kind: DeviceKind;
  problem: string | null;
}

const CheckRow = ({ kind, problem }: Props) => (
  <Row
    {...DEVICE_KINDS[kind]}
    subtitle={problem ?? 'Ready'}
    subtitleColor={problem ? 'warning' : 'textMuted'}
    trailing={
      <Icon
        name={problem ? 'alert-outline' : 'check'}
        size={20}
        color={problem ? 'warning' : 'accent'}
      />
    }
    onPress={problem ? () => router.push(`/devices/${kind}`) : undefined}
  />
);

/** What polar alignment needs from the rig, with a link to each device that is not ready. */
export const ReadinessChecks = () => {
  const mount = useDevice('mount');
  const camera = useDevice('camera');

  return (
    <Readings>
      <RowGroup>
        <CheckRow kind="mount" problem={findMountProblem(mount?.status)} />
        <CheckRow
          kind="camera"
          problem={camera?.connected ? null : 'Connect it first'}
        />
      </RowGroup>
    </Readings>
  );
};
