import type { AppContext } from '../../../context.js';
import { HttpError } from '../../../http/errors.js';
import { findActiveShareLink, presentShareLink } from './queries.js';
import type { ActiveShareLink, ShareLinkRequest, ShareLinkUpdate } from './schemas.js';

export function createShareLink(
  context: AppContext,
  ownerId: string,
  request: ShareLinkRequest,
): Promise<ActiveShareLink> {
  const { database, clock } = context;
  return database.runWriteTransaction(async () => {
    const { ShareLink } = database.models;
    if (await findActiveShareLink(context, ownerId)) {
      throw new HttpError('share_link_exists', 'The user already has an active share link');
    }
    if (await ShareLink.findByPk(request.token)) {
      throw new HttpError('invalid_request', 'token has been used for another share link');
    }
    const shareLink = await ShareLink.create({ ...request, ownerId, createdAt: clock.getNow() });
    return presentShareLink(context, shareLink);
  });
}

export function updateShareLink(
  context: AppContext,
  ownerId: string,
  update: ShareLinkUpdate,
): Promise<ActiveShareLink> {
  const { database } = context;
  return database.runWriteTransaction(async () => {
    await database.models.ShareLink.update(update, { where: { ownerId, revokedAt: null } });
    const shareLink = await findActiveShareLink(context, ownerId);
    if (!shareLink) throw new HttpError('not_found', 'The user has no active share link');
    return shareLink;
  });
}

export async function revokeShareLink(
  { database, clock }: AppContext,
  ownerId: string,
): Promise<void> {
  await database.runWriteTransaction(() =>
    database.models.ShareLink.update(
      { revokedAt: clock.getNow() },
      { where: { ownerId, revokedAt: null } },
    ),
  );
}
