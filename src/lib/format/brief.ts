import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { BriefEntry, BriefRelease } from '@/lib/api/generated';
import type { ListedRelease } from '@/lib/brief/releases';
import { matchesFilter } from '@/lib/text-filter';

import { formatTime, type DateContext } from './dates';
import { formatReleaseDetail, formatShortReleaseName } from './releases';
import { joinDetails } from './text';

/** Returns "S2 E6 at 21:00 on Harbour One", "In cinemas · US date" or "Albert Hall · 19:30". */
export function formatBriefDetail(entry: ListedRelease, context: DateContext): string {
  const { category, subtitle, foreignRegion } = entry;
  const detail = formatReleaseDetail(entry, subtitle);
  const time = entry.time && formatTime(entry.time, context);
  const regionNote = foreignRegion && `${foreignRegion} date`;
  if (category !== 'tv') return joinDetails(detail, time, regionNote);

  // Only today's card is wide enough for both the time and the network.
  const network = (entry.date === context.today || !time) && subtitle;
  const words = [detail, time && `at ${time}`, network && `on ${network}`];
  return joinDetails(words.filter(Boolean).join(' '), regionNote);
}

/** Returns the performer of an event, or null if its title already names them. */
export function formatPerformer({ title, event }: ListedRelease): string | null {
  const name = event?.performerName;
  return name && !matchesFilter(title, name) ? name : null;
}

/** Returns "Wed · S1 E4", "Tue · Book" or "Mon · Switch". */
export function formatTileDetail(entry: BriefEntry): string {
  const name = entry.platforms.length === 1 ? entry.platforms[0] : formatShortReleaseName(entry);
  return joinDetails(entry.date && format(parseISO(entry.date), 'EEE'), name);
}

/** Returns "Seen 2 of 8" while several episodes of one day are partly watched, otherwise null. */
export function formatBatchProgress({ episodes }: BriefRelease): string | null {
  const watchedCount = episodes.filter((episode) => episode.isDone).length;
  const isPartlyWatched = watchedCount > 0 && watchedCount < episodes.length;
  return isPartlyWatched ? `Seen ${watchedCount} of ${episodes.length}` : null;
}
