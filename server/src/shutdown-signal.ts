/** Resolves at SIGINT or SIGTERM. Repeats are ignored, because npm forwards the signal that the terminal already sent. */
export function waitForShutdownSignal(): Promise<unknown> {
  return new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}
