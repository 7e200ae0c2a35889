import { CREDITED_CATEGORIES, type Category } from '../../../lib/catalog-enums.js';
import { removeDuplicates } from '../../../lib/collections.js';
import type { EntryFields } from '../../../lib/import-types.js';
import { normalizeTitle } from '../../../lib/text.js';
import { parseTitleQuery } from '../../../lib/title-query.js';
import { isSameAuthor } from '../../../providers/books/authors.js';
import {
  cleanBookTitle,
  getTitleKey,
  joinSubtitle,
  removeSubtitle,
} from '../../../providers/books/identity.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';

const MAX_YEAR_DIFFERENCE = 1;
const AUTHOR_SUFFIX_PATTERN = /^(?<title>.+?),? (?:by|\p{Pd}) (?<author>(?:(?! by ).)+)$/iu;
const AUTHOR_PREFIX_PATTERN = /^(?<author>.+?) \p{Pd} (?<title>.+)$/u;
/** Bracketed text at the end of a title, other than a position in a series: "(Tides, #2)". */
const QUALIFIER_PATTERN = /[([][^()[\]#]*[)\]]$/;

/** One way to read an entry's title. */
export interface TitleReading extends Pick<
  EntryFields,
  'targetType' | 'category' | 'year' | 'authors'
> {
  title: string;
}

export interface Candidate extends CatalogTarget {
  title: string;
  category: Category;
  year: number | null;
  /** The authors of a book or the artist of an album, joined by commas. */
  subtitle: string | null;
}

/** "Quince (2027)", "Tides by Ada Vale" and "Ada Vale - Tides" carry their year or author. */
function listTextReadings(reading: TitleReading): TitleReading[] {
  const query = parseTitleQuery(reading.title);
  const authorReadings = [AUTHOR_SUFFIX_PATTERN, AUTHOR_PREFIX_PATTERN].flatMap((pattern) => {
    const { title, author } = pattern.exec(reading.title)?.groups ?? {};
    return title && author && !reading.category ? { ...reading, title, authors: [author] } : [];
  });
  return [
    { ...reading, ...query, category: reading.category ?? query.category },
    ...authorReadings,
  ];
}

/** Returns the readings of an entry in the order in which they are tried. */
export function listReadings(fields: EntryFields): TitleReading[] {
  const { targetType, category, year, authors = [] } = fields;
  const readings = [fields.title, fields.alternateTitle].flatMap((title): TitleReading[] => {
    if (!title) return [];
    const reading = { targetType, category, year, authors, title };
    return year || authors.length > 0 ? [reading] : [reading, ...listTextReadings(reading)];
  });
  const [firstReading] = readings;
  if (firstReading && fields.isMiniseriesPossible) {
    readings.push({ ...firstReading, category: 'tv' });
  }
  return removeDuplicates(readings, (row) => [normalizeTitle(row.title), row.category].join());
}

/** Returns the title as a catalog would have it: a book's without its series or subtitle. */
export function getShortTitle({ title, category }: TitleReading): string {
  return category === 'book' ? removeSubtitle(cleanBookTitle(title)) : title;
}

/** Editions of a book differ in descriptive subtitles, but any other subtitle names another book. */
function getComparisonKey(title: string, category: Category): string {
  if (category !== 'book') return normalizeTitle(title);
  const cleanTitle = cleanBookTitle(title);
  const mainTitle = removeSubtitle(cleanTitle);
  return getTitleKey(joinSubtitle(mainTitle, cleanTitle.slice(mainTitle.length + 1)));
}

export function hasSameKind(reading: TitleReading, candidate: Candidate): boolean {
  // A tour has one event for each night, all named after the performer.
  const isCategoryAllowed = reading.category
    ? candidate.category === reading.category
    : candidate.category !== 'event' || candidate.targetType === 'creator';
  // A movie can be named after a person, and a game after its series.
  const defaultType = CREDITED_CATEGORIES.includes(candidate.category)
    ? 'item'
    : candidate.targetType;
  return isCategoryAllowed && candidate.targetType === (reading.targetType ?? defaultType);
}

export function isNamesake(reading: TitleReading, candidate: Candidate): boolean {
  const { title, category } = candidate;
  return (
    hasSameKind(reading, candidate) &&
    getComparisonKey(reading.title, category) === getComparisonKey(title, category)
  );
}

/** Books are compared without bracketed text, but "Quince (2027)" can name the book's adaptation. */
function isQualifierIgnored(reading: TitleReading, candidate: Candidate): boolean {
  const isKnownBook = reading.category === 'book' || Boolean(reading.authors?.length);
  return (
    candidate.category === 'book' &&
    !isKnownBook &&
    QUALIFIER_PATTERN.test(reading.title) &&
    !QUALIFIER_PATTERN.test(candidate.title)
  );
}

/** Whether `candidate` has the title of `reading`, and its year and author where it gives them. */
export function isMatchingCandidate(reading: TitleReading, candidate: Candidate): boolean {
  const { year, authors = [] } = reading;
  const names = candidate.subtitle?.split(',') ?? [];
  return (
    isNamesake(reading, candidate) &&
    !isQualifierIgnored(reading, candidate) &&
    (!year || Math.abs(year - (candidate.year ?? Infinity)) <= MAX_YEAR_DIFFERENCE) &&
    (authors.length === 0 ||
      authors.some((author) => names.some((name) => isSameAuthor(author, name))))
  );
}
