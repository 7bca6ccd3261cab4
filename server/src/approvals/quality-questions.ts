import type { ServerContext } from '../context.ts';
import type { MeasuredLight } from '../frames/frame-rows.repository.ts';
import { getFrame } from '../frames/frames.service.ts';
import { getFilterKey } from '../imaging/filter-key.ts';
import { getRunNight } from '../nights/nights.repository.ts';
import type { RunRow } from '../runs/runs.repository.ts';
import { getElapsedMs, MINUTE_MS, SECOND_MS } from '../time.ts';
import {
  formatLeaveOutQuestion,
  formatRejectedLights,
} from './approval-texts.ts';
import { listRunApprovals } from './approvals.repository.ts';
import type { Approval } from './approvals.schemas.ts';
import { raiseApproval } from './approvals.service.ts';

interface AssessedTarget {
  run: RunRow;
  targetName: string;
  /** In capture order. */
  lights: MeasuredLight[];
}

type QualityQuestionKind = 'keepCapturing' | 'leaveFramesOut';

const MAX_CONSECUTIVE_REJECTION_COUNT = 5;

/** A frame that arrives later than this after its exposure raises no question. */
const MAX_FRAME_DELAY_MS = 30 * MINUTE_MS;

function isLeftOut({ rejection, overrideStatus }: MeasuredLight): boolean {
  return rejection !== null && overrideStatus !== 'accepted';
}

/** The accepted light with the median star count, of the same filter where there is one. */
function selectTypicalLight(
  lights: MeasuredLight[],
  rejectedLight: MeasuredLight,
): MeasuredLight | undefined {
  const acceptedLights = lights.filter(({ rejection }) => !rejection);
  const filterKey = getFilterKey(rejectedLight.header.filter);
  const sameFilterLights = acceptedLights.filter(
    ({ header }) => getFilterKey(header.filter) === filterKey,
  );
  const candidates =
    sameFilterLights.length > 0 ? sameFilterLights : acceptedLights;
  return candidates
    .toSorted(
      (first, second) =>
        first.measurement.starCount - second.measurement.starCount,
    )
    .at(Math.floor(candidates.length / 2));
}

async function loadContextFrame(
  locked: ServerContext,
  accountId: string,
  light: MeasuredLight,
): Promise<Approval['context']['frame']> {
  const { id, number, thumbUrl, hfr, stars, guidingRmsArcsec } = await getFrame(
    locked,
    accountId,
    light.id,
  );
  return { id, number, thumbUrl, hfr, stars, guidingRmsArcsec };
}

async function raiseLightsApproval(
  locked: ServerContext,
  { run, targetName, lights }: AssessedTarget,
  kind: QualityQuestionKind,
  rejectedLights: MeasuredLight[],
): Promise<void> {
  const latestLight = rejectedLights.at(-1);
  if (!latestLight) return;
  const typicalLight = selectTypicalLight(lights, latestLight);
  await raiseApproval(locked, run, {
    kind,
    question:
      kind === 'keepCapturing'
        ? 'Keep capturing?'
        : formatLeaveOutQuestion(rejectedLights),
    frameIds: rejectedLights.map(({ id }) => id),
    context: {
      targetName,
      detail: formatRejectedLights(rejectedLights, targetName),
      frame: await loadContextFrame(locked, run.accountId, latestLight),
      typicalFrame: typicalLight
        ? await loadContextFrame(locked, run.accountId, typicalLight)
        : null,
    },
  });
}

async function listAskedFrameIds(
  { database }: ServerContext,
  runId: string,
  kind: QualityQuestionKind,
): Promise<Set<string>> {
  const approvals = await listRunApprovals(database, runId, kind);
  return new Set(approvals.flatMap(({ frameIds }) => frameIds));
}

/** Asks once per unbroken series of rejected lights. */
async function askToKeepCapturing(
  locked: ServerContext,
  target: AssessedTarget,
): Promise<void> {
  const { run, lights } = target;
  const series = lights.slice(
    lights.findLastIndex((light) => !isLeftOut(light)) + 1,
  );
  if (
    series.length < MAX_CONSECUTIVE_REJECTION_COUNT ||
    run.captureState !== 'running'
  )
    return;

  const night = await getRunNight(locked.database, run);
  const askedIds = await listAskedFrameIds(locked, run.id, 'keepCapturing');
  if (night.state === 'running' && !series.some(({ id }) => askedIds.has(id)))
    await raiseLightsApproval(locked, target, 'keepCapturing', series);
}

async function askToLeaveFramesOut(
  locked: ServerContext,
  target: AssessedTarget,
): Promise<void> {
  const askedIds = await listAskedFrameIds(
    locked,
    target.run.id,
    'leaveFramesOut',
  );
  const undecidedLights = target.lights.filter(
    ({ id, rejection, overrideStatus }) =>
      rejection && !overrideStatus && !askedIds.has(id),
  );
  await raiseLightsApproval(locked, target, 'leaveFramesOut', undecidedLights);
}

/** Raises the question, if any, that follows from the target's latest light. */
export async function raiseQualityQuestion(
  locked: ServerContext,
  target: AssessedTarget,
): Promise<void> {
  const latestLight = target.lights.at(-1);
  if (!latestLight) return;
  const exposureMs = (latestLight.header.exposureSec ?? 0) * SECOND_MS;
  if (
    getElapsedMs(locked.clock, latestLight.at) >
    exposureMs + MAX_FRAME_DELAY_MS
  )
    return;

  if (isLeftOut(latestLight)) await askToKeepCapturing(locked, target);
  else await askToLeaveFramesOut(locked, target);
}
