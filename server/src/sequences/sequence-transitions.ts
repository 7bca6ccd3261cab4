import type { TransitionTable } from '../transition-table.ts';
import type { Sequence } from './sequences.schemas.ts';

/** `release` follows Stop or a refused send. */
export type SequenceTrigger =
  'send' | 'start' | 'release' | 'complete' | 'fail';

export const SEQUENCE_TRANSITIONS: TransitionTable<
  Sequence['state'],
  SequenceTrigger
> = {
  send: { from: ['ready', 'done', 'failed'], to: 'sent' },
  start: { from: ['sent', 'failed'], to: 'running' },
  release: { from: ['sent', 'running', 'failed'], to: 'ready' },
  complete: { from: ['sent', 'running', 'failed'], to: 'done' },
  fail: { from: ['sent', 'running', 'done'], to: 'failed' },
};
