import {
  CATEGORIES,
  CREATOR_KINDS,
  type Category,
  type CreatorKind,
} from '../../../lib/catalog-enums.js';
import { normalizeText, normalizeTitle, removeArticle } from '../../../lib/text.js';
import { hasEveryWord, parseTitleQuery } from '../../../lib/title-query.js';
import type { SearchScope } from '../../catalog/search/search-sql.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { compareByDate } from '../../catalog/releases/release.js';
import type { Release } from '../../catalog/releases/schemas.js';
import type { SearchQuery, SearchResult, SearchResults } from './schemas.js';

const MAX_RESULT_COUNT = 40;
/** Applies unless the search is limited to events. */
const MAX_EVENT_COUNT = 3;
/** Every stored title's cast is searchable, and would crowd the titles out. */
const MAX_PERSON_COUNT = 4;
const MAX_MATCHES_PER_KIND = 20;

const CREATOR_KINDS_BY_CATEGORY: Record<Category, CreatorKind[]> = {
  tv: ['person'],
  movie: ['person', 'film_collection'],
  game: ['game_series', 'game_studio'],
  book: ['author'],
  music: ['artist'],
  event: ['performer', 'artist'],
};

const MATCH_TIERS = { exact: 0, prefix: 1, titleWords: 2, detailWords: 3, typo: 4, other: 5 };

/** Returns the item categories and creator kinds that a search in `category` covers. */
function getSearchKinds(category: Category | undefined): (Category | CreatorKind)[] {
  if (!category) return [...CATEGORIES, ...CREATOR_KINDS];
  return [category, ...CREATOR_KINDS_BY_CATEGORY[category]];
}

/** A search for events reads one more than it can show, to know whether there are more. */
export function getSearchScope(category: Category | undefined, today: string): SearchScope {
  const maxMatchesPerKind = category === 'event' ? MAX_RESULT_COUNT + 1 : MAX_MATCHES_PER_KIND;
  return { kinds: getSearchKinds(category), today, maxMatchesPerKind };
}

function getKind(result: SearchResult): Category | CreatorKind {
  return result.targetType === 'item' ? result.category : result.kind;
}

function isEvent(result: SearchResult): boolean {
  return getKind(result) === 'event';
}

function getEventDate(result: SearchResult): Pick<Release, 'date'> {
  if (result.targetType === 'creator' || !isEvent(result)) return { date: null };
  return result.nextRelease ?? result.latestRelease ?? { date: null };
}

function getExactKey(normalizedText: string): string {
  return removeArticle(normalizedText).replaceAll(' ', '');
}

function getMatchTier(result: SearchResult, query: string): number {
  const title = normalizeTitle(result.title);
  const year = result.targetType === 'item' ? result.year : null;
  const details = [result.subtitle, year].map((detail) => normalizeText(String(detail ?? '')));
  const startsEveryWord = (text: string): boolean =>
    query.split(' ').every((word) => ` ${text}`.includes(` ${word}`));

  const exactKeys = ['', ...details].map((detail) => getExactKey(title + detail));
  if (exactKeys.includes(getExactKey(query))) return MATCH_TIERS.exact;
  if (title.startsWith(query)) return MATCH_TIERS.prefix;
  if (startsEveryWord(title)) return MATCH_TIERS.titleWords;
  const isJoinedMatch = getExactKey(title).includes(getExactKey(query));
  if (isJoinedMatch || startsEveryWord([title, ...details].join(' '))) {
    return MATCH_TIERS.detailWords;
  }
  return hasEveryWord(title, query, true) ? MATCH_TIERS.typo : MATCH_TIERS.other;
}

/**
 * Within a tier, a match of the whole `query` comes first, then a match of its title that has its
 * year and category, then any other match of its title.
 */
function createMatchRanker(query: string): (result: SearchResult) => number {
  const { title, year, category } = parseTitleQuery(query);
  const normalizedQuery = normalizeTitle(query);
  const normalizedTitle = normalizeTitle(title);
  const kinds = getSearchKinds(category);
  return (result) => {
    const queryTier = getMatchTier(result, normalizedQuery);
    if (title === query) return queryTier;
    const hasYear = year === undefined || result.targetType === 'creator' || result.year === year;
    const offset = hasYear && kinds.includes(getKind(result)) ? 0.1 : 0.2;
    return Math.min(queryTier, getMatchTier(result, normalizedTitle) + offset);
  };
}

/**
 * Orders `results` by how well they match, with single events after other equal matches, then by
 * their position in a provider's answer; matches that only the local index has come last. A creator
 * whom other results credit goes before a title of the same name.
 */
export function rankResults(
  results: SearchResult[],
  providerAnswers: CatalogTarget[][],
  { query, category }: SearchQuery,
): Pick<SearchResults, 'results' | 'hasMoreEvents'> {
  const getMatchRank = createMatchRanker(query);
  const kinds = getSearchKinds(category);
  const bestPositionsById = new Map(
    providerAnswers
      .flatMap((targets) => targets.map(({ id }, index): [string, number] => [id, index]))
      .sort(([, left], [, right]) => right - left),
  );
  const isCredited = ({ targetType, title }: SearchResult): boolean =>
    targetType === 'creator' && results.some((other) => other.subtitle?.includes(title));

  const rankedResults = results
    .filter((result) => kinds.includes(getKind(result)))
    .map((result) => ({
      result,
      rank: getMatchRank(result),
      position: bestPositionsById.get(result.id) ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort(
      (left, right) =>
        left.rank - right.rank ||
        Number(isEvent(left.result)) - Number(isEvent(right.result)) ||
        compareByDate(getEventDate(left.result), getEventDate(right.result)) ||
        left.position - right.position ||
        Number(isCredited(right.result)) - Number(isCredited(left.result)),
    )
    .map(({ result }) => result);

  const surplusEvents = category ? [] : rankedResults.filter(isEvent).slice(MAX_EVENT_COUNT);
  const surplusPeople = rankedResults
    .filter((result) => getKind(result) === 'person')
    .slice(MAX_PERSON_COUNT);
  const listedResults = rankedResults
    .filter((result) => !surplusEvents.includes(result) && !surplusPeople.includes(result))
    .slice(0, MAX_RESULT_COUNT);
  const hasMoreEvents = rankedResults.some(
    (result) => isEvent(result) && !listedResults.includes(result),
  );
  return { results: listedResults, hasMoreEvents };
}
