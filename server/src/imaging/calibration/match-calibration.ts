import { getFilterKey } from '../filter-key.ts';
import type { FrameHeader } from '../frame.types.ts';
import { getOrCreate } from './get-or-create.ts';
import {
  type CalibrationType,
  getCriteriaKey,
  listMismatches,
} from './match-criteria.ts';

interface LibraryFrame {
  header: FrameHeader;
}

export interface CalibrationMatch<Frame> {
  /** The frames to combine, or one imported master. */
  frames: Frame[];
  /** User-facing: how the closest frame differs. Null after a match, or with no frame of the type. */
  mismatch: string | null;
}

export type CalibrationMatches<Frame> = Record<
  CalibrationType,
  CalibrationMatch<Frame>
>;

/** Selects among the frames that match a light's settings, by the light's date. */
type FrameSelector<Frame> = (light: Partial<FrameHeader>) => Frame[];

/** A longer pause between two flats starts a new set. */
const MAX_FLAT_INTERVAL_MS = 3 * 60 * 60 * 1000;
/** Fewer single frames than this are noisier than an imported master is likely to be. */
const MIN_FRAME_COUNT_OVER_MASTER = 10;

/** Undated frames count as older than all others. */
function getTimeMs({ header }: LibraryFrame): number {
  return header.observedAt ? Date.parse(header.observedAt) : 0;
}

function sortByTime<Frame extends LibraryFrame>(frames: Frame[]) {
  return frames
    .map((frame) => ({ frame, timeMs: getTimeMs(frame) }))
    .sort((first, second) => first.timeMs - second.timeMs);
}

/** The index in the ascending `timesMs` nearest to `light`'s time, or the last if `light` has no date. */
function findNearestIndex(
  timesMs: number[],
  light: Partial<FrameHeader>,
): number {
  const lightTimeMs = light.observedAt
    ? Date.parse(light.observedAt)
    : Infinity;
  const nextIndex = timesMs.findIndex((timeMs) => timeMs >= lightTimeMs);
  if (nextIndex === -1) return timesMs.length - 1;
  const previousDistanceMs =
    lightTimeMs - (timesMs[nextIndex - 1] ?? -Infinity);
  return previousDistanceMs <= timesMs[nextIndex]! - lightTimeMs
    ? nextIndex - 1
    : nextIndex;
}

/** Flats that only lack the keyword are never mixed with those that name the light's filter. */
function preferSameFilter<Frame extends LibraryFrame>(
  flats: Frame[],
  light: Partial<FrameHeader>,
): Frame[] {
  const filterKey = getFilterKey(light.filter ?? null);
  const sameFilterFlats = flats.filter(
    ({ header }) => getFilterKey(header.filter) === filterKey,
  );
  return sameFilterFlats.length > 0 ? sameFilterFlats : flats;
}

function createMasterOrSinglesSelector<Frame extends LibraryFrame>(
  frames: Frame[],
): FrameSelector<Frame> {
  const masters = sortByTime(frames.filter(({ header }) => header.isMaster));
  const singles = frames.filter(({ header }) => !header.isMaster);
  if (masters.length === 0 || singles.length >= MIN_FRAME_COUNT_OVER_MASTER)
    return () => singles;
  const timesMs = masters.map(({ timeMs }) => timeMs);
  return (light) => [masters[findNearestIndex(timesMs, light)]!.frame];
}

function splitIntoSets<Frame extends LibraryFrame>(flats: Frame[]) {
  const sets: { frames: Frame[]; startMs: number; endMs: number }[] = [];
  for (const { frame, timeMs } of sortByTime(flats)) {
    const set = sets.at(-1);
    if (set && timeMs - set.endMs <= MAX_FLAT_INTERVAL_MS) {
      set.frames.push(frame);
      set.endMs = timeMs;
    } else {
      sets.push({ frames: [frame], startMs: timeMs, endMs: timeMs });
    }
  }
  return sets;
}

function createNearestSetSelector<Frame extends LibraryFrame>(
  flats: Frame[],
): FrameSelector<Frame> {
  const setBounds = splitIntoSets(flats).flatMap(
    ({ frames, startMs, endMs }) => {
      const selectFrames = createMasterOrSinglesSelector(frames);
      return [startMs, endMs].map((timeMs) => ({ timeMs, selectFrames }));
    },
  );
  const timesMs = setBounds.map(({ timeMs }) => timeMs);
  return (light) =>
    setBounds[findNearestIndex(timesMs, light)]!.selectFrames(light);
}

function matchSettings<Frame extends LibraryFrame>(
  type: CalibrationType,
  light: Partial<FrameHeader>,
  framesOfType: Frame[],
): { selectFrames: FrameSelector<Frame>; mismatch: string | null } {
  const candidates = framesOfType.map((frame) => ({
    frame,
    mismatches: listMismatches(type, frame.header, light),
  }));
  const matches = candidates
    .filter(({ mismatches }) => mismatches.length === 0)
    .map(({ frame }) => frame);
  if (matches.length === 0) {
    const [closest] = candidates.sort(
      (first, second) => first.mismatches.length - second.mismatches.length,
    );
    return {
      selectFrames: () => [],
      mismatch: closest?.mismatches.join(', ') ?? null,
    };
  }

  const selectFrames =
    type === 'flat'
      ? createNearestSetSelector(preferSameFilter(matches, light))
      : createMasterOrSinglesSelector(matches);
  return { selectFrames, mismatch: null };
}

function createTypeMatcher<Frame extends LibraryFrame>(
  type: CalibrationType,
  library: Frame[],
) {
  const framesOfType = library.filter(
    ({ header }) => header.frameType === type,
  );
  const matchesBySettings = new Map<
    string,
    ReturnType<typeof matchSettings<Frame>>
  >();
  return (light: Partial<FrameHeader>): CalibrationMatch<Frame> => {
    const { selectFrames, mismatch } = getOrCreate(
      matchesBySettings,
      getCriteriaKey(type, light),
      () => matchSettings(type, light, framesOfType),
    );
    return { frames: selectFrames(light), mismatch };
  };
}

/** `matchCalibration` for many lights: scans `library` once per combination of settings, not once per light. */
export function createCalibrationMatcher<Frame extends LibraryFrame>(
  library: Frame[],
) {
  const matchDarks = createTypeMatcher('dark', library);
  const matchFlats = createTypeMatcher('flat', library);
  const matchBiases = createTypeMatcher('bias', library);
  return (light: Partial<FrameHeader>): CalibrationMatches<Frame> => ({
    dark: matchDarks(light),
    flat: matchFlats(light),
    bias: matchBiases(light),
  });
}

/** Selects the darks, flats and biases of `library` for a light, which may be a planned one. */
export function matchCalibration<Frame extends LibraryFrame>(
  light: Partial<FrameHeader>,
  library: Frame[],
): CalibrationMatches<Frame> {
  return createCalibrationMatcher(library)(light);
}
