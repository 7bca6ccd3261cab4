import { z } from 'zod';

import {
  createListSchema,
  numberSchema,
  textSchema,
} from './values.schemas.ts';

/** An instruction, container, condition or trigger of the status tree. */
export interface StatusNode {
  /** In the language of N.I.N.A.'s user interface; only container names come from the file. */
  Name: string;
  Status: string;
  /** Absent from everything but containers. */
  Items?: StatusNode[];
  Conditions: StatusNode[];
  Triggers: StatusNode[];
  Issues: string[];
  ExposureTime: number | null;
  Iterations: number | null;
  CompletedIterations: number | null;
  /** Of a wait for a time. */
  TargetTime?: unknown;
  /** Of a wait for a time span. */
  Delay?: unknown;
  /** Of a wait for the altitude of a target, the sun or the moon. */
  CurrentAltitude?: unknown;
  /** Of the meridian flip trigger. */
  TimeToFlip?: unknown;
}

const nodeSchema: z.ZodType<StatusNode> = z.lazy(() =>
  z.object({
    Name: textSchema.transform((name) =>
      name.replace(/_(Container|Condition|Trigger)$/, ''),
    ),
    Status: textSchema,
    Items: z.array(nodeSchema).optional().catch(undefined),
    Conditions: createListSchema(nodeSchema),
    Triggers: createListSchema(nodeSchema),
    Issues: createListSchema(textSchema),
    ExposureTime: numberSchema,
    Iterations: numberSchema,
    CompletedIterations: numberSchema,
    TargetTime: z.unknown().optional(),
    Delay: z.unknown().optional(),
    CurrentAltitude: z.unknown().optional(),
    TimeToFlip: z.unknown().optional(),
  }),
);

export const sequenceTreeSchema = z
  .tuple([
    z.object({ GlobalTriggers: createListSchema(nodeSchema) }),
    nodeSchema,
    nodeSchema,
    nodeSchema,
  ])
  .transform(([root, startArea, targetArea, endArea]) => ({
    globalTriggers: root.GlobalTriggers,
    startArea,
    targetArea,
    endArea,
  }));

export type SequenceTree = z.infer<typeof sequenceTreeSchema>;
