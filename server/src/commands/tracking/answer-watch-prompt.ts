import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { createViewer } from '../../lib/viewer.js';
import type { WatchPromptAnswer } from '../../modules/alerts/watch-prompts/schemas.js';
import { closeWatchPrompt } from '../../modules/alerts/delivery/watch-prompt-service.js';
import { applyMutation } from './apply-mutation.js';
import { applyEpisodeMarks } from './mark-episodes.js';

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
