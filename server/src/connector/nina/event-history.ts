import { SECOND_MS } from '../support/time.ts';
import type { HistoryEvent } from './history.schemas.ts';
import { parsePositiveReading } from './readings.ts';

const MAX_FOCUS_POINT_COUNT = 200;

/** Connecting a device first disconnects it. */
const RECONNECT_WINDOW_SEC = 10;

const AUTOFOCUS_PROGRESS_EVENTS = [
  'AUTOFOCUS-STARTING',
  'AUTOFOCUS-POINT-ADDED',
];
const AUTOFOCUS_END_EVENTS = [
  'AUTOFOCUS-FINISHED',
  'ERROR-AF',
  'SEQUENCE-ENTITY-FAILED',
  'SEQUENCE-FINISHED',
];

export function findLastEvent(
  history: HistoryEvent[],
  ...names: string[]
): HistoryEvent | undefined {
  return history.findLast((event) => names.includes(event.Event));
}

export function getElapsedSec(
  startTimestamp: string,
  endTimestamp: string,
): number | null {
  const elapsedMs = Date.parse(endTimestamp) - Date.parse(startTimestamp);
  return Number.isNaN(elapsedMs) ? null : elapsedMs / SECOND_MS;
}

/** Covers only a sequence's flip: the flip endpoint sends no events. */
export function isSequenceFlipping(history: HistoryEvent[]): boolean {
  const event = findLastEvent(
    history,
    'MOUNT-BEFORE-FLIP',
    'MOUNT-AFTER-FLIP',
    'SEQUENCE-FINISHED',
  );
  return event?.Event === 'MOUNT-BEFORE-FLIP';
}

/** A failed autofocus sends no event, so silence for `idleTimeoutMs` also ends one. */
export function isAutofocusing(
  history: HistoryEvent[],
  now: Date,
  idleTimeoutMs: number,
): boolean {
  const event = findLastEvent(
    history,
    ...AUTOFOCUS_PROGRESS_EVENTS,
    ...AUTOFOCUS_END_EVENTS,
  );
  if (!event || !AUTOFOCUS_PROGRESS_EVENTS.includes(event.Event)) return false;
  return now.getTime() - Date.parse(event.Time) < idleTimeoutMs;
}

/** Leaves out the positions at which no star was measured. */
export function parseFocusPoints(
  measurements: { Position: number | null; Value: number | null }[],
) {
  return measurements
    .flatMap(({ Position: position, Value }) => {
      const hfr = parsePositiveReading(Value);
      return position === null || hfr === null ? [] : [{ position, hfr }];
    })
    .slice(-MAX_FOCUS_POINT_COUNT);
}

export function listLatestFocusPoints(history: HistoryEvent[]) {
  const startIndex = history.findLastIndex(
    (event) => event.Event === 'AUTOFOCUS-STARTING',
  );
  return parseFocusPoints(
    history
      .slice(startIndex + 1)
      .filter((event) => event.Event === 'AUTOFOCUS-POINT-ADDED')
      .map(({ Position, HFR }) => ({ Position, Value: HFR })),
  );
}

export function isPartOfConnect(
  disconnect: HistoryEvent,
  laterEvents: HistoryEvent[],
): boolean {
  const connectName = disconnect.Event.replace('-DISCONNECTED', '-CONNECTED');
  const connect = laterEvents.find((event) => event.Event === connectName);
  if (!connect) return false;
  return (
    (getElapsedSec(disconnect.Time, connect.Time) ?? 0) < RECONNECT_WINDOW_SEC
  );
}
