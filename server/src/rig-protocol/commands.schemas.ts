import { z } from 'zod';

import { deviceKindSchema } from './devices.schemas.ts';
import { sequenceSourceSchema } from './sequence-plan.schemas.ts';
import {
  decDegSchema,
  messageSchema,
  nameSchema,
  raHoursSchema,
  rotationDegSchema,
} from './values.schemas.ts';

export const slewTargetSchema = z.object({
  targetName: nameSchema,
  raHours: raHoursSchema,
  decDeg: decDegSchema,
});

export const deviceCommandSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('connectDevice'), kind: deviceKindSchema }),
    z.object({ type: z.literal('disconnectDevice'), kind: deviceKindSchema }),
    z.object({
      type: z.literal('coolCamera'),
      setPointC: z.number().min(-50).max(30),
    }),
    z.object({ type: z.literal('warmCamera') }),
    z.object({
      type: z.literal('moveFocuser'),
      position: z.int().min(0).max(10_000_000),
    }),
    z.object({ type: z.literal('runAutofocus') }),
    z.object({
      type: z.literal('changeFilter'),
      filterId: z.int().min(0).max(63),
    }),
    z.object({ type: z.literal('startGuiding') }),
    z.object({ type: z.literal('stopGuiding') }),
    z.object({
      type: z.literal('moveRotator'),
      angleDeg: z.number().min(0).lt(360),
    }),
    z.object({ type: z.literal('setFlatLight'), lightOn: z.boolean() }),
    z.object({
      type: z.literal('setFlatBrightness'),
      brightness: z.int().min(0).max(1_000_000),
    }),
    z.object({
      type: z.literal('setFlatCover'),
      cover: z.enum(['open', 'closed']),
    }),
  ])
  .meta({ id: 'DeviceCommand' });

export const commandRequestSchema = z.discriminatedUnion('type', [
  ...deviceCommandSchema.options,
  slewTargetSchema.extend({ type: z.literal('slew') }),
  slewTargetSchema.extend({
    type: z.literal('slewAndCenter'),
    rotationDeg: rotationDegSchema,
  }),
  z.object({ type: z.literal('abortSlew') }),
  z.object({ type: z.literal('setTracking'), tracking: z.boolean() }),
  z.object({ type: z.literal('park') }),
  z.object({ type: z.literal('unpark') }),
  z.object({ type: z.literal('flip') }),
  z.object({ type: z.literal('startPolarAlignment') }),
  z.object({ type: z.literal('stopPolarAlignment') }),
  z.object({
    type: z.literal('validateSequence'),
    source: sequenceSourceSchema,
  }),
  z.object({
    type: z.literal('startSequence'),
    runId: z.uuid(),
    source: sequenceSourceSchema,
    ignoreIssues: z.boolean(),
  }),
  z.object({ type: z.literal('stopCapture') }),
  z.object({ type: z.literal('endNight') }),
]);

export const commandStateSchema = z
  .enum(['pending', 'running', 'succeeded', 'refused', 'failed', 'unknown'])
  .meta({ id: 'CommandState' });

export const reasonSourceSchema = z.enum(['nina', 'culmina']);

/** The result of `validateSequence`. */
const sequenceValidationSchema = z.object({
  /** True when validating would have replaced a sequence that the user has open in N.I.N.A. */
  isSkipped: z.boolean(),
  issues: z.array(messageSchema).max(100),
});

export const commandStatusSchema = z.object({
  state: commandStateSchema.exclude(['pending']),
  source: reasonSourceSchema.optional(),
  reason: messageSchema.optional(),
  validation: sequenceValidationSchema.optional(),
});

export type CommandRequest = z.infer<typeof commandRequestSchema>;
export type CommandType = CommandRequest['type'];
export type CommandStatus = z.infer<typeof commandStatusSchema>;
export type SequenceValidation = z.infer<typeof sequenceValidationSchema>;
