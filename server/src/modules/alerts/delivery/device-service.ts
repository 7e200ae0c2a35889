import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { PushTarget } from '../../../push/push-gateway.js';
import type { DeviceRegistration } from './schemas.js';

/** Replaces the earlier registration of `pushToken`, which may be another account's. */
export function registerDevice(
  database: Database,
  sessionTokenHash: string,
  pushToken: string,
  registration: DeviceRegistration,
): Promise<void> {
  return database.runWriteTransaction(() =>
    database.executeStatement(
      `INSERT OR REPLACE INTO devices
         (push_token, session_token_hash, has_notification_permission, scheduled_alert_keys)
       SELECT $pushToken, token_hash, $hasNotificationPermission, $scheduledAlertKeys
       FROM sessions WHERE token_hash = $sessionTokenHash`,
      { pushToken, sessionTokenHash, ...registration },
    ),
  );
}

/** Returns the devices that may show notifications, by user id. */
export async function listPushTargets(
  database: Database,
  userIds: string[],
): Promise<Map<string, PushTarget[]>> {
  const targets = await database.selectJson<(PushTarget & { userId: string })[]>(
    `SELECT json_group_array(json_object('userId', sessions.user_id, 'pushToken', push_token,
       'scheduledAlertKeys', json(scheduled_alert_keys))) AS json
     FROM sessions CROSS JOIN devices ON devices.session_token_hash = sessions.token_hash
     WHERE sessions.user_id IN (SELECT value FROM json_each($userIds))
       AND has_notification_permission`,
    { userIds },
  );
  return groupBy(targets, (target) => target.userId);
}
