import { DataTypes, type Sequelize } from 'sequelize';

import type { ViewingGroupKind } from '../../lib/social-enums.js';
import { createSerialKey, createTextKey, createUuidKey, type ModelOf } from '../define-model.js';
import type { User } from './accounts.js';
import type { Item } from './catalog.js';

export interface Household {
  id: string;
  name: string;
  joinCode: string;
}

/** The member with the lowest `id` is the owner, so ownership passes on in joining order. */
interface HouseholdMember {
  id: number;
  householdId: string;
  userId: string;
}

interface HouseholdJoinAttempt {
  id: number;
  userId: string;
  attemptedAt: number;
}

/** A viewing group is the set of rows with one `groupId`. */
export interface ViewingGroupMember {
  userId: string;
  itemId: string;
  groupId: string;
  kind: ViewingGroupKind;
  joinedAt: number;
}

/** An invitation to the inviter's group for `itemId`. It is deleted when the inviter leaves. */
interface ReadingInvitation {
  id: string;
  inviterId: string;
  itemId: string;
  inviteeId: string;
  createdAt: number;
}

/** An item that `actorId` followed, for the family alert of `recipientId`. */
export interface FamilyAddition {
  id: number;
  recipientId: string;
  actorId: string;
  itemId: string;
  createdAt: number;
  /** Null until the addition is part of an alert. */
  batchId: number | null;
}

export interface HouseholdModels {
  Household: ModelOf<Household, 'id', { members: (HouseholdMember & { user: User })[] }>;
  HouseholdMember: ModelOf<HouseholdMember, 'id', { user: User; household: Household }>;
  HouseholdJoinAttempt: ModelOf<HouseholdJoinAttempt, 'id'>;
  ViewingGroupMember: ModelOf<ViewingGroupMember, never, { user: User; item: Item }>;
  ReadingInvitation: ModelOf<ReadingInvitation, 'id', { inviter: User; invitee: User; item: Item }>;
  FamilyAddition: ModelOf<FamilyAddition, 'id', { actor: User; recipient: User; item: Item }>;
}

export function defineHouseholdModels(sequelize: Sequelize): HouseholdModels {
  return {
    Household: sequelize.define('households', {
      id: createUuidKey(),
      name: DataTypes.TEXT,
      joinCode: DataTypes.TEXT,
    }),
    HouseholdMember: sequelize.define('household_members', {
      id: createSerialKey(),
      householdId: DataTypes.TEXT,
      userId: DataTypes.TEXT,
    }),
    HouseholdJoinAttempt: sequelize.define('household_join_attempts', {
      id: createSerialKey(),
      userId: DataTypes.TEXT,
      attemptedAt: DataTypes.INTEGER,
    }),
    ViewingGroupMember: sequelize.define('viewing_group_members', {
      userId: createTextKey(),
      itemId: createTextKey(),
      groupId: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      joinedAt: DataTypes.INTEGER,
    }),
    ReadingInvitation: sequelize.define('reading_invitations', {
      id: createUuidKey(),
      inviterId: DataTypes.TEXT,
      itemId: DataTypes.TEXT,
      inviteeId: DataTypes.TEXT,
      createdAt: DataTypes.INTEGER,
    }),
    FamilyAddition: sequelize.define('family_additions', {
      id: createSerialKey(),
      recipientId: DataTypes.TEXT,
      actorId: DataTypes.TEXT,
      itemId: DataTypes.TEXT,
      createdAt: DataTypes.INTEGER,
      batchId: DataTypes.INTEGER,
    }),
  };
}
