import { randomUUID } from 'node:crypto';

import type { Runtime } from '../connector.types.ts';
import type { FrameCollector } from '../frames/frame-collector.ts';
import type { Equipment } from '../nina/equipment.schemas.ts';
import { isMountParked } from '../nina/mount-state.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import { fetchEquipment, fetchSequenceTree } from '../nina/nina-queries.ts';
import type { SequenceTree } from '../nina/sequence.schemas.ts';
import { generateEndSequence } from '../nina/sequence-file/generate-sequence.ts';
import { getSequenceProgress } from '../nina/sequence-progress.ts';
import {
  findRunningTargetName,
  isEndAreaRunning,
  isGeneratedSequence,
  isSequenceRunning,
  listEndSteps,
} from '../nina/sequence-tree.ts';
import { loadSequenceFile, startLoadedSequence } from '../nina/sequencer.ts';
import type { StateFile } from '../state/state-file.ts';
import { getErrorMessage } from '../support/errors.ts';
import { sanitizeMessage } from '../support/text.ts';
import { waitForDelay } from '../support/trigger.ts';
import {
  type CaptureOutcome,
  decideOutcome,
  decideTimeoutOutcome,
  findEarlyEndReason,
  hasRunEndArea,
} from './capture-outcome.ts';
import type { CaptureReporter } from './capture-reporter.ts';
import {
  type Capture,
  type CaptureState,
  createCapture,
} from './capture-state.ts';
import { getSequenceActivity, NO_ACTIVITY } from './sequence-activity.ts';

interface Dependencies {
  runtime: Runtime;
  nina: NinaClient;
  frames: FrameCollector;
  reporter: CaptureReporter;
  captureState: StateFile<CaptureState>;
}

/** Follows each sequence, whoever started it, and sees End night through to a parked mount. */
export class CaptureTracker {
  /** How the latest End night request turned out; null while it is under way. */
  endNightOutcome: CaptureOutcome | null = null;
  private equipment: Equipment | null = null;

  constructor(private readonly dependencies: Dependencies) {}

  async handleSequenceStart(at: string): Promise<void> {
    const { captureState, reporter } = this.dependencies;
    const { capture, expectedRun } = captureState.value;
    if (capture) return;
    const targetNames = expectedRun?.targetNames ?? [];
    const newCapture = createCapture(expectedRun?.runId ?? randomUUID(), at);
    await reporter.openCapture({
      ...newCapture,
      report: { ...newCapture.report, targetName: targetNames[0] ?? null },
      targetNames,
      isAdvancedSequencer: expectedRun !== null,
    });
  }

  async observeEquipment(equipment: Equipment): Promise<void> {
    this.equipment = equipment;
    if (equipment.mount)
      await this.dependencies.reporter.updateCapture({
        isMountParked: isMountParked(equipment.mount),
      });
  }

  async pollSequence(): Promise<void> {
    const { runtime, nina, reporter } = this.dependencies;
    const tree = await fetchSequenceTree(nina);
    if (tree && isSequenceRunning(tree)) {
      await this.handleSequenceStart(runtime.clock.now().toISOString());
      await reporter.updateCapture({ isAdvancedSequencer: true });
      await this.reportTree(tree, isEndAreaRunning(tree));
    }
    const capture = reporter.getOpenCapture();
    if (capture && Date.now() > (capture.endDeadlineMs ?? Infinity)) {
      await this.reportOutcome(decideTimeoutOutcome(capture));
    }
  }

  async handleSequenceFinish(at: string): Promise<void> {
    const { runtime, nina, frames, reporter, captureState } = this.dependencies;
    if (!reporter.getOpenCapture())
      return captureState.update({ capture: null });

    const tree = await fetchSequenceTree(nina);
    await waitForDelay(runtime.timings.settleDelayMs, runtime.signal);
    const equipment = await fetchEquipment(nina);
    await frames.collectFrames(Date.parse(at) + runtime.timings.settleDelayMs);
    await this.reportFinishedTree(tree, at);
    await this.observeEquipment(equipment);

    const capture = reporter.getOpenCapture();
    if (!capture) return;
    const needsParking =
      capture.userRequest === 'endNight' && !capture.isMountParked;
    if (needsParking && !capture.isEndSequenceSent)
      return this.sendEndSequence();
    await this.closeCapture(decideOutcome(capture, tree, equipment), at);
  }

  async closeCapture(outcome: CaptureOutcome, at?: string): Promise<void> {
    await this.reportOutcome(outcome, at);
    await this.dependencies.captureState.update({ capture: null });
  }

