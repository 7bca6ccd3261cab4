export type TransitionTable<State, Trigger extends string> = Record<
  Trigger,
  { from: State[]; to: State }
>;

/** Returns null when `trigger` does not apply in `state`. */
export function getNextState<State, Trigger extends string>(
  table: TransitionTable<State, Trigger>,
  state: State,
  trigger: Trigger,
): State | null {
  const { from, to } = table[trigger];
  return from.includes(state) ? to : null;
}
