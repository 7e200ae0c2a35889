import type { User } from '../../../database/models/accounts.js';
import { createAlertIdentity, type Alert } from '../../../lib/alert.js';
import { addDays } from '../../../lib/time.js';
import type { CalendarEpisode } from '../../catalog/releases/calendar-entries.js';
import { formatEpisodeCode } from '../../catalog/releases/labels.js';
import { getAlertTiming, isAlertKindEnabled, type AlertedItem } from './rule.js';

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
): Alert {
  const identity = createAlertIdentity(user.id, 'did_you_watch', item.id, providerDate);
  return {
    title: `Did you watch ${item.title.replace(/\?$/, '')}?`,
    body: formatEpisodeCode(episode.season, episode.number),
    details: { prompt: { episodeId: episode.id, providerDate, isRepeat } },
    ...identity,
    ...getAlertTiming(user, 'did_you_watch', localDate),
    dedupeKey: isRepeat ? getRepeatKey(identity.dedupeKey) : identity.dedupeKey,
  };
}

export function planWatchPrompts(user: User, items: AlertedItem[]): Alert[] {
  if (!isAlertKindEnabled(user, 'did_you_watch')) return [];

  return items.flatMap(({ calendarEntries, watchedEpisodeIds, followedAt }) =>
    calendarEntries.flatMap(({ item, episodes, date, providerDate }) => {
      const episode = episodes.find(({ id }) => !watchedEpisodeIds.has(id));
      if (!episode) return [];

      const source = { item, episode, providerDate, isRepeat: false };
      const prompt = createWatchPrompt(user, source, addDays(date, 1));
      return followedAt < prompt.sendAt ? prompt : [];
    }),
  );
}
