import type { Logger } from 'pino';

import type { PurchaseVerifier } from './billing/purchase-verifier.js';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import type { Clock } from './lib/clock.js';
import type { MailTransport } from './mail/transport.js';
import type { CatalogProvider } from './providers/catalog-provider.js';
import type { PushGateway } from './push/push-gateway.js';

/** The dependencies that an entry point builds and hands to routes, commands and jobs. */
export interface AppContext {
  config: Config;
  database: Database;
  clock: Clock;
  logger: Logger;
  mailTransport: MailTransport;
  pushGateway: PushGateway;
  purchaseVerifier: PurchaseVerifier;
  catalogProviders: CatalogProvider[];
}
