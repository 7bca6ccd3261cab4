/** Source of every timestamp. Timeouts and intervals use real timers instead. */
export interface Clock {
  now: () => Date;
}

export const systemClock: Clock = { now: () => new Date() };
