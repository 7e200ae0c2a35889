import { groupBy } from '../../lib/collections.js';
import { normalizeText } from '../../lib/text.js';
import { comparePartialDates, getYear } from '../mapping.js';
import type { ReleaseGroup } from './schemas.js';

/** The release groups of one album, the original first. */
export type AlbumEditions = [ReleaseGroup, ...ReleaseGroup[]];

const REISSUE_PATTERN = /\b(?:remaster(?:ed)?|reissue|anniversary)\b/i;
const VARIANT_PATTERN = /\b(?:deluxe|expanded|edition|bonus|clean|explicit|edited)\b/i;
const QUALIFIER_PATTERN = /\s*[([][^()[\]]*[)\]]|(?::|\s\p{Pd})\s[^:\p{Pd}]*$/gu;
const BARE_QUALIFIER_PATTERN =
  /\s(?:(?:super )?deluxe|expanded|remastered|\d+\w\w anniversary)(?: edition| version)?$/i;

function isEditionLabel(text: string): boolean {
  return REISSUE_PATTERN.test(text) || VARIANT_PATTERN.test(text);
}

function removeEditionLabels(title: string): string {
  return (
    title.replace(QUALIFIER_PATTERN, (qualifier) => (isEditionLabel(qualifier) ? '' : qualifier)) ||
    title
  );
}

/** A title such as "Love Deluxe" is also shortened, which has no effect without an album "Love". */
function getBaseTitle({ title }: ReleaseGroup): string {
  return removeEditionLabels(title).replace(BARE_QUALIFIER_PATTERN, '');
}

function isEdition(group: ReleaseGroup): boolean {
  return getBaseTitle(group) !== group.title || isEditionLabel(group.disambiguation ?? '');
}

export function isReissue({ title, disambiguation = '' }: ReleaseGroup): boolean {
  const qualifiers = [...(title.match(QUALIFIER_PATTERN) ?? []), disambiguation];
  return qualifiers.some((qualifier) => REISSUE_PATTERN.test(qualifier));
}

/** The label of a lone edition is kept, because it distinguishes it from the original. */
export function getAlbumTitle([original, ...editions]: AlbumEditions): string {
  return editions.length > 0 ? removeEditionLabels(original.title) : original.title;
}

export function compareEditions(left: ReleaseGroup, right: ReleaseGroup): number {
  return (
    Number(isEdition(left)) - Number(isEdition(right)) ||
    comparePartialDates(left['first-release-date'], right['first-release-date'])
  );
}

/** Unlabeled namesakes from different years, such as self-titled albums, are different albums. */
function isEditionOf(group: ReleaseGroup, original: ReleaseGroup): boolean {
  const year = getYear(group['first-release-date']);
  const originalYear = getYear(original['first-release-date']);
  if (year === undefined || originalYear === undefined) return isEdition(group);
  if (isEdition(group)) return year >= originalYear;
  return year === originalYear && group.disambiguation === original.disambiguation;
}

function getAlbumKey(group: ReleaseGroup): string {
  const title = getBaseTitle(group);
  const artistId = group['artist-credit']?.[0]?.artist.id;
  // A title such as "÷" has no letters or digits to normalize.
  return [artistId, group['primary-type'], normalizeText(title) || title].join('|');
}

/** Groups remasters, deluxe editions and clean or explicit versions with their original album. */
export function groupEditions(groups: ReleaseGroup[]): AlbumEditions[] {
  return [...groupBy(groups, getAlbumKey).values()].flatMap((namesakes) => {
    const albums: AlbumEditions[] = [];
    for (const group of namesakes.sort(compareEditions)) {
      const album = albums.findLast(([original]) => isEditionOf(group, original));
      if (album) album.push(group);
      else albums.push([group]);
    }
    return albums;
  });
}
