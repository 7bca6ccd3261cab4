import type { MountStatus } from '@/api/types.gen';
import type { DotState } from '@/components/Dot';
import { DotChip } from '@/components/DotChip';
import {
  describeMountState,
  isMountMoving,
} from '@/helpers/descriptions/describe-device';

const getDotState = (status: MountStatus): DotState => {
  if (isMountMoving(status)) return 'warning';
  return status.tracking && !status.parked ? 'on' : 'off';
};

interface Props {
  status: MountStatus;
}

export const MountChip = ({ status }: Props) => (
  <DotChip label={describeMountState(status)} dot={getDotState(status)} />
);
