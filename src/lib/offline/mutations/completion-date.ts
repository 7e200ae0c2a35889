import { setCompletionDate } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import type { MutationDefinition, MutationTarget } from './definition';

export interface CompletionDateMutation extends MutationTarget {
  kind: 'completion_date';
  /** Absent for the date of the item itself. */
  episodeId?: string;
  /** Null if unknown. */
  date: string | null;
}

export const completionDateDefinition: MutationDefinition<CompletionDateMutation> = {
  send: ({ date, episodeId }, request) =>
    setCompletionDate({
      ...request,
      body: { ...request.body, date, episodeIds: episodeId ? [episodeId] : undefined },
    }),
  apply: {
    completionDate: (completion, { targetId, episodeId, date }) =>
      completion.itemId === targetId && completion.episodeId === episodeId
        ? { ...completion, date }
        : completion,
    history: (entries, { targetId, episodeId, date }) =>
      entries.map((entry) => (entry.id === targetId && !episodeId ? { ...entry, date } : entry)),
  },
  getAffectedQueryKeys: () => [QUERY_KEYS.history],
};
