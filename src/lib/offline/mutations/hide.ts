import { hideItem } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { updateViewers } from '@/lib/up-next/marks';

import type { MutationDefinition, MutationTarget } from './definition';

export interface HideMutation extends MutationTarget {
  kind: 'hide';
}

export const hideDefinition: MutationDefinition<HideMutation> = {
  send: (_mutation, request) => hideItem(request),
  apply: {
    upNext: (resource) => {
      const viewerIds = resource.item.viewers.map(({ id }) => id);
      return updateViewers(resource, viewerIds, () => ({ isHidden: true }));
    },
  },
  getAffectedQueryKeys: () => [QUERY_KEYS.upNext],
};
