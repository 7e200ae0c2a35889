import type { RequestHandler } from 'express';

import type { AppContext } from '../context.js';

/** Checks only the database, because a restart cannot repair SMTP or a catalog provider. */
export function createHealthCheck({ database, logger }: AppContext): RequestHandler {
  return async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      await database.models.User.findOne({ attributes: ['id'] });
      response.json({ status: 'ok' });
    } catch (error) {
      logger.error({ err: error }, 'Health check failed');
      response.status(503).json({ status: 'unavailable' });
    }
  };
}
