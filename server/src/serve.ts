import type { Express } from 'express';
import { once } from 'node:events';

import type { AppContext } from './context.js';
import type { JobRunner } from './jobs/job-runner.js';

/** Serves `app` and runs the jobs. SIGINT and SIGTERM let work in progress finish, then exit. */
export async function startServer(
  app: Express,
  jobRunner: JobRunner,
  context: AppContext,
): Promise<void> {
  const server = app.listen(context.config.port);
  await once(server, 'listening');
  jobRunner.start();

  async function stopServer(): Promise<void> {
    if (!server.listening) return;
    await Promise.all([once(server.close(), 'close'), jobRunner.stop()]);
    await context.database.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer());
}
