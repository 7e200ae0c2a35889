import type { CustomItem } from '../../database/models/custom-items.js';
import {
  isMatchingCandidate,
  type Candidate,
  type TitleReading,
} from '../../modules/imports/matching/titles.js';

const MAX_YEAR_DIFFERENCE = 1;

/** A search result names the creator only of a book or an album. */
export function createReading({ title, category, creatorName }: CustomItem): TitleReading {
  const hasAuthor = creatorName !== null && (category === 'book' || category === 'music');
  return { targetType: 'item', title, category, authors: hasAuthor ? [creatorName] : [] };
}

/**
 * An awaited item can be delayed by any number of years. An undated one can also be old, but only
 * its first offer is, because a common title has many old namesakes.
 */
function hasLikelyYear(
  { date, createdAt }: CustomItem,
  { year }: Candidate,
  isFirstOffer: boolean,
): boolean {
  if (year === null) return true;
  const creationYear = new Date(createdAt).getUTCFullYear();
  if (date === null) return isFirstOffer || year >= creationYear - MAX_YEAR_DIFFERENCE;

  const expectedYear = Number(date.slice(0, 4));
  const maxYear = expectedYear >= creationYear ? Infinity : expectedYear + MAX_YEAR_DIFFERENCE;
  return year >= expectedYear - MAX_YEAR_DIFFERENCE && year <= maxYear;
}

/** Returns the newest of `candidates` that is likely to be `customItem`. One without a year is last. */
export function pickMatch(
  customItem: CustomItem,
  candidates: Candidate[],
  declinedIds: string[],
): Candidate | undefined {
  const reading = createReading(customItem);
  return candidates
    .filter(({ id }) => !declinedIds.includes(id))
    .filter((candidate) => isMatchingCandidate(reading, candidate))
    .filter((candidate) => hasLikelyYear(customItem, candidate, declinedIds.length === 0))
    .sort((left, right) => (right.year ?? 0) - (left.year ?? 0))[0];
}
