import type { DevelopmentRow } from '../developments/developments.repository.ts';
import { capitalizeText, formatCount, joinParts } from '../text/format-text.ts';
import { isCaptureFailure } from './run-transitions.ts';
import { isCapturing, type RunRow } from './runs.repository.ts';
import type { RunStep } from './runs.schemas.ts';

type StepStatus = Omit<RunStep, 'index' | 'kind' | 'name'>;
type ProcessingKind = 'stack' | 'develop' | 'publish';

export const NO_ACCEPTED_FRAMES_MESSAGE = 'No frame passed the quality check.';

const PENDING: StepStatus = {
  state: 'pending',
  startedAt: null,
  endedAt: null,
  message: null,
};
const SKIPPED: StepStatus = { ...PENDING, state: 'skipped' };

/** The first of these states that any target has is the state of the step. */
const STATE_PRECEDENCE = ['failed', 'running', 'pending', 'done'] as const;

const CAUSE_LABELS: Record<RunRow['rejectionCounts'][number]['cause'], string> =
  {
    cloud: 'cloud',
    trailed: 'trailed',
    defocused: 'out of focus',
    starless: 'without stars',
    unreadable: 'unreadable',
    user: 'by you',
  };

function getSendStatus(run: RunRow): StepStatus {
  const status = {
    startedAt: run.startedAt,
    endedAt: run.captureStartedAt ?? run.captureEndedAt,
    message: null,
  };
  if (run.captureState === 'sending') return { ...status, state: 'running' };
  if (!run.captureStartedAt && isCaptureFailure(run.captureState))
    return { ...status, state: 'failed', message: run.captureMessage };
  return { ...status, state: 'done' };
}

function getCaptureStatus(run: RunRow): StepStatus {
  if (!run.captureStartedAt) return isCapturing(run) ? PENDING : SKIPPED;
  const status = {
    startedAt: run.captureStartedAt,
    endedAt: run.captureEndedAt,
    message: joinParts([
      formatCount(run.frameCount, 'frame'),
      run.flipCount > 0 && formatCount(run.flipCount, 'flip'),
      run.captureMessage ?? (run.captureState === 'stopped' && 'stopped'),
    ]),
  };
  if (isCapturing(run)) return { ...status, state: 'running' };
  const hasFailedWithoutFrames = run.state === 'failed' && run.frameCount === 0;
  return isCaptureFailure(run.captureState) || hasFailedWithoutFrames
    ? {
        ...status,
        state: 'failed',
        message: run.captureMessage ?? status.message,
      }
    : { ...status, state: 'done' };
}

function formatRejections({ rejectionCounts }: RunRow): string | null {
  const totalCount = rejectionCounts.reduce((sum, { count }) => sum + count, 0);
  const causes = rejectionCounts.map(
    ({ cause, count }) => `${count} ${CAUSE_LABELS[cause]}`,
  );
  return totalCount > 0 ? `${totalCount} left out: ${causes.join(', ')}` : null;
}

function getQualityStatus(run: RunRow): StepStatus {
  const rejections = formatRejections(run);
  if (isCapturing(run)) return { ...PENDING, message: rejections };

  const times = {
    startedAt: run.captureEndedAt,
    endedAt: run.qualityCheckedAt,
  };
  if (run.pendingFrameCount > 0)
    return {
      ...times,
      endedAt: null,
      state: 'running',
      message: `Waiting for ${formatCount(run.pendingFrameCount, 'frame')}`,
    };
  if (run.frameCount === 0) return SKIPPED;
  if (run.acceptedFrameCount === 0)
    return {
      ...times,
      state: 'failed',
      message: `${NO_ACCEPTED_FRAMES_MESSAGE} ${rejections ?? ''}`,
    };
  return {
    ...times,
    state: 'done',
    message: rejections ?? 'No frames left out',
  };
}

function getTargetStatus(
  development: DevelopmentRow,
  kind: ProcessingKind,
): StepStatus {
  const { state, message, queuedAt, stackedAt, developedAt, endedAt } =
    development;
  const step = {
    stack: {
      startedAt: queuedAt,
      endedAt: stackedAt,
      message: development.stackMessage,
    },
    develop: {
      startedAt: stackedAt,
      endedAt: developedAt,
      message: capitalizeText(development.developLevel),
    },
    publish: {
      startedAt: developedAt,
      endedAt,
      message: 'Added to the Gallery',
    },
  }[kind];

  if (!step.startedAt) return state === 'failed' ? SKIPPED : PENDING;
  if (step.endedAt) return { ...step, state: 'done' };
  return {
    ...step,
    state: state === 'failed' ? 'failed' : 'running',
    endedAt,
    message,
  };
}

/** Merges one processing step over the run's targets. */
function getProcessingStatus(
  run: RunRow,
  developments: DevelopmentRow[],
  kind: ProcessingKind,
): StepStatus {
  if (developments.length === 0)
    return run.qualityCheckedAt ? SKIPPED : PENDING;
  const statuses = developments.map((development) => ({
    ...getTargetStatus(development, kind),
    targetName: development.targetName,
  }));
  const state = STATE_PRECEDENCE.find((candidate) =>
    statuses.some((status) => status.state === candidate),
  );
  if (!state) return SKIPPED;
  if (state === 'pending') return PENDING;

  const isMessageShared =
    new Set(statuses.map(({ message }) => message)).size === 1;
  const messages = statuses
    .filter((status) => status.state === state && status.message)
    .map(({ targetName, message }) =>
      isMessageShared ? message : [targetName, message].join(': '),
    );
  const startTimes = statuses
    .flatMap(({ startedAt }) => startedAt ?? [])
    .sort();
  const endTimes = statuses.flatMap(({ endedAt }) => endedAt ?? []).sort();
  return {
    state,
    startedAt: startTimes.at(0) ?? null,
    endedAt: state === 'running' ? null : (endTimes.at(-1) ?? null),
    message: [...new Set(messages)].join('\n') || null,
  };
}

/** Derives the run log from the run and the latest development of each of its targets. */
export function buildRunSteps(
  run: RunRow,
  developments: DevelopmentRow[],
): RunStep[] {
  const steps: Omit<RunStep, 'index'>[] = [
    { kind: 'send', name: 'Send to N.I.N.A.', ...getSendStatus(run) },
    { kind: 'capture', name: 'Capture', ...getCaptureStatus(run) },
    { kind: 'quality', name: 'Quality check', ...getQualityStatus(run) },
    {
      kind: 'stack',
      name: 'Stack',
      ...getProcessingStatus(run, developments, 'stack'),
    },
    {
      kind: 'develop',
      name: 'Develop',
      ...getProcessingStatus(run, developments, 'develop'),
    },
    {
      kind: 'publish',
      name: 'Publish',
      ...getProcessingStatus(run, developments, 'publish'),
    },
  ];
  return steps.map((step, index) => ({ index, ...step }));
}
