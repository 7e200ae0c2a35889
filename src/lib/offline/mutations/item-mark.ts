import { markItem } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { getItemQueryKey } from '../queries';
import type { MutationDefinition, MutationTarget } from './definition';

export interface ItemMarkMutation extends MutationTarget {
  kind: 'item_mark';
  isDone: boolean;
}

export const itemMarkDefinition: MutationDefinition<ItemMarkMutation> = {
  send: ({ isDone }, request) => markItem({ ...request, body: { ...request.body, isDone } }),
  apply: {
    progress: (progress, { isDone }) => ({ ...progress, isFinished: isDone }),
  },
  getAffectedQueryKeys: ({ targetId }) => [
    getItemQueryKey(targetId),
    QUERY_KEYS.groups,
    QUERY_KEYS.myList,
    QUERY_KEYS.suggestions,
  ],
};
