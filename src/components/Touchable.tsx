import { Pressable, type PressableProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

interface Props extends Omit<PressableProps, 'disabled'> {
  isDisabled?: boolean;
  /** Ignores presses without looking disabled. */
  isBusy?: boolean;
}

/** The base of every control: a button role, and pressed and disabled looks. */
export const Touchable = ({
  isDisabled = false,
  isBusy = false,
  className,
  ...pressableProps
}: Props) => (
  <Pressable
    role="button"
    aria-busy={isBusy}
    disabled={isDisabled || isBusy}
    className={mergeClasses(
      'active:opacity-60',
      isDisabled && !isBusy && 'opacity-40',
      className,
    )}
    {...pressableProps}
  />
);
