import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import { resolveMergedId } from '../../catalog/storage/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { enqueueAlerts } from './job-service.js';
import { createWatchPrompt, type WatchPromptSource } from './rules/watch-prompt.js';
import type { WatchPromptAnswer } from './schemas.js';

const REPEAT_DELAY_DAYS = 2;

async function getPromptSource(
  database: Database,
  itemId: string,
  { episodeId, providerDate, isRepeat }: WatchPromptAnswer,
): Promise<WatchPromptSource> {
  const [episode] = await database.selectRows<WatchPromptSource['episode']>(
    `SELECT id, season, number FROM episodes
     WHERE id = $episodeId AND item_id = $itemId AND number IS NOT NULL`,
    { episodeId: await resolveMergedId(database, episodeId), itemId },
  );
  if (!episode) {
    throw new HttpError('not_found', `Item ${itemId} has no regular episode with id ${episodeId}`);
  }
  return { item: await getItem(database, itemId), episode, providerDate, isRepeat };
}

/**
 * Closes a prompt, whose job need not exist yet: a device shows it without the server. Not Yet on a
 * first prompt enqueues the repeat. Call it in a transaction.
 */
export async function closeWatchPrompt(
  { database, clock }: AppContext,
  user: User,
  itemId: string,
  answer: WatchPromptAnswer,
  answeredAt: number,
): Promise<void> {
  const source = await getPromptSource(database, itemId, answer);
  const answerDate = getLocalDateTime(answeredAt, user.timeZone).date;
  const { userId, dedupeKey } = createWatchPrompt(user, source, answerDate);
  await database.executeStatement(
    'INSERT OR IGNORE INTO watch_prompt_answers VALUES ($userId, $dedupeKey, $now)',
    { userId, dedupeKey, now: clock.getNow() },
  );
  // Yes retains a sent job, and a repeat, which its mark invalidates, for `reopenWatchPrompt`.
  await database.executeStatement(
    `DELETE FROM alert_jobs WHERE user_id = $userId AND dedupe_key = $dedupeKey
       AND NOT ($isWatched AND (state = 'sent' OR origin = 'event'))`,
    { userId, dedupeKey, isWatched: Number(answer.isWatched) },
  );
  if (answer.isWatched || answer.isRepeat) return;

  const repeatDate = addDays(answerDate, REPEAT_DELAY_DAYS);
  const repeat = createWatchPrompt(user, { ...source, isRepeat: true }, repeatDate);
  await enqueueAlerts(database, [repeat], 'event');
}

/** Deletes the answer to the prompt with `dedupeKey`. Call it in a transaction. */
export async function reopenWatchPrompt(
  database: Database,
  userId: string,
  dedupeKey: string,
): Promise<void> {
  await database.executeStatement(
    'DELETE FROM watch_prompt_answers WHERE user_id = $userId AND dedupe_key = $dedupeKey',
    { userId, dedupeKey },
  );
}
