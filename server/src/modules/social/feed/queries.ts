import { Op, type WhereOptions } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import type { FeedEvent } from '../../../database/models/friends.js';
import { groupBy } from '../../../lib/collections.js';
import { compareText } from '../../../lib/text.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listCreatorSummaries, listItemSummaries } from '../../tracking/items/queries.js';
import { listPeople } from '../friends/queries.js';
import {
  countUnseenRecommendations,
  listRecommendations,
  NEWEST_FIRST,
} from '../recommendations/queries.js';
import type { Grant } from '../visibility/policy.js';
import {
  getFinishedTargets,
  listFirstMatches,
  listFriendGrants,
  listVisibleTargets,
} from '../visibility/queries.js';
import { MAX_UNSEEN_COUNT, type FeedEntry, type FeedPage, type FeedQuery } from './schemas.js';

type CursorFilter = WhereOptions<Pick<FeedEvent, 'createdAt' | 'id'>>;

interface FeedGrant extends Grant {
  /** The owner's events from this instant on are unseen. Those before the friendship never are. */
  unseenFrom: number;
}

function formatCursor({ createdAt, id }: FeedEntry): string {
  return `${Date.parse(createdAt)}_${id}`;
}

/** Matches the rows that follow `cursor`, the sort key of the last entry of the previous page. */
function createCursorFilter(cursor: string | undefined): CursorFilter {
  if (cursor === undefined) return {};
  const [instant, id] = cursor.split('_');
  return {
    createdAt: { [Op.lte]: Number(instant) },
    [Op.or]: [{ createdAt: { [Op.lt]: Number(instant) } }, { id: { [Op.lt]: id } }],
  };
}

async function listFeedGrants(database: Database, userId: string): Promise<FeedGrant[]> {
  const [grants, marker] = await Promise.all([
    listFriendGrants(database, userId),
    database.models.FeedReadMarker.findByPk(userId),
  ]);
  const unseenFrom = marker ? marker.seenUntil + 1 : 0;
  return grants.map((grant) => ({ ...grant, unseenFrom: Math.max(grant.createdAt, unseenFrom) }));
}

/** Keeps the events whose target is visible and whose action has not been undone. */
async function filterVisibleEvents(
  database: Database,
  grants: Grant[],
  events: FeedEvent[],
): Promise<FeedEvent[]> {
  const pairs = events.map((event) => ({ ...event, userId: event.actorId }));
  const visibleEvents = await listVisibleTargets(database, grants, pairs);
  const finishedEvents = await getFinishedTargets(
    database,
    visibleEvents.filter(({ kind }) => kind === 'finished'),
  );
  return visibleEvents.filter((event) => {
    if (event.kind === 'added') return event.isFollowed;
    return event.kind === 'loved' ? event.isLoved : finishedEvents.has(event);
  });
}

async function listEventEntries(
  database: Database,
  viewer: Viewer,
  cursorFilter: CursorFilter,
  count: number,
): Promise<FeedEntry[]> {
  const grants = await listFeedGrants(database, viewer.userId);
  const where = { [Op.and]: [{ actorId: grants.map(({ ownerId }) => ownerId) }, cursorFilter] };
  const events = await listFirstMatches(
    count,
    (limit) => database.models.FeedEvent.findAll({ where, order: NEWEST_FIRST, limit, raw: true }),
    (rows) => filterVisibleEvents(database, grants, rows),
  );
  const getTargetIds = (targetType: FeedEvent['targetType']): string[] =>
    events.filter((event) => event.targetType === targetType).map(({ targetId }) => targetId);
  const [actors, items, creators] = await Promise.all([
    listPeople(
      database,
      events.map(({ actorId }) => actorId),
    ),
    listItemSummaries(database, viewer, getTargetIds('item')),
    listCreatorSummaries(database, viewer, getTargetIds('creator')),
  ]);
  const targetsById = new Map<string, FeedEntry['target']>([
    ...items.map((item) => [item.id, { targetType: 'item', item }] as const),
    ...creators.map((creator) => [creator.id, { targetType: 'creator', creator }] as const),
  ]);
  return events.flatMap(({ id, kind, actorId, targetId, createdAt }) => {
    const actor = actors.find((person) => person.id === actorId);
    const target = targetsById.get(targetId);
    if (!actor || !target) return [];
    const isSeen = grants.some(
      (grant) => grant.ownerId === actorId && createdAt < grant.unseenFrom,
    );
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
  const cursorFilter = createCursorFilter(query.cursor);
  // One entry beyond the page shows whether another page follows.
  const readLimit = query.limit + 1;
  const [eventEntries, recommendations] = await Promise.all([
    isFeedEnabled ? listEventEntries(database, viewer, cursorFilter, readLimit) : [],
    listRecommendations(database, viewer, cursorFilter, readLimit),
  ]);
  const recommendationEntries = recommendations.map<FeedEntry>(({ sender, item, ...entry }) => ({
    ...entry,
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
  return { entries, nextCursor: hasNextPage && lastEntry ? formatCursor(lastEntry) : null };
}

async function countUnseenEvents(database: Database, userId: string): Promise<number> {
  const grants = await listFeedGrants(database, userId);
  // One condition for each distinct instant: most friendships predate the read marker and share it.
  const conditions = [...groupBy(grants, ({ unseenFrom }) => unseenFrom)].map(
    ([instant, group]) => ({
      actorId: group.map(({ ownerId }) => ownerId),
      createdAt: { [Op.gte]: instant },
    }),
  );
  const events = await listFirstMatches(
    MAX_UNSEEN_COUNT,
    (limit) =>
      database.models.FeedEvent.findAll({ where: { [Op.or]: conditions }, limit, raw: true }),
    (rows) => filterVisibleEvents(database, grants, rows),
  );
  return events.length;
}

export async function countUnseenEntries(
  database: Database,
  user: Pick<User, 'id' | 'isFeedEnabled'>,
): Promise<number> {
  const eventCount = user.isFeedEnabled ? await countUnseenEvents(database, user.id) : 0;
  const recommendationCount = await countUnseenRecommendations(database, user.id);
  return Math.min(eventCount + recommendationCount, MAX_UNSEEN_COUNT);
}
