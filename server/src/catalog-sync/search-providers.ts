import type { AppContext } from '../context.js';
import { CATEGORIES, type Category } from '../lib/catalog-enums.js';
import { normalizeText } from '../lib/text.js';
import type { CatalogTarget } from '../modules/catalog/storage/queries.js';
import type { CatalogProvider } from '../providers/catalog-provider.js';
import type { ProviderEntry } from '../providers/entries.js';
import { callProviders, rejectOnAbort } from './provider-calls.js';
import type { ProviderSearch } from './resolve-external-id.js';
import { searchTitle } from './search-title.js';
import { storeSummaries } from './store-catalog-entries.js';

interface ProviderMatches {
  /** The stored results of each provider that answered, in its order. */
  providerAnswers: CatalogTarget[][];
  failedProviders: CatalogProvider[];
  /** The searched categories of which no provider answered. */
  unavailableCategories: Category[];
}

function hasEveryWord(entry: ProviderEntry, query: string): boolean {
  const name = entry.targetType === 'item' ? entry.title : entry.name;
  const text = ` ${normalizeText([name, entry.subtitle].join(' '))}`;
  return normalizeText(query)
    .split(' ')
    .every((word) => text.includes(` ${word}`));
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
    .some((entry) => hasEveryWord(entry, query));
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
