import { once } from 'node:events';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { createApp } from '../src/app.js';
import { refusingPurchaseVerifier } from '../src/billing/purchase-verifier.js';
import { readConfig } from '../src/config.js';
import type { AppContext } from '../src/context.js';
import { API_BASE_PATH } from '../src/routes/api-router.js';
import { jobs } from '../src/jobs/index.js';
import { createJobRunner } from '../src/jobs/job-runner.js';
import { createLogger } from '../src/logger.js';
import type { MailMessage } from '../src/mail/transport.js';
import { PollingPushGateway } from '../src/push/push-gateway.js';
import { acquireTestDatabase, openDatabaseFile } from './migrated-database.js';

/** A Monday. */
const DEFAULT_NOW = '2027-02-01T12:00:00Z';

interface TestServerOptions extends Partial<AppContext> {
  now?: string;
  settings?: Record<string, string>;
}

/** Serves the app on a migrated temporary database, with a stopped clock, until the test ends. */
export async function startTestServer({
  now = DEFAULT_NOW,
  settings,
  ...dependencies
}: TestServerOptions = {}) {
  const { database, databasePath } = await (settings?.DATABASE_PATH
    ? openDatabaseFile(settings.DATABASE_PATH)
    : acquireTestDatabase());
  const config = readConfig({
    DATABASE_PATH: databasePath,
    PUBLIC_URL: 'https://morrow.example',
    SMTP_URL: 'smtp://127.0.0.1',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    // The clock is stopped, so a whole test falls within one minute.
    SEARCHES_PER_MINUTE: '10000',
    ...settings,
  });
  const sentMail: MailMessage[] = [];
  let currentInstant = Date.parse(now);
  const context: AppContext = {
    config,
    clock: { getNow: () => currentInstant },
    logger: createLogger(config.logLevel),
    mailTransport: {
      sendMail: async (message) => sentMail.push(message),
      verify: async () => true,
    },
    pushGateway: new PollingPushGateway(),
    purchaseVerifier: refusingPurchaseVerifier,
    catalogProviders: [],
    database,
    ...dependencies,
  };

  const jobRunner = createJobRunner(context, jobs);
  const httpServer = createApp(context, jobRunner).listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const origin = `http://127.0.0.1:${httpServer.address().port}`;
  onTestFinished(() => httpServer.close().closeAllConnections());

  return {
    context,
    origin,
    /** Oldest first. */
    sentMail,
    /** Paths are relative to `/api/v1`. */
    createApiClient: (sessionToken?: string) => {
      const client = supertest.agent(`${origin}${API_BASE_PATH}`);
      return sessionToken ? client.auth(sessionToken, { type: 'bearer' }) : client;
    },
    setNow: (instant: string) => {
      currentInstant = Date.parse(instant);
    },
    /** Sets the clock and runs every job once, as a restarted server would. */
    runJobsAt: async (instant: string) => {
      currentInstant = Date.parse(instant);
      await jobRunner.runAllJobs();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
