import {
  answerWatchPrompt,
  type Alert,
  type AnswerWatchPromptData,
  type WatchPrompt,
} from '@/lib/api/generated';
import { applyEpisodeMarks } from '@/lib/up-next/marks';

import type { MutationDefinition, MutationTarget } from './definition';
import { getEpisodeMarkQueryKeys } from './episode-marks';

export interface WatchPromptAnswerMutation extends MutationTarget {
  kind: 'watch_prompt_answer';
  answer: Omit<AnswerWatchPromptData['body'], 'mutationId'>;
  /** The second prompt after Not Yet, which the device schedules without the server. */
  repeat: Alert | null;
}

function addRepeatAlert(alerts: Alert[], { repeat }: WatchPromptAnswerMutation): Alert[] {
  if (!repeat || alerts.some(({ dedupeKey }) => dedupeKey === repeat.dedupeKey)) return alerts;
  return [...alerts, repeat];
}

/** A repeat stays open for as long as the prompt that it repeats. */
function addRepeatPrompt(
  prompts: WatchPrompt[],
  { repeat }: WatchPromptAnswerMutation,
): WatchPrompt[] {
  if (!repeat || prompts.some(({ alert }) => alert.dedupeKey === repeat.dedupeKey)) return prompts;
  const firstPrompt = prompts.find(({ alert }) => alert.repeatKey === repeat.dedupeKey);
  if (!firstPrompt) return prompts;

  const openPeriodMs = Date.parse(firstPrompt.closesAt) - Date.parse(firstPrompt.alert.sendAt);
  const closesAt = new Date(Date.parse(repeat.sendAt) + openPeriodMs).toISOString();
  return [...prompts, { ...firstPrompt, alert: repeat, closesAt }];
}

export const watchPromptAnswerDefinition: MutationDefinition<WatchPromptAnswerMutation> = {
  send: ({ answer }, request) =>
    answerWatchPrompt({ ...request, body: { ...request.body, ...answer } }),
  apply: {
    episodeMarks: (marks, { answer: { episodeId, isWatched } }) =>
      isWatched ? [...marks, { episodeId, isDone: true }] : marks,
    upNext: (resource, { answer: { episodeId, isWatched } }) =>
      isWatched ? applyEpisodeMarks(resource, { episodeIds: [episodeId], isDone: true }) : resource,
    alerts: addRepeatAlert,
    watchPrompts: addRepeatPrompt,
  },
  getAffectedQueryKeys: getEpisodeMarkQueryKeys,
};
