import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { formatInstant } from '../../lib/time.js';
import type { AccountExport } from './schemas.js';
import { createSectionSql, EXPORT_SECTIONS } from './sql.js';

export async function getAccountExport(
  { database, clock }: AppContext,
  user: User,
): Promise<AccountExport> {
  const records: AccountExport['records'] = {};
  // One query at a time, so that other requests get their turn on the shared connection.
  for (const [name, section] of Object.entries(EXPORT_SECTIONS)) {
    records[name] = await database.selectJson(createSectionSql(section), { userId: user.id });
  }
  return {
    exportedAt: formatInstant(clock.getNow()),
    account: { ...user, createdAt: formatInstant(user.createdAt) },
    records,
  };
}
