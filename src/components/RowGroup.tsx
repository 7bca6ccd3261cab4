import { Children, Fragment, isValidElement, type ReactNode } from 'react';

import { mergeClasses } from '@/theme/merge-classes';

import { Card, type CardTone } from './Card';
import { Divider } from './Divider';

interface Props {
  children: ReactNode;
  tone?: CardTone;
  className?: string;
}

/** A card of rows with a divider between each two. */
export const RowGroup = ({ children, tone, className }: Props) => (
  <Card tone={tone} className={mergeClasses('p-0', className)}>
    {Children.toArray(children)
      .filter(isValidElement)
      .map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider className="mx-3.5" />}
          {row}
        </Fragment>
      ))}
  </Card>
);
