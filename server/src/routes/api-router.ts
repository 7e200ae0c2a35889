import express, { Router } from 'express';

import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { createIdempotencyStore } from '../http/idempotency.js';
import { sendJson } from '../http/json-response.js';
import { formatInstant } from '../lib/time.js';
import { createMergedIdResolver } from './merged-id-param.js';
import type { Route } from './route.js';

export const API_BASE_PATH = '/api/v1';
const MAX_BODY_SIZE = '1mb';

export function createApiRouter(context: AppContext, routes: Route[]): Router {
  const idempotencyStore = createIdempotencyStore((request) => request.get('Idempotency-Key'));
  const router = Router();
  router.use(express.json({ limit: MAX_BODY_SIZE }));
  router.param('id', createMergedIdResolver(context.database));
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      response.set('Cache-Control', 'no-store');
      const body = await idempotencyStore.runOnce(request, () =>
        route.handleRequest(context, request, response),
      );
      // A device corrects `updatedAt` by it. The standard `Date` header has only whole seconds.
      response.set('Server-Time', formatInstant(context.clock.getNow()));
      if (route.response) await sendJson(response.status(route.status), body);
      else response.status(route.status).end();
    });
  }
  router.use((request) => {
    throw new HttpError('not_found', `No route matches this ${request.method} request`);
  });
  return router;
}
