import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { bundleConnector } from '../../dev/connector-bundler.ts';
import { startTestSimulator } from '../../dev/simulator/test-simulator.ts';
import {
  PAIRING_CODE,
  startFakeRigServer,
} from '../../test/fake-rig-server.ts';
import { createTemporaryDirectory } from '../../test/temporary-directory.ts';

let bundlePath;

beforeAll(async () => {
  const directory = await mkdtemp(join(tmpdir(), 'culmina-bundle-'));
  bundlePath = join(directory, 'culmina-connector.mjs');
  await bundleConnector(bundlePath);
  return () => rm(directory, { recursive: true });
});

async function prepareProgram() {
  const nina = await startTestSimulator();
  const server = await startFakeRigServer();
  const options = [
    '--nina-url',
    nina.url,
    '--state-directory',
    await createTemporaryDirectory(),
  ];
  const runProgram = (...programArguments) => {
    const run = promisify(execFile)(process.execPath, [
      bundlePath,
      ...programArguments,
      ...options,
    ]);
    onTestFinished(() => void run.child.kill());
    return run;
  };
  return { server, runProgram };
}

describe('culmina-connector.mjs', () => {
  it('pairs, keeps running, and exits cleanly when it is stopped', async () => {
    const { server, runProgram } = await prepareProgram();

    const run = runProgram(
      'pair',
      '--server',
      server.url,
      '--code',
      PAIRING_CODE,
    );
    await expect
      .poll(() => server.messages.some(({ type }) => type === 'status'))
      .toBe(true);
    run.child.kill('SIGINT');

    expect((await run).stdout).toContain('Connected to N.I.N.A.');
  });

  it("prints the server's reason for a wrong code as one line", async () => {
    const { server, runProgram } = await prepareProgram();

    const run = runProgram('pair', '--server', server.url, '--code', 'WRONG');

    await expect(run).rejects.toMatchObject({
      code: 1,
      stderr: 'Refused with status 400.\n',
    });
  });

  it('says how to pair when it is started without a pairing', async () => {
    const { runProgram } = await prepareProgram();

    await expect(runProgram()).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^This PC is not paired yet\..*\n$/),
    });
  });
});
