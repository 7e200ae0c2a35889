import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { StoredCatalogChange } from '../../../database/models/catalog-sync.js';
import type { Alert } from '../../../lib/alert.js';
import { listUsers } from '../../accounts/users/queries.js';
import { isChangeRelevant } from '../../catalog/changes/policy.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { getItem } from '../../tracking/items/queries.js';
import { createChangeAlert } from '../rules/catalog-change.js';
import { getUserIds, isAlertKindEnabled } from '../rules/rule.js';
import { enqueueAlerts } from './delivery-sql.js';

const USER_BATCH_SIZE = 500;

/** Returns the next batch of paid users who follow `itemId` or one of its creators. */
async function listPaidFollowerIds(
  { models }: Database,
  itemId: string,
  afterUserId: string,
): Promise<string[]> {
  const credits = await models.CreatorItem.findAll({ where: { itemId } });
  const follows = await models.Follow.findAll({
    attributes: ['userId'],
    where: {
      targetId: [itemId, ...credits.map((credit) => credit.creatorId)],
      isFollowed: true,
      userId: { [Op.gt]: afterUserId },
    },
    include: { association: 'user', attributes: [], where: { plan: 'paid' } },
    group: 'userId',
    order: ['userId'],
    limit: USER_BATCH_SIZE,
    raw: true,
  });
  return getUserIds(follows);
}

async function createChangeAlerts(
  database: Database,
  change: StoredCatalogChange,
  followerIds: string[],
): Promise<Alert[]> {
  const { title } = await getItem(database, change.itemId);
  const trackedItems = await listTrackedItems(database, followerIds, { itemIds: [change.itemId] });
  const userIds = getUserIds(
    trackedItems.filter(
      (item) =>
        !item.isMuted &&
        item.unmutedFollowedAt <= change.createdAt &&
        change.createdAt < item.trackedUntil,
    ),
  );
  const users = await listUsers(database, { where: { id: userIds } });
  return users
    .filter((user) => isChangeRelevant(change, user))
    .flatMap((user) => {
      const alert = createChangeAlert(user, change, title);
      return isAlertKindEnabled(user, alert.kind) ? alert : [];
    });
}

/** Enqueues the next delay or trailer for one batch of followers. Returns 0 when none is left, else 1. */
export function enqueueChangeAlertBatch({ database }: AppContext): Promise<number> {
  return database.runWriteTransaction(async () => {
    const { AlertJob, CatalogChange, ChangeAlertCursor } = database.models;
    const cursor = await ChangeAlertCursor.findOne({ rejectOnEmpty: true });
    const change = await CatalogChange.findOne({
      where: {
        id: { [Op.gt]: cursor.changeId },
        [Op.or]: [{ isDelay: true }, { kind: 'trailer' }],
      },
      order: ['id'],
    });
    if (!change) return 0;

    const followerIds = await listPaidFollowerIds(database, change.itemId, cursor.userId);
    const alerts = await createChangeAlerts(database, change, followerIds);
    // An earlier delay to the same date has the same key, and may never have been sent.
    const keys = alerts.map(({ userId, dedupeKey }) => ({ userId, dedupeKey }));
    await AlertJob.destroy({ where: { [Op.or]: keys, state: 'failed', isEmailed: false } });
    await enqueueAlerts(database, alerts, 'event');

    const lastIdOfFullBatch = followerIds[USER_BATCH_SIZE - 1];
    await cursor.update(
      lastIdOfFullBatch ? { userId: lastIdOfFullBatch } : { changeId: change.id, userId: '' },
    );
    return 1;
  });
}
