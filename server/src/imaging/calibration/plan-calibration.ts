import { createHash } from 'node:crypto';

import type { FrameFile } from '../frame.types.ts';
import {
  describeCalibration,
  type LightMatches,
} from './describe-calibration.ts';
import { matchCalibration } from './match-calibration.ts';
import { type CalibrationType, compareCameras } from './match-criteria.ts';

export interface MasterDefinition {
  /** Hash of everything that determines the master's pixels. */
  key: string;
  type: CalibrationType;
  frames: FrameFile[];
  isMosaic: boolean;
  /** For a flat, the dark-flat or bias master to subtract from each frame. */
  offsetKey: string | null;
}

export interface LightCalibration {
  /** The dark master, or the bias master when there is no dark. */
  offsetKey: string | null;
  hasDark: boolean;
  flatKey: string | null;
}

export interface CalibrationPlan {
  /** Each flat follows the master that it depends on. */
  masters: MasterDefinition[];
  /** In the order of the lights. */
  calibrations: LightCalibration[];
  notes: string[];
  hasUnmatchedFlats: boolean;
}

const KEY_LENGTH = 32;

const createMasterKey = ({
  type,
  frames,
  isMosaic,
  offsetKey,
}: Omit<MasterDefinition, 'key'>): string => {
  const content = JSON.stringify([
    frames.map(({ id }) => id).sort(),
    isMosaic,
    offsetKey,
  ]);
  return `${type}-${createHash('sha256').update(content).digest('hex').slice(0, KEY_LENGTH)}`;
};

const lacksMatchingFlats = (
  { header, matches }: LightMatches,
  library: FrameFile[],
): boolean =>
  matches.flat.frames.length === 0 &&
  library.some(
    (frame) =>
      frame.header.frameType === 'flat' &&
      compareCameras(frame.header, header) === null,
  );

/** Decides from headers alone which masters each light needs. */
export const planCalibration = ({
  lights,
  library,
}: {
  lights: FrameFile[];
  library: FrameFile[];
}): CalibrationPlan => {
  const masters = new Map<string, MasterDefinition>();

  const defineMaster = (
    definition: Omit<MasterDefinition, 'key'>,
  ): string | null => {
    if (definition.frames.length === 0) return null;
    const key = createMasterKey(definition);
    masters.set(key, { ...definition, key });
    return key;
  };

  const defineOffset = ({
    dark,
    bias,
  }: LightMatches['matches']): string | null =>
    defineMaster({
      type: 'dark',
      frames: dark.frames,
      isMosaic: false,
      offsetKey: null,
    }) ??
    defineMaster({
      type: 'bias',
      frames: bias.frames,
      isMosaic: false,
      offsetKey: null,
    });

  const lightMatches = lights.map(({ header }): LightMatches => {
    const matches = matchCalibration(header, library);
    const [flat] = matches.flat.frames;
    // An imported master flat has had its offset subtracted already.
    const flatMatches =
      flat && !flat.header.isMaster
        ? matchCalibration(flat.header, library)
        : null;
    return { header, matches, flatMatches };
  });

  const calibrations = lightMatches.map(({ header, matches, flatMatches }) => ({
    offsetKey: defineOffset(matches),
    hasDark: matches.dark.frames.length > 0,
    flatKey: defineMaster({
      type: 'flat',
      frames: matches.flat.frames,
      isMosaic: header.bayerPattern !== null,
      offsetKey: flatMatches && defineOffset(flatMatches),
    }),
  }));

  return {
    masters: [...masters.values()],
    calibrations,
    notes: describeCalibration(lightMatches),
    hasUnmatchedFlats: lightMatches.some((light) =>
      lacksMatchingFlats(light, library),
    ),
  };
};
