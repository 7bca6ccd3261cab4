/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Prints a StartupError and exits; rethrows any other `error`. */
export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
