// Unicode decomposition leaves these as they are.
const TRANSLITERATIONS = Object.entries({
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  '&': ' and ',
});

/** A text without a letter or digit, such as "±", is one word of its symbols. */
export function splitWords(text: string): string[] {
  const unaccentedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`]/g, '')
    .normalize('NFC');
  const words = TRANSLITERATIONS.reduce(
    (result, [letter, replacement]) => result.replaceAll(letter, replacement),
    unaccentedText,
  ).match(/[\p{L}\p{M}\p{N}]+/gu);
  return words ?? [text.replace(/[^\p{S}\p{P}]/gu, '')];
}

/** Returns `text` without case, accents, punctuation or spaces. */
export function normalizeText(text: string): string {
  return splitWords(text).join('');
}

/** Returns whether `text` contains every word of `filter`, ignoring case, accents and punctuation. */
export function matchesFilter(text: string, filter: string): boolean {
  const normalizedText = normalizeText(text);
  return splitWords(filter).every((word) => normalizedText.includes(word));
}
