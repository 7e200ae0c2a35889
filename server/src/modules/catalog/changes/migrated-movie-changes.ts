import { compareByDate } from '../releases/release.js';
import type { ItemSnapshot } from '../storage/snapshot-queries.js';
import type { DetectedChange } from './date-change.js';
import { detectItemChanges } from './detect-changes.js';

type ReleaseRow = ItemSnapshot['releases'][number];

/** Gives a `digital` row the type and service of the one among `nextRows` that continues it. */
function classifyRow(row: ReleaseRow, nextRows: ReleaseRow[]): ReleaseRow {
  if (row.type !== 'digital') return row;
  const candidates = nextRows
    .filter(({ type, region }) => type !== 'theatrical' && region === row.region)
    .sort(compareByDate);
  const { type, platform, platformId } =
    candidates.find(({ date }) => date === row.date) ??
    candidates.find((candidate) => candidate.type !== 'television') ??
    candidates[0] ??
    row;
  return { ...row, type, platform, platformId };
}

/**
 * Returns the delays and the cancellation that a movie's first fetch after migration 0020 finds.
 * Until then its `digital` rows can be of any type but theatrical, and its other dates are absent.
 */
export function detectMigratedMovieChanges(
  before: ItemSnapshot,
  after: ItemSnapshot,
  today: string,
): DetectedChange[] {
  if (before.item.category !== 'movie' || before.item.detailsFetchedAt === null) return [];
  const releases = before.releases.map((row) => classifyRow(row, after.releases));
  return detectItemChanges({ ...before, releases }, after, today).filter(
    ({ kind, isDelay }) => kind === 'canceled' || isDelay,
  );
}
