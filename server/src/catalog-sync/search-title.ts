import { normalizeTitle } from '../lib/text.js';
import { parseTitleQuery } from '../lib/title-query.js';
import type { CatalogProvider, ProviderSearchOptions } from '../providers/catalog-provider.js';
import type { ProviderEntry } from '../providers/entries.js';

function getEntryTitle(entry: ProviderEntry): string {
  return normalizeTitle(entry.targetType === 'item' ? entry.title : entry.name);
}

/**
 * Most providers find nothing when a year or a category word follows the title. Unless `provider`
 * finds the title for `query` as typed, it is asked again without those words.
 */
export async function searchTitle(
  provider: CatalogProvider,
  query: string,
  options: ProviderSearchOptions,
): Promise<ProviderEntry[]> {
  const entries = await provider.search(query, options);
  const { title, category } = parseTitleQuery(query);
  if (title === query || (category && !provider.categories.includes(category))) return entries;

  const expectedTitles = [query, title].map(normalizeTitle);
  if (entries.some((entry) => expectedTitles.includes(getEntryTitle(entry)))) return entries;
  return [...entries, ...(await provider.search(title, options))];
}
