import { expect, it } from 'vitest';

import { getNextState } from '../transition-table.ts';
import { NIGHT_TRANSITIONS } from './night-transitions.ts';

it.each([
  ['send', ['idle', 'ended', 'failed'], 'planned'],
  [
    'start',
    ['idle', 'planned', 'running', 'ending', 'ended', 'failed'],
    'running',
  ],
  ['pause', ['running'], 'paused'],
  ['resume', ['paused'], 'running'],
  ['stop', ['planned', 'running', 'paused', 'ending', 'failed'], 'idle'],
  [
    'beginEnd',
    ['idle', 'planned', 'running', 'paused', 'ending', 'ended', 'failed'],
    'ending',
  ],
  ['cancelEnd', ['ending'], 'running'],
  ['confirmEnd', ['planned', 'running', 'paused', 'ending', 'failed'], 'ended'],
  [
    'fail',
    ['idle', 'planned', 'running', 'paused', 'ending', 'ended'],
    'failed',
  ],
  ['send', ['planned', 'running', 'paused', 'ending'], null],
  ['start', ['paused'], null],
  ['resume', ['idle', 'ending', 'ended', 'failed'], null],
  ['confirmEnd', ['idle', 'ended'], null],
])('%s takes a night from %j to %s', (trigger, states, expectedState) => {
  for (const state of states)
    expect(getNextState(NIGHT_TRANSITIONS, state, trigger)).toBe(expectedState);
});
