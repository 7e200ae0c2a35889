import { parsePartialDate, type PartialDate } from '../../lib/partial-date.js';
import { GAME_PLATFORMS } from '../../lib/release-preferences.js';
import type { ProviderRelease } from '../entries.js';
import type { Game, Platform, ReleaseDate } from './schemas.js';

const DATE_FORMATS = { day: 0, month: 1, year: 2, firstQuarter: 3 };
const RELEASE_STATUSES = { earlyAccess: 3, canceled: 5, fullRelease: 6 };
const CANCELED_GAME_STATUS = 6;

/** Other statuses, such as betas and advance access for pre-orders, are not releases. */
const RELEASE_TYPES_BY_STATUS: Partial<Record<number, ProviderRelease['type']>> = {
  [RELEASE_STATUSES.earlyAccess]: 'early_access',
  [RELEASE_STATUSES.fullRelease]: 'game',
};

// The days on which IGDB stores a month, a quarter or a year.
const PERIOD_BOUNDARY_PATTERN = /-(?:01|03-31|06-30|09-30|12-31)$/;

/** Keyed by `release_region`. Worldwide (8) has no entry. */
const REGION_COUNTRIES: Partial<Record<number, string[]>> = {
  1: 'GB DE FR IT ES AT BE BG CH CY CZ DK EE FI GR HR HU IE IS LI LT LU LV MT NL NO PL PT RO RS SE SI SK UA'.split(
    ' ',
  ),
  2: ['US', 'CA', 'MX'],
  3: ['AU'],
  4: ['NZ'],
  5: ['JP'],
  6: ['CN'],
  7: ['SG', 'HK', 'TW', 'ID', 'MY', 'PH', 'TH', 'VN'],
  9: ['KR'],
  10: ['BR'],
};

/** Shortens names such as "PC (Microsoft Windows)". */
export function getPlatformName(platform: Platform | undefined): string | undefined {
  return platform && (GAME_PLATFORMS.find(({ id }) => id === platform.id)?.name ?? platform.name);
}

/** Without `format`, a date that could stand for a longer period counts as its year. */
function mapDate(date: string | undefined, format?: number): PartialDate | null {
  if (!date) return null;
  const year = date.slice(0, 4);
  switch (format) {
    case undefined:
      return parsePartialDate(PERIOD_BOUNDARY_PATTERN.test(date) ? year : date);
    case DATE_FORMATS.day:
      return parsePartialDate(date);
    case DATE_FORMATS.month:
      return parsePartialDate(date.slice(0, 7));
    case DATE_FORMATS.year:
      return parsePartialDate(year);
    default:
      // The formats after the fourth quarter, TBD among them, parse to null.
      return parsePartialDate(`${year}-Q${format - DATE_FORMATS.firstQuarter + 1}`);
  }
}

function mapReleaseDate(row: ReleaseDate): ProviderRelease[] {
  const type = RELEASE_TYPES_BY_STATUS[row.status ?? RELEASE_STATUSES.fullRelease];
  if (!type) return [];

  const release = {
    type,
    date: mapDate(row.date, row.date_format),
    platform: getPlatformName(row.platform),
    platformId: row.platform?.id,
  };
  const countries = row.release_region && REGION_COUNTRIES[row.release_region];
  return countries ? countries.map((region) => ({ ...release, region })) : [release];
}

export function mapGameReleases(game: Game): ProviderRelease[] {
  if (game.release_dates.length === 0) {
    return [{ type: 'game', date: mapDate(game.first_release_date) }];
  }
  const releases = game.release_dates.flatMap(mapReleaseDate);
  return releases.length > 0 ? releases : [{ type: 'game', date: null }];
}

export function isCanceled({ game_status: gameStatus, release_dates: rows }: Game): boolean {
  const isEveryReleaseCanceled =
    rows.length > 0 && rows.every((row) => row.status === RELEASE_STATUSES.canceled);
  return gameStatus === CANCELED_GAME_STATUS || isEveryReleaseCanceled;
}
