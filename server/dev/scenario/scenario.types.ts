import type { ServerContext } from '../../src/context.ts';
import type { AdjustableClock } from '../adjustable-clock.ts';
import type { DevSettings } from '../dev-settings.ts';
import type { SimulatedRig } from '../simulated-rig.ts';
import type { Schedule } from './schedule.ts';

/** The `observer` account with its rig. */
export interface Scenario {
  settings: DevSettings;
  context: ServerContext;
  clock: AdjustableClock;
  accountId: string;
  /** True when the account has its data from an earlier start. */
  isSeeded: boolean;
  schedule: Schedule;
  rig: SimulatedRig;
}
