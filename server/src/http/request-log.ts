import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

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
