import { readFile } from 'node:fs/promises';

import writeFileAtomic from 'write-file-atomic';
import type { z } from 'zod';

import { ignoreMissingFile } from '../support/errors.ts';
import { parseJson } from '../support/text.ts';

const OWNER_ONLY_FILE_MODE = 0o600;

/** Resolves with null when the file is missing or does not match `schema`. */
export async function readJsonFile<Value>(
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await ignoreMissingFile(readFile(path, 'utf8'));
  return text === null
    ? null
    : (schema.safeParse(parseJson(text)).data ?? null);
}

export function writeJsonFile(path: string, value: unknown): Promise<void> {
  return writeFileAtomic(path, JSON.stringify(value), {
    mode: OWNER_ONLY_FILE_MODE,
  });
}