  markStopRequested(): Promise<void> {
    return this.dependencies.reporter.updateCapture({
      userRequest: 'stop',
      endDeadlineMs: null,
    });
  }

  markEndRequested(): Promise<void> {
    this.endNightOutcome = null;
    return this.dependencies.reporter.updateCapture({
      userRequest: 'endNight',
      endDeadlineMs: this.getEndDeadlineMs(),
    });
  }

  withdrawUserRequest(): Promise<void> {
    return this.dependencies.reporter.updateCapture({
      userRequest: null,
      endDeadlineMs: null,
    });
  }

  /** Completes an End night request: without a sequence to follow, it sends an end-only one. */
  async ensureEnding(): Promise<void> {
    const { runtime, reporter, captureState } = this.dependencies;
    if (this.endNightOutcome) return;
    const isAdvancedSequencer =
      captureState.value.capture?.isAdvancedSequencer ?? false;
    if (!reporter.getOpenCapture()) {
      const capture = createCapture(null, runtime.clock.now().toISOString());
      await reporter.openCapture({ ...capture, isAdvancedSequencer });
    }
    await this.markEndRequested();
    if (!isAdvancedSequencer) await this.sendEndSequence();
  }

  private async sendEndSequence(): Promise<void> {
    const { runtime, nina, reporter } = this.dependencies;
    await reporter.updateReport({ state: 'ending', ...NO_ACTIVITY });
    try {
      await loadSequenceFile(
        nina,
        generateEndSequence(await fetchEquipment(nina)),
      );
      if (reporter.getOpenCapture()?.userRequest === 'stop') {
        await this.closeCapture({ state: 'stopped', message: null });
        return;
      }
      await startLoadedSequence(nina);
      await reporter.updateCapture({
        isEndSequenceSent: true,
        isAdvancedSequencer: true,
      });
    } catch (error) {
      runtime.signal.throwIfAborted();
      const message = `N.I.N.A. did not start the end instructions: ${getErrorMessage(error)}`;
      await this.closeCapture({
        state: 'failed',
        message: sanitizeMessage(message),
      });
    }
  }

  /** Short end instructions can run entirely between two polls. */
  private async reportFinishedTree(
    tree: SequenceTree | null,
    at: string,
  ): Promise<void> {
    const capture = this.dependencies.reporter.getOpenCapture();
    if (!capture || !tree) return;
    const hasEndSteps = listEndSteps(tree).length > 0;
    await this.reportTree(
      tree,
      hasEndSteps && hasRunEndArea(capture, tree),
      at,
    );
  }

  private async reportTree(
    tree: SequenceTree,
    hasReachedEnd: boolean,
    at?: string,
  ): Promise<void> {
    const { nina, frames, reporter } = this.dependencies;
    const capture = reporter.getOpenCapture();
    if (!capture) return;
    if (!hasReachedEnd || capture.report.state === 'ending') {
      return reporter.updateReport(this.buildProgressFields(capture, tree), at);
    }

    await frames.collectFrames();
    if (isGeneratedSequence(tree)) {
      await reporter.updateCapture({
        endDeadlineMs: capture.endDeadlineMs ?? this.getEndDeadlineMs(),
      });
    }
    const message = findEarlyEndReason(
      capture,
      tree,
      await fetchEquipment(nina),
    );
    const progress = {
      ...this.buildProgressFields(capture, tree),
      endSteps: listEndSteps(tree),
    };
    await reporter.updateReport({ ...progress, state: 'ending', message }, at);
  }

  private buildProgressFields(
    { report, isEndSequenceSent }: Capture,
    tree: SequenceTree,
  ) {
    // The containers of a user's own sequence need not be named after their targets.
    const frameTargetName = isGeneratedSequence(tree)
      ? null
      : this.dependencies.frames.targetNamesByRun.get(report.runId);
    return {
      ...(!isEndSequenceSent && getSequenceProgress(tree)),
      targetName:
        frameTargetName ?? findRunningTargetName(tree) ?? report.targetName,
      ...getSequenceActivity(tree, this.equipment),
      endSteps: report.state === 'ending' ? listEndSteps(tree) : [],
    };
  }

  private async reportOutcome(
    outcome: CaptureOutcome,
    at?: string,
  ): Promise<void> {
    const { reporter } = this.dependencies;
    const isEndNight = reporter.getOpenCapture()?.userRequest === 'endNight';
    await reporter.updateReport({ ...outcome, ...NO_ACTIVITY }, at);
    if (isEndNight) this.endNightOutcome = outcome;
  }

  private getEndDeadlineMs(): number {
    return (
      Date.now() + this.dependencies.runtime.timings.endConfirmationTimeoutMs
    );
  }
}
