import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import { HttpError } from '../../../http/errors.js';
import { DAY_MS } from '../../../lib/time.js';
import { hasAccount } from '../../accounts/users/queries.js';
import type { ReportRequest } from './schemas.js';

const MAX_REPORTS_PER_DAY = 20;

function assertOtherUser(userId: string, targetId: string): void {
  if (userId === targetId) {
    throw new HttpError('invalid_request', `Target user ${targetId} is the signed-in user`);
  }
}

/** Returns whether `blockedId` has an account. An error for an unknown id would reveal that. */
export async function insertBlock(
  { database, clock }: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<boolean> {
  assertOtherUser(blockerId, blockedId);
  if (!(await hasAccount(database, blockedId))) return false;
  await database.models.Block.bulkCreate([{ blockerId, blockedId, createdAt: clock.getNow() }], {
    ignoreDuplicates: true,
  });
  return true;
}

export async function unblockUser(
  { database }: AppContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  const rowCount = await database.runWriteTransaction(() =>
    database.models.Block.destroy({ where: { blockerId, blockedId } }),
  );
  if (rowCount === 0) throw new HttpError('not_found', `No blocked user has id ${blockedId}`);
}

/**
 * Needs no current friendship, so that ending one does not prevent a report. Equal reports within a
 * day are stored once.
 */
export async function reportUser(
  { database, clock }: AppContext,
  reporterId: string,
  { userId: targetId, reason, details }: ReportRequest,
): Promise<void> {
  assertOtherUser(reporterId, targetId);
  const createdAt = clock.getNow();
  await database.runWriteTransaction(async () => {
    const { Report } = database.models;
    const recentFilter = { reporterId, createdAt: { [Op.gt]: createdAt - DAY_MS } };
    const reportCount = await Report.count({ where: recentFilter });
    if (reportCount >= MAX_REPORTS_PER_DAY) {
      throw new HttpError(
        'rate_limited',
        `reportCount has reached the daily limit ${MAX_REPORTS_PER_DAY}`,
      );
    }
    if (!(await hasAccount(database, targetId))) return;
    if ((await Report.count({ where: { ...recentFilter, targetId, reason, details } })) > 0) return;
    await Report.create({ reporterId, targetId, reason, details, createdAt });
  });
}
