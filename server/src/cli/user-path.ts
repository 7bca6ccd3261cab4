import { resolve } from 'node:path';

/** npm runs a script in the package's directory, and keeps the user's own in INIT_CWD. */
export const resolveUserPath = (path: string): string =>
  resolve(process.env.INIT_CWD ?? '.', path);
