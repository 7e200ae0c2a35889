import { DataTypes, type Sequelize } from 'sequelize';

import type { TargetType } from '../../lib/catalog-enums.js';
import {
  createDefaultedColumn,
  createTextKey,
  createUuidKey,
  type ModelOf,
} from '../define-model.js';
import type { User } from './accounts.js';
import type { Creator, Episode, Item } from './catalog.js';

/** A row with `isFollowed: false` is the tombstone of an unfollow. */
export interface Follow {
  userId: string;
  targetType: TargetType;
  targetId: string;
  isFollowed: boolean;
  isMuted: boolean;
  isPrivate: boolean;
  muteUpdatedAt: number;
  privacyUpdatedAt: number;
  followedAt: number;
  /** The time of the last write of `isFollowed`. */
  updatedAt: number;
}

export interface ItemMark {
  userId: string;
  itemId: string;
  isDone: boolean;
  /** The user whose action wrote this row: `userId` or one of their co-viewers. */
  markedByUserId: string;
  updatedAt: number;
}

export interface EpisodeMark extends ItemMark {
  episodeId: string;
}

export interface ItemLove {
  userId: string;
  itemId: string;
  isLoved: boolean;
  updatedAt: number;
}

interface AppliedMutation {
  userId: string;
  mutationId: string;
  appliedAt: number;
}

export interface EventLocation {
  id: string;
  userId: string;
  /** Creation order. On the free plan only the location with the lowest position is active. */
  position: number;
  name: string;
  latitude: number;
  longitude: number;
  radiusKm: number;
}

export interface TrackingModels {
  Follow: ModelOf<
    Follow,
    'isMuted' | 'isPrivate' | 'muteUpdatedAt' | 'privacyUpdatedAt',
    { user: User; item: Item | null; creator: Creator | null }
  >;
  EpisodeMark: ModelOf<EpisodeMark, never, { item: Item; episode: Episode; markedBy: User }>;
  ItemMark: ModelOf<ItemMark, never, { item: Item; markedBy: User }>;
  ItemLove: ModelOf<ItemLove, never, { user: User; item: Item }>;
  AppliedMutation: ModelOf<AppliedMutation>;
  EventLocation: ModelOf<EventLocation, 'id'>;
}

export function defineTrackingModels(sequelize: Sequelize): TrackingModels {
  return {
    Follow: sequelize.define('follows', {
      userId: createTextKey(),
      targetType: createTextKey(),
      targetId: createTextKey(),
      isFollowed: DataTypes.BOOLEAN,
      isMuted: createDefaultedColumn(DataTypes.BOOLEAN, false),
      isPrivate: createDefaultedColumn(DataTypes.BOOLEAN, false),
      muteUpdatedAt: createDefaultedColumn(DataTypes.INTEGER, 0),
      privacyUpdatedAt: createDefaultedColumn(DataTypes.INTEGER, 0),
      followedAt: DataTypes.INTEGER,
      updatedAt: DataTypes.INTEGER,
    }),
    EpisodeMark: sequelize.define('episode_marks', {
      userId: createTextKey(),
      itemId: createTextKey(),
      episodeId: createTextKey(),
      isDone: DataTypes.BOOLEAN,
      markedByUserId: DataTypes.TEXT,
      updatedAt: DataTypes.INTEGER,
    }),
    ItemMark: sequelize.define('item_marks', {
      userId: createTextKey(),
      itemId: createTextKey(),
      isDone: DataTypes.BOOLEAN,
      markedByUserId: DataTypes.TEXT,
      updatedAt: DataTypes.INTEGER,
    }),
    ItemLove: sequelize.define('item_loves', {
      userId: createTextKey(),
      itemId: createTextKey(),
      isLoved: DataTypes.BOOLEAN,
      updatedAt: DataTypes.INTEGER,
    }),
    AppliedMutation: sequelize.define('applied_mutations', {
      userId: createTextKey(),
      mutationId: createTextKey(),
      appliedAt: DataTypes.INTEGER,
    }),
    EventLocation: sequelize.define('event_locations', {
      id: createUuidKey(),
      userId: DataTypes.TEXT,
      position: DataTypes.INTEGER,
      name: DataTypes.TEXT,
      latitude: DataTypes.REAL,
      longitude: DataTypes.REAL,
      radiusKm: DataTypes.INTEGER,
    }),
  };
}
