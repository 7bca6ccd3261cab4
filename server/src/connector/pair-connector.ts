import { parseServerUrl } from './addresses.ts';
import { ServerClient } from './server/server-client.ts';
import { lockStateDirectory } from './state/instance-lock.ts';
import { writePairing } from './state/pairing-file.ts';

const PAIRING_TIMEOUT_MS = 20_000;

interface PairingOptions {
  serverUrl: string;
  code: string;
  stateDirectory: string;
}

/** Trades a pairing code for the rig's token and stores it in the state directory. */
export async function pairConnector(options: PairingOptions): Promise<void> {
  const serverUrl = parseServerUrl(options.serverUrl);
  const unlockStateDirectory = await lockStateDirectory(options.stateDirectory);
  try {
    const server = new ServerClient({
      serverUrl,
      timeoutMs: PAIRING_TIMEOUT_MS,
    });

    const rigToken = await server.pairRig(options.code);
    await writePairing(options.stateDirectory, { serverUrl, rigToken });
  } finally {
    await unlockStateDirectory();
  }
}
