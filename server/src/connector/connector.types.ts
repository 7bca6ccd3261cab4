import type { Logger } from 'pino';

import type { Clock } from '../rig-protocol/clock.ts';
import type { Timings } from './timings.ts';

export interface ConnectorOptions {
  stateDirectory: string;
  /** Origin of the Advanced API, without `/v2/api`. */
  ninaUrl: string;
  clock: Clock;
  logger: Logger;
  timings?: Partial<Timings>;
}

export interface Connector {
  /** Resolves when the server revokes the rig's token. */
  unpaired: Promise<void>;
  close: () => Promise<void>;
}

/** What every part of a running connector shares. */
export interface Runtime {
  stateDirectory: string;
  clock: Clock;
  logger: Logger;
  timings: Timings;
  /** Nothing that happened on the rig before this time is reported. */
  pairedAtMs: number;
  /** Aborted when the connector closes. */
  signal: AbortSignal;
}
