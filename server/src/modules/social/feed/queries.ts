import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { createJsonBooleanSql, LIMIT_SQL } from '../../../database/sql.js';
import { compareText } from '../../../lib/text.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { createItemSummary, type ItemSummarySource } from '../../tracking/items/queries.js';
import type { CreatorSummary } from '../../tracking/items/schemas.js';
import {
  CREATOR_SUMMARY_JSON_SQL,
  ITEM_SUMMARY_SOURCE_JSON_SQL,
} from '../../tracking/items/sql.js';
import { countUnseenRecommendations, listRecommendations } from '../recommendations/queries.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import { MAX_UNSEEN_COUNT, type FeedEntry, type FeedPage, type FeedQuery } from './schemas.js';
import { FROM_VISIBLE_EVENTS_SQL, IS_EVENT_UNSEEN_SQL } from './sql.js';

/** The sort key of the last entry of the previous page. */
interface Cursor {
  cursorCreatedAt: number;
  cursorId: string;
}

interface EventRow extends Omit<FeedEntry, 'target' | 'note' | 'createdAt'> {
  target:
    | { targetType: 'item'; item: ItemSummarySource }
    | { targetType: 'creator'; creator: CreatorSummary };
  createdAt: number;
}

const EVENT_PAGE_SQL = `
  SELECT json_group_array(json_object('id', page.id, 'kind', page.kind, 'actor', ${PERSON_JSON_SQL},
    'target', CASE page.target_type
      WHEN 'item' THEN json_object('targetType', 'item', 'item', ${ITEM_SUMMARY_SOURCE_JSON_SQL})
      ELSE json_object('targetType', 'creator', 'creator', ${CREATOR_SUMMARY_JSON_SQL}) END,
    'isSeen', ${createJsonBooleanSql('NOT page.is_unseen')}, 'createdAt', page.created_at)) AS json
  FROM (
    SELECT feed_events.*, ${IS_EVENT_UNSEEN_SQL} AS is_unseen ${FROM_VISIBLE_EVENTS_SQL}
      AND (feed_events.created_at, feed_events.id) < ($cursorCreatedAt, $cursorId)
    ORDER BY feed_events.created_at DESC, feed_events.id DESC ${LIMIT_SQL}) AS page
  CROSS JOIN users ON users.id = page.actor_id
  LEFT JOIN items ON items.id = page.target_id
  LEFT JOIN creators ON creators.id = page.target_id`;

function formatCursor({ createdAt, id }: FeedEntry): string {
  return `${Date.parse(createdAt)}_${id}`;
}

function parseCursor(cursor: string | undefined): Cursor {
  const [createdAt = Number.MAX_SAFE_INTEGER, cursorId = ''] = cursor?.split('_') ?? [];
  return { cursorCreatedAt: Number(createdAt), cursorId };
}

async function listEventEntries(
  database: Database,
  viewer: Viewer,
  cursor: Cursor,
  limit: number,
): Promise<FeedEntry[]> {
  const rows = await database.selectJson<EventRow[]>(EVENT_PAGE_SQL, {
    ...getViewerParameters(viewer),
    ...cursor,
    limit,
  });
  return rows.map(({ target, createdAt, ...entry }) => ({
    ...entry,
    target:
      target.targetType === 'item'
        ? { ...target, item: createItemSummary(target.item, viewer) }
        : target,
    note: null,
    createdAt: formatInstant(createdAt),
  }));
}

async function listRecommendationEntries(
  database: Database,
  viewer: Viewer,
  cursor: Cursor,
  limit: number,
): Promise<FeedEntry[]> {
  const recommendations = await listRecommendations(database, viewer, {
    conditionSql: '(created_at, id) < ($cursorCreatedAt, $cursorId)',
    parameters: { ...cursor },
    limit,
  });
  return recommendations.map(({ sender, item, ...entry }) => ({
    ...entry,
    kind: 'recommended',
    actor: sender,
    target: { targetType: 'item', item },
  }));
}

/** Returns events and recommendations, newest first. Without `isFeedEnabled`, only the latter. */
export async function getFeedPage(
  database: Database,
  viewer: Viewer,
  { isFeedEnabled }: Pick<User, 'isFeedEnabled'>,
  query: FeedQuery,
): Promise<FeedPage> {
  const cursor = parseCursor(query.cursor);
  // One entry beyond the page shows whether another page follows.
  const readLimit = query.limit + 1;
  const [events, recommendations] = await Promise.all([
    isFeedEnabled ? listEventEntries(database, viewer, cursor, readLimit) : [],
    listRecommendationEntries(database, viewer, cursor, readLimit),
  ]);
  const mergedEntries = [...events, ...recommendations].sort(
    (left, right) => compareText(right.createdAt, left.createdAt) || compareText(right.id, left.id),
  );
  const entries = mergedEntries.slice(0, query.limit);
  const lastEntry = entries.at(-1);
  const hasNextPage = mergedEntries.length > query.limit;
  return { entries, nextCursor: hasNextPage && lastEntry ? formatCursor(lastEntry) : null };
}

export async function countUnseenEntries(
  database: Database,
  user: Pick<User, 'id' | 'isFeedEnabled'>,
): Promise<number> {
  const eventCount = user.isFeedEnabled
    ? await database.selectJson<number>(
        `SELECT count(*) AS json FROM (
           SELECT 1 ${FROM_VISIBLE_EVENTS_SQL} AND ${IS_EVENT_UNSEEN_SQL} LIMIT ${MAX_UNSEEN_COUNT})`,
        { userId: user.id },
      )
    : 0;
  const recommendationCount = await countUnseenRecommendations(database, user.id);
  return Math.min(eventCount + recommendationCount, MAX_UNSEEN_COUNT);
}
