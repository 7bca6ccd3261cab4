import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';

import type { Clock } from '../../src/rig-protocol/clock.ts';

export interface Program {
  child: ChildProcess;
  exited: Promise<unknown>;
  /** Sends SIGKILL, and resolves once the process has ended. */
  kill: () => Promise<void>;
}

/** Starts a file of programs/ as a child process, and resolves once it is ready. */
export async function startProgram(
  name: 'server' | 'connector',
  clock: Clock,
  options: object,
): Promise<Program> {
  const child = fork(
    new URL(`programs/${name}.ts`, import.meta.url),
    [String(clock.now().getTime() - Date.now()), JSON.stringify(options)],
    { execArgv: ['--import=tsx'] },
  );
  const exited = once(child, 'exit');
  const isReady = await Promise.race([
    once(child, 'message').then(() => true),
    exited.then(() => false),
  ]);
  if (!isReady)
    throw new Error(
      `The ${name} process ended at start with exitCode ${String(child.exitCode)}`,
    );

  return {
    child,
    exited,
    kill: async () => {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
