import { Op, type WhereAttributeHash } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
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

function findPendingInvite({ database, clock }: AppContext, token: string): Promise<Invite | null> {
  return database.models.Invite.findOne({
    where: { ...createPendingFilter(clock.getNow()), tokenHash: hashToken(token) },
  });
}

/** Throws unless `userId` can redeem `token`. A block is indistinguishable from a used token. */
export async function getRedeemableInvite(
  context: AppContext,
  userId: string,
  token: string,
): Promise<Invite> {
  const { database } = context;
  const invite = await findPendingInvite(context, token);
  if (!invite || (await hasBlockBetween(database, [userId, invite.inviterId]))) {
    throw new HttpError('invite_invalid', 'token is unknown, used, canceled or expired');
  }
  if (invite.inviterId === userId) {
    throw new HttpError('self_invite', 'token belongs to an invite of the same user');
  }
  const where = { viewerId: userId, ownerId: invite.inviterId };
  if ((await database.models.Friendship.count({ where })) > 0) {
    throw new HttpError('already_friends', `User ${invite.inviterId} is already a friend`);
  }
  return invite;
}

async function createPreview(database: Database, invite: Invite): Promise<InvitePreview> {
  const { categories, expiresAt } = presentInvite(invite);
  return { inviter: await getPerson(database, invite.inviterId), categories, expiresAt };
}

/** For a visitor without a session. Returns null unless `token` is pending, and never consumes it. */
export async function findInvitePreview(
  context: AppContext,
  token: string,
): Promise<InvitePreview | null> {
  const invite = await findPendingInvite(context, token);
  return invite && createPreview(context.database, invite);
}

/** Throws what redeeming `token` as `userId` would throw, and never consumes it. */
export async function getInvitePreview(
  context: AppContext,
  userId: string,
  token: string,
): Promise<InvitePreview> {
  return createPreview(context.database, await getRedeemableInvite(context, userId, token));
}
