import type { AppContext } from '../../context.js';
import { groupBy } from '../../lib/collections.js';
import { compareText } from '../../lib/text.js';
import { createItemRow } from '../../mail/item-row.js';
import { MAILING_LISTS } from '../../mail/mailing-lists.js';
import type { OutboxMail } from '../../mail/outbox.js';
import type { MailRow } from '../../mail/render-mail.js';
import { summarizeTitles } from '../../mail/summarize-titles.js';
import { listItemLabels } from '../items/queries.js';
import type { AlertJob } from './rule.js';

function isOutToday(job: AlertJob): boolean {
  return job.details.release?.date === job.localDate;
}

function getHeading(jobs: AlertJob[]): string {
  if (jobs.every(isOutToday)) return 'Out today';
  return jobs.some(isOutToday) ? 'Out now' : 'Out yesterday';
}

/** Returns one email per subscribed user for the release alerts in `jobs`. */
export async function createReleaseMails(
  { database, config }: AppContext,
  jobs: AlertJob[],
): Promise<OutboxMail[]> {
  const releaseJobs = jobs
    .filter((job) => job.kind === 'release' && MAILING_LISTS.release.isSubscribed(job.user))
    .sort(
      (left, right) =>
        Number(isOutToday(right)) - Number(isOutToday(left)) ||
        compareText(left.title, right.title),
    );
  const itemIds = new Set(releaseJobs.flatMap((job) => job.itemId ?? []));
  const labels = await listItemLabels(database, [...itemIds]);
  const labelsById = new Map(labels.map((label) => [label.id, label]));

  function createRows(job: AlertJob): MailRow[] {
    const item = labelsById.get(job.itemId ?? '');
    const { release } = job.details;
    if (!item || !release) return [];

    const text = isOutToday(job)
      ? { badge: 'Today', detail: release.description }
      : { detail: job.body };
    return [createItemRow(item, config.publicUrl, text)];
  }

  return [...groupBy(releaseJobs, (job) => job.userId)].map(([userId, userJobs]) => ({
    userId,
    list: 'release',
    content: {
      subject: `${getHeading(userJobs)}: ${summarizeTitles(userJobs.map((job) => job.title))}`,
      heading: getHeading(userJobs),
      paragraphs: [],
      sections: [{ rows: userJobs.flatMap(createRows) }],
      action: { label: 'Open My Brief', url: config.publicUrl },
      footnote: 'Morrow emails you when your phone has no alert ready for a release you follow.',
    },
  }));
}
