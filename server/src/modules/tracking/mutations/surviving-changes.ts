import type { CustomItem } from '../../../database/models/custom-items.js';
import type { Models } from '../../../database/models/index.js';
import type { Follow, ItemMark, LoggedRow } from '../../../database/models/tracking.js';

/** A row before a mutation, after it and now. */
type RowVersions<Row> = Record<'oldRow' | 'newRow' | 'currentRow', Row>;

/** Marking again keeps a mark's date, so only a later edit of the date replaces it. */
function revertCompletionDate({
  oldRow,
  newRow,
  currentRow,
}: RowVersions<ItemMark>): Partial<ItemMark> {
  const isDateReplaced =
    currentRow.dateUpdatedAt !== newRow.dateUpdatedAt ||
    (newRow.isDone && currentRow.completedAt !== newRow.completedAt);
  if (!oldRow.isDone || !currentRow.isDone || isDateReplaced) return {};
  return { completedAt: oldRow.completedAt, dateUpdatedAt: oldRow.dateUpdatedAt };
}

/** Without the mutation, a write that set `isFollowed` back would have reset no date or option. */
function revertFollowReset({ oldRow, newRow, currentRow }: RowVersions<Follow>): Partial<Follow> {
  const { isFollowed, followedAt, isMuted, alertMode, muteUpdatedAt } = oldRow;
  if (newRow.isFollowed === isFollowed || currentRow.isFollowed !== isFollowed) return {};
  const hasLaterOptions = currentRow.muteUpdatedAt !== currentRow.followedAt;
  return hasLaterOptions ? { followedAt } : { followedAt, isMuted, alertMode, muteUpdatedAt };
}

/** Each attribute has its own time in `updatedAtByField`. */
function revertCustomFields({
  oldRow,
  newRow,
  currentRow,
}: RowVersions<CustomItem & LoggedRow>): LoggedRow {
  const values: LoggedRow = {};
  const updatedAtByField = { ...currentRow.updatedAtByField };
  for (const [name, updatedAt] of Object.entries(oldRow.updatedAtByField)) {
    const isReplaced =
      currentRow[name] !== newRow[name] || updatedAtByField[name] !== newRow.updatedAtByField[name];
    if (isReplaced) continue;
    values[name] = oldRow[name];
    updatedAtByField[name] = updatedAt;
  }
  return { ...values, updatedAtByField };
}

/**
 * Returns the old values of those changes of a mutation that a later write to the same row has left
 * in effect, which a comparison of whole fields would keep.
 */
export function revertSurvivingChanges(
  modelName: keyof Models,
  versions: RowVersions<LoggedRow>,
): LoggedRow {
  switch (modelName) {
    case 'EpisodeMark':
    case 'ItemMark':
      return revertCompletionDate(versions as RowVersions<ItemMark>);
    case 'Follow':
      return revertFollowReset(versions as RowVersions<Follow>);
    case 'CustomItem':
      return revertCustomFields(versions as RowVersions<CustomItem>);
    default:
      return {};
  }
}
