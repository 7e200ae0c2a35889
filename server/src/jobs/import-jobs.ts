import { setMaxListeners } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { writeNextBatches } from '../commands/imports/apply-import.js';
import { matchNextEntries } from '../commands/imports/match-import.js';
import type { AppContext } from '../context.js';
import { findRows } from '../database/find-rows.js';
import type { StoredImport } from '../database/models/imports.js';
import { processBatches } from '../lib/batches.js';
import { MINUTE_MS } from '../lib/time.js';
import { pruneImportBatch } from '../modules/imports/records/upload-service.js';
import { createBatchJob, type Job } from './job-runner.js';

/** A user is watching the progress. */
const POLL_INTERVAL_MS = 1000;

interface MatchingRun {
  controller: AbortController;
  completion: Promise<void>;
}

function startRun(context: AppContext, stored: StoredImport, onEnd: () => void): MatchingRun {
  const controller = new AbortController();
  const { signal } = controller;
  // Every request of the import listens to this one signal.
  setMaxListeners(Infinity, signal);
  const completion = processBatches(signal, () => matchNextEntries(context, stored, signal))
    .catch((error: unknown) => {
      context.logger.error({ err: error, importId: stored.id }, 'Import matching failed');
    })
    .finally(onEnd);
  return { controller, completion };
}

/** Imports are matched side by side, so a long one delays no other. A canceled one is aborted. */
const matchImportsJob: Job = {
  name: 'match-imports',
  intervalMs: POLL_INTERVAL_MS,
  async run(context, signal) {
    const runsById = new Map<string, MatchingRun>();
    try {
      do {
        const where = { status: 'matching' };
        const storedImports = await findRows(context.database.models.Import, { where });
        for (const [id, { controller }] of runsById) {
          if (!storedImports.some((stored) => stored.id === id)) controller.abort();
        }
        for (const stored of storedImports.filter(({ id }) => !runsById.has(id))) {
          runsById.set(
            stored.id,
            startRun(context, stored, () => runsById.delete(stored.id)),
          );
        }
        await Promise.race([
          Promise.all([...runsById.values()].map(({ completion }) => completion)),
          setTimeout(POLL_INTERVAL_MS, null, { ref: false }),
        ]);
      } while (runsById.size > 0 && !signal.aborted);
    } finally {
      for (const { controller } of runsById.values()) controller.abort();
      await Promise.all([...runsById.values()].map(({ completion }) => completion));
    }
  },
};

export const importJobs: Job[] = [
  matchImportsJob,
  createBatchJob('apply-imports', POLL_INTERVAL_MS, writeNextBatches),
  createBatchJob('prune-imports', 10 * MINUTE_MS, pruneImportBatch),
];
