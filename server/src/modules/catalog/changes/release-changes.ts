import { groupBy } from '../../../lib/collections.js';
import { DEFAULT_RELEASE_PREFERENCES } from '../../../lib/release-preferences.js';
import { getRegionalReleases, type ReleaseRow } from '../releases/regional-releases.js';
import type { Release } from '../releases/schemas.js';
import { detectDateChange, NO_DATE, type DetectedChange } from './date-change.js';

/** Stands for every region that has no date of its own. */
const OTHER_REGIONS = '*';

type PlatformRelease = Release & Pick<ReleaseRow, 'platform' | 'platformId'>;

function listPlatformReleases(releases: ReleaseRow[], region: string): PlatformRelease[] {
  const source = { releases, offers: [], localTime: null, startsAt: null };
  const viewer = { region, timeZone: 'UTC', releasePreferences: DEFAULT_RELEASE_PREFERENCES };
  return getRegionalReleases(source, viewer).flatMap((release) =>
    (release.platforms.length > 0 ? release.platforms : [null]).map((platform) => ({
      ...release,
      platform,
      platformId: releases.find((row) => row.platform === platform)?.platformId ?? null,
    })),
  );
}

/** A platform that joins a known date, or names a date that had none, continues that release. */
function findPreviousRelease(
  previousReleases: PlatformRelease[],
  next: PlatformRelease,
): PlatformRelease | undefined {
  const candidates = previousReleases.filter(({ type }) => type === next.type);
  return (
    candidates.find(({ platform }) => platform === next.platform) ??
    candidates.find(({ platform, date }) => platform === null || date === next.date)
  );
}

function detectRegionChanges(
  previousReleases: PlatformRelease[],
  nextReleases: PlatformRelease[],
  today: string,
): DetectedChange[] {
  const withdrawnReleases = previousReleases
    .filter(({ foreignRegion }) => foreignRegion === null)
    .filter(
      ({ type, date }) => !nextReleases.some((next) => next.type === type || next.date === date),
    )
    .map((release) => ({ ...release, ...NO_DATE }));

  const platformChanges = [...nextReleases, ...withdrawnReleases].flatMap((next) => {
    const previous = findPreviousRelease(previousReleases, next);
    // A region's first date of its own replaces another country's date without delaying it.
    const isFirstLocalDate =
      previous?.foreignRegion && !next.foreignRegion && next.date && next.date !== previous.date;
    const change = detectDateChange(
      !previous || isFirstLocalDate ? NO_DATE : previous,
      next,
      today,
    );
    const { type: releaseType, platform, platformId } = next;
    return change ? { change: { ...change, releaseType }, platform, platformId } : [];
  });

  return [...groupBy(platformChanges, ({ change }) => JSON.stringify(change)).values()].map(
    (group) => ({
      ...group[0].change,
      platforms: group.flatMap(({ platform }) => platform ?? []).sort(),
      platformIds: group
        .flatMap(({ platformId }) => platformId ?? [])
        .sort((left, right) => left - right),
    }),
  );
}

/** Compares the dates that each region sees. Regions that see the same change share one. */
export function detectReleaseChanges(
  previousRows: ReleaseRow[],
  nextRows: ReleaseRow[],
  today: string,
): DetectedChange[] {
  const namedRegions = [
    ...new Set([...previousRows, ...nextRows].flatMap((row) => row.region ?? [])),
  ];
  const regionChanges = [OTHER_REGIONS, ...namedRegions].flatMap((region) =>
    detectRegionChanges(
      listPlatformReleases(previousRows, region),
      listPlatformReleases(nextRows, region),
      today,
    ).map((change) => ({ change, region })),
  );

  return [...groupBy(regionChanges, ({ change }) => JSON.stringify(change)).values()].map(
    (group) => {
      const regions = group.map(({ region }) => region);
      if (!regions.includes(OTHER_REGIONS)) return { ...group[0].change, regions };
      const excludedRegions = namedRegions.filter((region) => !regions.includes(region));
      return { ...group[0].change, excludedRegions };
    },
  );
}
