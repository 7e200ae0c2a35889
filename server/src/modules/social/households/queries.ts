import type { Database } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { HttpError } from '../../../http/errors.js';
import { compareText } from '../../../lib/text.js';
import { listItemLabels } from '../../tracking/items/queries.js';
import { PERSON_JSON_SQL } from '../../accounts/users/queries.js';
import type { Person } from '../../accounts/users/schemas.js';
import { getItemIdsByMemberSet, getMemberSetKey } from './item-queries.js';
import type { HouseholdDetails, MemberSet } from './schemas.js';
import { OWNER_ID_SQL, VISIBLE_MEMBER_IDS_SQL } from './sql.js';

const PREVIEW_ITEM_COUNT = 6;

const HOUSEHOLD_SQL = `
  SELECT json_object('id', households.id, 'name', name, 'joinCode', join_code,
    'members', json_group_array(
      json_patch(${PERSON_JSON_SQL},
        json_object('isOwner', ${createJsonBooleanSql(`users.id = ${OWNER_ID_SQL}`)}))
      ORDER BY members.id)) AS json
  FROM household_members AS members
  JOIN households ON households.id = members.household_id
  JOIN users ON users.id = members.user_id
  WHERE members.user_id IN (${VISIBLE_MEMBER_IDS_SQL})
  GROUP BY members.household_id`;

async function listMemberSets(
  database: Database,
  userId: string,
  members: Person[],
): Promise<MemberSet[]> {
  const itemIdsByKey = await getItemIdsByMemberSet(database, userId);
  const previewIds = Object.values(itemIdsByKey).flatMap((ids) => ids.slice(0, PREVIEW_ITEM_COUNT));
  const labels = await listItemLabels(database, previewIds);
  const labelsById = new Map(labels.map((label) => [label.id, label]));

  function createMemberSet(key: string, kind: MemberSet['kind']): MemberSet {
    const itemIds = itemIdsByKey[key] ?? [];
    return {
      key,
      kind,
      members: members
        .filter(({ id }) => key.includes(id))
        .map(({ id, displayName }) => ({ id, displayName })),
      itemCount: itemIds.length,
      previewItems: itemIds.slice(0, PREVIEW_ITEM_COUNT).flatMap((id) => labelsById.get(id) ?? []),
    };
  }

  const everyoneKey = getMemberSetKey(members.map((member) => member.id));
  const selfKey = getMemberSetKey([userId]);
  const subsets = Object.keys(itemIdsByKey)
    .filter((key) => key !== everyoneKey && key !== selfKey)
    .map((key) => createMemberSet(key, 'subset'))
    .sort(
      (left, right) =>
        right.members.length - left.members.length || compareText(left.key, right.key),
    );
  const everyone = members.length > 1 ? [createMemberSet(everyoneKey, 'everyone')] : [];
  return [...everyone, ...subsets, createMemberSet(selfKey, 'self')];
}

export async function findHousehold(
  database: Database,
  userId: string,
): Promise<HouseholdDetails | null> {
  const household = await database.selectJson<Omit<HouseholdDetails, 'memberSets'> | null>(
    HOUSEHOLD_SQL,
    { userId },
  );
  if (!household) return null;
  return { ...household, memberSets: await listMemberSets(database, userId, household.members) };
}

export async function getHousehold(database: Database, userId: string): Promise<HouseholdDetails> {
  const household = await findHousehold(database, userId);
  if (!household) throw new HttpError('not_found', `User ${userId} has no household`);
  return household;
}

export async function getOwnedHousehold(
  database: Database,
  userId: string,
): Promise<HouseholdDetails> {
  const household = await getHousehold(database, userId);
  if (!household.members.some((member) => member.id === userId && member.isOwner)) {
    throw new HttpError('forbidden', `User ${userId} is not the owner of their household`);
  }
  return household;
}
