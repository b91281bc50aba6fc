import { once } from 'node:events';
import { connect, type ClientHttp2Session, type OutgoingHttpHeaders } from 'node:http2';
import { text } from 'node:stream/consumers';

export interface Http2Response {
  status: number;
  body: string;
}

export type Http2Request = (headers: OutgoingHttpHeaders, body: string) => Promise<Http2Response>;

/** Sends requests over one reused connection, and reconnects after GOAWAY or a failure. */
export function createHttp2Client(origin: string, timeoutMs: number): Http2Request {
  let session: ClientHttp2Session | undefined;

  function getSession(): ClientHttp2Session {
    if (session && !session.closed && !session.destroyed) return session;
    session = connect(origin);
    // A session error also fails each open stream, which reports it to the caller.
    session.on('error', () => undefined);
    session.unref();
    return session;
  }

  return async (headers, body) => {
    const requestSession = getSession();
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const stream = requestSession.request(headers, { signal });
      stream.end(body);
      const [[responseHeaders], responseBody] = await Promise.all([
        once(stream, 'response', { signal }),
        text(stream),
      ]);
      return { status: Number(responseHeaders[':status']), body: responseBody };
    } catch (error) {
      // A connection that a firewall dropped silently would time out on every later request.
      requestSession.close();
      throw error;
    }
  };
}
