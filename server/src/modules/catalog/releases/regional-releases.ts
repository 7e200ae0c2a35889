import type { Item, StoredRelease } from '../../../database/models/catalog.js';
import type { Offer } from '../../../database/models/offers.js';
import { groupBy } from '../../../lib/collections.js';
import { hasService, isReleaseIncluded } from '../../../lib/release-preferences.js';
import { formatInstant, getLocalDateTime } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { ProviderRelease } from '../../../providers/entries.js';
import { compareByDate, createUndatedRelease } from './release.js';
import type { Release } from './schemas.js';

export type ReleaseRow = Pick<
  StoredRelease,
  'type' | 'region' | 'platform' | 'platformId' | 'season' | 'date' | 'datePrecision'
>;

export interface ReleaseSource extends Pick<Item, 'localTime' | 'startsAt'> {
  releases: ReleaseRow[];
  /** The current offers in the region. */
  offers: Pick<Offer, 'serviceId' | 'serviceName' | 'releasedAt'>[];
}

export type ReleaseViewer = Pick<Viewer, 'region' | 'timeZone' | 'releasePreferences'>;

type ViewerRow = ReleaseRow & Pick<Release, 'availability'> & { startsAt?: number };

/** Rows with the same key are one release, dated by different regions or providers. */
function getReleaseKey({ type, platform, season }: ReleaseRow): string {
  return `${type}|${platform ?? ''}|${season ?? ''}`;
}

/** Keeps each region's earliest date of each release, so that a re-release never replaces it. */
export function createReleaseRows(
  releases: ProviderRelease[],
): (ReleaseRow & Pick<StoredRelease, 'isEarliest'>)[] {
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

/** An offer is a release for those who had its service when it appeared. */
function listNewOfferRows(
  { offers }: ReleaseSource,
  { region, timeZone, releasePreferences }: ReleaseViewer,
): ViewerRow[] {
  return offers.flatMap<ViewerRow>(({ serviceId, serviceName, releasedAt }) => {
    if (releasedAt === null || !hasService(releasePreferences, serviceId, releasedAt)) return [];
    return {
      type: 'streaming',
      availability: 'new_offer',
      region,
      platform: serviceName,
      platformId: serviceId,
      season: null,
      date: getLocalDateTime(releasedAt, timeZone).date,
      datePrecision: 'day',
      startsAt: releasedAt,
    };
  });
}

/** Returns the rows in date order. A new offer replaces the date that its service had announced. */
function listViewerRows(source: ReleaseSource, viewer: ReleaseViewer): ViewerRow[] {
  const offerRows = listNewOfferRows(source, viewer);
  const datedRows = pickRegionalRows(source.releases, viewer.region).flatMap<ViewerRow>((row) => {
    if (row.type !== 'streaming' || !hasService(viewer.releasePreferences, row.platformId)) {
      return row;
    }
    const isReplaced = offerRows.some(({ platformId }) => platformId === row.platformId);
    return isReplaced ? [] : { ...row, availability: 'subscribed' };
  });
  return [...datedRows, ...offerRows].sort(compareByDate);
}

/** Merges the platforms of the `rows` that share a date. */
function createReleases(rows: ViewerRow[], source: ReleaseSource, region: string): Release[] {
  const releases: Release[] = [];
  for (const row of rows) {
    const { type, season, date, datePrecision, availability, startsAt = source.startsAt } = row;
    const platforms = row.platform === null ? [] : [row.platform];
    const sameDayRelease = releases.find(
      (release) =>
        release.type === type &&
        release.season === season &&
        release.date === date &&
        release.datePrecision === datePrecision &&
        release.availability === availability,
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
      startsAt: startsAt === null ? null : formatInstant(startsAt),
      foreignRegion: row.region === region || date === null ? null : row.region,
      platforms,
      season,
      availability,
    });
  }
  return releases;
}

/** Returns the releases of an item that count for `viewer`, in date order. */
export function getRegionalReleases(source: ReleaseSource, viewer: ReleaseViewer): Release[] {
  const rows = listViewerRows(source, viewer).filter(({ type, platformId }) =>
    isReleaseIncluded(viewer.releasePreferences, type, platformId),
  );
  return createReleases(rows, source, viewer.region);
}

/** Like `getRegionalReleases`, but with the releases that the viewer's preferences exclude. */
export function getAllRegionalReleases(source: ReleaseSource, viewer: ReleaseViewer): Release[] {
  return createReleases(listViewerRows(source, viewer), source, viewer.region);
}
