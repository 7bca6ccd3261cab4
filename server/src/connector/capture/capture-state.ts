import { z } from 'zod';

import {
  type CaptureReport,
  captureReportSchema,
} from '../../rig-protocol/reports.schemas.ts';
import { NO_ACTIVITY } from './sequence-activity.ts';

const expectedRunSchema = z.object({
  runId: z.uuid(),
  /** As the user typed them; empty for a sequence that Culmina did not generate. */
  targetNames: z.array(z.string()),
});

/** A sequence from its start until N.I.N.A. finishes it. */
const captureSchema = z.object({
  /** The latest one. Its state is final when the end timed out and the sequence still runs. */
  report: captureReportSchema,
  targetNames: z.array(z.string()),
  startedAtMs: z.number(),
  /** False for the simple sequencer, which the API can neither read nor control. */
  isAdvancedSequencer: z.boolean(),
  /** The last reading of a connected mount, unless an unpark event followed it. */
  isMountParked: z.boolean(),
  userRequest: z.enum(['stop', 'endNight']).nullable(),
  /** A system time, like every timeout. */
  endDeadlineMs: z.number().nullable(),
  isEndSequenceSent: z.boolean(),
});

export const captureStateSchema = z.object({
  /** The run that the next sequence start belongs to. */
  expectedRun: expectedRunSchema.nullable().default(null),
  capture: captureSchema.nullable().default(null),
});

export type Capture = z.infer<typeof captureSchema>;
export type CaptureState = z.infer<typeof captureStateSchema>;

export function isFinalState(state: CaptureReport['state']): boolean {
  return state !== 'running' && state !== 'ending';
}

/** `runId` is null for an end-only sequence. */
export function createCapture(runId: string | null, at: string): Capture {
  return {
    report: {
      runId,
      at,
      state: runId ? 'running' : 'ending',
      message: null,
      targetName: null,
      ...NO_ACTIVITY,
      progress: null,
      plannedFrameCount: null,
      remainingExposureSec: null,
      endSteps: [],
    },
    targetNames: [],
    startedAtMs: Date.parse(at),
    isAdvancedSequencer: false,
    isMountParked: false,
    userRequest: null,
    endDeadlineMs: null,
    isEndSequenceSent: false,
  };
}
