import path from 'node:path';

import { findFrames } from '../../../src/cli/find-frames.ts';
import type {
  FrameFile,
  FrameHeader,
  FrameType,
} from '../../../src/imaging/frame.types.ts';
import { groupBy } from '../../../src/imaging/group-by.ts';
import { StartupError } from '../../../src/startup-error.ts';
import type {
  EquipmentSettings,
  ImageType,
  ReplayPlan,
} from '../simulator.types.ts';

const EXPOSURE_IN_NAME_PATTERN =
  /(?<duration>\d+(?:\.\d+)?)(?<unit>m?s)(?![a-z])/i;
const FALLBACK_EXPOSURE_SEC = 10;

const IMAGE_TYPES: Record<FrameType, ImageType> = {
  light: 'LIGHT',
  flat: 'FLAT',
  dark: 'DARK',
  bias: 'BIAS',
};

export interface ReplayFile {
  path: string;
  header: FrameHeader;
  imageType: ImageType;
  exposureSec: number;
}

interface FramesDirectory {
  files: ReplayFile[];
  plan: ReplayPlan;
  equipment: EquipmentSettings;
}

/** Reads a name such as `light_15000ms_1.fit`. */
function parseExposureSec(fileName: string): number {
  const match = EXPOSURE_IN_NAME_PATTERN.exec(fileName)?.groups;
  if (!match) return FALLBACK_EXPOSURE_SEC;
  return (
    Number(match.duration) / (match.unit?.toLowerCase() === 'ms' ? 1000 : 1)
  );
}

function createReplayFile({ path: filePath, header }: FrameFile): ReplayFile {
  return {
    path: filePath,
    header,
    imageType: IMAGE_TYPES[header.frameType ?? 'light'],
    exposureSec:
      header.exposureSec ?? parseExposureSec(path.basename(filePath)),
  };
}

function createReplayPlan(directory: string, lights: ReplayFile[]): ReplayPlan {
  const groups = [
    ...groupBy(lights, ({ header }) => header.filter ?? '').values(),
  ];
  return {
    targetName:
      lights.find(({ header }) => header.targetName)?.header.targetName ??
      path.basename(directory),
    exposures: groups.map((group) => ({
      filter: group[0]?.header.filter ?? null,
      exposureSec: Math.max(...group.map(({ exposureSec }) => exposureSec)),
      count: group.length,
    })),
  };
}

function matchEquipment(
  equipment: EquipmentSettings,
  header: FrameHeader,
  plan: ReplayPlan,
): EquipmentSettings {
  const filters = plan.exposures.flatMap(({ filter }) => filter ?? []);
  const otherDevices = equipment.devices.filter(
    (kind) => kind !== 'filterwheel',
  );
  return {
    ...equipment,
    devices:
      filters.length > 0 ? [...otherDevices, 'filterwheel'] : otherDevices,
    cameraName: header.cameraName ?? equipment.cameraName,
    sensorWidthPx: header.width,
    sensorHeightPx: header.height,
    bayerPattern: header.bayerPattern,
    filters,
  };
}

/**
 * Lists the frames below `directory` in capture order, and adapts `equipment` to them.
 * Unreadable lights come last, with the settings of the last readable one.
 */
export async function scanFramesDirectory(
  directory: string,
  equipment: EquipmentSettings,
): Promise<FramesDirectory> {
  const { frames, unreadableFiles } = await findFrames(directory);
  const header = frames.findLast(
    (frame) => frame.header.frameType === 'light',
  )?.header;
  if (!header)
    throw new StartupError(
      `framesDirectory ${directory} contains no light frame`,
    );

  const unreadableLights = unreadableFiles
    .filter(({ frameType }) => frameType === 'light')
    .map(({ id }) => ({ id, path: path.join(directory, id), header }));
  const files = [...frames, ...unreadableLights].map(createReplayFile);
  const lights = files.filter(({ imageType }) => imageType === 'LIGHT');
  const plan = createReplayPlan(directory, lights);
  return { files, plan, equipment: matchEquipment(equipment, header, plan) };
}
