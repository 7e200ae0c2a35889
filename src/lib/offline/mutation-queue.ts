import { focusManager, onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import type { SessionContext } from '@/lib/session/session-context';

import { commitToCache } from './cache-updates';
import type { Mutation } from './mutations';
import {
  appendEntry,
  createQueueStore,
  findNextEntry,
  getMutations,
  type QueueEntry,
  type QueueStore,
  type Refusal,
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
  /** Sends the pending entries in order, up to the first that must wait. */
  drain: () => Promise<void>;
  retryFailedEntries: () => Promise<void>;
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
  let isStarted = false;
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  const store = createQueueStore({
    ...context.storage,
    // A late response to an ended session must not overwrite the queue of the account's next one.
    setItem: (key, value) => (isStarted ? context.storage.setItem(key, value) : undefined),
  });
  await store.persist.rehydrate();

  const commitAcknowledgedEntries = createSerialTask(async () => {
    const committed = store.getState().entries.filter((entry) => entry.status === 'acknowledged');
    if (committed.length === 0) return;
    const mutations = getMutations({ entries: committed });
    await commitToCache(context, mutations);
    acknowledgementListeners.forEach((listener) => listener(mutations));
    await store.setState(({ entries }) => ({
      entries: entries.filter((entry) => !committed.includes(entry)),
    }));
  });

  const drain = createSerialTask(async () => {
    clearTimeout(retryTimer);
    let entry = findNextEntry(store.getState());
    while (entry && isStarted && (await replayEntry(context.client, store, entry))) {
      retryCount = 0;
      entry = findNextEntry(store.getState());
    }
    const isRetrying = entry !== undefined && isStarted;
    if (isRetrying !== store.getState().isRetrying) await store.setState({ isRetrying });
    if (isRetrying) {
      const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryCount++, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestDrain, delayMs);
    }
    // Not awaited: it waits for reads in flight, which must not delay the next write.
    commitAcknowledgedEntries().catch(errorReporter.reportError);
  });

  function requestDrain(): void {
    if (isStarted && onlineManager.isOnline()) drain().catch(errorReporter.reportError);
  }

  function createEntry(mutation: Mutation): QueueEntry {
    // A clock that was set back must not let an earlier entry win over this one.
    const previousEntry = store.getState().entries.at(-1);
    const previousTime = previousEntry ? Date.parse(previousEntry.updatedAt) : 0;
    const updatedAt = new Date(Math.max(clock.getNow(), previousTime)).toISOString();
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

  return {
    store,
    drain,
    enqueue: (mutation) => updateEntries((entries) => appendEntry(entries, createEntry(mutation))),
    retryFailedEntries: () =>
      updateEntries((entries) =>
        entries.map((entry) =>
          entry.status === 'failed' ? { ...entry, status: 'pending' } : entry,
        ),
      ),
    discardFailedEntries: () =>
      updateEntries((entries) => entries.filter((entry) => entry.status !== 'failed')),

    takeRefusals() {
      const { refusals } = store.getState();
      if (refusals.length > 0) store.setState({ refusals: [] });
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
      requestDrain();
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        unsubscribeOnline();
        unsubscribeFocus();
      };
    },
  };
}
