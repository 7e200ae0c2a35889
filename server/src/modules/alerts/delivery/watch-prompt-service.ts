import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { PROMPT_REPEAT_DELAY_DAYS } from '../../../lib/shared-limits.js';
import { addDays, getLocalDateTime } from '../../../lib/time.js';
import { resolveMergedId } from '../../catalog/storage/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { enqueueAlerts } from './delivery-sql.js';
import { createWatchPrompt, type WatchPromptSource } from '../rules/watch-prompt.js';
import type { WatchPromptAnswer } from '../watch-prompts/schemas.js';

async function getPromptSource(
  database: Database,
  itemId: string,
  { episodeId, providerDate, isRepeat }: WatchPromptAnswer,
): Promise<WatchPromptSource> {
  const episode = await database.models.Episode.findOne({
    where: { id: await resolveMergedId(database, episodeId), itemId },
  });
  if (!episode || episode.number === null) {
    throw new HttpError('not_found', `Item ${itemId} has no regular episode with id ${episodeId}`);
  }
  const { id, season, number } = episode;
  const item = await getItem(database, itemId);
  return { item, episode: { id, season, number }, providerDate, isRepeat };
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
  await database.models.WatchPromptAnswer.upsert({ userId, dedupeKey, answeredAt: clock.getNow() });

  // The job stays as the record that its episodes were asked about.
  await database.models.AlertJob.update(
    { state: 'sent', nextAttemptAt: null },
    {
      where: { userId, dedupeKey, state: ['queued', 'failed'] },
    },
  );
  if (answer.isWatched || answer.isRepeat) return;

  const repeatDate = addDays(answerDate, PROMPT_REPEAT_DELAY_DAYS);
  const repeat = createWatchPrompt(user, { ...source, isRepeat: true }, repeatDate);
  await enqueueAlerts(database, [repeat], 'event');
}
