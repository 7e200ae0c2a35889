import type { Attributes } from 'sequelize';

import type { AppContext } from '../../context.js';
import type { Database } from '../../database/database.js';
import type { Models } from '../../database/models/index.js';
import { HttpError } from '../../http/errors.js';
import { addToRefreshSchedule } from '../../modules/catalog/storage/refresh-service.js';
import { canPairAll } from '../../modules/social/viewing-groups/queries.js';
import { canRejoinGroup } from '../../modules/social/viewing-groups/rejoin-queries.js';
import { deleteGroupMembers } from '../../modules/social/viewing-groups/service.js';
import { isCustomItemTracked } from '../../modules/tracking/custom-items/queries.js';
import { updateDerivedRows } from '../../modules/tracking/custom-items/service.js';
import {
  replanAffectedUsers,
  setMutationState,
  type MutationKey,
} from '../../modules/tracking/mutations/mutations-sql.js';
import { planUndo, type UndoPlan } from '../../modules/tracking/mutations/queries.js';
import type { RowDiff } from '../../modules/tracking/mutations/restored-row.js';
import { restoreRows } from '../../modules/tracking/mutations/service.js';
import { runUserWrite } from '../run-user-write.js';
import { followGroupItem } from '../social/join-viewing-group.js';

/** Only the first of two equal mutations writes these, and a row shows only while its cause holds. */
const SIDE_EFFECT_MODEL_NAMES: (keyof Models)[] = ['AlertJob', 'FamilyAddition', 'FeedEvent'];

function listRows<Name extends keyof Models>(
  writes: RowDiff[],
  modelName: Name,
  version: 'oldRow' | 'newRow',
): Attributes<InstanceType<Models[Name]>>[] {
  const modelWrites = writes.filter((write) => write.modelName === modelName);
  const rows = modelWrites.flatMap((write) => write[version] ?? []);
  return rows as Attributes<InstanceType<Models[Name]>>[];
}

/** A later write that repeated the mutation relies on its side effects. */
function omitSharedSideEffects({ writes, supersededDiffs }: UndoPlan): RowDiff[] {
  const userIds = new Set(supersededDiffs.map(({ primaryKey }) => primaryKey.userId));
  return writes.filter(({ modelName, oldRow, newRow }) => {
    const { actorId, userId } = { ...oldRow, ...newRow };
    return !(SIDE_EFFECT_MODEL_NAMES.includes(modelName) && userIds.has(actorId ?? userId));
  });
}

/** Deletes the restored memberships and invitations for which consent has ended since `appliedAt`. */
async function enforceConsent(
  database: Database,
  writes: RowDiff[],
  appliedAt: number,
): Promise<void> {
  for (const member of listRows(writes, 'ViewingGroupMember', 'newRow')) {
    if (await canRejoinGroup(database, member, appliedAt)) continue;
    await deleteGroupMembers(database, member.itemId, [member.userId]);
  }
  for (const { id, inviterId, inviteeId } of listRows(writes, 'ReadingInvitation', 'newRow')) {
    if (await canPairAll(database, 'read', [inviterId], [inviteeId])) continue;
    await database.models.ReadingInvitation.destroy({ where: { id } });
  }
}

/** A restored follow needs refreshing, and joining a group after `appliedAt` would have made one. */
async function reconcileFollows(
  context: AppContext,
  writes: RowDiff[],
  appliedAt: number,
): Promise<void> {
  const { database } = context;
  for (const { isFollowed, targetType, targetId } of listRows(writes, 'Follow', 'newRow')) {
    if (isFollowed) await addToRefreshSchedule(database, { targetType, id: targetId });
  }
  for (const { isFollowed, userId, targetId: itemId } of listRows(writes, 'Follow', 'oldRow')) {
    if (!isFollowed) continue;
    const member = await database.models.ViewingGroupMember.findOne({ where: { userId, itemId } });
    if (member && member.joinedAt >= appliedAt) await followGroupItem(context, userId, itemId);
  }
}

/**
 * A custom item outlasts the Undo of its creation if it has been followed, marked or loved since.
 * Undo decides on each row separately, so the derived rows of one that remains are written again.
 */
async function reconcileCustomItems(
  context: AppContext,
  { writes, supersededDiffs }: UndoPlan,
): Promise<void> {
  const { CustomItem, Item } = context.database.models;
  for (const row of listRows(writes, 'CustomItem', 'oldRow')) {
    if (!(await isCustomItemTracked(context.database, row))) continue;
    await CustomItem.bulkCreate([row], { ignoreDuplicates: true });
  }
  for (const { modelName, primaryKey } of [...writes, ...supersededDiffs]) {
    if (modelName !== 'CustomItem') continue;
    const customItem = await CustomItem.findOne({ where: primaryKey });
    if (customItem) await updateDerivedRows(context, customItem);
    else await Item.destroy({ where: primaryKey });
  }
}

/** Restores the rows that a mutation changed, except the fields changed since. Call it in a transaction. */
export async function revertMutation(
  context: AppContext,
  { userId, mutationId, appliedAt }: MutationKey & { appliedAt: number },
): Promise<void> {
  const { database } = context;
  const key = { userId, mutationId };
  const plan = await planUndo(database, key);
  const writes = omitSharedSideEffects(plan);
  await restoreRows(database, writes);
  await reconcileCustomItems(context, plan);
  await enforceConsent(database, writes, appliedAt);
  await reconcileFollows(context, writes, appliedAt);
  await replanAffectedUsers(database, key);
  await setMutationState(database, key, 'undone');
}

/** Reverts a mutation of `userId` within its undo period. */
export function undoMutation(
  context: AppContext,
  userId: string,
  mutationId: string,
): Promise<void> {
  const { database, clock } = context;
  const key = { userId, mutationId };
  return runUserWrite(database, userId, async () => {
    const mutation = await database.models.AppliedMutation.findOne({ where: key });
    if (!mutation) throw new HttpError('not_found', 'The user has no mutation with mutationId');
    if (mutation.state === 'undone') return;
    if (clock.getNow() >= mutation.appliedAt + mutation.undoPeriodMs) {
      throw new HttpError('undo_expired', `The mutation is older than ${mutation.undoPeriodMs} ms`);
    }
    await revertMutation(context, mutation);
  });
}
