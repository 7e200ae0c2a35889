import type { CalendarEntry } from '../../catalog/releases/calendar-queries.js';

/**
 * Returns the keys that identify `entry` whatever its date, the most specific first. A season has
 * the key of its first episode, which replaces it once the episodes are dated.
 */
export function getReleaseKeys({ release, episodes }: CalendarEntry): string[] {
  const { type, season, platforms } = release;
  if (type === 'season') return [`episode:${season}:1`];
  if (type === 'episode') {
    return episodes.map((episode) => `episode:${episode.season}:${episode.number}`);
  }
  return [...platforms.map((platform) => `${type}:${platform}`), type];
}
