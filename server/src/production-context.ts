import path from 'node:path';

import { refusingPurchaseVerifier } from './billing/purchase-verifier.js';
import { readConfig, type Environment } from './config.js';
import type { AppContext } from './context.js';
import { lockDatabase } from './database/connection.js';
import { openDatabase } from './database/database.js';
import { attributeToSetting } from './entry-point.js';
import { systemClock } from './lib/clock.js';
import { createLogger } from './logger.js';
import { createSmtpTransport } from './mail/transport.js';
import { attachGazetteer } from './modules/catalog/cities/gazetteer-service.js';
import { createCatalogProviders } from './providers/create-catalog-providers.js';
import { PollingPushGateway } from './push/push-gateway.js';

/** Validates the settings in `environment`, and locks, opens and migrates the database. */
export async function createProductionContext(environment: Environment): Promise<AppContext> {
  const config = readConfig(environment);
  await attributeToSetting('DATABASE_PATH', lockDatabase(config.databasePath));
  const database = await attributeToSetting('DATABASE_PATH', openDatabase(config.databasePath));
  const catalogProviders = createCatalogProviders(environment, {
    config,
    database,
    clock: systemClock,
  });
  await attachGazetteer(database, path.dirname(config.databasePath));
  return {
    config,
    database,
    catalogProviders,
    clock: systemClock,
    logger: createLogger(config.logLevel),
    mailTransport: createSmtpTransport(config),
    pushGateway: new PollingPushGateway(),
    purchaseVerifier: refusingPurchaseVerifier,
  };
}
