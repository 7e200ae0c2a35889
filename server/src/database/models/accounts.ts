import { DataTypes, type Model, type Sequelize } from 'sequelize';

import {
  SWITCHABLE_ALERT_KINDS,
  type DigestFrequency,
  type FamilyChannel,
  type Plan,
  type SwitchableAlertKind,
  type Theme,
} from '../../lib/user-enums.js';
import {
  createDefaultedColumn,
  createTextKey,
  createUuidKey,
  type ModelOf,
} from '../define-model.js';

const DEFAULT_ALERT_HOUR = 8;

/** A `nextAlertAt` that is always due. */
export const REPLAN_IN_NEXT_RUN = 0;

export interface User {
  id: string;
  email: string;
  displayName: string | null;
  plan: Plan;
  theme: Theme;
  timeZone: string;
  region: string;
  language: string;
  alertHour: number;
  /** The stored choice. Paid kinds have no effect on the free plan. */
  alertKinds: SwitchableAlertKind[];
  alertHoursByKind: Partial<Record<SwitchableAlertKind, number>>;
  digest: DigestFrequency;
  familyChannel: FamilyChannel;
  isFeedEnabled: boolean;
  /** Whether release alerts that no device has scheduled are emailed. */
  isReleaseEmailEnabled: boolean;
  /** When the alert scheduler next plans this user. */
  nextAlertAt: number;
  /** The local date of the last digest run, or an empty string before the first. */
  lastDigestDate: string;
  createdAt: number;
}

interface SignInToken {
  tokenHash: string;
  email: string;
  expiresAt: number;
}

export interface Session {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

interface SigningKey {
  name: string;
  secret: string;
}

export interface AccountModels {
  User: ModelOf<
    User,
    Exclude<keyof User, 'email' | 'timeZone' | 'region' | 'language' | 'createdAt'>
  >;
  SignInToken: ModelOf<SignInToken>;
  Session: ModelOf<Session, never, { user: Model<User> }>;
  SigningKey: ModelOf<SigningKey>;
}

export function defineAccountModels(sequelize: Sequelize): AccountModels {
  return {
    User: sequelize.define('users', {
      id: createUuidKey(),
      email: DataTypes.TEXT,
      displayName: createDefaultedColumn(DataTypes.TEXT, null),
      plan: createDefaultedColumn(DataTypes.TEXT, 'free'),
      theme: createDefaultedColumn(DataTypes.TEXT, 'dark'),
      timeZone: DataTypes.TEXT,
      region: DataTypes.TEXT,
      language: DataTypes.TEXT,
      alertHour: createDefaultedColumn(DataTypes.INTEGER, DEFAULT_ALERT_HOUR),
      alertKinds: createDefaultedColumn(DataTypes.JSON, SWITCHABLE_ALERT_KINDS),
      alertHoursByKind: createDefaultedColumn(DataTypes.JSON, {}),
      digest: createDefaultedColumn(DataTypes.TEXT, 'off'),
      familyChannel: createDefaultedColumn(DataTypes.TEXT, 'push'),
      isFeedEnabled: createDefaultedColumn(DataTypes.BOOLEAN, true),
      isReleaseEmailEnabled: createDefaultedColumn(DataTypes.BOOLEAN, true),
      nextAlertAt: createDefaultedColumn(DataTypes.INTEGER, REPLAN_IN_NEXT_RUN),
      lastDigestDate: createDefaultedColumn(DataTypes.TEXT, ''),
      createdAt: DataTypes.INTEGER,
    }),
    SignInToken: sequelize.define('sign_in_tokens', {
      tokenHash: createTextKey(),
      email: DataTypes.TEXT,
      expiresAt: DataTypes.INTEGER,
    }),
    Session: sequelize.define('sessions', {
      tokenHash: createTextKey(),
      userId: DataTypes.TEXT,
      expiresAt: DataTypes.INTEGER,
    }),
    SigningKey: sequelize.define('signing_keys', {
      name: createTextKey(),
      secret: DataTypes.TEXT,
    }),
  };
}
