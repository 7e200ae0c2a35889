import type { Express } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Socket } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import type { AppContext } from './context.js';
import { attributeToSetting } from './entry-point.js';
import { handleClientError } from './http/client-error.js';
import { deleteAbandonedUploads } from './http/uploads.js';
import type { JobRunner } from './jobs/job-runner.js';
import { getListeningPort } from './lib/listening-port.js';

/** Above a proxy's usual idle timeout, so that it never reuses a connection as the server closes it. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/**
 * Serves `app`, runs the jobs and returns the bound port. SIGINT and SIGTERM give work in progress
 * `SHUTDOWN_TIMEOUT_MS` to finish, then exit.
 */
export async function startServer(
  app: Express,
  jobRunner: JobRunner,
  { config, database, logger }: AppContext,
): Promise<number> {
  await deleteAbandonedUploads(config);
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  server.on('clientError', handleClientError);
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.listen(config.port, config.host);
  await attributeToSetting('HOST and PORT', once(server, 'listening'));
  jobRunner.start();

  async function stopServer(): Promise<void> {
    if (!server.listening) return;
    const completion = Promise.all([once(server.close(), 'close'), jobRunner.stop()]);
    logger.info('Server stopping');
    // `close` ends only the keep-alive connections that are idle when it is called.
    setInterval(() => {
      server.closeIdleConnections();
      // Node does not count a connection as idle before its first request.
      for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    }, IDLE_CHECK_INTERVAL_MS);

    const outcome = await Promise.race([completion, setTimeout(SHUTDOWN_TIMEOUT_MS, 'timeout')]);
    if (outcome === 'timeout') logger.warn('Shutdown timed out with work in progress');
    await database.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void stopServer());
  return getListeningPort(server);
}
