import { useDeviceCommand } from '@/actions/devices';
import type { Device, DeviceKind } from '@/api/types.gen';
import { CommandFailureCard } from '@/components/CommandFailureCard';
import { EmptyState } from '@/components/EmptyState';
import { RowGroup } from '@/components/RowGroup';

import { CameraDetail } from './CameraDetail';
import { CommandRow } from './CommandRow';
import { DEVICE_KINDS } from './device-kinds';
import { FilterWheelDetail } from './FilterWheelDetail';
import { FlatPanelDetail } from './FlatPanelDetail';
import { FocuserDetail } from './FocuserDetail';
import { GuiderDetail } from './GuiderDetail';
import { MountDetail } from './MountDetail';
import { RotatorDetail } from './RotatorDetail';

interface Props {
  device: Extract<Device, { kind: DeviceKind }>;
}

const ConnectedDevice = ({ device: { kind, status, updatedAt } }: Props) => {
  if (!status) return null;

  switch (kind) {
    case 'camera':
      return <CameraDetail status={status} />;
    case 'mount':
      return <MountDetail status={status} updatedAt={updatedAt} />;
    case 'focuser':
      return <FocuserDetail status={status} />;
    case 'filterwheel':
      return <FilterWheelDetail status={status} />;
    case 'guider':
      return <GuiderDetail status={status} />;
    case 'rotator':
      return <RotatorDetail status={status} />;
    case 'flatpanel':
      return <FlatPanelDetail status={status} />;
  }
};

export const DeviceDetail = ({ device }: Props) => {
  const connectDevice = useDeviceCommand('connectDevice', device.kind);
  const disconnectDevice = useDeviceCommand('disconnectDevice', device.kind);
  const { title, icon } = DEVICE_KINDS[device.kind];

  if (!device.connected) {
    return (
      <EmptyState
        icon={icon}
        title={device.name}
        message={`Connect the ${title.toLowerCase()} to see its readings and control it.`}
        action={{
          label: 'Connect',
          icon: 'power-plug-outline',
          isBusy: connectDevice.isRunning,
          isDisabled: connectDevice.isDisabled,
          onPress: () => connectDevice.sendCommand({}),
        }}
      >
        <CommandFailureCard command={connectDevice} />
      </EmptyState>
    );
  }

  return (
    <>
      <ConnectedDevice device={device} />
      <RowGroup>
        <CommandRow
          title="Disconnect"
          subtitle={device.name}
          icon="power-plug-off-outline"
          command={disconnectDevice}
          confirmation={{
            title: `Disconnect the ${title.toLowerCase()}?`,
            message: `N.I.N.A. can neither read nor control ${device.name} until you connect it again.`,
            confirmLabel: 'Disconnect',
            isDestructive: true,
          }}
          onActivate={() => disconnectDevice.sendCommand({})}
        />
      </RowGroup>
    </>
  );
};
