import pLimit from 'p-limit';

import type { CaptureState } from '../capture/capture-state.ts';
import type { CaptureTracker } from '../capture/capture-tracker.ts';
import type { Runtime } from '../connector.types.ts';
import type { FrameCollector } from '../frames/frame-collector.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import {
  fetchApplicationStart,
  fetchEventHistory,
  fetchImageHistory,
} from '../nina/nina-queries.ts';
import type { StateFile } from '../state/state-file.ts';
import { Schedule } from '../support/schedule.ts';
import {
  type EventCollector,
  TRACKED_EVENT_PATTERN,
} from './event-collector.ts';
import type { HistoryCursors } from './history-cursors.ts';

type Task =
  'process' | 'scan' | 'events' | 'connections' | 'sequence' | 'frames';

interface Dependencies {
  runtime: Runtime;
  nina: NinaClient;
  events: EventCollector;
  frames: FrameCollector;
  tracker: CaptureTracker;
  cursors: StateFile<HistoryCursors>;
  captureState: StateFile<CaptureState>;
}

/** Reads events, sequence state and frames one at a time, so that their reports queue in order. */
export class ActivityMonitor {
  readonly schedule = new Schedule<Task>();
  private readonly runExclusive = pLimit(1);

  /** A run that the previous connector process was about to start. */
  private readonly inheritedRun: CaptureState['expectedRun'];

  constructor(private readonly dependencies: Dependencies) {
    this.inheritedRun = dependencies.captureState.value.expectedRun;
  }

  pollActivity(): Promise<void> {
    return this.runExclusive(() => this.runDueTasks());
  }

  /** Catches up with N.I.N.A., then runs `action` before anything else is read. */
  synchronize(action?: () => Promise<void>): Promise<void> {
    return this.runExclusive(async () => {
      this.schedule.markDue('events', 'sequence');
      await this.runDueTasks();
      await action?.();
    });
  }

  /** Reports the frames that N.I.N.A. saved before it exited. */
  recoverFrames(): Promise<void> {
    const { frames } = this.dependencies;
    return this.runExclusive(() =>
      frames.scanDirectory({ isNinaRunning: false }),
    );
  }

  private async runDueTasks(): Promise<void> {
    const { runtime, events, frames, tracker, captureState } =
      this.dependencies;
    const { historyPollIntervalMs, sequencePollIntervalMs } = runtime.timings;
    const { schedule } = this;
    await schedule.runIfDue('process', Infinity, () => this.identifyProcess());
    if (frames.isScanNeeded) {
      await schedule.runIfDue('scan', historyPollIntervalMs, () =>
        frames.scanDirectory({ isNinaRunning: true }),
      );
    }
    await schedule.runIfDue('events', historyPollIntervalMs, () =>
      events.collectEvents(),
    );
    await schedule.runIfDue('connections', Infinity, () =>
      events.recordConnectedDevices(),
    );
    try {
      await schedule.runIfDue('sequence', sequencePollIntervalMs, () =>
        tracker.pollSequence(),
      );
    } finally {
      // An unreadable status tree must not hold up the frames.
      await schedule.runIfDue('frames', historyPollIntervalMs, () =>
        frames.collectFrames(),
      );
    }
    if (
      this.inheritedRun &&
      captureState.value.expectedRun === this.inheritedRun
    ) {
      await captureState.update({ expectedRun: null });
    }
  }

  /** A new N.I.N.A. process starts with empty histories, and the old one's sequence is lost. */
  private async identifyProcess(): Promise<void> {
    const { runtime, nina, frames, tracker, cursors } = this.dependencies;
    const applicationStart = await fetchApplicationStart(nina);
    if (applicationStart !== cursors.value.applicationStart) {
      await cursors.update({
        eventIndex: 0,
        imageIndex: 0,
        connectedKinds: [],
      });
      await frames.scanDirectory({ isNinaRunning: true });
      await tracker.closeCapture({
        state: 'failed',
        message:
          'N.I.N.A. was closed or restarted during the sequence. The mount may still be tracking.',
      });
      await cursors.update({ applicationStart });
    }
    if (runtime.pairedAtMs !== cursors.value.pairedAtMs)
      await this.skipHistoryBeforePairing();
  }

  private async skipHistoryBeforePairing(): Promise<void> {
    const { runtime, nina, cursors } = this.dependencies;
    const isBeforePairing = (timestamp: string) =>
      Date.parse(timestamp) < runtime.pairedAtMs;
    const lastEventIndex = (await fetchEventHistory(nina)).findLastIndex(
      (event) =>
        TRACKED_EVENT_PATTERN.test(event.Event) && isBeforePairing(event.Time),
    );
    const lastImageIndex = (await fetchImageHistory(nina, 0)).findLastIndex(
      (entry) => isBeforePairing(entry.Date),
    );
    await cursors.update({
      pairedAtMs: runtime.pairedAtMs,
      eventIndex: lastEventIndex + 1,
      imageIndex: lastImageIndex + 1,
    });
    await this.dependencies.tracker.closeCapture({
      state: 'stopped',
      message: 'The rig was paired again.',
    });
  }
}
