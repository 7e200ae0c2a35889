import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { filterManagedUserIds } from '../../accounts/users/queries.js';
import { getItem } from '../../tracking/items/queries.js';
import { assertGroupKind, assertGroupSize } from './policy.js';
import { canPairAll, listGroupMembers } from './queries.js';
import { listReceivedInvitations } from './reading-queries.js';
import type { ReadingInvitationRequest } from './schemas.js';
import { insertGroupMembers } from './service.js';

/** Starts a group for `inviterId` if they have none. Members and pending invitees are skipped. */
export async function insertReadingInvitations(
  context: AppContext,
  inviterId: string,
  { itemId, inviteeIds }: ReadingInvitationRequest,
): Promise<void> {
  const { database, clock } = context;
  assertGroupKind(await getItem(database, itemId), 'read');
  const members = await listGroupMembers(database, { itemId, userId: inviterId });
  const memberIds = new Set([inviterId, ...members.map(({ userId }) => userId)]);
  const newInviteeIds = inviteeIds.filter((id) => !memberIds.has(id));
  assertGroupSize(memberIds.size + newInviteeIds.length);
  const managedUserIds = await filterManagedUserIds(database, newInviteeIds);
  if (
    managedUserIds.length > 0 ||
    !(await canPairAll(database, 'read', [inviterId], newInviteeIds))
  ) {
    throw new HttpError(
      'not_found',
      'inviteeIds has an id that is not the account of a friend or household member',
    );
  }

  if (members.length === 0) {
    const groupId = randomUUID();
    await insertGroupMembers(context, inviterId, { itemId, groupId, kind: 'read' }, [inviterId]);
  }
  const createdAt = clock.getNow();
  await database.models.ReadingInvitation.bulkCreate(
    newInviteeIds.map((inviteeId) => ({ inviterId, itemId, inviteeId, createdAt })),
    { ignoreDuplicates: true },
  );
}

/** Moves `userId` into the group, closes their invitations for its book and returns the book's id. */
export async function joinReadingGroup(
  context: AppContext,
  userId: string,
  invitationId: string,
): Promise<string> {
  const { database } = context;
  const [invitation] = await listReceivedInvitations(database, {
    inviteeId: userId,
    id: invitationId,
  });
  if (!invitation) throw new HttpError('not_found', `No reading invitation has id ${invitationId}`);

  const { itemId, groupId, memberCount } = invitation;
  assertGroupSize(memberCount + 1);
  await insertGroupMembers(context, userId, { itemId, groupId, kind: 'read' }, [userId]);
  await database.models.ReadingInvitation.destroy({ where: { inviteeId: userId, itemId } });
  return itemId;
}

export async function deleteReadingInvitation(
  database: Database,
  userId: string,
  invitationId: string,
): Promise<void> {
  const deletedCount = await database.runWriteTransaction(() =>
    database.models.ReadingInvitation.destroy({
      where: { id: invitationId, [Op.or]: [{ inviterId: userId }, { inviteeId: userId }] },
    }),
  );
  if (deletedCount === 0) {
    throw new HttpError('not_found', `The user has no reading invitation with id ${invitationId}`);
  }
}
