import { DataTypes, type Sequelize } from 'sequelize';

import type { Category, TargetType } from '../../lib/catalog-enums.js';
import type { FeedEventKind, ReportReason } from '../../lib/social-enums.js';
import {
  createDefaultedColumn,
  createTextKey,
  createUuidKey,
  type ModelOf,
} from '../define-model.js';
import type { User } from './accounts.js';
import type { Creator, Item } from './catalog.js';

/** What `ownerId` shares with `viewerId`. Two friends have one row in each direction. */
export interface Friendship {
  viewerId: string;
  ownerId: string;
  categories: Category[];
  isFinishedIncluded: boolean;
  isTogetherEnabled: boolean;
  createdAt: number;
}

export interface Invite {
  id: string;
  inviterId: string;
  tokenHash: string;
  email: string | null;
  categories: Category[];
  isFinishedIncluded: boolean;
  createdAt: number;
  expiresAt: number;
  /** When it was redeemed or canceled. The row stays, because it counts toward the rate limits. */
  closedAt: number | null;
}

interface Block {
  blockerId: string;
  blockedId: string;
  createdAt: number;
}

interface Report {
  id: string;
  reporterId: string;
  targetId: string;
  reason: ReportReason;
  details: string;
  createdAt: number;
}

/** Deleted with the friendship of its sender and recipient. */
export interface StoredRecommendation {
  id: string;
  recipientId: string;
  senderId: string;
  itemId: string;
  note: string | null;
  isSeen: boolean;
  isDismissed: boolean;
  createdAt: number;
}

/** The first time that an actor did `kind` to a target. It is shown only while that still holds. */
export interface FeedEvent {
  id: string;
  actorId: string;
  kind: FeedEventKind;
  targetType: TargetType;
  targetId: string;
  createdAt: number;
}

interface FeedReadMarker {
  userId: string;
  seenUntil: number;
}

/** A revoked row stays, so that nobody can register its token again. */
export interface ShareLink {
  token: string;
  ownerId: string;
  categories: Category[];
  createdAt: number;
  revokedAt: number | null;
}

export interface FriendModels {
  Friendship: ModelOf<
    Friendship,
    'categories' | 'isFinishedIncluded' | 'isTogetherEnabled',
    { owner: User; viewer: User }
  >;
  Invite: ModelOf<Invite, 'id', { inviter: User }>;
  Block: ModelOf<Block, never, { blocker: User; blocked: User }>;
  Report: ModelOf<Report, 'id', { reporter: User; target: User }>;
  Recommendation: ModelOf<
    StoredRecommendation,
    'id' | 'isSeen' | 'isDismissed',
    { sender: User; recipient: User; item: Item }
  >;
  FeedEvent: ModelOf<FeedEvent, 'id', { actor: User; item: Item | null; creator: Creator | null }>;
  FeedReadMarker: ModelOf<FeedReadMarker>;
  ShareLink: ModelOf<ShareLink, never, { owner: User }>;
}

export function defineFriendModels(sequelize: Sequelize): FriendModels {
  return {
    Friendship: sequelize.define('friendships', {
      viewerId: createTextKey(),
      ownerId: createTextKey(),
      categories: createDefaultedColumn(DataTypes.JSON, []),
      isFinishedIncluded: createDefaultedColumn(DataTypes.BOOLEAN, false),
      isTogetherEnabled: createDefaultedColumn(DataTypes.BOOLEAN, false),
      createdAt: DataTypes.INTEGER,
    }),
    Invite: sequelize.define('invites', {
      id: createUuidKey(),
      inviterId: DataTypes.TEXT,
      tokenHash: DataTypes.TEXT,
      email: DataTypes.TEXT,
      categories: DataTypes.JSON,
      isFinishedIncluded: DataTypes.BOOLEAN,
      createdAt: DataTypes.INTEGER,
      expiresAt: DataTypes.INTEGER,
      closedAt: DataTypes.INTEGER,
    }),
    Block: sequelize.define('blocks', {
      blockerId: createTextKey(),
      blockedId: createTextKey(),
      createdAt: DataTypes.INTEGER,
    }),
    Report: sequelize.define('reports', {
      id: createUuidKey(),
      reporterId: DataTypes.TEXT,
      targetId: DataTypes.TEXT,
      reason: DataTypes.TEXT,
      details: DataTypes.TEXT,
      createdAt: DataTypes.INTEGER,
    }),
    Recommendation: sequelize.define('recommendations', {
      id: createUuidKey(),
      recipientId: DataTypes.TEXT,
      senderId: DataTypes.TEXT,
      itemId: DataTypes.TEXT,
      note: DataTypes.TEXT,
      isSeen: createDefaultedColumn(DataTypes.BOOLEAN, false),
      isDismissed: createDefaultedColumn(DataTypes.BOOLEAN, false),
      createdAt: DataTypes.INTEGER,
    }),
    FeedEvent: sequelize.define('feed_events', {
      id: createUuidKey(),
      actorId: createTextKey(),
      kind: DataTypes.TEXT,
      targetType: DataTypes.TEXT,
      targetId: DataTypes.TEXT,
      createdAt: { type: DataTypes.INTEGER, primaryKey: true },
    }),
    FeedReadMarker: sequelize.define('feed_read_markers', {
      userId: createTextKey(),
      seenUntil: DataTypes.INTEGER,
    }),
    ShareLink: sequelize.define('share_links', {
      token: createTextKey(),
      ownerId: DataTypes.TEXT,
      categories: DataTypes.JSON,
      createdAt: DataTypes.INTEGER,
      revokedAt: DataTypes.INTEGER,
    }),
  };
}
