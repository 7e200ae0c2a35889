import type { Alert, AlertKind, CurrentUser } from '@/lib/api/generated';
import {
  applyFollowOptions,
  getEpisodeMarks,
  selectTargetMutations,
} from '@/lib/offline/item-overlay';
import { getLatestFollows, type Mutation } from '@/lib/offline/mutations';

import { rescheduleAlert } from './alert-time';

type AlertPreferences = Pick<CurrentUser, 'alertKinds' | 'alertHour' | 'alertHoursByKind'>;

function isMuted(targetId: string, mutations: Mutation[]): boolean {
  const targetMutations = selectTargetMutations(mutations, targetId);
  return applyFollowOptions({ isMuted: false, isPrivate: false }, targetMutations).isMuted;
}

function isCanceled({ itemId, followedTargetIds, prompt }: Alert, mutations: Mutation[]): boolean {
  if (itemId === null || followedTargetIds.length === 0) return false;

  const follows = getLatestFollows(mutations);
  const hasAlertingFollow = followedTargetIds.some(
    (targetId) => follows.get(targetId)?.isFollowed !== false && !isMuted(targetId, mutations),
  );
  const marks = getEpisodeMarks(selectTargetMutations(mutations, itemId));
  const isEpisodeMarked = prompt !== null && marks.get(prompt.episodeId) === true;
  return !hasAlertingFollow || isMuted(itemId, mutations) || isEpisodeMarked;
}

/** Removes the `alerts` that `mutations` cancel, and adds the repeat of each Not Yet. */
export function applyToAlerts(alerts: Alert[], mutations: Mutation[]): Alert[] {
  const repeats = mutations
    .flatMap((mutation) => (mutation.kind === 'watch_prompt_answer' && mutation.repeat) || [])
    .filter((repeat) => !alerts.some((alert) => alert.dedupeKey === repeat.dedupeKey));
  return [...alerts, ...repeats].filter((alert) => !isCanceled(alert, mutations));
}

/** Moves `alerts` to the hours in `preferences`, for a change that the server has yet to receive. */
export function applyAlertHours(alerts: Alert[], preferences: AlertPreferences): Alert[] {
  const hoursByKind: Partial<Record<AlertKind, number>> = preferences.alertHoursByKind;
  return alerts.map((alert) =>
    rescheduleAlert(alert, { localHour: hoursByKind[alert.kind] ?? preferences.alertHour }),
  );
}

/** What the device knows that the server's list of alerts may not reflect. */
export interface LocalAlertState {
  mutations: Mutation[];
  answeredKeys: string[];
  alertKinds: AlertPreferences['alertKinds'];
  timeZone: string;
}

/** Returns the `alerts` that still hold, in the device's time zone, soonest first. */
export function selectCurrentAlerts(alerts: Alert[], state: LocalAlertState): Alert[] {
  return applyToAlerts(alerts, state.mutations)
    .filter(({ dedupeKey }) => !state.answeredKeys.includes(dedupeKey))
    .filter(({ kind }) => kind === 'family' || state.alertKinds.includes(kind))
    .map((alert) => rescheduleAlert(alert, { timeZone: state.timeZone }))
    .sort((left, right) => Date.parse(left.sendAt) - Date.parse(right.sendAt));
}
