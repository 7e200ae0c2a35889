import type { AppContext } from '../context.js';
import { CATEGORIES, type Category } from '../lib/catalog-enums.js';
import { normalizeText, normalizeTitle } from '../lib/text.js';
import { parseTitleQuery } from '../lib/title-query.js';
import type { CatalogTarget } from '../modules/catalog/storage/queries.js';
import type { CatalogProvider, ProviderSearchOptions } from '../providers/catalog-provider.js';
import { getEntryName, type ProviderEntry } from '../providers/entries.js';
import { callProviders, rejectOnAbort } from './provider-calls.js';
import { storeSummaries } from './store-catalog-entries.js';

export interface ProviderSearch {
  providers: CatalogProvider[];
  options: ProviderSearchOptions & { signal: AbortSignal };
}

interface ProviderMatches {
  /** The stored results of each provider that answered, in its order. */
  providerAnswers: CatalogTarget[][];
  failedProviders: CatalogProvider[];
  /** The searched categories of which no provider answered. */
  unavailableCategories: Category[];
}

function isCloseMatch(entry: ProviderEntry, query: string): boolean {
  const text = ` ${normalizeText([getEntryName(entry), entry.subtitle].join(' '))}`;
  return normalizeText(query)
    .split(' ')
    .every((word) => text.includes(` ${word}`));
}

/**
 * Most providers find nothing when a year or a category word follows the title. Unless `provider`
 * finds the title for `query` as typed, it is asked again without those words.
 */
async function searchTitle(
  provider: CatalogProvider,
  query: string,
  options: ProviderSearchOptions,
): Promise<ProviderEntry[]> {
  const entries = await provider.search(query, options);
  const { title, category } = parseTitleQuery(query);
  if (title === query || (category && !provider.categories.includes(category))) return entries;

  const expectedTitles = [query, title].map(normalizeTitle);
  const foundTitles = entries.map(getEntryName).map(normalizeTitle);
  if (foundTitles.some((foundTitle) => expectedTitles.includes(foundTitle))) return entries;
  return [...entries, ...(await provider.search(title, options))];
}

/**
 * Searches the providers of `category`, or all. A provider with `isSearchFallback` is asked only
 * for its own category, or when the others have no close match or do not cover that category.
 */
export async function searchProviders(
  context: AppContext,
  { providers: enabledProviders, options }: ProviderSearch,
  query: string,
  category: Category | undefined,
): Promise<ProviderMatches> {
  const providers = enabledProviders.filter(
    ({ categories }) => !category || categories.includes(category),
  );
  const entriesByProvider = new Map<CatalogProvider, ProviderEntry[]>();
  const searchProvider = async (provider: CatalogProvider): Promise<CatalogTarget[]> => {
    const entries = await rejectOnAbort(searchTitle(provider, query, options), options.signal);
    const targets = await storeSummaries(context, provider.name, entries);
    entriesByProvider.set(provider, entries);
    return targets;
  };
  const isAnswered = (searchedCategory: Category): boolean =>
    [...entriesByProvider.keys()].some(({ categories }) => categories.includes(searchedCategory));

  const fallbackProviders = category
    ? []
    : providers.filter((provider) => provider.isSearchFallback);
  const primaryProviders = providers.filter((provider) => !fallbackProviders.includes(provider));
  const primary = await callProviders(context, primaryProviders, searchProvider);
  const hasCloseMatch = [...entriesByProvider.values()]
    .flat()
    .some((entry) => isCloseMatch(entry, query));
  const fallback = await callProviders(
    context,
    fallbackProviders.filter(({ categories }) => !hasCloseMatch || !categories.every(isAnswered)),
    searchProvider,
  );

  const failedProviders = [...primary.failedProviders, ...fallback.failedProviders];
  const failedCategories = failedProviders.flatMap(({ categories }) => categories);
  return {
    providerAnswers: [...primary.values, ...fallback.values],
    failedProviders,
    unavailableCategories: (category ? [category] : CATEGORIES).filter(
      (searchedCategory) =>
        failedCategories.includes(searchedCategory) && !isAnswered(searchedCategory),
    ),
  };
}
