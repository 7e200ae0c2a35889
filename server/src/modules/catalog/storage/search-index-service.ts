import type { Database } from '../../../database/database.js';
import type { Creator, Item } from '../../../database/models/catalog.js';
import { normalizeText } from '../../../lib/text.js';

/** Adds each word joined to its successors, so that "walkup" finds "Fourth Floor Walk-Up". */
function createTitleTerms(normalizedTitle: string): string {
  const words = normalizedTitle.split(' ');
  const joinedWords = words.map((_word, index) => words.slice(index, index + 4).join(''));
  return [...new Set([...words, ...joinedWords])].join(' ');
}

function createDocument(row: Item | Creator): string[] {
  if ('kind' in row) {
    return ['creator', row.id, row.kind, row.normalizedName, createTitleTerms(row.normalizedName)];
  }
  const detailTerms = normalizeText([row.subtitle, row.year].join(' '));
  const terms = `${createTitleTerms(row.normalizedTitle)} ${detailTerms}`;
  return ['item', row.id, row.category, row.normalizedTitle, terms];
}

export async function updateSearchIndex(
  database: Database,
  rows: (Item | Creator)[],
): Promise<void> {
  if (rows.length === 0) return;
  await database.executeStatement(
    `INSERT INTO search_documents (target_type, target_id, kind, title, terms)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
     FROM json_each($documents) WHERE true
     ON CONFLICT DO UPDATE SET kind = excluded.kind, title = excluded.title, terms = excluded.terms`,
    { documents: rows.map(createDocument) },
  );
}

/** Postpones the pruning of `targetIds`, which a provider's search has returned. */
export async function setSearchedAt(
  database: Database,
  targetIds: string[],
  searchedAt: number,
): Promise<void> {
  await database.executeStatement(
    `UPDATE search_documents SET searched_at = $searchedAt
     WHERE target_id IN (SELECT value FROM json_each($targetIds))`,
    { targetIds, searchedAt },
  );
}
