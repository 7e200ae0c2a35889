import { normalizeText, removeArticle } from '../../lib/text.js';
import type { ExternalId } from '../entries.js';
import { createExternalIds, type IdNamespace } from '../mapping.js';
import { getAuthorKey, getShortAuthorKey } from './authors.js';

// Google Books has no work ids. Both book adapters derive this from the title and names,
// so that a book is one entry whichever of them found it.
export const BOOK_WORK: IdNamespace = { source: 'book', type: 'work' };

/** Later names are usually translators, illustrators or the contributors to an anthology. */
export const MAX_AUTHOR_COUNT = 3;

const VOLUME_LABEL_PATTERN = /^(?:vol(?:ume|\.)?|part|book) \w+$/i;

const BRACKETED_TEXT_PATTERN = /\s+[([]([^()[\]]*)[)\]]/g;
const MARKETING_SUBTITLE_PATTERN =
  /(?:[:,]|\s\p{Pd})\s[^:,–—]*\b(?:novel|thriller|memoir|edition|bestsell\w+|book club|tie-in|book \w+ of)\b[^:]*$/iu;
const EDITION_SUFFIX_PATTERN =
  /(?:,? (?:annotated|illustrated|unabridged|paperback|hardcover|large print|(?:annotated|illustrated|deluxe|special|collector['’]s|\d+\w\w anniversary) edition))+$/i;

/** These describe or advertise a book, so its editions differ in them. Any other subtitle names it. */
const DESCRIPTIVE_SUBTITLE_PATTERNS = [
  /\b(?:novel|novella|thriller|memoir|biography|history|guide|edition|series|trilogy)\b/i,
  /\b(?:bestsell\w+|book club|tie-in|award|winner|author|gripping|brand[- ]new|now an?)\b/i,
  /\b(?:mystery|romance|roman|novela|story|stories|poems|essays|book \w+)$|\bbook \w+ (?:of|in)\b|#\d/i,
  /^(?:how|why|what)\b|^(?:\S+ ){7}/i,
];
const PLACEHOLDER_TITLE_PATTERN =
  /\buntitled\b|^unti\b|\bto be (?:announced|confirmed)\b|^tb[acd]$/i;

/** Removes edition labels, series names and marketing text, but keeps a volume number. */
export function cleanBookTitle(title: string): string {
  return title
    .replace(BRACKETED_TEXT_PATTERN, (match, text: string) =>
      VOLUME_LABEL_PATTERN.test(text) ? match : '',
    )
    .replace(MARKETING_SUBTITLE_PATTERN, '')
    .replace(EDITION_SUFFIX_PATTERN, '');
}

/** Returns the cleaned `title`, followed by the parts of `subtitle` that tell it from its namesakes. */
export function joinSubtitle(title: string, subtitle = ''): string {
  const mainTitle = cleanBookTitle(title);
  const isDistinguishing = (part: string): boolean =>
    VOLUME_LABEL_PATTERN.test(part) ||
    !DESCRIPTIVE_SUBTITLE_PATTERNS.some((pattern) => pattern.test(part));
  const parts = cleanBookTitle(` ${subtitle}`)
    .split(':')
    .map((part) => part.trim())
    .filter(
      (part) => !normalizeText(mainTitle).includes(normalizeText(part)) && isDistinguishing(part),
    );
  return [mainTitle, ...parts].join(': ');
}

export function removeSubtitle(title: string): string {
  return title.replace(/: .*/s, '');
}

/** A publisher uses the same placeholder for one book after another. */
export function isPlaceholderTitle(title: string): boolean {
  return PLACEHOLDER_TITLE_PATTERN.test(title);
}

/** Equal for the editions of one book. */
export function getTitleKey(title: string): string {
  return removeArticle(normalizeText(cleanBookTitle(title))) || title;
}

/** Returns ids for each author, because editions differ in the co-authors' order and middle names. */
export function createWorkIds(title: string, authorNames: string[]): ExternalId[] {
  const names = authorNames.slice(0, MAX_AUTHOR_COUNT);
  const authorKeys = [...names.map(getAuthorKey), ...names.map(getShortAuthorKey)];
  return createExternalIds(BOOK_WORK, ...authorKeys.map((key) => `${key}/${getTitleKey(title)}`));
}

export function getAuthorKeyOfWork(workId: string): string {
  return workId.slice(0, workId.indexOf('/'));
}
