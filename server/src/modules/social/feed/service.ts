import { randomUUID } from 'node:crypto';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { FeedEventKind } from '../../../lib/social-enums.js';
import type { FollowTarget } from '../../tracking/follows/schemas.js';
import { IS_EVENT_CURRENT_SQL } from './sql.js';

/**
 * Records `kind` for those of `actorIds` for whom it is in effect, so call it after the write. An
 * action that is undone and repeated keeps its first event.
 */
export async function recordFeedEvents(
  { database, clock }: AppContext,
  actorIds: string[],
  kind: FeedEventKind,
  { targetType, id: targetId }: FollowTarget,
): Promise<void> {
  const events = actorIds.map((actorId) => ({ id: randomUUID(), actorId }));
  await database.executeStatement(
    `INSERT OR IGNORE INTO feed_events (id, actor_id, kind, target_type, target_id, created_at)
     SELECT *, $now FROM (
       SELECT value ->> 'id', value ->> 'actorId' AS actor_id, $kind AS kind,
         $targetType AS target_type, $targetId AS target_id
       FROM json_each($events)) AS feed_events
     WHERE ${IS_EVENT_CURRENT_SQL}`,
    { events, kind, targetType, targetId, now: clock.getNow() },
  );
}

/** Never moves the marker back, so a second device with an older page cannot undo it. */
export async function advanceReadMarker(
  database: Database,
  userId: string,
  seenUntil: number,
): Promise<void> {
  await database.executeStatement(
    `INSERT INTO feed_read_markers (user_id, seen_until) VALUES ($userId, $seenUntil)
     ON CONFLICT DO UPDATE SET seen_until = max(seen_until, excluded.seen_until)`,
    { userId, seenUntil },
  );
}
