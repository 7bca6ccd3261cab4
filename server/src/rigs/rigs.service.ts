import type { DatabaseContext } from '../context.ts';
import type { ConnectorStatus } from '../rig-protocol/messages.schemas.ts';
import {
  IDLE_POLAR_ALIGNMENT,
  type PolarAlignment,
} from '../rig-protocol/polar-alignment.schemas.ts';
import type { RigProfile } from '../rig-protocol/profile.schemas.ts';
import { SOCKET_IDLE_TIMEOUT_MS } from '../rig-protocol/timeouts.ts';
import { adoptRigSite } from '../sites/sites.service.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  clearConnection,
  findPolarAlignment,
  findRig,
  listSilentConnections,
  recordHeartbeat,
  type RigConnection,
  setConnection,
  updateConnectorStatus,
  updatePolarAlignment,
  updateProfile,
} from './rigs.repository.ts';
import type { Rig } from './rigs.schemas.ts';

const UNPAIRED_RIG: Rig = {
  state: 'unpaired',
  pairedAt: null,
  lastContactAt: null,
  connector: null,
  profile: null,
};

export async function getRig(
  { database }: DatabaseContext,
  accountId: string,
): Promise<Rig> {
  return (await findRig(database, accountId)) ?? UNPAIRED_RIG;
}

export async function getPolarAlignment(
  { database }: DatabaseContext,
  accountId: string,
): Promise<PolarAlignment> {
  return (
    (await findPolarAlignment(database, accountId)) ?? IDLE_POLAR_ALIGNMENT
  );
}

/** Makes `connection` the rig's current one; an earlier socket closes, in whichever process. */
export async function connectRig(
  { database }: DatabaseContext,
  connection: RigConnection,
): Promise<void> {
  await setConnection(database, connection);
  await publishMessage(database, {
    accountId: connection.accountId,
    topic: 'rigConnectionChanged',
  });
}

export async function disconnectRig(
  { database }: DatabaseContext,
  connection: RigConnection,
): Promise<void> {
  await clearConnection(database, connection);
  await publishMessage(database, {
    accountId: connection.accountId,
    topic: 'rig',
  });
}

/** Disconnects the rigs whose server process died with their socket open. */
export async function disconnectSilentRigs(
  context: DatabaseContext,
): Promise<void> {
  for (const connection of await listSilentConnections(
    context.database,
    SOCKET_IDLE_TIMEOUT_MS,
  ))
    await disconnectRig(context, connection);
}

export async function saveHeartbeat(
  { database, clock }: DatabaseContext,
  connection: RigConnection,
): Promise<void> {
  const isCurrent = await recordHeartbeat(database, connection, clock.now());
  if (!isCurrent)
    throw new Error(
      `connectionId ${connection.connectionId} is not the rig's current connection`,
    );
}

export async function saveConnectorStatus(
  context: DatabaseContext,
  connection: RigConnection,
  status: ConnectorStatus,
): Promise<void> {
  await updateConnectorStatus(context.database, connection.accountId, status);
  await saveHeartbeat(context, connection);
  await publishMessage(context.database, {
    accountId: connection.accountId,
    topic: 'rig',
  });
}

export async function saveRigProfile(
  context: DatabaseContext,
  accountId: string,
  profile: RigProfile,
): Promise<void> {
  await adoptRigSite(context, accountId, profile.site);
  await updateProfile(context.database, accountId, profile);
  await publishMessage(context.database, { accountId, topic: 'rig' });
}

export async function savePolarAlignment(
  { database }: DatabaseContext,
  accountId: string,
  polarAlignment: PolarAlignment,
): Promise<void> {
  await updatePolarAlignment(database, accountId, polarAlignment);
  await publishMessage(database, { accountId, topic: 'polarAlignment' });
}
