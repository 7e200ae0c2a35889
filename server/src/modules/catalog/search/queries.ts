import type { Database } from '../../../database/database.js';
import { normalizeTitle } from '../../../lib/text.js';
import { parseTitleQuery } from '../../../lib/title-query.js';
import type { CatalogTarget } from '../storage/queries.js';
import { createMatchExpression, createTypoExpression } from './match-expression.js';
import { selectMatches, type SearchScope } from './search-sql.js';

/** Returns the stored matches of `query` with and without its year or category word, else with a typo. */
export async function searchLocalIndex(
  database: Database,
  query: string,
  scope: SearchScope,
): Promise<CatalogTarget[]> {
  const title = normalizeTitle(parseTitleQuery(query).title);
  if (title === '') return [];
  const matchLists = await Promise.all(
    [...new Set([normalizeTitle(query), title])].map((text) =>
      selectMatches(database, text, createMatchExpression(text), scope),
    ),
  );
  const matches = matchLists.flat();
  const typoExpression = matches.length === 0 && createTypoExpression(title);
  return typoExpression ? selectMatches(database, title, typoExpression, scope) : matches;
}
