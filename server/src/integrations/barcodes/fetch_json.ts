import type { z } from 'zod';

export class SourceResponseError extends Error {
  /** Set when the source asked for a pause. */
  readonly retryAfterSeconds: number | null;

  constructor(response: Response) {
    super(`barcode source responded with status ${response.status}`);
    const seconds = Number(response.headers.get('retry-after'));
    this.retryAfterSeconds = seconds > 0 ? seconds : null;
  }
}

interface JsonRequest<Body> {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  schema: z.ZodType<Body>;
  /** The statuses whose body is an answer. Defaults to 200. */
  expectedStatuses?: number[];
}

/** Rejects on any other status, and on a body that does not match `schema`, such as an HTML page. */
export async function fetchJson<Body>(request: JsonRequest<Body>): Promise<Body> {
  const { url, headers, signal, schema, expectedStatuses = [200] } = request;
  const response = await fetch(url, {
    headers: { accept: 'application/json', ...headers },
    signal,
  });
  if (!expectedStatuses.includes(response.status)) {
    await response.body?.cancel();
    throw new SourceResponseError(response);
  }
  return schema.parse(await response.json());
}
