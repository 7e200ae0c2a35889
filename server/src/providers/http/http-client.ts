import ky, { HTTPError } from 'ky';
import { z } from 'zod';

import { ProviderNotFoundError, type ProviderRequestOptions } from '../catalog-provider.js';
import { QuotaExceededError, type QuotaContext } from './daily-quota.js';
import { BodyTooLargeError, bufferResponse, getPauseMs } from './read-response.js';
import type { RequestLimiter, RequestLimits } from './request-limiter.js';

const RETRY_LIMIT = 2;

/** What every adapter needs to reach its provider. */
export interface ProviderConnection extends QuotaContext {
  baseUrl: string;
  userAgent: string;
  createLimiter: (limits: RequestLimits, context: QuotaContext) => RequestLimiter;
}

interface HttpClientOptions {
  limits: RequestLimits;
  headers?: Record<string, string>;
  /** Sent with every request. */
  query?: Record<string, string>;
  /** Applies to each attempt and excludes the time spent in the queue. */
  timeoutMs?: number;
  /** Multiplied by the number of the retry, unless the response has `Retry-After`. */
  retryDelayMs?: number;
}

interface RequestContent {
  /** An array repeats its parameter. */
  query?: Record<string, string | number | string[]>;
  headers?: Record<string, string>;
  /** Makes the request a POST. */
  body?: string | URLSearchParams;
}

/** `path` is relative to `baseUrl`. It appears in error messages, so it must not contain a credential. */
type JsonRequest<Body> = [
  path: string,
  schema: z.ZodType<Body>,
  options: ProviderRequestOptions,
  content?: RequestContent,
];

export interface HttpClient {
  /** Rejects with `ProviderRequestError` on any failure. */
  fetchJson<Body>(...request: JsonRequest<Body>): Promise<Body>;
  /** Like `fetchJson`, but resolves to null on status 404. */
  findJson<Body>(...request: JsonRequest<Body>): Promise<Body | null>;
}

/** Has no `cause`, URL or response body, each of which can contain a credential. */
export class ProviderRequestError extends Error {
  constructor(
    message: string,
    readonly status?: number,
  ) {
    super(message);
  }
}

/** Returns `record`, or throws `ProviderNotFoundError` when the lookup of `id` found none. */
export function requireRecord<Value>(record: Value | null | undefined, id: string): Value {
  if (!record) throw new ProviderNotFoundError(`The provider has no record with id ${id}`);
  return record;
}

function isPermanentFailure(error: unknown): error is Error {
  return error instanceof QuotaExceededError || error instanceof BodyTooLargeError;
}

function describeFailure(error: unknown): string {
  if (error instanceof HTTPError) return `status ${error.response.status}`;
  if (isPermanentFailure(error)) return error.message;
  if (error instanceof z.ZodError) return `invalid body: ${z.prettifyError(error)}`;
  if (error instanceof SyntaxError) return 'body is not JSON';
  if (error instanceof TypeError) return 'network error';
  return error instanceof Error ? error.name : 'aborted';
}

/** Creates the rate-limited JSON client of one provider. Every retry counts against `limits`. */
export function createHttpClient(
  connection: ProviderConnection,
  { limits, timeoutMs = 10_000, retryDelayMs = 1000, ...defaults }: HttpClientOptions,
): HttpClient {
  const { name, baseUrl, userAgent } = connection;
  const limiter = connection.createLimiter(limits, connection);

  /** ky's timeout ends when `fetch` resolves, so reading the body here puts it under the timeout. */
  const fetchWithBody: typeof fetch = async (input, init) => {
    const response = await fetch(input, init);
    limiter.pauseRequests(getPauseMs(response, connection.clock.getNow()));
    return bufferResponse(response, (input as Request).signal);
  };

  const sendRequest = ky.create({
    prefixUrl: baseUrl,
    headers: { 'user-agent': userAgent, ...defaults.headers },
    timeout: timeoutMs,
    fetch: fetchWithBody,
    retry: {
      limit: RETRY_LIMIT,
      methods: ['get', 'post'],
      // The limiter waits for `Retry-After`, for the provider's whole queue.
      maxRetryAfter: 0,
      delay: (retryCount) => retryCount * retryDelayMs,
      shouldRetry: ({ error }) => (isPermanentFailure(error) ? false : undefined),
    },
  });

  const fetchJson: HttpClient['fetchJson'] = async (path, schema, options, content = {}) => {
    const { query, headers = {}, body } = content;
    const searchParams = Object.entries({ ...defaults.query, ...query }).flatMap(([key, values]) =>
      [values].flat().map((value) => [key, value]),
    );
    try {
      const response = sendRequest(path, {
        method: body === undefined ? 'get' : 'post',
        searchParams,
        headers,
        body,
        signal: options.signal,
        hooks: { beforeRequest: [() => limiter.acquirePermit(options)] },
      });
      return schema.parse(await response.json());
    } catch (error) {
      throw new ProviderRequestError(
        `${name} request for ${path} failed: ${describeFailure(error)}`,
        error instanceof HTTPError ? error.response.status : undefined,
      );
    }
  };

  return {
    fetchJson,
    findJson: (...request) =>
      fetchJson(...request).catch((error: unknown) => {
        if (error instanceof ProviderRequestError && error.status === 404) return null;
        throw error;
      }),
  };
}
