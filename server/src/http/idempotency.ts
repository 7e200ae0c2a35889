import type { Request } from 'express';
import { LRUCache } from 'lru-cache';

import { MINUTE_MS } from '../lib/time.js';
import { hashToken } from '../lib/tokens.js';

export const REPEAT_WINDOW_MS = 15 * MINUTE_MS;
const MAX_RESULT_COUNT = 20_000;

interface IdempotencyStore<Result> {
  /** Returns the result of an earlier copy of `request` that has succeeded or is still running. */
  findResult(request: Request): Promise<Result> | undefined;
  /** Calls `handle` unless `findResult` has a result. A failed request can be attempted again. */
  runOnce(request: Request, handle: () => Promise<Result>): Promise<Result>;
}

/**
 * Two writes are copies if their idempotency key, credentials, method, URL and body are equal. A
 * request without a key has no copies. Results can hold tokens, so they are kept in memory only.
 */
export function createIdempotencyStore<Result>(
  readKey: (request: Request) => string | undefined,
  isFailure: (result: Result) => boolean = () => false,
): IdempotencyStore<Result> {
  const results = new LRUCache<string, Promise<Result>>({
    max: MAX_RESULT_COUNT,
    ttl: REPEAT_WINDOW_MS,
  });

  function getFingerprint(request: Request): string | null {
    const key = readKey(request);
    const { method, originalUrl, headers } = request;
    if (!key || method === 'GET') return null;
    return hashToken(
      JSON.stringify([key, headers.authorization, method, originalUrl, request.body]),
    );
  }

  return {
    findResult(request) {
      const fingerprint = getFingerprint(request);
      return fingerprint ? results.get(fingerprint) : undefined;
    },
    runOnce(request, handle) {
      const fingerprint = getFingerprint(request);
      if (!fingerprint) return handle();
      const earlierResult = results.get(fingerprint);
      if (earlierResult) return earlierResult;

      const result = handle();
      results.set(fingerprint, result);
      result.then(
        (value) => isFailure(value) && results.delete(fingerprint),
        () => results.delete(fingerprint),
      );
      return result;
    },
  };
}
