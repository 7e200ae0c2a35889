import type { Database } from '../../../database/database.js';

/** Makes the alert scheduler plan `userIds` again at its next run. */
export async function resetNextAlertAt(database: Database, userIds: string[]): Promise<void> {
  await database.executeStatement(
    'UPDATE users SET next_alert_at = 0 WHERE id IN (SELECT value FROM json_each($userIds))',
    { userIds },
  );
}
