import type { Alert, WatchPrompt } from '@/lib/api/generated';
import type { Mutation } from '@/lib/offline/mutations';

import { applyToAlerts } from './alert-overlay';

/** A repeat stays open for as long as the `prompt` that it repeats. */
function createRepeatPrompt(prompt: WatchPrompt, repeat: Alert): WatchPrompt {
  const openPeriodMs = Date.parse(prompt.closesAt) - Date.parse(prompt.alert.sendAt);
  const closesAt = new Date(Date.parse(repeat.sendAt) + openPeriodMs).toISOString();
  return { ...prompt, alert: repeat, closesAt };
}

/** Adds the prompt of each Undo and the repeat of each Not Yet, and removes the canceled `prompts`. */
export function applyToWatchPrompts(prompts: WatchPrompt[], mutations: Mutation[]): WatchPrompt[] {
  const reopenedPrompts = mutations.flatMap(
    (mutation) => (mutation.kind === 'episode_marks' && mutation.reopenedPrompt) || [],
  );
  const promptsByKey = new Map(
    [...reopenedPrompts, ...prompts].map((prompt) => [prompt.alert.dedupeKey, prompt]),
  );
  const knownPrompts = [...promptsByKey.values()];
  const knownAlerts = knownPrompts.map((prompt) => prompt.alert);

  return applyToAlerts(knownAlerts, mutations).flatMap((alert) => {
    const knownPrompt = promptsByKey.get(alert.dedupeKey);
    if (knownPrompt) return knownPrompt;
    const firstPrompt = knownPrompts.find((prompt) => prompt.alert.repeatKey === alert.dedupeKey);
    return firstPrompt ? createRepeatPrompt(firstPrompt, alert) : [];
  });
}
