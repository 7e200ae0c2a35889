import type { Database } from '../../../database/database.js';
import type { Category, CreatorKind } from '../../../lib/catalog-enums.js';
import { normalizeText } from '../../../lib/text.js';
import type { CatalogTarget } from '../storage/queries.js';

const MAX_QUERY_WORD_COUNT = 16;
const MAX_MATCHES_PER_KIND = 20;
/** Bounds the cost of a query such as "t", which matches much of the catalog. */
export const MAX_CANDIDATE_COUNT = 1500;

/** Every word must start a term; or all words joined, so that "walk up" also finds "Walkup". */
function createMatchExpression(normalizedQuery: string): string {
  const words = normalizedQuery.split(' ').slice(0, MAX_QUERY_WORD_COUNT);
  return `(${words.map((word) => `"${word}"*`).join(' ')}) OR "${words.join('')}"*`;
}

/**
 * Returns the stored matches without past events, shortest title first. Titles that start with
 * `query` have their own candidate limit, so an exact title is always found. The final limit is per
 * kind, so a tour crowds nothing out.
 */
export async function searchLocalIndex(
  database: Database,
  query: string,
  kinds: (Category | CreatorKind)[],
  today: string,
): Promise<CatalogTarget[]> {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [];
  return database.selectRows(
    `WITH prefix_matches AS (
       SELECT id, target_type, target_id, kind, title FROM search_documents
       WHERE title BETWEEN $normalizedQuery AND $normalizedQuery || char(0x10FFFF)
         AND kind IN (SELECT value FROM json_each($kinds))
         AND (kind <> 'event'
           OR NOT EXISTS (SELECT 1 FROM releases WHERE item_id = target_id AND date < $today))
       ORDER BY title LIMIT $maxCandidateCount
     ), term_matches AS (
       SELECT id, target_type, target_id, kind, title
       FROM search_index JOIN search_documents ON search_documents.id = search_index.rowid
       WHERE search_index MATCH $expression
         AND kind IN (SELECT value FROM json_each($kinds))
         AND (kind <> 'event'
           OR NOT EXISTS (SELECT 1 FROM releases WHERE item_id = target_id AND date < $today))
       LIMIT $maxCandidateCount
     ), matches AS (
       SELECT id, target_type, target_id, kind, length(title) AS title_length,
         instr(title, $normalizedQuery) <> 1 AS is_inner_match
       FROM (SELECT * FROM prefix_matches UNION SELECT * FROM term_matches)
     ), ranked_matches AS (
       SELECT *, row_number() OVER (PARTITION BY kind ORDER BY is_inner_match, title_length, id) AS position
       FROM matches
     )
     SELECT target_type AS targetType, target_id AS id FROM ranked_matches
     WHERE position <= $maxMatchesPerKind ORDER BY is_inner_match, title_length, ranked_matches.id`,
    {
      normalizedQuery,
      expression: createMatchExpression(normalizedQuery),
      kinds,
      today,
      maxCandidateCount: MAX_CANDIDATE_COUNT,
      maxMatchesPerKind: MAX_MATCHES_PER_KIND,
    },
  );
}
