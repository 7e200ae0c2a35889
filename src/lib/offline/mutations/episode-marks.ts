import type { QueryKey } from '@tanstack/react-query';

import { markEpisodes, type WatchPrompt } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { getItemQueryKey } from '../queries';
import type { MutationDefinition, MutationTarget } from './definition';

export interface EpisodeMarksMutation extends MutationTarget {
  kind: 'episode_marks';
  episodeIds: string[];
  isDone: boolean;
  /** Leaves the marks of co-viewers as they are. */
  isPersonal?: boolean;
  /** Reverts only those marks of co-viewers that the last write changed. */
  isUndo?: boolean;
  /** The `dedupeKey` of a watch prompt whose Yes this write reverts. */
  reopenedPromptKey?: string;
  /** That prompt, which the server does not list until it has this write. */
  reopenedPrompt?: WatchPrompt;
}

function addReopenedPrompt(
  prompts: WatchPrompt[],
  { reopenedPrompt }: EpisodeMarksMutation,
): WatchPrompt[] {
  if (!reopenedPrompt) return prompts;
  const isListed = prompts.some(({ alert }) => alert.dedupeKey === reopenedPrompt.alert.dedupeKey);
  return isListed ? prompts : [reopenedPrompt, ...prompts];
}

export function getEpisodeMarkQueryKeys({ targetId }: MutationTarget): QueryKey[] {
  return [
    getItemQueryKey(targetId),
    [...QUERY_KEYS.myList, 'tv'],
    QUERY_KEYS.alerts,
    QUERY_KEYS.household,
    QUERY_KEYS.householdItems,
    QUERY_KEYS.suggestions,
    QUERY_KEYS.watchPrompts,
    QUERY_KEYS.weeklyBrief,
  ];
}

export const episodeMarksDefinition: MutationDefinition<EpisodeMarksMutation> = {
  send: ({ episodeIds, isDone, isPersonal, isUndo, reopenedPromptKey }, request) =>
    markEpisodes({
      ...request,
      body: { ...request.body, episodeIds, isDone, isPersonal, isUndo, reopenedPromptKey },
    }),
  apply: {
    episodeMarks: (marks, { episodeIds, isDone }) =>
      marks.concat(episodeIds.map((episodeId) => ({ episodeId, isDone }))),
    watchPrompts: addReopenedPrompt,
  },
  getAffectedQueryKeys: getEpisodeMarkQueryKeys,
};
