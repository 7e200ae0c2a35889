import type { AppContext } from '../../../context.js';
import type { Database } from '../../../database/database.js';
import type { ShareLink } from '../../../database/models/friends.js';
import type { Models } from '../../../database/models/index.js';
import { getNextOffset } from '../../../http/schemas.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { formatInstant } from '../../../lib/time.js';
import { createViewer, omitReleasePreferences, type Viewer } from '../../../lib/viewer.js';
import { presentPerson } from '../../accounts/users/person.js';
import { getFriend } from '../../social/friends/queries.js';
import { clientTokenSchema } from '../../social/friends/schemas.js';
import type { Grant } from '../../social/visibility/policy.js';
import { filterVisibleTargets } from '../../social/visibility/queries.js';
import { getFollowedIds, listFollows } from '../../tracking/follows/queries.js';
import { listCreatorSummaries, presentItemSummary } from '../../tracking/items/queries.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { getCreatorIds, getItemIds, orderFollows } from '../my-list/order.js';
import type {
  ActiveShareLink,
  FriendListPage,
  VisibleListEntry,
  VisibleListQuery,
} from './schemas.js';

interface VisibleListPage extends Omit<FriendListPage, 'friend' | 'entries'> {
  entries: VisibleListEntry[];
}

/** Returns one page of the follows that `grant` covers, without the owner's progress. */
async function getVisibleListPage(
  database: Database,
  viewer: Viewer,
  grant: Grant,
  query: VisibleListQuery,
): Promise<VisibleListPage> {
  const follows = await listFollows(database, [grant.ownerId]);
  const visibleFollows = await filterVisibleTargets(database, [grant], follows);
  const { rows, ...list } = await orderFollows(
    database,
    omitReleasePreferences(viewer),
    visibleFollows,
    query.category,
  );
  const pageRows = rows.slice(query.offset, query.offset + query.limit);
  const [followedIds, creators] = await Promise.all([
    getFollowedIds(database, viewer.userId, 'item', getItemIds(pageRows)),
    listCreatorSummaries(database, viewer, getCreatorIds(pageRows)),
  ]);
  const entries = pageRows.flatMap<VisibleListEntry>(({ id, group, item }) => {
    if (item) {
      return {
        targetType: 'item',
        group,
        item: presentItemSummary(item, followedIds.has(id), viewer),
      };
    }
    const creator = creators.find((summary) => summary.id === id);
    return creator ? { targetType: 'creator', group, creator } : [];
  });
  return { ...list, entries, nextOffset: getNextOffset(query, rows.length) };
}

export async function getFriendListPage(
  database: Database,
  viewer: Viewer,
  friendId: string,
  query: VisibleListQuery,
): Promise<FriendListPage> {
  const friend = await getFriend(database, viewer.userId, friendId);
  const grant = { ownerId: friendId, ...friend.incomingSettings };
  const page = await getVisibleListPage(database, viewer, grant, query);
  const itemIds = page.entries.flatMap((entry) =>
    entry.targetType === 'item' ? entry.item.id : [],
  );
  const [finishedIds, loves] = await Promise.all([
    getFinishedItemIds(database, friendId, itemIds),
    database.models.ItemLove.findAll({
      where: { userId: friendId, itemId: itemIds, isLoved: true },
    }),
  ]);
  const lovedIds = new Set(loves.map(({ itemId }) => itemId));
  const entries = page.entries.map((entry) => {
    if (entry.targetType === 'creator') return entry;
    const { id } = entry.item;
    return { ...entry, isFinished: finishedIds.has(id), isLoved: lovedIds.has(id) };
  });
  return { ...page, friend, entries };
}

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

/** Returns the link of `ownerId` that is not revoked. */
export function findStoredShareLink(
  { models }: Database,
  ownerId: string,
): Promise<InstanceType<Models['ShareLink']> | null> {
  return models.ShareLink.findOne({ where: { ownerId, revokedAt: null } });
}

export async function findActiveShareLink(
  context: AppContext,
  ownerId: string,
): Promise<ActiveShareLink | null> {
  const shareLink = await findStoredShareLink(context.database, ownerId);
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
