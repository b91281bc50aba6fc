import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorCode } from '../domain/error_codes.ts';
import { toApiError } from '../http/error_handler.ts';
import { sendPage } from './rendering.ts';

interface ErrorText {
  title: string;
  message: string;
}

const ERROR_TEXTS: Partial<Record<ErrorCode, ErrorText>> = {
  not_found: {
    title: 'Nothing to see here',
    message: 'This page is private, or it no longer exists.',
  },
  invalid_request: {
    title: 'That address is not right',
    message: 'Part of the link is missing or mistyped. Check it and try again.',
  },
  unauthenticated: { title: 'Please sign in', message: 'Your sign-in has ended.' },
  forbidden: { title: 'That is not allowed', message: 'Go back, reload the page and try again.' },
  rate_limited: { title: 'Too many attempts', message: 'Wait a while, then try again.' },
};

const SERVER_ERROR_TEXT: ErrorText = {
  title: 'Something went wrong',
  message: 'The problem is on our side. Try again in a moment.',
};

export function sendErrorPage(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'page failed');
  const fallbackText = statusCode < 500 ? ERROR_TEXTS.invalid_request : undefined;
  sendPage(reply.status(statusCode), 'message', {
    ...(ERROR_TEXTS[code] ?? fallbackText ?? SERVER_ERROR_TEXT),
    iconName: code === 'not_found' ? 'lock-outline' : 'alert-circle-outline',
    offersSignIn: request.session === null && (code === 'not_found' || code === 'unauthenticated'),
  });
}
