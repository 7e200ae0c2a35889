import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { HttpError } from '../../http/errors.js';
import type { Mutation } from '../../http/schemas.js';
import { createViewer, type Viewer } from '../../lib/viewer.js';
import { closeWatchPrompt } from '../../modules/alerts/delivery/watch-prompt-service.js';
import type { WatchPromptAnswer } from '../../modules/alerts/watch-prompts/schemas.js';
import { resolveMergedIds } from '../../modules/catalog/storage/queries.js';
import { recordFeedEvents, recordFinishedEvents } from '../../modules/social/feed/service.js';
import { listMarkedUserIds } from '../../modules/social/viewing-groups/mark-queries.js';
import { shareMark } from '../../modules/social/viewing-groups/mark-service.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import type {
  EpisodeMarksMutation,
  ItemMarkMutation,
  LoveMutation,
} from '../../modules/tracking/progress/schemas.js';
import {
  listMarkableEpisodeIds,
  listSeasonEpisodeIds,
  writeEpisodeMarks,
  writeItemMark,
  writeLove,
} from '../../modules/tracking/progress/service.js';
import { applyMutation } from '../run-user-write.js';

/** Writes the marks of everyone whom they are for, as part of a mutation. */
async function applyEpisodeMarks(
  context: AppContext,
  viewer: Viewer,
  itemId: string,
  marks: Omit<EpisodeMarksMutation, keyof Mutation> & { updatedAt: number },
): Promise<void> {
  const { database } = context;
  const { userId } = viewer;
  const { isDone, updatedAt } = marks;
  const write = { userId, itemId, isDone, updatedAt };
  const requestedIds = [
    ...(await resolveMergedIds(database, marks.episodeIds)),
    ...(await listSeasonEpisodeIds(database, itemId, marks.seasons)),
  ];
  const episodeIds = await listMarkableEpisodeIds(database, viewer, write, requestedIds);
  const userIds = await listMarkedUserIds(database, write, marks);
  await shareMark(database, write, userIds, episodeIds);
  if (userIds.includes(userId)) await writeEpisodeMarks(database, write, episodeIds);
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

export function answerWatchPrompt(
  context: AppContext,
  user: User,
  itemId: string,
  answer: WatchPromptAnswer,
): Promise<void> {
  return applyMutation(context, user.id, answer, async (answeredAt) => {
    await closeWatchPrompt(context, user, itemId, answer, answeredAt);
    if (!answer.isWatched) return;

    await applyEpisodeMarks(context, createViewer(user, context.clock.getNow()), itemId, {
      updatedAt: answeredAt,
      episodeIds: [answer.episodeId],
      isDone: true,
    });
  });
}

export function markItem(
  context: AppContext,
  userId: string,
  itemId: string,
  mutation: ItemMarkMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const item = await getItem(database, itemId, userId);
    if (item.category === 'tv' && item.ownerId === null) {
      throw new HttpError(
        'invalid_request',
        `Item ${itemId} is a show, which is marked by episode`,
      );
    }
    const write = { userId, itemId, isDone: mutation.isDone, updatedAt };
    const userIds = await listMarkedUserIds(database, write, mutation);
    if (userIds.includes(userId)) await writeItemMark(database, write);
    await shareMark(database, write, userIds);
    await recordFinishedEvents(context, userIds, itemId);
  });
}

export function setLove(
  context: AppContext,
  userId: string,
  itemId: string,
  mutation: LoveMutation,
): Promise<void> {
  const { database } = context;
  return applyMutation(context, userId, mutation, async (updatedAt) => {
    const item = await getItem(database, itemId, userId);
    const love = { userId, itemId: item.id, isLoved: mutation.isLoved, updatedAt };
    const isLoved = await writeLove(database, love);
    if (isLoved) {
      await recordFeedEvents(context, [userId], 'loved', { targetType: 'item', id: itemId });
    }
  });
}
