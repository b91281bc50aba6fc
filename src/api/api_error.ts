import { isAxiosError } from 'axios';
import { z } from 'zod';

export const NETWORK_ERROR_CODE = 'network_error';

/** A failed request. `status` is 0 when no response came, or the response was not the API's. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
    /** The delay that the `Retry-After` header asks for. */
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export function createNetworkError(message: string): ApiError {
  return new ApiError(0, NETWORK_ERROR_CODE, message);
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.unknown()).optional(),
});

/**
 * An error page from a proxy or a captive portal becomes a network error. A proxy's 413 does not,
 * because repeating that request would block the queue for ever.
 */
export function toApiError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  const { response } = error;
  const body = errorBodySchema.safeParse(response?.data).data;
  if (response?.status === 413 && !body)
    return new ApiError(413, 'payload_too_large', error.message);
  if (!response || !body) return createNetworkError(error.message);

  const retryAfterMs = (Number(response.headers['retry-after']) || 0) * 1000;
  return new ApiError(response.status, body.code, body.message, body.details, retryAfterMs);
}

/** Throws a network error unless `body` has the shape that the API sends. */
export function parseResponse<Output>(schema: z.ZodType<Output>, body: unknown): Output {
  const result = schema.safeParse(body);
  if (!result.success) throw createNetworkError(`Unexpected response: ${result.error.message}`);
  return result.data;
}

/** Returns the JSON of a response that did not pass through axios, or throws its `ApiError`. */
export function parseTextResponse(status: number, text: string): unknown {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    throw createNetworkError(`The response with status ${status} is not JSON.`);
  }
  if (status === 200) return json;
  const { code, message, details } = parseResponse(errorBodySchema, json);
  throw new ApiError(status, code, message, details);
}
