import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { ApiError } from '@/lib/api/api-error';
import type { SessionContext } from '@/lib/session/session-context';

import { flushCache, invalidateDroppedUndos, waitForReads } from './cache-updates';
import { trackClockOffset } from './clock-offset';
import { createCommitHistory } from './commit-history';
import { createUndoMutation, type Mutation } from './mutations';
import { listBlockedEntries, type QueueEntry, type Refusal } from './queue-entries';
import {
  appendEntry,
  createQueueStore,
  findNextEntry,
  getMutations,
  type QueueStore,
} from './queue-store';
import { replayEntry } from './replay';
import { createSerialTask } from './serial-task';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

type AcknowledgementListener = (mutations: Mutation[]) => void;

export interface MutationQueue {
  store: QueueStore;
  /** Shows `mutation` at once, and resolves when it is stored, which is before any request. */
  enqueue: (mutation: Mutation) => Promise<void>;
  /** Reverts the `mutation` object that was enqueued: removes it if unsent, or queues an Undo. */
  undo: (mutation: Mutation) => Promise<void>;
  /** Converts an instant of the device's clock to the server's, by which writes are ordered. */
  getServerTime: (deviceTime: number) => number;
  /** Sends the pending entries in order, up to the first that must wait. */
  drain: () => Promise<void>;
  retryFailedEntries: () => Promise<void>;
  /** Also discards the entries that wait for a failed one. */
  discardFailedEntries: () => Promise<void>;
  /** Returns the refusals that the user has not been told about, and forgets them. */
  takeRefusals: () => Refusal[];
  /** Calls `listener` with acknowledged mutations before they leave `store`. Returns `unsubscribe`. */
  subscribeToAcknowledgements: (listener: AcknowledgementListener) => () => void;
  /** Drains now, after each `enqueue`, on reconnect, on foreground and with backoff. Returns `stop`. */
  start: () => () => void;
}

/** Resolves once the account's stored queue is loaded. */
export async function createMutationQueue(context: SessionContext): Promise<MutationQueue> {
  const { clock, errorReporter } = context.services;
  const acknowledgementListeners = new Set<AcknowledgementListener>();
  const commitHistory = createCommitHistory(context);
  const sentIdsByMutation = new WeakMap<Mutation, string>();
  let isStarted = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createQueueStore({
    ...context.storage,
    // A late response to an ended session must not overwrite the queue of the account's next one.
    setItem: (key, value) => (isStarted ? context.storage.setItem(key, value) : undefined),
  });
  await store.persist.rehydrate();

  /** An entry can be undone during any `await` of its commit. */
  function listCurrentMutations(entries: QueueEntry[]): Mutation[] {
    const currentMutations = new Set(getMutations(store.getState()));
    return getMutations({ entries }).filter((mutation) => currentMutations.has(mutation));
  }

  const commitAcknowledgedEntries = createSerialTask(async () => {
    const committed = store.getState().entries.filter((entry) => entry.status === 'acknowledged');
    if (committed.length === 0) return;
    // A read in flight may have been answered before the writes, and would overwrite them.
    await waitForReads(context);
    commitHistory.commitMutations(listCurrentMutations(committed));
    await flushCache(context);
    acknowledgementListeners.forEach((listener) => listener(listCurrentMutations(committed)));
    await store.setState(({ entries }) => ({
      entries: entries.filter((entry) => !committed.includes(entry)),
    }));
  });

  /** Returns the error of the first entry that must wait, if there is one. */
  async function sendEntries(): Promise<ApiError | null> {
    while (isStarted) {
      const entry = findNextEntry(store.getState());
      if (!entry) break;
      sentIdsByMutation.set(entry.mutation, entry.mutationId);
      commitHistory.recordSend(entry.mutation);
      const error = await replayEntry(context, store, entry);
      if (error && isStarted) return error;
      retryCount = 0;
    }
    return null;
  }

  const drain = createSerialTask(async () => {
    clearTimeout(retryTimer);
    const retryError = await sendEntries();
    if (retryError !== store.getState().retryError) await store.setState({ retryError });
    if (retryError) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestDrain, delayMs);
    }
    // Not awaited: it waits for reads in flight, which must not delay the next write.
    commitAcknowledgedEntries().catch(errorReporter.reportError);
  });

  function requestDrain(): void {
    if (isStarted && onlineManager.isOnline()) drain().catch(errorReporter.reportError);
  }

  function getServerTime(deviceTime: number): number {
    return deviceTime + store.getState().clockOffsetMs;
  }

  function createEntry(mutation: Mutation): QueueEntry {
    // A clock that was set back must not let an earlier entry win over this one.
    const previousEntry = store.getState().entries.at(-1);
    const previousTime = previousEntry ? Date.parse(previousEntry.updatedAt) : 0;
    const updatedAt = new Date(Math.max(getServerTime(clock.getNow()), previousTime)).toISOString();
    return {
      mutationId: randomUUID(),
      updatedAt,
      mutation,
      status: 'pending',
      serverErrorCount: 0,
    };
  }

  async function updateEntries(update: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
    try {
      await store.setState(({ entries }) => ({ entries: update(entries) }));
    } finally {
      requestDrain();
    }
  }

  function enqueue(mutation: Mutation): Promise<void> {
    return updateEntries((entries) => appendEntry(entries, createEntry(mutation)));
  }

  async function undo(mutation: Mutation): Promise<void> {
    const mutationId = sentIdsByMutation.get(mutation);
    if (!mutationId) {
      await updateEntries((entries) => entries.filter((entry) => entry.mutation !== mutation));
      return;
    }
    const restoredQueryKeys = commitHistory.revertMutation(mutation);
    await enqueue(createUndoMutation(mutation, mutationId, restoredQueryKeys));
    await flushCache(context);
  }

  return {
    store,
    drain,
    enqueue,
    undo,
    getServerTime,
    retryFailedEntries: () =>
      updateEntries((entries) =>
        entries.map((entry) =>
          entry.status === 'failed' ? { ...entry, status: 'pending' } : entry,
        ),
      ),

    discardFailedEntries() {
      const blockedEntries = listBlockedEntries(store.getState().entries);
      invalidateDroppedUndos(context.queryClient, blockedEntries);
      return updateEntries((entries) => entries.filter((entry) => !blockedEntries.includes(entry)));
    },

    takeRefusals() {
      const { refusals } = store.getState();
      if (refusals.length > 0) store.setState({ refusals: [] });
      invalidateDroppedUndos(
        context.queryClient,
        refusals.map(({ entry }) => entry),
      );
      return refusals;
    },

    subscribeToAcknowledgements(listener) {
      acknowledgementListeners.add(listener);
      return () => acknowledgementListeners.delete(listener);
    },

    start() {
      isStarted = true;
      const unsubscribeOnline = onlineManager.subscribe(requestDrain);
      const unsubscribeFocus = focusManager.subscribe(requestDrain);
      const stopTrackingClock = trackClockOffset(context, store);
      requestDrain();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeOnline();
        unsubscribeFocus();
        stopTrackingClock();
      };
    },
  };
}
