/** A file that cannot be used as a frame. `message` is user-facing and names the cause. */
export class UnreadableFrameError extends Error {
  override readonly name = 'UnreadableFrameError';
}

export function createDamagedError(
  detail: string,
  cause?: unknown,
): UnreadableFrameError {
  return new UnreadableFrameError(`The file is damaged: ${detail}.`, { cause });
}

export function createUnsupportedError(feature: string): UnreadableFrameError {
  return new UnreadableFrameError(
    `The file uses ${feature}, which is not supported.`,
  );
}
