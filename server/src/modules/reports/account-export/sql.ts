import { createJsonBooleanSql } from '../../../database/sql.js';

export interface ExportSection {
  tableName: string;
  /** Selects the rows of `$userId`. Defaults to a match on `user_id`. */
  conditionSql?: string;
  /** For a table with many rows per item, which is read a few items at a time. */
  isChunkedByItem?: boolean;
  /** The SQL of each exported field. The table's alias is `source`. */
  fields: Record<string, string>;
}

function createInstantSql(column: string): string {
  return `strftime('%Y-%m-%dT%H:%M:%fZ', source.${column} / 1000.0, 'unixepoch')`;
}

function createNameSql(column: string): string {
  return `(SELECT display_name FROM users WHERE users.id = source.${column})`;
}

const ITEM_FIELDS = {
  itemId: 'item_id',
  title: '(SELECT title FROM items WHERE items.id = source.item_id)',
};

const TARGET_FIELDS = {
  targetType: 'target_type',
  targetId: 'target_id',
  name: `coalesce((SELECT title FROM items WHERE items.id = target_id),
    (SELECT name FROM creators WHERE creators.id = target_id))`,
};

const SHARING_FIELDS = {
  categories: 'json(categories)',
  isFinishedIncluded: createJsonBooleanSql('is_finished_included'),
};

const createdAt = createInstantSql('created_at');
const updatedAt = createInstantSql('updated_at');
const expiresAt = createInstantSql('expires_at');

const MARK_FIELDS = {
  ...ITEM_FIELDS,
  isDone: createJsonBooleanSql('is_done'),
  markedBy: createNameSql('marked_by_user_id'),
  updatedAt,
};

