import type { UseQueryOptions } from '@tanstack/react-query';

import { listWatchPrompts, type Alert, type WatchPrompt } from '@/lib/api/generated';
import { PROMPT_REPEAT_DELAY_DAYS } from '@/lib/api/generated/constants.gen';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import type { Mutation } from '@/lib/offline/mutations';
import { getCachedItem } from '@/lib/offline/queries';
import { QueueFullError } from '@/lib/offline/queue-store';
import type { Session } from '@/lib/session/session';

import {
  applyToWatchPrompts,
  listCurrentAlerts,
  type CachedPrompt,
  type LocalAlertState,
} from './alert-overlay';
import { removeAnsweredKey } from './alert-store';
import { addLocalDays, isDue, rescheduleAlert } from './alert-time';

const MAX_ANSWERED_KEY_COUNT = 200;

/** The server omits a closed prompt, so one that this device closed is kept from the earlier data. */
export function getWatchPromptsQuery({
  client,
  queryClient,
  services,
}: Session): UseQueryOptions<CachedPrompt[]> {
  return {
    queryKey: QUERY_KEYS.watchPrompts,
    queryFn: async ({ queryKey, signal }) => {
      const { watchPrompts } = (await listWatchPrompts({ client, signal })).data;
      const listedKeys = watchPrompts.map(({ alert }) => alert.dedupeKey);
      const closedPrompts = (queryClient.getQueryData<CachedPrompt[]>(queryKey) ?? [])
        .filter(
          ({ alert, closingMutations }) =>
            closingMutations && !listedKeys.includes(alert.dedupeKey),
        )
        .filter(({ closesAt }) => Date.parse(closesAt) > services.clock.getNow());
      return [...watchPrompts, ...closedPrompts];
    },
  };
}

/** Returns the oldest prompt that is open at `now`, once `state` is applied to the server's `prompts`. */
export function findOpenPrompt(
  prompts: CachedPrompt[],
  state: LocalAlertState,
  now: number,
): WatchPrompt | undefined {
  const unclosedPrompts = applyToWatchPrompts(prompts, state.mutations).filter(
    ({ closingMutations, closesAt }) => !closingMutations && Date.parse(closesAt) > now,
  );
  const alerts = unclosedPrompts.map((prompt) => prompt.alert);
  return listCurrentAlerts(alerts, state)
    .filter((alert) => isDue(alert, now))
    .flatMap((alert) => {
      const prompt = unclosedPrompts.find((other) => other.alert.dedupeKey === alert.dedupeKey);
      return prompt ? { ...prompt, alert } : [];
    })[0];
}

function createRepeat(alert: Alert, answeredAt: number, timeZone: string): Alert | null {
  if (!alert.prompt || !alert.repeatKey) return null;
  const localDate = addLocalDays(answeredAt, PROMPT_REPEAT_DELAY_DAYS, timeZone);
  return {
    ...rescheduleAlert(alert, { localDate, timeZone }),
    dedupeKey: alert.repeatKey,
    repeatKey: null,
    prompt: { ...alert.prompt, isRepeat: true },
  };
}

/**
 * Stores the answer in the mutation queue and returns its mutation. A second answer to the same
 * prompt is ignored, unless a full queue refused the first.
 */
export async function answerPrompt(
  { alertSync, mutationQueue, queryClient, services }: Session,
  alert: Alert,
  isWatched: boolean,
  answeredAt: number,
): Promise<Mutation | null> {
  const { dedupeKey, itemId, prompt } = alert;
  const { answeredKeys } = alertSync.store.getState();
  if (!prompt || !itemId || answeredKeys.includes(dedupeKey)) return null;

  const updatedAt = new Date(mutationQueue.getServerTime(answeredAt)).toISOString();
  const mutation: Mutation = {
    kind: 'watch_prompt_answer',
    targetId: itemId,
    title: getCachedItem(queryClient, itemId)?.title ?? alert.body,
    answer: { ...prompt, isWatched, updatedAt },
    repeat: isWatched
      ? null
      : createRepeat(alert, answeredAt, services.deviceLocale.getLocale().timeZone),
  };
  await Promise.all([
    mutationQueue.enqueue(mutation),
    alertSync.store.setState({
      answeredKeys: [...answeredKeys, dedupeKey].slice(-MAX_ANSWERED_KEY_COUNT),
      ...(isWatched && { lastWatchedPrompt: { dedupeKey, itemId, episodeId: prompt.episodeId } }),
    }),
  ]).catch(async (error: unknown) => {
    if (error instanceof QueueFullError) await removeAnsweredKey(alertSync.store, dedupeKey);
    throw error;
  });
  await services.pushGateway.cancel(dedupeKey);
  return mutation;
}

/** Reverts the `mutation` that `answerPrompt` returned for `alert`, which opens the prompt again. */
export async function undoPromptAnswer(
  { alertSync, mutationQueue }: Session,
  alert: Alert,
  mutation: Mutation,
): Promise<void> {
  await mutationQueue.undo(mutation);
  await removeAnsweredKey(alertSync.store, alert.dedupeKey);
}
