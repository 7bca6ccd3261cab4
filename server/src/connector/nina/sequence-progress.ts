import type { CaptureReport } from '../../rig-protocol/reports.schemas.ts';
import type { SequenceTree, StatusNode } from './sequence.schemas.ts';
import { listChildren } from './sequence-tree.ts';

/** A larger count stands for "until something else ends the loop". */
const MAX_PLANNED_FRAME_COUNT = 1_000_000;

interface ExposureTotals {
  frameCount: number;
  plannedSec: number;
  completedSec: number;
}

type SequenceProgress = Pick<
  CaptureReport,
  'progress' | 'plannedFrameCount' | 'remainingExposureSec'
>;

const NO_EXPOSURES: ExposureTotals = {
  frameCount: 0,
  plannedSec: 0,
  completedSec: 0,
};

function addTotals(
  first: ExposureTotals,
  second: ExposureTotals,
): ExposureTotals {
  return {
    frameCount: first.frameCount + second.frameCount,
    plannedSec: first.plannedSec + second.plannedSec,
    completedSec: first.completedSec + second.completedSec,
  };
}

function sumInstruction(node: StatusNode): ExposureTotals {
  if (node.ExposureTime === null) return NO_EXPOSURES;
  const frameCount = node.Iterations ?? 1;
  const completedCount =
    node.CompletedIterations ?? (node.Status === 'FINISHED' ? frameCount : 0);
  return {
    frameCount,
    plannedSec: frameCount * node.ExposureTime,
    completedSec: completedCount * node.ExposureTime,
  };
}

function sumExposures(node: StatusNode): ExposureTotals {
  if (!node.Items) return sumInstruction(node);
  const pass = listChildren(node)
    .map(sumExposures)
    .reduce(addTotals, NO_EXPOSURES);
  const conditions = node.Conditions.filter(
    ({ Status }) => Status !== 'DISABLED',
  );
  if (conditions.length === 0 || pass.frameCount === 0) return pass;

  // A container with conditions repeats; without a loop count, the number of passes is open.
  const loop = conditions.find((condition) => condition.Iterations !== null);
  const passCount = loop?.Iterations ?? Infinity;
  // The children keep the counters of the last pass, which a limit may have cut short.
  const earlierPassCount = Math.min(
    loop?.CompletedIterations ?? 0,
    passCount - 1,
  );
  return {
    frameCount: passCount * pass.frameCount,
    plannedSec: passCount * pass.plannedSec,
    completedSec: earlierPassCount * pass.plannedSec + pass.completedSec,
  };
}

/** Progress by exposure time; unknown for open-ended loops and scheduler plugins. */
export function getSequenceProgress(tree: SequenceTree): SequenceProgress {
  const { frameCount, plannedSec, completedSec } = sumExposures(
    tree.targetArea,
  );
  const isKnown = plannedSec > 0 && frameCount <= MAX_PLANNED_FRAME_COUNT;
  return {
    progress: isKnown
      ? Math.min(1, Math.max(0, completedSec / plannedSec))
      : null,
    plannedFrameCount: isKnown ? frameCount : null,
    remainingExposureSec: isKnown
      ? Math.max(0, plannedSec - completedSec)
      : null,
  };
}
