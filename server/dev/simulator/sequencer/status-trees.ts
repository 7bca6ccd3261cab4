import type { Rig } from '../rig.ts';
import type {
  Behavior,
  Condition,
  Container,
  Entity,
  Item,
  Trigger,
} from './sequence.types.ts';
import { listBehaviorIssues } from './sequence-tree.ts';

type Fields = Record<string, unknown>;

interface TreeFormat {
  describeEntity: (entity: Entity & { behavior: Behavior }) => Fields;
  describeContainer: (container: Container) => Fields;
  /** Returns the fields of a container that the format shows without its children. */
  describeAsLeaf?: (container: Container) => Fields | undefined;
}

/** Keys of the file that `/sequence/state` leaves out or builds itself. */
const STRUCTURE_KEYS = new Set([
  '$id',
  '$type',
  'Name',
  'Parent',
  'Strategy',
  'Items',
  'Conditions',
  'Triggers',
  'TriggerRunner',
  'IsExpanded',
  'ErrorBehavior',
  'Attempts',
  'ExposureInfoList',
  'ExposureInfoListExpanded',
]);

function describeEntities(
  format: TreeFormat,
  entities: (Condition | Trigger)[],
  suffix: string,
): Fields[] {
  return entities.map((entity) => ({
    ...format.describeEntity(entity),
    Name: entity.name + suffix,
    Status: entity.status,
  }));
}

function describeItem(format: TreeFormat, item: Item): Fields {
  const identity = { Name: item.name, Status: item.status };
  if (item.kind === 'instruction')
    return { ...format.describeEntity(item), ...identity };

  const leafFields = format.describeAsLeaf?.(item);
  if (leafFields) return { ...leafFields, ...identity };

  return {
    Triggers: describeEntities(format, item.triggers, '_Trigger'),
    Conditions: describeEntities(format, item.conditions, '_Condition'),
    Items: item.items.map((child) => describeItem(format, child)),
    ...format.describeContainer(item),
    ...identity,
    Name: `${item.name}_Container`,
  };
}

function describeRoot(format: TreeFormat, root: Container): Fields[] {
  return [
    { GlobalTriggers: describeEntities(format, root.triggers, '_Trigger') },
    ...root.items.map((area) => describeItem(format, area)),
  ];
}

function describeProgress(
  entity: Item | { behavior: Behavior } | undefined,
): Fields {
  return entity && 'behavior' in entity
    ? { ...entity.behavior.describeProgress?.() }
    : {};
}

/** Reads the children by position, as N.I.N.A. does. */
function describeExposureLoop({
  type,
  items,
  conditions,
  triggers,
}: Container): Fields | undefined {
  const loop = describeProgress(conditions[0]);
  if (type === 'SequenceItem.Imaging.TakeManyExposures')
    return { ...describeProgress(items[0]), Iterations: loop.Iterations };
  if (type !== 'SequenceItem.Imaging.SmartExposure') return undefined;

  const dither = describeProgress(triggers[0]);
  return {
    ...describeProgress(items[1]),
    ...loop,
    Filter: describeProgress(items[0]).Filter,
    DitherProgressExposures: dither.Exposures,
    DitherTargetExposures: dither.TargetExposures,
  };
}

function describeProperties({ fileNode }: Entity): Fields {
  const text = JSON.stringify({ ...fileNode }, (key, value: unknown) =>
    STRUCTURE_KEYS.has(key) ? undefined : value,
  );
  return JSON.parse(text) as Fields;
}

/** Returns the `Response` of `/sequence/json`. */
export function describeSequenceJson(root: Container): Fields[] {
  return describeRoot(
    {
      describeEntity: describeProgress,
      describeContainer: () => ({}),
      describeAsLeaf: describeExposureLoop,
    },
    root,
  );
}

/** Returns the `Response` of `/sequence/state`, in which placeholders and containers have no `Issues`. */
export function describeSequenceState(rig: Rig, root: Container): Fields[] {
  const format: TreeFormat = {
    describeEntity: (entity) => {
      const { CompletedIterations, ExposureCount } = describeProgress(entity);
      const Issues = entity.fileNode
        ? listBehaviorIssues(rig, entity.behavior)
        : undefined;
      return {
        ...describeProperties(entity),
        CompletedIterations,
        ExposureCount,
        Issues,
      };
    },
    describeContainer: (container) => ({
      ...describeProperties(container),
      Iterations: container.passCount,
    }),
  };
  return describeRoot(format, root);
}
