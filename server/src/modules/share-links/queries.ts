import type { AppContext } from '../../context.js';
import type { ShareLink } from '../../database/models/friends.js';
import type { Category } from '../../lib/catalog-enums.js';
import { formatInstant } from '../../lib/time.js';
import { createViewer } from '../../lib/viewer.js';
import { getVisibleListPage, type VisibleListPage } from '../friends/list-queries.js';
import type { VisibleListQuery } from '../friends/schemas.js';
import { getPerson, getUser } from '../users/queries.js';
import type { ActiveShareLink } from './schemas.js';

interface SharedListPage extends VisibleListPage {
  ownerName: string;
  categories: Category[];
  /** The owner's local day, from which the dates in `entries` are computed. */
  today: string;
}

export function presentShareLink(
  { config }: AppContext,
  { token, categories, createdAt }: ShareLink,
): ActiveShareLink {
  return {
    url: `${config.publicUrl}/shared/${token}`,
    categories,
    createdAt: formatInstant(createdAt),
  };
}

export async function findActiveShareLink(
  context: AppContext,
  ownerId: string,
): Promise<ActiveShareLink | null> {
  const shareLink = await context.database.models.ShareLink.findOne({
    where: { ownerId, revokedAt: null },
  });
  return shareLink && presentShareLink(context, shareLink);
}

/** Returns one page of the list behind `token`, or null if `token` is unknown or revoked. */
export async function findSharedListPage(
  { database, clock }: AppContext,
  token: string,
  query: VisibleListQuery,
): Promise<SharedListPage | null> {
  const shareLink = await database.selectJson<Pick<ShareLink, 'ownerId' | 'categories'> | null>(
    `SELECT json_object('ownerId', owner_id, 'categories', json(categories)) AS json
     FROM share_links WHERE token = $token AND revoked_at IS NULL`,
    { token },
  );
  if (!shareLink) return null;

  const { ownerId, categories } = shareLink;
  const viewer = createViewer(await getUser(database, ownerId), clock.getNow());
  const grant = { ownerId, categories, isFinishedIncluded: false };
  const page = await getVisibleListPage(database, viewer, grant, query);
  const owner = await getPerson(database, ownerId);
  return { ...page, ownerName: owner.displayName, categories, today: viewer.today };
}
