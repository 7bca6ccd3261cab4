import { getErrorMessage } from '@/helpers/api-error';

import { NoticeCard } from './NoticeCard';

interface Props {
  title: string;
  mutation: { error: Error | null; reset: () => void };
  className?: string;
}

/** Shows why a mutation failed, until it is dismissed or repeated. */
export const MutationErrorCard = ({
  title,
  mutation: { error, reset },
  className,
}: Props) =>
  error && (
    <NoticeCard
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      onDismiss={reset}
      className={className}
    />
  );
