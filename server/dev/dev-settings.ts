import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { parseSettings, type Settings } from '../src/settings.ts';
import { StartupError } from '../src/startup-error.ts';
import { DEV_DATABASE_URL } from './dev-database.ts';

/** Where Stellarium keeps its photographs on Linux, macOS and Windows. */
const STELLARIUM_DIRECTORIES = [
  '/usr/share/stellarium/nebulae/default',
  '/Applications/Stellarium.app/Contents/Resources/nebulae/default',
  'C:/Program Files/Stellarium/nebulae/default',
];

export interface DevSettings {
  server: Settings;
  scenario: 'full' | 'idle';
  simulatorPort: number;
  framesDirectory: string | null;
}

function createDevSchema(baseDirectory: string) {
  const directorySchema = z
    .string()
    .transform((directory) => path.resolve(baseDirectory, directory))
    .refine(
      (directory) =>
        statSync(directory, { throwIfNoEntry: false })?.isDirectory(),
      {
        error: ({ input }) => `${String(input)} is not a directory`,
      },
    );
  return z.object({
    DEV_SCENARIO: z.enum(['full', 'idle']).default('full'),
    NINA_SIMULATOR_PORT: z.coerce.number().int().min(0).max(65_535).default(0),
    SIMULATOR_FRAMES_DIRECTORY: directorySchema.optional(),
    SKY_IMAGE_DIRECTORY: directorySchema.optional(),
  });
}

/** Input directories are relative to INIT_CWD, the directory in which the user ran npm. */
export function parseDevSettings(environment: NodeJS.ProcessEnv): DevSettings {
  const setVariables = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const { data: variables, error } = createDevSchema(
    environment.INIT_CWD ?? '.',
  ).safeParse(setVariables);
  if (error)
    throw new StartupError(`Invalid settings:\n${z.prettifyError(error)}`);

  const framesDirectory = variables.SIMULATOR_FRAMES_DIRECTORY ?? null;
  return {
    server: parseSettings({
      ACCESS_REQUESTS_ENABLED: 'true',
      DATA_DIRECTORY: '.data/dev',
      DISK_RESERVE_GB: '1',
      LOG_LEVEL: 'warn',
      ...setVariables,
      DATABASE_URL: DEV_DATABASE_URL,
      SKY_IMAGE_DIRECTORY:
        variables.SKY_IMAGE_DIRECTORY ??
        STELLARIUM_DIRECTORIES.find(existsSync),
    }),
    // The full scenario needs frames of targets that a replay does not have.
    scenario: framesDirectory ? 'idle' : variables.DEV_SCENARIO,
    simulatorPort: variables.NINA_SIMULATOR_PORT,
    framesDirectory,
  };
}
