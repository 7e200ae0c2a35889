import type { Episode, EpisodeDetails, ItemDetails } from '@/lib/api/generated';
import { findNextEpisode } from '@/lib/progress/episodes';

import {
  formatDate,
  formatImminentDay,
  formatRuntime,
  formatTime,
  type DateContext,
  type DateStyle,
} from './dates';
import { formatEpisodeCode, UNDATED_LABEL } from './releases';
import { formatCount, joinDetails } from './text';

export function formatEpisodeTime({ time }: Episode, context: DateContext): string | null {
  return time && formatTime(time, context);
}

export function formatEpisodeRuntime(details: EpisodeDetails | undefined): string | null {
  return details?.runtimeMinutes ? formatRuntime(details.runtimeMinutes) : null;
}

/** Returns "18 Dec · 49 min". */
export function formatEpisodeFacts(
  { date }: Episode,
  details: EpisodeDetails | undefined,
  context: DateContext,
  style?: DateStyle,
): string {
  const day = date === null ? UNDATED_LABEL : formatDate(date, context, style);
  return joinDetails(day, formatEpisodeRuntime(details));
}

/** Returns "Today, 21:00" or "Fri 15 Jan". Null for an episode that aired before today. */
function formatUpcomingAirTime(episode: Episode, context: DateContext): string | null {
  const { date } = episode;
  if (date === null || date < context.today) return null;
  const day = formatImminentDay(date, context.today) ?? formatDate(date, context, 'weekdayShort');
  const time = formatEpisodeTime(episode, context);
  return time ? `${day}, ${time}` : day;
}

/** Returns the three lines of the next episode's card. `details` are those of that episode. */
export function describeNextEpisode(
  show: ItemDetails,
  details: EpisodeDetails | undefined,
  context: DateContext,
): Record<'overline' | 'title' | 'detail', string> {
  const { nextEpisode, airedCount, watchedCount, isFinished } = show.progress;
  const episode = findNextEpisode(show);
  const position = episode ?? nextEpisode;
  const leftCount = airedCount - watchedCount;
  if (!nextEpisode && leftCount > 0) {
    return { overline: 'Up next', title: 'Not loaded yet', detail: `${leftCount} left` };
  }
  if (position) {
    return {
      overline: joinDetails(
        nextEpisode ? 'Up next' : 'Coming up',
        formatEpisodeCode(position.season, position.number),
      ),
      title: episode?.title ?? `Episode ${position.number}`,
      detail:
        (episode && formatUpcomingAirTime(episode, context)) ??
        joinDetails(formatEpisodeRuntime(details), `${leftCount} left`),
    };
  }
  if (airedCount === 0)
    return { overline: 'Coming up', title: 'The premiere', detail: UNDATED_LABEL };
  return {
    overline: isFinished ? 'The end' : 'Up to date',
    title: `${formatCount(watchedCount, 'episode')} seen`,
    detail: isFinished ? 'Nothing left to watch' : 'No new date yet',
  };
}
