import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { App } from './app.js';
import { attachSocketServer } from './realtime/socketServer.js';

const HTTP_TIMEOUTS_MS = {
  headersTimeout: 20_000,
  // Enough for a document photo on a slow mobile connection.
  requestTimeout: 180_000,
  // Above a proxy's usual 60 s, so that the proxy never reuses a connection that is closing.
  keepAliveTimeout: 65_000,
};
const CONNECTION_BACKLOG = 4096;
const DRAIN_POLL_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  port: number;
  /** Stops accepting connections, then waits for requests and background tasks to finish. */
  close(): Promise<void>;
}

/** Closes each connection once its request is answered, and all of them after the timeout. */
async function drainConnections(server: Server): Promise<void> {
  const pollTimer = setInterval(() => server.closeIdleConnections(), DRAIN_POLL_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  await new Promise((resolve) => server.close(resolve));
  clearInterval(pollTimer);
  clearTimeout(timeoutTimer);
}

export async function startHttpServer({ context, hono }: App): Promise<HttpServer> {
  await context.events.connect();
  const server = createServer(HTTP_TIMEOUTS_MS, getRequestListener(hono.fetch));
  const socketServer = attachSocketServer(context, server);
  server.listen(context.settings.PORT, context.settings.HOST, CONNECTION_BACKLOG);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      socketServer.close();
      await drainConnections(server);
      await context.tasks.waitUntilIdle();
      await context.events.close();
    },
  };
}
