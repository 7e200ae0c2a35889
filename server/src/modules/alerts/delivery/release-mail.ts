import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { EMAILED_ALERT_KINDS } from '../../../lib/shared-limits.js';
import { compareText } from '../../../lib/text.js';
import { addDays, DAY_MS } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { MAILING_LISTS } from '../../../mail/mailing-lists.js';
import type {
  MailedAlerts,
  MailedNotice,
  MailedRelease,
  OutboxMail,
} from '../../../mail/outbox.js';
import {
  createItemRow,
  summarizeTitles,
  type MailContent,
  type MailRow,
} from '../../../mail/render-mail.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { hasNextDayAlert } from '../rules/release.js';
import { getItemIds, type AlertJob } from '../rules/rule.js';

/** The first word of a section's heading, in the order of the sections. */
const RELEASE_STATUSES = ['Out', 'Live', 'Expected'] as const;
type ReleaseStatus = (typeof RELEASE_STATUSES)[number];

/** In the order of their sections. */
const NOTICE_HEADINGS: Record<MailedNotice['kind'], string> = {
  offer: 'Now streaming',
  tickets: 'Tickets',
  correction: 'Not out today',
  delay: 'Delayed',
};

interface Section {
  heading: string;
  rows: MailRow[];
}

/** Whether `job` is emailed if no device has scheduled it. */
export function hasEmailFallback({ kind, user }: AlertJob): boolean {
  return (
    EMAILED_ALERT_KINDS.some((emailedKind) => emailedKind === kind) &&
    MAILING_LISTS.release.isSubscribed(user)
  );
}

/** Returns one email per user for `jobs`. */
export async function createReleaseMails(
  database: Database,
  jobs: AlertJob[],
): Promise<OutboxMail[]> {
  const labels = await listItemLabels(database, getItemIds(jobs));
  const labelsById = new Map(labels.map((label) => [label.id, label]));

  return [...groupBy(jobs, (job) => job.userId)].map(([userId, userJobs]) => {
    const releases: MailedRelease[] = [];
    const notices: MailedNotice[] = [];
    for (const { dedupeKey, kind, itemId, body, expiresAt, details } of userJobs) {
      const item = labelsById.get(itemId ?? '');
      if (!item) continue;
      // Like a release, an offer is still emailed on the day after a failed attempt.
      const notice = {
        dedupeKey,
        item,
        body,
        expiresAt: expiresAt + (details.isOffer ? DAY_MS : 0),
      };
      if (kind === 'delay' || kind === 'tickets') notices.push({ ...notice, kind });
      else if (details.isCorrection) notices.push({ ...notice, kind: 'correction' });
      else if (details.isOffer) notices.push({ ...notice, kind: 'offer' });
      else if (details.release) releases.push({ dedupeKey, item, ...details.release });
    }
    return { userId, list: 'release', content: { releases, notices } };
  });
}

/** An event is titled after its performer, so "Out today" would announce an album. */
function getReleaseStatus({ item, isUnconfirmed }: MailedRelease): ReleaseStatus {
  if (isUnconfirmed) return 'Expected';
  return item.category === 'event' ? 'Live' : 'Out';
}

function describePeriod(releases: MailedRelease[], today: string): string {
  const todayCount = releases.filter(({ date }) => date >= today).length;
  if (todayCount === releases.length) return 'today';
  return todayCount > 0 ? 'now' : 'yesterday';
}

function createReleaseSection(
  status: ReleaseStatus,
  queuedReleases: MailedRelease[],
  today: string,
  publicUrl: string,
): Section {
  const yesterday = addDays(today, -1);
  const releases = queuedReleases
    .filter(({ item, date }) => date >= (hasNextDayAlert(item) ? yesterday : today))
    .sort(
      (left, right) =>
        compareText(right.date, left.date) || compareText(left.item.title, right.item.title),
    );
  const rows = releases.map(({ item, date, description }) => {
    const text =
      date === yesterday
        ? { detail: `${status} yesterday: ${description}` }
        : { badge: status === 'Expected' ? 'Expected today' : 'Today', detail: description };
    return createItemRow(item, publicUrl, text);
  });
  return { heading: `${status} ${describePeriod(releases, today)}`, rows };
}

/** A correction names the new date, so it replaces the delay of its item. */
function createNoticeSections(
  queuedNotices: MailedNotice[],
  now: number,
  publicUrl: string,
): Section[] {
  const notices = queuedNotices.filter(({ expiresAt }) => expiresAt > now);
  const correctedIds = notices
    .filter(({ kind }) => kind === 'correction')
    .map(({ item }) => item.id);
  return Object.entries(NOTICE_HEADINGS).map(([kind, heading]) => ({
    heading,
    rows: notices
      .filter((notice) => notice.kind === kind)
      .filter(({ item }) => kind !== 'delay' || !correctedIds.includes(item.id))
      .map(({ item, body }) => createItemRow(item, publicUrl, { detail: body })),
  }));
}

/** Words the email for the recipient's local date `today`. Returns null if every alert is too old. */
export function createReleaseMailContent(
  { releases, notices = [] }: MailedAlerts,
  { now, today }: Pick<Viewer, 'now' | 'today'>,
  publicUrl: string,
): MailContent | null {
  const releasesByStatus = groupBy(releases, getReleaseStatus);
  const sections = [
    ...RELEASE_STATUSES.map((status) =>
      createReleaseSection(status, releasesByStatus.get(status) ?? [], today, publicUrl),
    ),
    ...createNoticeSections(notices, now, publicUrl),
  ].filter(({ rows }) => rows.length > 0);
  const [firstSection] = sections;
  if (!firstSection) return null;

  return {
    subject: sections
      .map(({ heading, rows }) => `${heading}: ${summarizeTitles(rows.map(({ title }) => title))}`)
      .join(' · '),
    heading: sections.length === 1 ? firstSection.heading : 'Your alerts',
    paragraphs: [],
    sections: [{ rows: sections.flatMap(({ rows }) => rows) }],
    action: { label: 'Open My Brief', url: publicUrl },
    footnote:
      'Morrow emails you when your phone has no alert ready, or has one that is out of date.',
  };
}
