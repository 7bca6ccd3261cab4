import type { EndStep } from '../../rig-protocol/reports.schemas.ts';
import type { StepState } from '../../rig-protocol/values.schemas.ts';
import { sanitizeMessage, sanitizeName } from '../support/text.ts';
import type { SequenceTree, StatusNode } from './sequence.schemas.ts';

/** Names the container of the end instructions, and thereby marks a sequence as generated. */
export const END_CONTAINER_NAME = 'Culmina: end of night';

const MAX_END_STEP_COUNT = 50;

const STEP_STATES: Record<string, StepState> = {
  RUNNING: 'running',
  FINISHED: 'done',
  FAILED: 'failed',
  SKIPPED: 'skipped',
};

function isRunning(node: StatusNode) {
  return node.Status === 'RUNNING';
}

function isEnabled(node: StatusNode) {
  return node.Status !== 'DISABLED';
}

function isContainer(node: StatusNode) {
  return node.Items !== undefined;
}

function listAreas(tree: SequenceTree): StatusNode[] {
  return [tree.startArea, tree.targetArea, tree.endArea];
}

export function listChildren(node: StatusNode): StatusNode[] {
  return node.Items?.filter(isEnabled) ?? [];
}

export function listInstructions(node: StatusNode): StatusNode[] {
  return isContainer(node)
    ? listChildren(node).flatMap(listInstructions)
    : [node];
}

/** The node and everything below it, conditions and triggers included. */
function listNodes(node: StatusNode): StatusNode[] {
  const children = [
    ...node.Conditions,
    ...node.Triggers,
    ...listChildren(node),
  ];
  return [node, ...children.filter(isEnabled).flatMap(listNodes)];
}

export function isSequenceRunning(tree: SequenceTree | null): boolean {
  return tree !== null && listAreas(tree).some(isRunning);
}

export function isEndAreaRunning(tree: SequenceTree | null): boolean {
  return tree !== null && isRunning(tree.endArea);
}

export function isSequenceEmpty(tree: SequenceTree): boolean {
  return listAreas(tree).every((area) => !area.Items?.length);
}

export function isGeneratedSequence(tree: SequenceTree): boolean {
  return tree.endArea.Items?.[0]?.Name === END_CONTAINER_NAME;
}

/** N.I.N.A. replaces a node that it cannot load with one named after the node's .NET type. */
export function hasPlaceholders(tree: SequenceTree): boolean {
  return [...tree.globalTriggers, ...listAreas(tree)]
    .flatMap(listNodes)
    .some((node) => /, (NINA\.Sequencer|ninaAPI)/.test(node.Name));
}

export function listIssues(tree: SequenceTree): string[] {
  const issues = [...tree.globalTriggers, ...listAreas(tree)]
    .flatMap(listNodes)
    .flatMap((node) => node.Issues.map(sanitizeMessage));
  return [...new Set(issues)].filter((issue) => issue !== '');
}

/** A running trigger, such as the meridian flip, comes before the instruction that waits for it. */
export function findActiveNode(tree: SequenceTree): StatusNode | undefined {
  const areas = listAreas(tree);
  const triggers = areas.flatMap(listNodes).flatMap((node) => node.Triggers);
  return [
    ...tree.globalTriggers,
    ...triggers,
    ...areas.flatMap(listInstructions),
  ].find(isRunning);
}

/** A container finishes even when its children fail, so only instructions tell. */
export function findFailedInstruction(
  area: StatusNode,
): StatusNode | undefined {
  return listInstructions(area).find((node) => node.Status === 'FAILED');
}

/** A generated sequence wraps its targets in one container for the night's limits. */
export function findRunningTargetName(tree: SequenceTree): string | null {
  const topNodes = listChildren(tree.targetArea);
  const nodes = isGeneratedSequence(tree)
    ? topNodes.flatMap(listChildren)
    : topNodes;
  return sanitizeName(nodes.filter(isContainer).find(isRunning)?.Name ?? '');
}

export function listEndSteps(tree: SequenceTree): EndStep[] {
  return listInstructions(tree.endArea)
    .slice(0, MAX_END_STEP_COUNT)
    .map((node) => ({
      name: sanitizeName(node.Name) ?? 'Instruction',
      state: STEP_STATES[node.Status] ?? 'pending',
    }));
}
