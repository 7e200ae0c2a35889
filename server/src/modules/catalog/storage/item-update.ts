import { isDeepStrictEqual } from 'node:util';

import type { Episode } from '../../../database/models/catalog.js';
import { DAY_MS } from '../../../lib/time.js';
import { createReleaseRows, type ReleaseRow } from '../releases/regional-releases.js';
import { compareByDate } from '../releases/release.js';
import type { EntrySource } from './entry-source.js';
import { createEpisodeRows } from './episode-rows.js';
import { createItemRow, type IdentifiedItem } from './item-row.js';
import type { ItemSnapshot } from './snapshot-queries.js';

/** What storing one provider entry changes. */
export interface ItemUpdate {
  entry: IdentifiedItem;
  before: ItemSnapshot | undefined;
  after: ItemSnapshot;
  /** The rows that replace those of the entry's provider; null when they stay. */
  changedReleases: ItemSnapshot['releases'] | null;
  changedEpisodes: Episode[];
}

/** A later date for a book that is already out belongs to another edition. */
function isReissue(
  stored: ReleaseRow | undefined,
  received: ReleaseRow | undefined,
  now: number,
): boolean {
  if (stored?.type !== 'publication' || stored.date === null || !received) return false;
  return Date.parse(stored.date) + DAY_MS < now && compareByDate(received, stored) > 0;
}

/** A movie that is still dated but has lost every regional date comes from a partial response. */
function hasLostRegionalDates(storedRows: ReleaseRow[], receivedRows: ReleaseRow[]): boolean {
  return (
    storedRows.some(({ region }) => region !== null) &&
    receivedRows.every(
      ({ type, region, date }) => type === 'theatrical' && region === null && date !== null,
    )
  );
}

function getChangedReleases(
  { id, releases, episodes = [] }: IdentifiedItem,
  storedReleases: ItemSnapshot['releases'],
  provider: string,
  now: number,
): ItemUpdate['changedReleases'] {
  // A show whose seasons all have episodes has no releases; any other empty list deletes nothing.
  if (!releases || releases.length + episodes.length === 0) return null;
  const rows = createReleaseRows(releases).map((row) => ({ ...row, itemId: id, provider }));
  const storedRows = storedReleases.filter((row) => row.provider === provider);
  if (isReissue(storedRows[0], rows[0], now) || hasLostRegionalDates(storedRows, rows)) return null;
  return isDeepStrictEqual(rows, storedRows) ? null : rows;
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
        links: [],
        trailers: [],
        credits: [],
        series: undefined,
      }
    : receivedEntry;

  const changedReleases = getChangedReleases(entry, releases, source.provider, now);
  const otherReleases = releases.filter((row) => row.provider !== source.provider);
  const after = {
    item: createItemRow(entry, before?.item, source, now),
    releases: changedReleases ? [...otherReleases, ...changedReleases] : releases,
    episodes: createEpisodeRows(entry.id, episodes, entry.episodes ?? [], now),
    fetchedProviders,
  };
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
