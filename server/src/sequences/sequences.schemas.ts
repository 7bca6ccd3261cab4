import { z } from 'zod';

import { COMMAND_OPERATION } from '../commands/commands.schemas.ts';
import { developLevelSchema } from '../developments/developments.schemas.ts';
import { idParamsSchema } from '../http/common.schemas.ts';
import type { Operations } from '../http/operation.ts';
import {
  captureOptionsSchema,
  sequenceTargetSchema,
} from '../rig-protocol/sequence-plan.schemas.ts';
import { nameSchema, timestampSchema } from '../rig-protocol/values.schemas.ts';

const sequenceOptionsSchema = captureOptionsSchema
  .extend({
    endTime: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/)
      .nullable()
      .describe("hh:mm in the site's time zone; null ends at dawn"),
  })
  .meta({ id: 'SequenceOptions' });

const sequenceInputSchema = z
  .object({
    name: nameSchema,
    state: z
      .enum(['draft', 'ready'])
      .describe('ready needs a target, and an exposure row in every target'),
    targets: z.array(sequenceTargetSchema).max(20),
    options: sequenceOptionsSchema,
  })
  .meta({ id: 'SequenceInput' });

export const sequenceSchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    origin: z
      .enum(['app', 'nina', 'rig'])
      .describe(
        "app: editable. nina: saved in N.I.N.A. and sent as it is. rig: started at the rig's PC; not listed",
      ),
    targetIds: z.array(z.string()),
    state: z.enum(['draft', 'ready', 'sent', 'running', 'done', 'failed']),
    developLevel: developLevelSchema.nullable(),
    targets: z.array(sequenceTargetSchema),
    options: sequenceOptionsSchema.nullable(),
    updatedAt: timestampSchema,
  })
  .meta({ id: 'Sequence' });

const sendCheckSchema = z
  .object({
    subject: z.enum([
      'rig',
      'devices',
      'filters',
      'validation',
      'storage',
      'calibration',
      'dome',
      'safety',
    ]),
    status: z.enum(['passed', 'warning', 'blocked']),
    message: z.string(),
  })
  .meta({ id: 'SendCheck' });

export const sequenceOperations = {
  listSequences: {
    method: 'get',
    path: '/api/sequences',
    summary: 'List sequences, most recently changed first',
    response: z.array(sequenceSchema),
  },
  createSequence: {
    method: 'post',
    path: '/api/sequences',
    summary: 'Create a sequence',
    body: sequenceInputSchema,
    response: sequenceSchema,
  },
  updateSequence: {
    method: 'put',
    path: '/api/sequences/{id}',
    summary: 'Replace a sequence that is not sent or running',
    params: idParamsSchema,
    body: sequenceInputSchema,
    response: sequenceSchema,
  },
  deleteSequence: {
    method: 'delete',
    path: '/api/sequences/{id}',
    summary: 'Delete a sequence; its runs and images stay',
    params: idParamsSchema,
  },
  checkSequence: {
    method: 'post',
    path: '/api/sequences/{id}/check',
    summary: 'Check that the rig can run a sequence',
    params: idParamsSchema,
    response: z.array(sendCheckSchema),
  },
  sendSequence: {
    ...COMMAND_OPERATION,
    path: '/api/sequences/{id}/send',
    summary: 'Send a sequence to N.I.N.A. and start a run',
    params: idParamsSchema,
    body: z.object({
      developLevel: developLevelSchema,
      ignoreIssues: z
        .boolean()
        .default(false)
        .describe("Start in spite of N.I.N.A.'s validation issues"),
    }),
  },
} satisfies Operations;

export type Sequence = z.infer<typeof sequenceSchema>;
export type SequenceInput = z.infer<typeof sequenceInputSchema>;
export type SendCheck = z.infer<typeof sendCheckSchema>;
