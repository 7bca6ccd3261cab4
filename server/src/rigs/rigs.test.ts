import { once } from 'node:events';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createApiClient, createTestAccount } from '../../test/test-account.ts';
import {
  connectTestRig,
  ONLINE_STATUS,
  openRigSocket,
  pairTestRig,
} from '../../test/test-rig.ts';
import { startTestServer } from '../../test/test-server.ts';
import { openTestStream } from '../../test/test-stream.ts';
import {
  CLOSE_CODES,
  MAX_SOCKET_MESSAGE_BYTES,
} from '../rig-protocol/messages.schemas.ts';
import { PAIRING_CODE_LIFETIME_MS } from './pairing.service.ts';
import { disconnectSilentRigs } from './rigs.service.ts';

const SAFETY_MONITOR = {
  kind: 'safetymonitor',
  name: 'Rain sensor',
  connected: true,
  status: { safe: true },
};

let account;
let server;

beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

beforeEach(async () => {
  account = await createTestAccount(server);
});

async function getRigState() {
  return (await account.api.get('/api/rig')).body.state;
}

async function createPairingCode() {
  return (await account.api.post('/api/rig/pairing-code')).body.code;
}

function postPairing(code) {
  return createApiClient(server.url).post('/api/connector/pair').send({ code });
}

describe('pairing', () => {
  it('shows a new account as unpaired', async () => {
    expect(await getRigState()).toBe('unpaired');
  });

  it('accepts a code once', async () => {
    const code = await createPairingCode();
    await postPairing(code).expect(200);

    expect((await postPairing(code)).body.code).toBe('invalid_code');
  });

  it('refuses an expired code', async () => {
    const code = await createPairingCode();

    server.clock.advanceTime(PAIRING_CODE_LIFETIME_MS);

    expect((await postPairing(code)).body.code).toBe('invalid_code');
  });

  it("revokes the earlier rig's token", async () => {
    const earlierToken = await pairTestRig(account);

    await pairTestRig(account);

    await expect(openRigSocket(server.url, earlierToken)).rejects.toThrow(
      '401',
    );
  });

  it('closes the socket at unpairing', async () => {
    const { socket } = await connectTestRig(account);

    const [[closeCode]] = await Promise.all([
      once(socket, 'close'),
      account.api.delete('/api/rig'),
    ]);

    expect(closeCode).toBe(CLOSE_CODES.unpaired);
  });
});

describe('rig state', () => {
  it('is offline after the socket closes', async () => {
    const { socket } = await connectTestRig(account);

    socket.close();

    await expect.poll(getRigState).toBe('offline');
  });

  it('tells an unreachable N.I.N.A. from an offline connector', async () => {
    const rig = await connectTestRig(account);

    rig.sendMessage({
      type: 'status',
      status: { ...ONLINE_STATUS, ninaProblem: 'N.I.N.A. is not running.' },
    });

    await expect.poll(getRigState).toBe('ninaUnreachable');
  });

  it('is offline after the process that held the socket died', async () => {
    await connectTestRig(account);
    await server.context.database.query(
      "update rigs set heartbeat_at = now() - interval '1 minute' where account_id = $1",
      [account.id],
    );

    await disconnectSilentRigs(server.context);

    expect(await getRigState()).toBe('offline');
  });
});

describe('socket', () => {
  it('streams a device reading to the phone', async () => {
    const rig = await connectTestRig(account);
    const stream = await openTestStream(account);

    rig.sendMessage({ type: 'devices', devices: [SAFETY_MONITOR] });

    await expect
      .poll(() => stream.getRecords('device'))
      .toMatchObject([SAFETY_MONITOR]);
  });

  it('streams a reading that is too large for a bus message', async () => {
    const rig = await connectTestRig(account);
    const stream = await openTestStream(account);
    const filters = Array.from({ length: 64 }, (_filter, id) => ({
      id,
      name: 'α'.repeat(80),
    }));
    const filterWheel = {
      kind: 'filterwheel',
      name: 'Wheel',
      connected: true,
      status: { filterId: 0, filters, moving: false },
    };

    rig.sendMessage({ type: 'devices', devices: [filterWheel] });

    await expect
      .poll(() => stream.getRecords('device'))
      .toMatchObject([filterWheel]);
  });

  it('stores the last of several readings of one device in a message', async () => {
    const rig = await connectTestRig(account);
    const earlierReading = { ...SAFETY_MONITOR, name: 'Earlier name' };

    rig.sendMessage({
      type: 'devices',
      devices: [earlierReading, SAFETY_MONITOR],
    });

    await expect
      .poll(async () => (await account.api.get('/api/devices')).body)
      .toMatchObject([SAFETY_MONITOR]);
  });

  it('stays open after an invalid message', async () => {
    const rig = await connectTestRig(account);

    rig.socket.send('{not json');
    rig.sendMessage({ type: 'devices', devices: [SAFETY_MONITOR] });

    await expect
      .poll(async () => (await account.api.get('/api/devices')).body)
      .toMatchObject([SAFETY_MONITOR]);
  });

  it('closes on an oversized message', async () => {
    const { socket } = await connectTestRig(account);

    socket.send('x'.repeat(MAX_SOCKET_MESSAGE_BYTES + 1));

    await expect.poll(() => socket.readyState).toBe(socket.CLOSED);
  });

  it('is replaced by a newer one of the same rig', async () => {
    const { socket, rigToken } = await connectTestRig(account);

    const [[closeCode]] = await Promise.all([
      once(socket, 'close'),
      openRigSocket(server.url, rigToken),
    ]);

    expect(closeCode).toBe(CLOSE_CODES.replaced);
  });
});
