import { type ClientOptions, WebSocket } from 'ws';

import { parseJson } from './text.ts';

export interface JsonSocket {
  socket: WebSocket;
  /** Never rejects: `error` is the failure that closed the socket, if any. */
  closed: Promise<{ code: number; error: Error | null }>;
}

interface JsonSocketOptions extends ClientOptions {
  closeSignal: AbortSignal;
  onMessage: (message: unknown) => void;
}

/** Starts to connect a WebSocket whose messages are JSON. */
export function createJsonSocket(
  url: string,
  { closeSignal, onMessage, ...clientOptions }: JsonSocketOptions,
): JsonSocket {
  closeSignal.throwIfAborted();
  const socket = new WebSocket(url, clientOptions);
  const terminateSocket = () => socket.terminate();
  let error: Error | null = null;

  closeSignal.addEventListener('abort', terminateSocket);
  socket.on('message', (data: Buffer) => onMessage(parseJson(data.toString())));
  socket.on('error', (socketError) => (error = socketError));
  const closed: JsonSocket['closed'] = new Promise((resolve) => {
    socket.on('close', (code) => {
      closeSignal.removeEventListener('abort', terminateSocket);
      resolve({ code, error });
    });
  });
  return { socket, closed };
}
