import type { AppContext } from '../../context.js';
import type { Viewer } from '../../lib/viewer.js';
import { reopenWatchPrompt } from '../../modules/alerts/delivery/watch-prompt-service.js';
import { resolveMergedIds } from '../../modules/catalog/storage/queries.js';
import { recordFinishedEvents } from '../../modules/social/feed/service.js';
import type { EpisodeMarksMutation } from '../../modules/tracking/progress/schemas.js';
import {
  selectMarkableEpisodeIds,
  writeEpisodeMarks,
  writeProgressCheckpoint,
} from '../../modules/tracking/progress/service.js';
import { resetNextAlertAt } from '../../modules/accounts/users/service.js';
import { shareMark, undoSharedMark } from '../../modules/social/viewing-groups/mark-service.js';
import { applyMutation } from './apply-mutation.js';

export function markEpisodes(
  context: AppContext,
  viewer: Viewer,
  itemId: string,
  mutation: EpisodeMarksMutation,
): Promise<void> {
  const { database } = context;
  const { userId } = viewer;
  const { reopenedPromptKey } = mutation;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const write = { userId, itemId, isDone: mutation.isDone, updatedAt };
    const requestedIds = await resolveMergedIds(database, mutation.episodeIds);
    const episodeIds = await selectMarkableEpisodeIds(database, viewer, write, requestedIds);
    const updateCoViewers = mutation.isUndo ? undoSharedMark : shareMark;
    const coViewerIds = mutation.isPersonal
      ? []
      : await updateCoViewers(database, write, episodeIds);
    await writeEpisodeMarks(database, write, episodeIds);
    if (reopenedPromptKey) await reopenWatchPrompt(database, userId, reopenedPromptKey);
    const userIds = [userId, ...coViewerIds];
    for (const id of userIds) await writeProgressCheckpoint(database, viewer, id, itemId);
    await recordFinishedEvents(context, userIds, itemId);
    await resetNextAlertAt(database, userIds);
  });
}
