import type { CaptureReport } from '../rig-protocol/reports.schemas.ts';
import type { TransitionTable } from '../transition-table.ts';
import type { Run } from './runs.schemas.ts';

export type RunTrigger = 'publish' | 'abort' | 'fail' | 'retry';

export const RUN_TRANSITIONS: TransitionTable<Run['state'], RunTrigger> = {
  publish: { from: ['running'], to: 'done' },
  abort: { from: ['running', 'failed'], to: 'aborted' },
  fail: { from: ['running', 'done', 'aborted'], to: 'failed' },
  retry: { from: ['failed', 'aborted'], to: 'running' },
};

/** `unconfirmed`: the server stopped waiting for the rig, which may still report later. */
export type CaptureTrigger = CaptureReport['state'] | 'refused' | 'unconfirmed';

export type CaptureState = 'sending' | CaptureTrigger;

const OPEN_STATES: CaptureState[] = [
  'sending',
  'running',
  'ending',
  'unconfirmed',
];

/** The rig's part of a run. A repeated report finds no row, and so has no effect. */
export const CAPTURE_TRANSITIONS: TransitionTable<
  CaptureState,
  CaptureTrigger
> = {
  running: { from: ['sending', 'unconfirmed'], to: 'running' },
  ending: { from: ['sending', 'running', 'unconfirmed'], to: 'ending' },
  ended: { from: OPEN_STATES, to: 'ended' },
  finished: { from: OPEN_STATES, to: 'finished' },
  stopped: { from: OPEN_STATES, to: 'stopped' },
  failed: { from: OPEN_STATES, to: 'failed' },
  refused: { from: ['sending', 'unconfirmed'], to: 'refused' },
  unconfirmed: { from: ['sending', 'running', 'ending'], to: 'unconfirmed' },
};

export function isCaptureFailure(state: CaptureState): boolean {
  return state === 'failed' || state === 'refused' || state === 'unconfirmed';
}
