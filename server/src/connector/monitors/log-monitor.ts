import pLimit from 'p-limit';

import type { Runtime } from '../connector.types.ts';
import type { NinaClient } from '../nina/nina-client.ts';
import { fetchLogLines } from '../nina/nina-queries.ts';
import {
  listPlateSolves,
  type PlateSolveReport,
} from '../nina/plate-solves.ts';
import { parseTimestamp } from '../nina/timestamps.ts';
import type { Outbox } from '../server/outbox.ts';
import type { StateFile } from '../state/state-file.ts';
import type { HistoryCursors } from './history-cursors.ts';
import type { ProfileMonitor } from './profile-monitor.ts';

const RECENT_LINE_COUNT = 300;
const MAX_REMEMBERED_SOLVE_COUNT = 1000;

/** Enough for the lines of a whole night. */
export const CATCH_UP_LINE_COUNT = 5000;

interface Dependencies {
  runtime: Runtime;
  nina: NinaClient;
  outbox: Outbox;
  profile: ProfileMonitor;
  cursors: StateFile<HistoryCursors>;
}

/** Reads what N.I.N.A. tells only its log: plate solves, and why a driver did not act. */
export class LogMonitor {
  private readonly runExclusive = pLimit(1);

  constructor(private readonly dependencies: Dependencies) {}

  /** Reports the new plate solves, and resolves with all that the lines hold, oldest first. */
  collectPlateSolves(
    lineCount = RECENT_LINE_COUNT,
  ): Promise<PlateSolveReport[]> {
    const { runtime, nina, outbox, profile, cursors } = this.dependencies;
    return this.runExclusive(async () => {
      const solves = listPlateSolves(
        await fetchLogLines(nina, lineCount),
        profile.utcOffsetMinutes,
      );
      for (const solve of solves) {
        const { plateSolveKeys } = cursors.value;
        if (
          plateSolveKeys.includes(solve.key) ||
          Date.parse(solve.at) < runtime.pairedAtMs
        )
          continue;
        await outbox.reportEvent(solve);
        await cursors.update({
          plateSolveKeys: [...plateSolveKeys, solve.key].slice(
            -MAX_REMEMBERED_SOLVE_COUNT,
          ),
        });
      }
      return solves;
    });
  }

  /** The newest line since `startTime` that can explain why a device did not act. */
  async findFailureCause(startTime: Date): Promise<string | null> {
    const { nina, profile } = this.dependencies;
    const lines = await fetchLogLines(nina, RECENT_LINE_COUNT);
    const line = lines.findLast(
      ({ Level, Message }) =>
        Level === 'ERROR' || Message.includes('No flip is required'),
    );
    if (!line) return null;
    const time = parseTimestamp(line.Timestamp, profile.utcOffsetMinutes);
    return time && time >= startTime ? line.Message : null;
  }
}
