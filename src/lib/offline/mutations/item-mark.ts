import { markItem } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { applyItemMark } from '@/lib/up-next/marks';

import { getItemQueryKey } from '../queries';
import type { MarkRecipients, MutationDefinition, MutationTarget } from './definition';
import { sendMark } from './send-mark';

export interface ItemMarkMutation extends MutationTarget, MarkRecipients {
  kind: 'item_mark';
  isDone: boolean;
}

export const itemMarkDefinition: MutationDefinition<ItemMarkMutation> = {
  send: ({ isDone, userIds }, request) =>
    sendMark(request.client, userIds, (recipientIds) =>
      markItem({ ...request, body: { ...request.body, isDone, userIds: recipientIds } }),
    ),
  apply: {
    progress: (progress, { isDone, isForOthers }) =>
      isForOthers ? progress : { ...progress, isFinished: isDone },
    upNext: applyItemMark,
  },
  getAffectedQueryKeys: ({ targetId }) => [
    getItemQueryKey(targetId),
    // A finished movie has no alert for a new offer.
    QUERY_KEYS.alerts,
    QUERY_KEYS.history,
    QUERY_KEYS.myList,
    QUERY_KEYS.readingOverview,
    QUERY_KEYS.suggestions,
    QUERY_KEYS.unassignedItems,
    QUERY_KEYS.upNext,
    QUERY_KEYS.viewingGroup,
  ],
};
