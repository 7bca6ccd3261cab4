import { createAdjustableClock } from '../../../dev/adjustable-clock.ts';
import type { Clock } from '../../../src/rig-protocol/clock.ts';

/** Reads the arguments that `startProgram` passes, and makes this process end with its parent. */
export function initializeProgram(): { clock: Clock; options: unknown } {
  const [clockOffsetMs, optionsJson = ''] = process.argv.slice(2);
  process.on('disconnect', () => process.exit());
  return {
    clock: createAdjustableClock(new Date(Date.now() + Number(clockOffsetMs))),
    options: JSON.parse(optionsJson),
  };
}
