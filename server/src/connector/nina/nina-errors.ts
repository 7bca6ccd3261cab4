/** N.I.N.A. answered `Success: false`. The message is its own text. */
export class NinaRefusalError extends Error {
  constructor(
    message: string,
    /** The envelope's `StatusCode`: 200 for a soft failure, 500 for an exception. */
    readonly statusCode: number,
  ) {
    super(message);
  }
}

/** No answer arrived, so N.I.N.A. may or may not have acted on the request. */
export class NinaUnreachableError extends Error {}

/** The answer is not what the Advanced API sends, for example an HTML error page. */
export class NinaProtocolError extends Error {}

/** Resolves with null when N.I.N.A. refuses the request. */
export function ignoreRefusal<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  return request.catch((error: unknown) => {
    if (error instanceof NinaRefusalError) return null;
    throw error;
  });
}

/** Resolves with null when N.I.N.A. cannot serialize its answer, and so sends no envelope. */
export function ignoreProtocolError<Result>(
  request: Promise<Result>,
): Promise<Result | null> {
  return request.catch((error: unknown) => {
    if (error instanceof NinaProtocolError) return null;
    throw error;
  });
}
