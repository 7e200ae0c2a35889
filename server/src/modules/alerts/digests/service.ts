import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { User } from '../../../database/models/accounts.js';
import { processBatches } from '../../../lib/batches.js';
import { groupBy } from '../../../lib/collections.js';
import { getLocalDateTime } from '../../../lib/time.js';
import { enqueueMail, type OutboxMail } from '../../../mail/outbox.js';
import { listEntriesByUser } from '../../lists/calendar/queries.js';
import { getMonthRange, getWeekRange } from '../../lists/calendar/ranges.js';
import type { DateRange } from '../../catalog/releases/release.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { createDigestContent, type DigestPeriod } from './digest-mail.js';

const USER_BATCH_SIZE = 200;

type Subscriber = Pick<User, 'id' | 'region' | 'releasePreferences'>;

/** A digest whose `range` starts on the current day in `timeZone`. */
interface DueDigest {
  timeZone: string;
  period: DigestPeriod;
  range: DateRange;
  localHour: number;
}

function listDueDigests(timeZone: string, now: number): DueDigest[] {
  const { date, time } = getLocalDateTime(now, timeZone);
  const localHour = Number(time.slice(0, 2));
  const digests: DueDigest[] = [
    { timeZone, localHour, period: 'weekly', range: getWeekRange(date) },
    { timeZone, localHour, period: 'monthly', range: getMonthRange(date) },
  ];
  return digests.filter(({ range }) => range.startDate === date);
}

/** Returns an email for each of `subscribers` who has an unmuted release in the digest's range. */
async function createDigestMails(
  { database, config }: AppContext,
  { timeZone, period, range }: DueDigest,
  subscribers: Subscriber[],
): Promise<OutboxMail[]> {
  const mails: OutboxMail[] = [];
  for (const [region, users] of groupBy(subscribers, (user) => user.region)) {
    const viewer = { region, timeZone, today: range.startDate };
    const userIds = users.map((user) => user.id);
    const trackedItems = await listTrackedItems(database, userIds, { range });
    const unmutedItems = trackedItems.filter(({ isMuted }) => !isMuted);
    const entriesByUserId = await listEntriesByUser(
      database,
      unmutedItems,
      { ...viewer, users },
      range,
    );
    for (const [userId, entries] of entriesByUserId) {
      if (entries.length === 0) continue;
      const content = createDigestContent(period, entries, viewer, config.publicUrl);
      mails.push({ userId, list: 'digest', content });
    }
  }
  return mails;
}

/** The emails and `lastDigestDate` share a transaction, so that a restart repeats no digest. */
function enqueueDigestBatch(context: AppContext, digest: DueDigest): Promise<number> {
  const { database } = context;
  const { timeZone, period, localHour, range } = digest;
  return database.runWriteTransaction(async () => {
    const subscribers = await database.models.User.findAll({
      attributes: ['id', 'region', 'releasePreferences'],
      where: {
        timeZone,
        // The index users_digest is partial, and applies only to a query that repeats its condition.
        digest: { [Op.eq]: period, [Op.ne]: 'off' },
        lastDigestDate: { [Op.lt]: range.startDate },
        alertHour: { [Op.lte]: localHour },
      },
      limit: USER_BATCH_SIZE,
    });
    await enqueueMail(context, await createDigestMails(context, digest, subscribers));
    await database.models.User.update(
      { lastDigestDate: range.startDate },
      { where: { id: subscribers.map((user) => user.id) } },
    );
    return subscribers.length;
  });
}

export async function enqueueDigests(context: AppContext, signal: AbortSignal): Promise<void> {
  const zones = await context.database.models.User.findAll({
    attributes: ['timeZone'],
    where: { digest: { [Op.ne]: 'off' } },
    group: 'timeZone',
  });
  const now = context.clock.getNow();
  for (const digest of zones.flatMap(({ timeZone }) => listDueDigests(timeZone, now))) {
    await processBatches(signal, () => enqueueDigestBatch(context, digest));
  }
}
