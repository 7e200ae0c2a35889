import { upgradeResponse } from './cache-migration';
import { createUndoMutation, type Mutation } from './mutations';
import type { QueueEntry, Refusal } from './queue-entries';

interface StoredQueue {
  entries: QueueEntry[];
  refusals: Refusal[];
}

/** Version 1 stored an Undo as the opposite write with these fields. */
type Version1Mutation = Mutation &
  Partial<Record<'isUndo' | 'reopenedPrompt' | 'reopenedPromptKey', unknown>>;

function isOppositeWrite(undo: Mutation, original: Mutation): boolean {
  if (undo.targetId !== original.targetId) return false;
  if (undo.kind === 'follow') return original.kind === 'follow' && !original.isFollowed;
  if (undo.kind !== 'episode_marks') return false;

  const episodeIds = undo.episodeIds.join();
  if (original.kind === 'watch_prompt_answer') {
    return !undo.isDone && original.answer.isWatched && original.answer.episodeId === episodeIds;
  }
  return (
    original.kind === 'episode_marks' &&
    original.isDone !== undo.isDone &&
    original.episodeIds.join() === episodeIds
  );
}

/** The server has no previous values of a write that had synced, so its Undo stays a plain write. */
function migrateEntry(entry: QueueEntry, earlierEntries: QueueEntry[]): QueueEntry {
  const { isUndo, reopenedPrompt, reopenedPromptKey, ...mutation }: Version1Mutation =
    entry.mutation;
  const original = earlierEntries
    .filter((other) => other.status !== 'acknowledged' && isOppositeWrite(mutation, other.mutation))
    .at(-1);
  if (!isUndo || !original) return { ...entry, mutation };
  return { ...entry, mutation: createUndoMutation(original.mutation, original.mutationId) };
}

/** Converts the stored state of queue version 1. */
export function migrateQueue(storedState: unknown): StoredQueue {
  const { entries, refusals } = upgradeResponse(storedState) as StoredQueue;
  const migratedEntries: QueueEntry[] = [];
  for (const entry of entries) migratedEntries.push(migrateEntry(entry, migratedEntries));
  return {
    entries: migratedEntries,
    refusals: refusals.map((refusal) => ({ ...refusal, entry: migrateEntry(refusal.entry, []) })),
  };
}
