import type { AppContext } from '../../context.js';
import type { Mutation } from '../../http/schemas.js';
import type { Viewer } from '../../lib/viewer.js';
import { reopenWatchPrompt } from '../../modules/alerts/delivery/watch-prompt-service.js';
import { resolveMergedIds } from '../../modules/catalog/storage/queries.js';
import { recordFinishedEvents } from '../../modules/social/feed/service.js';
import type { EpisodeMarksMutation } from '../../modules/tracking/progress/schemas.js';
import {
  listMarkableEpisodeIds,
  writeEpisodeMarks,
} from '../../modules/tracking/progress/service.js';
import { shareMark, undoSharedMark } from '../../modules/social/viewing-groups/mark-service.js';
import { applyMutation } from './apply-mutation.js';

/** Writes the marks of the viewer and their co-viewers, as part of a mutation. */
export async function applyEpisodeMarks(
  context: AppContext,
  viewer: Viewer,
  itemId: string,
  marks: Omit<EpisodeMarksMutation, keyof Mutation> & { updatedAt: number },
): Promise<void> {
  const { database } = context;
  const { userId } = viewer;
  const { isDone, isUndo, isPersonal, reopenedPromptKey, updatedAt } = marks;
  const write = { userId, itemId, isDone, updatedAt };
  const requestedIds = await resolveMergedIds(database, marks.episodeIds);
  const episodeIds = await listMarkableEpisodeIds(database, viewer, write, requestedIds);
  const updateCoViewers = isUndo ? undoSharedMark : shareMark;
  const coViewerIds = isPersonal ? [] : await updateCoViewers(database, write, episodeIds);
  await writeEpisodeMarks(database, write, episodeIds);
  if (reopenedPromptKey) await reopenWatchPrompt(database, userId, reopenedPromptKey);
  const userIds = [userId, ...coViewerIds];
  await recordFinishedEvents(context, userIds, itemId);
}

export function markEpisodes(
  context: AppContext,
  viewer: Viewer,
  itemId: string,
  mutation: EpisodeMarksMutation,
): Promise<void> {
  return applyMutation(context, viewer.userId, mutation, (updatedAt) =>
    applyEpisodeMarks(context, viewer, itemId, { ...mutation, updatedAt }),
  );
}
