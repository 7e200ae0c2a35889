import type { Category } from './catalog-enums.js';
import { CATEGORIES_BY_SEARCH_WORD, MIN_TYPO_WORD_LENGTH } from './shared-limits.js';
import { normalizeTitle } from './text.js';

/** A typed title without the year and the category word that followed it. */
interface TitleQuery {
  title: string;
  year?: number;
  category?: Category;
}

const LAST_WORD_PATTERN = /^(?<rest>.*?[^\s,:(–-])[\s,:(–-]+(?<word>season \d+|\w+)\)?$/i;
const YEAR_PATTERN = /^(?:19\d|20[0-3])\d$/;
const categoriesByWord = new Map<string, Category>(Object.entries(CATEGORIES_BY_SEARCH_WORD));

/** Reads "Quince (2027 film)". Such words can also end a title, so `text` must be tried as well. */
export function parseTitleQuery(text: string): TitleQuery {
  const { rest, word } = LAST_WORD_PATTERN.exec(text.trim())?.groups ?? {};
  if (!rest || !word) return { title: text };
  if (YEAR_PATTERN.test(word)) return { ...parseTitleQuery(rest), year: Number(word) };

  const category = categoriesByWord.get(word.toLowerCase().replace(/ \d+$/, ''));
  if (!category) return { title: text };
  const query = parseTitleQuery(rest);
  // In "The Truman Show movie", only the last word is a category.
  return (query.category ?? category) === category
    ? { ...query, category }
    : { title: rest, category };
}

/** Whether `word` is `titleWord` with one letter added, missing, wrong or swapped with the next. */
function isTypoOf(word: string, titleWord: string): boolean {
  if (word.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word)) return false;
  let index = 0;
  while (index < word.length && word[index] === titleWord[index]) index += 1;
  const typed = word.slice(index);
  const expected = titleWord.slice(index);
  const swapped = typed.charAt(1) + typed.charAt(0) + typed.slice(2);
  return (
    [typed.slice(1), swapped].includes(expected) ||
    [typed, typed.slice(1)].includes(expected.slice(1))
  );
}

/** Whether every word of `filter` is in the title, ignoring its word breaks. Both are normalized. */
export function hasEveryWord(title: string, filter: string, isTypoAllowed = false): boolean {
  const titleWords = title.split(' ');
  const compactTitle = titleWords.join('');
  return filter
    .split(' ')
    .every(
      (word) =>
        compactTitle.includes(word) ||
        (isTypoAllowed && titleWords.some((titleWord) => isTypoOf(word, titleWord))),
    );
}

/** Applies the strictest reading of `filter` that keeps a row: as typed, with a year, or with a typo. */
export function filterByTitle<Row>(
  rows: Row[],
  filter: string,
  describeRow: (row: Row) => { normalizedTitle: string; year?: number | null },
): Row[] {
  const { title, year } = parseTitleQuery(filter);
  const filterRows = (text: string, isTypoAllowed?: boolean): Row[] => {
    const words = normalizeTitle(text);
    return rows.filter((row) =>
      hasEveryWord(describeRow(row).normalizedTitle, words, isTypoAllowed),
    );
  };
  const literalMatches = filterRows(filter);
  if (literalMatches.length > 0) return literalMatches;

  const titleMatches = filterRows(title);
  const matches = titleMatches.length > 0 ? titleMatches : filterRows(title, true);
  const yearMatches = matches.filter((row) => year !== undefined && describeRow(row).year === year);
  return yearMatches.length > 0 ? yearMatches : matches;
}
