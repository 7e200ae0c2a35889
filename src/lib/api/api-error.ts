import { AxiosError } from 'axios';

import type { ErrorBody, ErrorCode } from './generated';

/** The server's codes, and those of requests that got no answer from it. */
export type ApiErrorCode = ErrorCode | 'network_error' | 'timeout' | 'unexpected_response';

/** A failed request. Unlike an AxiosError it holds no headers, so it is safe to store or report. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The HTTP status, or null if there was no response. */
  readonly status: number | null;
  readonly reason: ErrorBody['reason'];

  constructor(
    code: ApiErrorCode,
    status: number | null,
    message: string,
    reason?: ErrorBody['reason'],
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.reason = reason;
  }
}

export function createApiError({
  code,
  message,
  response,
}: AxiosError<Partial<ErrorBody> | null>): ApiError {
  if (!response) {
    return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network_error', null, message);
  }
  // A proxy or captive portal answers without an ErrorBody.
  const { data, status } = response;
  return new ApiError(
    data?.code ?? 'unexpected_response',
    status,
    data?.message ?? message,
    data?.reason,
  );
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The rejection handler of a deletion: `not_found` means that the resource is already gone. */
export function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) throw error;
}

/** Returns whether the server's answer is missing, so that it may have applied the request. */
export function isOutcomeUnknown(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === null || error.code === 'unexpected_response')
  );
}

/** Returns whether the same request may succeed later: no response, 401, 408, 429 or 5xx. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  const { code, status } = error;
  return (
    status === null ||
    code === 'unexpected_response' ||
    status >= 500 ||
    [401, 408, 429].includes(status)
  );
}

/** Returns whether the server, or its proxy, was reached but could not serve the request. */
export function isServerError(error: unknown): boolean {
  const status = error instanceof ApiError ? (error.status ?? 0) : 0;
  return status >= 500 || status === 429;
}
