import type { Database } from '../../../database/database.js';
import { HttpError } from '../../../http/errors.js';
import { ITEM_LABEL_JSON_SQL } from '../../tracking/items/sql.js';
import { createHasBlockSql } from '../moderation/sql.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import type { ReadingOverview } from './reading-schemas.js';
import { GROUP_MEMBERS_JSON_SQL } from './sql.js';

const MAX_LIST_LENGTH = 100;

interface ReceivedInvitation {
  itemId: string;
  groupId: string;
  memberCount: number;
}

/** Selects the invitations to `$userId`, except to a group with a member whom a block hides. */
const RECEIVED_INVITATIONS_SQL = `
  SELECT invitations.*, inviters.group_id, count(*) AS member_count
  FROM reading_invitations AS invitations
  CROSS JOIN viewing_group_members AS inviters
    ON inviters.user_id = invitations.inviter_id AND inviters.item_id = invitations.item_id
  CROSS JOIN viewing_group_members AS members ON members.group_id = inviters.group_id
  WHERE invitations.invitee_id = $userId
  GROUP BY invitations.id HAVING NOT max(${createHasBlockSql('$userId', 'members.user_id')})`;

const READING_OVERVIEW_SQL = `
  SELECT json_object(
    'invitations', (
      SELECT json_group_array(json_object('id', page.id, 'inviter', ${PERSON_JSON_SQL},
        'item', ${ITEM_LABEL_JSON_SQL}, 'memberCount', page.member_count))
      FROM (${RECEIVED_INVITATIONS_SQL} ORDER BY created_at DESC LIMIT ${MAX_LIST_LENGTH}) AS page
      CROSS JOIN users ON users.id = page.inviter_id
      CROSS JOIN items ON items.id = page.item_id),
    'groups', (
      SELECT json_group_array(
        json_object('item', ${ITEM_LABEL_JSON_SQL}, 'members', ${GROUP_MEMBERS_JSON_SQL}))
      FROM (
        SELECT item_id FROM viewing_group_members WHERE user_id = $userId AND kind = 'read'
        ORDER BY joined_at DESC LIMIT ${MAX_LIST_LENGTH}) AS page
      CROSS JOIN items ON items.id = page.item_id)) AS json`;

export function getReadingOverview(database: Database, userId: string): Promise<ReadingOverview> {
  return database.selectJson(READING_OVERVIEW_SQL, { userId });
}

export async function getReceivedInvitation(
  database: Database,
  userId: string,
  invitationId: string,
): Promise<ReceivedInvitation> {
  const [invitation] = await database.selectRows<ReceivedInvitation>(
    `SELECT item_id AS itemId, group_id AS groupId, member_count AS memberCount
     FROM (${RECEIVED_INVITATIONS_SQL}) WHERE id = $invitationId`,
    { userId, invitationId },
  );
  if (!invitation) throw new HttpError('not_found', `No reading invitation has id ${invitationId}`);
  return invitation;
}
