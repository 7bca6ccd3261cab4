import { createHash } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import express from 'express';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';

import {
  type ConnectorMessage,
  connectorMessageSchema,
  RIG_SOCKET_PATH,
  type ServerMessage,
} from '../src/rig-protocol/messages.schemas.ts';
import { pairingRequestSchema } from '../src/rig-protocol/pairing.schemas.ts';
import {
  type CaptureReport,
  captureReportSchema,
  type EventReport,
  eventReportSchema,
  type FrameReport,
  frameReportSchema,
} from '../src/rig-protocol/reports.schemas.ts';

export const PAIRING_CODE = 'ABCD-2345';
export const RIG_TOKEN = 'test-rig-token';

const BODY_OPTIONS = { limit: '10mb' };

function createRecords() {
  return {
    messages: [] as ConnectorMessage[],
    captures: [] as CaptureReport[],
    events: [] as EventReport[],
    frames: [] as FrameReport[],
    /** `frame`, or the state of a capture report, in order of arrival. */
    reportOrder: [] as string[],
    uploads: new Map<string, Buffer>(),
    chunkOffsets: [] as number[],
    cancelReasons: [] as string[],
    failedPaths: [] as string[],
    isOnline: true,
    isTokenRevoked: false,
    /** Gives the error status for a request, or null to serve it. */
    getFailureStatus: (_request: express.Request): number | null => null,
  };
}

type Records = ReturnType<typeof createRecords>;

function sendError(response: express.Response, status: number) {
  response
    .status(status)
    .json({ code: 'internal', message: `Refused with status ${status}.` });
}

function createUploadRouter(records: Records) {
  const getContent = (sha256: string) =>
    records.uploads.get(sha256) ?? Buffer.alloc(0);
  const getStatus = (sha256: string) => ({
    receivedBytes: getContent(sha256).length,
    isComplete:
      createHash('sha256').update(getContent(sha256)).digest('hex') === sha256,
  });
  return express
    .Router()
    .get('/:sha256', ({ params }, response) =>
      response.json(getStatus(params.sha256)),
    )
    .patch('/:sha256', (request, response) => {
      const { sha256 } = request.params;
      records.chunkOffsets.push(Number(request.query.offset));
      records.uploads.set(
        sha256,
        Buffer.concat([getContent(sha256), request.body as Buffer]),
      );
      response.json(getStatus(sha256));
    })
    .post('/:sha256/cancel', (request, response) => {
      records.cancelReasons.push((request.body as { reason: string }).reason);
      response.sendStatus(204);
    });
}

function createReportRouter(records: Records) {
  return express
    .Router()
    .post('/capture', (request, response) => {
      const report = captureReportSchema.parse(request.body);
      records.captures.push(report);
      records.reportOrder.push(report.state);
      response.sendStatus(204);
    })
    .post('/events', (request, response) => {
      records.events.push(eventReportSchema.parse(request.body));
      response.sendStatus(204);
    })
    .post('/frames', (request, response) => {
      records.frames.push(frameReportSchema.parse(request.body));
      records.reportOrder.push('frame');
      response.sendStatus(204);
    });
}

function getAccessStatus(
  records: Records,
  authorization: string | undefined,
): number | null {
  if (!records.isOnline) return 503;
  return authorization === `Bearer ${RIG_TOKEN}` && !records.isTokenRevoked
    ? null
    : 401;
}

function createApplication(records: Records) {
  return express()
    .use(express.json(BODY_OPTIONS), express.raw(BODY_OPTIONS))
    .post('/api/connector/pair', (request, response) => {
      if (pairingRequestSchema.parse(request.body).code === PAIRING_CODE)
        response.json({ rigToken: RIG_TOKEN });
      else sendError(response, 400);
    })
    .use((request, response, next) => {
      const status =
        getAccessStatus(records, request.headers.authorization) ??
        records.getFailureStatus(request);
      if (status === null) {
        next();
        return;
      }
      records.failedPaths.push(request.path);
      sendError(response, status);
    })
    .use('/api/connector/uploads', createUploadRouter(records))
    .use('/api/connector', createReportRouter(records));
}

/** Starts the server's side of the rig protocol. It validates and records everything, repeats included. */
export async function startFakeRigServer() {
  const records = createRecords();
  const httpServer = createApplication(records).listen(0, '127.0.0.1');
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: RIG_SOCKET_PATH,
    verifyClient: ({ req: request }, respond) => {
      const status = getAccessStatus(records, request.headers.authorization);
      respond(status === null, status ?? undefined);
    },
  });
  const sendMessage = (message: ServerMessage) => {
    for (const socket of socketServer.clients)
      socket.send(JSON.stringify(message));
  };
  const closeSockets = () => {
    for (const socket of socketServer.clients) socket.close();
  };
  socketServer.on('connection', (socket) =>
    socket.on('message', (data: Buffer) => {
      const message = connectorMessageSchema.parse(JSON.parse(data.toString()));
      records.messages.push(message);
      if (message.type === 'heartbeat') sendMessage({ type: 'heartbeat' });
    }),
  );
  await once(httpServer, 'listening');
  onTestFinished(() => {
    closeSockets();
    httpServer.close().closeAllConnections();
  });

  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  return Object.assign(records, { url, sendMessage, closeSockets });
}

export type FakeRigServer = Awaited<ReturnType<typeof startFakeRigServer>>;
