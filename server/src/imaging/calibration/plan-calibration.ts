import { createHash } from 'node:crypto';

import type { FrameFile } from '../frame.types.ts';
import {
  describeCalibration,
  type LightMatches,
} from './describe-calibration.ts';
import { getOrCreate } from './get-or-create.ts';
import { createCalibrationMatcher } from './match-calibration.ts';
import { type CalibrationType, CAMERA_CRITERION } from './match-criteria.ts';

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

function hashValues(values: unknown[]): string {
  return createHash('sha256')
    .update(JSON.stringify(values))
    .digest('hex')
    .slice(0, KEY_LENGTH);
}

/** True when a light has no matching flats although the library has flats of its camera. */
function hasUnmatchedFlats(
  lights: LightMatches[],
  library: FrameFile[],
): boolean {
  const unmatchedLights = lights.filter(
    ({ matches }) => matches.flat.frames.length === 0,
  );
  const cameraNames = new Set(
    unmatchedLights.map(({ header }) => header.cameraName),
  );
  return [...cameraNames].some((cameraName) =>
    library.some(
      ({ header }) =>
        header.frameType === 'flat' &&
        CAMERA_CRITERION.compareFrames(header, { cameraName }) === null,
    ),
  );
}

/** Decides from headers alone which masters each light needs. */
export function planCalibration({
  lights,
  library,
}: {
  lights: FrameFile[];
  library: FrameFile[];
}): CalibrationPlan {
  const matchFrames = createCalibrationMatcher(library);
  const masters = new Map<string, MasterDefinition>();
  // The matcher returns one array for all lights with the same settings and frames.
  const frameHashes = new Map<FrameFile[], string>();

  const defineMaster = (
    definition: Omit<MasterDefinition, 'key'>,
  ): string | null => {
    const { type, frames, isMosaic, offsetKey } = definition;
    if (frames.length === 0) return null;
    const framesHash = getOrCreate(frameHashes, frames, () =>
      hashValues(frames.map(({ id }) => id).sort()),
    );
    const key = `${type}-${hashValues([framesHash, isMosaic, offsetKey])}`;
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
    const matches = matchFrames(header);
    const [flat] = matches.flat.frames;
    // An imported master flat has had its offset subtracted already.
    const flatMatches =
      flat && !flat.header.isMaster ? matchFrames(flat.header) : null;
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
    hasUnmatchedFlats: hasUnmatchedFlats(lightMatches, library),
  };
}
