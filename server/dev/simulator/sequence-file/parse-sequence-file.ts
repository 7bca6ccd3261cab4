import { z } from 'zod';

import { localizeText } from '../localization.ts';
import { getErrorMessage, writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import { CONDITIONS } from '../sequencer/conditions.ts';
import { DEVICE_INSTRUCTIONS } from '../sequencer/device-instructions.ts';
import { IMAGING_INSTRUCTIONS } from '../sequencer/imaging-instructions.ts';
import { MOUNT_INSTRUCTIONS } from '../sequencer/mount-instructions.ts';
import type {
  Behavior,
  BehaviorFactories,
  Condition,
  Container,
  Entity,
  Item,
  Trigger,
} from '../sequencer/sequence.types.ts';
import { TRIGGERS } from '../sequencer/triggers.ts';
import { WAIT_INSTRUCTIONS } from '../sequencer/wait-instructions.ts';
import { inputCoordinatesSchema } from './input-coordinates.ts';
import {
  type FileNode,
  fileNodeSchema,
  getNodeId,
  getParentId,
  readFileJson,
} from './read-file-json.ts';
import {
  formatListType,
  type ListName,
  parseSequencerType,
} from './type-names.ts';

const INSTRUCTIONS = {
  ...DEVICE_INSTRUCTIONS,
  ...IMAGING_INSTRUCTIONS,
  ...MOUNT_INSTRUCTIONS,
  ...WAIT_INSTRUCTIONS,
};

const containerTypeSchema = z.enum([
  'Container.SequenceRootContainer',
  'Container.StartAreaContainer',
  'Container.TargetAreaContainer',
  'Container.EndAreaContainer',
  'Container.SequentialContainer',
  'Container.ParallelContainer',
  'Container.DeepSkyObjectContainer',
  'SequenceItem.Imaging.SmartExposure',
  'SequenceItem.Imaging.TakeManyExposures',
]);

export type ContainerType = z.infer<typeof containerTypeSchema>;

const errorHandlingSchema = z
  .object({
    Attempts: z.int().min(1).catch(1),
    ErrorBehavior: z.int().catch(0),
  })
  .transform(({ Attempts, ErrorBehavior }) => ({
    attemptCount: Attempts,
    errorBehavior: ErrorBehavior,
  }));

const targetSchema = z
  .object({
    TargetName: z.string().default(''),
    PositionAngle: z.number().default(0),
    Rotation: z.number().optional(),
    InputCoordinates: inputCoordinatesSchema,
  })
  .transform(({ TargetName, PositionAngle, Rotation, InputCoordinates }) => ({
    ...InputCoordinates,
    name: TargetName,
    rotationDeg: Rotation === undefined ? PositionAngle : 360 - Rotation,
  }));

const containerSchema = z.object({
  $type: z.string().transform(parseSequencerType).pipe(containerTypeSchema),
  Strategy: z.object({ $type: z.string() }),
  Name: z.string().nullish(),
  Target: targetSchema.nullish(),
  Items: createListSchema('Items'),
  Conditions: createListSchema('Conditions'),
  Triggers: createListSchema('Triggers'),
});

interface Parser {
  rig: Rig;
  containersById: Map<unknown, Container>;
}

function createListSchema(listName: ListName) {
  const nodesSchema = z.array(fileNodeSchema);
  const collectionSchema = z
    .object({
      $type: z.literal(formatListType(listName)).optional(),
      $values: nodesSchema,
    })
    .transform(({ $values }) => $values);
  return z.union([collectionSchema, nodesSchema]).default([]);
}

/** The parent comes from the node's `Parent` key alone, not from where the node is nested. */
function findParent(parser: Parser, node: FileNode): Container | null {
  return parser.containersById.get(getParentId(node)) ?? null;
}

/** A node of an unknown type or with a bad value becomes a placeholder that is named by its `$type`. */
function parseEntity<Actions>(
  parser: Parser,
  node: FileNode,
  factories: BehaviorFactories<Actions>,
  placeholderActions: Actions,
): Entity & { behavior: Behavior & Actions } {
  const { rig } = parser;
  const type = String(node.$type);
  const entity = {
    status: 'CREATED',
    parent: findParent(parser, node),
  } as const;
  try {
    const createBehavior =
      factories[type.endsWith(', ninaAPI') ? type : parseSequencerType(type)];
    if (!createBehavior) throw new Error('Type not found');

    const behavior = createBehavior(node, rig, entity.parent);
    return {
      ...entity,
      name: localizeText(rig, behavior.name),
      fileNode: node,
      behavior,
    };
  } catch (error) {
    writeLog(
      rig,
      'ERROR',
      'JsonCreationConverter.cs',
      `Encountered unknown sequence entity ${type}: ${getErrorMessage(error)}`,
    );
    const behavior = {
      ...placeholderActions,
      name: type,
      listIssues: () => ['Unknown instruction'],
    };
    return { ...entity, name: type, fileNode: null, behavior };
  }
}

function parseCondition(parser: Parser, node: FileNode): Condition {
  return parseEntity(parser, node, CONDITIONS, { isMet: () => false });
}

function parseTrigger(parser: Parser, node: FileNode): Trigger {
  const runnerNode = fileNodeSchema.safeParse(node.TriggerRunner).data;
  return {
    ...parseEntity(parser, node, TRIGGERS, { isDue: () => false }),
    runner: runnerNode ? parseContainer(parser, runnerNode) : null,
  };
}

/** Returns null unless `node` is a container of a known type that has its `Strategy`. */
function parseContainer(parser: Parser, node: FileNode): Container | null {
  const fields = containerSchema.safeParse(node).data;
  if (!fields) return null;

  const container: Container = {
    ...errorHandlingSchema.parse(node),
    kind: 'container',
    type: fields.$type,
    name: fields.Name ?? '',
    status: 'CREATED',
    parent: findParent(parser, node),
    fileNode: node,
    target: fields.Target ?? null,
    items: [],
    conditions: [],
    triggers: [],
    passCount: 0,
  };
  parser.containersById.set(getNodeId(node), container);
  container.conditions = fields.Conditions.map((child) =>
    parseCondition(parser, child),
  );
  container.items = fields.Items.map((child) => parseItem(parser, child));
  container.triggers = fields.Triggers.map((child) =>
    parseTrigger(parser, child),
  );
  return container;
}

function parseItem(parser: Parser, node: FileNode): Item {
  return (
    parseContainer(parser, node) ?? {
      ...parseEntity(parser, node, INSTRUCTIONS, { execute: () => undefined }),
      ...errorHandlingSchema.parse(node),
      kind: 'instruction',
    }
  );
}

/** Returns the file's top container. Throws when `text` is not JSON or holds no container. */
export function parseSequenceFile(rig: Rig, text: string): Container {
  const node = readFileJson(text);
  const container = parseContainer({ rig, containersById: new Map() }, node);
  if (!container)
    throw new Error(
      `Top node of type ${String(node.$type)} is not a container`,
    );
  return container;
}
