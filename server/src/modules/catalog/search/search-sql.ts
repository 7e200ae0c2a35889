import type { Database } from '../../../database/database.js';
import type { Category, CreatorKind } from '../../../lib/catalog-enums.js';
import type { CatalogTarget } from '../storage/queries.js';

/** Bounds the cost of a query such as "t", which matches much of the catalog. */
export const MAX_CANDIDATE_COUNT = 1500;

export interface SearchScope {
  kinds: (Category | CreatorKind)[];
  today: string;
  maxMatchesPerKind: number;
}

/**
 * Returns the stored matches without past events, shortest title first. Titles that start with
 * the query have their own candidate limit, so an exact title is always found. The final limit is per
 * kind, so a tour crowds nothing out.
 */
export function selectMatches(
  database: Database,
  normalizedQuery: string,
  expression: string,
  scope: SearchScope,
): Promise<CatalogTarget[]> {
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
    { ...scope, normalizedQuery, expression, maxCandidateCount: MAX_CANDIDATE_COUNT },
  );
}
