import { Op } from 'sequelize';

import type { AppContext } from '../../../context.js';
import { groupBy, splitIntoChunks } from '../../../lib/collections.js';
import type { ImportContents } from '../../../lib/import-types.js';
import { HOUR_MS } from '../../../lib/time.js';
import type { ParsedEntry, ParsedUpload } from '../parsing/entry-collector.js';
import { IMPORT_RETENTION_MS, PRUNED_EXPIRES_AT } from './policy.js';

// These keep a transaction short, because other users' writes wait for it.
const ROWS_PER_TRANSACTION = 100;
const EPISODES_PER_TRANSACTION = 2000;

/** Removes what an upload that was killed while `storing` has left. */
const STORING_RETENTION_MS = HOUR_MS;

function describeContents({ sources, entries }: ParsedUpload): ImportContents {
  const entriesByCategory = groupBy(entries, ({ fields }) => fields.category);
  return {
    sources,
    entryCount: entries.length,
    episodeCount: entries.reduce((sum, { episodes }) => sum + episodes.length, 0),
    categoryCounts: Object.fromEntries(
      [...entriesByCategory].flatMap(([category, rows]) =>
        category ? [[category, rows.length]] : [],
      ),
    ),
  };
}

function* splitIntoBatches(entries: ParsedEntry[]): Generator<ParsedEntry[]> {
  let batch: ParsedEntry[] = [];
  let episodeCount = 0;
  for (const entry of entries) {
    batch.push(entry);
    episodeCount += entry.episodes.length;
    if (batch.length < ROWS_PER_TRANSACTION && episodeCount < EPISODES_PER_TRANSACTION) continue;
    yield batch;
    batch = [];
    episodeCount = 0;
  }
  yield batch;
}

/** Stores `upload` as an import that the matching job takes up, and returns its id. */
export async function storeUpload(
  { database, clock }: AppContext,
  userId: string,
  upload: ParsedUpload,
): Promise<string> {
  const createdAt = clock.getNow();
  const { id: importId } = await database.runWriteTransaction(() =>
    database.models.Import.create({
      userId,
      status: 'storing',
      contents: describeContents(upload),
      createdAt,
      expiresAt: createdAt + STORING_RETENTION_MS,
    }),
  );
  for (const batch of splitIntoBatches(upload.entries)) {
    const rows = batch.map((entry) => ({
      ...entry,
      importId,
      episodeCount: entry.episodes.length,
    }));
    await database.runWriteTransaction(() => database.models.ImportEntry.bulkCreate(rows));
  }
  for (const batch of splitIntoChunks(upload.problems, ROWS_PER_TRANSACTION)) {
    const rows = batch.map((problem) => ({ ...problem, importId }));
    await database.runWriteTransaction(() => database.models.ImportProblem.bulkCreate(rows));
  }
  await database.runWriteTransaction(() =>
    database.models.Import.update(
      { status: 'matching', expiresAt: createdAt + IMPORT_RETENTION_MS },
      { where: { id: importId } },
    ),
  );
  return importId;
}

/**
 * Deletes some entries of an expired import, and at last the import. An applied one keeps its own
 * row, as the record that the user has imported. Returns the number of changed rows.
 */
export function pruneImportBatch({ database, clock }: AppContext): Promise<number> {
  return database.runWriteTransaction(async () => {
    const { Import, ImportEntry, ImportProblem } = database.models;
    const expired = await Import.findOne({ where: { expiresAt: { [Op.lte]: clock.getNow() } } });
    if (!expired) return 0;

    const isApplied = expired.status === 'applied';
    if (!isApplied) await expired.update({ status: 'canceled' });
    const where = { importId: expired.id };
    const entryCount = await ImportEntry.destroy({ where, limit: ROWS_PER_TRANSACTION });
    if (entryCount > 0) return entryCount;

    await ImportProblem.destroy({ where });
    await (isApplied ? expired.update({ expiresAt: PRUNED_EXPIRES_AT }) : expired.destroy());
    return 1;
  });
}
