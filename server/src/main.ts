import path from 'node:path';

import { createApp } from './app.js';
import { refusingPurchaseVerifier } from './billing/purchase-verifier.js';
import { readConfig } from './config.js';
import type { AppContext } from './context.js';
import { openDatabase } from './database/database.js';
import { jobs } from './jobs/index.js';
import { createJobRunner } from './jobs/job-runner.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './logger.js';
import { createSmtpTransport } from './mail/transport.js';
import { attachGazetteer } from './modules/cities/gazetteer-service.js';
import { PollingPushGateway } from './push/polling-push-gateway.js';
import { createCatalogProviders } from './providers/create-catalog-providers.js';
import { startServer } from './serve.js';

const config = readConfig(process.env);
const context: AppContext = {
  config,
  clock: systemClock,
  logger: createLogger(config.logLevel),
  mailTransport: createSmtpTransport(config),
  pushGateway: new PollingPushGateway(),
  purchaseVerifier: refusingPurchaseVerifier,
  catalogProviders: createCatalogProviders(process.env, { config, clock: systemClock }),
  database: await openDatabase(config.databasePath),
};

await attachGazetteer(context.database, path.dirname(config.databasePath));
await startServer(createApp(context), createJobRunner(context, jobs), context);
context.logger.info({ port: config.port }, 'Server listening');
