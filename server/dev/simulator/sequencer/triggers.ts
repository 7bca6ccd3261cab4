import { z } from 'zod';

import { computeMedian } from '../../../src/imaging/statistics.ts';
import {
  type FocusConditions,
  getFocusConditions,
} from '../devices/autofocus.ts';
import { isConnected } from '../devices/connection.ts';
import { getFilterName } from '../devices/filter-wheel.ts';
import {
  getHoursToFlip,
  isFlipDue,
  runFlipProcedure,
} from '../devices/meridian-flip.ts';
import { emitEvent } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { SEND_ERROR_TRIGGER_TYPE } from '../sequence-file/type-names.ts';
import type {
  Behavior,
  BehaviorFactories,
  Item,
  TriggerActions,
} from './sequence.types.ts';
import { getExposure } from './sequence-tree.ts';

const thresholdsSchema = z.object({
  AfterExposures: z.int().default(1),
  Amount: z.number().default(5),
  SampleSize: z.int().default(10),
});

function isLightExposure(item: Item): boolean {
  return getExposure(item)?.imageType === 'LIGHT';
}

function listLights(rig: Rig, startIndex = 0) {
  return rig.nina.images
    .slice(startIndex)
    .map(({ entry }) => entry)
    .filter(({ ImageType }) => ImageType === 'LIGHT');
}

/** Compares the latest lights of the current filter with the sharpest one since `baseline`. */
function getHfrIncreasePercent(
  rig: Rig,
  baseline: FocusConditions,
  sampleSize: number,
): number {
  const hfrValues = listLights(rig, baseline.imageCount)
    .filter(
      ({ Filter, HFR }) => Filter === (getFilterName(rig) ?? '') && HFR > 0,
    )
    .map(({ HFR }) => HFR);
  if (hfrValues.length < sampleSize) return 0;
  return (
    (computeMedian(hfrValues.slice(-sampleSize)) / Math.min(...hfrValues) - 1) *
    100
  );
}

/** The baseline is the last autofocus run or, before any, the first light. */
function createAutofocusTrigger(
  rig: Rig,
  name: string,
  hasChanged: (baseline: FocusConditions, current: FocusConditions) => boolean,
): Behavior & TriggerActions {
  let firstConditions: FocusConditions | undefined;
  return {
    name,
    devices: ['camera', 'focuser'],
    isDue: (nextItem) => {
      if (!isLightExposure(nextItem)) return false;
      const current = getFocusConditions(rig);
      firstConditions ??= current;
      return hasChanged(rig.focuser.lastAutofocus ?? firstConditions, current);
    },
  };
}

export const TRIGGERS: BehaviorFactories<TriggerActions> = {
  [SEND_ERROR_TRIGGER_TYPE]: (_node, rig) => ({
    name: 'Send Errors to WebSocket',
    isDue: () => false,
    onFailure: (entityName, message) =>
      emitEvent(rig, 'SEQUENCE-ENTITY-FAILED', {
        Entity: entityName,
        Error: message,
      }),
  }),

  'Trigger.MeridianFlip.MeridianFlipTrigger': (_node, rig) => ({
    name: 'Meridian Flip',
    devices: ['mount'],
    isDue: () => isConnected(rig, 'mount') && isFlipDue(rig),
    execute: (signal) => runFlipProcedure(rig, signal),
    getProgressFields: () => ({ TimeToFlip: getHoursToFlip(rig) }),
  }),

  'Trigger.Guider.DitherAfterExposures': (node, rig) => {
    const { AfterExposures } = thresholdsSchema.parse(node);
    const isEnabled = AfterExposures > 0;
    let lastLightCount = 0;
    return {
      name: 'Dither after Exposures',
      devices: isEnabled ? ['guider'] : [],
      isDue: (nextItem) => {
        const lightCount = listLights(rig).length;
        const isDue =
          isEnabled &&
          isLightExposure(nextItem) &&
          lightCount > lastLightCount &&
          lightCount % AfterExposures === 0;
        if (isDue) lastLightCount = lightCount;
        return isDue;
      },
      getProgressFields: () => ({
        Exposures: isEnabled ? listLights(rig).length % AfterExposures : 0,
        TargetExposures: AfterExposures,
      }),
    };
  },

  'Trigger.Autofocus.AutofocusAfterFilterChange': (_node, rig) =>
    createAutofocusTrigger(
      rig,
      'AF After Filter Change',
      (baseline, current) => current.filter !== baseline.filter,
    ),

  'Trigger.Autofocus.AutofocusAfterHFRIncreaseTrigger': (node, rig) => {
    const { Amount, SampleSize } = thresholdsSchema.parse(node);
    return createAutofocusTrigger(
      rig,
      'AF After HFR Increase',
      (baseline) => getHfrIncreasePercent(rig, baseline, SampleSize) > Amount,
    );
  },

  'Trigger.Autofocus.AutofocusAfterTemperatureChangeTrigger': (node, rig) => {
    const { Amount } = thresholdsSchema.parse(node);
    return createAutofocusTrigger(
      rig,
      'AF After Temperature Change',
      (baseline, current) =>
        Math.abs(current.temperatureC - baseline.temperatureC) >= Amount,
    );
  },

  'Trigger.Autofocus.AutofocusAfterTimeTrigger': (node, rig) => {
    const { Amount } = thresholdsSchema.parse(node);
    return createAutofocusTrigger(
      rig,
      'AF After Time',
      (baseline, current) =>
        current.time.diff(baseline.time).as('minutes') >= Amount,
    );
  },
};
