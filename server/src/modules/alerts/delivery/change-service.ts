import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { createIsChangeInRegionSql } from '../../catalog/changes/sql.js';
import { getItem } from '../../tracking/items/queries.js';
import { USER_JSON_SQL } from '../../accounts/users/queries.js';
import { enqueueAlerts } from './job-service.js';
import { isAlertKindEnabled } from './rule.js';
import { createChangeAlert } from './rules/catalog-change.js';
import { createAlertedItemsSql } from './sql.js';

const USER_BATCH_SIZE = 500;

/** Every change up to `changeId` is processed, and the next one up to the user `userId`. */
interface ChangeCursor {
  changeId: number;
  userId: string;
}

const ITEM_FOLLOWERS_SQL = createAlertedItemsSql({
  followConditionSql: `follows.user_id > $afterUserId AND follows.target_id IN (
    SELECT $itemId UNION ALL SELECT creator_id FROM creator_items WHERE item_id = $itemId)`,
  createItemConditionSql: (itemIdSql) => `${itemIdSql} = $itemId`,
});

function listPaidFollowers(
  database: Database,
  change: { id: number; itemId: string },
  afterUserId: string,
): Promise<User[]> {
  return database.selectJson(
    `SELECT json_group_array(json(user)) AS json FROM (
       SELECT ${USER_JSON_SQL} AS user
       FROM (${ITEM_FOLLOWERS_SQL}) AS followers
       CROSS JOIN users ON users.id = followers.user_id
       CROSS JOIN catalog_changes ON catalog_changes.id = $changeId
       WHERE users.plan = 'paid' AND followers.followed_at <= catalog_changes.created_at
         AND ${createIsChangeInRegionSql('users.region')}
       ORDER BY users.id LIMIT ${USER_BATCH_SIZE})`,
    { changeId: change.id, itemId: change.itemId, afterUserId },
  );
}

/** Enqueues the next delay or trailer for one batch of followers. Returns 0 when none is left, else 1. */
export function enqueueChangeAlertBatch({ database }: AppContext): Promise<number> {
  return database.runWriteTransaction(async () => {
    const cursor = await database.selectJson<ChangeCursor>(
      `SELECT json_object('changeId', change_id, 'userId', user_id) AS json FROM change_alert_cursor`,
    );
    const change = await database.models.CatalogChange.findOne({
      where: {
        id: { [Op.gt]: cursor.changeId },
        [Op.or]: [{ isDelay: true }, { kind: 'trailer' }],
      },
      order: ['id'],
    });
    if (!change) return 0;

    const { title } = await getItem(database, change.itemId);
    const users = await listPaidFollowers(database, change, cursor.userId);
    const alerts = users.flatMap((user) => {
      const alert = createChangeAlert(user, change, title);
      return isAlertKindEnabled(user, alert.kind) ? alert : [];
    });
    await enqueueAlerts(database, alerts, 'event');

    const lastUserOfFullBatch = users[USER_BATCH_SIZE - 1];
    await database.executeStatement(
      'UPDATE change_alert_cursor SET change_id = $changeId, user_id = $userId',
      lastUserOfFullBatch
        ? { changeId: cursor.changeId, userId: lastUserOfFullBatch.id }
        : { changeId: change.id, userId: '' },
    );
    return 1;
  });
}
