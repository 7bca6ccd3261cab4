import { mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, constants, tmpdir } from 'node:os';
import { join } from 'node:path';

import { SingleBar } from 'cli-progress';
import { Command, Option } from 'commander';

import { createImagingEngine } from '../imaging/engine.ts';
import type { DevelopLevel } from '../imaging/engine.types.ts';
import { developDirectory, type DirectoryResult } from './develop-directory.ts';
import { resolveUserPath } from './user-path.ts';

interface DevelopOptions {
  level: DevelopLevel;
  output: string;
}

const LEVELS: DevelopLevel[] = ['quick', 'standard', 'full'];

/** The directory holds hundreds of megabytes, so it is removed after Ctrl+C too. */
function createWorkDirectory(): string {
  const directory = mkdtempSync(join(tmpdir(), 'culmina-'));
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true }),
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(128 + constants.signals[signal]));
  }
  return directory;
}

function printSummary(
  { frames, calibrationNotes, width, height, palette }: DirectoryResult,
  outputDirectory: string,
): void {
  const rejections = frames.flatMap(({ file, rejectionReason }) =>
    rejectionReason === null ? [] : `Rejected ${file}: ${rejectionReason}`,
  );
  const lines = [
    ...rejections,
    ...calibrationNotes,
    `Stacked ${frames.length - rejections.length} of ${frames.length} lights`,
    `Wrote ${join(outputDirectory, 'image.jpg')} (${width} × ${height}, ${palette})`,
  ];
  console.log(lines.join('\n'));
}

async function runDevelop(
  inputDirectory: string,
  { level, output }: DevelopOptions,
): Promise<void> {
  const engine = createImagingEngine({ threadCount: availableParallelism() });
  const progressBar = new SingleBar({
    format: '[{bar}] {percentage} % {label}',
    noTTYOutput: true,
  });
  try {
    const result = await developDirectory(engine, {
      inputDirectory,
      outputDirectory: output,
      workDirectory: createWorkDirectory(),
      level,
      onProgress: ({ label, fraction }) => {
        if (progressBar.isActive) progressBar.update(fraction, { label });
        else progressBar.start(1, fraction, { label });
      },
    });
    progressBar.update(1, { label: 'Done' });
    progressBar.stop();
    printSummary(result, output);
  } finally {
    progressBar.stop();
    await engine.close();
  }
}

export function createDevelopCommand(): Command {
  return new Command('develop')
    .description('stack and develop the frames below a directory as one target')
    .argument(
      '<directory>',
      'lights, with any darks, flats and biases',
      resolveUserPath,
    )
    .addOption(
      new Option('--level <level>', 'how far to develop the stack')
        .choices(LEVELS)
        .default('standard'),
    )
    .requiredOption(
      '--output <directory>',
      'receives the image, the linear masters and report.json',
      resolveUserPath,
    )
    .action(runDevelop);
}
