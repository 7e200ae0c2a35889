import type { ApiErrorCode } from '@/lib/api/api-error';

import { isFollowAdded, isFollowRemoved, type Mutation } from './mutations';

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

/** Returns the id of the mutation that `entry` undoes, if it is an Undo. */
export function getUndoneId({ mutation }: QueueEntry): string | undefined {
  return mutation.kind === 'undo' ? mutation.undoneMutationId : undefined;
}

/** Returns the failed entries and the pending ones of their targets, which may depend on them. */
export function listBlockedEntries(entries: QueueEntry[]): QueueEntry[] {
  const failedEntries = entries.filter((entry) => entry.status === 'failed');
  const targetIds = new Set(failedEntries.map((entry) => entry.mutation.targetId));
  return entries.filter(
    (entry) => entry.status !== 'acknowledged' && targetIds.has(entry.mutation.targetId),
  );
}

export function listSendableEntries(entries: QueueEntry[]): QueueEntry[] {
  const blockedEntries = new Set(listBlockedEntries(entries));
  return entries.filter((entry) => entry.status === 'pending' && !blockedEntries.has(entry));
}

/** Whether one of `entries` will end a follow that the server has now. */
export function hasPendingUnfollow(entries: QueueEntry[]): boolean {
  const followedIds = new Set<string>();
  for (const { mutation } of listSendableEntries(entries)) {
    if (isFollowAdded(mutation)) followedIds.add(mutation.targetId);
    else if (isFollowRemoved(mutation) && !followedIds.has(mutation.targetId)) return true;
  }
  return false;
}

/** Moves the entries of `targetId` to the end, in their order. */
export function deferTarget(entries: QueueEntry[], targetId: string): QueueEntry[] {
  return [
    ...entries.filter(({ mutation }) => mutation.targetId !== targetId),
    ...entries.filter(({ mutation }) => mutation.targetId === targetId),
  ];
}
