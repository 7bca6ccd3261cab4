import { expect, it } from 'vitest';

import { getNextState } from '../transition-table.ts';
import { CAPTURE_TRANSITIONS, RUN_TRANSITIONS } from './run-transitions.ts';

const OPEN_STATES = ['sending', 'running', 'ending', 'unconfirmed'];
const FINAL_STATES = ['ended', 'finished', 'stopped', 'failed', 'refused'];

it.each([
  ['publish', ['running'], 'done'],
  ['abort', ['running', 'failed'], 'aborted'],
  ['fail', ['running', 'done', 'aborted'], 'failed'],
  ['retry', ['failed', 'aborted'], 'running'],
  ['publish', ['aborted', 'failed'], null],
  ['abort', ['done'], null],
])('%s takes a run from %j to %s', (trigger, states, expectedState) => {
  for (const state of states)
    expect(getNextState(RUN_TRANSITIONS, state, trigger)).toBe(expectedState);
});

it.each([
  ['running', ['sending', 'unconfirmed'], 'running'],
  ['ending', ['sending', 'running', 'unconfirmed'], 'ending'],
  ['ended', OPEN_STATES, 'ended'],
  ['finished', OPEN_STATES, 'finished'],
  ['stopped', OPEN_STATES, 'stopped'],
  ['failed', OPEN_STATES, 'failed'],
  ['refused', ['sending', 'unconfirmed'], 'refused'],
  ['unconfirmed', ['sending', 'running', 'ending'], 'unconfirmed'],
  ['running', ['running', 'ending', ...FINAL_STATES], null],
  ['unconfirmed', FINAL_STATES, null],
])('%s takes a capture from %j to %s', (trigger, states, expectedState) => {
  for (const state of states)
    expect(getNextState(CAPTURE_TRANSITIONS, state, trigger)).toBe(
      expectedState,
    );
});
