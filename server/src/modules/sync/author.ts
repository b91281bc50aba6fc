import type { FastifyRequest } from 'fastify';
import { getSession } from '../../http/authentication.ts';
import { writeHeadersSchema } from './schemas.ts';

/** Who writes, and the sync headers of their request. */
export interface Author {
  userId: string;
  /** Identifies the device. A job has none. */
  sessionId?: string;
  idempotencyKey?: string;
  epoch?: string;
}

/** The route must declare `writeHeadersSchema`. */
export function getAuthor(request: FastifyRequest): Author {
  const headers = writeHeadersSchema.parse(request.headers);
  const session = getSession(request);
  return {
    userId: session.user.id,
    sessionId: session.id,
    idempotencyKey: headers['idempotency-key'],
    epoch: headers['sync-epoch'],
  };
}
