import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { getFilterBand } from '../../../src/imaging/develop/filter-bands.ts';
import { getErrorMessage } from '../nina-process.ts';
import { parseFrameType } from '../../../src/imaging/formats/frame-keywords.ts';
import { readFrameHeader } from '../../../src/imaging/formats/read-frame.ts';
import type {
  FrameHeader,
  FrameType,
} from '../../../src/imaging/frame.types.ts';
import { groupBy } from '../../../src/imaging/group-by.ts';
import type {
  EquipmentSettings,
  ImageType,
  ReplayPlan,
} from '../simulator.types.ts';

const FRAME_EXTENSION_PATTERN = /\.(fits?|fts|fz|xisf)$/i;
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
  filter: string | null;
  exposureSec: number;
}

interface FramesDirectory {
  files: ReplayFile[];
  plan: ReplayPlan;
  equipment: EquipmentSettings;
}

function parseExposureSec(fileName: string): number {
  const match = EXPOSURE_IN_NAME_PATTERN.exec(fileName)?.groups;
  if (!match) return FALLBACK_EXPOSURE_SEC;
  return (
    Number(match.duration) / (match.unit?.toLowerCase() === 'ms' ? 1000 : 1)
  );
}

/** What the header lacks comes from the path, as in `lights/Ha/light_15000ms_1.fit`. */
async function readReplayFile(
  directory: string,
  relativePath: string,
): Promise<ReplayFile> {
  const filePath = path.join(directory, relativePath);
  const header = await readFrameHeader(filePath).catch((cause: unknown) => {
    throw new Error(`Cannot replay ${filePath}: ${getErrorMessage(cause)}`, {
      cause,
    });
  });
  const directoryNames = relativePath.split(path.sep).slice(0, -1);
  const directoryType = directoryNames
    .map(parseFrameType)
    .findLast((type) => type !== null);
  const directoryFilter = directoryNames.findLast(
    (name) => getFilterBand(name) !== null,
  );
  return {
    path: filePath,
    header,
    imageType: IMAGE_TYPES[header.frameType ?? directoryType ?? 'light'],
    filter: header.filter ?? directoryFilter ?? null,
    exposureSec:
      header.exposureSec ?? parseExposureSec(path.basename(relativePath)),
  };
}

function createReplayPlan(directory: string, lights: ReplayFile[]): ReplayPlan {
  const groups = [...groupBy(lights, ({ filter }) => filter ?? '').values()];
  return {
    targetName:
      lights.find(({ header }) => header.targetName)?.header.targetName ??
      path.basename(directory),
    exposures: groups.map((group) => ({
      filter: group[0]?.filter ?? null,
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

/** Lists the frames below `directory` in natural name order, and adapts `equipment` to them. */
export async function scanFramesDirectory(
  directory: string,
  equipment: EquipmentSettings,
): Promise<FramesDirectory> {
  const relativePaths = (await readdir(directory, { recursive: true }))
    .filter(
      (relativePath) =>
        FRAME_EXTENSION_PATTERN.test(relativePath) &&
        !path.basename(relativePath).startsWith('.'),
    )
    .sort((first, second) =>
      first.localeCompare(second, 'en', { numeric: true }),
    );
  const files: ReplayFile[] = [];
  for (const relativePath of relativePaths)
    files.push(await readReplayFile(directory, relativePath));

  const lights = files.filter(({ imageType }) => imageType === 'LIGHT');
  if (!lights[0])
    throw new Error(`framesDirectory ${directory} contains no light frame`);

  const plan = createReplayPlan(directory, lights);
  return {
    files,
    plan,
    equipment: matchEquipment(equipment, lights[0].header, plan),
  };
}
