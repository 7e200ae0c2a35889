import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { compareText } from '../../../lib/text.js';
import { addDays } from '../../../lib/time.js';
import { MAILING_LISTS } from '../../../mail/mailing-lists.js';
import type { MailedRelease, OutboxMail } from '../../../mail/outbox.js';
import { createItemRow, summarizeTitles, type MailContent } from '../../../mail/render-mail.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { getItemIds, type AlertJob } from '../rules/rule.js';
import { hasNextDayAlert } from '../rules/release.js';

/** Returns one email per subscribed user for the release alerts in `jobs`. */
export async function createReleaseMails(
  database: Database,
  jobs: AlertJob[],
): Promise<OutboxMail[]> {
  const releaseJobs = jobs.filter(
    (job) => job.kind === 'release' && MAILING_LISTS.release.isSubscribed(job.user),
  );
  const labels = await listItemLabels(database, getItemIds(releaseJobs));
  const labelsById = new Map(labels.map((label) => [label.id, label]));

  return [...groupBy(releaseJobs, (job) => job.userId)].map(([userId, userJobs]) => {
    const releases = userJobs.flatMap(({ itemId, details: { release } }) => {
      const item = labelsById.get(itemId ?? '');
      return item && release ? { item, ...release } : [];
    });
    return { userId, list: 'release', content: { releases } };
  });
}

function getHeading(releases: MailedRelease[], today: string): string {
  const todayCount = releases.filter(({ date }) => date >= today).length;
  if (todayCount === releases.length) return 'Out today';
  return todayCount > 0 ? 'Out now' : 'Out yesterday';
}

/** Words the email for the recipient's local date `today`. Returns null if every release is too old. */
export function createReleaseMailContent(
  queuedReleases: MailedRelease[],
  today: string,
  publicUrl: string,
): MailContent | null {
  const yesterday = addDays(today, -1);
  const releases = queuedReleases
    .filter(({ item, date }) => date >= (hasNextDayAlert(item) ? yesterday : today))
    .sort(
      (left, right) =>
        compareText(right.date, left.date) || compareText(left.item.title, right.item.title),
    );
  if (releases.length === 0) return null;

  const heading = getHeading(releases, today);
  const rows = releases.map(({ item, date, description }) => {
    const text =
      date === yesterday
        ? { detail: `Out yesterday: ${description}` }
        : { badge: 'Today', detail: description };
    return createItemRow(item, publicUrl, text);
  });
  return {
    subject: `${heading}: ${summarizeTitles(releases.map(({ item }) => item.title))}`,
    heading,
    paragraphs: [],
    sections: [{ rows }],
    action: { label: 'Open My Brief', url: publicUrl },
    footnote: 'Morrow emails you when your phone has no alert ready for a release you follow.',
  };
}
