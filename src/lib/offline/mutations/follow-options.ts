import { setFollowOptions, type TargetType } from '@/lib/api/generated';
import { CO_VIEWER_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';

import type { FollowOptions } from '../follow-target';
import type { MutationDefinition, MutationTarget } from './definition';

export interface FollowOptionsMutation extends MutationTarget {
  kind: 'follow_options';
  targetType: TargetType;
  options: Partial<FollowOptions>;
}

export const followOptionsDefinition: MutationDefinition<FollowOptionsMutation> = {
  send: ({ targetType, options }, request) =>
    setFollowOptions({
      ...request,
      path: { ...request.path, targetType },
      body: { ...request.body, ...options },
    }),
  apply: {
    follow: (state, { options }) => ({
      ...state,
      ...options,
      hasLeftViewingGroup: state.hasLeftViewingGroup || options.isPrivate === true,
    }),
  },
  getAffectedQueryKeys: ({ targetType, targetId, options }) => [
    [...QUERY_KEYS[targetType], targetId],
    QUERY_KEYS.alerts,
    QUERY_KEYS.groups,
    QUERY_KEYS.myList,
    QUERY_KEYS.watchPrompts,
    QUERY_KEYS.weeklyBrief,
    // A private follow has no co-viewers.
    ...(options.isPrivate === undefined ? [] : CO_VIEWER_QUERY_KEYS),
  ],
};
