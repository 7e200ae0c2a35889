import type { TargetType } from '../../lib/catalog-enums.js';
import { DAY_MS } from '../../lib/time.js';
import type { AlertMode } from '../../lib/user-enums.js';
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
  REAL,
  SERIAL_KEY,
  TEXT,
  TEXT_KEY,
  UUID_KEY,
  type RowOf,
} from '../table.js';

/** How long a mutation's `RowChange` rows are kept, unless it has a period of its own. */
export const UNDO_PERIOD_MS = DAY_MS;

/** A row of any model, by attribute name. */
export type LoggedRow = Record<string, unknown>;

export const TRACKING_TABLES = {
  /**
   * A row with `isFollowed: false` is the tombstone of an unfollow, or holds `isMuted` and
   * `alertMode` for the work of a followed creator.
   */
  Follow: {
    name: 'follows',
    columns: {
      userId: TEXT_KEY,
      targetType: defineKey(defineEnum<TargetType>()),
      targetId: TEXT_KEY,
      isFollowed: addDefault(BOOLEAN, false),
      isMuted: addDefault(BOOLEAN, false),
      isPrivate: addDefault(BOOLEAN, false),
      alertMode: addDefault(defineEnum<AlertMode>(), 'episodes'),
      /** The time of the last write of `isMuted` or `alertMode`. */
      muteUpdatedAt: addDefault(INTEGER, 0),
      privacyUpdatedAt: addDefault(INTEGER, 0),
      followedAt: INTEGER,
      /** The time of the last write of `isFollowed`. */
      updatedAt: INTEGER,
    },
    associations: {
      user: belongsTo('User', 'userId'),
      item: mayBelongTo('Item', 'targetId'),
      creator: mayBelongTo('Creator', 'targetId'),
    },
  },
  EpisodeMark: {
    name: 'episode_marks',
    columns: {
      userId: TEXT_KEY,
      itemId: TEXT_KEY,
      episodeId: TEXT_KEY,
      isDone: BOOLEAN,
      /** The user whose action wrote this row: `userId` or one of their co-viewers. */
      markedByUserId: TEXT,
      /** Null if unknown or not done. It never orders writes. */
      completedAt: allowNull(INTEGER),
      /** The time of the user's last edit of `completedAt`. */
      dateUpdatedAt: addDefault(INTEGER, 0),
      updatedAt: INTEGER,
    },
    associations: {
      user: belongsTo('User', 'userId'),
      item: belongsTo('Item', 'itemId'),
      episode: belongsTo('Episode', 'episodeId'),
      markedBy: belongsTo('User', 'markedByUserId'),
    },
  },
  ItemMark: {
    name: 'item_marks',
    columns: {
      userId: TEXT_KEY,
      itemId: TEXT_KEY,
      isDone: BOOLEAN,
      /** The user whose action wrote this row: `userId` or one of their co-viewers. */
      markedByUserId: TEXT,
      /** Null if unknown or not done. It never orders writes. */
      completedAt: allowNull(INTEGER),
      /** The time of the user's last edit of `completedAt`. */
      dateUpdatedAt: addDefault(INTEGER, 0),
      updatedAt: INTEGER,
    },
    associations: {
      markedBy: belongsTo('User', 'markedByUserId'),
      user: belongsTo('User', 'userId'),
      item: belongsTo('Item', 'itemId'),
    },
  },
  ItemLove: {
    name: 'item_loves',
    columns: { userId: TEXT_KEY, itemId: TEXT_KEY, isLoved: BOOLEAN, updatedAt: INTEGER },
    associations: { user: belongsTo('User', 'userId'), item: belongsTo('Item', 'itemId') },
  },
  /** Keeps an item out of the user's Up Next until a mark that is later than `hiddenAt`. */
  HiddenItem: {
    name: 'hidden_items',
    columns: { userId: TEXT_KEY, itemId: TEXT_KEY, hiddenAt: INTEGER },
    associations: { user: belongsTo('User', 'userId'), item: belongsTo('Item', 'itemId') },
  },
  AppliedMutation: {
    name: 'applied_mutations',
    columns: {
      userId: TEXT_KEY,
      mutationId: TEXT_KEY,
      appliedAt: INTEGER,
      undoPeriodMs: addDefault(INTEGER, UNDO_PERIOD_MS),
      /** `open` lasts only while the mutation's transaction writes its rows. */
      state: defineEnum<'open' | 'applied' | 'undone'>(),
    },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** One insertion, update or deletion by a mutation of `userId`; see `enableChangeLog`. */
  RowChange: {
    name: 'row_changes',
    columns: {
      id: SERIAL_KEY,
      userId: TEXT,
      mutationId: TEXT,
      modelName: TEXT,
      oldRow: allowNull(defineJson<LoggedRow>()),
      newRow: allowNull(defineJson<LoggedRow>()),
      expiresAt: INTEGER,
    },
    associations: {
      user: belongsTo('User', 'userId'),
      mutation: { ...belongsTo('AppliedMutation', 'mutationId'), targetKey: 'mutationId' },
    },
  },
  EventLocation: {
    name: 'event_locations',
    columns: {
      id: UUID_KEY,
      userId: TEXT,
      /** Creation order. On the free plan only the location with the lowest position is active. */
      position: INTEGER,
      name: TEXT,
      latitude: REAL,
      longitude: REAL,
      radiusKm: INTEGER,
    },
    associations: { user: belongsTo('User', 'userId') },
  },
  Countdown: {
    name: 'countdowns',
    columns: { userId: TEXT_KEY, itemId: TEXT, releaseKey: TEXT },
    associations: { user: belongsTo('User', 'userId'), item: belongsTo('Item', 'itemId') },
  },
  /** At most one for each user. */
  CalendarSubscription: {
    name: 'calendar_subscriptions',
    columns: { id: UUID_KEY, userId: TEXT, tokenHash: TEXT, createdAt: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** The last exported `content` of a calendar event. `sequence` rises when it changes. */
  CalendarRevision: {
    name: 'calendar_revisions',
    columns: { userId: TEXT_KEY, uid: TEXT_KEY, content: TEXT, sequence: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
};

export type Follow = RowOf<typeof TRACKING_TABLES.Follow>;
export type EpisodeMark = RowOf<typeof TRACKING_TABLES.EpisodeMark>;
export type ItemMark = RowOf<typeof TRACKING_TABLES.ItemMark>;
export type ItemLove = RowOf<typeof TRACKING_TABLES.ItemLove>;
export type EventLocation = RowOf<typeof TRACKING_TABLES.EventLocation>;
