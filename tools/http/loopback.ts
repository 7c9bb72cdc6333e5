import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export type Handler = (request: IncomingMessage, response: ServerResponse) => void | Promise<void>;

export interface LoopbackServer {
  port: number;
  /** `host:port`. */
  address: string;
  /** Cuts open connections too. */
  close(): Promise<void>;
}

const HOST = '127.0.0.1';

/** Port 0 takes any free one. */
export async function listenOnLoopback(port: number, handler: Handler): Promise<LoopbackServer> {
  // Idle connections stay open: closing one under a request would make a browser send it again.
  const server = createServer({ noDelay: true, keepAliveTimeout: 0 }, async (request, response) => {
    response.sendDate = false;
    try {
      await handler(request, response);
    } catch (error) {
      if (!response.destroyed) console.error('A request failed:', error);
      if (response.headersSent) response.destroy();
      else sendText(response, 500, 'The server failed. Its terminal says why.');
    }
  });
  await once(server.listen(port, HOST), 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  return {
    port: boundPort,
    address: `${HOST}:${boundPort}`,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}

export function sendText(response: ServerResponse, status: number, text: string, type = 'text/plain'): void {
  response.statusCode = status;
  response.setHeader('content-type', `${type}; charset=utf-8`);
  response.end(text);
}

export function sendJson(response: ServerResponse, value: unknown): void {
  response.setHeader('cache-control', 'no-store');
  sendText(response, 200, JSON.stringify(value), 'application/json');
}

const MAX_BODY_BYTES = 1024 * 1024;

/** Null where the body is too large. It is still read to its end, so that the refusal gets through. */
export async function readBody(request: IncomingMessage): Promise<string | null> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of request as AsyncIterable<Buffer>) {
    if ((byteCount += chunk.length) <= MAX_BODY_BYTES) chunks.push(chunk);
  }
  return byteCount > MAX_BODY_BYTES ? null : Buffer.concat(chunks).toString();
}
