import { setMaxListeners } from 'node:events';

import type { AppContext } from '../context.js';
import type { User } from '../database/models/accounts.js';
import { HttpError } from '../http/errors.js';
import { CATEGORIES, type Category } from '../lib/catalog-enums.js';
import { createViewer, type Viewer } from '../lib/viewer.js';
import { assertProvidersAnswered, rejectOnAbort } from './provider-calls.js';
import type { CatalogTarget } from '../modules/catalog/storage/queries.js';
import { searchLocalIndex } from '../modules/catalog/search/queries.js';
import { listSearchCredits, listSearchResults } from '../modules/lists/search/queries.js';
import { getSearchScope, rankResults } from '../modules/lists/search/ranking.js';
import type { SearchQuery, SearchResults } from '../modules/lists/search/schemas.js';
import { searchCustomItems } from '../modules/tracking/custom-items/queries.js';
import type { ParsedLink } from '../providers/links/link-builders.js';
import { parseCatalogLink, parseOwnLink } from '../providers/links/parse-catalog-link.js';
import { ensureDetails } from './ensure-details.js';
import { resolveExternalIds } from './resolve-external-ids.js';
import { runLimitedSearch } from './search-limit.js';
import { searchProviders, type ProviderSearch } from './search-providers.js';

/** Leaves time to store and rank the answers within 8 seconds. */
const PROVIDER_TIMEOUT_MS = 7000;
const MAX_PROVIDER_QUERY_LENGTH = 200;

type Matches = Omit<SearchResults, 'credits' | 'unconfiguredCategories'>;

const NO_MATCHES: Matches = { results: [], hasMoreEvents: false, unavailableCategories: [] };

interface Search extends ProviderSearch {
  context: AppContext;
  viewer: Viewer;
}

async function searchByText(search: Search, request: SearchQuery): Promise<Matches> {
  const { context, viewer } = search;
  const query = request.query.replace(/\s+/g, ' ').slice(0, MAX_PROVIDER_QUERY_LENGTH);

  const { providerAnswers, failedProviders, unavailableCategories } = await searchProviders(
    context,
    search,
    query,
    request.category,
  );
  const scope = getSearchScope(request.category, viewer.today);
  const localTargets = [
    ...(await searchCustomItems(context.database, viewer.userId, query, request.category)),
    ...(await searchLocalIndex(context.database, query, scope)),
  ];
  if (localTargets.length === 0 && providerAnswers.length === 0) {
    assertProvidersAnswered(failedProviders);
  }

  const targets = [...localTargets, ...providerAnswers.flat()];
  const results = await listSearchResults(context.database, viewer, targets);
  return {
    ...rankResults(results, providerAnswers, { ...request, query }),
    unavailableCategories,
  };
}

async function getLinkResults(search: Search, linkTarget: CatalogTarget): Promise<Matches> {
  const { context, viewer, providers, options } = search;
  const target =
    providers.length === 0
      ? linkTarget
      : await rejectOnAbort(
          ensureDetails(context, linkTarget, viewer.userId),
          options.signal,
        ).catch(() => linkTarget);
  const results = await listSearchResults(context.database, viewer, [target]);
  return { ...NO_MATCHES, results };
}

/** A link names its own category, so `request.category` does not apply. */
async function searchByLink(
  search: Search,
  request: SearchQuery,
  link: ParsedLink,
): Promise<Matches> {
  const searchByName = (query: string, category?: Category | null): Promise<Matches> =>
    searchByText(search, { ...request, query, category: category ?? undefined });
  if (link.kind === 'unsupported') {
    throw new HttpError('link_unsupported', 'query is a link that names no catalog id or title');
  }
  if (link.kind === 'search') return searchByName(link.query, link.category);

  const { context, providers, options } = search;
  const lookup = { providerGroups: [providers], options };
  const { target, title, failedProviders } = await resolveExternalIds(context, lookup, [link]);
  if (target) return getLinkResults(search, target);

  const name = title ?? link.fallback?.query;
  const response = name ? await searchByName(name, link.fallback?.category) : NO_MATCHES;
  if (response.results.length === 0) assertProvidersAnswered(failedProviders);
  return response;
}

/** Aborts at the timeout or with `clientSignal`, which frees the queues of rate-limited providers. */
function createProviderSignal(clientSignal: AbortSignal | undefined): AbortSignal {
  const controller = new AbortController();
  if (clientSignal?.aborted) controller.abort();
  // With AbortSignal.any, Node 20 can garbage-collect the timeout signal before it fires.
  for (const signal of [AbortSignal.timeout(PROVIDER_TIMEOUT_MS), clientSignal]) {
    signal?.addEventListener('abort', () => {
      controller.abort(signal.reason);
    });
  }
  // Every request to every provider listens to this one signal.
  setMaxListeners(Infinity, controller.signal);
  return controller.signal;
}

async function findMatches(
  context: AppContext,
  user: User,
  request: SearchQuery,
  clientSignal: AbortSignal | undefined,
): Promise<Matches> {
  if (request.query === '') return NO_MATCHES;
  const link = parseCatalogLink(request.query);
  const search: Search = {
    context,
    viewer: createViewer(user, context.clock.getNow()),
    providers: request.scope === 'local' ? [] : context.catalogProviders,
    options: {
      priority: 'interactive',
      userId: user.id,
      signal: createProviderSignal(clientSignal),
      isEventSlug: link?.kind === 'search' && link.category === 'event',
    },
  };
  const ownTarget = parseOwnLink(request.query);
  if (ownTarget) return getLinkResults(search, ownTarget);
  return link ? searchByLink(search, request, link) : searchByText(search, request);
}

/** Answers Quick Add. A pasted link is only parsed, never fetched. */
export async function searchCatalog(
  context: AppContext,
  user: User,
  request: SearchQuery,
  clientSignal?: AbortSignal,
): Promise<SearchResults> {
  const { database, catalogProviders } = context;
  const matches = await runLimitedSearch(
    context,
    { userId: user.id, isLocal: request.scope === 'local' },
    () => findMatches(context, user, request, clientSignal),
  );
  const credits = await listSearchCredits(database, catalogProviders, matches.results);
  const unconfiguredCategories = (request.category ? [request.category] : CATEGORIES).filter(
    (category) => !catalogProviders.some(({ categories }) => categories.includes(category)),
  );
  return { ...matches, unconfiguredCategories, credits };
}
