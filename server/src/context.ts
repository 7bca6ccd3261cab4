import type { Logger } from 'pino';

import type { Database } from './database/queries.ts';
import type { ImagingEngine } from './imaging/engine.types.ts';
import type { Clock } from './rig-protocol/clock.ts';
import type { Settings } from './settings.ts';
import type { SkyImageStore } from './sky-image/sky-image-store.ts';
import type { MessageBus } from './stream/message-bus.ts';

/** The dependencies of every service function. */
export interface ServerContext {
  settings: Settings;
  clock: Clock;
  logger: Logger;
  /** The pool or, inside runInTransaction, the transaction's client. */
  database: Database;
  bus: MessageBus;
  imaging: ImagingEngine;
  skyImages: SkyImageStore;
}

/** The part of the context that operator commands have too. */
export type DatabaseContext = Pick<ServerContext, 'database' | 'clock'>;
