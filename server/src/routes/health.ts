import type { RequestHandler } from 'express';

import type { AppContext } from '../context.js';
import { checkDatabase } from '../database/database.js';
import type { JobRunner } from '../jobs/job-runner.js';

/** Leaves out SMTP and the catalog providers, which a restart cannot repair. */
export function createHealthCheck(
  { database, logger }: AppContext,
  jobRunner: JobRunner,
): RequestHandler {
  // The route has no rate limit, so concurrent requests share one write.
  let pendingCheck: Promise<void> | undefined;

  return async (_request, response) => {
    const failures = jobRunner.listUnhealthyJobs();
    try {
      pendingCheck ??= checkDatabase(database).finally(() => (pendingCheck = undefined));
      await pendingCheck;
    } catch (error) {
      logger.error({ err: error }, 'Health check failed');
      failures.unshift('database');
    }

    response.set('Cache-Control', 'no-store');
    if (failures.length === 0) response.json({ status: 'ok' });
    else response.status(503).json({ status: 'unavailable', failures });
  };
}
