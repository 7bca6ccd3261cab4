import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MessagePort } from 'node:worker_threads';

import { developMasters } from '../develop/develop-masters.ts';
import { renderLiveStack } from '../develop/render-live-stack.ts';
import type {
  DevelopRequest,
  DevelopResult,
  LiveStackRequest,
  Progress,
} from '../engine.types.ts';
import { encodeFitsChunks } from '../formats/encode-fits.ts';
import { createMasterFileNames } from './master-file-names.ts';
import { readMasters, type StackedMaster } from './read-masters.ts';

interface DevelopTask extends Omit<DevelopRequest, 'onProgress'> {
  progressPort: MessagePort;
}

/** Share of a development that reading the stack and writing the linear masters take. */
const MASTER_WORK_SHARE = 0.2;

function encodeMaster(
  { image, filter, integrationSec, frameCount }: StackedMaster,
  isBottomUp: boolean,
): Iterable<Buffer> {
  return encodeFitsChunks({
    ...image,
    keywords: {
      IMAGETYP: 'Master Light',
      FILTER: filter,
      EXPTIME: integrationSec > 0 ? integrationSec : null,
      NCOMBINE: frameCount,
      ROWORDER: isBottomUp ? 'BOTTOM-UP' : 'TOP-DOWN',
      CREATOR: 'Culmina',
    },
  });
}

export async function renderStoredStack({
  stackDirectory,
  outputPath,
}: LiveStackRequest): Promise<void> {
  return renderLiveStack({
    ...(await readMasters(stackDirectory)),
    outputPath,
  });
}

export async function developStoredStack({
  stackDirectory,
  level,
  outputDirectory,
  progressPort,
}: DevelopTask): Promise<DevelopResult> {
  const reportProgress = (progress: Progress) =>
    progressPort.postMessage(progress);
  reportProgress({ label: 'Saving the linear masters', fraction: 0 });
  const { masters, isBottomUp } = await readMasters(stackDirectory);
  const fileNames = createMasterFileNames(masters.map(({ filter }) => filter));

  await mkdir(outputDirectory, { recursive: true });
  for (const [index, master] of masters.entries()) {
    await writeFile(
      join(outputDirectory, fileNames[index]!),
      encodeMaster(master, isBottomUp),
    );
  }

  const developed = await developMasters({
    masters,
    isBottomUp,
    level,
    outputDirectory,
    onProgress: ({ label, fraction }) =>
      reportProgress({
        label,
        fraction: MASTER_WORK_SHARE + (1 - MASTER_WORK_SHARE) * fraction,
      }),
  });
  return {
    ...developed,
    masters: masters.map(({ filter }, index) => ({
      filter,
      fileName: fileNames[index]!,
    })),
  };
}
