import { isDeepStrictEqual } from 'node:util';

import { DAY_MS } from '../../../lib/time.js';
import { createReleaseRows, type ReleaseRow } from '../releases/regional-releases.js';
import { compareByDate, getEarliestToday, isUpcoming } from '../releases/release.js';
import type { IdentifiedItem } from './item-row.js';
import type { ItemSnapshot } from './snapshot-queries.js';

type ReleaseRows = ItemSnapshot['releases'];

/** Imports a book's announced date once and does not follow its moves. */
const ARCHIVE_PROVIDER = 'openlibrary';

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

function replaceProviderRows(
  { id, releases, episodes = [] }: IdentifiedItem,
  storedRows: ReleaseRows,
  provider: string,
  now: number,
): ReleaseRows {
  // A show whose seasons all have episodes has no releases; any other empty list deletes nothing.
  if (!releases || releases.length + episodes.length === 0) return storedRows;
  const rows = createReleaseRows(releases).map((row) => ({ ...row, itemId: id, provider }));
  const ownRows = storedRows.filter((row) => row.provider === provider);
  const isIgnored = isReissue(ownRows[0], rows[0], now) || hasLostRegionalDates(ownRows, rows);
  if (isIgnored || isDeepStrictEqual(rows, ownRows)) return storedRows;
  return [...storedRows.filter((row) => row.provider !== provider), ...rows];
}

/**
 * An archive's date that was still ahead when the item was first stored is an announcement. Once
 * another provider has dated the item, it never counts again. An older date is a first edition.
 */
function removeArchivedAnnouncements(rows: ReleaseRows, stored: ItemSnapshot): ReleaseRows {
  const isArchived = ({ provider }: ReleaseRows[number]): boolean => provider === ARCHIVE_PROVIDER;
  const isAlreadyRemoved =
    stored.fetchedProviders.includes(ARCHIVE_PROVIDER) && !stored.releases.some(isArchived);
  const isSuperseded = rows.some(
    (row) => !isArchived(row) && (row.date !== null || isAlreadyRemoved),
  );
  if (!isSuperseded || !rows.some(isArchived)) return rows;

  const storageDate = getEarliestToday(stored.item.createdAt);
  return rows.filter((row) => !isArchived(row) || !isUpcoming(row, storageDate));
}

/** Returns all of an item's rows after `provider` described it as `entry`; null if they stay. */
export function getChangedReleases(
  entry: IdentifiedItem,
  stored: ItemSnapshot | undefined,
  provider: string,
  now: number,
): ReleaseRows | null {
  const storedRows = stored?.releases ?? [];
  const allRows = replaceProviderRows(entry, storedRows, provider, now);
  const rows = stored ? removeArchivedAnnouncements(allRows, stored) : allRows;
  return isDeepStrictEqual(rows, storedRows) ? null : rows;
}
