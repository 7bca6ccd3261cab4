import type { TransitionTable } from '../transition-table.ts';
import type { NightState } from './nights.schemas.ts';

export type NightTrigger =
  | 'send'
  | 'start'
  | 'pause'
  | 'resume'
  | 'stop'
  | 'beginEnd'
  | 'cancelEnd'
  | 'confirmEnd'
  | 'fail';

export const NIGHT_TRANSITIONS: TransitionTable<NightState, NightTrigger> = {
  send: { from: ['idle', 'ended', 'failed'], to: 'planned' },
  start: {
    from: ['idle', 'planned', 'running', 'ending', 'ended', 'failed'],
    to: 'running',
  },
  pause: { from: ['running'], to: 'paused' },
  resume: { from: ['paused'], to: 'running' },
  stop: {
    from: ['planned', 'running', 'paused', 'ending', 'failed'],
    to: 'idle',
  },
  beginEnd: {
    from: ['idle', 'planned', 'running', 'paused', 'ending', 'ended', 'failed'],
    to: 'ending',
  },
  cancelEnd: { from: ['ending'], to: 'running' },
  confirmEnd: {
    from: ['planned', 'running', 'paused', 'ending', 'failed'],
    to: 'ended',
  },
  fail: {
    from: ['idle', 'planned', 'running', 'paused', 'ending', 'ended'],
    to: 'failed',
  },
};
