import type { AppContext } from '../context.js';
import { upsertRows } from '../database/upsert-rows.js';
import { HttpError } from '../http/errors.js';
import { DAY_MS } from '../lib/time.js';
import type { Viewer } from '../lib/viewer.js';
import { findServicesFetchedAt, listRegionServices } from '../modules/catalog/streaming/queries.js';
import type { StreamingService } from '../modules/catalog/streaming/schemas.js';
import { callProviders, rejectOnAbort } from './provider-calls.js';

const MAX_LIST_AGE_MS = 7 * DAY_MS;
const FETCH_TIMEOUT_MS = 6000;

/** Returns false if a provider failed. */
async function refreshStreamingServices(
  context: AppContext,
  { region, userId, now }: Viewer,
): Promise<boolean> {
  const { database, catalogProviders } = context;
  const signal = AbortSignal.timeout(FETCH_TIMEOUT_MS);
  const { values, failedProviders } = await callProviders(
    context,
    catalogProviders,
    async (provider) => {
      const answer = provider.listStreamingServices?.(region, {
        priority: 'interactive',
        userId,
        signal,
      });
      return answer ? rejectOnAbort(answer, signal) : null;
    },
  );
  const rows = values
    .flat()
    .map((service, position) => ({ ...service, region, position, fetchedAt: now }));
  if (rows.length > 0) {
    await database.runWriteTransaction(() => upsertRows(database.models.StreamingService, rows));
  }
  return failedProviders.length === 0;
}

/**
 * Returns the streaming services of the viewer's region, fetching a missing or stale list first.
 * The list is empty if no configured provider has one.
 */
export async function ensureStreamingServices(
  context: AppContext,
  viewer: Viewer,
): Promise<StreamingService[]> {
  const { region, now } = viewer;
  const fetchedAt = await findServicesFetchedAt(context.database, region);
  if (fetchedAt === null || now - fetchedAt > MAX_LIST_AGE_MS) {
    const isRefreshed = await refreshStreamingServices(context, viewer);
    if (!isRefreshed && fetchedAt === null) {
      throw new HttpError(
        'services_unavailable',
        `No provider listed the services of region ${region}`,
      );
    }
  }
  return listRegionServices(context.database, region);
}
