import { createHash } from 'node:crypto';
import { join } from 'node:path';

import { z } from 'zod';

import {
  type CaptureReport,
  captureReportSchema,
  type EventReport,
  eventReportSchema,
  type FrameReport,
  frameReportSchema,
} from '../../rig-protocol/reports.schemas.ts';
import type { Runtime } from '../connector.types.ts';
import { getFormatProblem } from '../frames/image-files.ts';
import { DiskQueue } from '../state/disk-queue.ts';
import type { Pairing } from '../state/pairing-file.ts';
import { getErrorCode, getErrorMessage } from '../support/errors.ts';
import { consumeQueue } from './consume-queue.ts';
import { hasStatus, ServerClient } from './server-client.ts';
import type { StatePublisher } from './state-publisher.ts';
import {
  type Original,
  originalSchema,
  UnavailableOriginalError,
  uploadFile,
} from './upload-file.ts';

/** The server will give the same answer however often the request is repeated. */
const REJECTION_STATUSES = [400, 403, 404, 409, 413, 422];

const queuedReportSchema = z.discriminatedUnion('resource', [
  z.object({
    resource: z.literal('capture'),
    report: captureReportSchema,
    isProgress: z.boolean(),
  }),
  z.object({ resource: z.literal('events'), report: eventReportSchema }),
  z.object({
    resource: z.literal('frames'),
    report: frameReportSchema,
    path: z.string(),
  }),
]);

type QueuedReport = z.infer<typeof queuedReportSchema>;

/**
 * Two durable queues to the server: reports, in order, and the originals of acknowledged
 * frames. They run independently, so an upload never delays a report.
 */
export class Outbox {
  private constructor(
    private readonly runtime: Runtime,
    private readonly server: ServerClient,
    private readonly publisher: StatePublisher,
    private readonly reports: DiskQueue<QueuedReport>,
    private readonly uploads: DiskQueue<Original>,
  ) {}

  /** Each server has its own queues, so pairing with another one sends it nothing older. */
  static async open(
    runtime: Runtime,
    pairing: Pairing,
    publisher: StatePublisher,
  ): Promise<Outbox> {
    const serverKey = createHash('sha256')
      .update(pairing.serverUrl)
      .digest('hex');
    const directory = join(
      runtime.stateDirectory,
      `outbox-${serverKey.slice(0, 8)}`,
    );
    return new Outbox(
      runtime,
      new ServerClient({
        ...pairing,
        timeoutMs: runtime.timings.serverRequestTimeoutMs,
        signal: runtime.signal,
      }),
      publisher,
      await DiskQueue.open(
        runtime.logger,
        join(directory, 'reports'),
        queuedReportSchema,
      ),
      await DiskQueue.open(
        runtime.logger,
        join(directory, 'uploads'),
        originalSchema,
      ),
    );
  }

  async deliverQueues(): Promise<void> {
    this.publishBacklog();
    await Promise.all([
      consumeQueue(this.runtime, this.reports, 'A report', (entry) =>
        this.deliverReport(entry),
      ),
      consumeQueue(this.runtime, this.uploads, 'An upload', (entry) =>
        this.deliverOriginal(entry),
      ),
    ]);
  }

  /** A progress report repeats the state of the previous report, and any later one supersedes it. */
  async reportCapture(
    report: CaptureReport,
    isProgress: boolean,
  ): Promise<void> {
    const supersededEntries = this.reports
      .listEntries()
      .filter((entry) => entry.resource === 'capture' && entry.isProgress);
    await this.reports.append({ resource: 'capture', report, isProgress });
    for (const entry of supersededEntries) await this.reports.remove(entry);
  }

  reportEvent(report: EventReport): Promise<void> {
    return this.reports.append({ resource: 'events', report });
  }

  async reportFrame(report: FrameReport, path: string): Promise<void> {
    await this.reports.append({ resource: 'frames', report, path });
    this.publishBacklog();
  }

  private async deliverReport(entry: QueuedReport): Promise<void> {
    const isAccepted = await this.dropIfRejected(
      this.server.sendReport(entry.resource, entry.report),
    );
    if (isAccepted && entry.resource === 'frames') {
      const { sha256, sizeBytes } = entry.report;
      await this.uploads.append({ path: entry.path, sha256, sizeBytes });
    }
    await this.reports.remove(entry);
    this.publishBacklog();
  }

  private async deliverOriginal(original: Original): Promise<void> {
    const problem =
      getFormatProblem(original.path) ?? (await this.uploadOriginal(original));
    if (problem) {
      this.runtime.logger.warn(`Skipped ${original.path}. ${problem}`);
      await this.dropIfRejected(
        this.server.cancelUpload(original.sha256, problem),
      );
    }
    await this.uploads.remove(original);
    this.publishBacklog();
  }

  /** Resolves with the reason why the original will never arrive, or with null when it is settled. */
  private async uploadOriginal(original: Original): Promise<string | null> {
    try {
      await uploadFile(this.server, original);
      return null;
    } catch (error) {
      if (error instanceof UnavailableOriginalError) return error.message;
      const isFrameDeleted = hasStatus(error, 404);
      if (isFrameDeleted) return null;
      const isFileUnreadable = getErrorCode(error) !== null;
      if (isFileUnreadable) await this.postponeOriginal(original);
      throw error;
    }
  }

  private async postponeOriginal(original: Original): Promise<void> {
    await this.uploads.append({ ...original });
    await this.uploads.remove(original);
  }

  private async dropIfRejected(request: Promise<void>): Promise<boolean> {
    try {
      await request;
      return true;
    } catch (error) {
      if (!hasStatus(error, ...REJECTION_STATUSES)) throw error;
      this.runtime.logger.error(
        `Dropped a report that the server rejected: ${getErrorMessage(error)}`,
      );
      return false;
    }
  }

  private publishBacklog(): void {
    const unsentFrames = this.reports
      .listEntries()
      .flatMap((entry) => (entry.resource === 'frames' ? [entry.report] : []));
    const sizesByHash = new Map(
      [...unsentFrames, ...this.uploads.listEntries()].map((frame) => [
        frame.sha256,
        frame.sizeBytes,
      ]),
    );
    this.publisher.publishBacklog({
      backlogFrameCount: sizesByHash.size,
      backlogBytes: [...sizesByHash.values()].reduce(
        (sum, size) => sum + size,
        0,
      ),
    });
  }
}
