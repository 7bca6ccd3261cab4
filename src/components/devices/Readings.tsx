import { View, type ViewProps } from 'react-native';

import { useIsRigReachable } from '@/actions/rig';
import { mergeClasses } from '@/theme/merge-classes';

/** Dims device readings while they are outdated. */
export const Readings = ({ className, ...viewProps }: ViewProps) => {
  const isRigReachable = useIsRigReachable();

  return (
    <View
      className={mergeClasses(!isRigReachable && 'opacity-60', className)}
      {...viewProps}
    />
  );
};
