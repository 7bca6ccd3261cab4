import { Command } from 'commander';

import { createDevelopCommand } from './develop.command.ts';
import { createInspectCommand } from './inspect.command.ts';

const program = new Command('culmina')
  .description('Culmina on the command line')
  .addCommand(createDevelopCommand())
  .addCommand(createInspectCommand());

// The operator commands load the whole database layer, which the imaging commands do without.
if (!program.commands.some((command) => command.name() === process.argv[2])) {
  const { createOperatorCommands } = await import('./operator.commands.ts');
  for (const command of createOperatorCommands()) program.addCommand(command);
}

try {
  await program.parseAsync();
} catch (error) {
  program.error(
    `error: ${error instanceof Error ? error.message : String(error)}`,
  );
}
