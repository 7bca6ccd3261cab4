import type { Rig } from '../rig.ts';
import type { Condition, Container, Item } from './sequence.types.ts';
import {
  getExposure,
  listAncestors,
  listBehaviorIssues,
} from './sequence-tree.ts';

const WATCH_INTERVAL_MS = 200;

function listActiveConditions(rig: Rig, container: Container): Condition[] {
  return container.conditions.filter(
    ({ behavior }) =>
      !(rig.settings.ignoresSkyConditions && behavior.subject === 'sky'),
  );
}

function checkCondition(
  rig: Rig,
  condition: Condition,
  nextItem?: Item,
): boolean {
  if (listBehaviorIssues(rig, condition.behavior).length > 0) {
    condition.status = 'FAILED';
    return false;
  }
  return condition.behavior.isMet(getExposure(nextItem)?.exposureSec ?? 0);
}

/** A container runs while its conditions and those of its ancestors hold; without conditions, once. */
export function canContinue(
  rig: Rig,
  container: Container,
  nextItem?: Item,
): boolean {
  return listAncestors(container).every((ancestor) => {
    const conditions = listActiveConditions(rig, ancestor);
    if (conditions.length === 0) return ancestor.passCount === 0;
    return conditions.every((condition) =>
      checkCondition(rig, condition, nextItem),
    );
  });
}

/** Interrupts `container` when a sky or safety condition fails. Returns the function that stops watching. */
export function watchConditions(rig: Rig, container: Container): () => void {
  const conditions = listActiveConditions(rig, container).filter(
    ({ behavior }) => behavior.subject,
  );
  const timer = setInterval(() => {
    conditions
      .find((condition) => !checkCondition(rig, condition))
      ?.parent?.interruption?.abort();
  }, WATCH_INTERVAL_MS);
  return () => clearInterval(timer);
}
