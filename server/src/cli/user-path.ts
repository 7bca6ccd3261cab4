import { resolve } from 'node:path';

/** npm runs a script in the package's directory, and keeps the user's own in INIT_CWD. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
