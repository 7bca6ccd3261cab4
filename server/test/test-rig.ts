/** A scripted rig: speaks the rig protocol to the real server, without connector or N.I.N.A. */
import { once } from 'node:events';

import { WebSocket } from 'ws';

import {
  type ConnectorMessage,
  type ConnectorStatus,
  RIG_SOCKET_PATH,
  type ServerMessage,
} from '../src/rig-protocol/messages.schemas.ts';
import { pairingResponseSchema } from '../src/rig-protocol/pairing.schemas.ts';
import { HEARTBEAT_INTERVAL_MS } from '../src/rig-protocol/timeouts.ts';
import { type PairingCode, rigSchema } from '../src/rigs/rigs.schemas.ts';
import {
  type ApiClient,
  createApiClient,
  type TestAccount,
} from './test-account.ts';
import { waitUntil } from './wait-until.ts';

type CommandMessage = Extract<ServerMessage, { type: 'command' }>;

export const ONLINE_STATUS: ConnectorStatus = {
  computerName: 'observatory-pc',
  connectorVersion: '1.0.0',
  ninaVersion: '3.2.0.9001',
  ninaProblem: null,
  backlogFrameCount: 0,
  backlogBytes: 0,
};

export interface TestRig {
  rigToken: string;
  socket: WebSocket;
  /** Sends requests with the rig's token. */
  api: ApiClient;
  receivedCommands: CommandMessage[];
  sendMessage: (message: ConnectorMessage) => void;
}

export async function pairTestRig(account: TestAccount): Promise<string> {
  const codeResponse = await account.api
    .post('/api/rig/pairing-code')
    .expect(200);
  const { code } = codeResponse.body as PairingCode;
  const pairingResponse = await createApiClient(account.serverUrl)
    .post('/api/connector/pair')
    .send({ code })
    .expect(200);
  return pairingResponseSchema.parse(pairingResponse.body).rigToken;
}

export async function openRigSocket(
  serverUrl: string,
  rigToken: string,
): Promise<WebSocket> {
  const socket = new WebSocket(serverUrl + RIG_SOCKET_PATH, {
    headers: { authorization: `Bearer ${rigToken}` },
  });
  await once(socket, 'open');
  return socket;
}

/** Pairs a rig with `account` and resolves once the server shows it as online. */
export async function connectTestRig(account: TestAccount): Promise<TestRig> {
  const rigToken = await pairTestRig(account);
  const socket = await openRigSocket(account.serverUrl, rigToken);
  const sendMessage = (message: ConnectorMessage) =>
    socket.send(JSON.stringify(message));
  const sendHeartbeat = () =>
    sendMessage({ type: 'heartbeat', uptimeMs: performance.now() });

  const receivedCommands: CommandMessage[] = [];
  socket.on('message', (data: Buffer) => {
    const message = JSON.parse(data.toString()) as ServerMessage;
    if (message.type === 'command') receivedCommands.push(message);
  });
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  socket.on('close', () => clearInterval(heartbeatTimer));

  sendHeartbeat();
  sendMessage({ type: 'status', status: ONLINE_STATUS });
  await waitUntil(
    async () =>
      rigSchema.parse((await account.api.get('/api/rig')).body).state ===
      'online',
  );
  return {
    rigToken,
    socket,
    api: createApiClient(account.serverUrl, rigToken),
    receivedCommands,
    sendMessage,
  };
}
