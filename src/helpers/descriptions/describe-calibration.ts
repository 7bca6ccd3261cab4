import type { CalibrationSet } from '@/api/types.gen';
import { formatExposure } from '@/helpers/formatting/format-duration';
import {
  formatCount,
  formatQuantity,
  isKnown,
  joinDetails,
} from '@/helpers/formatting/format-number';
import { formatFullDate } from '@/helpers/formatting/format-time';
import { sumBy } from '@/helpers/sum-by';

const FRAME_TYPES = [
  { frameType: 'dark', title: 'Darks', singular: 'dark', plural: 'darks' },
  { frameType: 'flat', title: 'Flats', singular: 'flat', plural: 'flats' },
  { frameType: 'bias', title: 'Biases', singular: 'bias', plural: 'biases' },
] as const;

/** The frame types that the library has, each with its sets. */
export const groupCalibrationSets = (sets: CalibrationSet[]) =>
  FRAME_TYPES.map((type) => ({
    ...type,
    sets: sets.filter((set) => set.frameType === type.frameType),
  })).filter((group) => group.sets.length > 0);

/** "30 darks · 25 flats". */
export const summarizeCalibrationLibrary = (sets: CalibrationSet[]) => {
  const counts = groupCalibrationSets(sets).map((group) =>
    formatCount(
      sumBy(group.sets, (set) => set.frameCount),
      group.singular,
      group.plural,
    ),
  );
  return counts.length > 0
    ? joinDetails(...counts)
    : 'No darks, flats or biases yet';
};

/** "30 frames · 300 s" or "Master · Ha". */
export const formatCalibrationTitle = (set: CalibrationSet) =>
  joinDetails(
    set.isMaster ? 'Master' : formatCount(set.frameCount, 'frame'),
    set.frameType === 'dark' &&
      isKnown(set.exposureSec) &&
      formatExposure(set.exposureSec),
    set.frameType === 'flat' && set.filter,
  );

/** "25 Ha flats from 2 Oct 2026" or "the master dark from 2 Oct 2026". */
export const formatCalibrationSetName = (
  set: CalibrationSet,
  timeZone: string,
) => {
  const { frameType, frameCount, isMaster } = set;
  const words = [
    isMaster ? 'the master' : frameCount,
    set.filter,
    frameCount === 1
      ? frameType
      : FRAME_TYPES.find((type) => type.frameType === frameType)?.plural,
  ];
  return `${words.filter(Boolean).join(' ')} from ${formatFullDate(set.capturedAt, timeZone)}`;
};

export const formatCalibrationSettings = ({
  gain,
  offset,
  sensorTempC,
  binning,
}: CalibrationSet) =>
  joinDetails(
    isKnown(gain) && `Gain ${gain}`,
    isKnown(offset) && `Offset ${offset}`,
    isKnown(sensorTempC) && formatQuantity(sensorTempC, '°C'),
    isKnown(binning) && binning > 1 && `Bin ${binning}`,
  );
