import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';

import { answerPrompt, findOpenPrompt, getWatchPromptsQuery } from '@/lib/alerts/watch-prompts';
import type { WatchPrompt } from '@/lib/api/generated';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMutations } from '@/lib/offline/queue-store';
import { showToast, showUndoToast } from '@/lib/toast';

import { useNow } from './use-clock';
import { useCurrentUser } from './use-current-user';
import { useEnqueue, useQueueState } from './use-mutation-queue';
import { useSession } from './use-session';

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
  const enqueue = useEnqueue();
  const { clock, errorReporter } = session.services;
  const answeredAtRef = useRef(-Infinity);

  return ({ alert, item }, isWatched) => {
    // The next prompt takes the card's position, so a double tap would answer it too.
    if (performance.now() - answeredAtRef.current < DOUBLE_TAP_INTERVAL_MS) return;
    answeredAtRef.current = performance.now();

    answerPrompt(session, alert, isWatched, clock.getNow()).catch(errorReporter.reportError);
    if (isWatched && alert.prompt) {
      const mark = { targetId: item.id, title: item.title, episodeIds: [alert.prompt.episodeId] };
      playConfirmationHaptic();
      showUndoToast(`${alert.body} marked as watched`, () =>
        enqueue({ kind: 'episode_marks', ...mark, isDone: false, isUndo: true }),
      );
    } else if (alert.repeatKey) {
      showToast('We’ll ask again in 2 days');
    }
  };
}
