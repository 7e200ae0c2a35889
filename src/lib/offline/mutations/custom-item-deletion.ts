import { deleteCustomItem, type ItemSummary } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import type { MutationDefinition, MutationTarget } from './definition';
import { createFollowMutation } from './follow';
import { createFollowEffects } from './follow-effects';

export interface CustomItemDeletionMutation extends MutationTarget {
  kind: 'custom_item_deletion';
  summary: ItemSummary;
}

const effects = createFollowEffects<CustomItemDeletionMutation>(({ summary }) => [
  createFollowMutation(summary, false),
]);

export const customItemDeletionDefinition: MutationDefinition<CustomItemDeletionMutation> = {
  send: (_mutation, request) => deleteCustomItem(request),
  apply: { ...effects.apply, isMatchOpen: () => false },
  getAffectedQueryKeys: (mutation) => [
    ...effects.getAffectedQueryKeys(mutation),
    QUERY_KEYS.search,
  ],
};
