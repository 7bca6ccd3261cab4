import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';

import { lock } from 'proper-lockfile';

import { getErrorCode } from '../support/errors.ts';

const OWNER_ONLY_DIRECTORY_MODE = 0o700;
const STALE_LOCK_MS = 4000;
const RETRY_DELAY_MS = 500;

/** Long enough to outlast the lock of a connector that was killed. */
const RETRIES = { retries: 12, factor: 1, minTimeout: RETRY_DELAY_MS };

/** Creates and locks the state directory, and resolves with the function that unlocks it. */
export async function lockStateDirectory(
  stateDirectory: string,
): Promise<() => Promise<void>> {
  await mkdir(stateDirectory, {
    recursive: true,
    mode: OWNER_ONLY_DIRECTORY_MODE,
  });
  try {
    return await lock(stateDirectory, {
      lockfilePath: join(stateDirectory, 'instance.lock'),
      stale: STALE_LOCK_MS,
      retries: RETRIES,
    });
  } catch (error) {
    if (getErrorCode(error) !== 'ELOCKED') throw error;
    throw new Error(
      `Another connector is already running with ${stateDirectory}. Close it first.`,
      { cause: error },
    );
  }
}
