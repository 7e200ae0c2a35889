import type { Item } from '../../../database/models/catalog.js';

/**
 * The item visibility rule: a custom item exists only for its owner. Without `userId`, as for a
 * signed-out visitor or an action that involves other people, only catalog items exist.
 *
 * `findItem` applies it to an id from a request, and `listItemSummaries` to a list of ids. The
 * follow of a custom item is always private, and it has no search document or external id.
 */
export function isItemVisible({ ownerId }: Pick<Item, 'ownerId'>, userId?: string): boolean {
  return ownerId === null || ownerId === userId;
}
