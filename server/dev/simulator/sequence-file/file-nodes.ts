import {
  formatListType,
  formatSequencerType,
  type ListName,
} from './type-names.ts';

/** A node of a sequence file before it has its `$id` and `Parent`. */
export interface UnlinkedNode {
  $type: string;
  properties?: Record<string, unknown>;
  lists?: Record<ListName, UnlinkedNode[]>;
  runner?: UnlinkedNode;
}

type ContainerContent = Partial<Record<ListName, UnlinkedNode[]>> &
  Record<string, unknown>;

export function buildNode(
  typeName: string,
  properties: Record<string, unknown> = {},
): UnlinkedNode {
  return { $type: formatSequencerType(typeName), properties };
}

export function buildContainer(
  typeName: string,
  {
    Items = [],
    Conditions = [],
    Triggers = [],
    ...properties
  }: ContainerContent,
): UnlinkedNode {
  const Strategy = {
    $type: formatSequencerType(
      'Container.ExecutionStrategy.SequentialStrategy',
    ),
  };
  return {
    ...buildNode(typeName, { Strategy, ...properties }),
    lists: { Conditions, Items, Triggers },
  };
}

export function buildTrigger(
  node: UnlinkedNode,
  runnerItems: UnlinkedNode[] = [],
): UnlinkedNode {
  return {
    ...node,
    runner: buildContainer('Container.SequentialContainer', {
      Items: runnerItems,
    }),
  };
}

function linkNode(
  node: UnlinkedNode,
  id: string,
  parentId: string | null,
): object {
  const linkList = (listName: ListName) =>
    node.lists && {
      $id: `${id}.${listName}`,
      $type: formatListType(listName),
      $values: node.lists[listName].map((child, index) =>
        linkNode(child, `${id}.${listName}.${index}`, id),
      ),
    };
  return {
    $id: id,
    $type: node.$type,
    Parent: parentId === null ? null : { $ref: parentId },
    ...node.properties,
    Conditions: linkList('Conditions'),
    Items: linkList('Items'),
    Triggers: linkList('Triggers'),
    TriggerRunner: node.runner && linkNode(node.runner, `${id}.runner`, null),
  };
}

export function serializeNode(node: UnlinkedNode): string {
  return JSON.stringify(linkNode(node, 'root', null));
}

export function serializeSequence(
  areas: Partial<
    Record<'start' | 'targets' | 'end' | 'triggers', UnlinkedNode[]>
  >,
): string {
  return serializeNode(
    buildContainer('Container.SequenceRootContainer', {
      Name: 'Sequence',
      Triggers: areas.triggers,
      Items: [
        buildContainer('Container.StartAreaContainer', {
          Name: 'Start',
          Items: areas.start,
        }),
        buildContainer('Container.TargetAreaContainer', {
          Name: 'Targets',
          Items: areas.targets,
        }),
        buildContainer('Container.EndAreaContainer', {
          Name: 'End',
          Items: areas.end,
        }),
      ],
    }),
  );
}
