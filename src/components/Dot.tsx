import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

const STATE_CLASSES = {
  on: 'bg-accent',
  off: 'border-[1.5px] border-textMuted',
  warning: 'bg-warning',
  error: 'bg-error',
};

export type DotState = keyof typeof STATE_CLASSES;

interface Props {
  /** "off" is a ring, so that the state shows without colour. */
  state: DotState;
}

export const Dot = ({ state }: Props) => (
  <View
    className={mergeClasses(
      'h-[9px] w-[9px] rounded-full',
      STATE_CLASSES[state],
    )}
  />
);
