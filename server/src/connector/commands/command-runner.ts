import { z } from 'zod';

import {
  type CommandRequest,
  type CommandStatus,
  commandStatusSchema,
  type CommandType,
} from '../../rig-protocol/commands.schemas.ts';
import type { RigServices } from '../rig-services.ts';
import type { CommandMessage, ServerSocket } from '../server/server-socket.ts';
import { StateFile } from '../state/state-file.ts';
import { CommandContext } from './command-context.ts';
import { buildErrorStatus, CommandError } from './command-errors.ts';
import { INTERRUPTIONS } from './command-rules.ts';
import { executeCommand } from './execute-command.ts';
import { checkGuards } from './guards.ts';

const REMEMBERED_COMMAND_COUNT = 200;

/** The socket has no acknowledgements, so each new connection repeats the latest statuses. */
const RESENT_STATUS_COUNT = 20;

const LATE_ERROR = new CommandError(
  'failed',
  'The command took too long to reach the rig, so it was not carried out.',
);
const TIMEOUT_ERROR = new CommandError(
  'unknown',
  'The rig did not confirm this in time. Check it before you try again.',
);
const RESTART_ERROR = new CommandError(
  'unknown',
  'The connector was restarted before the rig confirmed this.',
);

const commandLogSchema = z.object({
  /** Ordered by the time of the latest status. */
  commands: z
    .array(z.object({ commandId: z.string(), status: commandStatusSchema }))
    .default([]),
});

interface RunningCommand {
  type: CommandType;
  controller: AbortController;
}

/** Runs each command at most once, and keeps its status until the server has it. */
export class CommandRunner {
  private readonly runningCommands = new Set<RunningCommand>();
  private readonly tasks = new Set<Promise<void>>();

  private constructor(
    private readonly rig: RigServices,
    private readonly socket: ServerSocket,
    private readonly log: StateFile<z.infer<typeof commandLogSchema>>,
  ) {
    rig.runtime.signal.addEventListener('abort', () => {
      for (const { controller } of this.runningCommands)
        controller.abort(RESTART_ERROR);
    });
  }

  static async open(
    rig: RigServices,
    socket: ServerSocket,
  ): Promise<CommandRunner> {
    const log = await StateFile.open(
      rig.runtime,
      'commands.json',
      commandLogSchema,
    );
    await log.update({
      commands: log.value.commands.map((command) =>
        command.status.state === 'running'
          ? { ...command, status: buildErrorStatus(RESTART_ERROR) }
          : command,
      ),
    });
    return new CommandRunner(rig, socket, log);
  }

  acceptCommand({
    commandId,
    expiresAtUptimeMs,
    request,
  }: CommandMessage): void {
    const knownCommand = this.log.value.commands.find(
      (command) => command.commandId === commandId,
    );
    if (knownCommand) {
      this.socket.sendMessage({ type: 'commandStatus', ...knownCommand });
      return;
    }
    const isLate =
      performance.now() > expiresAtUptimeMs || this.rig.runtime.signal.aborted;
    const task = isLate
      ? this.recordStatus(commandId, buildErrorStatus(LATE_ERROR))
      : this.runCommand(commandId, request);
    this.tasks.add(task);
    void task.finally(() => this.tasks.delete(task));
  }

  resendStatuses(): void {
    for (const command of this.log.value.commands.slice(-RESENT_STATUS_COUNT)) {
      this.socket.sendMessage({ type: 'commandStatus', ...command });
    }
  }

  async waitUntilIdle(): Promise<void> {
    await Promise.all(this.tasks);
  }

  private async runCommand(
    commandId: string,
    request: CommandRequest,
  ): Promise<void> {
    const { logger, timings } = this.rig.runtime;
    const controller = new AbortController();
    const { signal } = controller;
    const concurrentCommands = [...this.runningCommands];
    const command = { type: request.type, controller };
    this.runningCommands.add(command);
    const timer = setTimeout(
      () => controller.abort(TIMEOUT_ERROR),
      timings.commandTimeoutsMs[request.type],
    );
    const interruption = new Promise<CommandStatus>((resolve) => {
      signal.addEventListener('abort', () =>
        resolve(buildErrorStatus(signal.reason)),
      );
    });

    await this.recordStatus(commandId, { state: 'running' });
    const execution = this.guardAndExecute(
      request,
      signal,
      concurrentCommands,
    ).catch(buildErrorStatus);
    const status = await Promise.race([interruption, execution]);
    clearTimeout(timer);
    this.runningCommands.delete(command);
    logger.info(
      `Command ${request.type}: ${status.state}. ${status.reason ?? ''}`.trim(),
    );
    await Promise.all([this.recordStatus(commandId, status), execution]);
  }

  private async guardAndExecute(
    request: CommandRequest,
    signal: AbortSignal,
    concurrentCommands: RunningCommand[],
  ): Promise<CommandStatus> {
    const context = new CommandContext(
      this.rig,
      signal,
      concurrentCommands.map(({ type }) => type),
    );
    await checkGuards(request, context);
    signal.throwIfAborted();
    const interruption = INTERRUPTIONS[request.type];
    for (const { type, controller } of concurrentCommands) {
      if (interruption?.types.includes(type))
        controller.abort(new CommandError('failed', interruption.reason));
    }
    return executeCommand(context, request);
  }

  private recordStatus(
    commandId: string,
    status: CommandStatus,
  ): Promise<void> {
    this.socket.sendMessage({ type: 'commandStatus', commandId, status });
    const otherCommands = this.log.value.commands.filter(
      (command) => command.commandId !== commandId,
    );
    return this.log.update({
      commands: [...otherCommands, { commandId, status }].slice(
        -REMEMBERED_COMMAND_COUNT,
      ),
    });
  }
}
