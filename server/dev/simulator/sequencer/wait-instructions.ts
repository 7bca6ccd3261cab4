import { z } from 'zod';

import type { Rig } from '../rig.ts';
import { waitSimulatedTime, waitUntil } from '../time/simulated-time.ts';
import { readAltitudeLimit } from './altitude-limit.ts';
import type {
  BehaviorFactories,
  InstructionActions,
} from './sequence.types.ts';
import { readTimeLimit } from './time-limit.ts';

const timeSpanSchema = z.object({ Time: z.number().default(1) });

function waitForSky(
  rig: Rig,
  isReached: () => boolean,
  signal: AbortSignal,
): Promise<void> {
  return waitUntil(() => rig.settings.skipsWaits || isReached(), signal);
}

export const WAIT_INSTRUCTIONS: BehaviorFactories<InstructionActions> = {
  'SequenceItem.Utility.WaitForTime': (node, rig, parent) => {
    const limit = readTimeLimit(node, rig, parent);
    return {
      name: 'Wait for Time',
      listIssues: limit.listIssues,
      execute: (signal) =>
        waitForSky(rig, () => limit.getRemainingMs() === 0, signal),
      getProgressFields: () =>
        limit.getProgressFields('CalculatedWaitDuration'),
    };
  },

  'SequenceItem.Utility.WaitForAltitude': (node, rig, parent) => {
    const limit = readAltitudeLimit(node, rig, parent);
    const waitsForAbove = node.AboveOrBelow !== '<';
    return {
      name: 'Wait for Altitude',
      execute: (signal) =>
        waitForSky(rig, () => limit.isAboveOffset() === waitsForAbove, signal),
      getProgressFields: limit.getProgressFields,
    };
  },

  'SequenceItem.Utility.WaitUntilAboveHorizon': (node, rig, parent) => {
    const limit = readAltitudeLimit(node, rig, parent);
    return {
      name: 'Wait until Above horizon',
      execute: (signal) => waitForSky(rig, limit.isAboveHorizon, signal),
      getProgressFields: limit.getProgressFields,
    };
  },

  'SequenceItem.Utility.WaitForTimeSpan': (node, rig) => {
    const { Time } = timeSpanSchema.parse(node);
    return {
      name: 'Wait for Time Span',
      execute: (signal) => waitSimulatedTime(rig, Time, signal),
      getProgressFields: () => ({ Delay: Time }),
    };
  },

  'SequenceItem.SafetyMonitor.WaitUntilSafe': (_node, rig) => ({
    name: 'Wait until Safe',
    devices: ['safetymonitor'],
    execute: (signal) => waitUntil(() => rig.isSafe, signal),
  }),

  'SequenceItem.Utility.Annotation': (node) => ({
    name: 'Annotation',
    execute: () => undefined,
    getProgressFields: () => ({ Text: node.Text }),
  }),
};
