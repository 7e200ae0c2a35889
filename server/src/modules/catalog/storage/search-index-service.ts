import type { Database } from '../../../database/database.js';
import type { SearchDocument } from '../../../database/models/catalog-sync.js';
import type { Creator, Item } from '../../../database/models/catalog.js';
import { normalizeText } from '../../../lib/text.js';

const UNSPACED_LETTER_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/gu;

/** In a script without spaces a word can start at any letter, as "巨人" does in "進撃の巨人". */
function listInnerWords(word: string): string[] {
  return [...word.matchAll(UNSPACED_LETTER_PATTERN)].map(({ index }) => word.slice(index));
}

/** Adds each word joined to its successors, so that "walkup" finds "Fourth Floor Walk-Up". */
function createTitleTerms(normalizedTitle: string): string {
  const words = normalizedTitle.split(' ');
  const joinedWords = words.map((_word, index) => words.slice(index, index + 4).join(''));
  return [...new Set([...words, ...joinedWords, ...words.flatMap(listInnerWords)])].join(' ');
}

function createDocument(row: Item | Creator): Omit<SearchDocument, 'id' | 'searchedAt'> {
  const title = 'kind' in row ? row.normalizedName : row.normalizedTitle;
  const document = { targetId: row.id, title, terms: createTitleTerms(title) };
  if ('kind' in row) return { ...document, targetType: 'creator', kind: row.kind };

  const terms = `${document.terms} ${normalizeText([row.subtitle, row.year].join(' '))}`;
  return { ...document, targetType: 'item', kind: row.category, terms };
}

export async function updateSearchIndex(
  { models }: Database,
  rows: (Item | Creator)[],
): Promise<void> {
  await models.SearchDocument.bulkCreate(rows.map(createDocument), {
    conflictAttributes: ['targetId'],
    updateOnDuplicate: ['kind', 'title', 'terms'],
  });
}

/** Postpones the pruning of `targetIds`, which a provider's search has returned. */
export async function setSearchedAt(
  { models }: Database,
  targetIds: string[],
  searchedAt: number,
): Promise<void> {
  await models.SearchDocument.update({ searchedAt }, { where: { targetId: targetIds } });
}
