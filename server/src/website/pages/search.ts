import { searchCatalog } from '../../catalog-sync/search-catalog.js';
import { HttpError } from '../../http/errors.js';
import { CATEGORIES } from '../../lib/catalog-enums.js';
import { getCurrentUser } from '../../modules/accounts/users/queries.js';
import { CATEGORY_PLURAL_LABELS } from '../../modules/catalog/releases/labels.js';
import { searchQuerySchema, type SearchQuery } from '../../modules/lists/search/schemas.js';
import { listPopularItems } from '../../modules/lists/suggestions/queries.js';
import type { PageInput, PageView } from '../page.js';
import { createPath } from '../paths.js';
import { formatCategories, type Tab } from '../views/lists.js';
import { describeError, type Message } from '../views/message.js';
import { createSearchResultRow, type RowSection } from '../views/rows.js';

const PATHNAME = '/search';
const POPULAR_ITEM_COUNT = 12;

interface SearchContent {
  sections: RowSection[];
  message?: Message;
  hasMoreEvents?: boolean;
  unavailableCategories?: string;
  unconfiguredNotice?: string;
}

function createSearchPath({ query, category }: SearchQuery): string {
  return createPath(PATHNAME, { query, category });
}

function createTabs(search: SearchQuery): Tab[] {
  return [undefined, ...CATEGORIES].map((category) => ({
    label: category ? CATEGORY_PLURAL_LABELS[category] : 'All',
    href: createSearchPath({ ...search, category }),
    isCurrent: category === search.category,
  }));
}

export async function listPopularSections(
  { context, viewer }: PageInput,
  pagePath: string,
): Promise<RowSection[]> {
  const items = await listPopularItems(context.database, viewer, POPULAR_ITEM_COUNT);
  const rows = items.map((item) =>
    createSearchResultRow({ ...item, targetType: 'item' }, pagePath, viewer),
  );
  return rows.length > 0 ? [{ heading: 'Popular and coming soon', rows }] : [];
}

async function getResultContent(
  { context, user, viewer }: PageInput,
  search: SearchQuery,
): Promise<SearchContent> {
  const { results, unavailableCategories, unconfiguredCategories, credits, hasMoreEvents } =
    await searchCatalog(context, user, search);
  const rows = results.map((result) =>
    createSearchResultRow(result, createSearchPath(search), viewer),
  );
  const content = { unavailableCategories: formatCategories(unavailableCategories) };
  const unconfiguredNotice =
    unconfiguredCategories.length > 0
      ? `This server isn’t set up for ${formatCategories(unconfiguredCategories)}.`
      : undefined;
  if (rows.length > 0) {
    return {
      ...content,
      unconfiguredNotice,
      hasMoreEvents,
      sections: [{ heading: 'Results', credits, rows }],
    };
  }

  const text = unconfiguredNotice
    ? `${unconfiguredNotice} Whoever runs it can change that.`
    : 'Check the spelling, or paste a link to the title.';
  return {
    ...content,
    sections: [],
    message: { icon: 'magnifying-glass-bold', heading: 'No results', text },
  };
}

/** A failed search is described below the search field, which keeps the typed query. */
async function getContent(input: PageInput, search: SearchQuery): Promise<SearchContent> {
  if (search.query === '') return { sections: await listPopularSections(input, PATHNAME) };
  try {
    return await getResultContent(input, search);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    return { sections: [], message: describeError(error.code, createSearchPath(search)) };
  }
}

export async function showSearch(input: PageInput): Promise<PageView> {
  const search = searchQuerySchema.parse({ query: '', ...input.request.query });
  const { followCount, followLimit } = await getCurrentUser(input.context.database, input.user);
  const isTitle = search.query !== '' && !search.query.includes('://');
  return {
    template: 'search',
    title: 'Search',
    data: {
      ...(await getContent(input, search)),
      query: search.query,
      searchPath: createSearchPath(search),
      customItemPath:
        isTitle &&
        createPath('/custom-items/new', { title: search.query, category: search.category }),
      tabs: createTabs(search),
      eventsPath: search.category ? null : createSearchPath({ ...search, category: 'event' }),
      followCount,
      followLimit,
    },
  };
}
