import { getErrorMessage, isNetworkError } from '@/helpers/api-error';

import { EmptyState } from './EmptyState';

interface Props {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export const ErrorState = ({ title, error, onRetry }: Props) => (
  <EmptyState
    icon={isNetworkError(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
    title={title}
    message={getErrorMessage(error)}
    action={{
      label: 'Retry',
      icon: 'refresh',
      variant: 'secondary',
      onPress: onRetry,
    }}
  />
);
