import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { getItem } from '../../tracking/items/queries.js';
import type { MarkWrite } from '../../tracking/progress/progress-sql.js';
import type { ItemMarkMutation } from '../../tracking/progress/schemas.js';
import { listVisibleMemberIds } from '../households/queries.js';
import { createHouseholdGrant } from '../visibility/policy.js';
import { listSharingMembers } from './queries.js';

/** Lists those who have been in the watch group of `mark.userId` since before `mark` was made. */
async function listCoViewerIds(database: Database, mark: MarkWrite): Promise<string[]> {
  const memberIds = (await listSharingMembers(database, mark.userId, [mark.itemId]))
    .filter(({ kind, joinedAt }) => kind === 'watch' && joinedAt <= mark.updatedAt)
    .map(({ userId }) => userId);
  return memberIds.includes(mark.userId) ? memberIds.filter((id) => id !== mark.userId) : [];
}

/** A custom item is marked only for its owner, because a mark shows it in a member's History. */
async function listMarkableMemberIds(database: Database, mark: MarkWrite): Promise<string[]> {
  const { category, ownerId } = await getItem(database, mark.itemId, mark.userId);
  const isShared =
    ownerId === null && createHouseholdGrant(mark.userId).categories.includes(category);
  return isShared ? listVisibleMemberIds(database, mark.userId) : [];
}

/** Returns whom `mark` is for: `userIds`, or else its user and, unless `isPersonal`, their group. */
export async function listMarkedUserIds(
  database: Database,
  mark: MarkWrite,
  { userIds, isPersonal }: Pick<ItemMarkMutation, 'userIds' | 'isPersonal'>,
): Promise<string[]> {
  const groupIds = [mark.userId, ...(isPersonal ? [] : await listCoViewerIds(database, mark))];
  if (!userIds) return groupIds;

  const allowedIds = [...groupIds, ...(await listMarkableMemberIds(database, mark))];
  if (!userIds.every((id) => allowedIds.includes(id))) {
    throw new HttpError(
      'mark_not_allowed',
      `userIds has an id for which the user cannot mark item ${mark.itemId}`,
    );
  }
  return [...new Set(userIds)];
}
