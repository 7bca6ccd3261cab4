import type { DatabaseContext } from '../context.ts';
import { runWithAccountLock } from '../database/account-lock.ts';
import { getNightAt } from '../nights/nights.service.ts';
import type { EventReport } from '../rig-protocol/reports.schemas.ts';
import { publishMessage } from '../stream/message-bus.ts';
import { clampToPresent } from '../time.ts';
import { insertEvent, type NewEvent } from './events.repository.ts';

interface Notice {
  type: 'info' | 'error';
  summary: string;
  detail: string | null;
  runId: string | null;
  /** Defaults to now. */
  at?: Date;
}

export async function recordEvent(
  context: DatabaseContext,
  accountId: string,
  event: NewEvent,
): Promise<void> {
  const night = await getNightAt(
    context,
    accountId,
    clampToPresent(context.clock, event.at.toISOString()),
  );
  const insertedEvent = await insertEvent(
    context.database,
    accountId,
    night.id,
    event,
  );
  if (insertedEvent)
    await publishMessage(context.database, {
      accountId,
      topic: 'event',
      id: insertedEvent.id,
    });
}

export function recordNotice(
  context: DatabaseContext,
  accountId: string,
  { type, summary, detail, runId, at = context.clock.now() }: Notice,
): Promise<void> {
  return recordEvent(context, accountId, {
    type,
    summary,
    at,
    payload: { detail, runId },
  });
}

function summarizeReport(report: EventReport): string {
  switch (report.type) {
    case 'autofocus':
      return 'Autofocus';
    case 'platesolve':
      return report.payload.solved ? 'Plate solve' : 'Plate solve failed';
    case 'meridianflip':
      return report.payload.flipped ? 'Meridian flip' : 'Meridian flip failed';
    default:
      return report.summary;
  }
}

export function saveEventReport(
  context: DatabaseContext,
  accountId: string,
  report: EventReport,
): Promise<void> {
  return runWithAccountLock(context, accountId, (locked) =>
    recordEvent(locked, accountId, {
      type: report.type,
      at: new Date(report.at),
      rigKey: report.key,
      summary: summarizeReport(report),
      payload:
        'payload' in report
          ? report.payload
          : { detail: report.detail, runId: null },
    }),
  );
}
