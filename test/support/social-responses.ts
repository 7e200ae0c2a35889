import type { Friend, Household, ItemLabel, ItemSummary } from '@/lib/api/generated';
import { applySelectionChanges } from '@/lib/collections';

import type { Responses } from './api-stub';
import { createHouseholdItemPage } from './factories/groups';
import { createFriendListPage } from './factories/social';

/** Returns the responses for one friend who shares `items`. They store each change of settings. */
export function createFriendResponses(initialFriend: Friend, items: ItemSummary[] = []): Responses {
  const friend = { ...initialFriend };
  return {
    'GET /friends': { friends: [friend] },
    [`GET /friends/${friend.id}`]: friend,
    [`GET /friends/${friend.id}/list`]: ({ query }) =>
      createFriendListPage(friend, items, query.category),
    [`PATCH /friends/${friend.id}`]: ({ body: { categoryChanges, ...fields } }) => {
      const categories = applySelectionChanges(friend.outgoingSettings.categories, categoryChanges);
      friend.outgoingSettings = { ...friend.outgoingSettings, ...fields, categories };
      return friend;
    },
  };
}

/** Each member set of `household` lists its `previewItems`. */
export function createHouseholdResponses(
  household: Household,
  unassignedItems: ItemLabel[] = [],
): Responses {
  return {
    'GET /household': { household },
    'GET /household/unassigned-items': createHouseholdItemPage(unassignedItems),
    'GET /household/assigned-items': ({ query }) => {
      const memberSet = household.memberSets.find(({ key }) => key === query.memberSetKey);
      return createHouseholdItemPage(memberSet?.previewItems ?? []);
    },
  };
}
