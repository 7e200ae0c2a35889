import type { ApiClient } from '@/lib/api/api-client';
import { ApiError, isTransientError } from '@/lib/api/api-error';

import { sendMutation } from './mutations';
import type { QueueEntry, QueueStore } from './queue-store';

export const MAX_SERVER_ERROR_COUNT = 5;

async function updateEntry(
  store: QueueStore,
  entry: QueueEntry,
  changes: Partial<QueueEntry>,
): Promise<void> {
  await store.setState(({ entries }) => ({
    entries: entries.map((other) => (other === entry ? { ...entry, ...changes } : other)),
  }));
}

/** An unfollow supersedes a refused follow, which a purchase would otherwise send again. */
async function dropSupersededRefusals(store: QueueStore, { mutation }: QueueEntry): Promise<void> {
  const { refusals } = store.getState();
  if (mutation.kind !== 'follow' || mutation.isFollowed || refusals.length === 0) return;
  await store.setState({
    refusals: refusals.filter(({ entry }) => entry.mutation.targetId !== mutation.targetId),
  });
}

/** Sends `entry` and records the outcome in `store`. Returns false when it must be sent again. */
export async function replayEntry(
  client: ApiClient,
  store: QueueStore,
  entry: QueueEntry,
): Promise<boolean> {
  try {
    await sendMutation(client, entry.mutation, entry);
    await updateEntry(store, entry, { status: 'acknowledged' });
    await dropSupersededRefusals(store, entry);
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!isTransientError(error)) {
      await store.setState(({ entries, refusals }) => ({
        entries: entries.filter((other) => other !== entry),
        refusals: [...refusals, { code: error.code, entry }],
      }));
      return true;
    }
    if (error.status !== 500) return false;

    const serverErrorCount = entry.serverErrorCount + 1;
    const hasFailed = serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    await updateEntry(store, entry, { serverErrorCount, status: hasFailed ? 'failed' : 'pending' });
    return hasFailed;
  }
}
