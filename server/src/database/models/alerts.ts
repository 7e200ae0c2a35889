import { DataTypes, type Sequelize } from 'sequelize';

import type { Alert } from '../../lib/alert.js';
import type { MailingListName } from '../../lib/user-enums.js';
import { createSerialKey, createTextKey, type ModelOf } from '../define-model.js';
import type { Session, User } from './accounts.js';

export interface Device {
  pushToken: string;
  sessionTokenHash: string;
  hasNotificationPermission: boolean;
  scheduledAlertKeys: string[];
}

export interface StoredAlertJob extends Alert {
  id: number;
  origin: 'plan' | 'event';
  state: 'queued' | 'sent' | 'failed';
  /** Null once no attempt is left. */
  nextAttemptAt: number | null;
  /** By the push token of each device already sent to: whether it had scheduled the alert. */
  receipts: Record<string, boolean>;
}

interface WatchPromptAnswer {
  userId: string;
  dedupeKey: string;
  answeredAt: number;
}

/** The only row: how far catalog changes, and the followers of the current one, have been alerted. */
interface ChangeAlertCursor {
  id: number;
  changeId: number;
  userId: string;
}

export interface StoredOutboxMail {
  id: number;
  messageId: string;
  userId: string;
  list: MailingListName;
  attemptCount: number;
  nextAttemptAt: number;
  content: object;
}

export interface AlertModels {
  Device: ModelOf<Device, never, { session: Session }>;
  AlertJob: ModelOf<StoredAlertJob, 'id', { user: User }>;
  WatchPromptAnswer: ModelOf<WatchPromptAnswer>;
  ChangeAlertCursor: ModelOf<ChangeAlertCursor>;
  OutboxMail: ModelOf<StoredOutboxMail, 'id', { user: User }>;
}

export function defineAlertModels(sequelize: Sequelize): AlertModels {
  return {
    Device: sequelize.define('devices', {
      pushToken: createTextKey(),
      sessionTokenHash: DataTypes.TEXT,
      hasNotificationPermission: DataTypes.BOOLEAN,
      scheduledAlertKeys: DataTypes.JSON,
    }),
    AlertJob: sequelize.define('alert_jobs', {
      id: createSerialKey(),
      userId: DataTypes.TEXT,
      dedupeKey: DataTypes.TEXT,
      kind: DataTypes.TEXT,
      origin: DataTypes.TEXT,
      state: DataTypes.TEXT,
      nextAttemptAt: DataTypes.INTEGER,
      sendAt: DataTypes.INTEGER,
      expiresAt: DataTypes.INTEGER,
      localDate: DataTypes.TEXT,
      localHour: DataTypes.INTEGER,
      itemId: DataTypes.TEXT,
      title: DataTypes.TEXT,
      body: DataTypes.TEXT,
      details: DataTypes.JSON,
      receipts: DataTypes.JSON,
    }),
    WatchPromptAnswer: sequelize.define('watch_prompt_answers', {
      userId: createTextKey(),
      dedupeKey: createTextKey(),
      answeredAt: DataTypes.INTEGER,
    }),
    ChangeAlertCursor: sequelize.define('change_alert_cursor', {
      id: createSerialKey(),
      changeId: DataTypes.INTEGER,
      userId: DataTypes.TEXT,
    }),
    OutboxMail: sequelize.define('mail_outbox', {
      id: createSerialKey(),
      messageId: DataTypes.TEXT,
      userId: DataTypes.TEXT,
      list: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      nextAttemptAt: DataTypes.INTEGER,
      content: DataTypes.JSON,
    }),
  };
}
