import type { ComponentProps } from 'react';

import type { NightState } from '@/api/types.gen';
import { DotChip } from '@/components/DotChip';
import { useIsCaptureUnconfirmed } from '@/hooks/tonight/use-is-capture-unconfirmed';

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
  const isUnconfirmed = useIsCaptureUnconfirmed();

  return isUnconfirmed ? (
    <DotChip label="No contact" dot="off" />
  ) : (
    <DotChip {...STATE_CHIPS[state]} />
  );
};
