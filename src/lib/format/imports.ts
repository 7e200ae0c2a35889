import { minutesInHour, secondsInMinute } from 'date-fns/constants';

import type {
  Import,
  ImportEntry,
  ImportEntryReason,
  ImportFollow,
  ImportListStatus,
  ImportOmission,
  ImportProblemReason,
  ImportSource,
  ImportStatus,
  SearchResult,
} from '@/lib/api/generated';

import { CATEGORY_LABELS, CATEGORY_NOUNS, CREATOR_KIND_LABELS } from './categories';
import type { DateContext } from './dates';
import type { Total } from './history';
import { formatItemStatus } from './item-status';
import { FINISHED_LABELS } from './progress';
import { formatEpisodeCode } from './releases';
import { formatCount, formatList, formatNumber, joinDetails } from './text';

export const IMPORT_SOURCE_NAMES: Record<ImportSource, string> = {
  tvtime: 'TV Time',
  trakt: 'Trakt',
  imdb: 'IMDb',
  letterboxd: 'Letterboxd',
  goodreads: 'Goodreads',
  storygraph: 'StoryGraph',
  morrow: 'Morrow',
  text: 'Pasted list',
};

export const IMPORT_STATUS_LABELS: Record<ImportStatus, string> = {
  matching: 'Finding your titles',
  ready: 'Ready to review',
  applying: 'Adding your history',
  applied: 'Imported',
  undoing: 'Undoing the import',
  undone: 'Undone',
  canceled: 'Cancelled',
};

export const ENTRY_REASON_LABELS: Record<ImportEntryReason, string> = {
  several_matches: 'Several titles match',
  uncertain_match: 'Check the closest match',
  not_found: 'No match found',
  type_unsupported: 'Morrow doesn’t track this kind of title',
  link_unsupported: 'Morrow can’t read this link',
  provider_missing: 'This server has no catalogue for it',
  provider_unavailable: 'The catalogue didn’t answer',
};

export const PROBLEM_REASON_LABELS: Record<ImportProblemReason, string> = {
  file_unrecognized: 'Morrow doesn’t read this kind of file.',
  export_incomplete: 'Trakt left this part out of the export.',
  row_unreadable: 'This row couldn’t be read.',
  field_count_wrong: 'This row has more fields than its header. It was read, so check the result.',
  title_missing: 'The file doesn’t say which title this is.',
  date_ambiguous: 'The day and month could be either way round, so the date is left unknown.',
  date_unreadable: 'This isn’t a past date, so it is left unknown.',
  episodes_unmatched:
    'The catalogue lacks these episodes or numbers them differently, so they aren’t marked.',
  episodes_not_aired: 'These episodes haven’t aired, so they aren’t marked.',
  episodes_unknown: 'The file doesn’t say which episodes you saw, so none are marked.',
  follow_limit_reached: 'Not followed, because your free follows were used up.',
};

const OMISSION_NAMES: Record<ImportOmission, string> = {
  ratings: 'ratings',
  reviews: 'reviews',
  list_names: 'list names',
  repeat_viewings: 'repeat viewings',
};

const LIST_STATUS_LABELS: Record<ImportListStatus, string | null> = {
  inactive: null,
  in_progress: 'In progress',
  watchlist: 'Watchlist',
  stopped: 'Stopped',
  followed: 'Followed',
};

export function formatImportSources({ sources }: Import): string {
  return formatList(sources.map((source) => IMPORT_SOURCE_NAMES[source]));
}

/** Returns "124 shows, 31 movies, 6,212 episodes". Pasted lines have no category. */
export function formatImportContents({ categoryCounts, entryCount, episodeCount }: Import): string {
  const isCategorized = categoryCounts.reduce((sum, { count }) => sum + count, 0) === entryCount;
  const parts = isCategorized
    ? categoryCounts.map(({ category, count }) => formatCount(count, CATEGORY_NOUNS[category]))
    : [formatCount(entryCount, 'title')];
  if (episodeCount > 0) parts.push(formatCount(episodeCount, 'episode'));
  return parts.join(', ');
}

export function formatRemainingTime(seconds: number): string {
  const minutes = Math.round(seconds / secondsInMinute);
  if (minutes === 0) return 'Almost done';
  if (minutes === 1) return 'About a minute left';
  if (minutes < minutesInHour) return `About ${minutes} minutes left`;
  return `About ${formatCount(Math.round(minutes / minutesInHour), 'hour')} left`;
}

export function formatOmissions({ omissions }: Import): string | null {
  if (omissions.length === 0) return null;
  return `Not kept: ${formatList(omissions.map((omission) => OMISSION_NAMES[omission]))}.`;
}

/** Returns null if every offered follow fits. A follow made since the selection can overfill it. */
export function formatFollowLimit(follows: Import['follows']): string | null {
  const { titleCount, authorCount, selectedCount, availableCount } = follows;
  if (availableCount === null || availableCount >= titleCount + authorCount) return null;
  const room = `Your free plan has room for ${formatCount(availableCount, 'follow')}`;
  return selectedCount > availableCount
    ? `${room}, so ${formatNumber(selectedCount - availableCount)} of these won’t be followed.`
    : `${room}.`;
}

/** Returns the totals that are not zero. */
export function listMarkTotals(counts: Omit<Import['totals'], 'titleCount'>): Total[] {
  const { episodeCount, finishedCount, lovedCount } = counts;
  return [
    { count: episodeCount, label: episodeCount === 1 ? 'episode seen' : 'episodes seen' },
    { count: finishedCount, label: 'finished' },
    { count: lovedCount, label: 'loved' },
  ].filter(({ count }) => count > 0);
}

/** Returns what the file says about `entry`. */
export function formatEntryFacts({ category, year, authors, episodeCount }: ImportEntry): string {
  return joinDetails(
    category && CATEGORY_LABELS[category],
    year,
    authors.join(', '),
    episodeCount > 0 && `${formatCount(episodeCount, 'episode')} seen`,
  );
}

/** Returns what tells `target` from others of its name. */
export function formatTargetFacts(target: SearchResult): string {
  return target.targetType === 'item'
    ? joinDetails(CATEGORY_LABELS[target.category], target.year, target.subtitle)
    : joinDetails(CREATOR_KIND_LABELS[target.kind], target.subtitle);
}

function formatImportedProgress({ listStatus, progress }: ImportFollow): string | null {
  if (!progress?.lastEpisode) return listStatus && LIST_STATUS_LABELS[listStatus];
  const { season, number } = progress.lastEpisode;
  if (progress.watchedCount >= progress.airedCount) return 'Caught up';
  if (listStatus === 'stopped') return `Stopped at ${formatEpisodeCode(season, number)}`;
  return `Seen ${progress.watchedCount} of ${progress.airedCount}`;
}

export function formatFollowFacts(follow: ImportFollow, context: DateContext): string {
  const { target, isFinished } = follow;
  if (target.targetType === 'creator') return formatTargetFacts(target);
  return joinDetails(
    isFinished ? FINISHED_LABELS[target.category] : formatImportedProgress(follow),
    formatItemStatus(target, context),
  );
}
