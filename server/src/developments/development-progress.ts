import type { ServerContext } from '../context.ts';
import type {
  DevelopLevel,
  Progress,
  ProgressListener,
} from '../imaging/engine.types.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { SECOND_MS } from '../time.ts';
import type { DevelopmentRow } from './developments.repository.ts';
import { changeDevelopment } from './developments.service.ts';

/** Work is counted in lights stacked. This is the approximate work of developing a stack. */
export const DEVELOP_WORK: Record<DevelopLevel, number> = {
  quick: 6,
  standard: 10,
  full: 18,
};

const MIN_UPDATE_INTERVAL_MS = 500;

/** Below this share of a call's work, its speed is not yet known. */
const MIN_MEASURED_FRACTION = 0.05;

interface Workload {
  /** The work of the engine call that reports progress. */
  callWork: number;
  /** The work that the development has left after that call. */
  laterWork: number;
}

interface ProgressSample extends Workload {
  /** The development's progress when the call began. */
  initialProgress: number;
  callFraction: number;
  elapsedMs: number;
}

export function estimateProgress(
  sample: ProgressSample,
): Pick<DevelopmentRow, 'progress' | 'etaSec'> {
  const { initialProgress, callFraction, callWork, laterWork, elapsedMs } =
    sample;
  const doneShare = (callFraction * callWork) / (callWork + laterWork);
  const remainingMs = (elapsedMs * (1 - doneShare)) / doneShare;
  return {
    progress: Math.min(1, initialProgress + (1 - initialProgress) * doneShare),
    etaSec:
      callFraction < MIN_MEASURED_FRACTION
        ? null
        : Math.ceil(remainingMs / SECOND_MS),
  };
}

async function saveProgress(
  context: ServerContext,
  development: DevelopmentRow,
  changes: Partial<DevelopmentRow>,
): Promise<void> {
  try {
    await changeDevelopment(context, development, {
      ...changes,
      state: 'running',
    });
    await publishMessage(context.database, {
      accountId: development.accountId,
      topic: 'run',
      id: development.runId,
    });
  } catch (error) {
    context.logger.warn(
      { err: error, developmentId: development.id },
      'Dropped a progress update',
    );
  }
}

/** Runs an engine call, and saves the progress that it reports at a limited rate. */
export async function trackProgress<Result>(
  context: ServerContext,
  development: DevelopmentRow,
  workload: Workload,
  callEngine: (onProgress: ProgressListener) => Promise<Result>,
): Promise<Result> {
  const startTimeMs = performance.now();
  let nextUpdateMs = 0;
  let pendingUpdate = saveProgress(context, development, {});

  function handleProgress({ label, fraction }: Progress): void {
    const elapsedMs = performance.now() - startTimeMs;
    if (elapsedMs < nextUpdateMs) return;
    nextUpdateMs = elapsedMs + MIN_UPDATE_INTERVAL_MS;
    const estimate = estimateProgress({
      ...workload,
      initialProgress: development.progress,
      callFraction: fraction,
      elapsedMs,
    });
    pendingUpdate = pendingUpdate.then(() =>
      saveProgress(context, development, { ...estimate, message: label }),
    );
  }

  try {
    return await callEngine(handleProgress);
  } finally {
    nextUpdateMs = Infinity;
    await pendingUpdate;
  }
}
