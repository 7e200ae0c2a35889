import type { Database } from '../../../database/database.js';
import { groupBy, removeDuplicates } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { isWithdrawn } from '../../catalog/releases/release.js';
import { getItemSummariesById } from '../../tracking/items/queries.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { selectRelatedWorks, type RelatedWorkRow } from './suggestions-sql.js';
import type { RelatedWork } from './schemas.js';

const MAX_RELATED_WORK_COUNT = 12;
const CANDIDATE_COUNT = 3 * MAX_RELATED_WORK_COUNT;

/** Takes the first row of each creator, then the second of each, so that none fills the section. */
function interleaveByCreator(rows: RelatedWorkRow[]): RelatedWorkRow[] {
  return [...groupBy(rows, ({ creatorName }) => creatorName).values()]
    .flatMap((creatorRows) => creatorRows.map((row, index) => ({ row, index })))
    .sort((left, right) => left.index - right.index)
    .map(({ row }) => row);
}

/** Returns unfinished items that share a lead or series with one that the viewer follows or loves. */
export async function listRelatedWorks(
  database: Database,
  viewer: Viewer,
  excludedIds: Set<string>,
): Promise<RelatedWork[]> {
  const allRows = await selectRelatedWorks(database, viewer.userId);
  const newRows = removeDuplicates(allRows, ({ itemId }) => itemId).filter(
    ({ itemId }) => !excludedIds.has(itemId),
  );
  if (newRows.length === 0) return [];

  const candidates = interleaveByCreator(newRows).slice(0, CANDIDATE_COUNT);
  const candidateIds = candidates.map(({ itemId }) => itemId);
  const finishedIds = await getFinishedItemIds(database, viewer.userId, candidateIds);
  const itemIds = candidateIds
    .filter((id) => !finishedIds.has(id))
    .slice(0, MAX_RELATED_WORK_COUNT);
  const itemsById = await getItemSummariesById(database, viewer, itemIds);
  return candidates.flatMap(({ itemId, ...reason }) => {
    const item = itemsById.get(itemId);
    return item && !isWithdrawn(item) ? { item, ...reason } : [];
  });
}
