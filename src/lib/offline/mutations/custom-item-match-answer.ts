import { answerCustomItemMatch, type ItemSummary } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { getItemQueryKey } from '../queries';
import type { MutationDefinition, MutationTarget } from './definition';
import { createFollowMutation, type FollowMutation } from './follow';
import { createFollowEffects } from './follow-effects';

/** Its target is the custom item. */
export interface CustomItemMatchAnswerMutation extends MutationTarget {
  kind: 'custom_item_match_answer';
  customSummary: ItemSummary;
  catalogSummary: ItemSummary;
  isAccepted: boolean;
}

export function listMatchFollows({
  customSummary,
  catalogSummary,
  isAccepted,
}: CustomItemMatchAnswerMutation): FollowMutation[] {
  return isAccepted && customSummary.isFollowed
    ? [createFollowMutation(customSummary, false), createFollowMutation(catalogSummary, true)]
    : [];
}

const effects = createFollowEffects(listMatchFollows);

export const customItemMatchAnswerDefinition: MutationDefinition<CustomItemMatchAnswerMutation> = {
  send: ({ catalogSummary, isAccepted }, request) =>
    answerCustomItemMatch({
      ...request,
      body: { ...request.body, itemId: catalogSummary.id, isAccepted },
    }),
  apply: { ...effects.apply, isMatchOpen: () => false },
  getAffectedQueryKeys: (mutation) => [
    ...effects.getAffectedQueryKeys(mutation),
    getItemQueryKey(mutation.targetId),
    getItemQueryKey(mutation.catalogSummary.id),
    QUERY_KEYS.brief,
    QUERY_KEYS.search,
  ],
};
