import type { ErrorRequestHandler, Request, Response } from 'express';
import type { Logger } from 'pino';
import { ZodError } from 'zod';

import { HttpError } from './errors.js';

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (error instanceof ZodError) {
    const problems = error.issues
      .slice(0, 5)
      .map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    return new HttpError('invalid_request', problems.join('; '));
  }

  // Express and its body parsers signal a malformed request with a 4xx `status`.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 413) {
    return new HttpError('payload_too_large', 'Request body exceeds the size limit');
  }
  if (status < 500) return new HttpError('invalid_request', 'Request URL or body is malformed');
  return new HttpError('internal_error', 'Unexpected server error');
}

/** Logs unexpected errors and passes every error to `sendError` as an `HttpError`. */
export function createErrorHandler(
  logger: Logger,
  sendError: (error: HttpError, response: Response, request: Request) => unknown,
): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    const httpError = convertToHttpError(error);
    if (httpError.code === 'internal_error') logger.error({ err: error }, 'Request failed');
    if (response.headersSent) {
      // Express closes the connection and prints this error unredacted, so `error` is withheld.
      next(httpError);
      return;
    }
    return sendError(httpError, response, request);
  };
}
