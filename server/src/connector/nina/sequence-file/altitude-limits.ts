import type {
  SequencePlan,
  SequenceTarget,
} from '../../../rig-protocol/sequence-plan.schemas.ts';
import { findNextDawn } from '../../../rig-protocol/twilight.ts';
import { getHorizontalPosition } from '../../sky/coordinates.ts';
import type { RigTime } from './night-limits.ts';
import { buildTargetCoordinates, includeIf } from './sequence-nodes.ts';
import {
  type Condition,
  type Instruction,
  qualifyType,
} from './serialize-sequence.ts';

const COMPARATORS = { lessThan: 1, greaterThan: 3 };

export interface AltitudeContext extends RigTime {
  plan: SequencePlan;
  hasCustomHorizon: boolean;
}

function buildAltitudeProperties(
  target: SequenceTarget,
  offsetDeg: number,
  comparator: number,
) {
  return {
    HasDsoParent: true,
    Data: {
      $type: qualifyType('SequenceItem.Utility.WaitLoopData'),
      Coordinates: buildTargetCoordinates(target),
      Offset: offsetDeg,
      Comparator: comparator,
    },
  };
}

function isAboveMinAltitudeAtDawn(
  { centerRa, centerDec }: SequenceTarget,
  { plan, site, now }: AltitudeContext,
): boolean {
  const dawn = site && findNextDawn(site, now);
  if (!dawn) return false;
  const position = { raHours: centerRa, decDeg: centerDec };
  return (
    getHorizontalPosition(position, site, dawn).altDeg > plan.minAltitudeDeg
  );
}

/** Fails while the target is both sinking and below the minimum altitude. */
function buildAltitudeCondition(
  target: SequenceTarget,
  { plan }: AltitudeContext,
): Condition {
  return {
    type: 'Conditions.AltitudeCondition',
    properties: buildAltitudeProperties(
      target,
      plan.minAltitudeDeg,
      COMPARATORS.lessThan,
    ),
  };
}

/** Skips a target that has set for the night. One that rises again before dawn is waited for. */
export function buildTargetConditions(
  target: SequenceTarget,
  context: AltitudeContext,
): Condition[] {
  return includeIf(
    !isAboveMinAltitudeAtDawn(target, context),
    buildAltitudeCondition(target, context),
  );
}

/** The limits that apply only after the target has risen. */
export function buildExposureConditions(
  target: SequenceTarget,
  context: AltitudeContext,
): Condition[] {
  return [
    ...includeIf(
      isAboveMinAltitudeAtDawn(target, context),
      buildAltitudeCondition(target, context),
    ),
    ...includeIf(context.hasCustomHorizon, {
      type: 'Conditions.AboveHorizonCondition',
      properties: buildAltitudeProperties(target, 0, COMPARATORS.greaterThan),
    }),
  ];
}

export function buildRiseWaits(
  target: SequenceTarget,
  { plan, hasCustomHorizon }: AltitudeContext,
): Instruction[] {
  return [
    {
      type: 'SequenceItem.Utility.WaitForAltitude',
      properties: {
        AboveOrBelow: '>',
        ...buildAltitudeProperties(
          target,
          plan.minAltitudeDeg,
          COMPARATORS.greaterThan,
        ),
      },
    },
    ...includeIf(hasCustomHorizon, {
      type: 'SequenceItem.Utility.WaitUntilAboveHorizon',
      properties: buildAltitudeProperties(target, 0, COMPARATORS.greaterThan),
    }),
  ];
}
