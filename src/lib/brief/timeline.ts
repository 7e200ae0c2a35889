import type { Day } from 'date-fns';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { BriefRelease, Release } from '@/lib/api/generated';

const MAX_CONSECUTIVE_CARD_COUNT = 2;

export interface TimelineRow {
  /** `card` is a backdrop card, `row` has detail lines and `line` has only a title. */
  type: 'card' | 'row' | 'line';
  entry: BriefRelease;
  /** Set on the first row of each week or month after the current week. */
  heading: string | null;
  isFirstOfDay: boolean;
}

function getPreferredType({ type, episodeNumber, episodeCount }: Release): TimelineRow['type'] {
  if (type === 'season' || type === 'theatrical' || type === 'streaming') return 'card';
  if (episodeNumber === 1) return 'card';
  return episodeNumber !== null && episodeCount === 1 ? 'line' : 'row';
}

/** Returns "Next week", "Rest of January" or "February"; null within the current week. */
function formatPeriod(date: string, today: string, weekStartsOn: Day): string | null {
  const countWeeksUntil = (laterDate: string): number =>
    differenceInCalendarWeeks(parseISO(laterDate), parseISO(today), { weekStartsOn });
  const weekCount = countWeeksUntil(date);
  if (weekCount <= 1) return weekCount === 1 ? 'Next week' : null;

  const month = format(parseISO(date), 'MMMM');
  const isMonthStartListedEarlier = countWeeksUntil(`${date.slice(0, 7)}-01`) <= 1;
  return isMonthStartListedEarlier ? `Rest of ${month}` : month;
}

/** Groups and weights `entries`, which are in date order. */
export function createTimeline(
  entries: readonly BriefRelease[],
  today: string,
  weekStartsOn: Day,
): TimelineRow[] {
  const rows: TimelineRow[] = [];
  let previousPeriod: string | null = null;
  let cardCount = 0;

  for (const entry of entries) {
    const period = entry.date && formatPeriod(entry.date, today, weekStartsOn);
    const preferredType = getPreferredType(entry);
    const isDemoted = preferredType === 'card' && cardCount === MAX_CONSECUTIVE_CARD_COUNT;
    const type = isDemoted ? 'row' : preferredType;
    rows.push({
      type,
      entry,
      heading: period === previousPeriod ? null : period,
      isFirstOfDay: entry.date !== rows.at(-1)?.entry.date,
    });
    previousPeriod = period;
    cardCount = type === 'card' ? cardCount + 1 : 0;
  }
  return rows;
}
