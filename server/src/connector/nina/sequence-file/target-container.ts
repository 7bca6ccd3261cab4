import type { SequenceTarget } from '../../../rig-protocol/sequence-plan.schemas.ts';
import type { DeviceInfo, Equipment } from '../equipment.schemas.ts';
import {
  type AltitudeContext,
  buildExposureConditions,
  buildRiseWaits,
  buildTargetConditions,
} from './altitude-limits.ts';
import {
  buildLoopCondition,
  buildTargetCoordinates,
  includeIf,
  prependMountStop,
} from './sequence-nodes.ts';
import {
  type Container,
  type Instruction,
  type SequenceTrigger,
} from './serialize-sequence.ts';

const CAMERA_DEFAULT = -1;

const REFOCUS_TEMPERATURE_CHANGE_C = 2;
const REFOCUS_HFR_INCREASE = { Amount: 15, SampleSize: 10 };

/** Keeps N.I.N.A. from taking whichever filter is in the slot when the name is unknown. */
const NO_FILTER_POSITION = -1;

const RUN_AUTOFOCUS: Instruction = {
  type: 'SequenceItem.Autofocus.RunAutofocus',
};

interface TargetContext extends AltitudeContext {
  equipment: Equipment;
}

/** Prefers the exact name, and otherwise ignores case and surrounding spaces. */
export function findFilter(wheel: DeviceInfo<'filterwheel'>, name: string) {
  const filters = wheel.AvailableFilters;
  return (
    filters.find(({ Name }) => Name === name) ??
    filters.find(({ Name }) => Name.trim().toLowerCase() === name.toLowerCase())
  );
}

function buildFilterSwitch(
  name: string | null,
  wheel: Equipment['filterwheel'],
): Instruction {
  const type = 'SequenceItem.FilterWheel.SwitchFilter';
  if (name === null || !wheel) return { type, properties: { Filter: null } };
  const filter = findFilter(wheel, name);
  return {
    type,
    properties: {
      Filter: {
        $type: 'NINA.Core.Model.Equipment.FilterInfo, NINA.Core',
        _name: filter?.Name ?? name,
        _position: filter?.Id ?? NO_FILTER_POSITION,
      },
    },
  };
}

/** N.I.N.A. finds the children of a smart exposure by position, so none may be left out. */
function buildSmartExposure(
  row: SequenceTarget['exposures'][number],
  { plan, equipment }: TargetContext,
): Container {
  return {
    type: 'SequenceItem.Imaging.SmartExposure',
    name: 'Smart Exposure',
    conditions: [buildLoopCondition(row.count)],
    items: [
      buildFilterSwitch(row.filter, equipment.filterwheel),
      {
        type: 'SequenceItem.Imaging.TakeExposure',
        properties: {
          ExposureTime: row.exposureSec,
          Gain: row.gain ?? CAMERA_DEFAULT,
          Offset: CAMERA_DEFAULT,
          Binning: {
            $type: 'NINA.Core.Model.Equipment.BinningMode, NINA.Core',
            X: 1,
            Y: 1,
          },
          ImageType: 'LIGHT',
          ExposureCount: 0,
        },
      },
    ],
    triggers: [
      {
        type: 'Trigger.Guider.DitherAfterExposures',
        properties: {
          AfterExposures: equipment.guider ? plan.ditherEveryFrames : 0,
        },
        instructions: [{ type: 'SequenceItem.Guider.Dither' }],
      },
    ],
  };
}

function buildAutofocusTriggers({
  plan,
  equipment,
}: TargetContext): SequenceTrigger[] {
  const { focuser, filterwheel } = equipment;
  if (!plan.autofocus || !focuser) return [];
  return [
    ...includeIf(filterwheel, {
      type: 'Trigger.Autofocus.AutofocusAfterFilterChange',
    }),
    ...includeIf(focuser.Temperature !== null, {
      type: 'Trigger.Autofocus.AutofocusAfterTemperatureChangeTrigger',
      properties: { Amount: REFOCUS_TEMPERATURE_CHANGE_C },
    }),
    {
      type: 'Trigger.Autofocus.AutofocusAfterHFRIncreaseTrigger',
      properties: REFOCUS_HFR_INCREASE,
    },
  ].map((trigger) => ({ ...trigger, instructions: [RUN_AUTOFOCUS] }));
}

function buildExposureContainer(
  target: SequenceTarget,
  context: TargetContext,
): Container {
  const conditions = buildExposureConditions(target, context);
  return {
    type: 'Container.SequentialContainer',
    name: 'Exposures',
    conditions: includeIf(
      conditions.length > 0,
      buildLoopCondition(1),
      ...conditions,
    ),
    items: target.exposures.map((row) => buildSmartExposure(row, context)),
    triggers: buildAutofocusTriggers(context),
  };
}

function buildCentering(
  target: SequenceTarget,
  { rotator }: Equipment,
): Instruction {
  return {
    type: `SequenceItem.Platesolving.${rotator ? 'CenterAndRotate' : 'Center'}`,
    properties: {
      ...(rotator && { PositionAngle: target.rotationDeg }),
      Inherited: true,
      Coordinates: buildTargetCoordinates(target),
    },
    isRequired: true,
  };
}

export function buildTargetContainer(
  target: SequenceTarget,
  context: TargetContext,
): Container {
  const { plan, equipment } = context;
  const { filterwheel, focuser, guider } = equipment;
  const firstFilter = target.exposures[0]?.filter ?? null;
  return {
    type: 'Container.DeepSkyObjectContainer',
    name: target.name,
    properties: {
      Target: {
        $type: 'NINA.Astrometry.InputTarget, NINA.Astrometry',
        Expanded: true,
        TargetName: target.name,
        PositionAngle: target.rotationDeg,
        InputCoordinates: buildTargetCoordinates(target),
      },
    },
    conditions: [
      buildLoopCondition(1),
      ...buildTargetConditions(target, context),
    ],
    items: [
      ...prependMountStop(buildRiseWaits(target, context), equipment),
      buildCentering(target, equipment),
      ...includeIf(
        filterwheel && firstFilter,
        buildFilterSwitch(firstFilter, filterwheel),
      ),
      ...includeIf(plan.autofocus && focuser, RUN_AUTOFOCUS),
      ...includeIf(guider, {
        type: 'SequenceItem.Guider.StartGuiding',
        properties: { ForceCalibration: false },
      }),
      buildExposureContainer(target, context),
    ],
  };
}
