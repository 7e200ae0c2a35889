import { CATEGORIES, type Category } from '../../src/lib/catalog-enums.js';
import type { FeedEventKind } from '../../src/lib/social-enums.js';
import { DAY_MS, HOUR_MS } from '../../src/lib/time.js';
import { createToken, hashToken } from '../../src/lib/tokens.js';
import type { SampleAccountName } from './sample-accounts.js';
import type { SampleSeed } from './sample-seeder.js';

interface SampleFriendship {
  owner: SampleAccountName;
  viewer: SampleAccountName;
  categories: Category[];
  isFinishedIncluded?: boolean;
  isTogetherEnabled?: boolean;
}

const FULL_SHARING = {
  categories: [...CATEGORIES],
  isFinishedIncluded: true,
  isTogetherEnabled: true,
};

const FRIENDSHIPS: SampleFriendship[] = [
  { owner: 'maya', viewer: 'jonas', ...FULL_SHARING },
  { owner: 'jonas', viewer: 'maya', ...FULL_SHARING },
  { owner: 'maya', viewer: 'priya', categories: ['tv', 'book'], isTogetherEnabled: true },
  { owner: 'priya', viewer: 'maya', categories: ['tv', 'book'], isFinishedIncluded: true },
  { owner: 'maya', viewer: 'theo', categories: ['game'] },
  { owner: 'theo', viewer: 'maya', categories: [] },
];

const EVENT_INTERVAL_MS = 9 * HOUR_MS;

/** Newest first. Each one matches a follow, mark or love in `SAMPLE_LISTS`. */
const FEED_EVENTS: [actor: SampleAccountName, kind: FeedEventKind, slug: string][] = [
  ['priya', 'loved', 'how-rivers-think'],
  ['jonas', 'added', 'room-614'],
  ['maya', 'added', 'crown-of-ash'],
  ['priya', 'finished', 'how-rivers-think'],
  ['jonas', 'loved', 'glass-city'],
  ['priya', 'added', 'whiteout'],
  ['jonas', 'finished', 'tiny-tenants'],
  ['maya', 'loved', 'the-salt-line'],
  ['priya', 'loved', 'the-understudy'],
  ['jonas', 'added', 'drift-protocol'],
  ['jonas', 'loved', 'the-salt-line'],
  ['priya', 'added', 'ember-and-oath'],
];

export async function seedFriends({ context, getUser, getItemId }: SampleSeed): Promise<void> {
  const { database, clock } = context;
  const { Friendship, Invite, Recommendation, FeedEvent } = database.models;
  const now = clock.getNow();

  await Friendship.bulkCreate(
    FRIENDSHIPS.map(({ owner, viewer, ...settings }) => ({
      ...settings,
      ownerId: getUser(owner).id,
      viewerId: getUser(viewer).id,
      createdAt: getUser(owner).createdAt,
    })),
  );
  await Invite.create({
    inviterId: getUser('maya').id,
    tokenHash: hashToken(createToken()),
    categories: ['tv', 'movie'],
    isFinishedIncluded: false,
    createdAt: now - 2 * DAY_MS,
    expiresAt: now + 12 * DAY_MS,
  });
  await Recommendation.create({
    senderId: getUser('jonas').id,
    recipientId: getUser('maya').id,
    itemId: getItemId('where-the-wolves-winter'),
    note: 'See it on the biggest screen you can find.',
    createdAt: now - 2 * HOUR_MS,
  });
  await FeedEvent.bulkCreate(
    FEED_EVENTS.map(([actor, kind, slug], index) => ({
      actorId: getUser(actor).id,
      kind,
      targetType: 'item',
      targetId: getItemId(slug),
      createdAt: now - (index + 1) * EVENT_INTERVAL_MS,
    })),
  );
  await database.models.FeedReadMarker.upsert({
    userId: getUser('maya').id,
    seenUntil: now - DAY_MS,
  });
}
