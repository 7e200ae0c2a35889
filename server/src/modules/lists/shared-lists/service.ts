import type { AppContext } from '../../../context.js';
import { HttpError } from '../../../http/errors.js';
import { CATEGORIES } from '../../../lib/catalog-enums.js';
import { applySelectionChanges } from '../../../lib/collections.js';
import { findStoredShareLink, presentShareLink } from './queries.js';
import type { ActiveShareLink, ShareLinkRequest, ShareLinkUpdate } from './schemas.js';

export function createShareLink(
  context: AppContext,
  ownerId: string,
  request: ShareLinkRequest,
): Promise<ActiveShareLink> {
  const { database, clock } = context;
  return database.runWriteTransaction(async () => {
    const { ShareLink } = database.models;
    if (await findStoredShareLink(database, ownerId)) {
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
    const shareLink = await findStoredShareLink(database, ownerId);
    if (!shareLink) throw new HttpError('not_found', 'The user has no active share link');
    const selection = update.categories ?? shareLink.categories;
    const categories = applySelectionChanges(CATEGORIES, selection, update.categoryChanges);
    if (categories.length === 0) {
      throw new HttpError('stale_value', 'categoryChanges hides the last category of the link');
    }
    return presentShareLink(context, await shareLink.update({ categories }));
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