/** Fields are listed one by one, so that no token and no other person's address is ever exported. */
export const EXPORT_SECTIONS: Record<string, ExportSection> = {
  follows: {
    tableName: 'follows',
    fields: {
      ...TARGET_FIELDS,
      isFollowed: createJsonBooleanSql('is_followed'),
      isMuted: createJsonBooleanSql('is_muted'),
      isPrivate: createJsonBooleanSql('is_private'),
      followedAt: createInstantSql('followed_at'),
      updatedAt,
    },
  },
  episodeMarks: {
    tableName: 'episode_marks',
    isChunkedByItem: true,
    fields: {
      ...MARK_FIELDS,
      episode: `(SELECT json_object('season', season, 'number', number, 'title', title)
        FROM episodes WHERE episodes.id = episode_id)`,
    },
  },
  itemMarks: { tableName: 'item_marks', fields: MARK_FIELDS },
  loves: {
    tableName: 'item_loves',
    fields: { ...ITEM_FIELDS, isLoved: createJsonBooleanSql('is_loved'), updatedAt },
  },
  countdowns: { tableName: 'countdowns', fields: { ...ITEM_FIELDS, release: 'release_key' } },
  eventLocations: {
    tableName: 'event_locations',
    fields: { name: 'name', latitude: 'latitude', longitude: 'longitude', radiusKm: 'radius_km' },
  },
  friends: {
    tableName: 'friendships',
    conditionSql: 'owner_id = $userId',
    fields: {
      name: createNameSql('viewer_id'),
      ...SHARING_FIELDS,
      isTogetherEnabled: createJsonBooleanSql('is_together_enabled'),
      createdAt,
    },
  },
  invites: {
    tableName: 'invites',
    conditionSql: 'inviter_id = $userId',
    fields: { ...SHARING_FIELDS, createdAt, expiresAt, closedAt: createInstantSql('closed_at') },
  },
  recommendations: {
    tableName: 'recommendations',
    conditionSql: `recipient_id = $userId OR (recipient_id, sender_id) IN (
      SELECT viewer_id, owner_id FROM friendships WHERE owner_id = $userId)`,
    fields: {
      ...ITEM_FIELDS,
      sender: createNameSql('sender_id'),
      recipient: createNameSql('recipient_id'),
      note: 'note',
      createdAt,
    },
  },
  feedEvents: {
    tableName: 'feed_events',
    conditionSql: 'actor_id = $userId',
    fields: { kind: 'kind', ...TARGET_FIELDS, createdAt },
  },
  feedReadMarkers: {
    tableName: 'feed_read_markers',
    fields: { seenUntil: createInstantSql('seen_until') },
  },
  blocks: {
    tableName: 'blocks',
    conditionSql: 'blocker_id = $userId',
    fields: { name: createNameSql('blocked_id'), createdAt },
  },
  reports: {
    tableName: 'reports',
    conditionSql: 'reporter_id = $userId',
    fields: { name: createNameSql('target_id'), reason: 'reason', details: 'details', createdAt },
  },
  shareLinks: {
    tableName: 'share_links',
    conditionSql: 'owner_id = $userId',
    fields: {
      categories: 'json(categories)',
      createdAt,
      revokedAt: createInstantSql('revoked_at'),
    },
  },
  households: {
    tableName: 'household_members',
    fields: { name: '(SELECT name FROM households WHERE households.id = household_id)' },
  },
  householdJoinAttempts: {
    tableName: 'household_join_attempts',
    fields: { attemptedAt: createInstantSql('attempted_at') },
  },
  viewingGroups: {
    tableName: 'viewing_group_members',
    fields: { ...ITEM_FIELDS, kind: 'kind', joinedAt: createInstantSql('joined_at') },
  },
  readingInvitations: {
    tableName: 'reading_invitations',
    conditionSql: 'inviter_id = $userId OR invitee_id = $userId',
    fields: {
      ...ITEM_FIELDS,
      inviter: createNameSql('inviter_id'),
      invitee: createNameSql('invitee_id'),
      createdAt,
    },
  },
  // A family alert or email describes other members' follows, which may have become private since.
  alerts: {
    tableName: 'alert_jobs',
    conditionSql: `user_id = $userId AND kind <> 'family'`,
    fields: {
      kind: 'kind',
      title: 'title',
      body: 'body',
      state: 'state',
      sendAt: createInstantSql('send_at'),
    },
  },
  queuedEmails: {
    tableName: 'mail_outbox',
    conditionSql: `user_id = $userId AND list <> 'family'`,
    fields: { list: 'list', subject: `content ->> 'subject'`, releases: `content -> 'releases'` },
  },
  watchPromptAnswers: {
    tableName: 'watch_prompt_answers',
    fields: { alertKey: 'dedupe_key', answeredAt: createInstantSql('answered_at') },
  },
  purchases: {
    tableName: 'purchases',
    fields: {
      period: 'period',
      isActive: createJsonBooleanSql('is_active'),
      isRenewing: createJsonBooleanSql('is_renewing'),
      expiresAt,
    },
  },
  planGrants: { tableName: 'plan_grants', fields: { createdAt } },
  digests: {
    tableName: 'users',
    conditionSql: `id = $userId AND last_digest_date <> ''`,
    fields: { lastDate: 'last_digest_date' },
  },
  exportedCalendarEvents: {
    tableName: 'calendar_revisions',
    fields: { content: 'content', sequence: 'sequence' },
  },
  sessions: { tableName: 'sessions', fields: { expiresAt } },
  devices: {
    tableName: 'devices',
    conditionSql: 'session_token_hash IN (SELECT token_hash FROM sessions WHERE user_id = $userId)',
    fields: {
      hasNotificationPermission: createJsonBooleanSql('has_notification_permission'),
      scheduledAlertKeys: 'json(scheduled_alert_keys)',
    },
  },
  appliedMutations: {
    tableName: 'applied_mutations',
    fields: { appliedAt: createInstantSql('applied_at') },
  },
};

function createFromSql({ tableName, conditionSql = 'user_id = $userId' }: ExportSection): string {
  return `FROM ${tableName} AS source WHERE (${conditionSql})`;
}

export function createSectionItemIdsSql(section: ExportSection): string {
  return `SELECT json_group_array(item_id) AS json
    FROM (SELECT DISTINCT item_id ${createFromSql(section)})`;
}

/** Selects `records`: comma-separated JSON objects, or NULL. A chunked section binds `$itemIds`. */
export function createSectionRecordsSql(section: ExportSection): string {
  const fieldsSql = Object.entries(section.fields).map(([name, sql]) => `'${name}', ${sql}`);
  return `SELECT group_concat(json_object(${fieldsSql.join(', ')})) AS records
    ${createFromSql(section)}
    ${section.isChunkedByItem ? 'AND item_id IN (SELECT value FROM json_each($itemIds))' : ''}`;
}
