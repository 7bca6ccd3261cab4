import type { EventReport } from '../../rig-protocol/reports.schemas.ts';
import type { CaptureReporter } from '../capture/capture-reporter.ts';
import type { CaptureTracker } from '../capture/capture-tracker.ts';
import type { Runtime } from '../connector.types.ts';
import type { FrameCollector } from '../frames/frame-collector.ts';
import { type AutofocusStatus, DEVICES } from '../nina/device-readings.ts';
import {
  findLastEvent,
  isAutofocusing,
  isPartOfConnect,
  listLatestFocusPoints,
} from '../nina/event-history.ts';
import { buildEventReport, type HistoryEntry } from '../nina/event-reports.ts';
import type { HistoryEvent } from '../nina/history.schemas.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import { fetchEquipment, fetchEventHistory } from '../nina/nina-queries.ts';
import { parseTimestamp } from '../nina/timestamps.ts';
import type { Outbox } from '../server/outbox.ts';
import type { StateFile } from '../state/state-file.ts';
import type { HistoryCursors } from './history-cursors.ts';
import type { ProfileMonitor } from './profile-monitor.ts';

/** The events that a report or a device reading depends on. */
export const TRACKED_EVENT_PATTERN =
  /^(SEQUENCE-|AUTOFOCUS-|ERROR-AF|MOUNT-UNPARKED|SAFETY-CHANGED|CAMERA-DOWNLOAD-TIMEOUT)|(-FLIP|CONNECTED)$/;

interface Dependencies {
  runtime: Runtime;
  nina: NinaClient;
  outbox: Outbox;
  profile: ProfileMonitor;
  frames: FrameCollector;
  tracker: CaptureTracker;
  reporter: CaptureReporter;
  cursors: StateFile<HistoryCursors>;
}

/** Handles each entry of N.I.N.A.'s event history once, in order. */
export class EventCollector {
  /** As of the latest read. */
  history: HistoryEvent[] = [];
  private autofocusResult: AutofocusStatus['autofocusResult'] = null;

  constructor(private readonly dependencies: Dependencies) {}

  getAutofocusStatus(): AutofocusStatus {
    const { clock, timings } = this.dependencies.runtime;
    return {
      autofocusing: isAutofocusing(
        this.history,
        clock.now(),
        timings.autofocusIdleTimeoutMs,
      ),
      autofocusPoints: listLatestFocusPoints(this.history),
      autofocusResult: this.autofocusResult,
    };
  }

  async collectEvents(): Promise<void> {
    const { runtime, nina, profile, cursors } = this.dependencies;
    const history = await fetchEventHistory(nina);
    const { applicationStart, eventIndex } = cursors.value;
    for (const [index, event] of history.entries()) {
      if (index < eventIndex || !TRACKED_EVENT_PATTERN.test(event.Event))
        continue;
      const time =
        parseTimestamp(event.Time, profile.utcOffsetMinutes) ??
        runtime.clock.now();
      await this.handleEntry({
        key: `${applicationStart}/${index}`,
        at: time.toISOString(),
        event,
        earlierEvents: history.slice(0, index),
        laterEvents: history.slice(index + 1),
      });
      await cursors.update({ eventIndex: index + 1 });
    }
    this.history = history;
  }

  /** A device that connected before the plugin started has no connect event. */
  async recordConnectedDevices(): Promise<void> {
    const { nina, cursors } = this.dependencies;
    const equipment = await fetchEquipment(nina);
    const connectedKinds = DEVICES.map(({ kind }) => kind).filter(
      (kind) =>
        equipment[kind] !== null || cursors.value.connectedKinds.includes(kind),
    );
    await cursors.update({ connectedKinds });
  }

  private async handleEntry(entry: HistoryEntry): Promise<void> {
    const { runtime, nina, outbox, reporter } = this.dependencies;
    const name = entry.event.Event;
    if (name === 'SEQUENCE-STARTING') return this.handleSequenceStart(entry);
    if (name === 'SEQUENCE-FINISHED') return this.handleSequenceFinish(entry);
    if (name.endsWith('CONNECTED')) return this.handleConnectionChange(entry);
    if (name === 'MOUNT-UNPARKED')
      return reporter.updateCapture({ isMountParked: false });
    if (name === 'AUTOFOCUS-STARTING') this.autofocusResult = null;

    const report = await buildEventReport(nina, entry, runtime.clock.now());
    if (!report) return;
    this.recordAutofocusResult(report);
    await outbox.reportEvent(report);
  }

  private recordAutofocusResult(report: EventReport): void {
    if (report.type !== 'autofocus') return;
    const { position, hfr } = report.payload;
    this.autofocusResult =
      position === null || hfr === null ? null : { position, hfr };
  }

  private async handleSequenceStart({ at }: HistoryEntry): Promise<void> {
    const { frames, tracker } = this.dependencies;
    await frames.collectFrames(Date.parse(at));
    await tracker.handleSequenceStart(at);
  }

  private async handleSequenceFinish({
    at,
    laterEvents,
  }: HistoryEntry): Promise<void> {
    const { frames, tracker } = this.dependencies;
    if (!findLastEvent(laterEvents, 'SEQUENCE-STARTING'))
      return tracker.handleSequenceFinish(at);
    // The rig's state now belongs to a later sequence and says nothing about this one.
    await frames.collectFrames(Date.parse(at) + 1);
    await tracker.closeCapture({ state: 'finished', message: null }, at);
  }

  private async handleConnectionChange({
    key,
    at,
    event,
    laterEvents,
  }: HistoryEntry): Promise<void> {
    const { outbox, reporter, cursors } = this.dependencies;
    const device = DEVICES.find(({ eventPrefix }) =>
      event.Event.startsWith(`${eventPrefix}-`),
    );
    if (!device) return;
    const { connectedKinds } = cursors.value;
    const isConnected = event.Event.endsWith('-CONNECTED');
    const isDropped =
      !isConnected &&
      connectedKinds.includes(device.kind) &&
      !isPartOfConnect(event, laterEvents);
    if (isDropped) {
      const type =
        reporter.getOpenCapture()?.report.state === 'running'
          ? 'error'
          : 'info';
      await outbox.reportEvent({
        type,
        key,
        at,
        summary: `${device.label} disconnected`,
        detail: null,
      });
    }
    const otherKinds = connectedKinds.filter((kind) => kind !== device.kind);
    await cursors.update({
      connectedKinds: isConnected ? [...otherKinds, device.kind] : otherKinds,
    });
  }
}
