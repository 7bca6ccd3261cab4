import { isDeepStrictEqual } from 'node:util';

import type { Clock } from '../../rig-protocol/clock.ts';
import type { CaptureReport } from '../../rig-protocol/reports.schemas.ts';
import type { Outbox } from '../server/outbox.ts';
import type { StateFile } from '../state/state-file.ts';
import {
  type Capture,
  type CaptureState,
  isFinalState,
} from './capture-state.ts';

/** Stores the current capture and queues a report whenever that changes. */
export class CaptureReporter {
  constructor(
    private readonly state: StateFile<CaptureState>,
    private readonly outbox: Outbox,
    private readonly clock: Clock,
  ) {}

  /** The current capture, unless its final report has been sent. */
  getOpenCapture(): Capture | null {
    const { capture } = this.state.value;
    return capture && !isFinalState(capture.report.state) ? capture : null;
  }

  async openCapture(capture: Capture): Promise<void> {
    await this.state.update({ capture, expectedRun: null });
    await this.outbox.reportCapture(capture.report, false);
  }

  async updateCapture(changes: Partial<Capture>): Promise<void> {
    const { capture } = this.state.value;
    if (capture)
      await this.state.update({ capture: { ...capture, ...changes } });
  }

  /** The times of a capture's reports never decrease. */
  async updateReport(
    changes: Partial<CaptureReport>,
    at = this.clock.now().toISOString(),
  ): Promise<void> {
    const previous = this.getOpenCapture()?.report;
    if (!previous || isDeepStrictEqual({ ...previous, ...changes }, previous))
      return;
    const report = {
      ...previous,
      ...changes,
      at: at > previous.at ? at : previous.at,
    };
    await this.outbox.reportCapture(report, report.state === previous.state);
    await this.updateCapture({ report });
  }
}
