import { AsyncLocalStorage } from 'node:async_hooks';

import type { RequestHandler } from 'express';

import { type Clock, systemClock } from '../../src/rig-protocol/clock.ts';
import {
  type AdjustableClock,
  createAdjustableClock,
} from '../adjustable-clock.ts';

export interface ScenarioClock extends AdjustableClock {
  /** Gives the app's requests the real time, so that a session outlasts the jumps of the seeding. */
  middleware: RequestHandler;
}

/** Creates the clock of the dev server and its rig, which the seeding sets back to earlier nights. */
export function createScenarioClock(): ScenarioClock {
  const clock = createAdjustableClock(systemClock.now());
  const requestClock = new AsyncLocalStorage<Clock>();
  return {
    ...clock,
    now: () => (requestClock.getStore() ?? clock).now(),
    middleware: ({ path }, _response, next) =>
      requestClock.run(
        path.startsWith('/api/connector/') ? clock : systemClock,
        next,
      ),
  };
}
