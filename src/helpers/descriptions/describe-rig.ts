import type { Rig } from '@/api/types.gen';

const STATE_LABELS: Record<Rig['state'], string> = {
  unpaired: 'Not paired',
  offline: 'Not reachable',
  ninaUnreachable: 'N.I.N.A. not reachable',
  online: 'Connected',
};

/** A phone that is offline cannot know whether a paired rig is connected. */
export const describeRigState = ({ state }: Rig, isPhoneOffline: boolean) =>
  isPhoneOffline && state !== 'unpaired'
    ? 'Status unknown'
    : STATE_LABELS[state];
