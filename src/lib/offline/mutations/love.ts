import { setLove } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { getItemQueryKey } from '../queries';
import type { MutationDefinition, MutationTarget } from './definition';

export interface LoveMutation extends MutationTarget {
  kind: 'love';
  isLoved: boolean;
}

export const loveDefinition: MutationDefinition<LoveMutation> = {
  send: ({ isLoved }, request) => setLove({ ...request, body: { ...request.body, isLoved } }),
  apply: {
    progress: (progress, { isLoved }) => ({ ...progress, isLoved }),
  },
  getAffectedQueryKeys: ({ targetId }) => [
    getItemQueryKey(targetId),
    QUERY_KEYS.history,
    QUERY_KEYS.myList,
    QUERY_KEYS.suggestions,
  ],
};
