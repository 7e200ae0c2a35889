import type { User } from '../../../database/models/accounts.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { addDays, getZonedInstant } from '../../../lib/time.js';
import type { CalendarEpisode } from '../../catalog/releases/calendar-entries.js';
import { formatEpisodeCode } from '../../catalog/releases/labels.js';
import { getAlertTiming, isAlertKindEnabled, type PlanInput } from './rule.js';

export interface WatchPromptSource {
  item: { id: string; title: string };
  episode: Pick<CalendarEpisode, 'id' | 'season' | 'number'>;
  providerDate: string;
  isRepeat: boolean;
}

export function getRepeatKey(dedupeKey: string): string {
  return `${dedupeKey}:repeat`;
}

export function createWatchPrompt(
  user: User,
  { item, episode, providerDate, isRepeat }: WatchPromptSource,
  localDate: string,
  getInstant = getZonedInstant,
): Alert {
  const identity = createAlertIdentity(user.id, 'did_you_watch', item.id, providerDate);
  return {
    title: `Did you watch ${item.title.replace(/\?$/, '')}?`,
    body: formatEpisodeCode(episode.season, episode.number),
    details: {
      prompt: { episodeId: episode.id, providerDate, isRepeat },
      alertModes: ['episodes'],
    },
    ...identity,
    ...getAlertTiming(user, 'did_you_watch', localDate, getInstant),
    dedupeKey: isRepeat ? getRepeatKey(identity.dedupeKey) : identity.dedupeKey,
  };
}

export function planWatchPrompts({ user, items, getInstant }: PlanInput): Alert[] {
  if (!isAlertKindEnabled(user, 'did_you_watch')) return [];

  const promptedItems = items.filter(
    ({ alertMode, isFollowedForOthers }) => alertMode === 'episodes' && !isFollowedForOthers,
  );
  return promptedItems.flatMap(({ calendarEntries, watchedEpisodeIds, followedAt }) =>
    calendarEntries.flatMap(({ item, episodes, date, providerDate }) => {
      const episode = episodes.find(({ id }) => !watchedEpisodeIds.has(id));
      if (!episode) return [];

      const source = { item, episode, providerDate, isRepeat: false };
      const prompt = createWatchPrompt(user, source, addDays(date, 1), getInstant);
      prompt.details.episodeIds = episodes.map(({ id }) => id);
      return followedAt < prompt.sendAt ? prompt : [];
    }),
  );
}

/**
 * Gives `alert` the identity under which one of the user's `storedPrompts` has asked about its
 * episode, so that a corrected air date does not ask again.
 */
export function restorePromptIdentity(
  alert: Alert,
  storedPrompts: Pick<Alert, 'details'>[],
): Alert {
  const { userId, kind, itemId, details } = alert;
  const { prompt } = details;
  if (!prompt) return alert;

  const providerDate = storedPrompts.find(
    ({ details: stored }) =>
      stored.prompt?.episodeId === prompt.episodeId ||
      stored.episodeIds?.includes(prompt.episodeId),
  )?.details.prompt?.providerDate;
  if (!providerDate) return alert;
  return {
    ...alert,
    ...createAlertIdentity(userId, kind, itemId, providerDate),
    details: { ...details, prompt: { ...prompt, providerDate } },
  };
}
