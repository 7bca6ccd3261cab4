import type { ComponentProps } from 'react';

import { useIsSequenceRunning } from '@/actions/nights';
import { useRig } from '@/actions/rig';
import type { NightState } from '@/api/types.gen';
import { DotChip } from '@/components/DotChip';

const STATE_CHIPS: Record<NightState, ComponentProps<typeof DotChip>> = {
  idle: { label: 'Stopped', dot: 'off' },
  planned: { label: 'Starting', dot: 'off' },
  running: { label: 'Capturing', dot: 'on' },
  paused: { label: 'Paused', dot: 'warning' },
  ending: { label: 'Ending', dot: 'warning' },
  ended: { label: 'Ended', icon: 'check', iconColor: 'accent' },
  failed: { label: 'Failed', icon: 'close-circle', color: 'error' },
};

interface Props {
  state: NightState;
}

export const NightStateChip = ({ state }: Props) => {
  const rigState = useRig().data?.state ?? 'online';
  const isUnconfirmed = useIsSequenceRunning() && rigState !== 'online';

  return isUnconfirmed ? (
    <DotChip label="No contact" dot="off" />
  ) : (
    <DotChip {...STATE_CHIPS[state]} />
  );
};
