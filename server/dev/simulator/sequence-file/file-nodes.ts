import {
  formatListType,
  formatSequencerType,
  type ListName,
} from './type-names.ts';

/** A node of a sequence file before it has its `$id` and `Parent`. */
export interface DraftNode {
  $type: string;
  properties?: Record<string, unknown>;
  lists?: Record<ListName, DraftNode[]>;
  runner?: DraftNode;
}

type ContainerContent = Partial<Record<ListName, DraftNode[]>> &
  Record<string, unknown>;

export function draftNode(
  typeName: string,
  properties: Record<string, unknown> = {},
): DraftNode {
  return { $type: formatSequencerType(typeName), properties };
}

export function draftContainer(
  typeName: string,
  {
    Items = [],
    Conditions = [],
    Triggers = [],
    ...properties
  }: ContainerContent,
): DraftNode {
  const Strategy = {
    $type: formatSequencerType(
      'Container.ExecutionStrategy.SequentialStrategy',
    ),
  };
  return {
    ...draftNode(typeName, { Strategy, ...properties }),
    lists: { Conditions, Items, Triggers },
  };
}

export function draftTrigger(
  node: DraftNode,
  runnerItems: DraftNode[] = [],
): DraftNode {
  return {
    ...node,
    runner: draftContainer('Container.SequentialContainer', {
      Items: runnerItems,
    }),
  };
}

function linkNode(
  node: DraftNode,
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

export function serializeNode(node: DraftNode): string {
  return JSON.stringify(linkNode(node, 'root', null));
}

export function serializeSequence(
  areas: Partial<Record<'start' | 'targets' | 'end' | 'triggers', DraftNode[]>>,
): string {
  return serializeNode(
    draftContainer('Container.SequenceRootContainer', {
      Name: 'Sequence',
      Triggers: areas.triggers,
      Items: [
        draftContainer('Container.StartAreaContainer', {
          Name: 'Start',
          Items: areas.start,
        }),
        draftContainer('Container.TargetAreaContainer', {
          Name: 'Targets',
          Items: areas.targets,
        }),
        draftContainer('Container.EndAreaContainer', {
          Name: 'End',
          Items: areas.end,
        }),
      ],
    }),
  );
}
