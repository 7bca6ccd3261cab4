import { expect, it } from 'vitest';

import { getNextState } from '../transition-table.ts';
import { APPROVAL_TRANSITIONS } from './approval-transitions.ts';

const DECIDED_STATES = ['approved', 'rejected', 'expired'];

it.each([
  ['approve', ['pending'], 'approved'],
  ['reject', ['pending'], 'rejected'],
  ['expire', ['pending'], 'expired'],
  ['approve', DECIDED_STATES, null],
  ['reject', DECIDED_STATES, null],
  ['expire', DECIDED_STATES, null],
])('%s takes an approval from %j to %s', (trigger, states, expectedState) => {
  for (const state of states)
    expect(getNextState(APPROVAL_TRANSITIONS, state, trigger)).toBe(
      expectedState,
    );
});
