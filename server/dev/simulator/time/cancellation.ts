/**
 * Runs `task` until it ends or either signal aborts. An abort of `controller` resolves with false;
 * an abort of `outerSignal` rejects.
 */
export async function runInterruptible(
  controller: AbortController,
  outerSignal: AbortSignal,
  task: (signal: AbortSignal) => Promise<void>,
): Promise<boolean> {
  outerSignal.throwIfAborted();
  const forwardAbort = () => controller.abort();
  outerSignal.addEventListener('abort', forwardAbort);
  try {
    await task(controller.signal);
    return true;
  } catch (error) {
    if (outerSignal.aborted || !controller.signal.aborted) throw error;
    return false;
  } finally {
    outerSignal.removeEventListener('abort', forwardAbort);
  }
}
