import { isDeepStrictEqual } from 'node:util';

import type { Episode } from '../../../database/models/catalog.js';
import { getEarliestToday, isUpcoming } from '../releases/release.js';
import type { EntrySource } from './entry-source.js';
import { createEpisodeRows } from './episode-rows.js';
import { createItemRow, type IdentifiedItem } from './item-row.js';
import { getChangedReleases } from './release-rows.js';
import type { ItemSnapshot } from './snapshot-queries.js';

/** What storing one provider entry changes. */
export interface ItemUpdate {
  entry: IdentifiedItem;
  before: ItemSnapshot | undefined;
  after: ItemSnapshot;
  /** The rows that replace those of the item; null when they stay. */
  changedReleases: ItemSnapshot['releases'] | null;
  changedEpisodes: Episode[];
}

function getDatePendingSince(
  before: ItemSnapshot,
  releases: ItemSnapshot['releases'],
  now: number,
): number | null {
  if (before.item.category === 'tv' || releases.some(({ date }) => date !== null)) return null;
  const today = getEarliestToday(now);
  return before.releases.some((row) => isUpcoming(row, today)) ? now : before.item.datePendingSince;
}

export function createItemUpdate(
  receivedEntry: IdentifiedItem,
  before: ItemSnapshot | undefined,
  source: EntrySource,
  now: number,
): ItemUpdate {
  const { releases = [], episodes = [], fetchedProviders = [] } = before ?? {};
  const isSuperseded = source.depth === 'summary' && fetchedProviders.length > 0;
  const entry = isSuperseded
    ? {
        ...receivedEntry,
        releases: [],
        episodes: [],
        links: undefined,
        offers: undefined,
        trailers: [],
        credits: [],
        series: undefined,
      }
    : receivedEntry;

  const changedReleases = getChangedReleases(entry, before, source.provider, now);
  const after = {
    item: createItemRow(entry, before?.item, source, now),
    releases: changedReleases ?? releases,
    episodes: createEpisodeRows(entry.id, episodes, entry.episodes ?? [], now),
    fetchedProviders,
  };
  if (before && changedReleases) {
    after.item.datePendingSince = getDatePendingSince(before, changedReleases, now);
  }
  if (entry.isInProduction && after.releases.every(({ date }) => date === null)) {
    after.item.datePendingSince ??= now;
  }
  const episodesById = new Map(episodes.map((episode) => [episode.id, episode]));
  const changedEpisodes = after.episodes.filter(
    (episode) => !isDeepStrictEqual(episode, episodesById.get(episode.id)),
  );
  return { entry, before, after, changedReleases, changedEpisodes };
}

export function isAffectingAlerts(update: ItemUpdate): boolean {
  const { before, after, changedReleases, changedEpisodes } = update;
  return (
    changedReleases !== null ||
    changedEpisodes.length > 0 ||
    !isDeepStrictEqual(
      { ...before?.item, score: 0, detailsFetchedAt: 0 },
      { ...after.item, score: 0, detailsFetchedAt: 0 },
    )
  );
}
