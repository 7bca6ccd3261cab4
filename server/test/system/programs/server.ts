/** The real server on the test's clock. A StackFault message makes it fail in the middle of its next stack. */
import type { Worker } from 'node:worker_threads';

import { createLogger } from '../../../src/logger.ts';
import { startServer } from '../../../src/server.ts';
import type { Settings } from '../../../src/settings.ts';
import { initializeProgram } from './initialize-program.ts';

type StackFault = 'killProcess' | 'killThreads';

const { clock, options } = initializeProgram();
const settings = options as Settings;
const threads: Worker[] = [];
process.on('worker', (thread) => threads.push(thread));

const server = await startServer({
  settings,
  clock,
  logger: createLogger(settings.logLevel),
});
const { imaging } = server.context;

function triggerFault(fault: StackFault): void {
  if (fault === 'killProcess') process.kill(process.pid, 'SIGKILL');
  for (const thread of threads.splice(0)) void thread.terminate();
}

process.on('message', (fault: StackFault) => {
  const { updateStack } = imaging;
  imaging.updateStack = async (request) => {
    imaging.updateStack = updateStack;
    try {
      return await updateStack({
        ...request,
        onProgress: () => triggerFault(fault),
      });
    } catch (error) {
      process.send?.('stackFailed');
      throw error;
    }
  };
  process.send?.('faultArmed');
});
process.send?.('ready');
