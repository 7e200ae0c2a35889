import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

import { HttpError } from './errors.js';

/** Matches `192.0.2.1:5000` and `[2001:db8::1]:5000`. */
const ADDRESS_WITH_PORT_PATTERN = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Some proxies forward the client's port too, which differs for each connection. */
function getClientKey({ ip = '' }: Request): string {
  return ipKeyGenerator(ip.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2'));
}

/** Limits each client IP address to `limit` requests in `windowMs`. */
export function createIpRateLimit(limit: number, windowMs: number): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    keyGenerator: getClientKey,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => {
      next(new HttpError('rate_limited', `Request count exceeds ${limit} in ${windowMs} ms`));
    },
  });
}
