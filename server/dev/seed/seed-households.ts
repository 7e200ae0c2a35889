import { randomUUID } from 'node:crypto';
import { Op } from 'sequelize';

import type { ViewingGroupKind } from '../../src/lib/social-enums.js';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import type { SampleAccountName } from './sample-accounts.js';
import type { SampleSeed } from './sample-seeder.js';

const GROUP_AGE_MS = 20 * DAY_MS;

/** By display name: how many episodes of each show are watched, from the first. */
const MANAGED_USER_PROGRESS = {
  Leo: { 'proof-butter': 3, 'fourth-floor-walk-up': 4 },
  Ida: { 'proof-butter': 4, 'fourth-floor-walk-up': 6 },
};

type MemberName = SampleAccountName | keyof typeof MANAGED_USER_PROGRESS;

/** The first is the owner. */
const ACCOUNTS: SampleAccountName[] = ['maya', 'sam', 'noor'];
const MEMBERS: MemberName[] = [...ACCOUNTS, 'Leo', 'Ida'];

/** Newest first. Every account follows the group's item in `SAMPLE_LISTS`. */
const VIEWING_GROUPS: [kind: ViewingGroupKind, slug: string, members: MemberName[]][] = [
  ['watch', 'proof-butter', MEMBERS],
  ['watch', 'crown-of-ash', MEMBERS],
  ['watch', 'wild-marigold', MEMBERS],
  ['watch', 'the-salt-line', ['maya', 'sam']],
  ['watch', 'halcyon-station', ['maya', 'sam']],
  ['watch', 'fourth-floor-walk-up', ['Leo', 'Ida']],
  ['watch', 'mile-marker-9', ['maya']],
  ['watch', 'night-desk', ['maya', 'jonas']],
  ['read', 'the-orchard-at-low-tide', ['maya', 'priya']],
  ['read', 'no-one-left-the-house', ['jonas']],
];

/** The newest follows of the household, which come first among its unassigned items. */
const RECENT_FOLLOWS: [member: SampleAccountName, slug: string][] = [
  ['sam', 'signal-lost'],
  ['noor', 'good-neighbours'],
  ['noor', 'cafe-manana'],
  ['sam', 'vertigo-street'],
];

/** Returns their ids by display name. */
async function seedManagedUsers({
  context,
  getUser,
  getItemId,
}: SampleSeed): Promise<Map<string, string>> {
  const { Episode, EpisodeMark, User } = context.database.models;
  const { id: markedByUserId, timeZone, region, language, createdAt } = getUser('maya');
  const updatedAt = context.clock.getNow() - 2 * DAY_MS;
  const idsByName = new Map<string, string>();
  for (const [displayName, watchedCounts] of Object.entries(MANAGED_USER_PROGRESS)) {
    const { id: userId } = await User.create({
      displayName,
      timeZone,
      region,
      language,
      createdAt,
    });
    const mark = { userId, isDone: true, markedByUserId, updatedAt, completedAt: updatedAt };
    for (const [slug, limit] of Object.entries(watchedCounts)) {
      const where = { itemId: getItemId(slug), number: { [Op.not]: null } };
      const episodes = await Episode.findAll({ where, order: ['season', 'number'], limit });
      await EpisodeMark.bulkCreate(
        episodes.map(({ id, itemId }) => ({ ...mark, itemId, episodeId: id })),
      );
    }
    idsByName.set(displayName, userId);
  }
  return idsByName;
}

export async function seedHouseholds(seed: SampleSeed): Promise<void> {
  const { context, getUser, getItemId } = seed;
  const { Household, HouseholdMember, ViewingGroupMember, ReadingInvitation, Follow } =
    context.database.models;
  const now = context.clock.getNow();
  const managedUserIds = await seedManagedUsers(seed);
  const getUserId = (name: MemberName): string =>
    managedUserIds.get(name) ?? getUser(name as SampleAccountName).id;

  const household = await Household.create({ name: 'Elm Street', joinCode: 'K7M2QX' });
  await HouseholdMember.bulkCreate(
    MEMBERS.map((name) => ({ householdId: household.id, userId: getUserId(name) })),
  );
  await ViewingGroupMember.bulkCreate(
    VIEWING_GROUPS.flatMap(([kind, slug, members], index) => {
      const joinedAt = now - GROUP_AGE_MS - index * HOUR_MS;
      const group = { groupId: randomUUID(), itemId: getItemId(slug), kind, joinedAt };
      return members.map((name) => ({ ...group, userId: getUserId(name) }));
    }),
  );
  await ReadingInvitation.create({
    inviterId: getUser('jonas').id,
    inviteeId: getUser('maya').id,
    itemId: getItemId('no-one-left-the-house'),
    createdAt: now - 5 * HOUR_MS,
  });
  for (const [index, [name, slug]] of RECENT_FOLLOWS.entries()) {
    await Follow.update(
      { followedAt: now - (index + 1) * DAY_MS },
      { where: { userId: getUser(name).id, targetId: getItemId(slug) } },
    );
  }
}
