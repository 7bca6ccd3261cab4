import type { ServerContext } from '../context.ts';
import { recordNotice } from '../events/events.service.ts';
import {
  announceRigProblem,
  sendNotification,
} from '../notifications/notifications.service.ts';
import type { EndStep } from '../rig-protocol/reports.schemas.ts';
import type { CaptureTrigger } from '../runs/run-transitions.ts';
import type { NightTrigger } from './night-transitions.ts';
import type { NightRow } from './nights.repository.ts';
import { transitionNight } from './nights.service.ts';

/** What the rig reported about a sequence, or what the server concluded from its silence. */
export interface CaptureChange {
  state: CaptureTrigger;
  at: Date;
  message: string | null;
  endSteps?: EndStep[];
}

const NIGHT_TRIGGERS: Record<CaptureTrigger, NightTrigger> = {
  running: 'start',
  ending: 'beginEnd',
  ended: 'confirmEnd',
  finished: 'stop',
  stopped: 'stop',
  failed: 'fail',
  refused: 'fail',
  unconfirmed: 'fail',
};

/** The rig's own message never replaces the warning that the mount is not parked. */
function formatNotice({ state, message }: CaptureChange): string | null {
  switch (state) {
    case 'finished':
      return `The sequence finished without parking the mount. ${message ?? ''}`.trim();
    case 'stopped':
      return `${message ?? 'The sequence was stopped.'} Stopping does not park the mount.`;
    default:
      return message;
  }
}

export function applyCaptureToNight(
  locked: ServerContext,
  night: NightRow,
  change: CaptureChange,
): Promise<boolean> {
  const { state, at, endSteps } = change;
  const isUnderWay = state === 'running' || state === 'ending';
  return transitionNight(locked, night, NIGHT_TRIGGERS[state], {
    notice: formatNotice(change),
    endSteps: endSteps ?? night.endSteps,
    startedAt:
      night.startedAt ?? (state === 'running' ? at.toISOString() : null),
    endedAt: isUnderWay ? null : at.toISOString(),
  });
}

export async function announceNightEnd(
  locked: ServerContext,
  night: NightRow,
  { at, message }: CaptureChange,
): Promise<void> {
  await recordNotice(locked, night.accountId, {
    type: 'info',
    summary: 'Night ended',
    detail: message,
    runId: night.runId,
    at,
  });
  await sendNotification(locked, night.accountId, {
    cause: 'nightOver',
    title: 'The night is over',
    body:
      message ??
      'N.I.N.A. has run the end instructions, and the mount is at rest.',
    subjectId: night.id,
  });
}

export function announceUnparkedFinish(
  locked: ServerContext,
  night: NightRow,
): Promise<void> {
  return sendNotification(locked, night.accountId, {
    cause: 'nightOver',
    title: 'The sequence has finished',
    body: 'It did not park the mount. End the night to park it.',
    subjectId: night.id,
  });
}

/** Applies the progress of End night while no run is capturing. */
export async function applyEndProgress(
  locked: ServerContext,
  night: NightRow,
  change: CaptureChange,
): Promise<void> {
  if (
    change.state === 'running' ||
    !(await applyCaptureToNight(locked, night, change))
  )
    return;
  if (change.state === 'ended') await announceNightEnd(locked, night, change);
  if (NIGHT_TRIGGERS[change.state] !== 'fail') return;

  await announceRigProblem(locked, night.accountId, {
    title: 'The night could not be ended',
    body: change.message ?? 'Check that the mount is parked.',
    runId: null,
  });
}
