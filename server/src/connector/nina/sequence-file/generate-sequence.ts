import type { SequencePlan } from '../../../rig-protocol/sequence-plan.schemas.ts';
import type { Equipment } from '../equipment.schemas.ts';
import { END_CONTAINER_NAME } from '../sequence-tree.ts';
import {
  buildDawnCondition,
  buildDuskWait,
  buildEndTimeConditions,
  type RigTime,
} from './night-limits.ts';
import {
  buildLoopCondition,
  includeIf,
  prependMountStop,
  STOP_GUIDING,
  STOP_TRACKING,
} from './sequence-nodes.ts';
import {
  type Container,
  type Instruction,
  type SequenceTrigger,
  serializeSequence,
} from './serialize-sequence.ts';
import { buildTargetContainer } from './target-container.ts';

const TEMPERATURE_RAMP_MINUTES = 3;

const FLIP_TRIGGER = { type: 'Trigger.MeridianFlip.MeridianFlipTrigger' };
const FAILURE_TRIGGER = {
  type: 'ninaAPI.SequenceItems.SendErrorTrigger, ninaAPI',
};

export interface RigSetup extends RigTime {
  equipment: Equipment;
  hasCustomHorizon: boolean;
}

interface SequenceParts {
  name: string;
  triggers: SequenceTrigger[];
  startItems: Instruction[];
  targetItems: Container[];
}

function buildEndContainer({
  camera,
  flatpanel,
  guider,
  mount,
}: Equipment): Container {
  const park =
    mount?.CanPark === false
      ? STOP_TRACKING
      : { type: 'SequenceItem.Telescope.ParkScope' };
  return {
    type: 'Container.SequentialContainer',
    name: END_CONTAINER_NAME,
    items: [
      ...includeIf(guider, STOP_GUIDING),
      park,
      ...includeIf(flatpanel?.SupportsOpenClose, {
        type: 'SequenceItem.FlatDevice.CloseCover',
      }),
      ...includeIf(camera?.CanSetTemperature, {
        type: 'SequenceItem.Camera.WarmCamera',
        properties: { Duration: TEMPERATURE_RAMP_MINUTES },
      }),
    ],
  };
}

/** Once one of this container's conditions fails, N.I.N.A. goes on to the end area. */
function buildNightContainer(plan: SequencePlan, rig: RigSetup): Container {
  const { flatpanel, mount, safetymonitor } = rig.equipment;
  return {
    type: 'Container.SequentialContainer',
    name: plan.name,
    conditions: [
      buildLoopCondition(1),
      buildDawnCondition(rig),
      ...buildEndTimeConditions(plan.endAt, rig),
      ...includeIf(safetymonitor, {
        type: 'Conditions.SafetyMonitorCondition',
      }),
    ],
    items: [
      ...includeIf(mount?.CanPark, {
        type: 'SequenceItem.Telescope.UnparkScope',
        isRequired: true,
      }),
      ...includeIf(flatpanel?.SupportsOpenClose, {
        type: 'SequenceItem.FlatDevice.OpenCover',
      }),
      ...plan.targets.map((target) =>
        buildTargetContainer(target, { ...rig, plan }),
      ),
    ],
  };
}

function serializeParts(parts: SequenceParts, equipment: Equipment): string {
  return serializeSequence({
    type: 'Container.SequenceRootContainer',
    name: parts.name,
    triggers: parts.triggers,
    items: [
      {
        type: 'Container.StartAreaContainer',
        name: 'Start',
        items: parts.startItems,
      },
      {
        type: 'Container.TargetAreaContainer',
        name: 'Targets',
        items: parts.targetItems,
      },
      {
        type: 'Container.EndAreaContainer',
        name: 'End',
        items: [buildEndContainer(equipment)],
      },
    ],
  });
}

/**
 * Generates the sequence file of a plan. Accessories appear only when connected; camera and
 * mount always do, so that N.I.N.A.'s validation names them when they are missing.
 */
export function generatePlanSequence(
  plan: SequencePlan,
  rig: RigSetup,
): string {
  const canCool = rig.equipment.camera?.CanSetTemperature;
  const parts = {
    name: plan.name,
    triggers: [FLIP_TRIGGER, FAILURE_TRIGGER],
    startItems: [
      ...prependMountStop(buildDuskWait(rig), rig.equipment),
      ...includeIf(canCool && plan.coolingTempC !== null, {
        type: 'SequenceItem.Camera.CoolCamera',
        properties: {
          Temperature: plan.coolingTempC,
          Duration: TEMPERATURE_RAMP_MINUTES,
        },
      }),
    ],
    targetItems: [buildNightContainer(plan, rig)],
  };
  return serializeParts(parts, rig.equipment);
}

/** Generates a sequence file that has only end instructions. */
export function generateEndSequence(equipment: Equipment): string {
  const parts = {
    name: 'End night',
    triggers: [FAILURE_TRIGGER],
    startItems: [],
    targetItems: [],
  };
  return serializeParts(parts, equipment);
}
