import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { groupBy } from '../../../lib/collections.js';
import { PERSON_ATTRIBUTES, presentPerson } from '../../accounts/users/person.js';
import type { Person } from '../../accounts/users/schemas.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { loadBlockPredicate } from '../moderation/queries.js';
import { getGroupMembersByItemId, listGroupMembers } from './queries.js';
import type { ReadingOverview } from './schemas.js';

const MAX_LIST_LENGTH = 100;

interface ReceivedInvitation {
  id: string;
  inviter: Person;
  itemId: string;
  groupId: string;
  memberCount: number;
}

/** Returns the newest invitations, except to a group with a member whom a block hides. */
export async function listReceivedInvitations(
  database: Database,
  where: { inviteeId: string; id?: string },
): Promise<ReceivedInvitation[]> {
  const invitations = await database.models.ReadingInvitation.findAll({
    where,
    include: { association: 'inviter', attributes: PERSON_ATTRIBUTES },
    order: [['createdAt', 'DESC']],
    limit: MAX_LIST_LENGTH,
  });
  if (invitations.length === 0) return [];

  const inviterKeys = invitations.map(({ inviterId, itemId }) => ({ userId: inviterId, itemId }));
  const [members, hasBlock] = await Promise.all([
    listGroupMembers(database, { [Op.or]: inviterKeys }),
    loadBlockPredicate(database, [where.inviteeId]),
  ]);
  const groups = [...groupBy(members, ({ groupId }) => groupId).values()];
  return invitations.flatMap(({ id, inviter, itemId }) => {
    const group = groups.find((rows) =>
      rows.some((row) => row.itemId === itemId && row.userId === inviter.id),
    );
    if (!group || group.some(({ userId }) => hasBlock(where.inviteeId, userId))) return [];
    const { groupId } = group[0];
    return { id, inviter: presentPerson(inviter), itemId, groupId, memberCount: group.length };
  });
}

export async function getReadingOverview(
  database: Database,
  userId: string,
): Promise<ReadingOverview> {
  const [invitations, memberships] = await Promise.all([
    listReceivedInvitations(database, { inviteeId: userId }),
    database.models.ViewingGroupMember.findAll({
      where: { userId, kind: 'read' },
      order: [['joinedAt', 'DESC']],
      limit: MAX_LIST_LENGTH,
    }),
  ]);
  const groupItemIds = memberships.map(({ itemId }) => itemId);
  const [labels, membersByItemId] = await Promise.all([
    listItemLabels(database, [...groupItemIds, ...invitations.map(({ itemId }) => itemId)]),
    getGroupMembersByItemId(database, userId, groupItemIds),
  ]);
  const labelsById = new Map(labels.map((label) => [label.id, label]));
  return {
    invitations: invitations.flatMap(({ id, inviter, itemId, memberCount }) => {
      const item = labelsById.get(itemId);
      return item ? { id, inviter, item, memberCount } : [];
    }),
    groups: groupItemIds.flatMap((itemId) => {
      const item = labelsById.get(itemId);
      return item ? { item, members: membersByItemId.get(itemId) ?? [] } : [];
    }),
  };
}
