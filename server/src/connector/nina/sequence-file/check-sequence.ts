import { isDeepStrictEqual } from 'node:util';

import type { SequencePlan } from '../../../rig-protocol/sequence-plan.schemas.ts';
import type { SequenceTree } from '../sequence.schemas.ts';
import {
  hasPlaceholders,
  isGeneratedSequence,
  listInstructions,
} from '../sequence-tree.ts';
import type { RigSetup } from './generate-sequence.ts';
import { findFilter } from './target-container.ts';

const GLOBAL_TRIGGER_COUNT = 2;

function listExposureRows(plan: SequencePlan) {
  return plan.targets.flatMap((target) => target.exposures);
}

/** Problems of a plan that N.I.N.A.'s validation does not report, in the user's words. */
export function listPlanIssues(
  plan: SequencePlan,
  { equipment, now }: RigSetup,
): string[] {
  const { filterwheel } = equipment;
  const issues = new Set<string>();
  for (const { filter } of listExposureRows(plan)) {
    if (filter !== null && filterwheel && !findFilter(filterwheel, filter)) {
      issues.add(`The filter wheel has no filter named ${filter}.`);
    }
  }
  if (plan.endAt !== null && new Date(plan.endAt) <= now) {
    issues.add('The end time has already passed.');
  }
  return [...issues];
}

/** N.I.N.A. answers `Sequence updated` even when it replaced nodes with placeholders. */
export function isPlanLoaded(plan: SequencePlan, tree: SequenceTree): boolean {
  const expectedRows = listExposureRows(plan).map((row) => [
    row.exposureSec,
    row.count,
  ]);
  const loadedRows = listInstructions(tree.targetArea)
    .filter((node) => node.ExposureTime !== null)
    .map((node) => [node.ExposureTime, node.Iterations]);
  return (
    isGeneratedSequence(tree) &&
    !hasPlaceholders(tree) &&
    tree.globalTriggers.length === GLOBAL_TRIGGER_COUNT &&
    listInstructions(tree.endArea).length > 0 &&
    isDeepStrictEqual(loadedRows, expectedRows)
  );
}
