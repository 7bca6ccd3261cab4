import { formatList } from '../../text/format-text.ts';
import { getFilterKey } from '../filter-key.ts';
import type { FrameFile, FrameHeader } from '../frame.types.ts';
import { groupBy } from '../group-by.ts';
import type {
  CalibrationMatch,
  CalibrationMatches,
} from './match-calibration.ts';

type Matches = CalibrationMatches<FrameFile>;

export interface LightMatches {
  header: FrameHeader;
  matches: Matches;
  /** What matches the light's flats; null when those need no calibration. */
  flatMatches: Matches | null;
}

const NOUNS = {
  dark: { singular: 'dark', plural: 'darks' },
  flat: { singular: 'flat', plural: 'flats' },
  bias: { singular: 'bias', plural: 'biases' },
  darkFlat: { singular: 'dark-flat', plural: 'dark-flats' },
};

function describeMatch(
  kind: keyof typeof NOUNS,
  { frames, mismatch }: CalibrationMatch<FrameFile>,
  purpose = '',
): string {
  const { singular, plural } = NOUNS[kind];
  const [first] = frames;
  if (!first)
    return mismatch
      ? `No matching ${plural}${purpose} (${mismatch})`
      : `No ${plural}${purpose}`;
  if (first.header.isMaster) return `Used a master ${singular}${purpose}`;
  return `Used ${frames.length} ${frames.length === 1 ? singular : plural}${purpose}`;
}

function describeOffset({ matches: { dark, bias } }: LightMatches): string[] {
  return dark.frames.length > 0
    ? [describeMatch('dark', dark)]
    : [
        `${describeMatch('dark', dark)}, so hot pixels were removed`,
        describeMatch('bias', bias),
      ];
}

function describeFlats(
  { matches, flatMatches }: LightMatches,
  filters: string[],
): string[] {
  const filterList = formatList(filters);
  const preposition =
    filters.length > 1 && matches.flat.frames.length > 0 ? 'each for' : 'for';
  const flatLine = describeMatch(
    'flat',
    matches.flat,
    filterList ? ` ${preposition} ${filterList}` : '',
  );
  if (!flatMatches) return [flatLine];
  const purpose = filterList
    ? ` for the ${filterList} flats`
    : ' for the flats';
  return flatMatches.dark.frames.length > 0
    ? [flatLine, describeMatch('darkFlat', flatMatches.dark, purpose)]
    : [flatLine, describeMatch('bias', flatMatches.bias, purpose)];
}

/** Each distinct line once, with its share of the lights unless it holds for all of them. */
function summarizeLines(linesPerLight: string[][]): string[] {
  return [...groupBy(linesPerLight.flat(), (line) => line)].map(
    ([line, { length }]) =>
      length === linesPerLight.length
        ? line
        : `${line}: ${length} of ${linesPerLight.length} lights`,
  );
}

/** Filters whose flats have the same description share their lines. */
function describeFilterGroups(filterGroups: LightMatches[][]): string[] {
  const describeGroup = (lights: LightMatches[], filters: string[]) =>
    summarizeLines(lights.map((light) => describeFlats(light, filters)));
  const groupsByDescription = groupBy(filterGroups, (lights) =>
    describeGroup(lights, []).join(),
  );
  return [...groupsByDescription.values()].flatMap((groups) =>
    describeGroup(
      groups[0]!,
      groups.flatMap((lights) => lights[0]!.header.filter ?? []),
    ),
  );
}

/** User-facing lines that say which calibration frames were used, or why none matched. */
export function describeCalibration(lights: LightMatches[]): string[] {
  const filterGroups = [
    ...groupBy(lights, ({ header }) => getFilterKey(header.filter)).values(),
  ];
  return [
    ...summarizeLines(lights.map(describeOffset)),
    ...describeFilterGroups(filterGroups),
  ];
}
