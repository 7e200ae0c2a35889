import { randomUUID } from 'node:crypto';

import type { Episode } from '../../../database/models/catalog.js';
import { groupBy } from '../../../lib/collections.js';
import type { ProviderEpisode } from '../../../providers/entries.js';

/** Ways to recognize a stored episode, strongest first. Providers recreate episodes under new ids. */
const MATCH_KEY_GETTERS: ((episode: ProviderEpisode) => string)[] = [
  ({ providerId }) => providerId,
  ({ season, number, airDate }) => [season, number, airDate].join('|'),
  ({ season, number, title }) => JSON.stringify([season, number ?? title]),
];

function matchEpisodes(
  storedEpisodes: Episode[],
  episodes: ProviderEpisode[],
): Map<ProviderEpisode, Episode> {
  const matches = new Map<ProviderEpisode, Episode>();
  const unmatchedEpisodes = new Set(storedEpisodes);
  for (const getKey of MATCH_KEY_GETTERS) {
    const candidatesByKey = groupBy<Episode, string>(unmatchedEpisodes, getKey);
    for (const episode of episodes.filter((candidate) => !matches.has(candidate))) {
      const match = candidatesByKey.get(getKey(episode))?.shift();
      if (!match) continue;
      matches.set(episode, match);
      unmatchedEpisodes.delete(match);
    }
  }
  return matches;
}

function countAiredEpisodes(episodes: Episode[], now: number): number {
  return episodes.filter(
    ({ airDate, deletedAt }) => deletedAt === null && airDate !== null && Date.parse(airDate) < now,
  ).length;
}

/**
 * Returns all of a show's rows after a provider listed `episodes`. An unlisted episode is
 * soft-deleted, unless the list is empty or lacks most aired episodes, which marks it as partial.
 */
export function createEpisodeRows(
  itemId: string,
  storedEpisodes: Episode[],
  episodes: ProviderEpisode[],
  now: number,
): Episode[] {
  const uniqueEpisodes = [...new Map(episodes.map((row) => [row.providerId, row])).values()];
  const matches = matchEpisodes(storedEpisodes, uniqueEpisodes);
  const listedRows = uniqueEpisodes.map((episode) => ({
    specialType: null,
    laterEpisodeCount: 0,
    stillUrl: null,
    runtimeMinutes: null,
    summary: null,
    ...episode,
    id: matches.get(episode)?.id ?? randomUUID(),
    itemId,
    airsAt: episode.airDate === null ? null : episode.airsAt,
    deletedAt: null,
  }));

  const matchedEpisodes = new Set(matches.values());
  const missingRows = storedEpisodes.filter((episode) => !matchedEpisodes.has(episode));
  const isPartial =
    episodes.length === 0 ||
    countAiredEpisodes(missingRows, now) > countAiredEpisodes(storedEpisodes, now) / 2;
  if (isPartial) return [...listedRows, ...missingRows];
  return [
    ...listedRows,
    ...missingRows.map((row) => ({ ...row, deletedAt: row.deletedAt ?? now })),
  ];
}
