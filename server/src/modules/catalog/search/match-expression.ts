import { MIN_TYPO_WORD_LENGTH } from '../../../lib/shared-limits.js';

const MAX_QUERY_WORD_COUNT = 16;
/** Each letter adds about 50 terms to a typo expression. */
const MAX_TYPO_QUERY_LENGTH = 40;
const ALPHABETS = [
  'abcdefghijklmnopqrstuvwxyz',
  'абвгдежзиклмнопрстуфхцчшщъыьэюяєі',
  'αβγδεζηθικλμνξοπρστυφχψως',
];

function quoteTerm(term: string): string {
  return `"${term.replaceAll('"', '""')}"`;
}

/** Every word must start a term; or all words joined, so that "walk up" also finds "Walkup". */
export function createMatchExpression(normalizedQuery: string): string {
  const words = normalizedQuery.split(' ').slice(0, MAX_QUERY_WORD_COUNT);
  return `(${words.map((word) => `${quoteTerm(word)}*`).join(' ')}) OR ${quoteTerm(words.join(''))}*`;
}

/** Returns the words that differ from `word` by one added, removed, replaced or swapped letter. */
function listCorrections(word: string): string[] {
  if (word.length < MIN_TYPO_WORD_LENGTH || /\d/.test(word)) return [];
  const letters = ALPHABETS.find((alphabet) => alphabet.includes(word.charAt(0)))?.split('');
  if (!letters) return [];

  const corrections = Array.from({ length: word.length + 1 }, (_, index) => {
    const start = word.slice(0, index);
    const end = word.slice(index);
    return [
      start + end.slice(1),
      start + end.charAt(1) + end.charAt(0) + end.slice(2),
      ...letters.flatMap((letter) => [start + letter + end, start + letter + end.slice(1)]),
    ];
  });
  return [...new Set(corrections.flat())];
}

/** Lets each word have one typo. Null if `normalizedQuery` is too short or too long for that. */
export function createTypoExpression(normalizedQuery: string): string | null {
  if (
    normalizedQuery.length < MIN_TYPO_WORD_LENGTH ||
    normalizedQuery.length > MAX_TYPO_QUERY_LENGTH
  ) {
    return null;
  }
  return normalizedQuery
    .split(' ')
    .map((word) => [`${quoteTerm(word)}*`, ...listCorrections(word).map(quoteTerm)])
    .map((terms) => `(${terms.join(' OR ')})`)
    .join(' AND ');
}
