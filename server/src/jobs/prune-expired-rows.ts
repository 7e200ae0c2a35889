import { Op, type Model, type ModelStatic, type WhereOptions } from 'sequelize';

import type { AppContext } from '../context.js';
import type { Models } from '../database/models/index.js';
import { processBatches } from '../lib/batches.js';
import { DAY_MS, HOUR_MS } from '../lib/time.js';
import { MAX_CHANGE_AGE_MS } from '../modules/lists/catalog-changes/queries.js';
import type { Job } from './job-runner.js';

/** A statement has one `OR` term per row, and SQLite allows 1,000. */
const BATCH_SIZE = 500;
/** Longer than any window in which an alert could be planned or listed again. */
const ALERT_RETENTION_MS = 14 * DAY_MS;

/** A row expires `retentionMs` after the instant in its `attribute`. */
interface ExpiryRule {
  modelName: keyof Models;
  attribute: string;
  retentionMs: number;
}

const EXPIRY_RULES: ExpiryRule[] = [
  { modelName: 'SignInToken', attribute: 'expiresAt', retentionMs: 0 },
  { modelName: 'Session', attribute: 'expiresAt', retentionMs: 0 },
  { modelName: 'DeletedAccountSession', attribute: 'expiresAt', retentionMs: 0 },
  { modelName: 'Invite', attribute: 'expiresAt', retentionMs: 0 },
  { modelName: 'HouseholdJoinAttempt', attribute: 'attemptedAt', retentionMs: HOUR_MS },
  { modelName: 'AlertJob', attribute: 'expiresAt', retentionMs: ALERT_RETENTION_MS },
  { modelName: 'WatchPromptAnswer', attribute: 'answeredAt', retentionMs: ALERT_RETENTION_MS },
  { modelName: 'RowChange', attribute: 'expiresAt', retentionMs: 0 },
  { modelName: 'AppliedMutation', attribute: 'appliedAt', retentionMs: 90 * DAY_MS },
  { modelName: 'CatalogChange', attribute: 'createdAt', retentionMs: MAX_CHANGE_AGE_MS },
];

/** Returns the number of deleted rows. */
function pruneBatch(
  { database, clock }: AppContext,
  { modelName, attribute, retentionMs }: ExpiryRule,
): Promise<number> {
  return database.runWriteTransaction(async () => {
    const model: ModelStatic<Model> = database.models[modelName];
    // The `limit` of `destroy` needs a rowid, which some of these tables lack.
    const rows = await model.findAll({
      attributes: [...model.primaryKeyAttributes],
      where: { [attribute]: { [Op.lte]: clock.getNow() - retentionMs } },
      limit: BATCH_SIZE,
    });
    if (rows.length === 0) return 0;
    return model.destroy({ where: { [Op.or]: rows.map((row) => row.where() as WhereOptions) } });
  });
}

export const pruneExpiredRowsJob: Job = {
  name: 'prune-expired-rows',
  intervalMs: HOUR_MS,
  async run(context, signal) {
    for (const rule of EXPIRY_RULES) {
      await processBatches(signal, () => pruneBatch(context, rule));
    }
  },
};
