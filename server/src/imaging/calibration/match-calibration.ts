import { getFilterKey } from '../filter-key.ts';
import type { FrameHeader } from '../frame.types.ts';
import { type CalibrationType, listMismatches } from './match-criteria.ts';

interface LibraryFrame {
  header: FrameHeader;
}

export interface CalibrationMatch<Frame> {
  /** The frames to combine, or one imported master. */
  frames: Frame[];
  /** User-facing: how the closest frame differs. Null after a match, or with no frame of the type. */
  mismatch: string | null;
}

/** A longer pause between two flats starts a new set. */
const MAX_FLAT_INTERVAL_MS = 3 * 60 * 60 * 1000;
/** Fewer single frames than this are noisier than an imported master is likely to be. */
const MIN_FRAME_COUNT_OVER_MASTER = 10;

/** Undated frames count as older than all others. */
const getTimeMs = ({ header }: LibraryFrame): number =>
  header.observedAt ? Date.parse(header.observedAt) : 0;

/** The index of the frame nearest in time to `light`, or of the newest if `light` has no date. */
const findNearestIndex = (
  timesMs: number[],
  light: Partial<FrameHeader>,
): number => {
  if (!light.observedAt) return timesMs.indexOf(Math.max(...timesMs));
  const lightTimeMs = Date.parse(light.observedAt);
  const distancesMs = timesMs.map((timeMs) => Math.abs(timeMs - lightTimeMs));
  return distancesMs.indexOf(Math.min(...distancesMs));
};

/** Flats that only lack the keyword are never mixed with those that name the light's filter. */
const preferSameFilter = <Frame extends LibraryFrame>(
  flats: Frame[],
  light: Partial<FrameHeader>,
): Frame[] => {
  const filterKey = getFilterKey(light.filter ?? null);
  const sameFilterFlats = flats.filter(
    ({ header }) => getFilterKey(header.filter) === filterKey,
  );
  return sameFilterFlats.length > 0 ? sameFilterFlats : flats;
};

const selectNearestSet = <Frame extends LibraryFrame>(
  flats: Frame[],
  light: Partial<FrameHeader>,
): Frame[] => {
  const timeline = flats
    .map((flat) => ({ flat, timeMs: getTimeMs(flat) }))
    .sort((first, second) => first.timeMs - second.timeMs);
  const timesMs = timeline.map(({ timeMs }) => timeMs);
  const continuesSet = (index: number) =>
    index > 0 &&
    index < timesMs.length &&
    timesMs[index]! - timesMs[index - 1]! <= MAX_FLAT_INTERVAL_MS;

  let startIndex = findNearestIndex(timesMs, light);
  let endIndex = startIndex + 1;
  while (continuesSet(startIndex)) startIndex--;
  while (continuesSet(endIndex)) endIndex++;
  return timeline.slice(startIndex, endIndex).map(({ flat }) => flat);
};

const selectMasterOrSingles = <Frame extends LibraryFrame>(
  frames: Frame[],
  light: Partial<FrameHeader>,
): Frame[] => {
  const masters = frames.filter(({ header }) => header.isMaster);
  const singles = frames.filter(({ header }) => !header.isMaster);
  if (masters.length === 0 || singles.length >= MIN_FRAME_COUNT_OVER_MASTER)
    return singles;
  return [masters[findNearestIndex(masters.map(getTimeMs), light)]!];
};

const matchType = <Frame extends LibraryFrame>(
  type: CalibrationType,
  light: Partial<FrameHeader>,
  library: Frame[],
): CalibrationMatch<Frame> => {
  const candidates = library
    .filter(({ header }) => header.frameType === type)
    .map((frame) => ({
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
    return { frames: [], mismatch: closest?.mismatches.join(', ') ?? null };
  }

  const frames =
    type === 'flat'
      ? selectNearestSet(preferSameFilter(matches, light), light)
      : matches;
  return { frames: selectMasterOrSingles(frames, light), mismatch: null };
};

/** Selects the darks, flats and biases of `library` for a light, which may be a planned one. */
export const matchCalibration = <Frame extends LibraryFrame>(
  light: Partial<FrameHeader>,
  library: Frame[],
): Record<CalibrationType, CalibrationMatch<Frame>> => ({
  dark: matchType('dark', light, library),
  flat: matchType('flat', light, library),
  bias: matchType('bias', light, library),
});
