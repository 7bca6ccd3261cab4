import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { NextPageButton } from './NextPageButton';
import { QueryState } from './QueryState';
import { SkeletonRows } from './SkeletonRows';

interface Props {
  query: UseInfiniteQueryResult<unknown[]>;
  /** The items in the plural, for example "runs". */
  itemName: string;
  skeleton?: ReactNode;
  emptyState: ReactNode;
}

/** The end of a paged list: its skeleton, its error, its empty state or the way to the next page. */
export const PagedListFooter = ({
  query,
  itemName,
  skeleton = <SkeletonRows hasThumbnail />,
  emptyState,
}: Props) => (
  <QueryState query={query} subject={`your ${itemName}`} skeleton={skeleton}>
    {(items) =>
      items.length === 0 ? (
        emptyState
      ) : (
        <NextPageButton query={query} label={`Earlier ${itemName}`} />
      )
    }
  </QueryState>
);
