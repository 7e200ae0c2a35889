import type { Database } from '../../../database/database.js';
import type { Friendship } from '../../../database/models/friends.js';
import { HttpError } from '../../../http/errors.js';
import { groupBy } from '../../../lib/collections.js';
import { LIMIT_GROWTH_FACTOR } from '../../../lib/first-matches.js';
import { PERSON_ATTRIBUTES, presentPerson, sortPeople } from '../../accounts/users/person.js';
import type { Person } from '../../accounts/users/schemas.js';
import { getItem, listItemLabels } from '../../tracking/items/queries.js';
import { listVisibleMemberIds } from '../households/queries.js';
import type { Grant } from '../visibility/policy.js';
import { listFriendGrants, listVisibleTargets } from '../visibility/queries.js';
import { selectNewestFriendFollows, type UserTarget } from '../visibility/target-sql.js';
import type { Friend, ItemFriends } from './schemas.js';

const PREVIEW_ITEM_COUNT = 3;

/** Returns the users with `userIds`, ordered by name. */
export async function listPeople(database: Database, userIds: string[]): Promise<Person[]> {
  if (userIds.length === 0) return [];
  const users = await database.models.User.findAll({
    attributes: PERSON_ATTRIBUTES,
    where: { id: [...new Set(userIds)] },
    raw: true,
  });
  return sortPeople(users.map(presentPerson));
}

/** Groups `rows` by `getKey`, and returns the users of each group, ordered by name. */
export async function groupPeople<Row extends { userId: string }>(
  database: Database,
  rows: Row[],
  getKey: (row: Row) => string,
): Promise<Record<string, Person[]>> {
  const rowsByUserId = groupBy(rows, ({ userId }) => userId);
  const peopleByKey: Record<string, Person[]> = {};
  for (const person of await listPeople(database, [...rowsByUserId.keys()])) {
    for (const row of rowsByUserId.get(person.id) ?? []) {
      (peopleByKey[getKey(row)] ??= []).push(person);
    }
  }
  return peopleByKey;
}

/** Returns the newest visible follows of the owner of each of `grants`. */
async function listPreviewFollows(
  database: Database,
  viewerId: string,
  grants: Grant[],
): Promise<UserTarget[]> {
  const previewsByFriendId = new Map<string, UserTarget[]>();
  let friendIds = grants
    .filter((grant) => grant.categories.length > 0)
    .map((grant) => grant.ownerId);
  for (let limit = PREVIEW_ITEM_COUNT; friendIds.length > 0; limit *= LIMIT_GROWTH_FACTOR) {
    const follows = await selectNewestFriendFollows(database, viewerId, friendIds, limit);
    const visibleFollows = await listVisibleTargets(database, grants, follows);
    for (const [id, rows] of groupBy(visibleFollows, ({ userId }) => userId)) {
      previewsByFriendId.set(id, rows.slice(0, PREVIEW_ITEM_COUNT));
    }
    // Reads again for each friend who has an incomplete preview and may have older follows.
    const followsByFriendId = groupBy(follows, ({ userId }) => userId);
    friendIds = friendIds.filter(
      (id) =>
        previewsByFriendId.get(id)?.length !== PREVIEW_ITEM_COUNT &&
        followsByFriendId.get(id)?.length === limit,
    );
  }
  return [...previewsByFriendId.values()].flat();
}

function presentSettings({
  categories,
  isFinishedIncluded,
  isTogetherEnabled,
}: Friendship): Friend['incomingSettings'] {
  return { categories, isFinishedIncluded, isTogetherEnabled };
}

/** Returns the friends of `userId` by name, or only `friendId` if it is given. */
export async function listFriends(
  database: Database,
  userId: string,
  friendId?: string,
): Promise<Friend[]> {
  const { Friendship } = database.models;
  const incomingRows = await Friendship.findAll({
    where: { viewerId: userId, ...(friendId !== undefined && { ownerId: friendId }) },
  });
  const friendIds = incomingRows.map(({ ownerId }) => ownerId);
  const [people, outgoingRows, previews, householdMemberIds] = await Promise.all([
    listPeople(database, friendIds),
    Friendship.findAll({ where: { ownerId: userId, viewerId: friendIds } }),
    listPreviewFollows(database, userId, incomingRows),
    listVisibleMemberIds(database, userId),
  ]);
  const labels = await listItemLabels(
    database,
    previews.map(({ targetId }) => targetId),
  );

  const incomingByFriendId = new Map(incomingRows.map((row) => [row.ownerId, row]));
  const outgoingByFriendId = new Map(outgoingRows.map((row) => [row.viewerId, row]));
  const previewsByFriendId = groupBy(previews, (follow) => follow.userId);
  const labelsById = new Map(labels.map((label) => [label.id, label]));
  return people.flatMap((person) => {
    const incoming = incomingByFriendId.get(person.id);
    const outgoing = outgoingByFriendId.get(person.id);
    if (!incoming || !outgoing) return [];
    const follows = previewsByFriendId.get(person.id) ?? [];
    return {
      ...person,
      outgoingSettings: presentSettings(outgoing),
      incomingSettings: presentSettings(incoming),
      isHouseholdMember: householdMemberIds.includes(person.id),
      previewItems: follows.flatMap(({ targetId }) => labelsById.get(targetId) ?? []),
    };
  });
}

/** Throws the same `not_found` for an unknown id, a stranger, a removed friend and a block. */
export async function getFriend(
  database: Database,
  userId: string,
  friendId: string,
): Promise<Friend> {
  const [friend] = await listFriends(database, userId, friendId);
  if (!friend) throw new HttpError('not_found', `No friend has id ${friendId}`);
  return friend;
}

export async function getItemFriends(
  database: Database,
  viewerId: string,
  itemId: string,
): Promise<ItemFriends> {
  await getItem(database, itemId, viewerId);
  const grants = await listFriendGrants(database, viewerId);
  const pairs = grants.map(({ ownerId }) => ({ userId: ownerId, targetId: itemId }));
  const targets = await listVisibleTargets(database, grants, pairs);
  const loverIds = targets.filter(({ isLoved }) => isLoved).map(({ userId }) => userId);
  const followerIds = targets.filter(({ isFollowed }) => isFollowed).map(({ userId }) => userId);
  return {
    lovedBy: await listPeople(database, loverIds),
    followedBy: await listPeople(database, followerIds),
  };
}
