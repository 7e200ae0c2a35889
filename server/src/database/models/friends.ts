import type { Category, TargetType } from '../../lib/catalog-enums.js';
import type { FeedEventKind, ReportReason } from '../../lib/social-enums.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineJson,
  defineKey,
  INTEGER,
  mayBelongTo,
  TEXT,
  TEXT_KEY,
  UUID_KEY,
  type RowOf,
} from '../table.js';

export const FRIEND_TABLES = {
  /** What `ownerId` shares with `viewerId`. Two friends have one row in each direction. */
  Friendship: {
    name: 'friendships',
    columns: {
      viewerId: TEXT_KEY,
      ownerId: TEXT_KEY,
      categories: addDefault(defineJson<Category[]>(), []),
      isFinishedIncluded: addDefault(BOOLEAN, false),
      isTogetherEnabled: addDefault(BOOLEAN, false),
      createdAt: INTEGER,
    },
    associations: { owner: belongsTo('User', 'ownerId'), viewer: belongsTo('User', 'viewerId') },
  },
  Invite: {
    name: 'invites',
    columns: {
      id: UUID_KEY,
      inviterId: TEXT,
      tokenHash: TEXT,
      email: allowNull(TEXT),
      categories: defineJson<Category[]>(),
      isFinishedIncluded: BOOLEAN,
      createdAt: INTEGER,
      expiresAt: INTEGER,
      /** When it was redeemed or canceled. The row stays, because it counts toward the rate limits. */
      closedAt: allowNull(INTEGER),
      redeemerId: allowNull(TEXT),
    },
    associations: {
      inviter: belongsTo('User', 'inviterId'),
      redeemer: mayBelongTo('User', 'redeemerId'),
    },
  },
  /** An invite that `userId` cannot redeem, since `actorId` removed or blocked one of the two. */
  InviteExclusion: {
    name: 'invite_exclusions',
    columns: { inviteId: TEXT_KEY, userId: TEXT_KEY, actorId: TEXT, createdAt: INTEGER },
    associations: {
      invite: belongsTo('Invite', 'inviteId'),
      user: belongsTo('User', 'userId'),
      actor: belongsTo('User', 'actorId'),
    },
  },
  Block: {
    name: 'blocks',
    columns: { blockerId: TEXT_KEY, blockedId: TEXT_KEY, createdAt: INTEGER },
    associations: {
      blocker: belongsTo('User', 'blockerId'),
      blocked: belongsTo('User', 'blockedId'),
    },
  },
  Report: {
    name: 'reports',
    columns: {
      id: UUID_KEY,
      reporterId: TEXT,
      targetId: TEXT,
      reason: defineEnum<ReportReason>(),
      details: TEXT,
      createdAt: INTEGER,
    },
    associations: {
      reporter: belongsTo('User', 'reporterId'),
      target: belongsTo('User', 'targetId'),
    },
  },
  /** Deleted with the friendship of its sender and recipient. */
  Recommendation: {
    name: 'recommendations',
    columns: {
      id: UUID_KEY,
      recipientId: TEXT,
      senderId: TEXT,
      itemId: TEXT,
      note: allowNull(TEXT),
      isSeen: addDefault(BOOLEAN, false),
      isDismissed: addDefault(BOOLEAN, false),
      createdAt: INTEGER,
    },
    associations: {
      sender: belongsTo('User', 'senderId'),
      recipient: belongsTo('User', 'recipientId'),
      item: belongsTo('Item', 'itemId'),
    },
  },
  /** The first time that an actor did `kind` to a target. It is shown only while that still holds. */
  FeedEvent: {
    name: 'feed_events',
    columns: {
      id: UUID_KEY,
      actorId: TEXT_KEY,
      kind: defineEnum<FeedEventKind>(),
      targetType: defineEnum<TargetType>(),
      targetId: TEXT,
      createdAt: defineKey(INTEGER),
    },
    associations: {
      actor: belongsTo('User', 'actorId'),
      item: mayBelongTo('Item', 'targetId'),
      creator: mayBelongTo('Creator', 'targetId'),
    },
  },
  FeedReadMarker: {
    name: 'feed_read_markers',
    columns: { userId: TEXT_KEY, seenUntil: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** A revoked row stays, so that nobody can register its token again. */
  ShareLink: {
    name: 'share_links',
    columns: {
      token: TEXT_KEY,
      ownerId: TEXT,
      categories: defineJson<Category[]>(),
      createdAt: INTEGER,
      revokedAt: allowNull(INTEGER),
    },
    associations: { owner: belongsTo('User', 'ownerId') },
  },
};

export type Friendship = RowOf<typeof FRIEND_TABLES.Friendship>;
export type Invite = RowOf<typeof FRIEND_TABLES.Invite>;
export type StoredRecommendation = RowOf<typeof FRIEND_TABLES.Recommendation>;
export type FeedEvent = RowOf<typeof FRIEND_TABLES.FeedEvent>;
export type ShareLink = RowOf<typeof FRIEND_TABLES.ShareLink>;
