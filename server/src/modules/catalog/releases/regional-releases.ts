import type { Item, StoredRelease } from '../../../database/models/catalog.js';
import { groupBy } from '../../../lib/collections.js';
import { formatInstant } from '../../../lib/time.js';
import type { ProviderRelease } from '../../../providers/catalog-provider.js';
import { compareByDate, createUndatedRelease } from './release.js';
import type { Release } from './schemas.js';

export type ReleaseRow = Pick<
  StoredRelease,
  'type' | 'region' | 'platform' | 'season' | 'date' | 'datePrecision'
>;

export interface ReleaseSource extends Pick<Item, 'localTime' | 'startsAt'> {
  releases: ReleaseRow[];
}

/** Rows with the same key are one release, dated by different regions or providers. */
function getReleaseKey({ type, platform, season }: ReleaseRow): string {
  return `${type}|${platform ?? ''}|${season ?? ''}`;
}

/** Keeps each region's earliest date of each release, so that a re-release never replaces it. */
export function createReleaseRows(
  releases: ProviderRelease[],
): (ReleaseRow & Pick<StoredRelease, 'platformId' | 'isEarliest'>)[] {
  const rows = releases
    .map(({ type, date, region = null, platform = null, platformId = null, season = null }) => ({
      type,
      region,
      platform,
      platformId,
      season,
      date: date?.date ?? null,
      datePrecision: date?.precision ?? null,
    }))
    .sort(compareByDate);

  return [...groupBy(rows, getReleaseKey).values()].flatMap((sameRelease) =>
    [...groupBy(sameRelease, (row) => row.region).values()].map(([row], index) => ({
      ...row,
      isEarliest: index === 0,
    })),
  );
}

/** A service or channel is of no use outside its own country. */
function isForeignBroadcast({ type, region: rowRegion }: ReleaseRow, region: string): boolean {
  return (type === 'streaming' || type === 'television') && (rowRegion ?? region) !== region;
}

/** Picks one row per release, in date order: that of `region`, else worldwide, else the earliest. */
function pickRegionalRows(rows: ReleaseRow[], region: string): ReleaseRow[] {
  if (rows.length < 2) return rows;

  const pickedRows = [...groupBy(rows.toSorted(compareByDate), getReleaseKey).values()]
    .map(
      (candidates) =>
        candidates.find((row) => row.region === region && row.date !== null) ??
        candidates.find((row) => row.region === null && row.date !== null) ??
        candidates[0],
    )
    .sort(compareByDate);

  const firstLocalRow = pickedRows.find(
    (row) => row.date !== null && (row.region ?? region) === region,
  );
  if (!firstLocalRow) {
    const firstStreamingDate = pickedRows.find(({ type }) => type === 'streaming')?.date;
    return pickedRows.filter(
      ({ type, date }) => type !== 'streaming' || date === firstStreamingDate,
    );
  }
  // Another country's date must not make the item available before the region's own first release.
  return pickedRows.filter(
    (row) => compareByDate(row, firstLocalRow) >= 0 && !isForeignBroadcast(row, region),
  );
}

/** Returns an item's releases for `region` in date order, merging platforms that share a date. */
export function getRegionalReleases(source: ReleaseSource, region: string): Release[] {
  const releases: Release[] = [];
  for (const row of pickRegionalRows(source.releases, region)) {
    const { type, season, date, datePrecision } = row;
    const platforms = row.platform === null ? [] : [row.platform];
    const sameDayRelease = releases.find(
      (release) =>
        release.type === type &&
        release.season === season &&
        release.date === date &&
        release.datePrecision === datePrecision,
    );
    if (sameDayRelease) {
      sameDayRelease.platforms.push(...platforms);
      continue;
    }
    releases.push({
      ...createUndatedRelease(type),
      date,
      datePrecision,
      time: source.localTime,
      startsAt: source.startsAt === null ? null : formatInstant(source.startsAt),
      foreignRegion: row.region === region || date === null ? null : row.region,
      platforms,
      season,
    });
  }
  return releases;
}
