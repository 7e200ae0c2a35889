import { normalizeText } from '../../lib/text.js';
import type { CreatorReference, ExternalId } from '../entries.js';
import { createExternalIds, getIds, type IdNamespace } from '../mapping.js';

/** Google Books has no author ids, so both book adapters derive this one from the name. */
export const BOOK_AUTHOR: IdNamespace = { source: 'book', type: 'author' };
/** `<author id>/<name>`. Two authors can share an alternate name, which must not merge them. */
const ALTERNATE_NAME: IdNamespace = { source: 'book', type: 'alternate-name' };

/** Equal for "L. J. Ross", "L.J. Ross" and "LJ Ross". */
export function getAuthorKey(name: string): string {
  return normalizeText(name).replace(/(?<=\b[a-z]) (?=[a-z]\b)/g, '');
}

function splitName(name: string): string[] {
  return getAuthorKey(name)
    .replace(/ (?:jr|sr|phd|md)$/, '')
    .split(' ');
}

export function getSurnameKey(name: string): string {
  return splitName(name).at(-1) ?? '';
}

/** The key of `name` without its middle names. */
export function getShortAuthorKey(name: string): string {
  const [firstName, ...otherNames] = splitName(name);
  return [firstName, ...otherNames.slice(-1)].join(' ');
}

/** True for "Ada Vale", "Ada M. Vale" and "Ada Mary Vale", but not for two middle initials that differ. */
export function isSameAuthor(left: string, right: string): boolean {
  const middleInitials = [left, right].flatMap(
    (name) => splitName(name).slice(1, -1)[0]?.[0] ?? [],
  );
  return getShortAuthorKey(left) === getShortAuthorKey(right) && new Set(middleInitials).size < 2;
}

/** Skips catalog forms such as "Vale, Ada" and "2027 Author to be Announced". */
export function createAlternateNameIds(authorId: string, names: string[]): ExternalId[] {
  const authorNames = names.filter((name) => !/[,;\d]/.test(name));
  return createExternalIds(ALTERNATE_NAME, ...authorNames.map((name) => `${authorId}/${name}`));
}

/** Returns the name of `author`, then the alternate ones. */
export function listAuthorNames(author: CreatorReference): string[] {
  return [
    author.name,
    ...getIds(author, ALTERNATE_NAME).map((id) => id.slice(id.indexOf('/') + 1)),
  ];
}
