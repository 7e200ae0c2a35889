import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { listFirstMatches } from '../../../lib/first-matches.js';
import { compareText } from '../../../lib/text.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listCreatorSummaries, listItemSummaries } from '../../tracking/items/queries.js';
import { listPeople } from '../friends/queries.js';
import { listRecommendations } from '../recommendations/queries.js';
import { getFinishedTargets, listFriendGrants, listVisibleTargets } from '../visibility/queries.js';
import {
  selectNewestFriendEvents,
  type FriendEvent,
  type FriendEventFilter,
  type TargetState,
} from '../visibility/target-sql.js';
import { MAX_UNSEEN_COUNT, type FeedEntry, type FeedPage, type FeedQuery } from './schemas.js';

/**
 * Every page uses the `seenUntil` of the first, because showing that page moves the read marker past
 * all the others.
 */
type FeedPosition = Omit<FriendEventFilter, 'isUnseenOnly'>;

function formatCursor({ createdAt, id }: FeedEntry, seenUntil: number): string {
  return `${Date.parse(createdAt)}_${id}_${seenUntil}`;
}

/** `cursor` is the `nextCursor` of the previous page, and undefined for the first. */
async function getFeedPosition(
  database: Database,
  userId: string,
  cursor?: string,
): Promise<FeedPosition> {
  const marker = await database.models.FeedReadMarker.findByPk(userId);
  const [createdAt = Number.MAX_SAFE_INTEGER, id = '', seenUntil = marker?.seenUntil ?? 0] =
    cursor?.split('_') ?? [];
  return { cursor: { createdAt: Number(createdAt), id }, seenUntil: Number(seenUntil) };
}

/** Keeps the events whose action has not been undone. */
async function filterCurrentEvents(
  database: Database,
  events: (FriendEvent & TargetState)[],
): Promise<FriendEvent[]> {
  const finishedEvents = await getFinishedTargets(
    database,
    events.filter(({ kind }) => kind === 'finished'),
  );
  return events.filter((event) => {
    if (event.kind === 'added') return event.isFollowed;
    return event.kind === 'loved' ? event.isLoved : finishedEvents.has(event);
  });
}

async function listVisibleEvents(
  database: Database,
  viewerId: string,
  filter: FriendEventFilter,
  count: number,
): Promise<FriendEvent[]> {
  const grants = await listFriendGrants(database, viewerId);
  return listFirstMatches(
    count,
    (limit) => selectNewestFriendEvents(database, viewerId, filter, limit),
    async (events) =>
      filterCurrentEvents(database, await listVisibleTargets(database, grants, events)),
  );
}

async function listEventEntries(
  database: Database,
  viewer: Viewer,
  position: FeedPosition,
  count: number,
): Promise<FeedEntry[]> {
  const filter = { ...position, isUnseenOnly: false };
  const events = await listVisibleEvents(database, viewer.userId, filter, count);
  const getTargetIds = (targetType: FriendEvent['targetType']): string[] =>
    events.filter((event) => event.targetType === targetType).map(({ targetId }) => targetId);
  const [actors, items, creators] = await Promise.all([
    listPeople(
      database,
      events.map(({ userId }) => userId),
    ),
    listItemSummaries(database, viewer, getTargetIds('item')),
    listCreatorSummaries(database, viewer, getTargetIds('creator')),
  ]);
  const targetsById = new Map<string, FeedEntry['target']>([
    ...items.map((item) => [item.id, { targetType: 'item', item }] as const),
    ...creators.map((creator) => [creator.id, { targetType: 'creator', creator }] as const),
  ]);
  return events.flatMap(({ id, kind, userId, targetId, createdAt, unseenFrom }) => {
    const actor = actors.find((person) => person.id === userId);
    const target = targetsById.get(targetId);
    if (!actor || !target) return [];
    const isSeen = createdAt < unseenFrom;
    return { id, kind, actor, target, note: null, isSeen, createdAt: formatInstant(createdAt) };
  });
}

/** Returns events and recommendations, newest first. Without `isFeedEnabled`, only the latter. */
export async function getFeedPage(
  database: Database,
  viewer: Viewer,
  { isFeedEnabled }: Pick<User, 'isFeedEnabled'>,
  query: FeedQuery,
): Promise<FeedPage> {
  const position = await getFeedPosition(database, viewer.userId, query.cursor);
  const { createdAt, id } = position.cursor;
  const cursorFilter = {
    [Op.or]: [{ createdAt: { [Op.lt]: createdAt } }, { createdAt, id: { [Op.lt]: id } }],
  };
  // One entry beyond the page shows whether another page follows.
  const readLimit = query.limit + 1;
  const [eventEntries, recommendations] = await Promise.all([
    isFeedEnabled ? listEventEntries(database, viewer, position, readLimit) : [],
    listRecommendations(database, viewer, cursorFilter, readLimit),
  ]);
  const recommendationEntries = recommendations.map<FeedEntry>(({ sender, item, ...entry }) => ({
    ...entry,
    isSeen: entry.isSeen && (!query.cursor || Date.parse(entry.createdAt) <= position.seenUntil),
    kind: 'recommended',
    actor: sender,
    target: { targetType: 'item', item },
  }));
  const mergedEntries = [...eventEntries, ...recommendationEntries].sort(
    (left, right) => compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id),
  );
  const entries = mergedEntries.slice(0, query.limit);
  const lastEntry = entries.at(-1);
  const hasNextPage = mergedEntries.length > query.limit;
  const nextCursor = hasNextPage && lastEntry ? formatCursor(lastEntry, position.seenUntil) : null;
  return { entries, nextCursor };
}

export async function countUnseenEntries(
  database: Database,
  user: Pick<User, 'id' | 'isFeedEnabled'>,
): Promise<number> {
  const filter = { ...(await getFeedPosition(database, user.id)), isUnseenOnly: true };
  const events = user.isFeedEnabled
    ? await listVisibleEvents(database, user.id, filter, MAX_UNSEEN_COUNT)
    : [];
  const recommendationCount = await database.models.Recommendation.count({
    where: { recipientId: user.id, isSeen: false, isDismissed: false },
  });
  return Math.min(events.length + recommendationCount, MAX_UNSEEN_COUNT);
}
