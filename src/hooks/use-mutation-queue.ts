import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { formatCount } from '@/lib/format/text';
import {
  filterResourceMutations,
  filterTargetMutations,
  type Mutation,
  type Resources,
} from '@/lib/offline/mutations';
import {
  countUnsyncedEntries,
  getMutations,
  QueueFullError,
  type QueueState,
} from '@/lib/offline/queue-store';
import { showErrorToast, showUndoToast } from '@/lib/toast';

import { useServices } from './use-runtime';
import { useSession } from './use-session';

/** Re-renders only when the result of `selector` changes, compared shallowly. */
export function useQueueState<Selection>(selector: (state: QueueState) => Selection): Selection {
  return useStore(useSession().mutationQueue.store, useShallow(selector));
}

/** Returns the sentence that says what a sign-out would lose, or null if everything is synced. */
export function useUnsyncedWarning(): string | null {
  const preferenceCount = useStore(
    useSession().userStore,
    (state) => Object.keys(state.pendingUpdate ?? {}).length,
  );
  const changeCount = useQueueState(countUnsyncedEntries) + preferenceCount;
  if (changeCount === 0) return null;
  return `${formatCount(changeCount, 'change has', 'changes have')} not synced yet and would be lost.`;
}

export function useTargetMutations(targetId: string): Mutation[] {
  return useQueueState((state) => filterTargetMutations(getMutations(state), targetId));
}

/** Returns the queued mutations whose kind changes the resource `name`. */
export function useResourceMutations(name: keyof Resources): Mutation[] {
  return useQueueState((state) => filterResourceMutations(getMutations(state), name));
}

/** Returns a function that tells the user why a change to `title` was not stored. */
export function useEnqueueErrorHandler(): (error: unknown, title: string) => void {
  const { errorReporter } = useServices();
  return useCallback(
    (error, title) => {
      if (error instanceof QueueFullError) {
        showErrorToast(
          `Couldn’t update ${title}. Too many changes are waiting. Go online to sync them.`,
        );
        return;
      }
      errorReporter.reportError(error);
      showErrorToast('This phone couldn’t store your change. Keep Morrow open until it syncs.');
    },
    [errorReporter],
  );
}

/** The function returns false, and shows why, if the queue is too full for `mutation`. */
export function useEnqueue(): (mutation: Mutation) => boolean {
  const { mutationQueue } = useSession();
  const handleError = useEnqueueErrorHandler();
  return useCallback(
    (mutation) => {
      mutationQueue.enqueue(mutation).catch((error: unknown) => handleError(error, mutation.title));
      return getMutations(mutationQueue.store.getState()).includes(mutation);
    },
    [mutationQueue, handleError],
  );
}

/** Like `useEnqueue`, and confirms the mutation with `message` in a toast that offers Undo. */
export function useEnqueueWithUndo(): (mutation: Mutation, message: string) => boolean {
  const { mutationQueue } = useSession();
  const enqueue = useEnqueue();
  const handleError = useEnqueueErrorHandler();
  return useCallback(
    (mutation, message) => {
      if (!enqueue(mutation)) return false;
      showUndoToast(message, () => {
        mutationQueue.undo(mutation).catch((error: unknown) => handleError(error, mutation.title));
      });
      return true;
    },
    [mutationQueue, enqueue, handleError],
  );
}
