import type { ViewingGroupKind } from '../../lib/social-enums.js';
import {
  allowNull,
  belongsTo,
  defineEnum,
  hasMany,
  INTEGER,
  SERIAL_KEY,
  TEXT,
  TEXT_KEY,
  UUID_KEY,
  type RowOf,
} from '../table.js';

export const HOUSEHOLD_TABLES = {
  Household: {
    name: 'households',
    columns: { id: UUID_KEY, name: TEXT, joinCode: TEXT },
    associations: { members: hasMany('HouseholdMember', 'householdId') },
  },
  /** The account with the lowest `id` is the owner, so ownership passes on in joining order. */
  HouseholdMember: {
    name: 'household_members',
    columns: { id: SERIAL_KEY, householdId: TEXT, userId: TEXT },
    associations: {
      household: belongsTo('Household', 'householdId'),
      /** The members of the same household, this one included. */
      peers: { ...hasMany('HouseholdMember', 'householdId'), sourceKey: 'householdId' },
      user: belongsTo('User', 'userId'),
    },
  },
  HouseholdJoinAttempt: {
    name: 'household_join_attempts',
    columns: { id: SERIAL_KEY, userId: TEXT, attemptedAt: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** A viewing group is the set of rows with one `groupId`. */
  ViewingGroupMember: {
    name: 'viewing_group_members',
    columns: {
      userId: TEXT_KEY,
      itemId: TEXT_KEY,
      groupId: TEXT,
      kind: defineEnum<ViewingGroupKind>(),
      joinedAt: INTEGER,
    },
    associations: { user: belongsTo('User', 'userId'), item: belongsTo('Item', 'itemId') },
  },
  /** An invitation to the inviter's group for `itemId`. It is deleted when the inviter leaves. */
  ReadingInvitation: {
    name: 'reading_invitations',
    columns: {
      id: UUID_KEY,
      inviterId: TEXT,
      itemId: TEXT,
      inviteeId: TEXT,
      createdAt: INTEGER,
    },
    associations: {
      inviter: belongsTo('User', 'inviterId'),
      invitee: belongsTo('User', 'inviteeId'),
      item: belongsTo('Item', 'itemId'),
    },
  },
  /** An item that `actorId` followed, for the family alert of `recipientId`. */
  FamilyAddition: {
    name: 'family_additions',
    columns: {
      id: SERIAL_KEY,
      recipientId: TEXT,
      actorId: TEXT,
      itemId: TEXT,
      createdAt: INTEGER,
      /** Null until the addition is part of an alert. */
      batchId: allowNull(INTEGER),
    },
    associations: {
      actor: belongsTo('User', 'actorId'),
      recipient: belongsTo('User', 'recipientId'),
      item: belongsTo('Item', 'itemId'),
    },
  },
};

export type Household = RowOf<typeof HOUSEHOLD_TABLES.Household>;
export type ViewingGroupMember = RowOf<typeof HOUSEHOLD_TABLES.ViewingGroupMember>;
export type FamilyAddition = RowOf<typeof HOUSEHOLD_TABLES.FamilyAddition>;
