import { createServer } from 'node:http';

import express from 'express';

import { getLoopbackUrl, listenOnFreePort } from './loopback.ts';

/** Serves the single-page application in `directory` on loopback. */
export async function startStaticServer(
  directory: string,
): Promise<{ url: string; close: () => void }> {
  const server = createServer(
    express()
      .use(express.static(directory))
      .use((_request, response) =>
        response.sendFile('index.html', { root: directory }),
      ),
  );
  return {
    url: getLoopbackUrl(await listenOnFreePort(server)),
    close: () => server.close().closeAllConnections(),
  };
}
