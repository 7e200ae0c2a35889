import { minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { HistoryEntry, HistorySummary } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';

import { CATEGORY_NOUNS } from './categories';
import { formatDate, type DateContext } from './dates';
import { formatCount, formatList } from './text';

export const UNKNOWN_DATE_LABEL = 'Date unknown';

export interface Total {
  count: number;
  label: string;
}

function createTotal(count: number, noun: string): Total {
  return { count, label: count === 1 ? noun : `${noun}s` };
}

/** Returns the totals that are not zero. */
export function listHistoryTotals({ markCounts, watchedMinutes }: HistorySummary): Total[] {
  const nouns = { ...CATEGORY_NOUNS, tv: 'episode' };
  return [
    ...CATEGORIES.map((category) => createTotal(markCounts[category], nouns[category])),
    createTotal(Math.round(watchedMinutes / minutesInHour), 'hour'),
  ].filter(({ count }) => count > 0);
}

/** Returns "164 episodes and 3 movies". */
export function formatEpisodeAndMovieCounts(
  counts: Record<'episodeCount' | 'movieCount', number>,
): string {
  const { episodeCount, movieCount } = counts;
  return formatList([
    ...(episodeCount > 0 ? [formatCount(episodeCount, 'episode')] : []),
    ...(movieCount > 0 ? [formatCount(movieCount, 'movie')] : []),
  ]);
}

export function formatHistoryMonth(date: string | null, hasYear: boolean): string {
  if (date === null) return UNKNOWN_DATE_LABEL;
  return format(parseISO(date), hasYear ? 'MMMM yyyy' : 'MMMM');
}

/** Leaves out the year, which the heading above the entry shows. */
export function formatHistoryDay({ date, isMarked }: HistoryEntry, context: DateContext): string {
  if (date !== null) return formatDate(date, { ...context, today: date });
  return isMarked ? 'Add date' : 'Loved';
}
