import { getFilterKey } from '../filter-key.ts';
import type { FrameFile, FrameHeader } from '../frame.types.ts';
import { groupBy } from '../group-by.ts';
import type { CalibrationMatch } from './match-calibration.ts';
import type { CalibrationType } from './match-criteria.ts';

type Matches = Record<CalibrationType, CalibrationMatch<FrameFile>>;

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

const describeMatch = (
  kind: keyof typeof NOUNS,
  { frames, mismatch }: CalibrationMatch<FrameFile>,
  purpose = '',
): string => {
  const { singular, plural } = NOUNS[kind];
  const [first] = frames;
  if (!first)
    return mismatch
      ? `No matching ${plural}${purpose} (${mismatch})`
      : `No ${plural}${purpose}`;
  if (first.header.isMaster) return `Used a master ${singular}${purpose}`;
  return `Used ${frames.length} ${frames.length === 1 ? singular : plural}${purpose}`;
};

const describeOffset = ({ matches: { dark, bias } }: LightMatches): string[] =>
  dark.frames.length > 0
    ? [describeMatch('dark', dark)]
    : [
        `${describeMatch('dark', dark)}, so hot pixels were removed`,
        describeMatch('bias', bias),
      ];

const describeFlats = (
  { matches, flatMatches }: LightMatches,
  filter: string | null,
): string[] => {
  const flatLine = describeMatch(
    'flat',
    matches.flat,
    filter ? ` for ${filter}` : '',
  );
  if (!flatMatches) return [flatLine];
  const purpose = filter ? ` for the ${filter} flats` : ' for the flats';
  return flatMatches.dark.frames.length > 0
    ? [flatLine, describeMatch('darkFlat', flatMatches.dark, purpose)]
    : [flatLine, describeMatch('bias', flatMatches.bias, purpose)];
};

/** Each distinct line once, with its share of the lights unless it holds for all of them. */
const summarizeLines = (linesPerLight: string[][]): string[] =>
  [...groupBy(linesPerLight.flat(), (line) => line)].map(
    ([line, { length }]) =>
      length === linesPerLight.length
        ? line
        : `${line}: ${length} of ${linesPerLight.length} lights`,
  );

/** User-facing lines that say which calibration frames were used, or why none matched. */
export const describeCalibration = (lights: LightMatches[]): string[] => {
  const filterGroups = [
    ...groupBy(lights, ({ header }) => getFilterKey(header.filter)).values(),
  ];
  return [
    ...summarizeLines(lights.map(describeOffset)),
    ...filterGroups.flatMap((group) =>
      summarizeLines(
        group.map((light) => describeFlats(light, group[0]!.header.filter)),
      ),
    ),
  ];
};
