import type { Database } from '../../../database/database.js';
import type { Category, TargetType } from '../../../lib/catalog-enums.js';
import { normalizeText } from '../../../lib/text.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { CatalogProvider, ProviderCredit } from '../../../providers/catalog-provider.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { listCreatorSummaries, listItemSummaries } from '../../tracking/items/queries.js';
import { getSearchKinds } from './ranking.js';
import type { SearchResult } from './schemas.js';

const MAX_QUERY_WORD_COUNT = 16;
const MAX_MATCHES_PER_KIND = 20;
/** Bounds the cost of a query such as "t", which matches much of the catalog. */
export const MAX_CANDIDATE_COUNT = 1500;

const IS_SEARCHABLE_SQL = `kind IN (SELECT value FROM json_each($kinds))
  AND (kind <> 'event'
    OR NOT EXISTS (SELECT 1 FROM releases WHERE item_id = target_id AND date < $today))`;

// Titles that start with the query have their own limit, so an exact title is always a candidate.
const CANDIDATES_SQL = `
  SELECT * FROM (
    SELECT id, target_type, target_id, kind, title FROM search_documents
    WHERE title BETWEEN $normalizedQuery AND $normalizedQuery || char(0x10FFFF)
      AND ${IS_SEARCHABLE_SQL}
    ORDER BY title LIMIT ${MAX_CANDIDATE_COUNT})
  UNION
  SELECT * FROM (
    SELECT id, target_type, target_id, kind, title
    FROM search_index CROSS JOIN search_documents ON search_documents.id = search_index.rowid
    WHERE search_index MATCH $expression AND ${IS_SEARCHABLE_SQL} LIMIT ${MAX_CANDIDATE_COUNT})`;

/** Every word must start a term; or all words joined, so that "walk up" also finds "Walkup". */
function createMatchExpression(normalizedQuery: string): string {
  const words = normalizedQuery.split(' ').slice(0, MAX_QUERY_WORD_COUNT);
  return `(${words.map((word) => `"${word}"*`).join(' ')}) OR "${words.join('')}"*`;
}

/** Returns the stored matches, shortest title first. The limit is per kind, so a tour crowds nothing out. */
export async function searchLocalIndex(
  database: Database,
  { today }: Viewer,
  query: string,
  category: Category | undefined,
): Promise<CatalogTarget[]> {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [];
  return database.selectRows(
    `WITH matches AS MATERIALIZED (
       SELECT target_type, target_id, kind, instr(title, $normalizedQuery) <> 1 AS is_inner_match,
         length(title) AS title_length
       FROM (${CANDIDATES_SQL}))
     SELECT target_type AS targetType, target_id AS id FROM (
       SELECT *, row_number() OVER (PARTITION BY kind ORDER BY is_inner_match, title_length) AS position
       FROM matches)
     WHERE position <= ${MAX_MATCHES_PER_KIND} ORDER BY is_inner_match, title_length`,
    {
      normalizedQuery,
      today,
      expression: createMatchExpression(normalizedQuery),
      kinds: getSearchKinds(category),
    },
  );
}

/** Returns one result for each distinct target, items before creators. */
export async function listSearchResults(
  database: Database,
  viewer: Viewer,
  targets: CatalogTarget[],
): Promise<SearchResult[]> {
  const listIds = (targetType: TargetType): string[] => [
    ...new Set(targets.flatMap((target) => (target.targetType === targetType ? target.id : []))),
  ];
  const [items, creators] = await Promise.all([
    listItemSummaries(database, viewer, listIds('item')),
    listCreatorSummaries(database, viewer, listIds('creator')),
  ]);
  return [
    ...items.map((item): SearchResult => ({ targetType: 'item', ...item })),
    ...creators.map((creator): SearchResult => ({
      targetType: 'creator',
      title: creator.name,
      ...creator,
    })),
  ];
}

/** Returns the required credits of the `providers` that supplied any of `results`, now or earlier. */
export async function listSearchCredits(
  database: Database,
  providers: CatalogProvider[],
  results: SearchResult[],
): Promise<ProviderCredit[]> {
  const creditedProviders = providers.filter((provider) => provider.isSearchCreditRequired);
  if (creditedProviders.length === 0) return [];

  const sourceNames = await database.selectJson<string[]>(
    `WITH ids AS (SELECT value FROM json_each($targetIds))
     SELECT json_group_array(source) AS json FROM (
       SELECT source FROM external_ids WHERE target_id IN ids
       UNION SELECT provider FROM creators WHERE id IN ids)`,
    { targetIds: results.map(({ id }) => id) },
  );
  return creditedProviders
    .filter(({ name }) => sourceNames.includes(name))
    .flatMap(({ credits }) => credits);
}
