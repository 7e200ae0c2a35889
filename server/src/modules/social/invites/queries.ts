import { Op, type WhereAttributeHash } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Invite } from '../../../database/models/friends.js';
import { HttpError } from '../../../http/errors.js';
import { formatInstant } from '../../../lib/time.js';
import { hashToken } from '../../../lib/tokens.js';
import { getPerson } from '../../accounts/users/queries.js';
import { hasBlockBetween } from '../moderation/queries.js';
import type { InvitePreview, PendingInvite } from './schemas.js';

function createPendingFilter(now: number): WhereAttributeHash<Invite> {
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
  if (!invite || (userId && (await hasBlockBetween(database, [userId, invite.inviterId])))) {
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
