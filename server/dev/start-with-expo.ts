/**
 * The root project's `npm run dev`: starts the dev stack, then Expo on the same terminal.
 * It imports no package, because it must also run when the server's packages are missing.
 */
import { type ChildProcess, fork, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const SERVER_DIRECTORY = path.dirname(import.meta.dirname);
const PROJECT_DIRECTORY = path.dirname(SERVER_DIRECTORY);

const children: ChildProcess[] = [];

/** The stack shuts down when its IPC channel closes; on Windows, a signal would end it abruptly. */
function stopChildren(exitCode: number): void {
  process.exitCode ??= exitCode;
  for (const child of children.splice(0)) {
    if (child.connected) child.disconnect();
    else child.kill();
  }
}

/** When `child` ends, so do the others. */
function superviseChild(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.on('exit', (exitCode) => stopChildren(exitCode ?? 1));
}

function startStack(): ChildProcess {
  return fork('dev/main.ts', [], {
    cwd: SERVER_DIRECTORY,
    execArgv: ['--env-file-if-exists=.env', '--import=tsx'],
  });
}

/** Passes on the arguments of `npm run dev -- <arguments>`. */
function startExpo(serverPort: number): ChildProcess {
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(
    process.execPath,
    [expoPath, 'start', 'dev', ...process.argv.slice(2)],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
      env: {
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...process.env,
        EXPO_PUBLIC_DEV_SERVER_PORT: String(serverPort),
      },
    },
  );
}

if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules/express'))) {
  console.error(
    "The server's packages are missing. Run: npm ci --prefix server",
  );
  process.exit(1);
}

for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => stopChildren(0));
superviseChild(startStack()).once('message', (serverPort: number) =>
  superviseChild(startExpo(serverPort)),
);
