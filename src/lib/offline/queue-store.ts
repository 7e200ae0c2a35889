import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type Mutate, type StoreApi } from 'zustand/vanilla';

import type { ApiErrorCode } from '@/lib/api/api-error';

import type { Mutation } from './mutations';

const QUEUE_VERSION = 1;
// The queue is one AsyncStorage row, which Android cannot read back once it exceeds 2 MB.
export const MAX_JSON_LENGTH = 1_000_000;

export interface QueueEntry {
  mutationId: string;
  updatedAt: string;
  mutation: Mutation;
  /**
   * `failed` waits for the user to retry or discard it. `acknowledged` is on the server but not yet
   * in the stored query cache, so screens still apply it.
   */
  status: 'pending' | 'failed' | 'acknowledged';
  serverErrorCount: number;
}

export interface Refusal {
  code: ApiErrorCode;
  entry: QueueEntry;
}

export interface QueueState {
  entries: QueueEntry[];
  /** Stored until the user has been told, because a refusal can arrive in the background. */
  refusals: Refusal[];
  /** True while the next entry waits for another attempt. It is not stored. */
  isRetrying: boolean;
}

export type QueueStore = Mutate<StoreApi<QueueState>, [['zustand/persist', unknown]]>;

/** The store is empty until `persist.rehydrate()`. Its `setState` resolves once the state is stored. */
export function createQueueStore(storage: StateStorage): QueueStore {
  return createStore(
    persist((): QueueState => ({ entries: [], refusals: [], isRetrying: false }), {
      name: 'mutation-queue',
      version: QUEUE_VERSION,
      storage: createJSONStorage(() => storage),
      partialize: ({ entries, refusals }): unknown => ({ entries, refusals }),
      skipHydration: true,
    }),
  );
}

export class QueueFullError extends Error {}

export function appendEntry(entries: QueueEntry[], entry: QueueEntry): QueueEntry[] {
  const result = [...entries, entry];
  const jsonLength = JSON.stringify(result).length;
  if (jsonLength > MAX_JSON_LENGTH) {
    throw new QueueFullError(`jsonLength ${jsonLength} exceeds limit ${MAX_JSON_LENGTH}`);
  }
  return result;
}

export function countUnsyncedEntries({ entries }: QueueState): number {
  return entries.filter((entry) => entry.status !== 'acknowledged').length;
}

/** Skips the entries of a target that has a failed one, because they may depend on it. */
export function findNextEntry({ entries }: QueueState): QueueEntry | undefined {
  const failedEntries = entries.filter((entry) => entry.status === 'failed');
  const blockedTargetIds = new Set(failedEntries.map((entry) => entry.mutation.targetId));
  return entries.find(
    (entry) => entry.status === 'pending' && !blockedTargetIds.has(entry.mutation.targetId),
  );
}

export function getMutations({ entries }: Pick<QueueState, 'entries'>): Mutation[] {
  return entries.map((entry) => entry.mutation);
}
