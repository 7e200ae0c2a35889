import { Mutex } from 'async-mutex';

import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { formatInstant } from '../../lib/time.js';
import type { AccountExport } from './schemas.js';
import { createSectionSql, EXPORT_SECTIONS } from './sql.js';

/** An export holds a whole account in memory and occupies a read connection, so one runs at a time. */
const exportMutex = new Mutex();

export async function getAccountExport(
  { database, clock }: AppContext,
  user: User,
): Promise<AccountExport> {
  const records: AccountExport['records'] = {};
  await exportMutex.runExclusive(async () => {
    for (const [name, section] of Object.entries(EXPORT_SECTIONS)) {
      records[name] = await database.selectJson(createSectionSql(section), { userId: user.id });
    }
  });
  return {
    exportedAt: formatInstant(clock.getNow()),
    account: { ...user, createdAt: formatInstant(user.createdAt) },
    records,
  };
}
