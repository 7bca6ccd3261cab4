import { writeLog } from '../nina-process.ts';
import type { Rig } from '../rig.ts';
import type { Entity, Item } from './sequence.types.ts';
import { findRoot, skipItem } from './sequence-tree.ts';

const SKIP_CONTAINER = 1;
const ABORT_SEQUENCE = 2;
const SKIP_TO_END = 3;

export function reportFailure(rig: Rig, entity: Entity, message: string): void {
  writeLog(rig, 'ERROR', 'SequenceItem.cs', `${entity.name} - ${message}`);
  for (const trigger of findRoot(entity.parent)?.triggers ?? []) {
    if (trigger.parent) trigger.behavior.onFailure?.(entity.name, message);
  }
}

function skipArea(area: Item): void {
  if (area.status === 'CREATED') skipItem(area);
  else if (area.kind === 'container') area.interruption?.abort();
}

export function applyErrorBehavior(item: Item): void {
  const root = findRoot(item.parent);
  switch (item.errorBehavior) {
    case SKIP_CONTAINER:
      item.parent?.interruption?.abort();
      break;
    case ABORT_SEQUENCE:
      root?.interruption?.abort();
      break;
    case SKIP_TO_END:
      root?.items.slice(0, 2).forEach(skipArea);
      break;
  }
}
