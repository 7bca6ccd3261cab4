import { ScrollView } from 'react-native';

import { useDevice, useDevices } from '@/actions/devices';
import type { GuiderStatus } from '@/api/types.gen';
import { MountChip } from '@/components/devices/MountChip';
import { Readings } from '@/components/devices/Readings';
import type { DotState } from '@/components/Dot';
import { DotChip } from '@/components/DotChip';
import { Skeleton } from '@/components/Skeleton';
import {
  describeGuiderState,
  formatTemperature,
} from '@/helpers/descriptions/describe-device';
import { isKnown } from '@/helpers/formatting/format-number';

const SKELETON_CHIP_COUNT = 4;

const getGuiderChip = (
  status: GuiderStatus,
): { label: string; dot: DotState } => {
  if (status.state === null || status.state === 'stopped')
    return { label: 'Not guiding', dot: 'off' };
  return {
    label: describeGuiderState(status),
    dot: status.state === 'guiding' ? 'on' : 'warning',
  };
};

interface Props {
  className?: string;
}

export const RigChips = ({ className }: Props) => {
  const { isPending } = useDevices();
  const camera = useDevice('camera')?.status;
  const mount = useDevice('mount')?.status;
  const guider = useDevice('guider')?.status;
  const safetyMonitor = useDevice('safetymonitor')?.status;

  return (
    <Readings className={className}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="items-center gap-1.5 px-4"
      >
        {isPending &&
          Array.from({ length: SKELETON_CHIP_COUNT }, (_, index) => (
            <Skeleton key={index} className="h-[30px] w-20" />
          ))}
        {safetyMonitor?.safe === false && (
          <DotChip label="Unsafe" icon="alert" color="error" />
        )}
        {isKnown(camera?.temperatureC) && (
          <DotChip label={formatTemperature(camera.temperatureC)} />
        )}
        {camera?.canCool && (
          <DotChip
            label={camera.coolerOn ? 'Cooling' : 'Cooler off'}
            dot={camera.coolerOn ? 'on' : 'off'}
          />
        )}
        {mount && <MountChip status={mount} />}
        {mount === null && <DotChip label="Mount not connected" dot="off" />}
        {guider && <DotChip {...getGuiderChip(guider)} />}
      </ScrollView>
    </Readings>
  );
};
