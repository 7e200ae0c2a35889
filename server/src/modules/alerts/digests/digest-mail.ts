import { groupBy } from '../../../lib/collections.js';
import type { DigestFrequency } from '../../../lib/user-enums.js';
import {
  createItemRow,
  summarizeTitles,
  type MailContent,
  type MailRow,
} from '../../../mail/render-mail.js';
import { describeRelease, type CalendarEntry } from '../../catalog/releases/calendar-entries.js';
import { formatDate, type LabelViewer } from '../../catalog/releases/labels.js';

/** Keeps the HTML under the size at which Gmail clips a message. */
const MAX_ROW_COUNT = 40;

export type DigestPeriod = Exclude<DigestFrequency, 'off'>;

const PERIOD_NAMES: Record<DigestPeriod, string> = { weekly: 'week', monthly: 'month' };
const SCHEDULE_LABELS: Record<DigestPeriod, string> = {
  weekly: 'every Monday',
  monthly: 'on the 1st of each month',
};

/** Describes one item's first release in the period, and counts its later episodes. */
function createRow(
  [entry, ...laterEntries]: [CalendarEntry, ...CalendarEntry[]],
  { region, today }: LabelViewer,
  publicUrl: string,
): MailRow {
  const { item, date } = entry;
  const formatDay = (day: string): string => formatDate(day, 'weekday', region);
  const laterEpisodeCount = laterEntries.flatMap(({ episodes }) => episodes).length;
  const laterDetails =
    laterEpisodeCount > 0
      ? [`then ${laterEpisodeCount} more`]
      : laterEntries.map((later) => `${describeRelease(later, region)} ${formatDay(later.date)}`);
  const description = [describeRelease(entry, region), ...laterDetails].join(', ');
  const text =
    date === today
      ? { badge: 'Today', detail: description }
      : { detail: `${formatDay(date)} · ${description}` };
  return createItemRow(item, publicUrl, text);
}

/** Returns an email with one row per item. `entries` are in date order and not empty. */
export function createDigestContent(
  period: DigestPeriod,
  entries: CalendarEntry[],
  viewer: LabelViewer,
  publicUrl: string,
): MailContent {
  const itemGroups = [...groupBy(entries, (entry) => entry.item.id).values()];
  const titles = itemGroups.map(([entry]) => entry.item.title);
  const rows = itemGroups
    .slice(0, MAX_ROW_COUNT)
    .map((group) => createRow(group, viewer, publicUrl));

  const periodName = PERIOD_NAMES[period];
  const countPhrase =
    titles.length === 1 ? '1 title on your list has' : `${titles.length} titles on your list have`;
  const limitNotice = titles.length > rows.length ? ` Here are the first ${rows.length}.` : '';
  return {
    subject: `This ${periodName}: ${summarizeTitles(titles)}`,
    heading:
      period === 'weekly'
        ? 'Your week ahead'
        : `Coming in ${formatDate(viewer.today, 'month', viewer.region)}`,
    paragraphs: [`${countPhrase} something out this ${periodName}.${limitNotice}`],
    sections: [{ rows }],
    action: { label: 'Open My Brief', url: publicUrl },
    footnote: `You asked Morrow for a digest ${SCHEDULE_LABELS[period]}.`,
  };
}
