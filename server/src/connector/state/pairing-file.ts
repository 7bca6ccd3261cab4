import { join } from 'node:path';

import { z } from 'zod';

import { readJsonFile, writeJsonFile } from './json-file.ts';

const PAIRING_FILE_NAME = 'pairing.json';

const pairingSchema = z.object({
  serverUrl: z.string(),
  rigToken: z.string(),
  /** Set by the first start after pairing. */
  pairedAtMs: z.number().optional(),
});

export type Pairing = z.infer<typeof pairingSchema>;

export async function readPairing(stateDirectory: string): Promise<Pairing> {
  const pairing = await readJsonFile(
    join(stateDirectory, PAIRING_FILE_NAME),
    pairingSchema,
  );
  if (!pairing) {
    throw new Error(
      'This PC is not paired yet. Open Settings in the Culmina app and run the pairing command shown there.',
    );
  }
  return pairing;
}

export function writePairing(
  stateDirectory: string,
  pairing: Pairing,
): Promise<void> {
  return writeJsonFile(join(stateDirectory, PAIRING_FILE_NAME), pairing);
}
