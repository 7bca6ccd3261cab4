import type { ServerContext } from '../context.ts';
import { deletePath, getDirectoryBytes } from '../storage/file-system.ts';
import { updateMasterBytes } from '../storage/storage.repository.ts';
import {
  getMasterDirectory,
  getStackDirectory,
} from '../storage/storage-paths.ts';
import { publishMessage } from '../stream/message-bus.ts';
import {
  type StackContents,
  type StackRow,
  updateStackContents,
} from './stacks.repository.ts';

/** Records what the stack's directory holds, and counts it and the calibration masters as used storage. */
export async function saveStackContents(
  { database, settings, clock }: ServerContext,
  stack: StackRow,
  contents: StackContents | null,
): Promise<void> {
  const { accountId } = stack;
  const sizeBytes = await getDirectoryBytes(getStackDirectory(settings, stack));
  await updateStackContents(
    database,
    stack.id,
    { contents, sizeBytes },
    clock.now(),
  );
  await updateMasterBytes(
    database,
    accountId,
    await getDirectoryBytes(getMasterDirectory(settings, accountId)),
  );
  await publishMessage(database, { accountId, topic: 'storage' });
}

/** The next development rebuilds the stack from its originals. */
export async function deleteStackFiles(
  context: ServerContext,
  stack: StackRow,
): Promise<void> {
  await deletePath(getStackDirectory(context.settings, stack));
  await saveStackContents(context, stack, null);
}

/** The next stack rebuilds the calibration masters that it needs. */
export async function deleteMasters(
  { database, settings }: ServerContext,
  accountId: string,
): Promise<void> {
  await deletePath(getMasterDirectory(settings, accountId));
  await updateMasterBytes(database, accountId, 0);
  await publishMessage(database, { accountId, topic: 'storage' });
}
