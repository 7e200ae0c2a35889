import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import type { User } from '../../../database/models/accounts.js';
import type { Invite } from '../../../database/models/friends.js';
import { HttpError } from '../../../http/errors.js';
import { DAY_MS } from '../../../lib/time.js';
import { hashToken } from '../../../lib/tokens.js';
import { sendMailUnlessBlocked } from '../../../mail/send-mail.js';
import { getPerson } from '../../accounts/users/queries.js';
import { hasBlockBetween } from '../moderation/queries.js';
import { createPendingFilter, presentInvite } from './queries.js';
import type { CreatedInvite, InviteRequest } from './schemas.js';

const INVITE_LIFETIME_DAYS = 14;
const MAX_INVITES_PER_DAY = 100;
const MAX_EMAILS_PER_DAY = 10;
const MAX_EMAILS_PER_ADDRESS_PER_DAY = 2;

async function assertWithinRateLimits(
  { database, clock }: AppContext,
  inviterId: string,
  email: string | null,
): Promise<void> {
  const recentInvites = await database.models.Invite.findAll({
    attributes: ['email'],
    where: { inviterId, createdAt: { [Op.gt]: clock.getNow() - DAY_MS } },
  });
  const assertBelowLimit = (name: string, invites: unknown[], limit: number): void => {
    if (invites.length >= limit) {
      throw new HttpError('rate_limited', `${name} has reached the daily limit ${limit}`);
    }
  };
  assertBelowLimit('inviteCount', recentInvites, MAX_INVITES_PER_DAY);
  if (email === null) return;

  const emailInvites = recentInvites.filter((invite) => invite.email !== null);
  assertBelowLimit('emailCount', emailInvites, MAX_EMAILS_PER_DAY);
  const addressInvites = emailInvites.filter((invite) => invite.email === email);
  assertBelowLimit('emailCount for this address', addressInvites, MAX_EMAILS_PER_ADDRESS_PER_DAY);
}

function insertInvite(
  context: AppContext,
  inviterId: string,
  request: InviteRequest,
): Promise<Invite> {
  const { database, clock } = context;
  const { token, email = null, ...visibility } = request;
  const tokenHash = hashToken(token);
  return database.runWriteTransaction(async () => {
    await assertWithinRateLimits(context, inviterId, email);
    if ((await database.models.Invite.count({ where: { tokenHash } })) > 0) {
      throw new HttpError('invalid_request', 'token has been used for another invite');
    }
    const createdAt = clock.getNow();
    const expiresAt = createdAt + INVITE_LIFETIME_DAYS * DAY_MS;
    return database.models.Invite.create({
      ...visibility,
      inviterId,
      tokenHash,
      email,
      createdAt,
      expiresAt,
    });
  });
}

/** Sends nothing across a block, and tells the inviter neither by its result nor by its duration. */
async function sendInviteMail(
  context: AppContext,
  inviterId: string,
  email: string,
  url: string,
): Promise<void> {
  const { database } = context;
  const user = await database.models.User.findOne({ where: { email } });
  const isBlocked = user !== null && (await hasBlockBetween(database, [inviterId, user.id]));
  const recipient = { to: email, isBlocked };

  const { displayName } = await getPerson(database, inviterId);
  await sendMailUnlessBlocked(context, recipient, {
    subject: `${displayName} invited you to Morrow`,
    heading: `${displayName} wants to be friends on Morrow`,
    paragraphs: [
      'Morrow keeps the books, shows, movies, music, games and events you are waiting for in one list. Friends see only what you choose to share.',
      `This invite works once and expires in ${INVITE_LIFETIME_DAYS} days.`,
    ],
    action: { label: 'See the invite', url },
    footnote: 'If you do not know this person, you can ignore this email.',
  });
}

export async function createInvite(
  context: AppContext,
  inviter: Pick<User, 'id' | 'email'>,
  request: InviteRequest,
): Promise<CreatedInvite> {
  const { config, database } = context;
  if (request.email === inviter.email) {
    throw new HttpError('self_invite', 'email is the address of the inviter');
  }
  const invite = await insertInvite(context, inviter.id, request);
  const url = `${config.publicUrl}/invite?token=${request.token}`;
  try {
    if (request.email) await sendInviteMail(context, inviter.id, request.email, url);
  } catch (error) {
    // An unsent invite is neither listed nor counted toward the rate limits.
    await database.runWriteTransaction(() =>
      database.models.Invite.destroy({ where: { id: invite.id } }),
    );
    throw error;
  }
  return { ...presentInvite(invite), url };
}

async function closeInvites(
  { database, clock }: AppContext,
  inviterId: string,
  filter: { id: string } | { email: string },
): Promise<void> {
  await database.runWriteTransaction(() =>
    database.models.Invite.update(
      { closedAt: clock.getNow() },
      { where: { ...filter, inviterId, closedAt: null } },
    ),
  );
}

/** Also closes the inviter's other invites to the same address. */
export async function consumeInvite(
  context: AppContext,
  { id, inviterId, email }: Invite,
  redeemerId: string,
): Promise<void> {
  await context.database.models.Invite.update({ redeemerId }, { where: { id } });
  await closeInvites(context, inviterId, email === null ? { id } : { email });
}

/** Ends the pending invites of each of the two users for the other. Anyone else can still redeem them. */
export async function excludeFromInvites(
  { database, clock }: AppContext,
  actorId: string,
  otherId: string,
): Promise<void> {
  const createdAt = clock.getNow();
  const invites = await database.models.Invite.findAll({
    where: { ...createPendingFilter(createdAt), inviterId: [actorId, otherId] },
  });
  const exclusions = invites.map(({ id, inviterId }) => ({
    inviteId: id,
    userId: inviterId === actorId ? otherId : actorId,
    actorId,
    createdAt,
  }));
  await database.models.InviteExclusion.bulkCreate(exclusions, { ignoreDuplicates: true });
}

/** Also succeeds for an invite of `inviterId` that is already closed. */
export async function cancelInvite(
  context: AppContext,
  inviterId: string,
  id: string,
): Promise<void> {
  if ((await context.database.models.Invite.count({ where: { id, inviterId } })) === 0) {
    throw new HttpError('not_found', `The user has no invite with id ${id}`);
  }
  await closeInvites(context, inviterId, { id });
}
