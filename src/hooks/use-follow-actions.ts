import { playConfirmationHaptic } from '@/lib/haptics';
import {
  createFollowMutation,
  getMutationTarget,
  getTargetType,
  type FollowOptions,
  type FollowTarget,
} from '@/lib/offline/mutations';
import { showUndoToast } from '@/lib/toast';

import { useEnqueue } from './use-mutation-queue';

interface FollowActions {
  follow: () => void;
  /** Offers Undo in a toast. */
  unfollow: () => void;
  setOptions: (options: Partial<FollowOptions>) => void;
}

/** The follow actions of a details page. `target` has the queued mutations applied. */
export function useFollowActions(target: FollowTarget & FollowOptions): FollowActions {
  const enqueue = useEnqueue();
  const mutationTarget = getMutationTarget(target);

  function setOptions(options: Partial<FollowOptions>): void {
    enqueue({
      kind: 'follow_options',
      ...mutationTarget,
      targetType: getTargetType(target),
      options,
    });
  }

  function follow(): void {
    enqueue(createFollowMutation(target, true));
    playConfirmationHaptic();
  }

  function unfollow(): void {
    enqueue(createFollowMutation(target, false));
    showUndoToast(`Unfollowed ${mutationTarget.title}`, () => {
      follow();
      // The server unmutes a follow when it ends.
      if (target.isMuted) setOptions({ isMuted: true });
    });
  }

  return { follow, unfollow, setOptions };
}
