import type { ItemSummary } from '../items/schemas.js';

/** A custom show has no episodes, so it is marked as a whole, like the items of other categories. */
export function isMarkedByEpisode({
  category,
  customItem,
}: Pick<ItemSummary, 'category' | 'customItem'>): boolean {
  return category === 'tv' && !customItem;
}
