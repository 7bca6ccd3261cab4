import type { Runtime } from '../connector.types.ts';
import type { DiskQueue } from '../state/disk-queue.ts';
import { retryUntilClosed } from './retry.ts';

/** Delivers the entries in order until the connector closes. `deliverEntry` removes its entry. */
export async function consumeQueue<Entry extends object>(
  runtime: Runtime,
  queue: DiskQueue<Entry>,
  description: string,
  deliverEntry: (entry: Entry) => Promise<void>,
): Promise<void> {
  while (!runtime.signal.aborted) {
    await retryUntilClosed(runtime, description, async () => {
      const entry = await queue.waitForEntry(runtime.signal);
      if (entry) await deliverEntry(entry);
    });
  }
}
