import type { AppContext } from '../../../context.js';
import type { User } from '../../../database/models/accounts.js';
import { processBatches } from '../../../lib/batches.js';
import { groupBy } from '../../../lib/collections.js';
import { getLocalDateTime } from '../../../lib/time.js';
import { enqueueMail, type OutboxMail } from '../../../mail/outbox.js';
import { listEntriesByUser } from '../../lists/calendar/queries.js';
import { getMonthRange, getWeekRange } from '../../lists/calendar/ranges.js';
import type { DateRange } from '../../catalog/releases/calendar-queries.js';
import { createDigestContent, type DigestPeriod } from './digest-mail.js';

const USER_BATCH_SIZE = 200;

type Subscriber = Pick<User, 'id' | 'region'>;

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

/** Returns an email for each of `subscribers` who has a release in the digest's range. */
async function createDigestMails(
  { database, config }: AppContext,
  { timeZone, period, range }: DueDigest,
  subscribers: Subscriber[],
): Promise<OutboxMail[]> {
  const mails: OutboxMail[] = [];
  for (const [region, users] of groupBy(subscribers, (user) => user.region)) {
    const viewer = { region, timeZone, today: range.startDate };
    const userIds = users.map((user) => user.id);
    for (const [userId, entries] of await listEntriesByUser(database, userIds, viewer, range)) {
      if (entries.length === 0) continue;
      const content = createDigestContent(period, entries, viewer, config.publicUrl);
      mails.push({ userId, list: 'digest', content });
    }
  }
  return mails;
}

/** The emails and `last_digest_date` share a transaction, so that a restart repeats no digest. */
function enqueueDigestBatch(context: AppContext, digest: DueDigest): Promise<number> {
  const { database } = context;
  const { range, ...parameters } = digest;
  return database.runWriteTransaction(async () => {
    const subscribers = await database.selectRows<Subscriber>(
      `SELECT id, region FROM users
       WHERE digest <> 'off' AND time_zone = $timeZone AND digest = $period
         AND last_digest_date < $startDate AND alert_hour <= $localHour
       LIMIT ${USER_BATCH_SIZE}`,
      { ...parameters, ...range },
    );
    await enqueueMail(context, await createDigestMails(context, digest, subscribers));
    await database.executeStatement(
      'UPDATE users SET last_digest_date = $startDate WHERE id IN (SELECT value FROM json_each($userIds))',
      { ...range, userIds: subscribers.map((user) => user.id) },
    );
    return subscribers.length;
  });
}

export async function enqueueDigests(context: AppContext, signal: AbortSignal): Promise<void> {
  const timeZones = await context.database.selectJson<string[]>(
    `SELECT json_group_array(DISTINCT time_zone) AS json FROM users WHERE digest <> 'off'`,
  );
  const now = context.clock.getNow();
  for (const digest of timeZones.flatMap((timeZone) => listDueDigests(timeZone, now))) {
    await processBatches(signal, () => enqueueDigestBatch(context, digest));
  }
}
