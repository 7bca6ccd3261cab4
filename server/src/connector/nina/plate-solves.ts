import type { EventReport } from '../../rig-protocol/reports.schemas.ts';
import { wrapAngle } from '../sky/coordinates.ts';
import type { LogLine } from './history.schemas.ts';
import { parseTimestamp } from './timestamps.ts';

export type PlateSolveReport = Extract<EventReport, { type: 'platesolve' }>;

const SOLUTION_PATTERN =
  /^Platesolve successful.*RA: (\d+):(\d+):(\d+).*Dec: ([+-]?)(\d+)\D+(\d+)\D+(\d+).*Position Angle: (-?\d+(?:[.,]\d+)?)/;

/** A fallback to the blind solver logs one outcome twice in a row. */
const REPEATED_LINE_WINDOW_MS = 1000;

function joinSexagesimal(parts: (string | undefined)[]): number {
  return parts.reduce(
    (sum, part, index) => sum + Number(part) / 60 ** index,
    0,
  );
}

function parseOutcome(message: string): PlateSolveReport['payload'] | null {
  if (message.startsWith('Platesolve failed')) {
    return { solved: false, raHours: null, decDeg: null, rotationDeg: null };
  }
  const match = SOLUTION_PATTERN.exec(message);
  if (!match) return null;
  return {
    solved: true,
    raHours: wrapAngle(joinSexagesimal(match.slice(1, 4)), 24),
    decDeg: (match[4] === '-' ? -1 : 1) * joinSexagesimal(match.slice(5, 8)),
    rotationDeg: Number(match[8]?.replace(',', '.')),
  };
}

/** N.I.N.A. has no event for plate solves, so they come from its log (oldest line first). */
export function listPlateSolves(
  lines: LogLine[],
  utcOffsetMinutes: number,
): PlateSolveReport[] {
  const reports: PlateSolveReport[] = [];
  let previous = { message: '', timeMs: 0 };
  for (const { Message: message, Timestamp: timestamp } of lines) {
    const payload = parseOutcome(message);
    const time = parseTimestamp(timestamp, utcOffsetMinutes);
    if (!payload || !time) continue;
    const isRepeated =
      message === previous.message &&
      Math.abs(time.getTime() - previous.timeMs) < REPEATED_LINE_WINDOW_MS;
    previous = { message, timeMs: time.getTime() };
    if (isRepeated) continue;
    reports.push({
      type: 'platesolve',
      key: `solve/${timestamp}`,
      at: time.toISOString(),
      payload,
    });
  }
  return reports;
}
