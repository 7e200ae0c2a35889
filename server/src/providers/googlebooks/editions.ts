import { groupBy } from '../../lib/collections.js';
import { addDays } from '../../lib/time.js';
import { getAuthorKey, getShortAuthorKey } from '../books/authors.js';
import { isDerivedProduct } from '../books/bibliography.js';
import {
  getTitleKey,
  isPlaceholderTitle,
  joinSubtitle,
  removeSubtitle,
} from '../books/identity.js';
import { comparePartialDates, getYear } from '../mapping.js';
import type { Volume } from './schemas.js';

export type Editions = [Volume, ...Volume[]];

/** The first editions of one book in several countries appear within this many days. */
const MAX_ROLLOUT_DAYS = 120;

/** Removes a trailing "by <author>", and appends a subtitle that names the book. */
export function getBookTitle({ title, subtitle, authors }: Volume): string {
  const [mainTitle = title, byline = ''] = title.split(/ by (?!.* by )/i);
  const bylineWords = getAuthorKey(byline).split(' ');
  const hasByline = authors.some((name) => getAuthorKey(name).split(' ')[0] === bylineWords[0]);
  return joinSubtitle(hasByline ? mainTitle : title, subtitle);
}

/** A placeholder title identifies a book only together with its date. */
export function getIdentifyingTitle(volume: Volume): string {
  const title = getBookTitle(volume);
  return isPlaceholderTitle(title) ? `${title} ${volume.publishedDate?.date ?? volume.id}` : title;
}

export function getFirstEdition(editions: Editions): Volume {
  return editions.reduce((first, edition) =>
    comparePartialDates(edition.publishedDate, first.publishedDate) < 0 ? edition : first,
  );
}

function compareBooks(left: Editions, right: Editions): number {
  return comparePartialDates(
    getFirstEdition(left).publishedDate,
    getFirstEdition(right).publishedDate,
  );
}

function isSequel(book: Editions, original: Editions): boolean {
  const date = getFirstEdition(book).publishedDate;
  const originalDate = getFirstEdition(original).publishedDate;
  if (!date || !originalDate) return false;
  if (date.precision === 'year') return Number(getYear(date)) > Number(getYear(originalDate));
  return date.date > addDays(originalDate.date, MAX_ROLLOUT_DAYS);
}

/** Each subtitle is a book. Editions without one join the oldest, unless that is their sequel. */
function splitBySubtitle(namesakes: Volume[]): Editions[] {
  const books = [
    ...groupBy(namesakes, (volume) => getTitleKey(getIdentifyingTitle(volume))).values(),
  ];
  const plainEditions = books.find(([volume]) => !getBookTitle(volume).includes(': '));
  const [oldest, ...others] = books.filter((book) => book !== plainEditions).sort(compareBooks);
  if (!plainEditions || !oldest || isSequel(oldest, plainEditions)) return books;
  return [[...oldest, ...plainEditions], ...others];
}

/**
 * Groups volumes into books, without box sets and study guides. `authorKey` is an author whom all
 * `volumes` share; without it each volume's first author counts.
 */
export function groupEditions(volumes: Volume[], authorKey?: string): Editions[] {
  const books = volumes.filter(
    ({ title, subtitle = '' }) => ![title, subtitle].some(isDerivedProduct),
  );
  const namesakeGroups = groupBy(books, (volume) =>
    [
      authorKey ?? getShortAuthorKey(volume.authors[0] ?? volume.id),
      getTitleKey(removeSubtitle(getIdentifyingTitle(volume))),
    ].join('/'),
  );
  return [...namesakeGroups.values()].flatMap(splitBySubtitle);
}
