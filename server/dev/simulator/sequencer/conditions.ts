import { z } from 'zod';

import { readAltitudeLimit } from './altitude-limit.ts';
import type { BehaviorFactories, ConditionActions } from './sequence.types.ts';
import { readTimeLimit } from './time-limit.ts';

const loopSchema = z.object({
  Iterations: z.int().default(2),
  CompletedIterations: z.int().default(0),
});

export const CONDITIONS: BehaviorFactories<ConditionActions> = {
  'Conditions.LoopCondition': (node) => {
    const loop = loopSchema.parse(node);
    return {
      name: 'Loop For Iterations',
      loop,
      isMet: () => loop.CompletedIterations < loop.Iterations,
      getProgressFields: () => loop,
    };
  },

  'Conditions.TimeCondition': (node, rig, parent) => {
    const limit = readTimeLimit(node, rig, parent);
    // Once an exposure has not fitted, the condition stays false for the time that was left.
    let requiredMs = 0;
    return {
      name: 'Loop Until Time',
      subject: 'sky',
      listIssues: limit.listIssues,
      isMet: (nextExposureSec) => {
        const remainingMs = limit.getRemainingMs();
        if (remainingMs < nextExposureSec * 1000)
          requiredMs = nextExposureSec * 1000;
        return remainingMs > requiredMs;
      },
      getProgressFields: () => limit.getProgressFields('RemainingTime'),
    };
  },

  'Conditions.AltitudeCondition': (node, rig, parent) => {
    const limit = readAltitudeLimit(node, rig, parent);
    return {
      name: 'Loop until Altitude Below',
      subject: 'sky',
      isMet: () => limit.isRising() || limit.isAboveOffset(),
      getProgressFields: limit.getProgressFields,
    };
  },

  'Conditions.AboveHorizonCondition': (node, rig, parent) => {
    const limit = readAltitudeLimit(node, rig, parent);
    return {
      name: 'Loop while Altitude Above Horizon',
      subject: 'sky',
      isMet: limit.isAboveHorizon,
      getProgressFields: limit.getProgressFields,
    };
  },

  'Conditions.SafetyMonitorCondition': (_node, rig) => ({
    name: 'Loop While Safe',
    subject: 'safety',
    devices: ['safetymonitor'],
    isMet: () => rig.isSafe,
  }),
};
