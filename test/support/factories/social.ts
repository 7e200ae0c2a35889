import type {
  CreatedInvite,
  FeedEntry,
  FeedEntryKind,
  FeedPage,
  Friend,
  FriendListPage,
  FriendSettings,
  InvitePreview,
  ItemFriends,
  ItemSummary,
  Person,
  Recommendation,
  ShareLink,
} from '@/lib/api/generated';

import { getLocalInstant, START_TIME } from '../start-time';
import { createId } from './ids';
import { createCategoryCounts } from './lists';

const INVITE_EXPIRY_TIME = new Date(getLocalInstant(14, 12)).toISOString();

/** `createPerson('Alex')` is the signed-in user. */
export function createPerson(displayName: string): Person {
  return { id: createId(displayName), displayName };
}

export function createFriendSettings(fields: Partial<FriendSettings> = {}): FriendSettings {
  return { categories: [], isFinishedIncluded: false, isTogetherEnabled: false, ...fields };
}

export function createFriend(displayName: string, fields: Partial<Friend> = {}): Friend {
  return {
    ...createPerson(displayName),
    outgoingSettings: createFriendSettings(),
    incomingSettings: createFriendSettings(),
    isHouseholdMember: false,
    previewItems: [],
    ...fields,
  };
}

/** Returns the page of `category`, by default that of the first of `items`. */
export function createFriendListPage(
  friend: Friend,
  items: ItemSummary[],
  category = items[0]?.category ?? null,
): FriendListPage {
  return {
    friend,
    categoryCounts: createCategoryCounts(items),
    category,
    entries: items
      .filter((item) => item.category === category)
      .map((item) => ({
        targetType: 'item',
        group: item.status,
        item,
        isFinished: false,
        isLoved: false,
      })),
    nextOffset: null,
  };
}

export function createItemFriends(fields: Partial<ItemFriends> = {}): ItemFriends {
  return { lovedBy: [], followedBy: [], ...fields };
}

export function createFeedEntry(
  actor: Person,
  kind: FeedEntryKind,
  item: ItemSummary,
  fields: Partial<FeedEntry> = {},
): FeedEntry {
  return {
    id: `${actor.id}-${kind}-${item.id}`,
    kind,
    actor,
    target: { targetType: 'item', item },
    note: null,
    isSeen: true,
    createdAt: START_TIME,
    ...fields,
  };
}

export function createFeedPage(entries: FeedEntry[], fields: Partial<FeedPage> = {}): FeedPage {
  return { entries, nextCursor: null, ...fields };
}

export function createRecommendation(
  sender: Person,
  item: ItemSummary,
  fields: Partial<Recommendation> = {},
): Recommendation {
  return {
    id: `${sender.id}-${item.id}`,
    sender,
    item,
    note: null,
    isSeen: true,
    createdAt: START_TIME,
    ...fields,
  };
}

/** It also serves as a `PendingInvite`. */
export function createInvite(fields: Partial<CreatedInvite> = {}): CreatedInvite {
  return {
    id: 'invite',
    email: null,
    categories: [],
    expiresAt: INVITE_EXPIRY_TIME,
    url: `https://morrow.test/invite?token=${'a'.repeat(64)}`,
    ...fields,
  };
}

export function createInvitePreview(inviter: Person): InvitePreview {
  return { inviter, categories: ['book'], expiresAt: INVITE_EXPIRY_TIME };
}

export function createShareLink(fields: Partial<ShareLink> = {}): ShareLink {
  return {
    url: 'https://morrow.test/shared/token',
    categories: ['book'],
    createdAt: START_TIME,
    ...fields,
  };
}
