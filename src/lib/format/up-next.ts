import type { Activity, MemberSetBacklog, Person, UpNextEntry } from '@/lib/api/generated';
import {
  countRemaining,
  findNextEpisode,
  getLag,
  hasEpisodes,
  hasNewEpisode,
} from '@/lib/up-next/progress';

import { CATEGORY_LABELS } from './categories';
import { countDaysUntil, formatRuntime, type DateContext } from './dates';
import { formatEpisodeAndMovieCounts } from './history';
import { FINISHED_LABELS } from './progress';
import { formatEpisodeCode, formatReleaseDate, formatReleaseName } from './releases';
import { joinDetails } from './text';
import { formatNames } from './viewing-groups';

/** Providers do not say when a run ends, so an older theatrical release is not named. */
const THEATRICAL_RUN_DAY_COUNT = 45;

export const ACTIVITY_LABELS: Record<Activity, string> = {
  watch: 'Watch',
  read: 'Read',
  listen: 'Listen',
  play: 'Play',
};

interface PeopleNote {
  text: string;
  people: Person[];
}

/** Returns "S3 E2 · Cold Storage", "Movie · On Lumen+", a book's author or "Caught up". */
export function formatNextStep(entry: UpNextEntry): string {
  const { category, subtitle } = entry.item;
  if (countRemaining(entry) === 0)
    return hasEpisodes(entry) ? 'Caught up' : FINISHED_LABELS[category];
  if (category === 'movie')
    return joinDetails(CATEGORY_LABELS.movie, entry.serviceName && `On ${entry.serviceName}`);
  if (!hasEpisodes(entry)) return subtitle ?? CATEGORY_LABELS[category];

  const episode = findNextEpisode(entry);
  if (!episode) return 'More episodes load when you are online';
  return joinDetails(formatEpisodeCode(episode.season, episode.number), episode.title);
}

/** Returns "48 min · 9 left", "1 h 54 min" or "Out since 5 January". Empty once it is finished. */
export function formatEntryFacts(entry: UpNextEntry, context: DateContext): string {
  const { latestRelease, releasedCount } = entry;
  const remainingCount = countRemaining(entry);
  if (remainingCount === 0) return '';

  const runtimeMinutes = findNextEpisode(entry)?.runtimeMinutes ?? entry.runtimeMinutes;
  const runtime = runtimeMinutes ? formatRuntime(runtimeMinutes) : null;
  if (hasEpisodes(entry)) {
    const isStarted = remainingCount < releasedCount || getLag(entry).count > 0;
    return joinDetails(runtime, isStarted ? `${remainingCount} left` : 'Not started');
  }
  if (!latestRelease?.date) return runtime ?? '';
  const isInCinemas =
    latestRelease.type === 'theatrical' &&
    -countDaysUntil(latestRelease.date, context.today) < THEATRICAL_RUN_DAY_COUNT;
  if (isInCinemas) return joinDetails(runtime, formatReleaseName(latestRelease));
  return runtime ?? `Out since ${formatReleaseDate(latestRelease, context)}`;
}

function createNote(people: Person[], singular: string, plural: string): PeopleNote {
  return {
    people,
    text: `${formatNames(people)} ${people.length === 1 ? singular : plural}`,
  };
}

function createLagNote(entry: UpNextEntry): PeopleNote {
  const { viewers, count } = getLag(entry);
  if (entry.item.category !== 'tv') {
    const finishedViewers = entry.viewers.filter(
      ({ watchedCount }) => count > 0 && watchedCount > 0,
    );
    return createNote(finishedViewers, 'has seen it', 'have seen it');
  }
  const isEven = new Set(viewers.map(({ watchedCount }) => watchedCount)).size === 1;
  return createNote(viewers, `is ${count} behind`, `are ${isEven ? '' : 'up to '}${count} behind`);
}

/** Names who is behind, who would be left out, and whom a mark also reaches. */
export function listPeopleNotes(entry: UpNextEntry): PeopleNote[] {
  const { section, coViewers, absentMembers } = entry;
  if (section === 'shared') return [{ people: coViewers, text: `With ${formatNames(coViewers)}` }];
  return [createLagNote(entry), createNote(absentMembers, 'isn’t here', 'aren’t here')].filter(
    ({ people }) => people.length > 0,
  );
}

export function formatEntryBadge(entry: UpNextEntry): string | null {
  if (countRemaining(entry) === 0) return null;
  if (hasNewEpisode(entry)) return 'New';
  const { item, section, viewers } = entry;
  const isGroupShow = item.category === 'tv' && section === 'matching' && viewers.length > 1;
  return isGroupShow && getLag(entry).count === 0 ? 'Everyone here is in step' : null;
}

/** Returns "2 episodes and 1 movie waiting", or "Caught up" without a backlog. */
export function formatBacklog(backlog: MemberSetBacklog | undefined): string {
  return backlog ? `${formatEpisodeAndMovieCounts(backlog)} waiting` : 'Caught up';
}
