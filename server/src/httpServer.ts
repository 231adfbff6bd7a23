import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { getRequestListener } from '@hono/node-server';
import type { App } from './app.js';
import { attachSocketServer } from './realtime/socketServer.js';

export interface HttpServer {
  port: number;
  /** Stops accepting connections, then waits for requests and background tasks to finish. */
  close(): Promise<void>;
}

export async function startHttpServer({ context, hono }: App): Promise<HttpServer> {
  await context.events.connect();
  const server = createServer(getRequestListener(hono.fetch));
  const socketServer = attachSocketServer(context, server);
  server.listen(context.settings.PORT, context.settings.HOST);
  await once(server, 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      socketServer.close();
      await new Promise((resolve) => server.close(resolve));
      await context.tasks.waitUntilIdle();
      await context.events.close();
    },
  };
}
