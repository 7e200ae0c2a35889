import { readConfig, type Environment } from '../config.js';
import type { Database } from '../database/database.js';
import { systemClock } from '../lib/clock.js';
import type { CatalogProvider } from '../providers/catalog-provider.js';
import { createCatalogProviders } from '../providers/create-catalog-providers.js';
import { runWithDatabase } from './command.js';

/** Returns each enabled provider's name, followed by the indented lines from `describeProvider`. */
export function describeProviders(
  environment: Environment,
  describeProvider: (provider: CatalogProvider, database: Database) => Promise<string[]>,
): Promise<string> {
  return runWithDatabase(environment, async (database) => {
    const context = { config: readConfig(environment), database, clock: systemClock };
    const sections = createCatalogProviders(environment, context).map(async (provider) =>
      [provider.name, ...(await describeProvider(provider, database))].join('\n  '),
    );
    return (await Promise.all(sections)).join('\n');
  });
}
