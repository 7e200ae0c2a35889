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

function splitWords(text: string): string[] {
  const unaccentedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`]/g, '')
    .normalize('NFC');
  return TRANSLITERATIONS.reduce(
    (result, [letter, replacement]) => result.replaceAll(letter, replacement),
    unaccentedText,
  ).split(/[^\p{L}\p{M}\p{N}]+/u);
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
