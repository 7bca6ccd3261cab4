import type { ReactNode } from 'react';

import { getErrorMessage, isNetworkError } from '@/helpers/api-error';

import { Button } from './Button';
import { ErrorState } from './ErrorState';
import { NoticeCard } from './NoticeCard';
import { SkeletonRows } from './SkeletonRows';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  /** Completes "Couldn’t load …", for example "your runs". */
  subject: string;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Renders a query's skeleton, its error or its data. Cached data stays when a refetch fails. */
export const QueryState = <Data,>({
  query: { data, error, refetch },
  subject,
  skeleton = <SkeletonRows />,
  children,
}: Props<Data>) => {
  if (data === undefined) {
    return error ? (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        error={error}
        onRetry={refetch}
      />
    ) : (
      skeleton
    );
  }

  // The offline banner already reports a network error.
  const hasServerError = Boolean(error) && !isNetworkError(error);

  return (
    <>
      {hasServerError && (
        <NoticeCard
          tone="error"
          title={`Couldn’t update ${subject}`}
          message={getErrorMessage(error)}
          action={<Button label="Retry" variant="link" onPress={refetch} />}
        />
      )}
      {children(data)}
    </>
  );
};
