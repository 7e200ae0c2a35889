import type { Request, RequestHandler } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Logger } from 'pino';

import { HttpError } from './errors.js';

function getRoutePattern({ route }: { route?: { path: string } }): string | undefined {
  return route?.path;
}

/** Logs the route pattern instead of the URL, whose path and query can hold tokens. */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      logger.info(
        {
          method: request.method,
          route: getRoutePattern(request),
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'Request completed',
      );
    });
    next();
  };
}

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
