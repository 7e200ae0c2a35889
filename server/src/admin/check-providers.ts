import { z } from 'zod';

import type { CatalogProvider, ProviderRequestOptions } from '../providers/catalog-provider.js';
import { getEntryName, type ProviderEntry } from '../providers/entries.js';
import { defineCommand } from './command.js';
import { describeProviders } from './providers.js';

const OPTIONS: ProviderRequestOptions = { priority: 'interactive' };

/** Names that each catalog is certain to have. */
const QUERIES_BY_PROVIDER: Record<string, string> = {
  tvmaze: 'Slow Horses',
  tmdb: '007',
  openlibrary: 'Brandon Sanderson',
  googlebooks: 'The Masque of the Red Death',
  musicbrainz: 'Radiohead',
  igdb: 'Grand Theft Auto VI',
  ticketmaster: 'Radiohead',
};

function formatName(entry: ProviderEntry): string {
  return JSON.stringify(getEntryName(entry));
}

async function checkFetch(provider: CatalogProvider, entry: ProviderEntry): Promise<string> {
  if (entry.targetType === 'creator') {
    const details = await provider.fetchCreator?.(entry, OPTIONS);
    if (details) return `works and events: ${details.items.length}`;
  } else {
    const item = await provider.fetchItem(entry, OPTIONS);
    if (item) return `dates: ${[...(item.releases ?? []), ...(item.episodes ?? [])].length}`;
  }
  throw new Error(`No details for ${formatName(entry)}`);
}

/** Sends the change feed or batch query on which refreshes depend. Returns whether there is one. */
async function checkRefreshQuery(
  provider: CatalogProvider,
  entries: ProviderEntry[],
): Promise<boolean> {
  const items = entries.filter((entry) => entry.targetType === 'item');
  const creators = entries.filter((entry) => entry.targetType === 'creator');
  const answers = await (provider.listChanges?.(OPTIONS) ??
    (entries[0]?.targetType === 'item'
      ? provider.fetchItems?.(items, OPTIONS)
      : provider.checkCreators?.(creators, OPTIONS)));
  return answers !== undefined;
}

/** Yields a line for each step that works, and throws at the first that does not. */
async function* checkProvider(provider: CatalogProvider, query: string): AsyncGenerator<string> {
  const entries = await provider.search(query, OPTIONS);
  const [entry] = entries;
  if (!entry) throw new Error(`No result for query ${JSON.stringify(query)}`);
  yield `ok: search for ${JSON.stringify(query)} (results: ${entries.length})`;
  yield `ok: fetch of ${formatName(entry)} (${await checkFetch(provider, entry)})`;
  if (await checkRefreshQuery(provider, entries)) yield 'ok: change feed or batch query';
}

export const checkProvidersCommand = defineCommand({
  usage: 'check-providers [query]',
  description: 'Make one search and one fetch at each enabled provider',
  argumentsSchema: z.tuple([z.string().trim().min(1).optional()]),
  async run([query], environment) {
    const failedNames: string[] = [];
    const report = await describeProviders(environment, async (provider) => {
      const providerQuery = query ?? QUERIES_BY_PROVIDER[provider.name] ?? provider.name;
      const lines: string[] = [];
      try {
        for await (const line of checkProvider(provider, providerQuery)) lines.push(line);
      } catch (error) {
        failedNames.push(provider.name);
        lines.push(`FAILED: ${error instanceof Error ? error.message : String(error)}`);
      }
      return lines;
    });
    if (failedNames.length > 0) throw new Error(`${report}\nFailed: ${failedNames.join(', ')}`);
    return report;
  },
});
