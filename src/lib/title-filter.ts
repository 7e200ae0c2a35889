import { CATEGORIES_BY_SEARCH_WORD, MIN_TYPO_WORD_LENGTH } from '@/lib/api/generated/constants.gen';

import { matchesFilter, splitWords } from './text-filter';

const YEAR_SOURCE = String.raw`(?:19\d|20[0-3])\d`;
const QUALIFIER_SOURCE = [
  YEAR_SOURCE,
  String.raw`season \d+`,
  ...Object.keys(CATEGORIES_BY_SEARCH_WORD),
].join('|');
/** The year and category words after a title, as in "Quince (2027 film)". */
const QUALIFIERS_PATTERN = new RegExp(String.raw`(?:[\s,:(–-]+(?:${QUALIFIER_SOURCE})\)?)+$`, 'i');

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

function matchesWithTypo(title: string, filter: string): boolean {
  return splitWords(filter).every(
    (word) =>
      matchesFilter(title, word) ||
      splitWords(title).some((titleWord) => isTypoOf(word, titleWord)),
  );
}

/** Applies the strictest reading of `filter` that keeps a row: as typed, with a year, or with a typo. */
export function filterByTitle<Row>(
  rows: Row[],
  filter: string,
  describeRow: (row: Row) => { title: string; year?: number | null },
): Row[] {
  const filterRows = (text: string, isMatch = matchesFilter): Row[] =>
    rows.filter((row) => isMatch(describeRow(row).title, text));
  const literalMatches = filter === '' ? rows : filterRows(filter);
  if (literalMatches.length > 0) return literalMatches;

  const title = filter.replace(QUALIFIERS_PATTERN, '');
  const year = Number(filter.slice(title.length).match(YEAR_SOURCE)?.[0]);
  const titleMatches = filterRows(title);
  const matches = titleMatches.length > 0 ? titleMatches : filterRows(title, matchesWithTypo);
  const yearMatches = matches.filter((row) => describeRow(row).year === year);
  return yearMatches.length > 0 ? yearMatches : matches;
}
