import type { EquatorialPosition } from '../../sky/coordinates.ts';
import type { Condition, TypedObject } from './serialize-sequence.ts';

const UNITS_PER_SECOND = 100_000;

/** Returns `nodes` when `condition` is truthy, for spreading into a list. */
export function includeIf<Node>(condition: unknown, ...nodes: Node[]): Node[] {
  return condition ? nodes : [];
}

/** A container with any condition repeats, so one pass also needs a loop count. */
export function buildLoopCondition(iterationCount: number): Condition {
  return {
    type: 'Conditions.LoopCondition',
    properties: { CompletedIterations: 0, Iterations: iterationCount },
  };
}

/** Rounds before it splits, so that the seconds never reach 60. */
function splitSexagesimal(value: number) {
  const units = Math.round(Math.abs(value) * 3600 * UNITS_PER_SECOND);
  const totalMinutes = Math.floor(units / (60 * UNITS_PER_SECOND));
  return {
    whole: Math.floor(totalMinutes / 60),
    minutes: totalMinutes % 60,
    seconds: (units % (60 * UNITS_PER_SECOND)) / UNITS_PER_SECOND,
  };
}

/** N.I.N.A. applies the keys in order: `NegativeDec` must precede the signed degrees. */
export function buildCoordinates({
  raHours,
  decDeg,
}: EquatorialPosition): TypedObject {
  const rightAscension = splitSexagesimal(raHours);
  const declination = splitSexagesimal(decDeg);
  return {
    $type: 'NINA.Astrometry.InputCoordinates, NINA.Astrometry',
    RAHours: rightAscension.whole % 24,
    RAMinutes: rightAscension.minutes,
    RASeconds: rightAscension.seconds,
    NegativeDec: decDeg < 0,
    DecDegrees: Math.sign(decDeg) * declination.whole,
    DecMinutes: declination.minutes,
    DecSeconds: declination.seconds,
  };
}
