import { once } from 'node:events';
import { createServer as createHttpServer, type IncomingHttpHeaders } from 'node:http';
import { createServer as createHttp2Server, type Http2Session } from 'node:http2';
import type { AddressInfo, Socket } from 'node:net';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

interface ProviderRequest {
  path: string;
  headers: IncomingHttpHeaders;
  body: string;
}

export interface ProviderServer {
  url: string;
  requests: ProviderRequest[];
  sessions: Http2Session[];
  /** Sets the response to one later request. A string is sent unchanged, an object as JSON. */
  enqueueResponse(status: number, body: object | string): void;
}

/** A loopback stand-in for a push provider, which records requests until the test finishes. */
export async function startProviderServer(
  protocol: 'http' | 'http2',
  defaultBody: object | string,
): Promise<ProviderServer> {
  const requests: ProviderRequest[] = [];
  const sessions: Http2Session[] = [];
  const sockets: Socket[] = [];
  const responses: { status: number; body: object | string }[] = [];

  async function handleRequest(
    request: Readable & { url?: string; headers: IncomingHttpHeaders },
    response: { statusCode: number; end(body: string): unknown },
  ): Promise<void> {
    requests.push({ path: request.url ?? '', headers: request.headers, body: await text(request) });
    const { status, body } = responses.shift() ?? { status: 200, body: defaultBody };
    response.statusCode = status;
    response.end(typeof body === 'string' ? body : JSON.stringify(body));
  }

  const server = protocol === 'http2' ? createHttp2Server() : createHttpServer();
  server.addListener('request', handleRequest);
  server.addListener('session', (session: Http2Session) => sessions.push(session));
  server.addListener('connection', (socket: Socket) => sockets.push(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    server.close();
  });

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    sessions,
    enqueueResponse: (status, body) => responses.push({ status, body }),
  };
}
