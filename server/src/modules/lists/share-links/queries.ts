import type { AppContext } from '../../../context.js';
import type { ShareLink } from '../../../database/models/friends.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { formatInstant } from '../../../lib/time.js';
import { createViewer } from '../../../lib/viewer.js';
import { presentPerson } from '../../accounts/users/person.js';
import { clientTokenSchema } from '../../social/friends/schemas.js';
import { getVisibleListPage, type VisibleListPage } from '../shared-lists/queries.js';
import type { VisibleListQuery } from '../shared-lists/schemas.js';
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
  if (!clientTokenSchema.safeParse(token).success) return null;
  const shareLink = await database.models.ShareLink.findOne({
    where: { token, revokedAt: null },
    include: 'owner',
  });
  if (!shareLink) return null;

  const { categories, owner } = shareLink;
  const viewer = createViewer(owner, clock.getNow());
  const grant = { ownerId: owner.id, categories, isFinishedIncluded: false };
  const page = await getVisibleListPage(database, viewer, grant, query);
  return { ...page, ownerName: presentPerson(owner).displayName, categories, today: viewer.today };
}
