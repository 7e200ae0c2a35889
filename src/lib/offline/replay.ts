import { ApiError, isTransientError, type ApiErrorCode } from '@/lib/api/api-error';
import type { SessionContext } from '@/lib/session/session-context';

import { invalidateDroppedUndos } from './cache-updates';
import { isFollowRemoved, sendMutation } from './mutations';
import { deferTarget, getUndoneId, hasPendingUnfollow, type QueueEntry } from './queue-entries';
import type { QueueState, QueueStore } from './queue-store';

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
  if (!isFollowRemoved(mutation) || refusals.length === 0) return;
  await store.setState({
    refusals: refusals.filter(({ entry }) => entry.mutation.targetId !== mutation.targetId),
  });
}

function listUndoEntries(entries: QueueEntry[], { mutationId }: QueueEntry): QueueEntry[] {
  return entries.filter((entry) => getUndoneId(entry) === mutationId);
}

function applyRefusal(
  { entries, refusals }: QueueState,
  entry: QueueEntry,
  code: ApiErrorCode,
): Partial<QueueState> {
  const otherEntries = entries.filter((other) => other !== entry);
  const [undoEntry] = listUndoEntries(entries, entry);
  if (undoEntry) return { entries: otherEntries.filter((other) => other !== undoEntry) };
  if (code === 'follow_limit_reached' && hasPendingUnfollow(entries)) {
    return { entries: deferTarget(entries, entry.mutation.targetId) };
  }
  return { entries: otherEntries, refusals: [...refusals, { code, entry }] };
}

/** Sends `entry` and records the outcome in `store`. Returns the error if the queue must wait. */
export async function replayEntry(
  { client, queryClient }: SessionContext,
  store: QueueStore,
  entry: QueueEntry,
): Promise<ApiError | null> {
  try {
    await sendMutation(client, entry.mutation, entry);
    await updateEntry(store, entry, { status: 'acknowledged' });
    await dropSupersededRefusals(store, entry);
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!isTransientError(error)) {
      const undoEntries = listUndoEntries(store.getState().entries, entry);
      await store.setState((state) => applyRefusal(state, entry, error.code));
      invalidateDroppedUndos(queryClient, undoEntries);
      return null;
    }
    if (error.status !== 500) return error;

    const serverErrorCount = entry.serverErrorCount + 1;
    const hasFailed = serverErrorCount >= MAX_SERVER_ERROR_COUNT;
    await updateEntry(store, entry, { serverErrorCount, status: hasFailed ? 'failed' : 'pending' });
    return hasFailed ? null : error;
  }
}
