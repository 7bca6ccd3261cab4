/** The layout of an account's directory. Paths consist of ids and checksums, never of users' text. */
import path from 'node:path';

import { getAccountDirectory } from '../accounts/account-directory.ts';
import type { Settings } from '../settings.ts';

interface OwnedRecord {
  accountId: string;
  id: string;
}

const FRAME_FILE_NAMES = {
  original: 'original',
  thumbnail: 'thumbnail.jpg',
  preview: 'preview.jpg',
  full: 'full.jpg',
};

export interface FrameKey {
  accountId: string;
  sha256: string;
}

export function getFramePath(
  settings: Settings,
  { accountId, sha256 }: FrameKey,
  file: keyof typeof FRAME_FILE_NAMES,
): string {
  return path.join(
    getAccountDirectory(settings, accountId),
    'frames',
    sha256.slice(0, 2),
    sha256,
    FRAME_FILE_NAMES[file],
  );
}

export function getStackDirectory(
  settings: Settings,
  stack: OwnedRecord,
): string {
  return path.join(
    getAccountDirectory(settings, stack.accountId),
    'stacks',
    stack.id,
  );
}

export function getMasterDirectory(
  settings: Settings,
  accountId: string,
): string {
  return path.join(getAccountDirectory(settings, accountId), 'masters');
}

export function getLiveStackPath(settings: Settings, run: OwnedRecord): string {
  return path.join(
    getAccountDirectory(settings, run.accountId),
    'live-stacks',
    `${run.id}.jpg`,
  );
}

/** Holds one subdirectory per version of the stack's image. */
export function getImageDirectory(
  settings: Settings,
  stack: OwnedRecord,
): string {
  return path.join(
    getAccountDirectory(settings, stack.accountId),
    'images',
    stack.id,
  );
}
