import type { ErrorCode } from './common.schemas.ts';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  invalid_request: 400,
  invalid_code: 400,
  invalid_credentials: 401,
  unauthorized: 401,
  wrong_password: 403,
  not_found: 404,
  conflict: 409,
  email_taken: 409,
  already_decided: 409,
  too_large: 413,
  checksum_mismatch: 422,
  rate_limited: 429,
  internal: 500,
  storage_full: 507,
};

/** An expected failure. The client receives `message` and may show it to the user. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}

/** Returns `record`, or throws not_found when it is null. `recordName` is user-facing. */
export function requireRecord<Value>(
  record: Value | null,
  recordName: string,
): Value {
  if (record === null)
    throw new ApiError('not_found', `This ${recordName} does not exist.`);
  return record;
}
