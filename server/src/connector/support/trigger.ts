/** Wakes one loop early. A notification that arrives while the loop is busy is kept. */
export class Trigger {
  private isNotified = false;
  private endWait: (() => void) | null = null;

  notify(): void {
    this.isNotified = true;
    this.endWait?.();
  }

  /** Resolves with true on a notification, and with false on abort or after `timeoutMs`. */
  async wait(signal: AbortSignal, timeoutMs?: number): Promise<boolean> {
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
    const { isNotified } = this;
    this.isNotified = false;
    this.endWait = null;
    return isNotified;
  }
}

/** Resolves after `delayMs`, or at once on abort. */
export async function waitForDelay(
  delayMs: number,
  signal: AbortSignal,
): Promise<void> {
  await new Trigger().wait(signal, delayMs);
}
