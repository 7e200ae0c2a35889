import {
  CATEGORIES,
  CREATOR_KINDS,
  type Category,
  type CreatorKind,
} from '../../../lib/catalog-enums.js';
import { normalizeText } from '../../../lib/text.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { compareByDate } from '../../catalog/releases/release.js';
import type { Release } from '../../catalog/releases/schemas.js';
import type { SearchQuery, SearchResult } from './schemas.js';

const MAX_RESULT_COUNT = 40;
/** Applies unless the search is limited to events. */
const MAX_EVENT_COUNT = 3;

const CREATOR_KINDS_BY_CATEGORY: Partial<Record<Category, CreatorKind[]>> = {
  book: ['author'],
  music: ['artist'],
  event: ['performer', 'artist'],
};

const MATCH_TIERS = { exact: 0, prefix: 1, titleWords: 2, detailWords: 3, other: 4 };

/** Returns the item categories and creator kinds that a search in `category` covers. */
export function getSearchKinds(category: Category | undefined): (Category | CreatorKind)[] {
  if (!category) return [...CATEGORIES, ...CREATOR_KINDS];
  return [category, ...(CREATOR_KINDS_BY_CATEGORY[category] ?? [])];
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
  return normalizedText.replace(/^(the|an?) /, '').replaceAll(' ', '');
}

function getMatchTier(result: SearchResult, query: string): number {
  const title = normalizeText(result.title);
  const year = result.targetType === 'item' ? result.year : null;
  const details = [result.subtitle, year].map((detail) => normalizeText(String(detail ?? '')));
  const hasEveryWord = (text: string): boolean =>
    query.split(' ').every((word) => ` ${text}`.includes(` ${word}`));

  const exactKeys = ['', ...details].map((detail) => getExactKey(title + detail));
  if (exactKeys.includes(getExactKey(query))) return MATCH_TIERS.exact;
  if (title.startsWith(query)) return MATCH_TIERS.prefix;
  if (hasEveryWord(title)) return MATCH_TIERS.titleWords;
  const isJoinedMatch = getExactKey(title).includes(getExactKey(query));
  return isJoinedMatch || hasEveryWord([title, ...details].join(' '))
    ? MATCH_TIERS.detailWords
    : MATCH_TIERS.other;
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
): SearchResult[] {
  const normalizedQuery = normalizeText(query);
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
      tier: getMatchTier(result, normalizedQuery),
      position: bestPositionsById.get(result.id) ?? Number.MAX_SAFE_INTEGER,
    }))
    .sort(
      (left, right) =>
        left.tier - right.tier ||
        Number(isEvent(left.result)) - Number(isEvent(right.result)) ||
        compareByDate(getEventDate(left.result), getEventDate(right.result)) ||
        left.position - right.position ||
        Number(isCredited(right.result)) - Number(isCredited(left.result)),
    )
    .map(({ result }) => result);

  const surplusEvents = category ? [] : rankedResults.filter(isEvent).slice(MAX_EVENT_COUNT);
  return rankedResults
    .filter((result) => !surplusEvents.includes(result))
    .slice(0, MAX_RESULT_COUNT);
}
