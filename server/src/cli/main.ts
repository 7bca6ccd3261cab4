import { Command } from 'commander';

import { createDevelopCommand } from './develop.command.ts';
import { createInspectCommand } from './inspect.command.ts';

const program = new Command('culmina')
  .description('Culmina on the command line')
  .addCommand(createDevelopCommand())
  .addCommand(createInspectCommand());

try {
  await program.parseAsync();
} catch (error) {
  program.error(
    `error: ${error instanceof Error ? error.message : String(error)}`,
  );
}
