import { View } from 'react-native';

import type { SendCheck } from '@/api/types.gen';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/helpers/api-error';

const STATUS_TONES = {
  passed: 'success',
  warning: 'warning',
  blocked: 'error',
} as const;

/** Problems come first, where a small screen shows them without scrolling. */
const STATUS_ORDER: SendCheck['status'][] = ['blocked', 'warning', 'passed'];

interface Props {
  checks: SendCheck[];
  isChecking: boolean;
  error: unknown;
  onRetry: () => void;
}

export const SendChecks = ({ checks, isChecking, error, onRetry }: Props) => {
  if (isChecking) {
    return (
      <View className="min-h-24 flex-row items-center justify-center gap-2">
        <Spinner size={15} />
        <Text variant="caption" color="textMuted">
          Checking the rig…
        </Text>
      </View>
    );
  }

  const sortedChecks = STATUS_ORDER.flatMap((status) =>
    checks.filter((check) => check.status === status),
  );
  const hasProblem =
    Boolean(error) || checks.some(({ status }) => status === 'blocked');

  return (
    <View className="gap-2">
      {Boolean(error) && (
        <InlineMessage
          tone="warning"
          message={`The rig could not be checked. ${getErrorMessage(error)}`}
        />
      )}
      {sortedChecks.map(({ status, message }, index) => (
        <InlineMessage
          key={index}
          tone={STATUS_TONES[status]}
          message={message}
        />
      ))}
      {hasProblem && (
        <Button
          label="Check again"
          icon="refresh"
          variant="link"
          onPress={onRetry}
        />
      )}
    </View>
  );
};
