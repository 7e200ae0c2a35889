import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { answerPrompt, findOpenPrompt, getWatchPromptsQuery } from '@/lib/alerts/watch-prompts';
import type { WatchPrompt } from '@/lib/api/generated';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMutations } from '@/lib/offline/queue-store';
import { undoPromptAnswer } from '@/lib/progress/undo-prompt-answer';
import { showToast, showUndoToast } from '@/lib/toast';

import { useNow } from '@/hooks/use-clock';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useEnqueueErrorHandler, useQueueState } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

const DOUBLE_TAP_INTERVAL_MS = 600;

export function useOpenWatchPrompt(): WatchPrompt | undefined {
  const { alertSync, client } = useSession();
  const { alertKinds, timeZone } = useCurrentUser();
  const { data: prompts = [] } = useQuery(getWatchPromptsQuery(client));
  const answeredKeys = useStore(alertSync.store, (state) => state.answeredKeys);
  const mutations = useQueueState(getMutations);
  return findOpenPrompt(prompts, { alertKinds, answeredKeys, mutations, timeZone }, useNow());
}

export function useAnswerWatchPrompt(): (prompt: WatchPrompt, isWatched: boolean) => void {
  const session = useSession();
  const { clock } = session.services;
  const handleEnqueueError = useEnqueueErrorHandler();
  const answeredAtRef = useRef(-Infinity);

  return (prompt, isWatched) => {
    // The next prompt takes the card's position, so a double tap would answer it too.
    if (performance.now() - answeredAtRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    answeredAtRef.current = performance.now();

    const { alert, item } = prompt;
    const handleError = (error: unknown): void => handleEnqueueError(error, item.title);
    answerPrompt(session, alert, isWatched, clock.getNow()).catch(handleError);
    if (isWatched) {
      playConfirmationHaptic();
      showUndoToast(`${alert.body} marked as watched`, () =>
        undoPromptAnswer(session, prompt).catch(handleError),
      );
    } else if (alert.repeatKey) {
      showToast('We’ll ask again in 2 days');
    }
  };
}
