import { Op, type WhereAttributeHash } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { Invite } from '../../../database/models/friends.js';
import { HttpError } from '../../../http/errors.js';
import { formatInstant } from '../../../lib/time.js';
import { hashToken } from '../../../lib/tokens.js';
import { presentPerson } from '../../accounts/users/person.js';
import { getPerson } from '../../accounts/users/queries.js';
import { listFriends } from '../friends/queries.js';
import type { Friend } from '../friends/schemas.js';
import { hasBlockBetween } from '../moderation/queries.js';
import type { InvitePreview, InviteStatus, PendingInvite } from './schemas.js';

export function createPendingFilter(now: number): WhereAttributeHash<Invite> {
  return { closedAt: null, expiresAt: { [Op.gt]: now } };
}

export function presentInvite({ id, email, categories, expiresAt }: Invite): PendingInvite {
  return { id, email, categories, expiresAt: formatInstant(expiresAt) };
}

export async function listPendingInvites(
  { database, clock }: AppContext,
  inviterId: string,
): Promise<PendingInvite[]> {
  const invites = await database.models.Invite.findAll({
    where: { ...createPendingFilter(clock.getNow()), inviterId },
    order: [['createdAt', 'DESC']],
  });
  return invites.map(presentInvite);
}

export async function getInviteStatus(
  { database, clock }: AppContext,
  inviterId: string,
  id: string,
): Promise<InviteStatus> {
  const invite = await database.models.Invite.findOne({ where: { id, inviterId } });
  if (!invite) throw new HttpError('not_found', `The user has no invite with id ${id}`);
  const { closedAt, expiresAt, redeemerId } = invite;
  const [friend] = redeemerId ? await listFriends(database, inviterId, redeemerId) : [];
  return {
    isPending: closedAt === null && expiresAt > clock.getNow(),
    friend: friend ? presentPerson(friend) : null,
  };
}

/** Returns the sender of `token` if `userId` has redeemed it and the two are still friends. */
export async function findFriendByRedeemedToken(
  database: Database,
  userId: string,
  token: string,
): Promise<Friend | null> {
  const invite = await database.models.Invite.findOne({
    where: { tokenHash: hashToken(token), redeemerId: userId },
  });
  const [friend = null] = invite ? await listFriends(database, userId, invite.inviterId) : [];
  return friend;
}

async function isExcluded(database: Database, invite: Invite, userId: string): Promise<boolean> {
  const where = { inviteId: invite.id, userId };
  return (
    (await database.models.InviteExclusion.count({ where })) > 0 ||
    hasBlockBetween(database, [userId, invite.inviterId])
  );
}

/**
 * Throws unless `userId`, or any visitor if it is null, can redeem `token`. A block is
 * indistinguishable from a used token.
 */
export async function getRedeemableInvite(
  { database, clock }: AppContext,
  userId: string | null,
  token: string,
): Promise<Invite> {
  const invite = await database.models.Invite.findOne({
    where: { ...createPendingFilter(clock.getNow()), tokenHash: hashToken(token) },
  });
  if (!invite || (userId && (await isExcluded(database, invite, userId)))) {
    throw new HttpError('invite_invalid', 'token is unknown, used, canceled or expired');
  }
  if (userId === null) return invite;
  if (invite.inviterId === userId) {
    throw new HttpError('self_invite', 'token belongs to an invite of the same user');
  }
  const where = { viewerId: userId, ownerId: invite.inviterId };
  if ((await database.models.Friendship.count({ where })) > 0) {
    throw new HttpError('already_friends', `User ${invite.inviterId} is already a friend`);
  }
  return invite;
}

/** Throws what redeeming `token` as `userId` would throw, and never consumes it. */
export async function getInvitePreview(
  context: AppContext,
  userId: string | null,
  token: string,
): Promise<InvitePreview> {
  const { inviterId, categories, expiresAt } = await getRedeemableInvite(context, userId, token);
  const inviter = await getPerson(context.database, inviterId);
  return { inviter, categories, expiresAt: formatInstant(expiresAt) };
}
