import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';

import { HttpError } from './errors.js';

/** Limits each client IP address to `limit` requests in `windowMs`. */
export function createIpRateLimit(limit: number, windowMs: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new HttpError('rate_limited', `Request count exceeds ${limit} in ${windowMs} ms`));
    },
  });
}
