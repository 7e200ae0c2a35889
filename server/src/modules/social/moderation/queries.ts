import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import { formatInstant } from '../../../lib/time.js';
import { PERSON_ATTRIBUTES, presentPerson, sortPeople } from '../../accounts/users/person.js';
import type { Person } from '../../accounts/users/schemas.js';

/** Returns a test for a block, in either direction, between one of `userIds` and any other user. */
export async function loadBlockPredicate(
  database: Database,
  userIds: string[],
): Promise<(userId: string, otherId: string) => boolean> {
  const blocks = await database.models.Block.findAll({
    where: { [Op.or]: [{ blockerId: userIds }, { blockedId: userIds }] },
    raw: true,
  });
  const keys = new Set(blocks.map(({ blockerId, blockedId }) => `${blockerId}/${blockedId}`));
  return (userId, otherId) => keys.has(`${userId}/${otherId}`) || keys.has(`${otherId}/${userId}`);
}

export async function hasBlockBetween(
  { models }: Database,
  userIds: [string, string],
): Promise<boolean> {
  return (await models.Block.count({ where: { blockerId: userIds, blockedId: userIds } })) > 0;
}

export async function listBlockedUsers(database: Database, blockerId: string): Promise<Person[]> {
  const blocks = await database.models.Block.findAll({
    where: { blockerId },
    include: { association: 'blocked', attributes: PERSON_ATTRIBUTES },
  });
  return sortPeople(blocks.map(({ blocked }) => presentPerson(blocked)));
}

/** Returns the newest `limit` reports. They hold email addresses, so no route may return them. */
export async function listReports(database: Database, limit: number): Promise<object[]> {
  const reports = await database.models.Report.findAll({
    include: ['reporter', 'target'],
    order: [['createdAt', 'DESC']],
    limit,
  });
  return reports.map(({ createdAt, reason, details, reporter, target }) => ({
    createdAt: formatInstant(createdAt).replace(/\.\d+Z$/, 'Z'),
    reason,
    details,
    reporterEmail: reporter.email,
    targetEmail: target.email,
    targetName: target.displayName,
  }));
}
