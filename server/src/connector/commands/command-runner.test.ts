import { describe, expect, it } from 'vitest';

import { startTestConnector } from '../../../test/test-connector.ts';
import { COMMAND_COMPLETION_TIMEOUTS_MS } from '../../rig-protocol/timeouts.ts';

const PARK = { type: 'park' };
const PARK_PATH = '/equipment/mount/park';

async function startHeldPark() {
  const rig = await startTestConnector();
  rig.nina.holdMotion();
  const park = rig.sendCommand(PARK);
  await rig.waitForRequest(PARK_PATH);
  return { rig, park };
}

describe('CommandRunner', () => {
  it('drops a command that arrives late', async () => {
    const rig = await startTestConnector();

    const status = await rig
      .sendCommand(PARK, { expiresAtUptimeMs: 0 })
      .waitForResult();

    expect(status).toMatchObject({
      state: 'failed',
      reason: expect.stringContaining('not carried out'),
    });
    expect(rig.nina.getRequests(PARK_PATH)).toEqual([]);
  });

  it('runs a repeated command once, even after a restart', async () => {
    const rig = await startTestConnector();
    const { commandId, waitForResult } = rig.sendCommand(PARK);
    await waitForResult();
    await rig.stopProcess();
    await rig.startProcess();
    rig.server.messages.length = 0;

    const status = await rig.sendCommand(PARK, { commandId }).waitForResult();

    expect(status).toEqual({ state: 'succeeded' });
    expect(rig.nina.getRequests(PARK_PATH)).toHaveLength(1);
  });

  it('delivers a result that arose while the server was unreachable', async () => {
    const { rig, park } = await startHeldPark();
    rig.server.isOnline = false;
    rig.server.closeSockets();
    await expect
      .poll(() => rig.logLines.join())
      .toContain('Connecting to the server failed');
    rig.nina.releaseMotion();
    await expect
      .poll(() => rig.logLines.join())
      .toContain('Command park: succeeded');

    rig.server.isOnline = true;

    expect(await park.waitForResult()).toEqual({ state: 'succeeded' });
  });

  it('calls a command unknown when the connector restarts during it', async () => {
    const { rig, park } = await startHeldPark();

    await rig.stopProcess();
    await rig.startProcess();

    expect((await park.waitForResult()).state).toBe('unknown');
  });

  it('calls a command unknown when its timeout passes', async () => {
    const rig = await startTestConnector({
      timings: {
        commandTimeoutsMs: { ...COMMAND_COMPLETION_TIMEOUTS_MS, park: 200 },
      },
    });
    rig.nina.holdMotion();

    const status = await rig.runCommand(PARK);

    expect(status).toMatchObject({
      state: 'unknown',
      reason: expect.stringContaining('in time'),
    });
  });
});
