import type { ApiClient } from '@/lib/api/api-client';
import {
  answerWatchPrompt,
  markEpisodes,
  markItem,
  setFollow,
  setFollowOptions,
  setLove,
} from '@/lib/api/generated';

import { getTargetType } from './mutations';
import type { QueueEntry } from './queue-store';

/** Sends `entry` to its API operation. Rejects unless the server acknowledges it. */
export function sendEntry(client: ApiClient, entry: QueueEntry): Promise<unknown> {
  const { mutation } = entry;
  const replayFields = { mutationId: entry.mutationId, updatedAt: entry.updatedAt };
  const request = { client, path: { id: mutation.targetId }, throwOnError: true };

  switch (mutation.kind) {
    case 'follow':
      return setFollow({
        ...request,
        path: { ...request.path, targetType: getTargetType(mutation.summary) },
        body: { ...replayFields, isFollowed: mutation.isFollowed, isUndo: mutation.isUndo },
      });
    case 'follow_options':
      return setFollowOptions({
        ...request,
        path: { ...request.path, targetType: mutation.targetType },
        body: { ...replayFields, ...mutation.options },
      });
    case 'episode_marks':
      return markEpisodes({
        ...request,
        body: {
          ...replayFields,
          episodeIds: mutation.episodeIds,
          isDone: mutation.isDone,
          isPersonal: mutation.isPersonal,
          isUndo: mutation.isUndo,
          reopenedPromptKey: mutation.reopenedPromptKey,
        },
      });
    case 'watch_prompt_answer':
      return answerWatchPrompt({ ...request, body: { ...replayFields, ...mutation.answer } });
    case 'item_mark':
      return markItem({ ...request, body: { ...replayFields, isDone: mutation.isDone } });
    case 'love':
      return setLove({ ...request, body: { ...replayFields, isLoved: mutation.isLoved } });
  }
}
