import type { AppContext } from '../../context.js';
import type { Mutation } from '../../http/schemas.js';
import type { CustomItemKey } from '../../modules/tracking/custom-items/queries.js';
import type {
  CustomItemMutation,
  CustomItemUpdate,
} from '../../modules/tracking/custom-items/schemas.js';
import {
  destroyCustomItem,
  insertCustomItem,
  writeCustomItemFields,
} from '../../modules/tracking/custom-items/service.js';
import { writeFollow } from '../../modules/tracking/follows/service.js';
import { applyMutation } from '../run-user-write.js';

/** Creates the custom item, or updates it if the user has it already, and follows it. */
export function putCustomItem(
  context: AppContext,
  key: CustomItemKey,
  mutation: CustomItemMutation,
): Promise<void> {
  const { id, userId } = key;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const isStored = (await context.database.models.CustomItem.count({ where: key })) > 0;
    if (isStored) await writeCustomItemFields(context, key, mutation, updatedAt);
    else await insertCustomItem(context, key, mutation, updatedAt);

    const target = { targetType: 'item', id } as const;
    await writeFollow(context, { userId, target, isFollowed: true, updatedAt });
  });
}

export function updateCustomItem(
  context: AppContext,
  key: CustomItemKey,
  mutation: CustomItemUpdate,
): Promise<void> {
  return applyMutation(context, key.userId, mutation, (updatedAt) =>
    writeCustomItemFields(context, key, mutation, updatedAt),
  );
}

export function deleteCustomItem(
  context: AppContext,
  key: CustomItemKey,
  mutation: Mutation,
): Promise<void> {
  return applyMutation(context, key.userId, mutation, () =>
    destroyCustomItem(context.database, key),
  );
}
