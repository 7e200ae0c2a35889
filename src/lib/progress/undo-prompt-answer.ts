import { removeAnsweredKey } from '@/lib/alerts/alert-store';
import type { WatchPrompt } from '@/lib/api/generated';
import type { Session } from '@/lib/session/session';

/** Reverts a Yes: unmarks the prompt's episode and opens the prompt again. */
export async function undoPromptAnswer(
  { alertSync, mutationQueue }: Session,
  prompt: WatchPrompt,
): Promise<void> {
  const { alert, item } = prompt;
  if (!alert.prompt) return;

  await mutationQueue.enqueue({
    kind: 'episode_marks',
    targetId: item.id,
    title: item.title,
    episodeIds: [alert.prompt.episodeId],
    isDone: false,
    isUndo: true,
    reopenedPromptKey: alert.dedupeKey,
    reopenedPrompt: prompt,
  });
  await removeAnsweredKey(alertSync.store, alert.dedupeKey);
}
