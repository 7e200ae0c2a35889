import { randomUUID } from 'node:crypto';

import type { ViewingGroupKind } from '../../src/lib/social-enums.js';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import type { SampleAccountName } from './sample-accounts.js';
import type { SampleSeed } from './sample-seeder.js';

const GROUP_AGE_MS = 20 * DAY_MS;

/** The first member is the owner. */
const MEMBERS: SampleAccountName[] = ['maya', 'sam', 'noor'];

/** Newest first. Every member follows the group's item in `SAMPLE_LISTS`. */
const VIEWING_GROUPS: [kind: ViewingGroupKind, slug: string, members: SampleAccountName[]][] = [
  ['watch', 'proof-butter', MEMBERS],
  ['watch', 'crown-of-ash', MEMBERS],
  ['watch', 'wild-marigold', MEMBERS],
  ['watch', 'the-salt-line', ['maya', 'sam']],
  ['watch', 'halcyon-station', ['maya', 'sam']],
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

export async function seedHouseholds({ context, getUser, getItemId }: SampleSeed): Promise<void> {
  const { Household, HouseholdMember, ViewingGroupMember, ReadingInvitation, Follow } =
    context.database.models;
  const now = context.clock.getNow();

  const household = await Household.create({ name: 'Elm Street', joinCode: 'K7M2QX' });
  await HouseholdMember.bulkCreate(
    MEMBERS.map((name) => ({ householdId: household.id, userId: getUser(name).id })),
  );
  await ViewingGroupMember.bulkCreate(
    VIEWING_GROUPS.flatMap(([kind, slug, members], index) => {
      const joinedAt = now - GROUP_AGE_MS - index * HOUR_MS;
      const group = { groupId: randomUUID(), itemId: getItemId(slug), kind, joinedAt };
      return members.map((name) => ({ ...group, userId: getUser(name).id }));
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
