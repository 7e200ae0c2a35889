// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_REPLACEMENTS: Record<string, string> = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  '&': ' and ',
};

/** Reduces `text` to lowercase words without accents or punctuation, separated by single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`]/g, '')
    .replace(/[æðđıłøœßþ&]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim();
}

/** Like `normalizeText`, but a title without a letter or digit, such as "±", keeps its symbols. */
export function normalizeTitle(title: string): string {
  return normalizeText(title) || title.replace(/[^\p{S}\p{P}]/gu, '');
}

/** Drops a leading English article from normalized text. */
export function removeArticle(normalizedText: string): string {
  return normalizedText.replace(/^(?:the|an?) /, '');
}

/** Orders by code unit, which suits ISO dates and normalized text and is faster than `localeCompare`. */
export function compareText(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

const listFormat = new Intl.ListFormat('en-GB');

/** "A", "A and B" or "A, B and C". */
export function formatList(values: Iterable<string>): string {
  return listFormat.format(values);
}
