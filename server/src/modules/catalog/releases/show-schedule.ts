import type { Viewer } from '../../../lib/viewer.js';
import { getRegionalReleases } from './regional-releases.js';
import {
  compareByDate,
  compareEpisodes,
  createEpisodeRelease,
  createSpecialRelease,
  createUndatedRelease,
  isNewOffer,
  isReleased,
  isWithdrawn,
} from './release.js';
import type { ScheduleSource } from './schedule.js';
import type { ItemStatus, Release, Schedule } from './schemas.js';

/** Ignores an undated episode that a provider lists before episodes that have already aired. */
function getNextEpisodeRelease(
  { latestEpisodes, nextEpisodes }: ScheduleSource,
  viewer: Viewer,
): Release | null {
  if (!nextEpisodes) return null;
  const isBeforeLatest = latestEpisodes && compareEpisodes(nextEpisodes, latestEpisodes) < 0;
  if (isBeforeLatest && nextEpisodes.airDate === null) return null;
  return createEpisodeRelease(nextEpisodes, viewer.timeZone);
}

function getNextShowRelease(
  source: ScheduleSource,
  viewer: Viewer,
  nextSeason?: Release,
): Release | null {
  if (isWithdrawn(source)) return null;
  const nextEpisode = getNextEpisodeRelease(source, viewer);
  if (nextEpisode?.date) return nextEpisode;
  if (nextSeason?.date) return nextSeason;
  if (source.lifecycle !== 'active') return null;
  return nextEpisode ?? nextSeason ?? createUndatedRelease('season');
}

function getShowStatus(
  latestRelease: Release | null,
  nextRelease: Release | null,
  now: number,
): ItemStatus {
  if (latestRelease?.startsAt && Date.parse(latestRelease.startsAt) > now) return 'out_now';
  if (!nextRelease) return 'aired';
  if (!latestRelease) return 'coming_soon';
  if (nextRelease.season === latestRelease.season) return 'out_now';
  return nextRelease.date === null ? 'awaiting_season' : 'aired';
}

function getSeasonSchedule(source: ScheduleSource, viewer: Viewer): Schedule {
  const { latestEpisodes } = source;
  const laterSeasons = getRegionalReleases(source, viewer).filter(
    (release) => !isNewOffer(release) && (release.season ?? 0) > (latestEpisodes?.season ?? -1),
  );
  const latestRelease =
    laterSeasons.findLast((release) => isReleased(release, viewer.today)) ??
    (latestEpisodes && createEpisodeRelease(latestEpisodes, viewer.timeZone));
  const nextSeason = laterSeasons.find((release) => !isReleased(release, viewer.today));
  const nextRelease = getNextShowRelease(source, viewer, nextSeason);

  return {
    status: getShowStatus(latestRelease, nextRelease, viewer.now),
    latestRelease,
    nextRelease,
  };
}

/** Adds the story specials to the seasons. On a day with both, the regular episode counts. */
export function getShowSchedule(source: ScheduleSource, viewer: Viewer): Schedule {
  const schedule = getSeasonSchedule(source, viewer);
  const specials = (source.specials ?? [])
    .map((special) => createSpecialRelease(special, viewer.timeZone))
    .sort(compareByDate);
  const latest = specials.findLast((special) => isReleased(special, viewer.today));
  const next = specials.find((special) => !isReleased(special, viewer.today));
  const { latestRelease, nextRelease } = schedule;

  if (latest && (!latestRelease || compareByDate(latest, latestRelease) > 0)) {
    schedule.latestRelease = latest;
  }
  if (next && !isWithdrawn(source) && (!nextRelease || compareByDate(next, nextRelease) < 0)) {
    schedule.nextRelease = next;
    schedule.status = latestRelease ? 'out_now' : 'coming_soon';
  }
  return schedule;
}
