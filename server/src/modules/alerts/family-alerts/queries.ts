import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import type { FamilyChannel } from '../../../lib/user-enums.js';
import { PERSON_ATTRIBUTES, presentPerson } from '../../accounts/users/person.js';
import type { Person } from '../../accounts/users/schemas.js';
import { filterVisibleAdditions } from '../../social/households/queries.js';
import { ITEM_LABEL_ATTRIBUTES } from '../../tracking/items/queries.js';
import type { ItemLabel } from '../../tracking/items/schemas.js';

/** The additions that one recipient is told about in one alert. */
export interface FamilyBatch {
  id: number;
  recipientId: string;
  familyChannel: FamilyChannel;
  additions: { actor: Person; item: ItemLabel }[];
}

/** Returns the batches with the additions that are visible now, omitting a batch that has none. */
export async function listFamilyBatches(
  database: Database,
  batchIds: number[],
): Promise<FamilyBatch[]> {
  const storedAdditions = await database.models.FamilyAddition.findAll({
    where: { batchId: batchIds },
    include: [
      { association: 'actor', attributes: PERSON_ATTRIBUTES },
      { association: 'recipient', attributes: ['familyChannel'] },
      { association: 'item', attributes: ITEM_LABEL_ATTRIBUTES },
    ],
    order: ['id'],
  });
  const visibleAdditions = await filterVisibleAdditions(database, storedAdditions);
  const additionsByBatchId = groupBy(visibleAdditions, ({ batchId }) => Number(batchId));
  return [...additionsByBatchId].map(([id, additions]) => ({
    id,
    recipientId: additions[0].recipientId,
    familyChannel: additions[0].recipient.familyChannel,
    additions: additions.map(({ actor, item }) => ({ actor: presentPerson(actor), item })),
  }));
}

/** Returns up to `limit` recipients who have an unbatched addition from `cutoffAt` or earlier. */
export async function listDueRecipientIds(
  database: Database,
  cutoffAt: number,
  limit: number,
): Promise<string[]> {
  const additions = await database.models.FamilyAddition.findAll({
    where: { batchId: null, createdAt: { [Op.lte]: cutoffAt } },
    limit,
  });
  return [...new Set(additions.map((addition) => addition.recipientId))];
}
