import { saveCommandStatus } from '../commands/commands.service.ts';
import type { ServerContext } from '../context.ts';
import { saveDeviceReadings } from '../devices/devices.service.ts';
import type { ConnectorMessage } from '../rig-protocol/messages.schemas.ts';
import type { RigConnection } from '../rigs/rigs.repository.ts';
import {
  saveConnectorStatus,
  saveHeartbeat,
  savePolarAlignment,
  saveRigProfile,
} from '../rigs/rigs.service.ts';
import { syncSavedSequences } from '../sequences/sequences.service.ts';

export async function saveConnectorMessage(
  context: ServerContext,
  connection: RigConnection,
  message: ConnectorMessage,
): Promise<void> {
  const { accountId } = connection;
  switch (message.type) {
    case 'heartbeat':
      return saveHeartbeat(context, connection);
    case 'status':
      return saveConnectorStatus(context, connection, message.status);
    case 'profile':
      return saveRigProfile(context, accountId, message.profile);
    case 'savedSequences':
      return syncSavedSequences(context, accountId, message.names);
    case 'devices':
      return saveDeviceReadings(context, accountId, message.devices);
    case 'polarAlignment':
      return savePolarAlignment(context, accountId, message.polarAlignment);
    case 'commandStatus':
      return saveCommandStatus(
        context,
        accountId,
        message.commandId,
        message.status,
      );
  }
}
