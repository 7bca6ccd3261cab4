import { Text } from '@/components/Text';
import { formatDownloadCommand } from '@/helpers/connector-commands';
import { useSession } from '@/stores/session.store';

import { PairingCodePanel } from './PairingCodePanel';
import { PairingStep } from './PairingStep';
import { TerminalCommand } from './TerminalCommand';

export const PairingGuide = () => {
  const serverUrl = useSession()?.serverUrl;
  if (!serverUrl) return null;

  return (
    <>
      <Text color="textMuted">
        A small connector runs beside N.I.N.A. and calls out to your server, so
        there is nothing to change on your router.
      </Text>
      <PairingStep
        number={1}
        title="Prepare the rig’s computer"
        description="Install the Advanced API plugin in N.I.N.A., and Node.js 20 or newer."
      />
      <PairingStep
        number={2}
        title="Download the connector"
        description="Run this in a terminal on that computer."
      >
        <TerminalCommand
          command={formatDownloadCommand(serverUrl)}
          name="download command"
        />
      </PairingStep>
      <PairingStep
        number={3}
        title="Pair it with your account"
        description="A code works once. Leave the connector running afterwards."
      >
        <PairingCodePanel serverUrl={serverUrl} />
      </PairingStep>
    </>
  );
};
