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
  getEntityFields: (entity: Entity & { behavior: Behavior }) => Fields;
  getContainerFields: (container: Container) => Fields;
  /** Returns the fields of a container that the format shows without its children. */
  getLeafFields?: (container: Container) => Fields | undefined;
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

function serializeEntities(
  format: TreeFormat,
  entities: (Condition | Trigger)[],
  suffix: string,
): Fields[] {
  return entities.map((entity) => ({
    ...format.getEntityFields(entity),
    Name: entity.name + suffix,
    Status: entity.status,
  }));
}

function serializeItem(format: TreeFormat, item: Item): Fields {
  const identity = { Name: item.name, Status: item.status };
  if (item.kind === 'instruction')
    return { ...format.getEntityFields(item), ...identity };

  const leafFields = format.getLeafFields?.(item);
  if (leafFields) return { ...leafFields, ...identity };

  return {
    Triggers: serializeEntities(format, item.triggers, '_Trigger'),
    Conditions: serializeEntities(format, item.conditions, '_Condition'),
    Items: item.items.map((child) => serializeItem(format, child)),
    ...format.getContainerFields(item),
    ...identity,
    Name: `${item.name}_Container`,
  };
}

function serializeRoot(format: TreeFormat, root: Container): Fields[] {
  return [
    { GlobalTriggers: serializeEntities(format, root.triggers, '_Trigger') },
    ...root.items.map((area) => serializeItem(format, area)),
  ];
}

function getProgressFields(
  entity: Item | { behavior: Behavior } | undefined,
): Fields {
  return entity && 'behavior' in entity
    ? { ...entity.behavior.getProgressFields?.() }
    : {};
}

/** Reads the children by position, as N.I.N.A. does. */
function serializeExposureLoop({
  type,
  items,
  conditions,
  triggers,
}: Container): Fields | undefined {
  const loop = getProgressFields(conditions[0]);
  if (type === 'SequenceItem.Imaging.TakeManyExposures')
    return { ...getProgressFields(items[0]), Iterations: loop.Iterations };
  if (type !== 'SequenceItem.Imaging.SmartExposure') return undefined;

  const dither = getProgressFields(triggers[0]);
  return {
    ...getProgressFields(items[1]),
    ...loop,
    Filter: getProgressFields(items[0]).Filter,
    DitherProgressExposures: dither.Exposures,
    DitherTargetExposures: dither.TargetExposures,
  };
}

function getFileProperties({ fileNode }: Entity): Fields {
  const text = JSON.stringify({ ...fileNode }, (key, value: unknown) =>
    STRUCTURE_KEYS.has(key) ? undefined : value,
  );
  return JSON.parse(text) as Fields;
}

/** Returns the `Response` of `/sequence/json`. */
export function buildSequenceJson(root: Container): Fields[] {
  return serializeRoot(
    {
      getEntityFields: getProgressFields,
      getContainerFields: () => ({}),
      getLeafFields: serializeExposureLoop,
    },
    root,
  );
}

/** Returns the `Response` of `/sequence/state`, in which placeholders and containers have no `Issues`. */
export function buildSequenceState(rig: Rig, root: Container): Fields[] {
  const format: TreeFormat = {
    getEntityFields: (entity) => {
      const { CompletedIterations, ExposureCount } = getProgressFields(entity);
      const Issues = entity.fileNode
        ? listBehaviorIssues(rig, entity.behavior)
        : undefined;
      return {
        ...getFileProperties(entity),
        CompletedIterations,
        ExposureCount,
        Issues,
      };
    },
    getContainerFields: (container) => ({
      ...getFileProperties(container),
      Iterations: container.passCount,
    }),
  };
  return serializeRoot(format, root);
}
