import { expect, it } from 'vitest';

import { getNextState } from '../transition-table.ts';
import { SEQUENCE_TRANSITIONS } from './sequence-transitions.ts';

it.each([
  ['send', ['ready', 'done', 'failed'], 'sent'],
  ['start', ['sent', 'failed'], 'running'],
  ['release', ['sent', 'running', 'failed'], 'ready'],
  ['complete', ['sent', 'running', 'failed'], 'done'],
  ['fail', ['sent', 'running', 'done'], 'failed'],
  ['send', ['draft', 'sent', 'running'], null],
])('%s takes a sequence from %j to %s', (trigger, states, expectedState) => {
  for (const state of states)
    expect(getNextState(SEQUENCE_TRANSITIONS, state, trigger)).toBe(
      expectedState,
    );
});
