import { setTimeout } from 'node:timers/promises';

import type { AppContext } from '../context.js';
import { DAY_MS } from '../lib/time.js';
import {
  findTarget,
  resolveMergedId,
  type CatalogTarget,
} from '../modules/catalog/storage/queries.js';
import { refreshTarget } from './refresh-target.js';

const FIRST_FETCH_TIMEOUT_MS = 6000;
const STALE_FETCH_TIMEOUT_MS = 1500;
/** Older details are fetched again, but only from providers whose schedule is due or absent. */
const MAX_DETAILS_AGE_MS = 2 * DAY_MS;

export function hasFreshDetails(fetchedAt: number | null, now: number): boolean {
  return fetchedAt !== null && now - fetchedAt < MAX_DETAILS_AGE_MS;
}

/**
 * Fetches the details of `target` if they are missing or stale; call it outside any transaction.
 * A fetch that outlasts the timeout finishes in the background. Returns the target to use from
 * here on, which differs from `target` when that has been merged into another.
 */
export async function ensureDetails(
  context: AppContext,
  target: CatalogTarget,
  userId: string,
): Promise<CatalogTarget> {
  const { database, clock } = context;
  const stored = await findTarget(database, target);
  const fetchedAt = stored?.detailsFetchedAt ?? null;
  if (hasFreshDetails(fetchedAt, clock.getNow())) return target;

  await Promise.race([
    refreshTarget(context, target, { priority: 'interactive', userId }),
    setTimeout(fetchedAt === null ? FIRST_FETCH_TIMEOUT_MS : STALE_FETCH_TIMEOUT_MS, null, {
      ref: false,
    }),
  ]);
  return { ...target, id: await resolveMergedId(database, target.id) };
}
