import type { Category } from '../../../lib/catalog-enums.js';

/** What an owner shares with a friend, with their household or through a share link. */
export interface Grant {
  ownerId: string;
  categories: Category[];
  isFinishedIncluded: boolean;
}

export function createHouseholdGrant(ownerId: string): Grant {
  return { ownerId, categories: ['tv', 'movie'], isFinishedIncluded: false };
}

/** The visibility rule. It covers the owner's follow, love and feed events of `target`. */
export function isVisible(
  grant: Grant,
  target: { category: Category; isPrivate: boolean; isFinished: boolean },
): boolean {
  return (
    grant.categories.includes(target.category) &&
    !target.isPrivate &&
    (grant.isFinishedIncluded || !target.isFinished)
  );
}
