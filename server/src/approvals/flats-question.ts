import type { ServerContext } from '../context.ts';
import { listRunStacks } from '../processing/stacks.repository.ts';
import { isCapturing, type RunRow } from '../runs/runs.repository.ts';
import { formatList } from '../text/format-text.ts';
import { listRunApprovals } from './approvals.repository.ts';
import { expireRunApprovals, raiseApproval } from './approvals.service.ts';

/** Asks once per run whose lights match none of the camera's flats, and withdraws the question once they do. */
export async function updateFlatsQuestion(
  locked: ServerContext,
  run: RunRow,
): Promise<void> {
  if (isCapturing(run)) return;
  const stacks = await listRunStacks(locked.database, run.id);
  const unmatchedStacks = stacks.filter(
    ({ contents }) => contents?.summary.hasUnmatchedFlats,
  );
  if (unmatchedStacks.length === 0)
    return expireRunApprovals(locked, run, 'developWithoutFlats');
  if (
    (await listRunApprovals(locked.database, run.id, 'developWithoutFlats'))
      .length > 0
  )
    return;

  const targetName = formatList(
    unmatchedStacks.map((stack) => stack.targetName),
  );
  await raiseApproval(locked, run, {
    kind: 'developWithoutFlats',
    question: 'Develop without flats?',
    frameIds: [],
    context: {
      targetName,
      detail: `${targetName} has frames that none of your flats match, so dust and vignetting may show.`,
      frame: null,
      typicalFrame: null,
    },
  });
}
