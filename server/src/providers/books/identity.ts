import { normalizeText } from '../../lib/text.js';
import type { ExternalId } from '../catalog-provider.js';
import { createExternalIds, type IdNamespace } from '../mapping.js';

// Google Books has no work or author ids. Both book adapters derive these from titles and names,
// so that a book or author is one entry whichever of them found it.
export const BOOK_WORK: IdNamespace = { source: 'book', type: 'work' };
export const BOOK_AUTHOR: IdNamespace = { source: 'book', type: 'author' };

/** Later names are usually translators, illustrators or the contributors to an anthology. */
export const MAX_AUTHOR_COUNT = 3;

export const VOLUME_LABEL_PATTERN = /^(?:vol(?:ume|\.)?|part|book) \w+$/i;

const BRACKETED_TEXT_PATTERN = /\s+[([]([^()[\]]*)[)\]]/g;
const MARKETING_SUBTITLE_PATTERN =
  /(?:[:,]|\s\p{Pd})\s[^:,–—]*\b(?:novel|thriller|memoir|edition|bestsell\w+|book club|tie-in|book \w+ of)\b[^:]*$/iu;
const EDITION_SUFFIX_PATTERN =
  /(?:,? (?:annotated|illustrated|unabridged|paperback|hardcover|large print|(?:annotated|illustrated|deluxe|special|collector['’]s|\d+\w\w anniversary) edition))+$/i;

/** Removes edition labels, series names and marketing text, but keeps a volume number. */
export function cleanBookTitle(title: string): string {
  return title
    .replace(BRACKETED_TEXT_PATTERN, (match, text: string) =>
      VOLUME_LABEL_PATTERN.test(text) ? match : '',
    )
    .replace(MARKETING_SUBTITLE_PATTERN, '')
    .replace(EDITION_SUFFIX_PATTERN, '');
}

/** Equal for the editions of one book. */
export function getTitleKey(title: string): string {
  return normalizeText(cleanBookTitle(title)).replace(/^(?:the|an?) /, '') || title;
}

/** Equal for "L. J. Ross", "L.J. Ross" and "LJ Ross". */
export function getAuthorKey(name: string): string {
  return normalizeText(name).replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '');
}

/** Returns one id for each author, because editions list co-authors in different orders. */
export function createWorkIds(title: string, authorNames: string[]): ExternalId[] {
  const authorKeys = authorNames.slice(0, MAX_AUTHOR_COUNT).map(getAuthorKey);
  return createExternalIds(BOOK_WORK, ...authorKeys.map((key) => `${key}/${getTitleKey(title)}`));
}

export function getAuthorKeyOfWork(workId: string): string {
  return workId.slice(0, workId.indexOf('/'));
}
