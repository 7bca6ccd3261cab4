import { getErrorMessage } from '@/helpers/api-error';

import { NoticeCard } from './NoticeCard';

interface Props {
  title: string;
  mutation: { error: Error | null; reset: () => void };
}

/** Shows why a mutation failed, until it is dismissed or repeated. */
export const MutationErrorCard = ({
  title,
  mutation: { error, reset },
}: Props) =>
  error && (
    <NoticeCard
      tone="error"
      title={title}
      message={getErrorMessage(error)}
      onDismiss={reset}
    />
  );
