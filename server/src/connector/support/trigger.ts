/** Wakes one loop early. A notification that arrives while the loop is busy is kept. */
export class Trigger {
  private isNotified = false;
  private endWait: (() => void) | null = null;

  notify(): void {
    this.isNotified = true;
    this.endWait?.();
  }

  /** Resolves on a notification, on abort, or after `timeoutMs` if given. */
  async wait(signal: AbortSignal, timeoutMs?: number): Promise<void> {
    if (!this.isNotified && !signal.aborted) {
      await new Promise<void>((resolve) => {
        const endWait = () => {
          clearTimeout(timer);
          signal.removeEventListener('abort', endWait);
          resolve();
        };
        const timer =
          timeoutMs === undefined ? undefined : setTimeout(endWait, timeoutMs);
        signal.addEventListener('abort', endWait);
        this.endWait = endWait;
      });
    }
    this.isNotified = false;
    this.endWait = null;
  }
}

/** Resolves after `delayMs`, or at once on abort. */
export function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  return new Trigger().wait(signal, delayMs);
}
