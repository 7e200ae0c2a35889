import type { AppContext } from '../../context.js';
import type { Mutation } from '../../http/schemas.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import { applyMutation } from '../run-user-write.js';

/** Hides `itemId` from the Up Next of `userId` until a mark that is later than `mutation`. */
export function hideItem(
  context: AppContext,
  userId: string,
  itemId: string,
  mutation: Mutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (hiddenAt) => {
    const { HiddenItem } = database.models;
    const key = { userId, itemId: (await getItem(database, itemId, userId)).id };
    const storedRow = await HiddenItem.findOne({ where: key });
    if (!storedRow || storedRow.hiddenAt < hiddenAt) await HiddenItem.upsert({ ...key, hiddenAt });
  });
}
