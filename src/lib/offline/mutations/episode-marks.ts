import type { QueryKey } from '@tanstack/react-query';

import { markEpisodes } from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { applyEpisodeMarks } from '@/lib/up-next/marks';

import { getItemQueryKey } from '../queries';
import type { MarkRecipients, MutationDefinition, MutationTarget } from './definition';
import { sendMark } from './send-mark';

export interface EpisodeMarksMutation extends MutationTarget, MarkRecipients {
  kind: 'episode_marks';
  episodeIds: string[];
  /** Marked as a whole, because the ids of their episodes are not cached. Only with `isDone`. */
  seasons?: number[];
  isDone: boolean;
  /** Leaves the marks of co-viewers as they are. */
  isPersonal?: boolean;
}

export function getEpisodeMarkQueryKeys({ targetId }: MutationTarget): QueryKey[] {
  return [
    getItemQueryKey(targetId),
    [...QUERY_KEYS.myList, 'tv'],
    QUERY_KEYS.alerts,
    QUERY_KEYS.history,
    QUERY_KEYS.suggestions,
    QUERY_KEYS.unassignedItems,
    QUERY_KEYS.upNext,
    QUERY_KEYS.watchPrompts,
    QUERY_KEYS.weeklyBrief,
  ];
}

export const episodeMarksDefinition: MutationDefinition<EpisodeMarksMutation> = {
  send: ({ episodeIds, seasons, isDone, userIds, isPersonal }, request) =>
    sendMark(request.client, userIds, (recipientIds) =>
      markEpisodes({
        ...request,
        body: { ...request.body, episodeIds, seasons, isDone, userIds: recipientIds, isPersonal },
      }),
    ),
  apply: {
    episodeMarks: (marks, { episodeIds, isDone, isForOthers }) =>
      isForOthers ? marks : marks.concat(episodeIds.map((episodeId) => ({ episodeId, isDone }))),
    markedSeasons: (markedSeasons, { seasons = [], isForOthers }) =>
      isForOthers ? markedSeasons : markedSeasons.concat(seasons),
    upNext: applyEpisodeMarks,
  },
  getAffectedQueryKeys: getEpisodeMarkQueryKeys,
};
