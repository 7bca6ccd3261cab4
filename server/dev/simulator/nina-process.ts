import { setMaxListeners } from 'node:events';

import type { DateTime } from 'luxon';

import type { DeviceInfo } from './devices/device-info.ts';
import type { HistoryImage } from './images/image-history.ts';
import type { Rig } from './rig.ts';
import type { Container } from './sequencer/sequence.types.ts';
import type { DeviceKind } from './simulator.types.ts';
import { Gate } from './time/gate.ts';
import {
  formatTimestamp,
  formatTimestampWithoutOffset,
  getRigTime,
} from './time/rig-time.ts';

type LogLevel = 'INFO' | 'ERROR';
type LogLine = Record<
  'Timestamp' | 'Level' | 'Source' | 'Member' | 'Line' | 'Message',
  string
>;
type Task<Result> = (signal: AbortSignal) => Promise<Result>;

/** Work started through the API that a later request can cancel or replace. */
type OperationName =
  'temperature' | 'autofocus' | 'centering' | 'polarAlignment';

/** Everything that N.I.N.A. forgets when it exits. */
export interface NinaProcess {
  startedAt: DateTime;
  exit: AbortController;
  tasks: Set<Promise<unknown>>;
  operations: Map<OperationName, AbortController>;
  events: object[];
  logLines: LogLine[];
  images: HistoryImage[];
  deviceCache: Map<DeviceKind, { info: DeviceInfo; expiresAtMs: number }>;
  sequence: { root: Container; text: string } | null;
  sequenceRun: { stop: AbortController; end: Promise<void> } | null;
  /** Held while the dialog is open; a permit is the user's answer. */
  validationDialog: Gate<boolean>;
  isPolarAlignmentPaused: boolean;
}

export function createNinaProcess(startedAt: DateTime): NinaProcess {
  const exit = new AbortController();
  setMaxListeners(0, exit.signal);
  return {
    startedAt,
    exit,
    tasks: new Set(),
    operations: new Map(),
    events: [],
    logLines: [],
    images: [],
    deviceCache: new Map(),
    sequence: null,
    sequenceRun: null,
    validationDialog: new Gate(),
    isPolarAlignmentPaused: false,
  };
}

/** Cancels all work and resolves once none of it can change the rig any more. */
export async function exitNinaProcess({
  exit,
  operations,
  tasks,
}: NinaProcess): Promise<void> {
  for (const controller of [exit, ...operations.values()]) controller.abort();
  await Promise.allSettled(tasks);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function writeLog(
  rig: Rig,
  level: LogLevel,
  source: string,
  message: string,
): void {
  rig.nina.logLines.push({
    Timestamp: formatTimestampWithoutOffset(getRigTime(rig)),
    Level: level,
    Source: source,
    Member: 'Run',
    Line: '1',
    // The API drops continuation lines.
    Message: message.replace(/\n.*/s, ''),
  });
}

/** Sends an event on `/v2/socket` and adds it, with `historyFields`, to the event history. */
export function emitEvent(
  rig: Rig,
  name: string,
  fields: object = {},
  historyFields = fields,
): void {
  rig.nina.events.push({
    Time: formatTimestamp(getRigTime(rig)),
    Event: name,
    ...historyFields,
  });
  rig.sockets.emit('/v2/socket', { Event: name, ...fields });
}

/** Emits an event that the plugin derives from the log, whose `Time` therefore has no offset. */
export function emitLogEvent(rig: Rig, name: string): void {
  emitEvent(
    rig,
    name,
    {},
    { Time: formatTimestampWithoutOffset(getRigTime(rig)) },
  );
}

/** Starts `task`, which ends with the process. A failure is logged, so the result can be ignored. */
export function startTask<Result>(
  rig: Rig,
  task: Task<Result>,
  signal = rig.nina.exit.signal,
): Promise<Result> {
  const { tasks } = rig.nina;
  const result = task(signal);
  tasks.add(result);
  void result
    .catch((error: unknown) => {
      if (!signal.aborted)
        writeLog(rig, 'ERROR', 'ControllerV2.cs', getErrorMessage(error));
    })
    .finally(() => tasks.delete(result));
  return result;
}

export function cancelOperation(rig: Rig, name: OperationName): void {
  rig.nina.operations.get(name)?.abort();
}

/** Starts `task` like `startTask`, and cancels the previous operation of that name. */
export function startOperation(
  rig: Rig,
  name: OperationName,
  task: Task<void>,
): Promise<void> {
  cancelOperation(rig, name);
  const controller = new AbortController();
  rig.nina.operations.set(name, controller);
  return startTask(rig, task, controller.signal);
}
