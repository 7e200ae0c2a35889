import express, { Router } from 'express';

import type { AppContext } from '../context.js';
import { HttpError } from '../http/errors.js';
import { createMergedIdResolver } from './merged-id-param.js';
import type { Route } from './route.js';

export const API_BASE_PATH = '/api/v1';
const MAX_BODY_SIZE = '1mb';

export function createApiRouter(context: AppContext, routes: Route[]): Router {
  const router = Router();
  router.use(express.json({ limit: MAX_BODY_SIZE }));
  router.param('id', createMergedIdResolver(context.database));
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) =>
      route.respond(context, request, response.set('Cache-Control', 'no-store')),
    );
  }
  router.use((request) => {
    throw new HttpError('not_found', `No route matches this ${request.method} request`);
  });
  return router;
}
