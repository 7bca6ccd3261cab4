import { View } from 'react-native';

import { useCreatePairingCode } from '@/actions/rig';
import { Button } from '@/components/Button';
import { InlineMessage } from '@/components/InlineMessage';
import { Spinner } from '@/components/Spinner';
import { Text } from '@/components/Text';
import { getErrorMessage } from '@/helpers/api-error';
import { formatPairCommand } from '@/helpers/connector-commands';
import { formatCountdown } from '@/helpers/formatting/format-duration';
import { SECOND_MS } from '@/helpers/time-units';
import { useNowMs } from '@/hooks/use-now-ms';
import { useIsOffline } from '@/stores/connection.store';

import { TerminalCommand } from './TerminalCommand';

interface Props {
  serverUrl: string;
}

export const PairingCodePanel = ({ serverUrl }: Props) => {
  const {
    data: pairingCode,
    error,
    isPending,
    mutate: createCode,
  } = useCreatePairingCode();
  const isOffline = useIsOffline();
  const nowMs = useNowMs(SECOND_MS);
  const remainingSec = pairingCode
    ? (Date.parse(pairingCode.expiresAt) - nowMs) / SECOND_MS
    : 0;

  if (!pairingCode || remainingSec <= 0) {
    return (
      <>
        {pairingCode && (
          <InlineMessage tone="warning" message="That code has expired." />
        )}
        {error && (
          <InlineMessage tone="error" message={getErrorMessage(error)} />
        )}
        <Button
          label="Get a pairing code"
          icon="link-variant"
          isBusy={isPending}
          isDisabled={isOffline}
          onPress={createCode}
        />
      </>
    );
  }

  return (
    <>
      <View className="items-center">
        <Text
          variant="title"
          testID="pairing-code"
          isTabular
          className="text-center tracking-[2px]"
        >
          {pairingCode.code}
        </Text>
        <Text variant="caption" color="textMuted" isTabular>
          Expires in {formatCountdown(remainingSec)}
        </Text>
      </View>
      <TerminalCommand
        command={formatPairCommand(serverUrl, pairingCode.code)}
        name="pairing command"
      />
      <View className="flex-row items-center justify-center gap-2">
        <Spinner size={14} />
        <Text variant="caption" color="textMuted">
          Waiting for your rig…
        </Text>
      </View>
    </>
  );
};
