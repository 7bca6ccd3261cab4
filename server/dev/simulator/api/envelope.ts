import { listConnectionIssues } from '../devices/connection.ts';
import type { Rig } from '../rig.ts';
import type { DeviceKind } from '../simulator.types.ts';

/** A reply with HTTP status 200 and `Success: false`. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly response = '',
  ) {
    super(message);
  }
}

/** A failure that has `StatusCode` 200, an empty `Error` and its text in `Response`. */
export function createSoftFailure(response: string): Refusal {
  return new Refusal(200, '', response);
}

export function requireDevice(rig: Rig, kind: DeviceKind): void {
  const [issue] = listConnectionIssues(rig, kind);
  if (issue) throw new Refusal(409, issue);
}

/** Wraps a response or a `Refusal`. NaN and the infinities become strings. */
export function serializeEnvelope(
  result: unknown,
  type: 'API' | 'Socket',
): string {
  const envelope =
    result instanceof Refusal
      ? {
          Response: result.response,
          Error: result.message,
          StatusCode: result.statusCode,
          Success: false,
          Type: type,
        }
      : {
          Response: result,
          Error: '',
          StatusCode: 200,
          Success: true,
          Type: type,
        };
  return JSON.stringify(envelope, (_key, value: unknown) =>
    typeof value === 'number' && !Number.isFinite(value)
      ? String(value)
      : value,
  );
}
