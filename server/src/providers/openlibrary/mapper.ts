import { groupBy } from '../../lib/collections.js';
import type { PartialDate } from '../../lib/partial-date.js';
import { BOOK_AUTHOR, createAlternateNameIds, getAuthorKey } from '../books/authors.js';
import { createBibliography, isDerivedProduct, type Book } from '../books/bibliography.js';
import {
  createWorkIds,
  getTitleKey,
  isPlaceholderTitle,
  joinSubtitle,
  MAX_AUTHOR_COUNT,
} from '../books/identity.js';
import type { ProviderCreator, ProviderItem } from '../entries.js';
import {
  comparePartialDates,
  createExternalIds,
  getYear,
  joinLabels,
  scaleScore,
  type IdNamespace,
} from '../mapping.js';
import { parsePublishDate } from './publish-date.js';
import type { Author, AuthorResult, Work, WorkResult } from './schemas.js';

export const OPEN_LIBRARY_WORK: IdNamespace = { source: 'openlibrary', type: 'work' };
export const OPEN_LIBRARY_AUTHOR: IdNamespace = { source: 'openlibrary', type: 'author' };

const SITE_URL = 'https://openlibrary.org';

/** Without `default=false`, a missing image is a blank picture with status 200. */
function getImageUrl(collection: 'a' | 'b', imageId: number | undefined): string | undefined {
  return imageId
    ? `https://covers.openlibrary.org/${collection}/id/${imageId}-L.jpg?default=false`
    : undefined;
}

function getEarliestDate(publishDates: string[]): PartialDate | null {
  return publishDates.map(parsePublishDate).sort(comparePartialDates)[0] ?? null;
}

/** Returns the author called `name` who has the most works. */
export function findPrincipalAuthor(
  name: string,
  candidates: AuthorResult[],
): AuthorResult | undefined {
  return candidates
    .filter((candidate) => getAuthorKey(candidate.name) === getAuthorKey(name))
    .sort((left, right) => right.work_count - left.work_count)[0];
}

/** Only the principal author among `namesakes` gets the name-based id that Google Books uses. */
export function mapAuthor(
  { key, name, photos, alternate_names: alternateNames }: Author,
  namesakes: AuthorResult[],
): ProviderCreator {
  const isPrincipal = (findPrincipalAuthor(name, namesakes)?.key ?? key) === key;
  const topWork = namesakes.find((namesake) => namesake.key === key)?.top_work;
  const sourceUrl = `${SITE_URL}/authors/${key}`;
  return {
    targetType: 'creator',
    kind: 'author',
    externalIds: [
      ...createExternalIds(OPEN_LIBRARY_AUTHOR, key),
      ...createExternalIds(BOOK_AUTHOR, isPrincipal ? getAuthorKey(name) : undefined),
      ...createAlternateNameIds(key, alternateNames),
    ],
    name,
    subtitle: topWork && `Author of ${topWork}`,
    imageUrl: getImageUrl('a', photos[0]),
    sourceUrl,
    links: [{ kind: 'read', name: 'Open Library', url: sourceUrl }],
  };
}

export function mapWorkSummary(
  work: Pick<Work, 'key' | 'title' | 'subtitle' | 'covers'>,
  authorNames: string[],
): ProviderItem {
  const { key, covers } = work;
  const title = joinSubtitle(work.title, work.subtitle);
  const sourceUrl = `${SITE_URL}/works/${key}`;
  return {
    targetType: 'item',
    category: 'book',
    externalIds: [
      ...createExternalIds(OPEN_LIBRARY_WORK, key),
      ...(isPlaceholderTitle(title) ? [] : createWorkIds(title, authorNames)),
    ],
    title,
    subtitle: joinLabels(authorNames.slice(0, MAX_AUTHOR_COUNT)),
    coverUrl: getImageUrl('b', covers[0]),
    sourceUrl,
    links: [{ kind: 'read', name: 'Open Library', url: sourceUrl }],
  };
}

export function mapWorkResult(result: WorkResult): ProviderItem {
  const covers = result.cover_i ? [result.cover_i] : [];
  const [seriesName] = result.series_name;
  return {
    ...mapWorkSummary({ ...result, covers }, result.author_name),
    year: result.first_publish_year,
    score: scaleScore(result.ratings_average, 5),
    series: seriesName ? { name: seriesName, position: result.series_position[0] } : undefined,
  };
}

function mapPublication(
  publishDates: string[],
): Pick<ProviderItem, 'year' | 'lifecycle' | 'releases'> {
  const date = getEarliestDate(publishDates);
  return { year: getYear(date), lifecycle: 'active', releases: [{ type: 'publication', date }] };
}

export function mapWorkDetails(
  work: Work,
  publishDates: string[],
  creators: ProviderCreator[],
): ProviderItem {
  return {
    ...mapWorkSummary(
      work,
      creators.map(({ name }) => name),
    ),
    ...mapPublication(publishDates),
    synopsis: work.description,
    creators,
  };
}

/** Merges the duplicate records of one book. */
function mapDuplicateWorks(results: [WorkResult, ...WorkResult[]]): Book {
  const original = results.reduce((first, result) =>
    (result.first_publish_year ?? Infinity) < (first.first_publish_year ?? Infinity)
      ? result
      : first,
  );
  const publishDates = results.flatMap((result) => [
    ...result.publish_date,
    String(result.first_publish_year ?? ''),
  ]);
  return {
    item: { ...mapWorkResult(original), ...mapPublication(publishDates) },
    languages: results
      .flatMap((result) => result.language)
      .map((code) => new Intl.Locale(code).language),
  };
}

export function mapAuthorWorks(results: WorkResult[]): ProviderItem[] {
  const books = results.filter(
    ({ title, subtitle = '' }) => ![title, subtitle].some(isDerivedProduct),
  );
  const duplicates = groupBy(books, ({ title, subtitle }) =>
    getTitleKey(joinSubtitle(title, subtitle)),
  );
  return createBibliography([...duplicates.values()].map(mapDuplicateWorks));
}
