import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { ConnectionBanner } from './ConnectionBanner';
import { SafeArea } from './SafeArea';
import { StackHeader } from './StackHeader';

interface Props extends Pick<ViewProps, 'className' | 'onLayout'> {
  title?: string;
  trailing?: ReactNode;
  dependsOnRig?: boolean;
}

/** The header of a screen whose picture runs to the edges; render it after the picture. */
export const FloatingHeader = ({
  title,
  trailing,
  dependsOnRig,
  className,
  onLayout,
}: Props) => (
  <SafeArea
    edges={['top', 'left', 'right']}
    pointerEvents="box-none"
    onLayout={onLayout}
    className={mergeClasses('absolute inset-x-0 top-0', className)}
  >
    <StackHeader title={title} trailing={trailing} />
    <ConnectionBanner dependsOnRig={dependsOnRig} />
  </SafeArea>
);
