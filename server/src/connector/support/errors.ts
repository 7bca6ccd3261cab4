export function getErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error ? String(error.code) : null;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof Error && error.message !== '') return error.message;
  return getErrorCode(error) ?? String(error);
}

/** Resolves with null when the operation's file or directory does not exist. */
export async function ignoreMissingFile<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (getErrorCode(error) === 'ENOENT') return null;
    throw error;
  }
}
