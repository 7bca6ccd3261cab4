import { Command } from 'commander';

import { createImagingEngine } from '../imaging/engine.ts';
import { resolveUserPath } from './user-path.ts';

async function printInspection(framePath: string): Promise<void> {
  const engine = createImagingEngine({ threadCount: 1 });
  try {
    const inspection = await engine.inspectFrame(framePath);
    if (!inspection.isReadable)
      throw new Error(`${framePath}: ${inspection.reason}`);

    const { width, height, channelCount } = inspection.header;
    const { starCount, hfr } = inspection.measurement;
    console.log(
      JSON.stringify({ width, height, channelCount, starCount, hfr }, null, 2),
    );
  } finally {
    await engine.close();
  }
}

export function createInspectCommand(): Command {
  return new Command('inspect')
    .description('print the size, star count and HFR of a frame as JSON')
    .argument('<file>', 'a FITS or XISF file', resolveUserPath)
    .action(printInspection);
}
