import { EventEmitter, once } from 'node:events';

/** Blocks callers of `waitForRelease` while held, except for one caller per permit. */
export class Gate<Permit = never> {
  isHeld = false;
  readonly #permits: Permit[] = [];
  readonly #changes = new EventEmitter().setMaxListeners(0);

  setHeld(isHeld: boolean): void {
    this.isHeld = isHeld;
    this.#changes.emit('change');
  }

  addPermit(permit: Permit): void {
    this.#permits.push(permit);
    this.#changes.emit('change');
  }

  /** Resolves with the permit that was used, if any. */
  async waitForRelease(signal: AbortSignal): Promise<Permit | undefined> {
    while (this.isHeld && this.#permits.length === 0) {
      await once(this.#changes, 'change', { signal });
    }
    return this.#permits.shift();
  }
}
