import { addDays } from 'date-fns/addDays';

import type { Alert, AlertKind, Episode, ItemLabel, WatchPrompt } from '@/lib/api/generated';

import { getLocalDate, getLocalInstant } from '../start-time';

/** Returns an alert that is due at 08:00, `dayCount` days after the test clock's start. */
export function createAlert(
  kind: AlertKind,
  item: ItemLabel | null,
  dayCount: number,
  fields: Partial<Alert> = {},
): Alert {
  return {
    dedupeKey: `${kind}:${item?.id}:${dayCount}`,
    userId: 'alex',
    kind,
    itemId: item?.id ?? null,
    title: item?.title ?? 'Morrow',
    body: 'Out today',
    sendAt: new Date(getLocalInstant(dayCount, 8)).toISOString(),
    expiresAt: new Date(getLocalInstant(dayCount + 1, 0)).toISOString(),
    localDate: getLocalDate(dayCount),
    localHour: 8,
    timeZone: 'Europe/London',
    followedTargetIds: item ? [item.id] : [],
    prompt: null,
    repeatKey: null,
    ...fields,
  };
}

/** Returns the prompt for `episode` that is due `dayCount` days after the test clock's start. */
export function createWatchPrompt(
  item: ItemLabel,
  episode: Episode,
  dayCount: number,
): WatchPrompt {
  const alert = createAlert('did_you_watch', item, dayCount, {
    title: `Did you watch ${item.title}?`,
    body: `S${episode.season} E${episode.number}`,
    alertModes: ['episodes'],
    prompt: { episodeId: episode.id, providerDate: getLocalDate(dayCount - 1), isRepeat: false },
    repeatKey: `did_you_watch:${item.id}:${dayCount}:repeat`,
  });
  return { alert, item, coViewers: [], closesAt: addDays(alert.sendAt, 7).toISOString() };
}
