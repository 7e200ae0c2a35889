import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { ApiError } from '@/lib/api/api-error';

import type { Mutation } from './mutations';
import { getUndoneId, listSendableEntries, type QueueEntry, type Refusal } from './queue-entries';
import { migrateQueue } from './queue-migration';

const QUEUE_VERSION = 2;
// The queue is one AsyncStorage row, which Android cannot read back once it exceeds 2 MB.
export const MAX_JSON_LENGTH = 1_000_000;

export interface QueueState {
  entries: QueueEntry[];
  /** Stored until the user has been told, because a refusal can arrive in the background. */
  refusals: Refusal[];
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** Why the next entry waits for another attempt, if it does. It is not stored. */
  retryError: ApiError | null;
}

export type QueueStore = Mutate<StoreApi<QueueState>, [['zustand/persist', unknown]]>;

/** The store is empty until `persist.rehydrate()`. Its `setState` resolves once the state is stored. */
export function createQueueStore(storage: StateStorage): QueueStore {
  return createStore(
    persist((): QueueState => ({ entries: [], refusals: [], clockOffsetMs: 0, retryError: null }), {
      name: 'mutation-queue',
      version: QUEUE_VERSION,
      migrate: migrateQueue,
      storage: createJSONStorage(() => storage),
      partialize: ({ entries, refusals, clockOffsetMs }): unknown => ({
        entries,
        refusals,
        clockOffsetMs,
      }),
      skipHydration: true,
    }),
  );
}

export class QueueFullError extends Error {}

/** An Undo is never refused, because the cache already shows it. */
export function appendEntry(entries: QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const result = [...entries, entry];
  const jsonLength = JSON.stringify(result).length;
  if (jsonLength > MAX_JSON_LENGTH && entry.mutation.kind !== 'undo') {
    throw new QueueFullError(`jsonLength ${jsonLength} exceeds limit ${MAX_JSON_LENGTH}`);
  }
  return result;
}

export function countUnsyncedEntries({ entries }: QueueState): number {
  return entries.filter((entry) => entry.status !== 'acknowledged').length;
}

export function findNextEntry({ entries }: QueueState): QueueEntry | undefined {
  return listSendableEntries(entries)[0];
}

/** Returns the mutations that screens apply, which excludes those that a later entry undoes. */
export function getMutations({ entries }: Pick<QueueState, 'entries'>): Mutation[] {
  const undoneIds = new Set(entries.map(getUndoneId));
  return entries.filter((entry) => !undoneIds.has(entry.mutationId)).map((entry) => entry.mutation);
}
