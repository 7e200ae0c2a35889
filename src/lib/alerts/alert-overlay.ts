import type { Alert, AlertKind, CurrentUser, WatchPrompt } from '@/lib/api/generated';
import { getEpisodeMarks, getFollowState } from '@/lib/offline/item-overlay';
import {
  applyMutations,
  filterTargetMutations,
  type FollowState,
  type Mutation,
} from '@/lib/offline/mutations';

import { rescheduleAlert } from './alert-time';

type AlertPreferences = Pick<CurrentUser, 'alertKinds' | 'alertHour' | 'alertHoursByKind'>;

function isCanceled(
  { itemId, followedTargetIds, alertModes, prompt }: Alert,
  mutations: Mutation[],
): boolean {
  if (itemId === null || followedTargetIds.length === 0) return false;

  const getState = (targetId: string): FollowState =>
    getFollowState({ isFollowed: true }, filterTargetMutations(mutations, targetId));
  const hasAlertingFollow = followedTargetIds
    .map(getState)
    .some(({ isFollowed, isMuted }) => isFollowed && !isMuted);
  const marks = getEpisodeMarks(filterTargetMutations(mutations, itemId));
  const isEpisodeMarked = prompt !== null && marks.get(prompt.episodeId) === true;
  const { isMuted, alertMode } = getState(itemId);
  const isSentInMode = alertModes?.includes(alertMode) ?? true;
  return !hasAlertingFollow || isMuted || !isSentInMode || isEpisodeMarked;
}

/** Adds the alerts that `mutations` create, and removes those that they cancel. */
export function applyToAlerts(alerts: Alert[], mutations: Mutation[]): Alert[] {
  return applyMutations('alerts', alerts, mutations).filter(
    (alert) => !isCanceled(alert, mutations),
  );
}

export interface CachedPrompt extends WatchPrompt {
  /** Set while these writes of the device close it. A queued write that reverses them reopens it. */
  closingMutations?: Mutation[];
}

/** Adds the prompts that `mutations` create, and closes or reopens those that they affect. */
export function applyToWatchPrompts(
  prompts: CachedPrompt[],
  mutations: Mutation[],
): CachedPrompt[] {
  const cachedPrompts: CachedPrompt[] = applyMutations('watchPrompts', prompts, mutations);
  return cachedPrompts.map(({ closingMutations = [], ...prompt }) => {
    const { itemId, followedTargetIds } = prompt.alert;
    const promptMutations = [...closingMutations, ...mutations].filter(
      ({ targetId }) => targetId === itemId || followedTargetIds.includes(targetId),
    );
    return isCanceled(prompt.alert, promptMutations)
      ? { ...prompt, closingMutations: promptMutations }
      : prompt;
  });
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
export function listCurrentAlerts(alerts: Alert[], state: LocalAlertState): Alert[] {
  return applyToAlerts(alerts, state.mutations)
    .filter(({ dedupeKey }) => !state.answeredKeys.includes(dedupeKey))
    .filter(({ kind }) => kind === 'family' || state.alertKinds.includes(kind))
    .map((alert) => rescheduleAlert(alert, { timeZone: state.timeZone }))
    .sort((left, right) => Date.parse(left.sendAt) - Date.parse(right.sendAt));
}
