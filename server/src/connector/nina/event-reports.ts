import type { EventReport } from '../../rig-protocol/reports.schemas.ts';
import { sanitizeMessage, sanitizeName } from '../support/text.ts';
import type { AutofocusReport } from './equipment.schemas.ts';
import {
  findLastEvent,
  getElapsedSec,
  listLatestFocusPoints,
  parseFocusPoints,
} from './event-history.ts';
import type { HistoryEvent } from './history.schemas.ts';
import { getPierSide } from './mount-state.ts';
import type { NinaClient } from './nina-client.ts';
import { fetchEquipment, fetchLastAutofocus } from './nina-queries.ts';
import { parsePositiveReading } from './readings.ts';
import { parseDurationSec } from './timestamps.ts';

/** After this long, the side of the pier says nothing about a flip. */
const MAX_FLIP_CHECK_AGE_SEC = 300;

const MAX_ENTITY_NAME_LENGTH = 150;

/** One event with its position in the history. */
export interface HistoryEntry {
  key: string;
  at: string;
  event: HistoryEvent;
  earlierEvents: HistoryEvent[];
  laterEvents: HistoryEvent[];
}

/** N.I.N.A. gives only its newest report, which counts if it was written during this autofocus. */
async function fetchMatchingAutofocus(
  nina: NinaClient,
  { laterEvents }: HistoryEntry,
  startTimestamp: string,
): Promise<AutofocusReport | null> {
  if (findLastEvent(laterEvents, 'AUTOFOCUS-FINISHED')) return null;
  const report = await fetchLastAutofocus(nina);
  return report && Date.parse(report.Timestamp) >= Date.parse(startTimestamp)
    ? report
    : null;
}

async function buildAutofocusReport(
  nina: NinaClient,
  entry: HistoryEntry,
): Promise<EventReport> {
  const { key, at, event, earlierEvents } = entry;
  const startTimestamp =
    findLastEvent(earlierEvents, 'AUTOFOCUS-STARTING')?.Time ?? '';
  const report = await fetchMatchingAutofocus(nina, entry, startTimestamp);
  return {
    type: 'autofocus',
    key,
    at,
    payload: {
      position: report?.CalculatedFocusPoint?.Position ?? null,
      hfr: parsePositiveReading(report?.CalculatedFocusPoint?.Value),
      filter: sanitizeName(report?.Filter ?? ''),
      temperatureC: report?.Temperature ?? null,
      durationSec: report
        ? parseDurationSec(report.Duration)
        : getElapsedSec(startTimestamp, event.Time),
      points: report
        ? parseFocusPoints(report.MeasurePoints)
        : listLatestFocusPoints(earlierEvents),
    },
  };
}

/** The event follows a failed flip too; a mount that is still west of the pier did not flip. */
async function buildFlipReport(
  nina: NinaClient,
  entry: HistoryEntry,
  now: Date,
): Promise<EventReport> {
  const { key, at, event, earlierEvents, laterEvents } = entry;
  const startTimestamp =
    findLastEvent(earlierEvents, 'MOUNT-BEFORE-FLIP')?.Time ?? '';
  const isRecent =
    (getElapsedSec(at, now.toISOString()) ?? 0) < MAX_FLIP_CHECK_AGE_SEC;
  const isCheckable =
    isRecent &&
    !findLastEvent(laterEvents, 'MOUNT-PARKED', 'MOUNT-BEFORE-FLIP');
  const pierSide = getPierSide(
    isCheckable ? (await fetchEquipment(nina)).mount : null,
  );
  return {
    type: 'meridianflip',
    key,
    at,
    payload: {
      flipped: pierSide !== 'west',
      pierSide,
      durationSec: getElapsedSec(startTimestamp, event.Time),
    },
  };
}

/** Resolves with null for an event that the timeline does not show. */
export async function buildEventReport(
  nina: NinaClient,
  entry: HistoryEntry,
  now: Date,
): Promise<EventReport | null> {
  const { key, at, event } = entry;
  const notice = { key, at, detail: null };
  switch (event.Event) {
    case 'AUTOFOCUS-FINISHED':
      return buildAutofocusReport(nina, entry);
    case 'MOUNT-AFTER-FLIP':
      return buildFlipReport(nina, entry, now);
    case 'SEQUENCE-ENTITY-FAILED': {
      const entity =
        sanitizeName(event.Entity.slice(0, MAX_ENTITY_NAME_LENGTH)) ??
        'An instruction';
      const detail = sanitizeMessage(event.Error) || null;
      return { ...notice, type: 'error', summary: `${entity} failed`, detail };
    }
    case 'ERROR-AF':
      return { ...notice, type: 'error', summary: 'Autofocus failed' };
    case 'CAMERA-DOWNLOAD-TIMEOUT':
      return {
        ...notice,
        type: 'error',
        summary: 'The camera did not deliver a frame in time',
      };
    case 'SAFETY-CHANGED':
      return event.IsSafe
        ? {
            ...notice,
            type: 'info',
            summary: 'The safety monitor reports safe conditions',
          }
        : {
            ...notice,
            type: 'error',
            summary: 'The safety monitor reports unsafe conditions',
          };
    default:
      return null;
  }
}
