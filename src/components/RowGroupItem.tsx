import type { ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '@/theme/merge-classes';

import { Divider } from './Divider';

interface Props {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualised list, drawn as its slice of a RowGroup. */
export const RowGroupItem = ({ isFirst, isLast, children }: Props) => (
  <View
    className={mergeClasses(
      'bg-surface',
      isFirst && 'rounded-t-card',
      isLast && 'rounded-b-card',
    )}
  >
    {!isFirst && <Divider className="mx-3.5" />}
    {children}
  </View>
);
