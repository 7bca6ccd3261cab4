import type { Rig } from '../rig.ts';
import type { FileNode } from '../sequence-file/read-file-json.ts';
import { findTargetTime, timeSourceSchema } from '../sky/time-providers.ts';
import {
  formatTimeSpan,
  formatTimestamp,
  getRigTime,
} from '../time/rig-time.ts';
import type { Container } from './sequence.types.ts';
import { findTarget } from './sequence-tree.ts';

/** Reads the time source that `WaitForTime` and `TimeCondition` share. */
export function readTimeLimit(
  node: FileNode,
  rig: Rig,
  parent: Container | null,
) {
  const source = timeSourceSchema.parse(node);
  const findTime = () => findTargetTime(rig, source, findTarget(parent));
  const getRemainingMs = () =>
    Math.max(findTime()?.diff(getRigTime(rig)).toMillis() ?? 0, 0);
  return {
    getRemainingMs,
    listIssues: () =>
      rig.settings.ignoresSkyConditions || findTime()
        ? []
        : ['The selected time source is invalid'],
    getProgressFields: (durationKey: string) => {
      const remainingMs = getRemainingMs();
      return {
        [durationKey]: formatTimeSpan(remainingMs),
        TargetTime: formatTimestamp(getRigTime(rig).plus(remainingMs)),
      };
    },
  };
}
