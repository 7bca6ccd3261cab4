import type { CaptureReport } from '../../rig-protocol/reports.schemas.ts';
import type { Equipment } from '../nina/equipment.schemas.ts';
import type { SequenceTree, StatusNode } from '../nina/sequence.schemas.ts';
import { findActiveNode } from '../nina/sequence-tree.ts';
import { sanitizeName } from '../support/text.ts';

type SequenceActivity = Pick<
  CaptureReport,
  'activity' | 'exposureSec' | 'isWaiting'
>;

export const NO_ACTIVITY: SequenceActivity = {
  activity: null,
  exposureSec: null,
  isWaiting: false,
};

/** Names are translated, so these keys identify the instructions that wait. */
const WAIT_KEYS = ['TargetTime', 'Delay', 'CurrentAltitude'] as const;

function isWaiting(node: StatusNode, equipment: Equipment | null): boolean {
  if (WAIT_KEYS.some((key) => node[key] !== undefined)) return true;
  // The flip trigger stops tracking while it waits for the target to pass the meridian.
  if (node.TimeToFlip !== undefined)
    return equipment?.mount?.TrackingEnabled === false;
  // The wait for safe conditions has no key of its own.
  return (
    node.ExposureTime === null && equipment?.safetymonitor?.IsSafe === false
  );
}

export function getSequenceActivity(
  tree: SequenceTree,
  equipment: Equipment | null,
): SequenceActivity {
  const node = findActiveNode(tree);
  if (!node) return NO_ACTIVITY;
  return {
    activity: sanitizeName(node.Name),
    exposureSec: node.ExposureTime,
    isWaiting: isWaiting(node, equipment),
  };
}
