import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { groupBy } from '../../../lib/collections.js';
import { presentPerson, sortPeople } from '../../accounts/users/person.js';
import { listUsers } from '../../accounts/users/queries.js';
import type { Person } from '../../accounts/users/schemas.js';
import { listPeople } from '../../social/friends/queries.js';
import type { Membership } from '../../social/households/queries.js';
import { listGroupMembers } from '../../social/viewing-groups/queries.js';
import { listFollows, type ListedFollow } from '../../tracking/follows/queries.js';
import type { UserItem } from '../../tracking/progress/progress-sql.js';
import type { MarkScope } from './up-next-sql.js';

interface WatchGroup {
  itemId: string;
  memberIds: string[];
}

/** The people whom a list is for, and what the user may see of their household. */
export interface Audience {
  marks: MarkScope;
  /** The users whose follows are listed. */
  followerIds: string[];
  follows: ListedFollow[];
  managedUserIds: string[];
  groups: WatchGroup[];
  /** The visible household members and the members of `groups`, ordered by name. */
  people: Person[];
  /** The user's streaming services, then those of the visible household members. */
  serviceIds: number[];
  /** What other members watch with outside friends. */
  outsideItems: UserItem[];
}

/** `targetId` is that of the marked episode, or of an item that is not a show. */
export function getMarkKey(userId: string, targetId: string): string {
  return `${userId}/${targetId}`;
}

export function isUserAlone(userId: string, viewerIds: string[]): boolean {
  return viewerIds.every((id) => id === userId);
}

function getServiceIds(userId: string, members: User[]): number[] {
  const users = [...members.filter(({ id }) => id === userId), ...members];
  const services = users.flatMap((user) => user.releasePreferences.services);
  return [...new Set(services.map(({ id }) => id))];
}

async function listWatchGroups(database: Database, userIds: string[]): Promise<WatchGroup[]> {
  const members = await listGroupMembers(database, { userId: userIds, kind: 'watch' });
  return [...groupBy(members, ({ groupId }) => groupId).values()].map((rows) => ({
    itemId: rows[0].itemId,
    memberIds: rows.map(({ userId }) => userId),
  }));
}

async function listPrivateItems({ models }: Database, userIds: string[]): Promise<UserItem[]> {
  if (userIds.length === 0) return [];
  const follows = await models.Follow.findAll({
    attributes: ['userId', 'targetId'],
    where: { userId: userIds, targetType: 'item', isPrivate: true },
    raw: true,
  });
  return follows.map(({ userId, targetId }) => ({ userId, itemId: targetId }));
}

/**
 * Returns the keys of the marks on `concealedItems`, except those that `userId` set or received in
 * the same write. Without these, an entry would not advance when the user marks it for that person.
 */
async function listConcealedMarkKeys(
  { models }: Database,
  userId: string,
  concealedItems: UserItem[],
): Promise<string[]> {
  const keys: string[] = [];
  for (const [memberId, items] of groupBy(concealedItems, (item) => item.userId)) {
    const where = { userId: [userId, memberId], itemId: items.map(({ itemId }) => itemId) };
    const episodeMarks = await models.EpisodeMark.findAll({ where, raw: true });
    const itemMarks = await models.ItemMark.findAll({ where, raw: true });
    for (const [targetId, marks] of [
      ...groupBy(episodeMarks, ({ episodeId }) => episodeId),
      ...groupBy(itemMarks, ({ itemId }) => itemId),
    ]) {
      const ownMark = marks.find((mark) => mark.userId === userId);
      const memberMark = marks.find((mark) => mark.userId === memberId);
      if (!memberMark || memberMark.markedByUserId === userId) continue;
      if (memberMark.updatedAt !== ownMark?.updatedAt) keys.push(getMarkKey(memberId, targetId));
    }
  }
  return keys;
}

/**
 * Rejects unless each of `viewerIds` is `userId` or a visible member of `membership`. Another
 * member's private item, and their group with an outside friend, look as if they did not exist.
 */
export async function getAudience(
  database: Database,
  userId: string,
  membership: Membership | null,
  viewerIds: string[],
): Promise<Audience> {
  const { memberIds = [], visibleMemberIds = [userId], managedUserIds = [] } = membership ?? {};
  if (!viewerIds.every((id) => visibleMemberIds.includes(id))) {
    throw new HttpError('not_found', 'memberIds has an id that is not a household member');
  }

  const isAlone = isUserAlone(userId, viewerIds);
  const otherIds = viewerIds.filter((id) => id !== userId);
  const followerIds = isAlone ? [userId] : visibleMemberIds;
  const [groups, privateItems, follows, members] = await Promise.all([
    listWatchGroups(database, isAlone ? [userId, ...managedUserIds] : visibleMemberIds),
    listPrivateItems(database, otherIds),
    listFollows(database, followerIds),
    listUsers(database, { where: { id: visibleMemberIds } }),
  ]);
  const isVisible = (group: WatchGroup): boolean =>
    group.memberIds.includes(userId) || group.memberIds.every((id) => memberIds.includes(id));
  const outsideItems = groups
    .filter((group) => !isVisible(group))
    .flatMap((group) => group.memberIds.map((id) => ({ userId: id, itemId: group.itemId })));
  const blockedIds = memberIds.filter((id) => !visibleMemberIds.includes(id));
  const concealedItems = [...privateItems, ...outsideItems].filter((item) =>
    otherIds.includes(item.userId),
  );
  const visibleGroups = groups.filter(isVisible).map((group) => ({
    ...group,
    memberIds: group.memberIds.filter((id) => !blockedIds.includes(id)),
  }));
  const friendIds = visibleGroups
    .flatMap((group) => group.memberIds)
    .filter((id) => !visibleMemberIds.includes(id));
  const [concealedMarkKeys, friends] = await Promise.all([
    listConcealedMarkKeys(database, userId, concealedItems),
    listPeople(database, friendIds),
  ]);
  return {
    marks: { userIds: viewerIds, concealedMarkKeys },
    followerIds,
    follows,
    managedUserIds,
    groups: visibleGroups,
    people: sortPeople([...members.map(presentPerson), ...friends]),
    serviceIds: getServiceIds(userId, members),
    outsideItems,
  };
}
