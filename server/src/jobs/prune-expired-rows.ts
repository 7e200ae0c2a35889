import { Op } from 'sequelize';

import { DAY_MS, HOUR_MS } from '../lib/time.js';
import type { Job } from './job-runner.js';

const APPLIED_MUTATION_RETENTION_MS = 90 * DAY_MS;

export const pruneExpiredRowsJob: Job = {
  name: 'prune-expired-rows',
  intervalMs: HOUR_MS,
  async run({ database, clock }) {
    const { SignInToken, Session, Invite, AppliedMutation } = database.models;
    const now = clock.getNow();
    await database.runWriteTransaction(async () => {
      await SignInToken.destroy({ where: { expiresAt: { [Op.lte]: now } } });
      await Session.destroy({ where: { expiresAt: { [Op.lte]: now } } });
      await Invite.destroy({ where: { expiresAt: { [Op.lte]: now } } });
      await AppliedMutation.destroy({
        where: { appliedAt: { [Op.lte]: now - APPLIED_MUTATION_RETENTION_MS } },
      });
    });
  },
};
