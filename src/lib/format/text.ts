import { splitGraphemes } from 'unicode-segmenter/grapheme';

// From the first letter or digit of a word, so that "&" and an opening quote are skipped.
const WORD_PATTERN = /[\p{L}\p{N}]\S*/gu;

const NUMBER_FORMAT = new Intl.NumberFormat('en');
const COLLATOR = new Intl.Collator('en');

/** A sort comparator for alphabetical order. */
export function compareText(left: string, right: string): number {
  return COLLATOR.compare(left, right);
}

/** Returns "6,180". */
export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** Returns "1 episode" or "8 episodes". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Returns "Sam, Noor and Jonas", or "Sam, Noor and 2 others" when `names` exceeds `maxCount`. */
export function formatList(names: readonly string[], maxCount = names.length): string {
  const hiddenCount = names.length - maxCount;
  const parts =
    hiddenCount > 0 ? [...names.slice(0, maxCount), formatCount(hiddenCount, 'other')] : names;
  if (parts.length <= 2) return parts.join(' and ');
  return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`;
}

/** Joins the non-empty `parts` as "2027 · Adventure". */
export function joinDetails(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Returns the first characters of up to `maxCount` words of `name`, ignoring a leading "The". */
export function getInitials(name: string, maxCount: number): string {
  const text = name.trim().replace(/^the\s+/i, '');
  const words = text.match(WORD_PATTERN) ?? [text];
  return words
    .slice(0, maxCount)
    .map((word) => Array.from(splitGraphemes(word))[0])
    .join('')
    .toUpperCase();
}
