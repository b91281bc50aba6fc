import type { FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import type { App } from '../area.ts';
import {
  getErrorCode,
  isEncodingError,
  isLockError,
  isUnavailableError,
  UNIQUE_VIOLATION,
} from '../database/errors.ts';
import { ApiError } from './api_error.ts';

const MAX_REPORTED_ISSUES = 20;
const RETRY_DETAILS = { retryAfterSeconds: 1 };

function convertDatabaseError(error: unknown): ApiError | undefined {
  if (isLockError(error)) {
    return new ApiError('collection_busy', 'Another write holds the lock.', RETRY_DETAILS);
  }
  if (isUnavailableError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable.', RETRY_DETAILS);
  }
  if (isEncodingError(error)) {
    return new ApiError('invalid_request', 'Text must not contain a NUL character.');
  }
  if (getErrorCode(error) === UNIQUE_VIOLATION) {
    return new ApiError('duplicate_id', 'A row with this id already exists.');
  }
  return undefined;
}

/** Converts an error that Fastify or one of its plugins raised about the request. */
function convertRequestError(error: unknown): ApiError | undefined {
  if (hasZodFastifySchemaValidationErrors(error)) {
    const summary = error.validation
      .slice(0, MAX_REPORTED_ISSUES)
      .map(({ instancePath, message }) => `${instancePath.slice(1) || 'request'}: ${message}`);
    return new ApiError('invalid_request', summary.join('; '));
  }
  if (!(error instanceof Error && 'statusCode' in error)) return undefined;
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (Number(error.statusCode) < 500) return new ApiError('invalid_request', error.message);
  return undefined;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  return (
    convertRequestError(error) ??
    convertDatabaseError(error) ??
    new ApiError('internal_error', 'The server failed to handle the request.')
  );
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message, details } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (details?.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  reply.status(statusCode).type('application/json').send({ code, message, details });
}

export function registerErrorHandlers(app: App): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches this path.`);
  });
}
