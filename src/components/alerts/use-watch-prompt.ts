import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import {
  answerPrompt,
  findOpenPrompt,
  getWatchPromptsQuery,
  undoPromptAnswer,
} from '@/lib/alerts/watch-prompts';
import type { WatchPrompt } from '@/lib/api/generated';
import { PROMPT_REPEAT_DELAY_DAYS } from '@/lib/api/generated/constants.gen';
import { playConfirmationHaptic } from '@/lib/haptics';
import type { Mutation } from '@/lib/offline/mutations';
import { getMutations } from '@/lib/offline/queue-store';
import { showToast, showUndoToast } from '@/lib/toast';

import { useNow } from '@/hooks/use-clock';
import { useCurrentUser } from '@/hooks/queries/use-current-user';
import { useEnqueueErrorHandler, useQueueState } from '@/hooks/use-mutation-queue';
import { useSession } from '@/hooks/use-session';

export function useOpenWatchPrompt(): WatchPrompt | undefined {
  const session = useSession();
  const { alertKinds, timeZone } = useCurrentUser();
  const { data: prompts = [] } = useQuery(getWatchPromptsQuery(session));
  const answeredKeys = useStore(session.alertSync.store, (state) => state.answeredKeys);
  const mutations = useQueueState(getMutations);
  return findOpenPrompt(prompts, { alertKinds, answeredKeys, mutations, timeZone }, useNow());
}

export function useAnswerWatchPrompt(): (prompt: WatchPrompt, isWatched: boolean) => void {
  const session = useSession();
  const { clock } = session.services;
  const handleEnqueueError = useEnqueueErrorHandler();

  return (prompt, isWatched) => {
    const { alert, item } = prompt;
    const handleError = (error: unknown): void => handleEnqueueError(error, item.title);

    function confirmAnswer(mutation: Mutation): void {
      if (isWatched) {
        playConfirmationHaptic();
        showUndoToast(`${alert.body} marked as watched`, () =>
          undoPromptAnswer(session, alert, mutation).catch(handleError),
        );
      } else if (alert.repeatKey) {
        showToast(`We’ll ask again in ${PROMPT_REPEAT_DELAY_DAYS} days`);
      }
    }

    answerPrompt(session, alert, isWatched, clock.getNow())
      .then((mutation) => mutation && confirmAnswer(mutation))
      .catch(handleError);
  };
}
