import type { SequenceTarget } from '../../../rig-protocol/sequence-plan.schemas.ts';
import type { EquatorialPosition } from '../../sky/coordinates.ts';
import type { Equipment } from '../equipment.schemas.ts';
import type {
  Condition,
  Instruction,
  TypedObject,
} from './serialize-sequence.ts';

const UNITS_PER_SECOND = 100_000;
/** In a sequence file; the tracking endpoint uses 4. */
const TRACKING_STOPPED = 5;

export const STOP_GUIDING: Instruction = {
  type: 'SequenceItem.Guider.StopGuiding',
};
export const STOP_TRACKING: Instruction = {
  type: 'SequenceItem.Telescope.SetTracking',
  properties: { TrackingMode: TRACKING_STOPPED },
};

/** Returns `nodes` when `condition` is truthy, for spreading into a list. */
export function includeIf<Node>(condition: unknown, ...nodes: Node[]): Node[] {
  return condition ? nodes : [];
}

/** No flip trigger runs during a wait, so a tracking mount could hit its pier. The next slew resumes tracking. */
export function prependMountStop(
  waits: Instruction[],
  { guider }: Equipment,
): Instruction[] {
  if (waits.length === 0) return [];
  return [...includeIf(guider, STOP_GUIDING), STOP_TRACKING, ...waits];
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

export function buildTargetCoordinates({
  centerRa,
  centerDec,
}: SequenceTarget): TypedObject {
  return buildCoordinates({ raHours: centerRa, decDeg: centerDec });
}
