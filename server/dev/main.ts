import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.js';
import { readConfig } from '../src/config.js';
import type { AppContext } from '../src/context.js';
import { openDatabase } from '../src/database/database.js';
import { API_BASE_PATH } from '../src/routes/api-router.js';
import { instantSchema } from '../src/http/schemas.js';
import { jobs } from '../src/jobs/index.js';
import { createJobRunner } from '../src/jobs/job-runner.js';
import { createLogger } from '../src/logger.js';
import { createSmtpTransport } from '../src/mail/transport.js';
import { attachGazetteer } from '../src/modules/catalog/cities/gazetteer-service.js';
import { createCatalogProviders } from '../src/providers/create-catalog-providers.js';
import { startServer } from '../src/serve.js';
import { AdjustableClock } from './adjustable-clock.js';
import { createCatalogRoutes } from './catalog/catalog-routes.js';
import { createFakeCatalogProvider } from './catalog/fake-catalog-provider.js';
import { FakePurchaseVerifier } from './fake-purchase-verifier.js';
import { startMailInbox } from './mail-inbox.js';
import { RecordingPushGateway } from './recording-push-gateway.js';
import {
  createAccountRoutes,
  createClockRoutes,
  createMailRoutes,
  createPushRoutes,
  handleValidationError,
} from './routes.js';
import { seedDatabase } from './seed/seed-database.js';
import { DATA_DIRECTORY, getDevEnvironment } from './settings.js';

const port = Number(process.env.PORT ?? 3000);
const inbox = await startMailInbox();
const environment = getDevEnvironment(port, inbox.smtpUrl);
const config = readConfig(environment);
const clock = new AdjustableClock();
if (environment.START_TIME) clock.setNow(Date.parse(instantSchema.parse(environment.START_TIME)));
const pushGateway = new RecordingPushGateway();
const database = await openDatabase(config.databasePath);
// Every dev and test database shares one gazetteer file, so only the first start builds it.
await attachGazetteer(database, DATA_DIRECTORY);
const fakeProvider = environment.CATALOG_PROVIDERS
  ? null
  : await createFakeCatalogProvider({ config, database, clock });
const context: AppContext = {
  config,
  clock,
  pushGateway,
  purchaseVerifier: new FakePurchaseVerifier(clock),
  logger: createLogger(config.logLevel),
  mailTransport: createSmtpTransport(config),
  catalogProviders: fakeProvider
    ? [fakeProvider]
    : createCatalogProviders(environment, { config, database, clock }),
  database,
};
if (!environment.SKIP_SEEDING) await seedDatabase(context, fakeProvider);
const jobRunner = createJobRunner(context, jobs);

// The browser preview has its own origin, which only the dev entry allows.
const app = express().use(cors({ exposedHeaders: 'Server-Time' }));
app.use('/dev', express.json());
app.use('/dev', createAccountRoutes(context));
if (fakeProvider) app.use('/dev', createCatalogRoutes(context, fakeProvider, jobRunner));
app.use('/dev', createClockRoutes(clock, jobRunner));
app.use('/dev', createMailRoutes(inbox));
app.use('/dev', createPushRoutes(pushGateway));
app.use('/dev', handleValidationError);
app.use(createApp(context, jobRunner));

await startServer(app, jobRunner, context);
console.log(`Morrow API:        ${config.publicUrl}${API_BASE_PATH}`);
console.log(`Morrow website:    ${config.publicUrl}`);
console.log(`Morrow mail inbox: ${config.publicUrl}/dev/mail`);
