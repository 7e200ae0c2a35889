import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { filterVisibleAdditions, listAccountIds } from '../../social/households/queries.js';
import { createHouseholdGrant } from '../../social/visibility/policy.js';
import { listFamilyBatches, type FamilyBatch } from './queries.js';

/**
 * Records a follow of `targetId` for each other member; `createFamilyBatches` decides who can see
 * it. A member who has been told keeps their row, so a toggled follow does not alert again.
 */
export async function recordFamilyAddition(
  { database, clock }: AppContext,
  actorId: string,
  targetId: string,
): Promise<void> {
  const { FamilyAddition, HouseholdMember, Item } = database.models;
  const actor = await HouseholdMember.findOne({ where: { userId: actorId }, raw: true });
  const { categories } = createHouseholdGrant(actorId);
  if (!actor || (await Item.count({ where: { id: targetId, category: categories } })) === 0) return;

  const additions = (await listAccountIds(database, actor.householdId))
    .filter((memberId) => memberId !== actorId)
    .map((recipientId) => ({ recipientId, actorId, itemId: targetId, createdAt: clock.getNow() }));
  await FamilyAddition.bulkCreate(additions, { ignoreDuplicates: true });
}

/**
 * Puts the visible pending additions of each of `recipientIds` into a batch, and deletes the other
 * pending ones. Call it in a transaction.
 */
export async function createFamilyBatches(
  database: Database,
  recipientIds: string[],
): Promise<FamilyBatch[]> {
  const { FamilyAddition } = database.models;
  const where = { recipientId: recipientIds, batchId: null };
  const pendingAdditions = await FamilyAddition.findAll({ where, order: ['id'] });
  const visibleAdditions = await filterVisibleAdditions(database, pendingAdditions);

  const batchIds: number[] = [];
  for (const additions of groupBy(visibleAdditions, ({ recipientId }) => recipientId).values()) {
    const batchId = additions[0].id;
    await FamilyAddition.update({ batchId }, { where: { id: additions.map(({ id }) => id) } });
    batchIds.push(batchId);
  }
  await FamilyAddition.destroy({ where });
  return listFamilyBatches(database, batchIds);
}
