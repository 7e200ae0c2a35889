import { groupBy, removeDuplicates } from '../../lib/collections.js';
import type { PartialDate } from '../../lib/partial-date.js';
import { addDays } from '../../lib/time.js';
import type { ProviderRelease } from '../entries.js';
import { comparePartialDates } from '../mapping.js';
import type { Movie } from './schemas.js';
import { findNamedServices } from './services.js';

const PREMIERE = 1;
const LIMITED_THEATRICAL = 2;
const THEATRICAL = 3;
const DIGITAL = 4;
const PHYSICAL = 5;
const TELEVISION = 6;

const FESTIVAL_NOTE_PATTERN =
  /festival|fest\b|\b(?:sundance|cannes|berlinale|tribeca|sxsw|[a-z]{1,3}iff|nyff|lff)\b/i;
const SCREENING_NOTE_PATTERN = /preview|sneak|screening/i;
const RERELEASE_NOTE_PATTERN =
  /\bre[- ]?(?:release|issue)|anniversary|restor(?:ed|ation)|remaster/i;
// A date this long after the first general release is a re-release even without a note.
const MAX_ROLLOUT_DAYS = 2 * 365;

interface ReleaseDate {
  region: string;
  type: number;
  date: PartialDate;
  note: string;
}

function isPublicRelease({ type, note }: ReleaseDate): boolean {
  const excludedNotes = [FESTIVAL_NOTE_PATTERN, SCREENING_NOTE_PATTERN, RERELEASE_NOTE_PATTERN];
  return type !== PREMIERE && !excludedNotes.some((pattern) => pattern.test(note));
}

/** Returns the public dates of the movie's first rollout, earliest first. */
function filterOriginalDates(dates: ReleaseDate[]): ReleaseDate[] {
  const publicDates = dates
    .filter(isPublicRelease)
    .sort((left, right) => comparePartialDates(left.date, right.date));
  const firstGeneralRelease = publicDates.find(({ type }) => type !== LIMITED_THEATRICAL);
  const isWithinRollout = (row: ReleaseDate, first = row): boolean =>
    row.date.date <= addDays(first.date.date, MAX_ROLLOUT_DAYS);

  return publicDates.filter((row) => {
    const firstInRegion = publicDates.find(({ region }) => region === row.region);
    return isWithinRollout(row, firstGeneralRelease) && isWithinRollout(row, firstInRegion);
  });
}

function mapReleaseDate(
  movie: Movie,
  { type, date, region, note }: ReleaseDate,
): ProviderRelease[] {
  switch (type) {
    case LIMITED_THEATRICAL:
    case THEATRICAL:
      return [{ type: 'theatrical', date, region }];
    case DIGITAL: {
      const services = findNamedServices(movie, region, note);
      if (services.length === 0) return [{ type: 'digital', date, region }];
      return services.map(({ id, name }) => ({
        type: 'streaming',
        date,
        region,
        platform: name,
        platformId: id,
      }));
    }
    case PHYSICAL:
      return [{ type: 'digital', date, region }];
    case TELEVISION:
      return [{ type: 'television', date, region }];
    default:
      return [];
  }
}

/** `regionDates` are in date order. A limited cinema release counts only without a general one. */
function mapRegionDates(movie: Movie, regionDates: ReleaseDate[]): ProviderRelease[] {
  const hasGeneralRelease = regionDates.some(({ type }) => type === THEATRICAL);
  const releases = regionDates
    .filter(({ type }) => type !== LIMITED_THEATRICAL || !hasGeneralRelease)
    .flatMap((row) => mapReleaseDate(movie, row));
  return removeDuplicates(releases, ({ type, platform }) => platform ?? type);
}

/** Returns each region's first date in cinemas, to rent or buy, on each service and on television. */
export function mapMovieReleases(movie: Movie): ProviderRelease[] {
  const dates = movie.release_dates.results.flatMap(({ iso_3166_1: region, release_dates: rows }) =>
    rows.flatMap(({ type, note, release_date: date }) =>
      date ? [{ region, type, date, note }] : [],
    ),
  );
  // The top-level date can be a premiere, so it counts only when there is no regional date.
  if (dates.length === 0) return [{ type: 'theatrical', date: movie.release_date }];

  const datesByRegion = groupBy(filterOriginalDates(dates), (row) => row.region);
  const releases = [...datesByRegion.values()].flatMap((rows) => mapRegionDates(movie, rows));
  return releases.length > 0 ? releases : [{ type: 'theatrical', date: null }];
}
