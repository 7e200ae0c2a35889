import type { Alert } from '../../lib/alert.js';
import type { MailingListName } from '../../lib/user-enums.js';
import type { OutboxMail } from '../../mail/outbox.js';
import {
  addDefault,
  allowNull,
  belongsTo,
  BOOLEAN,
  defineEnum,
  defineJson,
  INTEGER,
  SERIAL_KEY,
  TEXT,
  TEXT_KEY,
  type RowOf,
} from '../table.js';

export const ALERT_TABLES = {
  Device: {
    name: 'devices',
    columns: {
      pushToken: TEXT_KEY,
      sessionTokenHash: TEXT,
      hasNotificationPermission: BOOLEAN,
      scheduledAlertKeys: defineJson<string[]>(),
      releaseDatesByKey: defineJson<Record<string, string>>(),
      syncedAt: INTEGER,
    },
    associations: { session: belongsTo('Session', 'sessionTokenHash') },
  },
  AlertJob: {
    name: 'alert_jobs',
    columns: {
      id: SERIAL_KEY,
      userId: TEXT,
      dedupeKey: TEXT,
      kind: defineEnum<Alert['kind']>(),
      origin: defineEnum<'plan' | 'event'>(),
      state: defineEnum<'queued' | 'sent' | 'failed'>(),
      /** Null once no attempt is left. */
      nextAttemptAt: allowNull(INTEGER),
      sendAt: INTEGER,
      expiresAt: INTEGER,
      localDate: allowNull(TEXT),
      localHour: allowNull(INTEGER),
      itemId: allowNull(TEXT),
      title: TEXT,
      body: TEXT,
      details: defineJson<Alert['details']>(),
      /** By the push token of each device already sent to: whether it had scheduled the alert. */
      receipts: defineJson<Record<string, boolean>>(),
      /** Whether an email has delivered the alert or is about to, so that no device may fetch it. */
      isEmailed: addDefault(BOOLEAN, false),
    },
    associations: { user: belongsTo('User', 'userId') },
  },
  WatchPromptAnswer: {
    name: 'watch_prompt_answers',
    columns: { userId: TEXT_KEY, dedupeKey: TEXT_KEY, answeredAt: INTEGER },
    associations: { user: belongsTo('User', 'userId') },
  },
  /** The only row: how far catalog changes, and the followers of the current one, have been alerted. */
  ChangeAlertCursor: {
    name: 'change_alert_cursor',
    columns: { id: SERIAL_KEY, changeId: INTEGER, userId: TEXT },
  },
  OutboxMail: {
    name: 'mail_outbox',
    columns: {
      id: SERIAL_KEY,
      messageId: TEXT,
      userId: TEXT,
      list: defineEnum<MailingListName>(),
      attemptCount: INTEGER,
      nextAttemptAt: INTEGER,
      content: defineJson<OutboxMail['content']>(),
    },
    associations: { user: belongsTo('User', 'userId') },
  },
};

export type Device = RowOf<typeof ALERT_TABLES.Device>;
export type StoredAlertJob = RowOf<typeof ALERT_TABLES.AlertJob>;
export type StoredOutboxMail = RowOf<typeof ALERT_TABLES.OutboxMail>;
