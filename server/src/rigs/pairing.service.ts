import {
  generateCode,
  generateToken,
  hashCode,
  hashToken,
} from '../auth/secrets.ts';
import type { DatabaseContext, ServerContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { runInTransaction } from '../database/transaction.ts';
import { listDevices } from '../devices/devices.repository.ts';
import { ApiError } from '../http/api-error.ts';
import { releaseRigRuns } from '../runs/unpaired-rig.ts';
import { syncSavedSequences } from '../sequences/sequences.service.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { addMilliseconds, MINUTE_MS } from '../time.ts';
import {
  deleteRig,
  deleteValidPairingCode,
  findRigOwner,
  insertRig,
  type RigOwner,
  upsertPairingCode,
} from './pairing.repository.ts';
import type { PairingCode } from './rigs.schemas.ts';

export const PAIRING_CODE_LIFETIME_MS = 15 * MINUTE_MS;

const PAIRING_CODE_GROUP_COUNT = 2;

export async function createPairingCode(
  { database, clock }: DatabaseContext,
  accountId: string,
): Promise<PairingCode> {
  const code = generateCode(PAIRING_CODE_GROUP_COUNT);
  const expiresAt = addMilliseconds(clock.now(), PAIRING_CODE_LIFETIME_MS);
  await upsertPairingCode(database, accountId, hashCode(code), expiresAt);
  return { code, expiresAt: expiresAt.toISOString() };
}

/** Revokes the rig's token, forgets its devices and saved sequences, and closes its socket in every process. */
export function unpairRig(
  context: ServerContext,
  accountId: string,
): Promise<void> {
  return runWithAccountLock(context, accountId, async (locked) => {
    const { database } = locked;
    await releaseRigRuns(locked, accountId);
    await syncSavedSequences(locked, accountId, []);
    const devices = await listDevices(database, accountId);
    await deleteRig(database, accountId);
    await publishMessage(database, {
      accountId,
      topic: 'rigConnectionChanged',
    });
    await publishMessage(database, { accountId, topic: 'rig' });
    for (const { kind } of devices)
      await publishMessage(database, { accountId, topic: 'device', id: kind });
  });
}

export function pairRig(
  context: ServerContext,
  code: string,
): Promise<{ rigToken: string }> {
  return runInTransaction(context, async (transaction) => {
    const owner = await deleteValidPairingCode(
      transaction.database,
      hashCode(code),
      context.clock.now(),
    );
    if (!owner)
      throw new ApiError(
        'invalid_code',
        'This pairing code is wrong, used or expired. Get a new one in Settings.',
      );

    const rigToken = generateToken();
    await unpairRig(transaction, owner.accountId);
    await insertRig(
      transaction.database,
      owner.accountId,
      hashToken(rigToken),
      context.clock.now(),
    );
    return { rigToken };
  });
}

export async function authenticateRig(
  { database }: DatabaseContext,
  rigToken: string,
): Promise<RigOwner> {
  const owner = await findRigOwner(database, hashToken(rigToken));
  if (!owner)
    throw new ApiError(
      'unauthorized',
      'This rig is not paired. Pair it again in Settings.',
    );
  return owner;
}
