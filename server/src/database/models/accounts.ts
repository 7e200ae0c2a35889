import type { VerifiedPurchase } from '../../billing/purchase-verifier.js';
import {
  DEFAULT_RELEASE_PREFERENCES,
  type ReleasePreferences,
} from '../../lib/release-preferences.js';
import {
  SWITCHABLE_ALERT_KINDS,
  type DigestFrequency,
  type FamilyChannel,
  type Plan,
  type SwitchableAlertKind,
  type Theme,
} from '../../lib/user-enums.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineJson,
  INTEGER,
  TEXT,
  TEXT_KEY,
  UUID_KEY,
  type RowOf,
} from '../table.js';

const DEFAULT_ALERT_HOUR = 8;

/** A `nextAlertAt` that is always due. */
export const REPLAN_IN_NEXT_RUN = 0;

export const ACCOUNT_TABLES = {
  User: {
    name: 'users',
    columns: {
      id: UUID_KEY,
      /** Null for a managed user: a household member without an account, who cannot sign in. */
      email: allowNull(TEXT),
      displayName: addDefault(allowNull(TEXT), null),
      plan: addDefault(defineEnum<Plan>(), 'free'),
      theme: addDefault(defineEnum<Theme>(), 'dark'),
      timeZone: TEXT,
      region: TEXT,
      language: TEXT,
      releasePreferences: addDefault(defineJson<ReleasePreferences>(), DEFAULT_RELEASE_PREFERENCES),
      alertHour: addDefault(INTEGER, DEFAULT_ALERT_HOUR),
      /** The stored choice. Paid kinds have no effect on the free plan. */
      alertKinds: addDefault(defineJson<SwitchableAlertKind[]>(), SWITCHABLE_ALERT_KINDS),
      alertHoursByKind: addDefault(defineJson<Partial<Record<SwitchableAlertKind, number>>>(), {}),
      digest: addDefault(defineEnum<DigestFrequency>(), 'off'),
      familyChannel: addDefault(defineEnum<FamilyChannel>(), 'push'),
      isFeedEnabled: addDefault(BOOLEAN, true),
      /** Whether release alerts that no device has scheduled are emailed. */
      isReleaseEmailEnabled: addDefault(BOOLEAN, true),
      /** True from the first sign-in until the user completes or hides the setup steps. */
      isSetupPending: addDefault(BOOLEAN, false),
      /** Outlives the rows of an import, which expire. */
      hasImported: addDefault(BOOLEAN, false),
      /** When the alert scheduler next plans this user. */
      nextAlertAt: addDefault(INTEGER, REPLAN_IN_NEXT_RUN),
      /** The local date of the last digest run, or an empty string before the first. */
      lastDigestDate: addDefault(TEXT, ''),
      createdAt: INTEGER,
    },
  },
  SignInToken: {
    name: 'sign_in_tokens',
    columns: { tokenHash: TEXT_KEY, email: TEXT, expiresAt: INTEGER },
  },
  Session: {
    name: 'sessions',
    columns: { tokenHash: TEXT_KEY, userId: TEXT, expiresAt: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** Lets a device learn that its account is gone. It names no user. */
  DeletedAccountSession: {
    name: 'deleted_account_sessions',
    columns: { tokenHash: TEXT_KEY, expiresAt: INTEGER },
  },
  SigningKey: {
    name: 'signing_keys',
    columns: { name: TEXT_KEY, secret: TEXT },
  },
  Purchase: {
    name: 'purchases',
    columns: {
      id: TEXT_KEY,
      userId: TEXT,
      receipt: TEXT,
      period: defineEnum<VerifiedPurchase['period']>(),
      expiresAt: INTEGER,
      isRenewing: BOOLEAN,
      /** As of the last verification, so it stays true past `expiresAt` while the store is unreachable. */
      isActive: BOOLEAN,
      /** When an active purchase is next verified. */
      verifyAt: INTEGER,
    },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** The paid plan as given by the operator, independent of any purchase. */
  PlanGrant: {
    name: 'plan_grants',
    columns: { userId: TEXT_KEY, createdAt: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
};

export type User = RowOf<typeof ACCOUNT_TABLES.User>;
export type Purchase = RowOf<typeof ACCOUNT_TABLES.Purchase>;
