import { listConnectionIssues } from '../devices/connection.ts';
import type {
  ExposureSettings,
  ExposureTarget,
} from '../images/exposure.types.ts';
import { localizeText } from '../localization.ts';
import type { Rig } from '../rig.ts';
import type { Behavior, Container, Item } from './sequence.types.ts';

/** Returns `container` and the containers that its `Parent` links lead to, innermost first. */
export function listAncestors(container: Container | null): Container[] {
  return container ? [container, ...listAncestors(container.parent)] : [];
}

export function findRoot(container: Container | null): Container | undefined {
  return listAncestors(container).find(
    ({ type }) => type === 'Container.SequenceRootContainer',
  );
}

export function findTarget(container: Container | null): ExposureTarget | null {
  return listAncestors(container).find(({ target }) => target)?.target ?? null;
}

/** Returns `item` and everything nested in it. */
export function flattenItems(item: Item): Item[] {
  return item.kind === 'container'
    ? [item, ...item.items.flatMap(flattenItems)]
    : [item];
}

export function getExposure(
  item: Item | undefined,
): ExposureSettings | undefined {
  return item?.kind === 'instruction' ? item.behavior.exposure : undefined;
}

export function listBehaviorIssues(
  rig: Rig,
  { devices = [], listIssues }: Behavior,
): string[] {
  const connectionIssues = listConnectionIssues(rig, ...devices);
  const issues =
    connectionIssues.length > 0 ? connectionIssues : (listIssues?.() ?? []);
  return issues.map((issue) => localizeText(rig, issue));
}

export function hasValidationIssues(rig: Rig, root: Container): boolean {
  return flattenItems(root).some((item) => {
    const entities =
      item.kind === 'container'
        ? [...item.conditions, ...item.triggers]
        : [item];
    return entities.some(
      ({ behavior }) => listBehaviorIssues(rig, behavior).length > 0,
    );
  });
}

export function resetProgress(item: Item): void {
  item.status = 'CREATED';
  if (item.kind === 'instruction') return;

  item.items.forEach(resetProgress);
  for (const entity of [...item.conditions, ...item.triggers])
    entity.status = 'CREATED';
  for (const { behavior } of item.conditions) {
    if (behavior.loop) behavior.loop.CompletedIterations = 0;
  }
}

export function skipItem(item: Item): void {
  item.status = 'SKIPPED';
  item.skip?.abort();
}
