import type { AlertDetails } from '../../../lib/alert.js';
import type { AlertMode } from '../../../lib/user-enums.js';
import type { CalendarEntry } from '../../catalog/releases/calendar-entries.js';

/** Returns the modes in which `entry` alerts, or undefined if it is no season or episode. */
export function getEntryAlertModes(
  { release, episodes }: CalendarEntry,
  finaleIds: Set<string>,
): AlertMode[] | undefined {
  if (release.type === 'season') return ['episodes', 'premieres'];
  if (release.type === 'special') return ['episodes'];
  if (episodes.length === 0) return undefined;

  const alertModes: AlertMode[] = ['episodes'];
  if (episodes.some(({ number }) => number === 1)) alertModes.push('premieres');
  if (episodes.some(({ id }) => finaleIds.has(id))) alertModes.push('season_complete');
  return alertModes;
}

export function isSentInMode({ alertModes }: AlertDetails, alertMode: AlertMode): boolean {
  return alertModes?.includes(alertMode) ?? true;
}
